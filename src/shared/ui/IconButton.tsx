import type {LucideIcon} from 'lucide-react-native';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {colors} from '../theme/colors';
import {radii, sizes} from '../theme/metrics';
import {CountBadge} from './CountBadge';
import {Icon} from './Icon';
import {memoControl} from './memoControl';
import {type Shortcut, shortcutProps} from './shortcuts';
import {Tappable} from './Tappable';
import {useLockedPress} from './useLockedPress';

const ICON_COLORS = {
  plain: colors.secondary,
  grey: colors.ink,
  tint: colors.accent,
  accent: colors.inverse,
  danger: colors.danger,
  glass: colors.inverse,
};

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof ICON_COLORS;
  count?: number;
  isDisabled?: boolean;
  shortcut?: Shortcut;
  style?: StyleProp<ViewStyle>;
};

export const IconButton = memoControl(
  ({
    icon,
    label,
    onPress,
    variant = 'plain',
    count,
    isDisabled = false,
    shortcut,
    style,
  }: IconButtonProps) => {
    const {handlePress} = useLockedPress(onPress);

    return (
      <Tappable
        {...shortcutProps(shortcut)}
        aria-label={label}
        disabled={isDisabled}
        onPress={handlePress}
        style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}>
        <Icon icon={icon} color={ICON_COLORS[variant]} />
        {count !== undefined && <CountBadge count={count} style={styles.count} />}
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  grey: {backgroundColor: colors.track},
  tint: {backgroundColor: colors.accent15},
  accent: {backgroundColor: colors.accent},
  danger: {backgroundColor: colors.danger10},
  glass: {backgroundColor: colors.glass},
  disabled: {opacity: 0.4},
  count: {position: 'absolute', top: 0, right: 0},
});

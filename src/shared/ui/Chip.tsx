import type {LucideIcon} from 'lucide-react-native';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {colors, type Tone} from '../theme/colors';
import {radii, sizes, space} from '../theme/metrics';
import {DIMMED_OPACITY} from '../theme/motion';
import {Icon} from './Icon';
import {memoControl} from './memoControl';
import {Tappable} from './Tappable';
import {Text} from './Text';
import {washStyles} from './washStyles';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Omit it for a plain button. */
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  tone?: Tone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export const Chip = memoControl(
  ({
    label,
    onPress,
    isSelected,
    role = isSelected === undefined ? 'button' : 'radio',
    tone = 'neutral',
    icon,
    trailingIcon,
    isCompact = false,
    isDisabled = false,
    accessibilityLabel,
    style,
  }: ChipProps) => {
    const idleTone = tone === 'neutral' ? 'ink' : tone;
    const textTone = isSelected ? 'inverse' : idleTone;

    return (
      <Tappable
        role={role}
        aria-label={accessibilityLabel}
        aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
        disabled={isDisabled}
        onPress={onPress}
        style={[
          styles.chip,
          isCompact && styles.compact,
          isSelected ? styles.selected : washStyles[tone],
          isDisabled && styles.disabled,
          style,
        ]}>
        {icon && <Icon icon={icon} size={18} color={colors[textTone]} />}
        <Text tone={textTone} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={18} color={colors[textTone]} />}
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.control,
    minWidth: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radii.control,
  },
  compact: {minHeight: sizes.target, paddingHorizontal: space.md},
  selected: {backgroundColor: colors.accent},
  label: {flexShrink: 1},
  disabled: {opacity: DIMMED_OPACITY},
});

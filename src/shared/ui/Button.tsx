import type {Ref} from 'react';
import type {LucideIcon} from 'lucide-react-native';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors} from '../theme/colors';
import {radii, sizes, space} from '../theme/metrics';
import {DIMMED_OPACITY} from '../theme/motion';
import {GradientFill} from './GradientFill';
import {Icon} from './Icon';
import {memoControl} from './memoControl';
import {type Shortcut, shortcutProps} from './shortcuts';
import {Spinner} from './Spinner';
import {Tappable} from './Tappable';
import {Text} from './Text';
import {useIsSlow} from './useIsSlow';
import {useLockedPress} from './useLockedPress';

const TEXT_TONES = {
  gradient: 'inverse',
  grey: 'ink',
  tint: 'accent',
  danger: 'inverse',
  white: 'accent',
  link: 'accent',
} as const;

type ButtonProps = {
  label: string;
  /** Return a promise and the button stays locked until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof TEXT_TONES;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  accessibilityLabel?: string;
  shortcut?: Shortcut;
  style?: StyleProp<ViewStyle>;
  id?: string;
  ref?: Ref<View>;
};

export const Button = memoControl(
  ({
    label,
    onPress,
    variant = 'gradient',
    icon,
    isBusy = false,
    isDisabled = false,
    isCompact = false,
    accessibilityLabel = label,
    shortcut,
    style,
    ...rest
  }: ButtonProps) => {
    const {handlePress, isRunning} = useLockedPress(onPress);
    const isPending = isBusy || isRunning;
    const isSlow = useIsSlow(isPending);
    const tone = isDisabled ? 'secondary' : TEXT_TONES[variant];

    return (
      <Tappable
        {...rest}
        {...shortcutProps(shortcut)}
        aria-label={accessibilityLabel}
        aria-busy={isPending}
        disabled={isDisabled || isPending}
        onPress={handlePress}
        style={[
          styles.button,
          (isCompact || variant === 'link') && styles.compact,
          // A dimmed gradient still reads as the main action, so a disabled button loses its colour.
          variant !== 'link' && styles[isDisabled ? 'grey' : variant],
          (isDisabled || isSlow) && styles.dimmed,
          style,
        ]}>
        {variant === 'gradient' && !isDisabled && <GradientFill gradient="button" />}
        <View style={[styles.content, isSlow && styles.hidden]}>
          {icon && <Icon icon={icon} size={20} color={colors[tone]} />}
          <Text variant="label" tone={tone} isCentred style={styles.label}>
            {label}
          </Text>
        </View>
        {isSlow && <Spinner color={colors[tone]} style={StyleSheet.absoluteFill} />}
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    borderRadius: radii.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  gradient: {backgroundColor: colors.accent},
  grey: {backgroundColor: colors.track},
  tint: {backgroundColor: colors.accent15},
  danger: {backgroundColor: colors.danger},
  white: {backgroundColor: colors.surface},
  compact: {minHeight: sizes.target, paddingHorizontal: space.md},
  content: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm},
  label: {flexShrink: 1},
  dimmed: {opacity: DIMMED_OPACITY},
  hidden: {opacity: 0},
});

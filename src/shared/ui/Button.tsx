import type {LucideIcon} from 'lucide-react-native';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors} from '../theme/colors';
import {radii, sizes, space} from '../theme/metrics';
import {DIMMED_OPACITY} from '../theme/motion';
import {GradientFill} from './GradientFill';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Tappable} from './Tappable';
import {Text} from './Text';
import {useIsSlow} from './useIsSlow';
import {useLockedPress} from './useLockedPress';

const VARIANTS = {
  gradient: {ground: colors.accent, tone: 'inverse'},
  grey: {ground: colors.track, tone: 'ink'},
  tint: {ground: colors.accent15, tone: 'accent'},
  danger: {ground: colors.danger, tone: 'inverse'},
  white: {ground: colors.surface, tone: 'accent'},
  link: {ground: colors.clear, tone: 'accent'},
} as const;

type ButtonProps = {
  label: string;
  /** Return a promise and the button stays locked until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  variant = 'gradient',
  icon,
  isBusy = false,
  isDisabled = false,
  isCompact = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) => {
  const {handlePress, isRunning} = useLockedPress(onPress);
  const isPending = isBusy || isRunning;
  const isSlow = useIsSlow(isPending);
  const {ground, tone} = VARIANTS[variant];

  return (
    <Tappable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={handlePress}
      style={[
        styles.button,
        (isCompact || variant === 'link') && styles.compact,
        {backgroundColor: ground},
        (isDisabled || isSlow) && styles.dimmed,
        style,
      ]}>
      {variant === 'gradient' && <GradientFill gradient="button" />}
      <View style={[styles.content, isSlow && styles.hidden]}>
        {icon && <Icon icon={icon} size={20} color={colors[tone]} />}
        <Text variant="label" tone={tone} isCentred style={styles.label}>
          {label}
        </Text>
      </View>
      {isSlow && <Spinner color={colors[tone]} style={StyleSheet.absoluteFill} />}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    borderRadius: radii.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  compact: {minHeight: sizes.target, paddingHorizontal: space.md},
  content: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm},
  label: {flexShrink: 1},
  dimmed: {opacity: DIMMED_OPACITY},
  hidden: {opacity: 0},
});

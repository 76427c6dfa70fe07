import {memo, type ReactNode} from 'react';
import type {LucideIcon} from 'lucide-react-native';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors} from '../../theme/colors';
import {radii, sizes, space} from '../../theme/metrics';
import {easingStyle} from '../../theme/motion';
import {AnimatedView} from '../AnimatedView';
import {Icon} from '../Icon';

const BORDER_WIDTH = 2;

type FieldPillProps = {
  icon?: LucideIcon;
  isFocused?: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

// Separate from the input, so that a keystroke does not run the animation's set-up again.
const Border = memo(({isFocused, isInvalid}: Pick<FieldPillProps, 'isFocused' | 'isInvalid'>) => {
  return (
    <AnimatedView
      style={[
        StyleSheet.absoluteFill,
        styles.border,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        styles.easing,
      ]}
    />
  );
});

export const FieldPill = ({icon, style, children, ...border}: FieldPillProps) => (
  <View style={[styles.pill, icon && styles.withIcon, style]}>
    <Border {...border} />
    {icon && <Icon icon={icon} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  easing: easingStyle(['borderColor']),
  pill: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    padding: BORDER_WIDTH,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  withIcon: {paddingLeft: BORDER_WIDTH + space.gutter},
  border: {
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.control,
    borderColor: colors.field,
    pointerEvents: 'none',
  },
  focused: {borderColor: colors.focus},
  invalid: {borderColor: colors.danger},
});

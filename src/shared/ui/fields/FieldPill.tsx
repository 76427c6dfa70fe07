import type {ReactNode} from 'react';
import type {LucideIcon} from 'lucide-react-native';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import Animated from 'react-native-reanimated';

import {colors} from '../../theme/colors';
import {radii, sizes, space} from '../../theme/metrics';
import {useEasing} from '../../theme/motion';
import {Icon} from '../Icon';

type FieldPillProps = {
  icon?: LucideIcon;
  isFocused?: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export const FieldPill = ({icon, isFocused, isInvalid, style, children}: FieldPillProps) => {
  const easing = useEasing(['borderColor']);

  return (
    <Animated.View
      style={[
        styles.pill,
        icon && styles.withIcon,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        easing,
        style,
      ]}>
      {icon && <Icon icon={icon} />}
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  withIcon: {paddingLeft: space.gutter},
  focused: {borderColor: colors.focus},
  invalid: {borderColor: colors.danger},
});

import Check from 'lucide-react-native/icons/check';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors} from '../theme/colors';
import {radii, sizes, space} from '../theme/metrics';
import {DIMMED_OPACITY} from '../theme/motion';
import {DetailText} from './DetailText';
import {Icon} from './Icon';
import {Tappable} from './Tappable';
import {Text} from './Text';

type TickBoxProps = {
  label: string;
  detail?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const TickBox = ({
  label,
  detail,
  isChecked,
  onChange,
  isDisabled = false,
  style,
}: TickBoxProps) => (
  <Tappable
    role="checkbox"
    aria-checked={isChecked}
    disabled={isDisabled}
    onPress={() => onChange(!isChecked)}
    style={[styles.row, isDisabled && styles.disabled, style]}>
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={16} strokeWidth={3} color={colors.inverse} />}
    </View>
    <View style={styles.textBlock}>
      <Text>{label}</Text>
      <DetailText>{detail}</DetailText>
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    padding: space.sm,
    borderRadius: radii.row,
  },
  box: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.tick,
    borderColor: colors.icon,
  },
  checked: {borderColor: colors.accent, backgroundColor: colors.accent},
  textBlock: {flexShrink: 1, gap: 2},
  disabled: {opacity: DIMMED_OPACITY},
});

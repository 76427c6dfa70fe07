import Check from 'lucide-react-native/icons/check';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors} from '../theme/colors';
import {radii, sizes, space} from '../theme/metrics';
import {DetailText} from './DetailText';
import {Icon} from './Icon';
import {Tappable} from './Tappable';
import {Text} from './Text';

type CheckboxProps = {
  label: string;
  detail?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  style?: StyleProp<ViewStyle>;
};

export const Checkbox = ({label, detail, isChecked, onChange, style}: CheckboxProps) => (
  <Tappable
    role="checkbox"
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    style={[styles.row, style]}>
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
});

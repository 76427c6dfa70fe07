import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import Lettering from '../../../assets/images/wordmark.svg';
import {colors} from '../../shared/theme/colors';
import {Mark} from './Mark';

const LETTERING_SHARE = 0.85;
const LETTERING_ASPECT = 200 / 48;

type WordmarkProps = {
  height?: number;
  /** For a gradient ground. */
  isInverse?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Wordmark = ({height = 36, isInverse = false, style}: WordmarkProps) => (
  <View accessible role="img" aria-label="Turnwell" style={[styles.row, {gap: height / 4}, style]}>
    <Mark size={height} isInverse={isInverse} />
    <Lettering
      width={height * LETTERING_SHARE * LETTERING_ASPECT}
      height={height * LETTERING_SHARE}
      color={isInverse ? colors.inverse : colors.ink}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});

import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import Lettering from '../../../assets/images/wordmark.svg';
import {colors} from '../../shared/theme/colors';
import {LogoMark} from './LogoMark';

const LETTERING_RATIO = 0.85;
const LETTERING_ASPECT = 200 / 48;

type WordmarkProps = {
  height?: number;
  /** For a gradient background. */
  isInverse?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Wordmark = ({height = 36, isInverse = false, style}: WordmarkProps) => (
  <View accessible role="img" aria-label="Turnwell" style={[styles.row, {gap: height / 4}, style]}>
    <LogoMark size={height} isInverse={isInverse} />
    <Lettering
      width={height * LETTERING_RATIO * LETTERING_ASPECT}
      height={height * LETTERING_RATIO}
      color={isInverse ? colors.inverse : colors.ink}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});

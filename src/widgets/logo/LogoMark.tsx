import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import Glyph from '../../../assets/images/mark.svg';
import {colors} from '../../shared/theme/colors';
import {GradientFill} from '../../shared/ui/GradientFill';

const CORNER_RATIO = 0.3;
const GLYPH_RATIO = 0.66;

type LogoMarkProps = {
  size?: number;
  /** For a gradient background. */
  isInverse?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const LogoMark = ({size = 48, isInverse = false, style}: LogoMarkProps) => (
  <View
    aria-hidden
    style={[styles.tile, {width: size, height: size, borderRadius: size * CORNER_RATIO}, style]}>
    {!isInverse && <GradientFill gradient="start" />}
    <View>
      <Glyph width={size * GLYPH_RATIO} height={size * GLYPH_RATIO} color={colors.inverse} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.glassLight,
  },
});

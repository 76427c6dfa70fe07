import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import Glyph from '../../../assets/images/mark.svg';
import {colors} from '../../shared/theme/colors';
import {GradientFill} from '../../shared/ui/GradientFill';

const CORNER_SHARE = 0.3;
const GLYPH_SHARE = 0.66;

type MarkProps = {
  size?: number;
  /** For a gradient ground. */
  isInverse?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A clinic's cross that takes a turn, towards the token that is next. Always decoration. */
export const Mark = ({size = 48, isInverse = false, style}: MarkProps) => (
  <View
    aria-hidden
    style={[styles.tile, {width: size, height: size, borderRadius: size * CORNER_SHARE}, style]}>
    {!isInverse && <GradientFill gradient="start" />}
    <View>
      <Glyph width={size * GLYPH_SHARE} height={size * GLYPH_SHARE} color={colors.inverse} />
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

import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {gradients} from '../theme/colors';
import {gradientStyle} from '../theme/gradientStyle';

type GradientFillProps = {gradient: keyof typeof gradients};

/** Paints its parent. Give the parent `overflow: 'hidden'` to round the corners. */
export const GradientFill = memo(({gradient}: GradientFillProps) => (
  <View
    aria-hidden
    style={[StyleSheet.absoluteFill, styles.fill, gradientStyle(gradients[gradient])]}
  />
));

const styles = StyleSheet.create({
  fill: {pointerEvents: 'none'},
});

import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {gradients} from '../theme/colors';

type GradientFillProps = {gradient: keyof typeof gradients};

/** Paints its parent. Give the parent `overflow: 'hidden'` to round the corners. */
export const GradientFill = memo(({gradient}: GradientFillProps) => {
  const id = useId();
  const {stops, from, to} = gradients[gradient];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fill]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1={from[0]} y1={from[1]} x2={to[0]} y2={to[1]}>
            {stops.map((color, index) => (
              <Stop key={index} offset={index / (stops.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {pointerEvents: 'none'},
});

import {memo} from 'react';
import {StyleSheet, Text, View, type ViewStyle} from 'react-native';

import {badgeHues} from '../theme/colors';
import {gradientStyle} from '../theme/gradientStyle';

const DOCTOR_TITLE = /^(dr|डॉ)[.\s]+(?=\p{L})/iu;

const seedOf = (name: string) =>
  [...name].reduce((seed, letter) => (seed * 31 + letter.charCodeAt(0)) % 65521, 7);

const initialsOf = (name: string) => {
  const [first = [], second] = (
    name.replace(DOCTOR_TITLE, '').match(/\p{L}[\p{L}\p{M}]*/gu) ?? [name]
  ).map(word => [...word]);
  return [first[0], second ? second[0] : first[1]].join('').toUpperCase();
};

const withOpacity = (hex: string, opacity: number) =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

const corners = (
  topLeft: number,
  topRight: number,
  bottomRight: number,
  bottomLeft: number,
): ViewStyle => ({
  borderTopLeftRadius: `${topLeft}%`,
  borderTopRightRadius: `${topRight}%`,
  borderBottomRightRadius: `${bottomRight}%`,
  borderBottomLeftRadius: `${bottomLeft}%`,
});

type InitialsBadgeProps = {name: string; size?: 48 | 36 | 28};

/** A name always gets the same shape and hue. It is one view, since SVG doubles a row's cost. */
export const InitialsBadge = memo(({name, size = 48}: InitialsBadgeProps) => {
  const seed = seedOf(name);
  const hue = hueStyles[seed % hueStyles.length];
  const shape = SHAPES[seed % SHAPES.length];

  return (
    <View aria-hidden style={[styles.badge, sizeStyles[size], shape, hue?.wash]}>
      <Text
        allowFontScaling={false}
        style={[fontStyles[size], hue?.text, shape === shapeStyles.diamond && styles.upright]}>
        {initialsOf(name)}
      </Text>
    </View>
  );
});

const shapeStyles = StyleSheet.create({
  diamond: {...corners(36, 36, 36, 36), transform: [{rotate: '45deg'}, {scale: 0.9}]},
  square: corners(32, 32, 32, 32),
  circle: corners(50, 50, 50, 50),
  leaf: corners(50, 16, 50, 16),
  drop: corners(16, 50, 50, 50),
  arch: corners(50, 50, 22, 22),
  shield: corners(22, 22, 50, 50),
});

const SHAPES = Object.values(shapeStyles);

const hueStyles = badgeHues.map(({wash, strength, text}) =>
  StyleSheet.create({
    wash: gradientStyle({
      direction: '135deg',
      stops: [withOpacity(wash, 0.05), withOpacity(wash, strength)],
    }),
    text: {color: text, fontWeight: '700'},
  }),
);

const sizeStyles = StyleSheet.create({
  48: {width: 48, height: 48},
  36: {width: 36, height: 36},
  28: {width: 28, height: 28},
});

const fontStyles = StyleSheet.create({48: {fontSize: 14}, 36: {fontSize: 12}, 28: {fontSize: 10}});

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
  upright: {transform: [{rotate: '-45deg'}, {scale: 1 / 0.9}]},
});

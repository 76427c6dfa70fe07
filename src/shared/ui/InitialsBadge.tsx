import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {LinearGradient, Path, Stop} from 'react-native-svg';

import {badgeHues} from '../theme/colors';
import {Text} from './Text';

/** Diamond, scallop, square, star, hexagon, circle and leaf, on a 48-point grid. */
const SHAPES = [
  'M17 4Q24-3 31 4L44 17Q51 24 44 31L31 44Q24 51 17 44L4 31Q-3 24 4 17Z',
  'M16 5A9 9 0 0 1 32 5A9 9 0 0 1 43 16A9 9 0 0 1 43 32A9 9 0 0 1 32 43A9 9 0 0 1 16 43A9 9 0 0 1 5 32A9 9 0 0 1 5 16A9 9 0 0 1 16 5Z',
  'M16 2H32Q46 2 46 16V32Q46 46 32 46H16Q2 46 2 32V16Q2 2 16 2Z',
  'M12 2Q24 7 36 2Q49-1 46 12Q41 24 46 36Q49 49 36 46Q24 41 12 46Q-1 49 2 36Q7 24 2 12Q-1-1 12 2Z',
  'M19 2Q24-1 29 2L41 9Q46 12 46 17V31Q46 36 41 39L29 46Q24 49 19 46L7 39Q2 36 2 31V17Q2 12 7 9Z',
  'M24 1A23 23 0 0 1 24 47A23 23 0 0 1 24 1Z',
  'M24 2H40Q46 2 46 8V24A22 22 0 0 1 24 46H8Q2 46 2 40V24A22 22 0 0 1 24 2Z',
] as const;

const FONT_SIZES = {48: 14, 36: 12, 28: 10};

const seedOf = (name: string) =>
  [...name].reduce((seed, letter) => (seed * 31 + letter.charCodeAt(0)) % 65521, 7);

const initialsOf = (name: string) => {
  const [first = [], second] = (name.match(/\p{L}[\p{L}\p{M}]*/gu) ?? [name]).map(word => [
    ...word,
  ]);
  return [first[0], second ? second[0] : first[1]].join('').toUpperCase();
};

type InitialsBadgeProps = {name: string; size?: keyof typeof FONT_SIZES};

/** The same name always gets the same shape and hue. */
export const InitialsBadge = memo(({name, size = 48}: InitialsBadgeProps) => {
  const id = useId();
  const seed = seedOf(name);
  const hue = badgeHues[seed % badgeHues.length] ?? badgeHues[0];

  return (
    <View aria-hidden style={[styles.badge, {width: size, height: size}]}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={hue.wash} stopOpacity={0.05} />
          <Stop offset="1" stopColor={hue.wash} stopOpacity={hue.strength} />
        </LinearGradient>
        <Path d={SHAPES[seed % SHAPES.length]} fill={`url(#${id})`} />
      </Svg>
      <Text
        allowFontScaling={false}
        style={[styles.initials, {color: hue.text, fontSize: FONT_SIZES[size]}]}>
        {initialsOf(name)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
  initials: {position: 'absolute', fontWeight: '700'},
});

import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors} from '../theme/colors';
import {FIXED_PART_SCALE} from '../theme/largeText';
import {radii, sizes, space} from '../theme/metrics';
import {durationsMs, easingStyle} from '../theme/motion';
import {AnimatedView} from './AnimatedView';
import {CountBadge} from './CountBadge';
import {type Shortcut, shortcutProps} from './shortcuts';
import {Tappable} from './Tappable';
import {Text} from './Text';

const TRACK_PADDING = 2;
const CROWDED_SCALE = 1.15;
/** What fits a quarter of a small phone. In a crowded track, a longer label gets more room. */
const CROWDED_LETTERS = 9;

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

type SegmentedTabsProps<Value> = {
  options: readonly {value: Value; label: string; count?: number; shortcut?: Shortcut}[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export const SegmentedTabs = <Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedTabsProps<Value>) => {
  const isCrowded = options.length > 3;
  const weights = options.map(({label}) =>
    isCrowded ? Math.max(label.length, CROWDED_LETTERS) : 1,
  );
  const shareOf = (from: number, to: number) =>
    `${(100 * sum(weights.slice(from, to))) / sum(weights)}%` as const;
  const chosenIndex = options.findIndex(option => option.value === value);

  return (
    <View style={[styles.track, style]}>
      <View role="tablist" style={styles.segments}>
        <AnimatedView
          style={[
            styles.thumb,
            {width: shareOf(chosenIndex, chosenIndex + 1), left: shareOf(0, chosenIndex)},
            styles.easing,
          ]}
        />
        {options.map((option, index) => (
          <Tappable
            key={option.value}
            role="tab"
            {...shortcutProps(option.shortcut)}
            aria-selected={index === chosenIndex}
            onPress={() => onChange(option.value)}
            style={[styles.segment, {flex: weights[index]}]}>
            <Text
              variant="label"
              tone={index === chosenIndex ? 'accent' : 'secondary'}
              isCentred
              maxFontSizeMultiplier={isCrowded ? CROWDED_SCALE : FIXED_PART_SCALE}
              style={styles.label}>
              {option.label}
            </Text>
            <CountBadge count={option.count ?? 0} style={styles.count} />
          </Tappable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  easing: easingStyle(['left'], durationsMs.thumb),
  track: {padding: TRACK_PADDING, borderRadius: radii.card, backgroundColor: colors.track},
  segments: {flexDirection: 'row'},
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  segment: {
    minHeight: sizes.segments - 2 * TRACK_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radii.card,
  },
  label: {flexShrink: 1},
  count: {backgroundColor: colors.accent},
});

import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import Animated from 'react-native-reanimated';

import {colors} from '../theme/colors';
import {FIXED_PART_SCALE} from '../theme/largeText';
import {radii, sizes, space} from '../theme/metrics';
import {durationsMs, useEasing} from '../theme/motion';
import {CountBadge} from './CountBadge';
import {type Shortcut, shortcutProps} from './shortcuts';
import {Tappable} from './Tappable';
import {Text} from './Text';

const TRACK_PADDING = 2;
const CROWDED_SCALE = 1.15;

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
  const easing = useEasing(['left'], durationsMs.thumb);
  const share = 100 / options.length;
  const chosenIndex = options.findIndex(option => option.value === value);

  return (
    <View style={[styles.track, style]}>
      <View role="tablist" style={styles.segments}>
        <Animated.View
          style={[styles.thumb, {width: `${share}%`, left: `${share * chosenIndex}%`}, easing]}
        />
        {options.map((option, index) => (
          <Tappable
            key={option.value}
            role="tab"
            {...shortcutProps(option.shortcut)}
            aria-selected={index === chosenIndex}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <Text
              variant="label"
              tone={index === chosenIndex ? 'accent' : 'secondary'}
              isCentred
              maxFontSizeMultiplier={options.length > 3 ? CROWDED_SCALE : FIXED_PART_SCALE}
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
    flex: 1,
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

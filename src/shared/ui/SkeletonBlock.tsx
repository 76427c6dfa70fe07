import {type DimensionValue, StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {radii} from '../theme/metrics';
import {durationsMs, keyframesStyle} from '../theme/motion';
import {AnimatedView} from './AnimatedView';
import {GradientFill} from './GradientFill';
import {useIsSlow} from './useIsSlow';

const SWEEP = {
  from: {transform: [{translateX: '-100%'}]},
  to: {transform: [{translateX: '100%'}]},
} as const;

type SkeletonBlockProps = {width?: DimensionValue; height?: number; radius?: number};

/** Starts to shimmer only when the wait is long, so that a quick load pays for no animation. */
export const SkeletonBlock = ({
  width = '100%',
  height = 14,
  radius = radii.skeleton,
}: SkeletonBlockProps) => {
  const isShimmering = useIsSlow(true);

  return (
    <View aria-hidden style={[styles.block, {width, height, borderRadius: radius}]}>
      {isShimmering && (
        <AnimatedView style={[StyleSheet.absoluteFill, styles.sweep]}>
          <GradientFill gradient="shimmer" />
        </AnimatedView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  sweep: {
    ...SWEEP.from,
    ...keyframesStyle(SWEEP, {durationMs: durationsMs.shimmer, isEndless: true}),
  },
  block: {overflow: 'hidden', backgroundColor: colors.field},
});

import {type DimensionValue, StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import {colors} from '../theme/colors';
import {radii} from '../theme/metrics';
import {durationsMs} from '../theme/motion';
import {GradientFill} from './GradientFill';
import {useIsSlow} from './useIsSlow';

const SWEEP = {
  animationName: {
    from: {transform: [{translateX: '-100%'}]},
    to: {transform: [{translateX: '100%'}]},
  },
  animationDuration: durationsMs.shimmer,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} as const;

type SkeletonBlockProps = {width?: DimensionValue; height?: number; radius?: number};

/** Starts to shimmer only when the wait is long, so that a quick load pays for no animation. */
export const SkeletonBlock = ({
  width = '100%',
  height = 14,
  radius = radii.skeleton,
}: SkeletonBlockProps) => {
  const isShimmering = useIsSlow(!useReducedMotion());

  return (
    <View aria-hidden style={[styles.block, {width, height, borderRadius: radius}]}>
      {isShimmering && (
        <Animated.View style={[StyleSheet.absoluteFill, SWEEP]}>
          <GradientFill gradient="shimmer" />
        </Animated.View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  block: {overflow: 'hidden', backgroundColor: colors.field},
});

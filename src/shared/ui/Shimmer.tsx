import {StyleSheet} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import {durationsMs} from '../theme/motion';
import {GradientFill} from './GradientFill';

const SWEEP = {
  animationName: {
    from: {transform: [{translateX: '-100%'}]},
    to: {transform: [{translateX: '100%'}]},
  },
  animationDuration: durationsMs.shimmer,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} as const;

export const Shimmer = () =>
  !useReducedMotion() && (
    <Animated.View style={[StyleSheet.absoluteFill, SWEEP]}>
      <GradientFill gradient="shimmer" />
    </Animated.View>
  );

import type {ViewProps} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import {durationsMs} from '../theme/motion';

const FADE_IN = {
  animationName: {from: {opacity: 0}, to: {opacity: 1}},
  animationDuration: durationsMs.standard,
};

/** A view that fades in as it mounts. */
export const FadeIn = ({style, ...rest}: ViewProps) => {
  const isMotionReduced = useReducedMotion();
  return <Animated.View {...rest} style={[style, !isMotionReduced && FADE_IN]} />;
};

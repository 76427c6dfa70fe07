import type {ViewProps} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

const STILL = {transitionProperty: 'none', animationName: 'none'} as const;

export const PhoneAnimatedView = ({style, ...rest}: ViewProps) => {
  const isMotionReduced = useReducedMotion();
  return <Animated.View {...rest} style={[style, isMotionReduced && STILL]} />;
};

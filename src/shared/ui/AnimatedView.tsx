import {type ComponentType, createContext, useContext} from 'react';
import {View, type ViewProps} from 'react-native';

/** A browser animates a plain view by itself. The phone's entry hands in Reanimated's. */
export const AnimatedViewContext = createContext<ComponentType<ViewProps>>(View);

/** Plays `easingStyle` and `keyframesStyle`, unless the device asks for less motion. */
export const AnimatedView = (props: ViewProps) => {
  const Component = useContext(AnimatedViewContext);
  return <Component {...props} />;
};

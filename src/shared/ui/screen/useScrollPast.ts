import {useRef} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {KeyboardAwareScrollView} from 'react-native-keyboard-aware-scroll-view';
import {useReducedMotion} from 'react-native-reanimated';

/** Scrolls a `FormFrame` past its first child, which takes `onLayout`, as soon as it is on show. */
export const useScrollPast = () => {
  const isStill = useReducedMotion();
  const frame = useRef<KeyboardAwareScrollView>(null);
  const height = useRef(0);
  const isWaiting = useRef(false);

  const scroll = () => {
    isWaiting.current = !frame.current;
    frame.current?.scrollToPosition(0, height.current, !isStill);
  };
  const onLayout = ({nativeEvent}: LayoutChangeEvent) => {
    height.current = nativeEvent.layout.height;
    if (isWaiting.current) {
      scroll();
    }
  };

  return {frame, onLayout, scroll};
};

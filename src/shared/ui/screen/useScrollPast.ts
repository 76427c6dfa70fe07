import {useCallback, useRef} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {KeyboardAwareScrollView} from 'react-native-keyboard-aware-scroll-view';
import {useReducedMotion} from 'react-native-reanimated';

/** Scrolls a `KeyboardScrollView` past its first child, which takes `onLayout`, once it is mounted. */
export const useScrollPast = () => {
  const isMotionReduced = useReducedMotion();
  const ref = useRef<KeyboardAwareScrollView>(null);
  const height = useRef(0);
  const isWaiting = useRef(false);

  const scroll = useCallback(() => {
    isWaiting.current = !ref.current;
    ref.current?.scrollToPosition(0, height.current, !isMotionReduced);
  }, [isMotionReduced]);
  const scrollToTop = useCallback(
    () => ref.current?.scrollToPosition(0, 0, !isMotionReduced),
    [isMotionReduced],
  );
  const onLayout = ({nativeEvent}: LayoutChangeEvent) => {
    height.current = nativeEvent.layout.height;
    if (isWaiting.current) {
      scroll();
    }
  };

  return {ref, onLayout, scroll, scrollToTop};
};

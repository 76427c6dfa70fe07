import {useMemo, useRef} from 'react';
import {AccessibilityInfo, type LayoutChangeEvent} from 'react-native';
import type {KeyboardAwareScrollView} from 'react-native-keyboard-aware-scroll-view';

/** Scrolls a `KeyboardScrollView` past its first child, which takes `onLayout`. */
export const useScrollPast = () => {
  const ref = useRef<KeyboardAwareScrollView>(null);
  const height = useRef(0);

  return useMemo(() => {
    // In the next frame, since the same tap may be what shows the view.
    const scrollTo = async (y: number) => {
      const isReduced = await AccessibilityInfo.isReduceMotionEnabled();
      requestAnimationFrame(() => ref.current?.scrollToPosition(0, y, !isReduced));
    };
    return {
      ref,
      onLayout: ({nativeEvent}: LayoutChangeEvent) => {
        // Hidden, it measures nothing.
        height.current = nativeEvent.layout.height || height.current;
      },
      scroll: () => scrollTo(height.current),
      scrollToTop: () => scrollTo(0),
    };
  }, []);
};

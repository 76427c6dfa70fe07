import {type RefObject, useRef} from 'react';
import {Platform, type ScrollViewProps, TextInput, type View} from 'react-native';

import {space} from '../../theme/metrics';

/** For the field's error. */
const ROOM_BELOW = space.xl;

/** Props for a scroll view, which keep its focused field in view when the keyboard shrinks it. */
export const useFieldInView = (
  content: RefObject<View | null>,
  scrollTo: (y: number) => void,
): Pick<ScrollViewProps, 'onScroll' | 'onLayout'> => {
  const viewport = useRef({top: 0, height: 0}).current;

  // A browser does this by itself.
  if (Platform.OS === 'web') {
    return {};
  }
  return {
    onScroll: ({nativeEvent}) => {
      viewport.top = nativeEvent.contentOffset.y;
    },
    onLayout: ({nativeEvent: {layout}}) => {
      const hasShrunk = layout.height < viewport.height;
      viewport.height = layout.height;
      if (hasShrunk && content.current) {
        // Measuring fails, and so does nothing, for a field that is elsewhere.
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          content.current,
          (_x, y, _width, height) => {
            const wanted = y + height + ROOM_BELOW - viewport.height;
            if (wanted > viewport.top) {
              scrollTo(wanted);
            }
          },
        );
      }
    },
  };
};

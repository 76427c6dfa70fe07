import {type RefObject, useMemo, useRef, useState} from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  useWindowDimensions,
} from 'react-native';

const DEPTH_STEP = 200;
const SCREENS_RENDERED = 1.5;

export type Scroller = {view: RefObject<ScrollView | null>; offset: RefObject<number>};

/** For a scroll view that holds `ReorderList`s. `renderDepth` is how far down to render rows. */
export const useScroller = () => {
  const {height} = useWindowDimensions();
  const view = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [depth, setDepth] = useState(0);
  const scroller = useMemo<Scroller>(() => ({view, offset}), []);

  const onScroll = ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) => {
    offset.current = nativeEvent.contentOffset.y;
    setDepth(Math.ceil(offset.current / DEPTH_STEP) * DEPTH_STEP);
  };

  return {scroller, onScroll, renderDepth: depth + height * SCREENS_RENDERED};
};

import {type RefObject, useMemo, useRef, useState} from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  useWindowDimensions,
} from 'react-native';

const DEPTH_STEP = 200;
const SCREENS_IN_REACH = 1.5;

export type Scroller = {view: RefObject<ScrollView | null>; offset: RefObject<number>};

/** For a scroll view that holds `ReorderList`s. `reach` is how far down it rows are worth drawing. */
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

  return {scroller, onScroll, reach: depth + height * SCREENS_IN_REACH};
};

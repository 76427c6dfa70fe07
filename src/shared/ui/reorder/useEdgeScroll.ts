import {type RefObject, useEffect, useEffectEvent} from 'react';

import type {Scroller} from './useScroller';

const EDGE_HEIGHT = 72;
const MAX_POINTS_PER_MS = 1;
const MAX_FRAME_MS = 50;

type Room = {hasRoomAbove: boolean; hasRoomBelow: boolean};

const edgeProximity = (distance: number) => Math.min(Math.max(1 - distance / EDGE_HEIGHT, 0), 1);

/** While `room` is given, scrolls as the finger nears an edge, and calls `onFrame` each frame. */
export const useEdgeScroll = (
  {view, offset}: Scroller,
  fingerY: RefObject<number>,
  room: Room | undefined,
  onFrame: () => void,
) => {
  const step = useEffectEvent((top: number, bottom: number, elapsedMs: number) => {
    const up = room?.hasRoomAbove ? edgeProximity(fingerY.current - top) : 0;
    const down = room?.hasRoomBelow ? edgeProximity(bottom - fingerY.current) : 0;
    if (up !== down) {
      const distance = (down - up) * MAX_POINTS_PER_MS * Math.min(elapsedMs, MAX_FRAME_MS);
      view.current?.scrollTo({y: Math.max(offset.current + distance, 0), animated: false});
    }
    onFrame();
  });

  const isOn = room !== undefined;
  useEffect(() => {
    if (!isOn) {
      return undefined;
    }
    let edges = {top: -Infinity, bottom: Infinity};
    view.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
      edges = {top, bottom: top + height};
    });
    let steppedAt = Date.now();
    const loop = () => {
      step(edges.top, edges.bottom, Date.now() - steppedAt);
      steppedAt = Date.now();
      frame = requestAnimationFrame(loop);
    };
    let frame = requestAnimationFrame(loop);
    return () => cancelAnimationFrame(frame);
  }, [isOn, view]);
};

import {useEffect, useImperativeHandle, useRef, useState} from 'react';

import {arrangeRows, totalOf} from './arrangeRows';
import type {DragListener} from './DragHandle';
import {useEdgeScroll} from './useEdgeScroll';
import type {Scroller} from './useScroller';

export type DragOptions = {
  scroller: Scroller;
  onHoldChange: (isHeld: boolean) => void;
  /** The row stays where it was dropped until this settles. `beforeId` is null at the end. */
  onDrop: (id: string, beforeId: string | null) => Promise<unknown>;
};

/** `top` is that of the row, from the top of its list. */
type Drag = {id: string; top: number; isHeld: boolean};

export const useRowDrag = (
  ids: string[],
  heightOf: (id: string) => number,
  {scroller, onHoldChange, onDrop}: DragOptions,
) => {
  const [drag, setDrag] = useState<Drag>();
  const listener = useRef<DragListener>(null);
  const fingerY = useRef(0);
  const grip = useRef<{id: string; belowTop: number}>(undefined);

  // Worked out from the rows as they now stand, since they may change during a drag.
  const arrange = ({id, top}: Drag) =>
    ids.includes(id) ? arrangeRows(ids.map(heightOf), ids.indexOf(id), top) : undefined;
  const readDepth = () => fingerY.current + scroller.offset.current;
  const readHeld = () =>
    grip.current && {id: grip.current.id, top: readDepth() - grip.current.belowTop, isHeld: true};

  const release = async (isCancelled: boolean) => {
    const held = readHeld();
    const to = held && arrange(held)?.to;
    grip.current = undefined;
    if (!held || to === undefined || isCancelled || ids[to] === held.id) {
      setDrag(undefined);
      return;
    }
    const dropped = {...held, isHeld: false};
    setDrag(dropped);
    await onDrop(held.id, ids.filter(id => id !== held.id)[to] ?? null);
    setDrag(latest => (latest === dropped ? undefined : latest));
  };

  useImperativeHandle(listener, () => ({
    grab: (id, y) => {
      const top = totalOf(ids.slice(0, ids.indexOf(id)).map(heightOf));
      grip.current = {id, belowTop: readDepth() - top};
      fingerY.current = y;
      setDrag(readHeld());
    },
    move: y => {
      fingerY.current = y;
    },
    release,
  }));

  const arranged = drag && arrange(drag);
  const isHeld = Boolean(arranged && drag?.isHeld);
  useEdgeScroll(scroller, fingerY, isHeld ? arranged : undefined, () => {
    const held = readHeld();
    if (held && held.top !== drag?.top) {
      setDrag(held);
    }
  });

  useEffect(() => {
    if (isHeld) {
      onHoldChange(true);
      return () => onHoldChange(false);
    }
  }, [isHeld, onHoldChange]);

  return {
    listener,
    heldId: isHeld ? drag?.id : undefined,
    shiftOf: (index: number) => arranged?.shiftOf(index, isHeld),
  };
};

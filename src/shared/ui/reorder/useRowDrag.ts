import {useEffect, useImperativeHandle, useRef, useState} from 'react';

import {arrangeRows, totalOf} from './arrangeRows';
import type {DragListener} from './DragHandle';
import {useEdgeScroll} from './useEdgeScroll';
import type {Scroller} from './useScroller';

export type DragOptions = {
  scroller: Scroller;
  onDragChange: (isDragging: boolean) => void;
  /** The row stays where it was dropped until this settles. `beforeId` is null at the end. */
  onDrop: (id: string, beforeId: string | null) => Promise<unknown>;
};

/** `top` is that of the row, from the top of its list. */
type Drag = {id: string; top: number; isDragging: boolean};

export const useRowDrag = (
  ids: string[],
  heightOf: (id: string) => number,
  {scroller, onDragChange, onDrop}: DragOptions,
) => {
  const [drag, setDrag] = useState<Drag>();
  const listener = useRef<DragListener>(null);
  const fingerY = useRef(0);
  const grip = useRef<{id: string; belowTop: number}>(undefined);

  // Computed from the current rows, since they may change during a drag.
  const arrange = ({id, top}: Drag) =>
    ids.includes(id) ? arrangeRows(ids.map(heightOf), ids.indexOf(id), top) : undefined;
  const readDepth = () => fingerY.current + scroller.offset.current;
  const readDrag = () =>
    grip.current && {
      id: grip.current.id,
      top: readDepth() - grip.current.belowTop,
      isDragging: true,
    };

  const release = async (isCancelled: boolean) => {
    const dragged = readDrag();
    const to = dragged && arrange(dragged)?.to;
    grip.current = undefined;
    if (!dragged || to === undefined || isCancelled || ids[to] === dragged.id) {
      setDrag(undefined);
      return;
    }
    const dropped = {...dragged, isDragging: false};
    setDrag(dropped);
    await onDrop(dragged.id, ids.filter(id => id !== dragged.id)[to] ?? null);
    setDrag(latest => (latest === dropped ? undefined : latest));
  };

  useImperativeHandle(listener, () => ({
    grab: (id, y) => {
      const top = totalOf(ids.slice(0, ids.indexOf(id)).map(heightOf));
      grip.current = {id, belowTop: readDepth() - top};
      fingerY.current = y;
      setDrag(readDrag());
    },
    move: y => {
      fingerY.current = y;
    },
    release,
  }));

  const arranged = drag && arrange(drag);
  const isDragging = Boolean(arranged && drag?.isDragging);
  useEdgeScroll(scroller, fingerY, isDragging ? arranged : undefined, () => {
    const dragged = readDrag();
    if (dragged && dragged.top !== drag?.top) {
      setDrag(dragged);
    }
  });

  useEffect(() => {
    if (isDragging) {
      onDragChange(true);
      return () => onDragChange(false);
    }
  }, [isDragging, onDragChange]);

  return {
    listener,
    draggedId: isDragging ? drag?.id : undefined,
    shiftOf: (index: number) => arranged?.shiftOf(index, isDragging),
  };
};

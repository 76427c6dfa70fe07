import {useEffect, useMemo, useState} from 'react';

const ROWS_PER_SLICE = 10;
const BETWEEN_SLICES_MS = 100;

/** For a list that cannot be virtualised: a screenful at once, and the rest a little at a time. */
export const useInSlices = <Row>(rows: Row[]) => {
  const [count, setCount] = useState(ROWS_PER_SLICE);
  const hasMore = count < rows.length;

  useEffect(() => {
    const grow = () => setCount(count + ROWS_PER_SLICE);
    const timer = hasMore ? setTimeout(grow, BETWEEN_SLICES_MS) : undefined;
    return () => clearTimeout(timer);
  }, [count, hasMore]);

  return useMemo(() => rows.slice(0, count), [rows, count]);
};

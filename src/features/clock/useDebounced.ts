import {useEffect, useState} from 'react';

const SETTLE_MS = 250;

/** The value once it has stopped changing, such as a search that is still being typed. */
export const useDebounced = <Value>(value: Value) => {
  const [settled, setSettled] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return settled;
};

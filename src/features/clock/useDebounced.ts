import {useEffect, useState} from 'react';

const DELAY_MS = 250;

/** The value once it has stopped changing, such as a search that is still being typed. */
export const useDebounced = <Value>(value: Value) => {
  const [debounced, setDebounced] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebounced(value), DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return debounced;
};

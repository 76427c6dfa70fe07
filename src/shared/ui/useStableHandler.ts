import {useCallback, useLayoutEffect, useRef} from 'react';

/** A function that never changes, and calls the latest handler. It is not for use while rendering. */
export const useStableHandler = <Inputs extends unknown[], Result>(
  handler: (...inputs: Inputs) => Result,
) => {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...inputs: Inputs) => latest.current(...inputs), []);
};

import {useEffect, useState} from 'react';

const DOUBLE_TAP_MS = 500;

/**
 * True just after mounting, and after each change of `meaning`. A button that appears or changes
 * under the finger waits for it, so that the second half of a double tap does not press it.
 */
export const useDoubleTapGuard = (meaning = 0) => {
  const [settled, setSettled] = useState<number>();

  useEffect(() => {
    const timer = setTimeout(() => setSettled(meaning), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [meaning]);

  return settled !== meaning;
};

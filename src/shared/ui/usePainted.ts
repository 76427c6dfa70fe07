import {useEffect, useState} from 'react';

/** The value as it was until the latest change was painted. */
export const usePainted = <Value extends object | string | undefined>(value: Value) => {
  const [painted, setPainted] = useState(value);

  useEffect(() => {
    if (value !== painted) {
      const frame = requestAnimationFrame(() => setPainted(value));
      return () => cancelAnimationFrame(frame);
    }
  }, [value, painted]);

  return painted;
};

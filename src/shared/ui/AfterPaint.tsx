import {type ReactNode, useEffect, useState} from 'react';

/** Draws its children a frame late, so that a heavy screen first shows what the user came for. */
export const AfterPaint = ({children}: {children: ReactNode}) => {
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    const frame = requestAnimationFrame(() => setIsDue(true));
    return () => cancelAnimationFrame(frame);
  }, []);

  return isDue && children;
};

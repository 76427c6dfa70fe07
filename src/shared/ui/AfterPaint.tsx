import {type ReactNode, useEffect, useState} from 'react';

/** Renders its children one frame later, so that the rest of a heavy screen appears first. */
export const AfterPaint = ({children}: {children: ReactNode}) => {
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    const frame = requestAnimationFrame(() => setIsDue(true));
    return () => cancelAnimationFrame(frame);
  }, []);

  return isDue && children;
};

import {type ReactNode, useEffect, useState} from 'react';

type AfterPaintProps = {children: ReactNode; isAtOnce?: boolean};

/** Renders its children one frame later, so that the rest of a heavy screen appears first. */
export const AfterPaint = ({children, isAtOnce = false}: AfterPaintProps) => {
  const [isDue, setIsDue] = useState(isAtOnce);

  useEffect(() => {
    const frame = requestAnimationFrame(() => setIsDue(true));
    return () => cancelAnimationFrame(frame);
  }, []);

  return isDue && children;
};

import {type ReactNode, startTransition, useContext, useEffect, useState} from 'react';

import {ScreenShownContext} from './screen/useIsScreenShown';

type AfterPaintProps = {children: ReactNode; isAtOnce?: boolean};

/** Renders its children one frame later, so that the rest of a heavy screen appears first. */
export const AfterPaint = ({children, isAtOnce = false}: AfterPaintProps) => {
  const isShown = useContext(ScreenShownContext);
  const [isDue, setIsDue] = useState(isAtOnce);

  useEffect(() => {
    const show = () => setIsDue(true);
    // On a hidden screen the work gives way to taps on the one in front.
    const frame = requestAnimationFrame(() => (isShown.get() ? show() : startTransition(show)));
    return () => cancelAnimationFrame(frame);
  }, [isShown]);

  return isDue && children;
};

import {useEffect, useEffectEvent, useState} from 'react';

const HIGHLIGHT_MS = 20_000;

/** True for a while after each call that is made while the display is open. */
export const useNewCall = (calledAt: string | null, onCall?: () => void) => {
  const [shownAt, setShownAt] = useState(calledAt);
  const newCallAt = calledAt === shownAt ? null : calledAt;
  const handleCall = useEffectEvent(() => onCall?.());

  useEffect(() => {
    if (!newCallAt) {
      return undefined;
    }
    handleCall();
    const timer = setTimeout(() => setShownAt(newCallAt), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [newCallAt]);

  return newCallAt !== null;
};

import {useEffect, useState} from 'react';

import {durationsMs} from '../theme/motion';

/** True once something has been pending for a second, so quick work never flashes a spinner. */
export const useIsSlow = (isPending: boolean) => {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isPending) {
      return;
    }
    const timer = setTimeout(() => setIsSlow(true), durationsMs.spinnerDelay);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isPending]);

  return isPending && isSlow;
};

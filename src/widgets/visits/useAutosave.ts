import {useCallback, useEffect} from 'react';

import {useToaster} from '../../features/toasts/useToaster';

const PAUSE_MS = 1500;

/** Queues unfinished work once `latest` has rested, and when its screen closes. */
export const useAutosave = (queue: () => Promise<void>, latest: unknown) => {
  const toaster = useToaster();
  const queueNow = useCallback(() => {
    queue().catch(toaster.problem);
  }, [queue, toaster]);

  useEffect(() => {
    const timer = latest ? setTimeout(queueNow, PAUSE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [queueNow, latest]);

  useEffect(() => queueNow, [queueNow]);
};

import {useEffect, useState} from 'react';

import {api} from '../features/cache/api';
import {useAppDispatch} from '../features/redux/hooks';
import type {SessionStatus} from '../features/session/sessionSlice';

const MAX_WAIT_MS = 500;

/** After a restart, gives the first reads a moment, so that the screen renders once, with its data. */
export const useHasStarted = (status: SessionStatus) => {
  const dispatch = useAppDispatch();
  const [hasStarted, setHasStarted] = useState(false);
  const isKnown = status !== 'starting';

  useEffect(() => {
    if (isKnown && !hasStarted) {
      const start = () => setHasStarted(true);
      const timer = setTimeout(start, MAX_WAIT_MS);
      void Promise.all(dispatch(api.util.getRunningQueriesThunk())).then(start);
      return () => clearTimeout(timer);
    }
  }, [dispatch, isKnown, hasStarted]);

  return hasStarted;
};

import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect} from 'react';

import type {RecordSource} from '../../cache/useSource';

const STILL_MS = 5 * millisecondsInMinute;

/** A queue that stands still sends no event, though every window in it is slipping. */
export const useFreshWindow = ({data, refresh}: RecordSource<unknown>, isWaiting: boolean) =>
  useEffect(() => {
    const timer = isWaiting ? setInterval(refresh, STILL_MS) : undefined;
    return () => clearInterval(timer);
  }, [data, refresh, isWaiting]);

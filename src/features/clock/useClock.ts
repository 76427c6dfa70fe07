import {useCallback} from 'react';

import {dateAt} from '../../../contract/rules/calendar';
import {useDevice} from '../../shared/device/useDevice';
import {useAppSelector, useAppStore} from '../redux/hooks';
import {serverNow} from './serverTime';
import {useEachMinute, useMinuteTime} from './useEachMinute';

const useAppClock = () => ({
  isForeground: useDevice().isForeground,
  offsetMs: useAppSelector(state => state.health.clockOffsetMs),
});

/** A function that gives the server's time, for event handlers. */
export const useServerClock = () => {
  const store = useAppStore();
  return useCallback(() => new Date(serverNow(store.getState())), [store]);
};

/** The server's time, updated once a minute. Use it in a small component. */
export const useNow = () => useMinuteTime(useAppClock());

/** Whether an instant is still to come. It re-renders only when that changes. */
export const useIsAhead = (instant?: string | null) =>
  useEachMinute(useAppClock(), time => !!instant && Date.parse(instant) > time);

/** The clinic's date, `YYYY-MM-DD`. */
export const useToday = () => {
  const utcOffsetMin = useAppSelector(state => state.session.clinic?.utcOffsetMin);
  return useEachMinute(useAppClock(), time => dateAt(time, utcOffsetMin));
};

import {millisecondsInMinute} from 'date-fns/constants';
import {useCallback, useMemo, useSyncExternalStore} from 'react';

import {dateAt} from '../../../contract/rules/calendar';
import {useDevice} from '../../shared/device/useDevice';
import {useAppSelector, useAppStore} from '../redux/hooks';
import {serverNow} from './serverTime';

/** Re-renders only when the value read from the server's time differs as a minute turns. */
const useEachMinute = <Value>(read: (time: number) => Value) => {
  const {isForeground} = useDevice();
  const offsetMs = useAppSelector(state => state.health.clockOffsetMs);

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const tick = () => {
        timer = setTimeout(
          tick,
          millisecondsInMinute - ((Date.now() + offsetMs) % millisecondsInMinute),
        );
        onTick();
      };
      tick();
      const unsubscribe = isForeground.subscribe(onTick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [isForeground, offsetMs],
  );

  return useSyncExternalStore(subscribe, () => read(Date.now() + offsetMs));
};

/** A function that gives the server's time, for event handlers. */
export const useServerClock = () => {
  const store = useAppStore();
  return useCallback(() => new Date(serverNow(store.getState())), [store]);
};

/** The server's time, updated once a minute. Use it in a small component. */
export const useNow = () => {
  const clock = useServerClock();
  const minuteStart = useEachMinute(time => time - (time % millisecondsInMinute));
  return useMemo(() => new Date(Math.max(minuteStart, clock().getTime())), [clock, minuteStart]);
};

/** Whether an instant is still to come. It re-renders only when that changes. */
export const useIsAhead = (instant?: string | null) =>
  useEachMinute(time => !!instant && Date.parse(instant) > time);

/** The clinic's date, `YYYY-MM-DD`. */
export const useToday = () => {
  const utcOffsetMin = useAppSelector(state => state.session.clinic?.utcOffsetMin);
  return useEachMinute(time => dateAt(time, utcOffsetMin));
};

import {millisecondsInMinute} from 'date-fns/constants';
import {useCallback, useMemo, useSyncExternalStore} from 'react';

import type {Signal} from '../../shared/device/subscriptions';

/** `offsetMs` is the server's clock less the device's. */
type Clock = {isForeground: Signal<boolean>; offsetMs: number};

/** Re-renders only when the value read from the server's time differs as a minute turns. */
export const useEachMinute = <Value>(
  {isForeground, offsetMs}: Clock,
  read: (time: number) => Value,
) => {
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

export const useMinuteTime = (clock: Clock) => {
  const {offsetMs} = clock;
  const minuteStart = useEachMinute(clock, time => time - (time % millisecondsInMinute));
  return useMemo(
    () => new Date(Math.max(minuteStart, Date.now() + offsetMs)),
    [minuteStart, offsetMs],
  );
};

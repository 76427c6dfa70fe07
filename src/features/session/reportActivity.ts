import {millisecondsInMinute} from 'date-fns/constants';

import type {Signal} from '../../shared/device/subscriptions';

const HOLD_MS = 5 * millisecondsInMinute;

type ReportOptions = {isForeground: Signal<boolean>; ping: (activeAt: number) => void};

/**
 * Tells the server of input. A write extends the session too, so for a while after one the report
 * is held back, and it is dropped if another write follows. Times are by the device's clock.
 */
export const reportActivity = ({isForeground, ping}: ReportOptions, signal: AbortSignal) => {
  let unreportedAt: number | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const release = () => {
    clearTimeout(timer);
    if (unreportedAt !== undefined) {
      ping(unreportedAt);
    }
    timer = unreportedAt = undefined;
  };

  // Timers stop in the background.
  const unsubscribe = isForeground.subscribe(release);
  signal.addEventListener('abort', () => {
    clearTimeout(timer);
    unsubscribe();
  });

  return {
    recordInput: (time: number) => {
      unreportedAt = time;
      if (timer === undefined) {
        release();
      }
    },
    recordWrite: (madeAt: number) => {
      if (madeAt >= (unreportedAt ?? 0)) {
        unreportedAt = undefined;
      }
      clearTimeout(timer);
      timer = setTimeout(release, HOLD_MS - Math.abs(Date.now() - madeAt));
    },
  };
};

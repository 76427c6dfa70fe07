import {millisecondsInMinute} from 'date-fns/constants';

import {IDLE_LIMIT_MS} from '../../../contract/rules/sessionLimits';
import type {Signal} from '../../shared/device/subscriptions';

const REPORT_GAP_MS = 30_000;
/** Timers pause while a device sleeps, so the clock is checked often. */
const CHECK_MS = 2000;

type IdleOptions = {
  lastActiveAt: number;
  isForeground: Signal<boolean>;
  /** Throttled; the last input of a burst is reported too. */
  onActive: (time: number) => void;
  onNearChange: (isNear: boolean) => void;
  onIdle: () => void;
};

// Setting the device's clock back must not keep a session open.
const idleMsSince = (time: number) => Math.abs(Date.now() - time);

export const hasIdledOut = (lastActiveAt: number) => idleMsSince(lastActiveAt) >= IDLE_LIMIT_MS;

export const watchIdle = (options: IdleOptions, signal: AbortSignal) => {
  let {lastActiveAt} = options;
  let reportedAt = lastActiveAt;
  let hasUnreportedInput = false;
  let isNear = false;
  let reportTimer: ReturnType<typeof setTimeout> | undefined;

  const check = () => {
    if (hasIdledOut(lastActiveAt)) {
      options.onIdle();
      return;
    }
    if (isNear !== idleMsSince(lastActiveAt) >= IDLE_LIMIT_MS - millisecondsInMinute) {
      isNear = !isNear;
      options.onNearChange(isNear);
    }
    if (hasUnreportedInput && idleMsSince(reportedAt) >= REPORT_GAP_MS) {
      hasUnreportedInput = false;
      reportedAt = Date.now();
      options.onActive(lastActiveAt);
    }
  };

  const timer = setInterval(check, CHECK_MS);
  const unsubscribe = options.isForeground.subscribe(check);
  signal.addEventListener('abort', () => {
    clearInterval(timer);
    clearTimeout(reportTimer);
    unsubscribe();
  });

  return {
    /** The touch that wakes a device after the limit locks it, and extends nothing. */
    recordInput: () => {
      if (hasIdledOut(lastActiveAt)) {
        options.onIdle();
        return;
      }
      lastActiveAt = Date.now();
      // Reporting inside the input's own handler would delay its render.
      if (!hasUnreportedInput) {
        hasUnreportedInput = true;
        reportTimer = setTimeout(check, 0);
      }
    },
    recordOtherTabInput: (time: number) => {
      lastActiveAt = Math.max(lastActiveAt, time);
      check();
    },
  };
};

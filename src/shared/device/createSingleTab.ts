import {Mutex} from 'async-mutex';

import type {Tabs} from './device';

/** For a device that runs one copy of the app. */
export const createSingleTab = (): Tabs => {
  const locks = new Map<string, Mutex>();

  return {
    withLock: (name, task) => {
      const lock = locks.get(name) ?? new Mutex();
      locks.set(name, lock);
      return lock.runExclusive(task);
    },
    broadcast: () => {},
    onBroadcast: () => () => {},
  };
};

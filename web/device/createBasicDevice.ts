import {createSingleTab} from '../../src/shared/device/createSingleTab';
import type {BasicDevice} from '../../src/shared/device/device';
import {createSignal} from '../../src/shared/device/subscriptions';
import {createBrowserStorage} from './browserStorage';
import {createBrowserChime} from './createBrowserChime';
import {createBrowserTabs} from './createBrowserTabs';
import {keepScreenAwake} from './keepScreenAwake';
import {openBrowserEventStream} from './openBrowserEventStream';

const watch = (target: EventTarget, events: string[], read: () => boolean) => {
  const signal = createSignal(read());
  events.forEach(event => target.addEventListener(event, () => signal.set(read())));
  return signal;
};

export const createBasicDevice = (): BasicDevice => ({
  languages: navigator.languages,
  storage: createBrowserStorage(),
  // An old browser has no locks, and nor has any on plain HTTP.
  tabs:
    'locks' in navigator && 'BroadcastChannel' in window ? createBrowserTabs() : createSingleTab(),
  isOnline: watch(window, ['online', 'offline'], () => navigator.onLine),
  isForeground: watch(document, ['visibilitychange'], () => !document.hidden),
  openEventStream: openBrowserEventStream,
  chime: createBrowserChime(),
  keepAwake: keepScreenAwake,
});

import type {Device} from '../../src/shared/device/device';
import {createSignal} from '../../src/shared/device/subscriptions';
import {BrowserDatePicker} from './BrowserDatePicker';
import {BrowserDocumentSurface} from './BrowserDocumentSurface';
import {BrowserDropZone} from './BrowserDropZone';
import {browserFiles} from './browserFiles';
import {browserOutput} from './browserOutput';
import {BrowserPageSurface} from './BrowserPageSurface';
import {BrowserRefreshControl} from './BrowserRefreshControl';
import {browserSecureStore, createBrowserStorage} from './browserStorage';
import {createBrowserChime} from './createBrowserChime';
import {createBrowserNotifications} from './createBrowserNotifications';
import {createBrowserTabs} from './createBrowserTabs';
import {openBrowserEventStream} from './openBrowserEventStream';

const watch = (target: EventTarget, events: string[], read: () => boolean) => {
  const signal = createSignal(read());
  events.forEach(event => target.addEventListener(event, () => signal.set(read())));
  return signal;
};

export const createBrowserDevice = (): Device => ({
  serverUrl: window.location.origin,
  readFragment: () => window.location.hash,
  languages: navigator.languages,
  secureStore: browserSecureStore,
  storage: createBrowserStorage(),
  decodeUtf8: bytes => new TextDecoder().decode(bytes),
  tabs: createBrowserTabs(),
  isOnline: watch(window, ['online', 'offline'], () => navigator.onLine),
  isForeground: watch(document, ['visibilitychange'], () => !document.hidden),
  openEventStream: openBrowserEventStream,
  files: browserFiles,
  output: browserOutput,
  notifications: createBrowserNotifications(),
  chime: createBrowserChime(),
  placeCall: async phone => window.location.assign(`tel:${phone}`),
  DatePicker: BrowserDatePicker,
  RefreshControl: BrowserRefreshControl,
  DropZone: BrowserDropZone,
  DocumentSurface: BrowserDocumentSurface,
  PageSurface: BrowserPageSurface,
});

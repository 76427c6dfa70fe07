import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';

import type {Chime} from './chime';
import type {
  BottomPanelProps,
  DatePickerProps,
  DropZoneProps,
  RefreshControlProps,
  Stack,
} from './controls';
import type {DocumentSurfaceProps, PageSurfaceProps} from './documents';
import type {OpenEventStream} from './eventStream';
import type {Files, Output} from './files';
import type {Notifications} from './notifications';
import type {SecureStore, Storage} from './storage';
import type {Signal, Unsubscribe} from './subscriptions';

/** Coordination between a browser's tabs. A phone runs one copy, so it never receives a message. */
export type Tabs = {
  /** Runs the task once no other task with this name, here or in another tab, is running. */
  withLock: <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;
  /** Reaches every other tab, never this one. The message must be plain data. */
  broadcast: (message: unknown) => void;
  onBroadcast: (listener: (message: unknown) => void) => Unsubscribe;
};

/** Everything that the app needs from the machine it runs on. Each entry point builds its own. */
export type Device = {
  /** The API's origin, with no trailing slash. */
  serverUrl: string;
  /** The `#…` of the page's address, which navigation leaves out in a browser. */
  readFragment?: () => string;
  /** Replaces the network underneath axios. */
  httpAdapter?: AxiosAdapter;
  /** BCP 47 tags, in order of preference. */
  languages: readonly string[];
  secureStore: SecureStore;
  storage: Storage;
  /** Hermes has no `TextDecoder`. */
  decodeUtf8: (bytes: Uint8Array) => string;
  tabs: Tabs;
  /** A hint for when to try again; only a request proves that the server can be reached. */
  isOnline: Signal<boolean>;
  /** False while the app is in the background or its tab is hidden. */
  isForeground: Signal<boolean>;
  openEventStream: OpenEventStream;
  files: Files;
  output: Output;
  notifications: Notifications;
  /** For a waiting-room display, which is a browser. A phone has none. */
  chime?: Chime;
  /** For a display too: its screen stays on until the returned function is called. */
  keepAwake?: () => () => void;
  placeCall: (phone: string) => Promise<void>;
  Stack: Stack;
  BottomPanel: ComponentType<BottomPanelProps>;
  DatePicker: ComponentType<DatePickerProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
  DropZone: ComponentType<DropZoneProps>;
  DocumentSurface: ComponentType<DocumentSurfaceProps>;
  PageSurface: ComponentType<PageSurfaceProps>;
};

/** All that a token link or a waiting-room display needs. */
export type BasicDevice = Pick<
  Device,
  | 'languages'
  | 'storage'
  | 'tabs'
  | 'isOnline'
  | 'isForeground'
  | 'openEventStream'
  | 'chime'
  | 'keepAwake'
>;

import type {Device} from '../../src/shared/device/device';
import {BrowserBottomPanel} from './BrowserBottomPanel';
import {BrowserDatePicker} from './BrowserDatePicker';
import {BrowserDocumentSurface} from './BrowserDocumentSurface';
import {BrowserDropZone} from './BrowserDropZone';
import {browserFiles} from './browserFiles';
import {browserOutput} from './browserOutput';
import {BrowserPageSurface} from './BrowserPageSurface';
import {BrowserRefreshControl} from './BrowserRefreshControl';
import {BrowserStack} from './BrowserStack';
import {browserSecureStore} from './browserStorage';
import {createBasicDevice} from './createBasicDevice';
import {createBrowserNotifications} from './createBrowserNotifications';

export const createBrowserDevice = (): Device => ({
  ...createBasicDevice(),
  serverUrl: window.location.origin,
  readFragment: () => window.location.hash,
  secureStore: browserSecureStore,
  decodeUtf8: bytes => new TextDecoder().decode(bytes),
  files: browserFiles,
  output: browserOutput,
  notifications: createBrowserNotifications(),
  placeCall: async phone => window.location.assign(`tel:${phone}`),
  Stack: BrowserStack,
  BottomPanel: BrowserBottomPanel,
  DatePicker: BrowserDatePicker,
  RefreshControl: BrowserRefreshControl,
  DropZone: BrowserDropZone,
  DocumentSurface: BrowserDocumentSurface,
  PageSurface: BrowserPageSurface,
});

import type {Device} from '../../src/shared/device/device';
import type {EventStreamOptions} from '../../src/shared/device/eventStream';
import type {FileContent, PickedFile, PickResult} from '../../src/shared/device/files';
import type {Banner, NotificationPermission} from '../../src/shared/device/notifications';
import {StorageError} from '../../src/shared/device/storage';
import type {StorageFault} from '../../src/shared/device/storage';
import {createListeners, createSignal} from '../../src/shared/device/subscriptions';

export const createPickedFile = ({name, mimeType, bytes}: FileContent): PickedFile => ({
  name,
  mimeType,
  size: bytes.length,
  appendTo: (form, field) => form.append(field, new File([bytes.slice()], name, {type: mimeType})),
  readBytes: async () => bytes,
  release: async () => {},
});

/** The parts of a stand-in device that need no React Native, so that Vitest can use them too. */
export const createStandInParts = () => {
  const taps = createListeners<Banner['data']>();
  // As on a phone, the tap that starts the app waits for the first listener.
  const waitingTaps: Banner['data'][] = [];
  const isOnline = createSignal(true);
  const isForeground = createSignal(true);

  const controls = {
    stored: new Map<string, string>(),
    secrets: new Map<string, string>(),
    /** While set, every write to storage rejects with it. */
    storageFault: null as StorageFault | null,
    permission: 'granted' as NotificationPermission,
    /** What the next pickers answer, in order; after that they are cancelled. */
    picks: [] as PickResult[],
    banners: [] as Banner[],
    /** Shares, saves, prints, downloads, calls and visits to the settings. */
    requests: [] as {action: string; subject: unknown}[],
    streams: new Set<EventStreamOptions>(),
    setOnline: isOnline.set,
    setForeground: isForeground.set,
    tapBanner: (data: Banner['data']) =>
      taps.hasListeners() ? taps.emit(data) : waitingTaps.push(data),
    sendEvent: (type: string, data: unknown) =>
      controls.streams.forEach(stream => stream.onMessage({type, data: JSON.stringify(data)})),
    cutStreams: (status: number | null = null) => {
      const streams = [...controls.streams];
      controls.streams.clear();
      streams.forEach(stream => stream.onClose(status));
    },
  };

  const record = (action: string) => async (subject?: unknown) => {
    controls.requests.push({action, subject});
  };
  const recordOutput = (action: string) => (subject: unknown) =>
    record(action)(subject).then(() => 'done' as const);
  const pick = async (): Promise<PickResult> => controls.picks.shift() ?? {status: 'cancelled'};
  const write = async (change: () => unknown) => {
    if (controls.storageFault) {
      throw new StorageError(controls.storageFault);
    }
    change();
  };

  const parts = {
    decodeUtf8: bytes => Buffer.from(bytes).toString(),
    isOnline,
    isForeground,
    secureStore: {
      get: async name => controls.secrets.get(name) ?? null,
      set: async (name, secret) => {
        controls.secrets.set(name, secret);
      },
      remove: async name => {
        controls.secrets.delete(name);
      },
    },
    storage: {
      keys: async prefix =>
        [...controls.stored.keys()].filter(key => key.startsWith(prefix)).sort(),
      getMany: async keys => keys.map(key => controls.stored.get(key) ?? null),
      setMany: entries =>
        write(() =>
          Object.entries(entries).forEach(([key, value]) => controls.stored.set(key, value)),
        ),
      removeMany: keys => write(() => keys.forEach(key => controls.stored.delete(key))),
    },
    openEventStream: stream => {
      controls.streams.add(stream);
      void Promise.resolve().then(() => {
        if (!isOnline.get()) {
          controls.cutStreams();
        } else if (controls.streams.has(stream)) {
          stream.onOpen();
        }
      });
      return {close: () => controls.streams.delete(stream)};
    },
    files: {
      takePhoto: pick,
      pickPhoto: pick,
      pickFile: pick,
      fromBytes: async content => createPickedFile(content),
    },
    output: {
      share: recordOutput('share'),
      save: recordOutput('save'),
      download: recordOutput('download'),
      printPdf: record('printPdf'),
      printPicture: record('printPicture'),
      printPage: record('printPage'),
      drawPdf: async ({name}) => ({name, mimeType: 'application/pdf', bytes: new Uint8Array()}),
      printSlip: record('printSlip'),
    },
    notifications: {
      getPermission: async () => controls.permission,
      requestPermission: async () => {
        controls.permission = controls.permission === 'denied' ? 'denied' : 'granted';
        return controls.permission;
      },
      openSettings: record('openSettings'),
      show: async banner => {
        if (controls.permission === 'granted') {
          controls.banners.push(banner);
        }
      },
      onTap: listener => {
        waitingTaps.splice(0).forEach(data => listener(data));
        return taps.subscribe(listener);
      },
    },
    placeCall: record('placeCall'),
  } satisfies Partial<Device>;

  return {controls, parts};
};

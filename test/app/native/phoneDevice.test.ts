import notifee from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import {pick, saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {setGenericPassword} from 'react-native-keychain';
import Share from 'react-native-share';

import {createPhoneDevice} from '../../../src/shared/native/createPhoneDevice';
import {drawingRequest} from '../../../src/shared/native/drawingRequests';

const mockRows = new Map();
const mockFiles = new Map();
const mockSecrets = new Map();
const mockPrint = jest.fn();
const mockSetMany = jest.fn(async rows =>
  Object.entries(rows).forEach(([key, value]) => mockRows.set(key, value)),
);

jest.mock('../../../src/shared/native/documentPage/page.html', () => '');
jest.mock('../../../src/shared/native/specs/NativePrinter', () => ({
  __esModule: true,
  get default() {
    const print = async (path, name) => mockPrint(name, mockFiles.get(path));
    const isAndroid = require('react-native').Platform.OS === 'android';
    return isAndroid ? {printPdf: print, printPicture: print} : null;
  },
}));
jest.mock('react-native-webview', () => ({}));
jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');
jest.mock('react-native-localize', () => ({getLocales: () => [{languageTag: 'hi-IN'}]}));
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: true}))}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  // As on Android, a save takes a while and a removal does not.
  setGenericPassword: jest.fn(async (_name, password, {service}) => {
    await new Promise(setImmediate);
    return mockSecrets.set(service, {password});
  }),
  getGenericPassword: async ({service}) => mockSecrets.get(service) ?? false,
  resetGenericPassword: async ({service}) => mockSecrets.delete(service),
  getAllGenericPasswordServices: async () => [...mockSecrets.keys()],
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {IOS: {}},
  RESULTS: {GRANTED: 'granted', UNAVAILABLE: 'unavailable'},
  request: async () => 'blocked',
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  saveDocuments: jest.fn(async () => [{}]),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    setMany: mockSetMany,
    getAllKeys: async () => [...mockRows.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, mockRows.get(key) ?? null])),
    removeMany: async keys => keys.forEach(key => mockRows.delete(key)),
  }),
}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {
    dirs: {CacheDir: '/cache'},
    mkdir: async () => {},
    ls: async () => [...mockFiles.keys()].map(path => path.split('/')[2]),
    unlink: async path =>
      [...mockFiles.keys()].forEach(each => each.startsWith(path) && mockFiles.delete(each)),
    mv: async (from, to) => mockFiles.set(to, mockFiles.get(from)).delete(from),
    writeFile: async (path, base64) => mockFiles.set(path, base64),
    readFile: async path => mockFiles.get(path),
    stat: async path => ({size: atob(mockFiles.get(path)).length}),
  },
}));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AuthorizationStatus: {NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1},
  EventType: {PRESS: 1},
  default: {
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    getInitialNotification: async () => null,
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const PDF = {
  name: '../B/O Sita.pdf',
  mimeType: 'application/pdf',
  bytes: Uint8Array.of(37, 80, 68, 70),
};

describe.each(['ios', 'android'])('the device on %s', platform => {
  const isIos = platform === 'ios';
  let device;

  beforeEach(async () => {
    jest.clearAllMocks();
    mockRows.clear();
    mockFiles.clear();
    jest.replaceProperty(Platform, 'OS', platform);
    device = createPhoneDevice('https://clinic.example/');
    await device.secureStore.get('session');
    mockRows.clear();
  });

  afterEach(() => jest.useRealTimers());

  it('checks the connection against its own server', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
      'https://clinic.example/healthz',
    );
    NetInfo.addEventListener.mock.lastCall[0]({isConnected: true, isInternetReachable: false});
    expect(device.isOnline.get()).toBe(false);
  });

  it('saves a large value in rows that Android can read, and removes them all', async () => {
    const value = `x${'😀'.repeat(1_000_000)}`;
    await device.storage.setMany({'outbox/1': value, empty: ''});
    const rows = [...mockRows.values()];
    expect(rows.every(row => Buffer.byteLength(row) < 2e6 && row.isWellFormed())).toBe(true);
    expect(await device.storage.keys('outbox/')).toEqual(['outbox/1']);
    const [read, ...others] = await device.storage.getMany(['outbox/1', 'empty', 'missing']);
    expect([read === value, ...others]).toEqual([true, '', null]);
    await device.storage.removeMany(['outbox/1']);
    expect([...mockRows.keys()]).toEqual(['empty']);
  });

  it('tells a full store from a damaged one', async () => {
    mockSetMany.mockRejectedValueOnce(new Error('database or disk is full'));
    await expect(device.storage.setMany({a: 'b'})).rejects.toMatchObject({fault: 'full'});
    mockRows.set('a', 'garbled');
    await expect(device.storage.getMany(['a'])).rejects.toMatchObject({fault: 'damaged'});
    setGenericPassword.mockResolvedValueOnce(false);
    await expect(device.secureStore.set('a', 'b', 'tab')).rejects.toMatchObject({fault: 'damaged'});
  });

  it('tells a refused camera from a cancelled picker', async () => {
    launchCamera.mockResolvedValue(isIos ? {didCancel: true} : {errorCode: 'permission'});
    expect(await device.files.takePhoto()).toEqual({status: 'denied'});
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await device.files.pickFile(['pdf'])).toEqual({status: 'cancelled'});
    expect(pick).toHaveBeenLastCalledWith({type: [isIos ? 'com.adobe.pdf' : 'application/pdf']});
  });

  it('has a HEIC photo encoded again and calls it JPEG', async () => {
    mockFiles.set('/tmp/a b', 'AAAA');
    launchImageLibrary.mockResolvedValue({
      assets: [{uri: 'file:///tmp/a%20b', type: 'image/heic'}],
    });
    expect((await device.files.pickPhoto()).file).toMatchObject({mimeType: 'image/jpeg', size: 3});
    expect(launchImageLibrary.mock.lastCall[0].quality).toBeLessThan(1);
  });

  it('rebuilds a queued file and deletes it on release', async () => {
    const file = await device.files.fromBytes(PDF);
    expect(await file.readBytes()).toEqual(PDF.bytes);
    await file.release();
    expect(mockFiles.size).toBe(0);
  });

  it('shares from its own folder whatever the file is called', async () => {
    expect(await device.output.share(PDF)).toBe('done');
    expect(Share.open.mock.lastCall[0].url).toMatch(
      /^file:\/\/\/cache\/scratch\/[^/]+\/[^/]+\.pdf$/,
    );
  });

  it('prints two pages asked for at once, each under its own name', async () => {
    const stop = drawingRequest.subscribe(() => drawingRequest.get()?.resolve(PDF.bytes));
    await Promise.all(['visit.pdf', 'receipt.pdf'].map(name => device.output.printPage({name})));
    stop();
    const names = isIos
      ? Share.open.mock.calls.map(([{url}]) => url.split('/').pop())
      : mockPrint.mock.calls.map(([name, base64]) => atob(base64) === '%PDF' && name);
    expect(names).toEqual(['visit.pdf', 'receipt.pdf']);
    expect(mockFiles.size).toBe(0);
  });

  it('gives up a page that the WebView never draws, and draws the next', async () => {
    jest.useFakeTimers();
    const first = device.output.drawPdf({name: 'first.pdf'}).catch(error => error);
    const second = device.output.drawPdf({name: 'second.pdf'});
    await jest.advanceTimersByTimeAsync(31_000);
    expect(await first).toBeInstanceOf(Error);
    drawingRequest.get().resolve(PDF.bytes);
    expect(await second).toMatchObject({bytes: PDF.bytes});
  });

  it("deletes the picker's second copy at once, and every copy at sign-out", async () => {
    const [returned, second] = [1, 2].map(id => `/cache/rn_image_picker_lib_temp_${id}.jpg`);
    mockFiles.set(returned, 'AAAA').set(second, 'AAAA').set('/cache/other', '');
    launchImageLibrary.mockResolvedValue({assets: [{uri: `file://${returned}`}]});
    const {file} = await device.files.pickPhoto();
    expect(mockFiles.has(second)).toBe(false);
    expect(await file.readBytes()).toHaveLength(3);

    await device.output.share(PDF);
    await device.files.releaseAll();
    expect([...mockFiles.keys()]).toEqual(['/cache/other']);
  });

  it.each([
    ['saves it once whole', true, 'done'],
    [
      'gives up when it stalls',
      false,
      expect.objectContaining({name: 'DownloadError', status: null}),
    ],
  ])('counts a download that reports nothing, and %s', async (_ending, isEnded, expected) => {
    jest.useFakeTimers();
    let receive, end;
    BlobUtil.config.mockImplementation(({path}) => ({
      fetch: () => {
        let cancel;
        const task = new Promise((...settle) => ([end, cancel] = settle));
        receive = base64 => mockFiles.set(path, base64);
        return Object.assign(task, {cancel});
      },
    }));
    const onProgress = jest.fn();
    const result = device.output
      .download({path: '/exports/clinic', name: 'clinic.zip', onProgress})
      .catch(error => error);

    for (const base64 of ['AAAA', 'AAAAAAAA']) {
      await jest.advanceTimersByTimeAsync(50_000);
      receive(base64);
    }
    await jest.advanceTimersByTimeAsync(isEnded ? 50_000 : 61_000);
    end({info: () => ({status: 200})});
    expect(await result).toEqual(expected);
    expect(onProgress.mock.calls).toEqual([[3], [6]]);
    expect(saveDocuments).toHaveBeenCalledTimes(Number(isEnded));
    expect(mockFiles.size).toBe(0);
  });

  it('keeps no secret whose save was under way at sign-out', async () => {
    const {set, remove, get} = device.secureStore;
    await Promise.all([set('session', 'secret', 'tab'), remove('session')]);
    expect(await get('session')).toBeNull();
  });

  it('keeps its secrets across an upgrade, and forgets them when installed anew', async () => {
    const readAfterStart = () => createPhoneDevice('').secureStore.get('session');
    await device.secureStore.set('session', 'secret', 'lasting');
    await device.storage.setMany({language: 'hi'});
    expect(await readAfterStart()).toBe('secret');
    mockRows.clear();
    expect(await readAfterStart()).toBeNull();
    await device.secureStore.set('session', 'newer', 'lasting');
    expect(await readAfterStart()).toBe('newer');
  });

  it('calls notifications denied only after asking', async () => {
    notifee.getNotificationSettings.mockResolvedValue({authorizationStatus: isIos ? -1 : 0});
    expect(await device.notifications.getPermission()).toBe('undetermined');
    notifee.getNotificationSettings.mockResolvedValue({authorizationStatus: 0});
    expect(await device.notifications.requestPermission()).toBe('denied');
  });

  it('keeps the tap that started the app for the first listener', async () => {
    await notifee.onBackgroundEvent.mock.lastCall[0]({
      type: 1,
      detail: {notification: {data: {id: '7'}}},
    });
    const listener = jest.fn();
    device.notifications.onTap(listener);
    device.notifications.onTap(listener);
    expect(listener.mock.calls).toEqual([[{id: '7'}]]);
  });

  it.each([
    [200, ['open', 'heartbeat', {type: 'waitlist.changed', data: '{"id":"1"}'}, null]],
    [401, [401]],
  ])('reports a stream answered with %i and does not reconnect', (status, expected) => {
    jest.useFakeTimers();
    const request = {
      open: jest.fn(),
      send: jest.fn(),
      abort: jest.fn(),
      setRequestHeader: jest.fn(),
    };
    global.XMLHttpRequest = Object.assign(
      jest.fn(() => request),
      {LOADING: 3, DONE: 4},
    );
    const heard = [];
    device.openEventStream({
      path: '/events',
      token: 'secret',
      eventTypes: ['waitlist.changed'],
      onOpen: () => heard.push('open'),
      onHeartbeat: () => heard.push('heartbeat'),
      onMessage: message => heard.push(message),
      onClose: code => heard.push(code),
    });
    jest.advanceTimersByTime(1);
    const responseText =
      'event: heartbeat\ndata: {}\n\nevent: waitlist.changed\ndata: {"id":"1"}\n\n';
    Object.assign(request, {status, readyState: 4, responseText}).onreadystatechange();
    jest.advanceTimersByTime(60_000);
    expect(heard).toEqual(expected);
    expect(request.setRequestHeader).toHaveBeenCalledWith('Authorization', 'Bearer secret');
    expect(request.send).toHaveBeenCalledTimes(1);
  });
});

import {createNativeStackNavigator} from '@react-navigation/native-stack';
import NetInfo from '@react-native-community/netinfo';
import {Buffer} from 'buffer';
import {AppState, Linking} from 'react-native';
import {getLocales} from 'react-native-localize';

import {createSingleTab} from '../device/createSingleTab';
import type {Device} from '../device/device';
import {createSignal} from '../device/subscriptions';
import {createKeychainStore} from './createKeychainStore';
import {createPhoneFiles} from './createPhoneFiles';
import {createPhoneNotifications} from './createPhoneNotifications';
import {createPhoneOutput} from './createPhoneOutput';
import {createPhoneStorage} from './createPhoneStorage';
import {createTempFolder} from './createTempFolder';
import {openPhoneEventStream} from './openPhoneEventStream';
import {PhoneBottomPanel} from './PhoneBottomPanel';
import {PhoneDatePicker} from './PhoneDatePicker';
import {PhoneDocumentSurface} from './PhoneDocumentSurface';
import {PhoneDropZone} from './PhoneDropZone';
import {PhonePageSurface} from './PhonePageSurface';
import {PhoneRefreshControl} from './PhoneRefreshControl';

const watchConnection = (serverUrl: string) => {
  const isOnline = createSignal(true);
  // By default, netinfo polls a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/healthz`,
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
    isOnline.set(isConnected !== false && isInternetReachable !== false),
  );
  return isOnline;
};

const watchForeground = () => {
  // iOS is `inactive` under every system prompt, while the app is still on screen.
  const isForeground = createSignal(AppState.currentState !== 'background');
  AppState.addEventListener('change', state => isForeground.set(state !== 'background'));
  return isForeground;
};

export const createPhoneDevice = (apiUrl: string): Device => {
  const serverUrl = apiUrl.replace(/\/+$/, '');
  const storage = createPhoneStorage();
  const tempFolder = createTempFolder();

  return {
    serverUrl,
    languages: getLocales().map(locale => locale.languageTag),
    secureStore: createKeychainStore(storage),
    storage,
    tabs: createSingleTab(),
    decodeUtf8: bytes => Buffer.from(bytes).toString(),
    isOnline: watchConnection(serverUrl),
    isForeground: watchForeground(),
    openEventStream: options => openPhoneEventStream(serverUrl, options),
    files: createPhoneFiles(tempFolder),
    output: createPhoneOutput(serverUrl, tempFolder),
    notifications: createPhoneNotifications(storage),
    placeCall: phone => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`),
    Stack: createNativeStackNavigator(),
    BottomPanel: PhoneBottomPanel,
    DatePicker: PhoneDatePicker,
    RefreshControl: PhoneRefreshControl,
    DropZone: PhoneDropZone,
    DocumentSurface: PhoneDocumentSurface,
    PageSurface: PhonePageSurface,
  };
};

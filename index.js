import './src/shared/native/polyfills';
import 'react-native-gesture-handler';
import {API_URL} from '@env';
import {AppRegistry} from 'react-native';

import {App} from './App';
import {name as appName} from './app.json';
import {createPhoneDevice} from './src/shared/native/createPhoneDevice';
import {HiddenCanvas} from './src/shared/native/HiddenCanvas';

const device = createPhoneDevice(API_URL);

const PhoneApp = () => (
  <>
    <App device={device} />
    <HiddenCanvas />
  </>
);

AppRegistry.registerComponent(appName, () => PhoneApp);

import './src/shared/native/polyfills';
import 'react-native-gesture-handler';
import {API_URL} from '@env';
import {AppRegistry} from 'react-native';

import {App} from './App';
import {name as appName} from './app.json';
import {createPhoneDevice} from './src/shared/native/createPhoneDevice';
import {HiddenCanvas} from './src/shared/native/HiddenCanvas';
import {PhoneAnimatedView} from './src/shared/native/PhoneAnimatedView';
import {AnimatedViewContext} from './src/shared/ui/AnimatedView';

const device = createPhoneDevice(API_URL);

const PhoneApp = () => (
  <AnimatedViewContext value={PhoneAnimatedView}>
    <App device={device} />
    <HiddenCanvas />
  </AnimatedViewContext>
);

AppRegistry.registerComponent(appName, () => PhoneApp);

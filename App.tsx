import {BlankPage} from './src/app/BlankPage';
import {KitProviders} from './src/app/KitProviders';
import type {Device} from './src/shared/device/device';
import {DeviceProvider} from './src/shared/device/DeviceProvider';

export const App = ({device}: {device: Device}) => (
  <DeviceProvider device={device}>
    <KitProviders>
      <BlankPage />
    </KitProviders>
  </DeviceProvider>
);

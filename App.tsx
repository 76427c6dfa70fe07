import {KitProviders} from './src/app/KitProviders';
import {SessionGate} from './src/app/SessionGate';
import type {PushChannel} from './src/features/push/pushChannel';
import {DataProvider} from './src/features/redux/DataProvider';
import type {Device} from './src/shared/device/device';
import {DeviceProvider} from './src/shared/device/DeviceProvider';

type AppProps = {
  device: Device;
  /** Replaces the channel that delivers through the event stream. */
  pushChannel?: PushChannel;
};

export const App = ({device, pushChannel}: AppProps) => (
  <DeviceProvider device={device}>
    <DataProvider pushChannel={pushChannel}>
      <KitProviders>
        <SessionGate />
      </KitProviders>
    </DataProvider>
  </DeviceProvider>
);

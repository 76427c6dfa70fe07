import {UiProviders} from './src/app/UiProviders';
import {SessionGate} from './src/app/SessionGate';
import type {PushChannel} from './src/features/push/pushChannel';
import {StoreProvider} from './src/app/store/StoreProvider';
import type {Device} from './src/shared/device/device';
import {DeviceProvider} from './src/shared/device/DeviceProvider';

type AppProps = {
  device: Device;
  /** Replaces the channel that delivers through the event stream. */
  pushChannel?: PushChannel;
};

export const App = ({device, pushChannel}: AppProps) => (
  <DeviceProvider device={device}>
    <StoreProvider pushChannel={pushChannel}>
      <UiProviders>
        <SessionGate />
      </UiProviders>
    </StoreProvider>
  </DeviceProvider>
);

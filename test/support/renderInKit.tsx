import {act, render} from '@testing-library/react-native';

import {UiProviders} from '../../src/app/UiProviders';
import {DeviceProvider} from '../../src/shared/device/DeviceProvider';
import {createStandInDevice} from './createStandInDevice';

/** Renders a control or a widget that needs no store and no session. */
export const renderInKit = async (element, device = createStandInDevice()) => {
  const wrapper = ({children}) => (
    <DeviceProvider device={device}>
      <UiProviders>{children}</UiProviders>
    </DeviceProvider>
  );
  render(element, {wrapper});
  // Lets the saved language load.
  await act(async () => {});
  return {device};
};

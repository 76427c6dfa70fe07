import {configureStore} from '@reduxjs/toolkit';
import {act, render} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {rootReducer} from '../../src/app/store/rootReducer';
import {UiProviders} from '../../src/app/UiProviders';
import '../../src/features/localisation/addAllEnglish';
import {DeviceProvider} from '../../src/shared/device/DeviceProvider';
import {ModalProvider} from '../../src/shared/ui/modals/ModalProvider';
import {ToastHost} from '../../src/widgets/toasts/ToastHost';
import {createStandInDevice} from './createStandInDevice';

/** Renders a control or a widget that needs no server and no session. */
export const renderInKit = async (element, device = createStandInDevice()) => {
  const store = configureStore({reducer: rootReducer});
  const wrapper = ({children}) => (
    <DeviceProvider device={device}>
      <Provider store={store}>
        <UiProviders>
          <ModalProvider toasts={<ToastHost />}>{children}</ModalProvider>
        </UiProviders>
      </Provider>
    </DeviceProvider>
  );
  render(element, {wrapper});
  // Lets the saved language load.
  await act(async () => {});
  return {device};
};

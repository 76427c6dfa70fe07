import {act, render} from '@testing-library/react-native';

import {App} from '../../App';
import {createStandInDevice} from './createStandInDevice';

/**
 * The whole app on a stand-in device, whose `httpAdapter` is its API. Rendering again on the same
 * device is a restart.
 */
export const renderApp = async (device = createStandInDevice(), pushChannel = undefined) => {
  render(<App device={device} pushChannel={pushChannel} />);
  await act(async () => {});
  return {device};
};

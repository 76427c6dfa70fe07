import {renderHook, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {registerPatient} from '../../src/features/api/patients/patientWrites';
import '../../src/features/localisation/addAllEnglish';
import {TranslationProvider} from '../../src/features/localisation/TranslationProvider';
import {useSend} from '../../src/features/outbox/useSend';
import {createAppStore} from '../../src/app/store/createAppStore';
import {createStandInDevice} from '../support/createStandInDevice';
import {createMemoryApi} from '../support/memoryApi/createMemoryApi';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['goes back to a form that is still open', false, []],
  ['needs attention once its form has closed', true, [{input: {name: 'Asha Rao'}}]],
])('a refused write %s', async (_outcome, hasClosed, kept) => {
  const api = createMemoryApi();
  const device = createStandInDevice({httpAdapter: api.adapter});
  await (await api.createClinic()).desk.signInOn(device);
  const {store, start, stop} = createAppStore(device);
  await start();
  const form = renderHook(useSend, {
    wrapper: ({children}) => (
      <Provider store={store}>
        <TranslationProvider>{children}</TranslationProvider>
      </Provider>
    ),
  });
  const onRefusal = jest.fn();

  form.result.current(registerPatient({id: 'not an ID', name: 'Asha Rao'})).catch(onRefusal);
  if (hasClosed) {
    form.unmount();
  }
  await waitFor(() =>
    expect(onRefusal).toHaveBeenCalledWith(expect.objectContaining({status: 400})),
  );
  expect(registerPatient.selectNeedingAttention(store.getState())).toMatchObject(kept);
  stop();
});

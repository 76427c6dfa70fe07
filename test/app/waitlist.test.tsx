import {act, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {createStandInDevice} from '../support/createStandInDevice';
import {createMemoryApi} from '../support/memoryApi/createMemoryApi';
import {renderApp} from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a row moves when dropped past its neighbour, but not when the drag is short or cancelled', async () => {
  const api = createMemoryApi();
  const {desk, doctor, addPatient} = await api.createClinic();
  const entries = [];
  for (const name of ['Asha', 'Bina', 'Chitra']) {
    const {id: patientId} = await addPatient({name});
    entries.push(await desk.post('/waitlist/checkin', {patientId, doctorId: doctor.id}));
  }
  const device = createStandInDevice({httpAdapter: api.adapter});
  await desk.signInOn(device);
  await renderApp(device);
  const readNames = () =>
    screen.getAllByText(/^(Asha|Bina|Chitra)$/).map(({props}) => props.children);
  const dragAsha = (distance, ending) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId(entries[0].id), [
        {state: State.BEGAN, absoluteY: 200},
        {state: State.ACTIVE, absoluteY: 201},
        {state: State.ACTIVE, absoluteY: 200 + distance},
        {state: ending},
      ]),
    );
  await screen.findByText('Chitra');
  api.connection = 'down';

  await dragAsha(20, State.END);
  await dragAsha(500, State.CANCELLED);
  await dragAsha(70, State.END);

  expect(await screen.findByText('1 change waiting to send')).toBeOnTheScreen();
  expect(readNames()).toEqual(['Bina', 'Asha', 'Chitra']);
});

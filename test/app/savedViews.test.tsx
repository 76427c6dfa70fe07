import {act, screen, userEvent} from '@testing-library/react-native';

import {rootNavigation} from '../../src/features/navigation/rootNavigation';
import {createStandInDevice} from '../support/createStandInDevice';
import {itemNamed} from '../support/memoryApi/catalogue';
import {createMemoryApi} from '../support/memoryApi/createMemoryApi';
import {renderApp} from '../support/renderApp';

const MEDICINE = 'Paracetamol 500 mg tablet';

const PLACES = {
  'My records': async () => userEvent.press(await screen.findByRole('tab', {name: /My records/})),
  'a finished visit': async ({id: visitId, patientId}) => {
    await screen.findByRole('tab', {name: /Queue/});
    await act(async () => rootNavigation.navigate('Consultation', {visitId, patientId}));
  },
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(Object.keys(PLACES))(
  'a prescription read offline in %s is reported later',
  async place => {
    const api = createMemoryApi();
    const {doctor, addPatient, linkPatient} = await api.createClinic();
    const patient = await addPatient();
    const visit = await doctor.post('/visits', {patientId: patient.id});
    const {id} = await doctor.post('/prescriptions', {
      visitId: visit.id,
      items: [itemNamed(MEDICINE)],
      status: 'sent',
    });
    await doctor.patch(`/visits/${visit.id}`, {status: 'done'});
    const reported = [];
    const device = createStandInDevice({
      httpAdapter: config => {
        if (config.url === '/audit/views' && api.connection === 'up') {
          const {views} = JSON.parse(config.data);
          reported.push(...views.filter(({subject}) => subject === 'prescription'));
        }
        return api.adapter(config);
      },
    });
    const read = async () => {
      await renderApp(device);
      await PLACES[place](visit);
      await screen.findByText(MEDICINE);
      await act(() => jest.advanceTimersByTimeAsync(3000));
    };
    await (place === 'My records' ? await linkPatient(patient) : doctor).signInOn(device);
    await read();
    expect(reported).toEqual([]);

    screen.unmount();
    api.connection = 'down';
    await read();
    api.connection = 'up';
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(reported).toMatchObject([{subject: 'prescription', id}]);
  },
);

import {act, screen, userEvent} from '@testing-library/react-native';

import {createScriptedPushChannel} from '../support/createScriptedPushChannel';
import {createStandInDevice} from '../support/createStandInDevice';
import {itemNamed} from '../support/memoryApi/catalogue';
import {createMemoryApi} from '../support/memoryApi/createMemoryApi';
import {renderApp} from '../support/renderApp';

const MEDICINE = 'Paracetamol 500 mg tablet';

const openAsPatient = async permission => {
  const api = createMemoryApi();
  const {doctor, addPatient, linkPatient} = await api.createClinic();
  const patient = await addPatient();
  const visit = await doctor.post('/visits', {patientId: patient.id});
  const {id} = await doctor.post('/prescriptions', {
    visitId: visit.id,
    items: [itemNamed(MEDICINE)],
    status: 'sent',
  });
  const device = createStandInDevice({httpAdapter: api.adapter});
  const channel = createScriptedPushChannel(permission);
  await (await linkPatient(patient)).signInOn(device);
  await renderApp(device, channel);
  await userEvent.press(await screen.findByRole('tab', {name: /Profile/}));
  await screen.findByText(patient.code);
  return {
    channel,
    controls: device.controls,
    notice: {id, kind: 'prescriptionSent', subjectId: id, values: {}},
  };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a push raises a banner with no name or medicine, and a tap on it opens its subject', async () => {
  const {channel, controls, notice} = await openAsPatient('granted');
  expect(channel.registeredTokens).toHaveLength(1);

  await act(async () => channel.emit({notice, wantsBanner: false}));
  expect(controls.banners).toEqual([]);
  await act(async () => channel.emit({notice, wantsBanner: true}));
  expect(controls.banners).toMatchObject([
    {title: 'New prescription', body: 'A prescription is ready to open.'},
  ]);

  await act(async () => controls.tapBanner(controls.banners[0].data));
  expect(await screen.findByText(MEDICINE)).toBeOnTheScreen();
});

test('Profile offers to enable notifications until they are allowed', async () => {
  await openAsPatient('denied');
  await userEvent.press(screen.getByRole('button', {name: 'Enable notifications'}));
  expect(screen.queryByRole('button', {name: 'Enable notifications'})).toBeNull();
});

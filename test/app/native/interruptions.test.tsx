import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {BackHandler, Linking} from 'react-native';

import {hasUnsentWrites} from '../../../src/features/storage/memberFolders';
import {createStandInDevice} from '../../support/createStandInDevice';
import {createPickedFile} from '../../support/createStandInParts';
import {itemNamed} from '../../support/memoryApi/catalogue';
import {createMemoryApi} from '../../support/memoryApi/createMemoryApi';
import {renderApp} from '../../support/renderApp';

const MEDICINE = 'Paracetamol 500 mg tablet';
const SCAN = {
  name: 'scan.pdf',
  mimeType: 'application/pdf',
  bytes: Uint8Array.from(Buffer.from('%PDF-1.4\n%%EOF\n')),
};

const press = async name => userEvent.press(await screen.findByRole('button', {name}));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const sees = async text => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const startFrom = link => Linking.getInitialURL.mockResolvedValueOnce(link);

const openPhone = async (adapter, person) => {
  const createDevice = () => {
    const device = createStandInDevice({
      httpAdapter: config => (phone.device === device ? adapter(config) : new Promise(() => {})),
    });
    device.files.releaseAll = jest.fn();
    return device;
  };
  const phone = {
    device: createDevice(),
    /** Only what is on disk at this moment survives: nothing that unmounting saves or sends counts. */
    kill: () => {
      const {controls} = phone.device;
      phone.device = createDevice();
      Object.assign(phone.device.controls, {
        stored: new Map(controls.stored),
        secrets: new Map(controls.secrets),
      });
      screen.unmount();
    },
    start: () => renderApp(phone.device),
    /** The clock moves on, but no timer runs. */
    leaveFor: async minutes => {
      await act(async () => phone.device.controls.setForeground(false));
      jest.setSystemTime(Date.now() + minutes * 60_000);
      await act(async () => phone.device.controls.setForeground(true));
    },
  };
  await person?.signInOn(phone.device);
  await phone.start();
  return phone;
};

const createClinic = async () => {
  const api = createMemoryApi();
  const clinic = await api.createClinic();
  const patient = await clinic.addPatient({allergies: []});
  const visit = await clinic.doctor.post('/visits', {patientId: patient.id});
  return {...clinic, api, patient, visit};
};

const startDraft = async () => {
  const {api, doctor, patient, visit} = await createClinic();
  const link = `turnwell://app/patients/${patient.id}/visits/${visit.id}`;
  await doctor.post('/groups', {name: 'Fever', items: [itemNamed(MEDICINE)]});
  startFrom(link);
  const phone = await openPhone(api.adapter, doctor);
  await screen.findByRole('button', {name: 'Fever'});
  api.connection = 'down';
  await press('Fever');
  return {api, doctor, phone, link};
};

/** While `line.cut` is set, an upload is lost before or after the server has stored it. */
const openOrder = async () => {
  const {api, doctor, visit, addCentre} = await createClinic();
  const lab = await addCentre('xray');
  const order = {visitId: visit.id, centreId: lab.centreId, testType: 'Chest X-ray'};
  const {id} = await doctor.post('/orders', order);
  const line = {cut: undefined, fail: undefined};
  const adapter = async config => {
    if (!line.cut || !config.url.endsWith('/report')) {
      return api.adapter(config);
    }
    if (line.cut === 'after') {
      await api.adapter(config);
    }
    return new Promise((_resolve, reject) => (line.fail = reject));
  };
  startFrom(`turnwell://app/orders/${id}`);
  const phone = await openPhone(adapter, lab);
  return {api, doctor, phone, line};
};

const submitScan = async ({device}) => {
  device.controls.picks.push({status: 'picked', file: createPickedFile(SCAN)});
  await press('Choose a file');
  await sees(SCAN.name);
  await type('Summary', 'Clear');
  await userEvent.press(screen.getByRole('checkbox', {name: /name on the report/}));
  await press('Submit result');
};

const expectSentOnce = ({device}, doctor) =>
  waitFor(async () => {
    expect((await doctor.get('/reports')).items).toMatchObject([
      {summary: 'Clear', fileSize: SCAN.bytes.length},
    ]);
    expect(await hasUnsentWrites(device.storage)).toBe(false);
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a draft outlives a killed app, and is then sent', async () => {
  const {api, doctor, phone, link} = await startDraft();
  phone.kill();
  expect((await doctor.get('/prescriptions')).items).toEqual([]);

  api.connection = 'up';
  startFrom(link);
  await phone.start();
  await sees(MEDICINE);
  await press('Finalise');
  await sees('Prescription finalised');
  expect((await doctor.get('/prescriptions')).items).toMatchObject([{items: [{name: MEDICINE}]}]);
});

test('a draft outlives the background, and the lock that half an hour there brings', async () => {
  const {api, doctor, phone, link} = await startDraft();
  await phone.leaveFor(5);
  expect(screen.getByRole('button', {name: 'Finalise'})).toBeEnabled();

  await press(new RegExp(`^${MEDICINE}`));
  await phone.leaveFor(31);
  await sees(/Sign in to carry on/);
  expect(screen.queryByText(/Paracetamol/, {includeHiddenElements: true})).toBeNull();
  expect(phone.device.files.releaseAll).toHaveBeenCalled();

  phone.kill();
  api.connection = 'up';
  await doctor.signInOn(phone.device);
  startFrom(link);
  await phone.start();
  await waitFor(() => expect(screen.getByRole('button', {name: 'Finalise'})).toBeEnabled());
  await sees(MEDICINE);
});

test('offline, the visit sheet is printed and shared from the device', async () => {
  const {phone} = await startDraft();
  const {requests} = phone.device.controls;
  await press('Finalise');
  await press('Print');
  await waitFor(() => expect(requests).toMatchObject([{action: 'printPage'}]));
  expect(JSON.stringify(requests[0].subject.layout)).toContain('Paracetamol');

  await press('Share');
  const file = {name: requests[0].subject.name, mimeType: 'application/pdf'};
  await waitFor(() => expect(requests[1]).toMatchObject({action: 'share', subject: file}));
});

test.each(['before', 'after'])(
  'an app killed %s the server has its upload sends it once',
  async cut => {
    const {doctor, phone, line} = await openOrder();
    line.cut = cut;
    await press(/^Attach the report/);
    await submitScan(phone);
    await waitFor(() => expect(line.fail).toBeDefined());

    phone.kill();
    line.cut = undefined;
    await phone.start();
    await expectSentOnce(phone, doctor);
  },
);

test('a denied camera leads to a file, whose upload goes on after the background cuts it', async () => {
  const {api, doctor, phone, line} = await openOrder();
  line.cut = 'before';
  phone.device.controls.picks.push({status: 'denied'});
  await press(/^Attach the report/);
  await press('Take a photo');
  await sees(/Choose a file instead/);
  await submitScan(phone);
  await waitFor(() => expect(line.fail).toBeDefined());

  line.cut = undefined;
  api.connection = 'down';
  await act(async () => line.fail(new Error('Network Error')));
  await sees(/waiting to send/);
  api.connection = 'up';
  await phone.leaveFor(2);
  await expectSentOnce(phone, doctor);
});

test("Android's back asks before it leaves a half-filled result", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openOrder();
  const goBack = () => act(async () => listen.mock.lastCall[1]());
  await type('Summary', 'Clear');

  await goBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Clear');
  await goBack();
  await press('Discard');
  await waitFor(() => expect(screen.queryByLabelText('Summary')).toBeNull());
});

test('a notification tapped while the app is not running opens its subject', async () => {
  const {api, doctor, patient, visit, linkPatient} = await createClinic();
  const items = [itemNamed(MEDICINE)];
  const {id} = await doctor.post('/prescriptions', {visitId: visit.id, items, status: 'sent'});
  const phone = await openPhone(api.adapter, await linkPatient(patient));
  phone.kill();

  phone.device.controls.tapBanner({id, kind: 'prescriptionSent', subjectId: id});
  await phone.start();
  await sees(MEDICINE);
});

test.each([
  ['http://localhost/app/t/#/s3cret', '/tokens/'],
  ['turnwell://app/display/#/s3cret', '/displays/'],
  ['http://localhost/app/invite?role=staff#token=s3cret', 'invite'],
])('%s is opened with the secret in its fragment', async (link, path) => {
  const adapter = jest.fn(() => new Promise(() => {}));
  startFrom(link);
  await openPhone(adapter);

  await waitFor(() => expect(adapter).toHaveBeenCalled());
  const [{url, headers, data}] = adapter.mock.calls.find(([config]) => config.url.includes(path));
  expect(JSON.stringify([headers, data])).toContain('s3cret');
  expect(url).not.toContain('s3cret');
});

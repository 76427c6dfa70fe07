import {act, screen, userEvent} from '@testing-library/react-native';

import {StorageError} from '../../src/shared/device/storage';
import {createStandInDevice} from '../support/createStandInDevice';
import {itemNamed} from '../support/memoryApi/catalogue';
import {createMemoryApi} from '../support/memoryApi/createMemoryApi';
import {renderApp} from '../support/renderApp';

const FEVER = ['Paracetamol 500 mg tablet', 'Cetirizine 10 mg tablet', 'Pantoprazole 40 mg tablet'];

const press = async name => userEvent.press(await screen.findByRole('button', {name}));

const openConsultation = async (patientFields, beforeTap = _device => {}) => {
  const api = createMemoryApi();
  const {desk, doctor, addPatient} = await api.createClinic();
  const patient = await addPatient(patientFields);
  await desk.post('/waitlist/checkin', {patientId: patient.id, doctorId: doctor.id});
  await doctor.post('/groups', {name: 'Fever', items: FEVER.map(itemNamed)});
  const device = createStandInDevice({httpAdapter: api.adapter});
  await doctor.signInOn(device);
  await renderApp(device);
  const [row] = await screen.findAllByRole('button', {name: /Test Patient/});
  beforeTap(device);
  await userEvent.press(row);
  return {api, sent: async () => (await doctor.get('/prescriptions')).items};
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a group is added once with no request, then finalised, and the visit finished', async () => {
  const {api, sent} = await openConsultation({allergies: []});
  expect(await screen.findByText('Allergies: None known')).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: 'Finalise'})).toBeDisabled();

  await press('Fever');
  FEVER.forEach(name => expect(screen.getByText(name)).toBeOnTheScreen());
  expect(api.requests).not.toContain('POST /prescriptions');
  await press('Fever');
  expect(screen.getByText('Already added')).toBeOnTheScreen();

  await press('Finalise');
  expect(await screen.findByText('Prescription finalised')).toBeOnTheScreen();
  expect(await sent()).toMatchObject([{items: FEVER.map(itemNamed)}]);
  await press('Finish');
  expect(await screen.findByText('Visit finished')).toBeOnTheScreen();
});

test('a patient opens while the disk is still busy, and goes back to the queue if it fails', async () => {
  let fail;
  const writing = new Promise((_resolve, reject) => (fail = reject));
  const {api} = await openConsultation({allergies: ['penicillin']}, ({storage}) => {
    storage.setMany = () => writing;
  });
  expect(await screen.findByText('Allergies: penicillin')).toBeOnTheScreen();

  await act(async () => fail(new StorageError('damaged')));
  expect(await screen.findByRole('button', {name: 'Call next patient'})).toBeOnTheScreen();
  expect(screen.queryByText('Allergies: penicillin')).toBeNull();
  expect(api.requests).not.toContain('POST /visits');
});

test('an allergen is marked in search, and sent only once its warning is confirmed', async () => {
  const {sent} = await openConsultation({allergies: ['penicillin']});
  await userEvent.paste(
    await screen.findByLabelText('Search medicines'),
    'amoxicillin 500 capsule',
  );
  expect(await screen.findAllByText('Allergy: penicillin')).not.toHaveLength(0);
  await press(/^Amoxicillin 500 mg capsule/);

  await press('Finalise');
  await press('Go back');
  expect(await sent()).toEqual([]);

  await press('Finalise');
  await press('Confirm and send');
  expect(await screen.findByText('Prescription finalised')).toBeOnTheScreen();
  expect(await sent()).toMatchObject([{confirmedWarnings: [{kind: 'allergy'}]}]);
});

test('the dose editor reads its fields live, and what it showed is what is sent', async () => {
  const {sent} = await openConsultation({allergies: []});
  await press('Fever');
  await press(/^Cetirizine 10 mg tablet/);
  await userEvent.press(await screen.findByRole('tab', {name: 'Weekly'}));
  await userEvent.press(screen.getByRole('checkbox', {name: 'Sun'}));
  await userEvent.press(screen.getByRole('radio', {name: '14 days'}));
  const sentence = /^1 tablet every Sunday.* for 14 days/;
  expect(screen.getByText(sentence)).toBeOnTheScreen();

  await press('Save');
  await press('Finalise');
  expect(await screen.findByText('Prescription finalised')).toBeOnTheScreen();
  expect((await sent())[0].items[1]).toMatchObject({
    frequency: expect.stringMatching(/^Every Sunday/),
    days: 14,
  });
  // On the prescription, and among the current medicines.
  expect(screen.getAllByText(sentence)).toHaveLength(2);
});

test("Enter leaves a phone's keyboard open for the next medicine or allergy", async () => {
  await openConsultation({allergies: []});
  expect(await screen.findByLabelText('Search medicines')).toHaveProp('submitBehavior', 'submit');
  await press('Allergies: None known');
  expect(screen.getByPlaceholderText('Medicine, class or food')).toHaveProp(
    'submitBehavior',
    'submit',
  );
});

import {expect, test} from 'vitest';

import {selectPatientList} from '../../../src/features/api/patients/patientsApi';
import {prescriptionsApi} from '../../../src/features/api/prescriptions/prescriptionsApi';
import {queueApi} from '../../../src/features/api/queue/queueApi';
import {defineDraft} from '../../../src/features/drafts/defineDraft';
import {StorageError} from '../../../src/shared/device/storage';
import {PARACETAMOL, startConsulting} from '../../support/consulting';
import {serverForFile} from '../../support/serverForFile';
import {expectUnsent, machineForTest, registration} from './writes';

const server = await serverForFile();
const notes = defineDraft('testNotes');

const namesOn = tab => selectPatientList(tab.store.getState())?.items.map(({name}) => name);
const queueOn = tab => queueApi.endpoints.queue.select()(tab.store.getState()).data?.items;
const noteOn = tab => notes.select(tab.store.getState(), 'visit');

const fillDevice = async () => {
  const clinic = await startConsulting(await server.createClinic());
  const {desk, doctor, patient} = clinic;
  await clinic.prescribe([PARACETAMOL]);
  await desk.post('/waitlist/checkin', {patientId: patient.id, doctorId: doctor.id});
  const machine = machineForTest(server);
  const tab = await machine.openAs(doctor);
  const savedUnder = part => [...machine.controls.stored.keys()].filter(key => key.includes(part));
  const expectSaved = part => expect.poll(() => savedUnder(part)).not.toEqual([]);
  await Promise.all(
    ['patients/head', 'medicines/head', 'prescriptions?patientId'].map(expectSaved),
  );
  const damage = part =>
    savedUnder(part).forEach(key => machine.controls.stored.set(key, '1:AAAA'));
  return {...clinic, machine, tab, savedUnder, expectSaved, damage};
};

test("starts with no network from the queue, patients and each waiting patient's history", async () => {
  const {machine, patient, ...start} = await fillDevice();
  machine.controls.setOnline(false);
  const tab = await start.tab.restart();

  await expect.poll(() => queueOn(tab)).toMatchObject([{token: 1}]);
  await expect.poll(() => namesOn(tab)).toEqual([patient.name]);
  const {prescriptions} = prescriptionsApi.endpoints;
  const {data} = await tab.store.dispatch(prescriptions.initiate({patientId: patient.id}));
  expect(data.pages[0].items).toMatchObject([{items: [PARACETAMOL]}]);
});

test('an event brings only the changed patients, and they are saved', async () => {
  const {machine, tab, addPatient, savedUnder} = await fillDevice();
  const fetchedNames = [];
  machine.network = async (config, deliver) => {
    const reply = await deliver();
    if (config.url === '/patients/changes') {
      fetchedNames.push(...JSON.parse(reply.data).items.map(({name}) => name));
    }
    return reply;
  };
  machine.controls.sendEvent('patient.changed', await addPatient({name: 'Asha'}));
  await expect.poll(() => savedUnder('patients/rows')).toHaveLength(2);
  expect(fetchedNames).toEqual(['Asha']);

  machine.controls.setOnline(false);
  const restarted = await tab.restart();
  await expect.poll(() => namesOn(restarted)).toEqual(['Test Patient', 'Asha']);
});

test('a damaged read cache is fetched again, and unsent writes are untouched', async () => {
  const {machine, damage, ...start} = await fillDevice();
  machine.controls.setOnline(false);
  await start.tab.enqueue(registration('Asha'));
  damage('/rows/');
  damage('/reply/');
  const tab = await start.tab.restart();
  await expectUnsent(tab, ['waiting']);

  machine.controls.setOnline(true);
  await expect.poll(() => namesOn(tab)).toEqual(['Test Patient', 'Asha']);
  await expect.poll(() => queueOn(tab)).toHaveLength(1);
});

test('a damaged write is reported, and the others are sent', async () => {
  const {machine, damage, ...start} = await fillDevice();
  machine.controls.setOnline(false);
  const {key} = await start.tab.enqueue(registration('Asha'));
  await start.tab.enqueue(registration('Bina'));
  await start.tab.sendNow();
  damage(key);
  const tab = await start.tab.restart();
  machine.controls.setOnline(true);

  await expect.poll(() => namesOn(tab)).toEqual(['Test Patient', 'Bina']);
  expect(tab.unsent()).toMatchObject([{status: 'refused', error: {code: 'write_unreadable'}}]);
});

test('a full store refuses a write, says so, and saves the draft once there is room', async () => {
  const {machine, tab, expectSaved} = await fillDevice();
  machine.controls.storageFault = 'full';
  tab.store.dispatch(notes.put('visit', 'Cough'));
  await expect(tab.enqueue(registration('Asha'))).rejects.toMatchObject({code: 'storage_full'});
  expect(tab.unsent()).toEqual([]);
  expect(tab.store.getState().health.storageFault).toBe('full');

  machine.controls.storageFault = null;
  tab.store.dispatch(notes.put('another visit', 'Fever'));
  await expectSaved('drafts/');
  expect(noteOn(await tab.restart())).toBe('Cough');
});

test('a full store still sends what it holds', async () => {
  const {machine, tab} = await fillDevice();
  machine.controls.setOnline(false);
  await tab.enqueue(registration('Asha'));
  await tab.enqueue(registration('Bina'));
  machine.controls.stored.set = () => {
    throw new StorageError('full');
  };
  machine.controls.setOnline(true);
  await expect.poll(() => namesOn(tab)).toEqual(['Test Patient', 'Asha', 'Bina']);
});

test('a draft reaches the other tabs, and outlives a lock that forgets the key', async () => {
  const {machine, tab, doctor, desk} = await fillDevice();
  const [second, desks] = [await machine.openAs(doctor), await machine.openAs(desk)];
  tab.store.dispatch(notes.put('visit', 'Cough'));
  await tab.services.session.lock();

  expect(JSON.stringify([tab.store.getState(), ...tab.secrets])).not.toMatch(
    /Cough|Test Patient|dataKey|"token/,
  );
  await expect.poll(() => noteOn(second)).toBe('Cough');
  expect(noteOn(desks)).toBeUndefined();
  await tab.signIn(doctor);
  expect(noteOn(tab)).toBe('Cough');
});

test("signing out closes that member's other tabs, and wipes only their read cache", async () => {
  const {machine, tab, doctor, desk, savedUnder, expectSaved} = await fillDevice();
  const [second, desks] = [await machine.openAs(doctor), await machine.openAs(desk)];
  await expectSaved(desk.id);
  await tab.services.session.signOut();

  await expect.poll(second.status).toBe('signedOut');
  expect(desks.status()).toBe('signedIn');
  expect(savedUnder(doctor.id)).toEqual([]);
  expect(savedUnder(desk.id)).not.toEqual([]);
});

import {millisecondsInDay} from 'date-fns/constants';
import {afterEach, expect, test} from 'vitest';

import {savedViews} from '../../../src/features/api/audit/auditWrites';
import {patientsApi} from '../../../src/features/api/patients/patientsApi';
import {selectPatient} from '../../../src/features/api/patients/selectPatients';
import {queueApi} from '../../../src/features/api/queue/queueApi';
import {changeEntry, checkIn} from '../../../src/features/api/queue/queueWrites';
import {clinicToday} from '../../../src/features/clock/serverTime';
import {discardWrite, enqueue, retryWrite} from '../../../src/features/outbox/outboxActions';
import {AMOXICILLIN, CETIRIZINE, startConsulting} from '../../support/consulting';
import {serverForFile} from '../../support/serverForFile';
import {withoutCatalogue} from './withoutCatalogue';
import {
  checkInOf,
  expectUnsent,
  finaliseIn,
  loseReply,
  machineForTest,
  registration,
  visitOf,
} from './writes';

const server = await serverForFile();
afterEach(() => server.moveClock(new Date()));

const workOffline = async (role = 'doctor') => {
  const clinic = await startConsulting(await server.createClinic());
  const machine = machineForTest(withoutCatalogue(server));
  const tab = await machine.openAs(clinic[role]);
  machine.controls.setOnline(false);
  const read = async path => (await (await clinic.doctor.signIn()).get(path)).items;
  return {
    ...clinic,
    machine,
    tab,
    read,
    reconnect: () => machine.controls.setOnline(true),
    names: async () => (await read('/patients/changes')).map(({name}) => name).slice(1),
    returnAfter: async days => {
      await server.moveClock(new Date(Date.now() + days * millisecondsInDay));
      machine.controls.setOnline(true);
      await expect.poll(tab.status).toBe('locked');
      await tab.signIn(clinic[role]);
    },
  };
};

test.each([
  ['waiting', false],
  ['no_show', true],
])('calling a patient who is %s starts one visit', async (status, needsOwnRequest) => {
  const {machine, tab, desk, doctor, addPatient, read, reconnect} = await workOffline();
  const patient = await addPatient();
  const {id, date} = await desk.post('/waitlist/checkin', {
    patientId: patient.id,
    doctorId: doctor.id,
  });
  await desk.patch(`/waitlist/${id}`, {status});
  const start = visitOf(patient, date);
  const change = {status: 'in_consultation', visitId: start.input.id};
  await tab.store.dispatch(enqueue(changeEntry({id, change}), start));

  reconnect();
  await expectUnsent(tab, []);
  expect(await read(`/visits?patientId=${patient.id}`)).toMatchObject([{id: start.input.id}]);
  expect(machine.requests.includes('POST /visits')).toBe(needsOwnRequest);
});

test('when the first of three unrelated writes is refused, the others go', async () => {
  const {tab, reconnect, names} = await workOffline();
  await tab.enqueue(registration('Asha', {phone: '12'}));
  await tab.enqueue(registration('Bina'));
  const {answer} = await tab.enqueue(registration('Chitra'));
  expect(await answer).toEqual({status: 'waiting'});

  reconnect();
  await expectUnsent(tab, ['refused']);
  expect(await names()).toEqual(['Bina', 'Chitra']);
  expect((await tab.restart()).unsent()).toMatchObject([{error: {code: 'phone_invalid'}}]);
});

test('dependants wait behind a refusal, then follow its correction or its discarding', async () => {
  const {tab, doctor, reconnect, read} = await workOffline('desk');
  const [asha, bina] = ['Asha', 'Bina'].map(name => registration(name, {phone: '12'}));
  await tab.enqueue(asha);
  await tab.enqueue(checkInOf(asha.input, doctor));
  const {key} = await tab.enqueue(bina);
  await tab.enqueue(checkInOf(bina.input, doctor));
  reconnect();
  await expectUnsent(tab, ['refused', 'blocked', 'refused', 'blocked']);

  await tab.enqueue(registration('Asha', {id: asha.input.id}));
  await tab.store.dispatch(discardWrite(key));
  await expectUnsent(tab, []);
  expect(await read('/queue')).toMatchObject([{token: 1, patient: {name: 'Asha'}}]);
});

test('a write is sent once, as its own member, and nobody else on the device can read it', async () => {
  const {machine, visit, doctor, desk, reconnect, history, ...start} = await workOffline();
  await start.tab.enqueue(finaliseIn(visit));
  await start.tab.services.session.signOut();
  expect([...start.tab.secrets]).toEqual([]);
  expect([...machine.controls.stored.keys()]).toEqual([expect.stringContaining('/outbox/')]);
  expect(atob([...machine.controls.stored.values()][0].slice(2))).not.toContain('Paracetamol');

  const tab = await start.tab.restart();
  reconnect();
  await tab.signIn(desk);
  await tab.sendNow();
  expect([tab.unsent(), await history()]).toEqual([[], []]);

  await tab.signIn(doctor);
  await expectUnsent(tab, []);
  expect(await history()).toMatchObject([{doctorId: doctor.id, status: 'sent'}]);
});

test('a no-show wins over the wait entry alone: the visit and prescription still land', async () => {
  const {tab, desk, doctor, addPatient, reconnect, read} = await workOffline();
  const patient = await addPatient();
  const entry = await desk.post('/waitlist/checkin', {patientId: patient.id, doctorId: doctor.id});
  const visit = visitOf(patient);
  const change = {status: 'in_consultation', visitId: visit.input.id};
  const opening = changeEntry({id: entry.id, name: patient.name, change});
  await tab.store.dispatch(enqueue(visit, opening));
  expect(tab.unsent().map(({kind}) => kind)).toEqual(['startVisit', 'changeEntry']);
  await (
    await tab.enqueue(finaliseIn(visit.input))
  ).answer;
  await desk.patch(`/waitlist/${entry.id}`, {status: 'no_show'});

  reconnect();
  await expectUnsent(tab, []);
  expect(tab.store.getState().outbox.dropped).toMatchObject([{error: {code: 'entry_moved'}}]);
  expect(await read('/queue?include=closed')).toMatchObject([{status: 'no_show'}]);
  expect(await read(`/prescriptions?patientId=${patient.id}`)).toHaveLength(1);
});

test('an allergy recorded while Finalise waits keeps it from the pharmacy', async () => {
  const {tab, desk, patient, visit, reconnect, inbox} = await workOffline();
  await tab.enqueue(finaliseIn(visit, [AMOXICILLIN]));
  await desk.post(`/patients/${patient.id}/allergies`, {add: ['penicillin']});
  reconnect();
  await expectUnsent(tab, ['refused']);
  expect(tab.unsent()[0].error.warnings).toMatchObject([{kind: 'allergy'}]);
  expect(await inbox()).toEqual([]);
});

test("an earlier day's check-in is dropped, its visit lands, and its Finalise asks first", async () => {
  const {tab, doctor, read, returnAfter} = await workOffline();
  const date = clinicToday(tab.store.getState());
  const asha = registration('Asha');
  const visit = visitOf(asha.input, date);
  await tab.enqueue(asha);
  await tab.enqueue(checkInOf(asha.input, doctor));
  await tab.enqueue(visit);
  const {key} = await tab.enqueue(finaliseIn(visit.input));

  await returnAfter(2);
  await expectUnsent(tab, ['held']);
  expect(await read('/queue')).toEqual([]);
  expect(await read(`/visits?patientId=${asha.input.id}`)).toMatchObject([{date}]);

  await tab.store.dispatch(retryWrite(key));
  await expectUnsent(tab, []);
  expect(await read(`/prescriptions?patientId=${asha.input.id}`)).toHaveLength(1);
});

test("an earlier day's no-show is counted on that day", async () => {
  const {tab, doctor, desk, patient, returnAfter} = await workOffline();
  const {id, date} = await desk.post('/waitlist/checkin', {
    patientId: patient.id,
    doctorId: doctor.id,
  });
  await tab.enqueue(changeEntry({id, name: patient.name, change: {status: 'no_show'}}));

  await returnAfter(1);
  await expectUnsent(tab, []);
  const summary = await (await desk.signIn()).get(`/summary?period=day&date=${date}`);
  expect(JSON.stringify(summary)).toContain('"noShows":1');
});

test("an earlier day's Finalise whose reply was lost asks nothing", async () => {
  const {machine, tab, patient, visit, read, reconnect, returnAfter} = await workOffline();
  const {network} = machine;
  machine.network = loseReply;
  reconnect();
  await tab.enqueue(finaliseIn(visit, [CETIRIZINE]));
  await tab.sendNow();
  machine.controls.setOnline(false);
  machine.network = network;

  await returnAfter(2);
  await expectUnsent(tab, []);
  expect(await read(`/prescriptions?patientId=${patient.id}`)).toHaveLength(1);
});

test('a write that has outlived its key asks first', async () => {
  const {tab, names, returnAfter} = await workOffline();
  const {key} = await tab.enqueue(registration('Asha'));
  await returnAfter(31);
  await expectUnsent(tab, ['held']);
  expect(await names()).toEqual([]);
  await tab.store.dispatch(retryWrite(key));
  await expect.poll(names).toEqual(['Asha']);
});

test('seven tabs show the same writes, and send each once', async () => {
  const {machine, tab, doctor, reconnect, names} = await workOffline();
  const others = await Promise.all(Array.from({length: 6}, () => machine.openAs(doctor)));
  const tabs = [tab, ...others];
  for (const [index, each] of tabs.entries()) {
    await each.enqueue(registration(`Patient ${index}`));
  }
  await Promise.all(tabs.map(each => expectUnsent(each, Array(7).fill('waiting'))));
  await Promise.all(tabs.map(each => each.sendNow()));

  machine.requests.length = 0;
  reconnect();
  await Promise.all(tabs.map(each => expectUnsent(each, [])));
  expect(machine.requests.filter(line => line === 'POST /patients')).toHaveLength(7);
  expect(await names()).toEqual(tabs.map((_tab, index) => `Patient ${index}`));
});

test('a sent write is drawn at every moment until the cache holds it', async () => {
  const {tab, doctor, reconnect} = await workOffline('desk');
  const {store} = tab;
  const queued = () => queueApi.endpoints.queue.select()(store.getState()).data?.items;
  reconnect();
  await expect.poll(queued).toEqual([]);
  store.dispatch(patientsApi.endpoints.patientList.initiate());

  const asha = registration('Asha');
  await tab.enqueue(asha);
  await tab.enqueue(checkInOf(asha.input, doctor));
  const sightings = [];
  store.subscribe(() => {
    const state = store.getState();
    const isInQueue = queued().length + checkIn.selectPending(state).length > 0;
    sightings.push(isInQueue && selectPatient(state, asha.input.id) !== undefined);
  });
  await expect.poll(() => store.getState().outbox.writes).toEqual([]);
  expect(new Set(sightings)).toEqual(new Set([true]));
});

test("a Wi-Fi sign-in page's 200 is not taken for the server's answer", async () => {
  const {machine, tab, reconnect} = await workOffline();
  machine.network = async config => ({config, status: 200, data: '<html>', headers: {}});
  reconnect();
  await tab.enqueue(registration('Asha'));
  await tab.sendNow();
  await expectUnsent(tab, ['waiting']);
});

test('a view from the device reaches the audit log however long it waited', async () => {
  const {tab, desk, prescribe, returnAfter} = await workOffline();
  const {id} = await prescribe([CETIRIZINE]);
  await tab.enqueue(savedViews([{subject: 'prescription', id, at: new Date().toISOString()}]));

  await returnAfter(40);
  await expectUnsent(tab, []);
  const {items} = await (await desk.signIn()).get(`/audit?entityId=${id}`);
  expect(items.map(({action}) => action)).toContain('prescription.viewedOffline');
});

import {expect, test} from 'vitest';

import {patientTexts} from '../../../server/src/features/notices/tables';
import {exportOf} from '../../support/readArchive';
import {serverForFile} from '../../support/serverForFile';
import {startTestServer} from '../../support/startTestServer';

const server = await serverForFile();
const TODAY = '2027-02-01';
let phoneCount = 0;

const setUp = async () => {
  await server.moveClock(`${TODAY}T06:00:00Z`);
  const clinic = await server.createClinic();
  const {desk, doctor} = clinic;
  const phone = `+9198221${10_000 + phoneCount++}`;
  const patient = await clinic.addPatient({phone});
  const withDoctor = {patientId: patient.id, doctorId: doctor.id};
  return {
    ...clinic,
    patient,
    setDeath: async diedOn => (await desk.signIn()).patch(`/patients/${patient.id}`, {diedOn}),
    book: (dueDate = '2027-02-08') => desk.post('/followups', {...withDoctor, dueDate}),
    checkIn: (patientId = patient.id) => desk.post('/waitlist/checkin', {...withDoctor, patientId}),
    list: async path => (await desk.get(path)).items,
    texts: async () => (await server.messagesTo(phone)).map(({text}) => text),
  };
};

test('a death ends follow-ups, tokens and reminders in silence, and refuses new ones', async () => {
  const {desk, patient, setDeath, book, checkIn, list, texts} = await setUp();
  await book();
  const entry = await checkIn();
  const sent = await texts();
  await setDeath(TODAY);

  expect(await list('/patients?q=test')).toMatchObject([{diedOn: TODAY}]);
  expect(await list('/followups')).toMatchObject([{status: 'cancelled'}]);
  expect(await list('/queue')).toEqual([]);
  expect(await list(`/audit?entityId=${patient.id}`)).toContainEqual(
    expect.objectContaining({action: 'patient.deathRecorded', detail: TODAY}),
  );
  expect(
    (await desk.get(`/exports/patients/${patient.id}`)).entry.map(each => each.resource),
  ).toContainEqual(expect.objectContaining({resourceType: 'Patient', deceasedDateTime: TODAY}));
  expect((await exportOf({desk})).rowsOf('patients')).toMatchObject([{died_on: TODAY}]);
  for (const attempt of [
    book,
    checkIn,
    () => desk.patch(`/waitlist/${entry.id}`, {status: 'waiting'}),
  ]) {
    await expect(attempt()).rejects.toThrow('patient_died');
  }
  await server.moveClock('2027-02-07T06:00:00Z');
  expect(await texts()).toEqual(sent);
});

test('an undo gives back the place, the follow-up and its reminder, and nothing else', async () => {
  const {desk, addPatient, setDeath, book, checkIn, list, texts} = await setUp();
  await desk.patch(`/followups/${(await book('2027-02-03')).id}`, {status: 'cancelled'});
  await desk.patch(`/followups/${(await book('2027-02-05')).id}`, {dueDate: '2027-02-08'});
  await checkIn();
  await checkIn((await addPatient()).id);
  await setDeath(TODAY);
  await setDeath('2027-01-30');

  expect(await setDeath(null)).toMatchObject({diedOn: null});
  expect(await list('/queue')).toMatchObject([{token: 1}, {token: 2}]);
  expect(await list('/followups')).toMatchObject([{status: 'cancelled'}, {status: 'rescheduled'}]);
  await server.moveClock('2027-02-07T06:00:00Z');
  await setDeath(TODAY);
  await setDeath(null);
  await server.moveClock('2027-02-07T06:05:00Z');
  expect((await texts()).filter(text => text.includes('Reminder'))).toHaveLength(1);
});

test('a death in consultation frees the doctor and leaves the visit open', async () => {
  const {doctor, patient, addPatient, setDeath, checkIn, list} = await setUp();
  const open = ({id}) => doctor.patch(`/waitlist/${id}`, {status: 'in_consultation'});
  await open(await checkIn());
  await setDeath(TODAY);
  await open(await checkIn((await addPatient()).id));

  expect(await list(`/visits?patientId=${patient.id}`)).toMatchObject([{status: 'open'}]);
  await setDeath(null);
  expect(await list('/queue')).toMatchObject([{token: 2}, {token: 1, status: 'waiting'}]);
});

test('a check-in or follow-up that races a death does not outlast it', async () => {
  const {desk, patient, setDeath, book, checkIn, list} = await setUp();
  for (let round = 0; round < 5; round++) {
    await setDeath(null);
    await Promise.all([
      desk.patch(`/patients/${patient.id}`, {diedOn: TODAY}),
      Promise.allSettled([book(), checkIn(), book(), checkIn()]),
    ]);
    expect([...(await list('/queue')), ...(await list('/followups?view=active'))]).toEqual([]);
  }
});

test('an impossible date is refused, and a patient cannot record their own death', async () => {
  const {patient, linkPatient, setDeath} = await setUp();
  await expect(setDeath('2027-02-02')).rejects.toThrow('death_in_future');
  await expect(setDeath('1990-04-11')).rejects.toThrow('death_before_birth');
  const own = await linkPatient(patient);
  await expect(own.patch(`/patients/${patient.id}`, {diedOn: TODAY})).rejects.toThrow('403');
});

test("a duplicate's death holds for the merged record, until the merge is undone", async () => {
  const {desk, patient, addPatient, book, checkIn, list} = await setUp();
  const {id: duplicateId} = await addPatient();
  await desk.patch(`/patients/${duplicateId}`, {diedOn: TODAY});
  await book();
  await checkIn();
  const active = async () => [...(await list('/queue')), ...(await list('/followups?view=active'))];

  const merge = await desk.post('/merges', {keptId: patient.id, duplicateId});
  expect(await active()).toEqual([]);
  expect(await desk.post(`/merges/${merge.id}/undo`)).toMatchObject({duplicate: {diedOn: TODAY}});
  expect(await desk.get(`/patients/${patient.id}`)).toMatchObject({diedOn: null});
  expect(await active()).toHaveLength(2);
});

test('a text that was still waiting for the gateway is not sent', async () => {
  const delivered = [];
  let isDown = true;
  const sms = async message =>
    isDown ? Promise.reject(new Error('down')) : delivered.push(message);
  const shaky = await startTestServer({dependencies: {sms}});
  const {desk, doctor, addPatient} = await shaky.createClinic();
  const {id} = await addPatient({phone: '9822012345'});
  await desk.post('/followups', {patientId: id, doctorId: doctor.id, dueDate: '2099-01-01'});
  await desk.patch(`/patients/${id}`, {diedOn: '2026-01-01'});
  isDown = false;

  const retryNow = () =>
    shaky.moveClock(new Date()).then(() => shaky.db.select().from(patientTexts));
  await expect.poll(retryNow).toMatchObject([{status: 'dropped'}]);
  await shaky.stop();
  expect(delivered).toEqual([]);
});

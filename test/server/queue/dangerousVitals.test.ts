import {addMinutes} from 'date-fns/addMinutes';
import {startOfMinute} from 'date-fns/startOfMinute';
import {expect, test} from 'vitest';

import {openEvents} from '../../support/openEvents';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

const listDangerous = async person => (await person.get('/vitals/dangerous')).items;

test("the day's readings are listed for those in danger for their age, and for nobody else", async () => {
  const {desk, doctor, addPatient} = await server.createClinic();
  const [adult, baby, earlier] = [
    await addPatient(),
    await addPatient({dob: '2026-06-01'}),
    await addPatient(),
  ];
  const stream = await openEvents(server.url, doctor.token);
  const announced = () =>
    stream.events.filter(({type, id}) => type === 'danger.changed' && id === adult.id);
  await desk.post('/vitals', {patientId: baby.id, pulse: 150});
  await desk.post('/vitals', {patientId: earlier.id, spo2: 85, takenAt: '2026-11-22T08:00:00Z'});
  const racing = await desk.post('/vitals', {patientId: adult.id, pulse: 150});
  await desk.post('/vitals', {patientId: adult.id, sugar: 110});

  expect(await listDangerous(doctor)).toMatchObject([{sugar: 110}, {id: racing.id}]);
  expect((await desk.get('/vitals/dangerous?include=everyone')).items).toMatchObject([
    {sugar: 110},
    {id: racing.id},
    {patientId: baby.id},
  ]);
  await desk.call('delete', `/vitals/${racing.id}`);
  expect(await listDangerous(desk)).toEqual([]);
  await expect.poll(announced).toMatchObject(Array(3).fill({id: adult.id}));
  stream.close();
});

test('a dangerous reading changes nothing that a patient, a token link or a display gets', async () => {
  // Expected times change at the turn of a minute.
  await server.moveClock(startOfMinute(addMinutes(new Date(), 1)));
  const {desk, doctor, addPatient, linkPatient} = await server.createClinic();
  const record = await addPatient();
  const patient = await linkPatient(record);
  const entry = await desk.post('/waitlist/checkin', {patientId: record.id, doctorId: doctor.id});
  const display = await desk.post('/display-links', {name: 'Hall'});
  const readAll = () =>
    Promise.all([
      patient.get('/queue'),
      patient.get('/lobby'),
      server.anonymous.get(`/tokens/${entry.linkKey}`),
      server.anonymous.get(`/displays/${display.url.split('/').pop()}`),
    ]);
  const before = await readAll();
  const stream = await openEvents(server.url, patient.token);

  await desk.post('/vitals', {patientId: record.id, spo2: 89});
  expect(await readAll()).toEqual(before);
  await expect(listDangerous(patient)).rejects.toThrow('403');

  await desk.patch(`/waitlist/${entry.id}`, {status: 'removed'});
  await expect
    .poll(() => stream.events)
    .toEqual([
      {type: 'notice.created', id: expect.any(String)},
      {type: 'waitlist.changed', id: doctor.id},
    ]);
  stream.close();
});

test('a critical lab value is listed from check-in until a later value replaces it', async () => {
  const {desk, doctor, addPatient} = await server.createClinic();
  const {id: patientId} = await addPatient();
  const potassium = value =>
    doctor.post('/observations', {patientId, test: 'Potassium', value, unit: 'mmol/L'});
  const listCritical = async () => (await desk.get('/vitals/dangerous')).criticalValues;
  await potassium('6.9');
  expect(await listCritical()).toEqual([]);

  const stream = await openEvents(server.url, doctor.token);
  await desk.post('/waitlist/checkin', {patientId, doctorId: doctor.id});
  await expect.poll(() => stream.events).toContainEqual({type: 'danger.changed', id: patientId});
  expect(await listCritical()).toMatchObject([{patientId, value: '6.9', flag: 'critical'}]);
  await potassium('4.4');
  expect(await listCritical()).toEqual([]);
  stream.close();
});

test('a complaint follows its entry, and reaches only doctors and staff', async () => {
  const {desk, doctor, addPatient, addMember, linkPatient} = await server.createClinic({
    remoteJoin: true,
  });
  const other = await addMember({role: 'doctor', displayName: 'Dr B'});
  const record = await addPatient();
  const patient = await linkPatient(record);
  const display = await desk.post('/display-links', {name: 'Hall'});
  const body = {patientId: record.id, doctorId: doctor.id};

  const joined = await patient.post('/waitlist/checkin', {...body, complaint: 'See me first'});
  expect((await desk.get('/queue')).items).toMatchObject([{complaint: null}]);
  await desk.post('/waitlist/checkin', {...body, complaint: 'Piles'});
  expect(await desk.post('/waitlist/checkin', body)).toMatchObject({complaint: 'Piles'});
  const moved = await desk.patch(`/waitlist/${joined.id}`, {doctorId: other.id});
  expect((await other.get('/queue')).items).toMatchObject([{id: moved.id, complaint: 'Piles'}]);

  const seenByOthers = [
    await patient.get('/queue?include=closed'),
    await patient.get('/lobby'),
    await server.anonymous.get(`/tokens/${moved.linkKey}`),
    await server.anonymous.get(`/displays/${display.url.split('/').pop()}`),
    await patient.patch(`/waitlist/${moved.id}`, {status: 'removed'}),
  ];
  expect(JSON.stringify(seenByOthers)).not.toContain('Piles');
  await expect(patient.patch(`/waitlist/${moved.id}`, {complaint: 'x'})).rejects.toThrow('403');
  expect(await desk.patch(`/waitlist/${moved.id}`, {complaint: ''})).toMatchObject({
    complaint: null,
  });
});

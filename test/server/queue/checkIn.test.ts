import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';

import {createQueue} from '../../support/createQueue';
import {openEvents} from '../../support/openEvents';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

test('tokens, positions and estimates count up, and a repeat gets the same entry', async () => {
  const {clinic, desk, doctor, patients, entries, checkIn, setStatus} = await createQueue(
    server,
    2,
  );
  expect(entries).toMatchObject([
    {token: 1, position: 1, peopleAhead: 0, estimatedWaitMin: 0},
    {token: 2, position: 2, peopleAhead: 1, estimatedWaitMin: 10},
  ]);
  const body = {patientId: patients[1].id, doctorId: doctor.id};
  expect(await desk.call('post', '/waitlist/checkin', {body})).toMatchObject({
    status: 200,
    body: entries[1],
  });
  await setStatus(entries[0], 'in_consultation');
  expect(await checkIn(await clinic.addPatient())).toMatchObject({
    token: 3,
    position: 2,
    estimatedWaitMin: 20,
  });
});

test('a token is never used again that day', async () => {
  const {clinic, entries, checkIn, setStatus} = await createQueue(server, 3);
  for (const entry of entries.slice(0, 2)) {
    await setStatus(entry, 'in_consultation');
    await setStatus(entry, 'done');
  }
  await setStatus(entries[2], 'removed');
  expect(await checkIn(await clinic.addPatient())).toMatchObject({token: 4, position: 1});
});

test('twenty check-ins at once from two desks get tokens 1 to 20', async () => {
  const {clinic, desk, doctor, tokens} = await createQueue(server, 0);
  const desks = [desk, await clinic.addMember({role: 'staff', displayName: 'Desk B'})];
  const oneToTwenty = Array.from({length: 20}, (_, index) => index + 1);
  const patients = await Promise.all(oneToTwenty.map(() => clinic.addPatient()));
  const entries = await Promise.all(
    patients.map(({id}, index) =>
      desks[index % 2].post('/waitlist/checkin', {patientId: id, doctorId: doctor.id}),
    ),
  );
  expect(await tokens()).toEqual(oneToTwenty);
  expect(entries.map(entry => entry.position)).toEqual(entries.map(entry => entry.token));
});

test('a remote join that races the desk makes one entry and wastes no token', async () => {
  const {clinic, desk, doctor, checkIn} = await createQueue(server, 0, {remoteJoin: true});
  for (let token = 1; token <= 5; token++) {
    const record = await clinic.addPatient();
    const patient = await clinic.linkPatient(record);
    const [joined, checkedIn] = await Promise.all([
      patient.post('/waitlist/checkin', {patientId: record.id, doctorId: doctor.id}),
      checkIn(record),
    ]);
    expect([joined, checkedIn]).toMatchObject([{token}, {token, id: joined.id}]);
  }
  expect((await desk.get('/queue')).items.filter(entry => entry.arrivedAt)).toHaveLength(5);
});

test('a patient joins only as themselves and where it is enabled, and has not arrived', async () => {
  const {clinic, desk, doctor, patients, change} = await createQueue(server, 1);
  const record = await clinic.addPatient();
  const patient = await clinic.linkPatient(record);
  const join = ({id}) =>
    patient.call('post', '/waitlist/checkin', {body: {patientId: id, doctorId: doctor.id}});

  expect(await join(record)).toMatchObject({status: 403, body: {code: 'remote_join_off'}});
  await desk.patch('/clinic', {remoteJoin: true});
  expect((await join(patients[0])).status).toBe(403);
  const {body: entry} = await join(record);
  expect(entry).toMatchObject({token: 2, arrivedAt: null});
  expect((await change(patient, entry, {arrived: true})).status).toBe(403);
  expect((await change(desk, entry, {arrived: true})).body.arrivedAt).toEqual(expect.any(String));
});

test("a patient's queue and events hold nothing of anyone else", async () => {
  const {clinic, desk, doctor, patients, entries, setStatus} = await createQueue(server, 2);
  const patient = await clinic.linkPatient(patients[1]);
  const [lobby, team] = [
    await openEvents(server.url, patient.token),
    await openEvents(server.url, desk.token),
  ];
  expect((await patient.get('/queue?include=closed')).items).toEqual([entries[1]]);

  await setStatus(entries[0], 'in_consultation');
  await expect
    .poll(() => team.events)
    .toContainEqual({type: 'waitlist.changed', id: entries[0].id});
  await expect.poll(() => lobby.events).toEqual([{type: 'waitlist.changed', id: doctor.id}]);
  expect((await patient.get('/queue')).items).toMatchObject([
    {position: 1, peopleAhead: 0, estimatedWaitMin: 10},
  ]);
});

test("another clinic's patient, doctor or entry is denied, and so is a doctor who is not one", async () => {
  const {clinic, desk, patients, entries, checkIn, change} = await createQueue(server, 1);
  const other = await createQueue(server, 1);
  await expect(checkIn(other.patients[0])).rejects.toThrow('403');
  await expect(checkIn(await clinic.addPatient(), {id: other.entries[0].id})).rejects.toThrow(
    '403',
  );
  for (const doctorId of [other.doctor.id, desk.id, randomUUID()]) {
    await expect(checkIn(patients[0], {doctorId})).rejects.toThrow('403');
    await expect(desk.get(`/queue?doctorId=${doctorId}`)).rejects.toThrow('403');
    expect((await change(desk, entries[0], {doctorId})).status).toBe(403);
  }
  expect((await change(desk, other.entries[0], {status: 'removed'})).status).toBe(403);
  expect((await change(desk, entries[0], {beforeId: other.entries[0].id})).status).toBe(403);
});

test('a check-in left from an earlier day gets no entry', async () => {
  const {clinic, checkIn, tokens} = await createQueue(server, 0);
  await expect(checkIn(await clinic.addPatient(), {date: '2020-01-01'})).rejects.toThrow(
    'check_in_expired',
  );
  expect(await tokens()).toEqual([]);
});

test("a doctor's offline check-in opens the entry that the desk made meanwhile", async () => {
  const {doctor, patients, entries} = await createQueue(server, 1);
  const body = {
    id: randomUUID(),
    patientId: patients[0].id,
    doctorId: doctor.id,
    visitId: randomUUID(),
  };
  expect(await doctor.post('/waitlist/checkin', body)).toMatchObject({
    id: entries[0].id,
    status: 'in_consultation',
    visitId: body.visitId,
  });
});

test('the token link is texted once, without a name, and only where the clinic asks', async () => {
  const phone = '+919822055577';
  for (const tokenSms of [false, true]) {
    const {clinic, checkIn} = await createQueue(server, 0, {tokenSms});
    const patient = await clinic.addPatient({phone});
    await checkIn(patient);
    const {linkKey} = await checkIn(patient);
    const text = `Test Clinic (patient ${patient.code}): Your token is 1. See your place in the queue: ${server.url}/app/t/#/${linkKey}`;
    expect(await server.messagesTo(phone)).toMatchObject(tokenSms ? [{text}] : []);
  }
});

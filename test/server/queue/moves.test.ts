import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {visits} from '../../../server/src/features/visits/tables';
import {createQueue} from '../../support/createQueue';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const visitsOf = ({id}) => server.db.select().from(visits).where(eq(visits.clinicId, id));

test('of two devices opening different entries, one is asked to finish first', async () => {
  const {clinic, doctor, entries, change} = await createQueue(server, 2);
  const devices = [doctor, await doctor.signIn()];
  const replies = await Promise.all(
    entries.map((entry, index) => change(devices[index], entry, {status: 'in_consultation'})),
  );
  const [won, lost] = replies.sort((a, b) => a.status - b.status);
  expect(lost).toMatchObject({
    status: 409,
    body: {code: 'finish_current_first', current: {id: won.body.id}},
  });
  expect(await visitsOf(clinic)).toMatchObject([{id: won.body.visitId}]);
});

test('an entry sent back keeps its place and its visit, which done then finishes', async () => {
  const {clinic, desk, patients, entries, setStatus} = await createQueue(server, 2);
  const {visitId, date} = await setStatus(entries[0], 'in_consultation');
  expect(await setStatus(entries[0], 'waiting')).toMatchObject({position: 1, calledAt: null});
  expect(await setStatus(entries[0], 'in_consultation')).toMatchObject({visitId});
  await setStatus(entries[0], 'done');
  expect(await visitsOf(clinic)).toMatchObject([{id: visitId, status: 'done'}]);
  expect(await desk.get(`/patients/${patients[0].id}`)).toMatchObject({lastVisitDate: date});
});

test('finishing the visit closes its entry and opens nobody else', async () => {
  const {desk, doctor, entries, setStatus} = await createQueue(server, 2);
  const {visitId} = await setStatus(entries[0], 'in_consultation');
  await doctor.patch(`/visits/${visitId}`, {status: 'done'});
  expect((await desk.get('/queue?include=closed')).items).toMatchObject([
    {status: 'done'},
    {status: 'waiting'},
  ]);
});

test('a visit made offline lands although the desk marked a no-show', async () => {
  const {clinic, doctor, patients, entries, change, setStatus} = await createQueue(server, 1);
  await setStatus(entries[0], 'no_show');
  const visit = await doctor.post('/visits', {patientId: patients[0].id});
  expect(
    await change(doctor, entries[0], {status: 'in_consultation', visitId: visit.id}),
  ).toMatchObject({status: 409, body: {current: {status: 'no_show'}}});
  await doctor.patch(`/visits/${visit.id}`, {status: 'done'});
  expect(await visitsOf(clinic)).toMatchObject([{status: 'done'}]);
});

test('a reorder moves one entry before another, and later check-ins stay last', async () => {
  const {clinic, desk, entries, checkIn, change, setStatus, tokens} = await createQueue(server, 3);
  const late = await clinic.addPatient();
  await Promise.all([change(desk, entries[2], {beforeId: entries[0].id}), checkIn(late)]);
  expect(await tokens()).toEqual([3, 1, 2, 4]);
  expect((await change(desk, entries[0], {beforeId: null})).body.position).toBe(4);
  await checkIn(await clinic.addPatient());
  expect(await tokens()).toEqual([3, 2, 4, 1, 5]);
  await setStatus(entries[2], 'no_show');
  expect((await change(desk, entries[0], {beforeId: entries[2].id})).status).toBe(409);
});

test('a no-show is restored with the same token, unless they have checked in again', async () => {
  const {desk, patients, entries, checkIn, change, setStatus} = await createQueue(server, 1);
  await setStatus(entries[0], 'no_show');
  expect(await setStatus(entries[0], 'waiting')).toMatchObject({token: 1, position: 1});
  await setStatus(entries[0], 'no_show');
  await checkIn(patients[0]);
  expect((await change(desk, entries[0], {status: 'waiting'})).body).toMatchObject({
    code: 'already_in_queue',
    current: {token: 2},
  });
});

test("a transfer gives the other doctor's next token", async () => {
  const {clinic, desk, entries, change, tokens} = await createQueue(server, 2);
  const {id: doctorId} = await clinic.addMember({role: 'doctor', displayName: 'Doctor B'});
  expect((await change(desk, entries[1], {doctorId})).body).toMatchObject({
    doctorId,
    token: 1,
    joinedAt: entries[1].joinedAt,
  });
  expect(await tokens()).toEqual([1]);
});

test('only its doctor opens an entry, and a patient can only leave their own place', async () => {
  const {clinic, desk, patients, entries, change, tokens} = await createQueue(server, 2);
  const patient = await clinic.linkPatient(patients[1]);
  for (const person of [
    desk,
    patient,
    await clinic.addMember({role: 'doctor', displayName: 'Doctor B'}),
  ]) {
    expect((await change(person, entries[1], {status: 'in_consultation'})).status).toBe(403);
  }
  expect((await change(patient, entries[1], {beforeId: entries[0].id})).status).toBe(403);
  expect((await change(patient, entries[0], {status: 'removed'})).status).toBe(403);
  expect((await change(desk, entries[0], {})).status).toBe(400);
  await change(patient, entries[1], {status: 'removed'});
  expect(await tokens()).toEqual([1]);
});

test('a patient is told once that two are ahead, and once that it is their turn', async () => {
  const {clinic, patients, entries, setStatus} = await createQueue(server, 4);
  const patient = await clinic.linkPatient(patients[3]);
  const told = async () => (await patient.get('/notices')).items.map(notice => notice.kind);
  expect(await told()).toEqual([]);
  for (const entry of [entries[0], entries[0], entries[3], entries[3]]) {
    await setStatus(entry, 'in_consultation');
    await setStatus(entry, 'waiting');
  }
  expect(await told()).toEqual(['yourTurn', 'twoAhead']);
});

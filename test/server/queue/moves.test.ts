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

const noticesOf = async person =>
  (await person.get('/notices')).items
    .map(({kind, values}) => [kind, values.token, values.ahead].join(' ').trim())
    .reverse();

const nearTexts = async phone =>
  (await server.messagesTo(phone)).filter(({template}) => template === 'turnNear');

test('a patient is told of every call and move, and once how many are left ahead', async () => {
  const {clinic, desk, change, patients, entries, setStatus} = await createQueue(server, 4);
  const patient = await clinic.linkPatient(patients[3]);
  await change(desk, entries[3], {beforeId: entries[0].id});
  await change(desk, entries[3], {beforeId: null});
  await setStatus(entries[0], 'no_show');
  for (const status of ['in_consultation', 'waiting', 'in_consultation', 'waiting', 'no_show']) {
    await setStatus(entries[3], status);
  }
  expect((await patient.get('/lobby')).tokens).toMatchObject([{token: 4, status: 'no_show'}]);
  await setStatus(entries[3], 'waiting');
  await setStatus(entries[3], 'removed');

  expect((await patient.get('/lobby')).tokens).toEqual([]);
  expect(await noticesOf(patient)).toEqual([
    'twoAhead 4 0',
    'yourTurn 4',
    'backInQueue 4',
    'yourTurn 4',
    'backInQueue 4',
    'turnMissed 4',
    'backInQueue 4',
    'tokenRemoved 4',
  ]);
});

test('one text says that a turn is near, to those who may be waiting elsewhere', async () => {
  const {clinic, desk, change, checkIn, entries, setStatus} = await createQueue(server, 2, {
    remoteJoin: true,
  });
  const phones = [1, 2, 3, 4, 5, 6].map(digit => `+91982207000${digit}`);
  const [near, signedIn, atHome, texted, inRoom, optedOut] = await Promise.all(
    phones.map(phone => clinic.addPatient({phone})),
  );
  await Promise.all([near, signedIn, optedOut].map(clinic.linkPatient));
  await desk.patch(`/patients/${optedOut.id}`, {wantsNotices: false});
  await desk.patch(`/patients/${texted.id}`, {language: 'hi'});
  for (const patient of [near, signedIn, inRoom, optedOut]) {
    entries.push(await checkIn(patient));
  }
  const joining = {patientId: atHome.id, doctorId: clinic.doctor.id};
  entries.push(await (await clinic.linkPatient(atHome)).post('/waitlist/checkin', joining));
  await desk.patch('/clinic', {tokenSms: true});
  entries.push(await checkIn(texted));

  await change(desk, entries[2], {beforeId: null});
  for (const entry of entries) {
    await setStatus(entry, 'in_consultation');
    await setStatus(entry, 'done');
  }
  const texts = await Promise.all(phones.map(nearTexts));
  expect(texts.map(sent => sent.length)).toEqual([0, 1, 1, 1, 0, 0]);
  expect(texts[1][0].text).toContain(`(patient ${signedIn.code}): Your turn is near, token 4.`);
  expect(texts[3][0].language).toBe('hi');
});

test('a transfer from far back to the front of a queue sends that text, with the new token', async () => {
  const {clinic, desk, change, checkIn} = await createQueue(server, 3);
  const record = await clinic.addPatient({phone: '+919822070009'});
  const patient = await clinic.linkPatient(record);
  const other = await clinic.addMember({role: 'doctor', displayName: 'Doctor B'});
  await change(desk, await checkIn(record), {doctorId: other.id});

  expect((await noticesOf(patient)).sort()).toEqual(['tokenMoved 1', 'twoAhead 1 0']);
  expect(await nearTexts(record.phone)).toMatchObject([
    {text: expect.stringContaining('token 1.')},
  ]);
});

test("a parent gets a linked child's token and turn, until the link ends", async () => {
  const {clinic, desk, patients, entries, setStatus} = await createQueue(server, 3);
  const parent = await clinic.linkPatient(patients[2]);
  const stranger = await clinic.linkPatient(patients[1]);
  const child = await clinic.linkFamily(parent, patients[0]);
  await setStatus(entries[0], 'in_consultation');

  expect(await noticesOf(parent)).toEqual(['yourTurn 1']);
  expect((await parent.get('/lobby')).tokens).toMatchObject([
    {memberId: parent.id, token: 3, peopleAhead: 1},
    {memberId: child.id, token: 1, status: 'in_consultation'},
  ]);
  expect(await noticesOf(stranger)).toEqual([]);
  expect((await stranger.get('/lobby')).tokens).toMatchObject([{token: 2}]);

  await desk.delete(`/patients/${patients[0].id}/access/${child.id}`);
  expect(await noticesOf(parent)).toEqual([]);
  expect((await parent.get('/lobby')).tokens).toMatchObject([{token: 3}]);
});

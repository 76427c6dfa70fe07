import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {closeOvernight} from '../../../server/src/features/queue/closeOvernight';
import {waitEntries} from '../../../server/src/features/queue/tables';
import {createQueue} from '../../support/createQueue';
import {serverForFile} from '../../support/serverForFile';

const instant = time => new Date(`2031-03-${time}+05:30`).toISOString();

let now = '10T18:00';
const server = await serverForFile({dependencies: {clock: () => new Date(instant(now))}});

/** A queue made at 18:00, whose devices reconnect at `time`. */
const reconnectAt = async (time, count) => {
  now = '10T18:00';
  const queue = await createQueue(server, count);
  const walkIn = await queue.clinic.addPatient();
  now = time;
  await closeOvernight(server.services);
  const [doctor, desk] = [await queue.doctor.signIn(), await queue.desk.signIn()];
  const stored = () =>
    server.db
      .select()
      .from(waitEntries)
      .where(eq(waitEntries.clinicId, queue.clinic.id))
      .orderBy(waitEntries.orderKey);
  const joining = {patientId: walkIn.id, doctorId: queue.doctor.id};
  return {...queue, doctor, desk, stored, joining};
};

const sendLate = (person, time, request, body) =>
  person.call(...request.split(' '), {
    body,
    headers: {'idempotency-key': randomUUID(), 'x-done-at': time.length > 8 ? time : instant(time)},
  });

const consult = async (doctor, patientId, [from, to], open) => {
  const {body: visit} = await sendLate(doctor, from, 'POST /visits', {patientId});
  await open?.(visit.id);
  return (await sendLate(doctor, to, `PATCH /visits/${visit.id}`, {status: 'done'})).body;
};

const consultEntry = (doctor, {id, patientId}, times) =>
  consult(doctor, patientId, times, visitId =>
    sendLate(doctor, times[0], `PATCH /waitlist/${id}`, {status: 'in_consultation', visitId}),
  );

test.each(['10T20:00', '11T09:00'])(
  'consultations sent at %s keep their length and their day',
  async time => {
    const {clinic, doctor, desk, entries, patients, stored, joining} = await reconnectAt(time, 4);
    const patient = await clinic.linkPatient(patients[0]);
    await desk.post('/waitlist/checkin', joining);
    const visit = await consultEntry(doctor, entries[0], ['10T18:10', '10T18:18']);
    await consultEntry(doctor, entries[1], ['10T18:20', '10T18:28']);
    await sendLate(desk, '10T18:30', `PATCH /waitlist/${entries[2].id}`, {status: 'no_show'});

    expect(visit).toMatchObject({
      date: '2031-03-10',
      createdAt: instant('10T18:10'),
      finishedAt: instant('10T18:18'),
    });
    const leftOver = time.startsWith('10') ? 'waiting' : 'removed';
    expect((await stored()).map(entry => entry.status)).toEqual([
      'done',
      'done',
      'no_show',
      leftOver,
      'waiting',
    ]);
    expect(JSON.stringify(await desk.get('/summary?period=day&date=2031-03-10'))).toContain(
      '"seen":2,"waitMin":15,"longestWaitMin":20,"consultMin":8,"tokens":3,"noShows":1',
    );
    expect((await desk.get(`/audit?entityId=${visit.id}`)).items[0]).toMatchObject({
      action: 'visit.finished',
      doneAt: instant('10T18:18'),
      at: instant(time),
    });
    expect((await patient.get('/notices')).items).toEqual([]);
  },
);

test('a patient who was seen ends as done, even if the call never arrives', async () => {
  const {doctor, entries, stored} = await reconnectAt('11T09:00', 1);
  const visit = await consult(doctor, entries[0].patientId, ['10T18:10', '10T18:18']);
  expect(await stored()).toMatchObject([
    {status: 'done', visitId: visit.id, calledAt: visit.createdAt, closedAt: visit.finishedAt},
  ]);
});

test("last night's visit leaves this morning's token alone", async () => {
  const {doctor, desk, joining, stored} = await reconnectAt('11T09:00', 0);
  await desk.post('/waitlist/checkin', joining);
  await consult(doctor, joining.patientId, ['10T18:10', '10T18:18']);
  await consult(doctor, joining.patientId, ['10T19:10', '11T09:00']);
  expect(await stored()).toMatchObject([{status: 'waiting'}]);
});

test('someone whom both desk and doctor checked in offline is not queued again', async () => {
  const {doctor, desk, joining, stored} = await reconnectAt('10T20:00', 0);
  await consult(doctor, joining.patientId, ['10T18:20', '10T18:28'], visitId =>
    sendLate(doctor, '10T18:20', 'POST /waitlist/checkin', {...joining, visitId}),
  );
  expect((await sendLate(desk, '10T18:05', 'POST /waitlist/checkin', joining)).status).toBe(200);
  expect(await stored()).toMatchObject([{status: 'done', arrivedAt: instant('10T18:05')}]);

  const cameBack = await sendLate(desk, '10T19:30', 'POST /waitlist/checkin', joining);
  expect(cameBack.body).toMatchObject({status: 'waiting', token: 2, joinedAt: instant('10T19:30')});
});

test('nor is someone who was seen with no token', async () => {
  const {doctor, desk, joining, stored} = await reconnectAt('10T20:00', 0);
  await consult(doctor, joining.patientId, ['10T18:20', '10T18:28']);
  const {status, body} = await sendLate(desk, '10T18:05', 'POST /waitlist/checkin', joining);
  expect([status, body.code, await stored()]).toEqual([409, 'already_seen', []]);
});

test('the server bounds the stated time, and refuses one that is not a time', async () => {
  const {doctor, joining} = await reconnectAt('31T18:00', 0);
  const start = time => sendLate(doctor, time, 'POST /visits', {patientId: joining.patientId});
  expect((await start('2040-01-01T00:00:00Z')).body.createdAt).toBe(instant('31T18:00'));
  expect((await start('2001-01-01T00:00:00Z')).body.createdAt).toBe(instant('01T18:00'));
  expect((await start('last Tuesday')).status).toBe(400);
});

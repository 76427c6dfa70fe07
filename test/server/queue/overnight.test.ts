import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {closeOvernight} from '../../../server/src/features/queue/closeOvernight';
import {waitEntries} from '../../../server/src/features/queue/tables';
import {visits} from '../../../server/src/features/visits/tables';
import {createQueue} from '../../support/createQueue';
import {serverForFile} from '../../support/serverForFile';

// A clock of the test's own, since moving the usual one also runs the sweeps.
let clinicTime = '2031-03-10T23:30';
const server = await serverForFile({dependencies: {clock: () => new Date(`${clinicTime}+05:30`)}});

const leaveQueueUntil = async time => {
  clinicTime = '2031-03-10T23:30';
  const queue = await createQueue(server, 3);
  const newcomer = await queue.clinic.addPatient();
  const {visitId} = await queue.setStatus(queue.entries[0], 'in_consultation');
  clinicTime = `2031-03-11T${time}`;
  const doctor = await queue.doctor.signIn();
  const checkIn = ({id}) =>
    doctor.post('/waitlist/checkin', {patientId: id, doctorId: queue.doctor.id});
  return {...queue, doctor, checkIn, newcomer, visitId};
};

test("after midnight, those still waiting stay ahead of the new day's tokens", async () => {
  const {doctor, checkIn, newcomer} = await leaveQueueUntil('03:59');
  expect(await checkIn(newcomer)).toMatchObject({date: '2031-03-11', token: 1, peopleAhead: 2});
  expect((await doctor.get('/queue')).items.map(entry => entry.token)).toEqual([1, 2, 3, 1]);
});

test.each(['a newcomer', "last night's patient"])(
  'at 09:00, before any sweep, %s starts a fresh queue',
  async who => {
    const {doctor, patients, entries, checkIn, change, newcomer, visitId} =
      await leaveQueueUntil('09:00');
    expect((await doctor.get('/queue')).items).toEqual([]);
    const entry = await checkIn(who === 'a newcomer' ? newcomer : patients[1]);
    expect(entry).toMatchObject({token: 1, peopleAhead: 0, estimatedWaitMin: 0});
    expect((await change(doctor, entry, {status: 'in_consultation'})).status).toBe(200);
    expect((await change(doctor, entries[2], {status: 'waiting'})).status).toBe(409);
    expect(await server.db.select().from(visits).where(eq(visits.id, visitId))).toMatchObject([
      {status: 'open'},
    ]);
  },
);

test('the sweep closes what is left at 04:00', async () => {
  const {clinic} = await leaveQueueUntil('04:00');
  await closeOvernight(server.services);
  const entries = await server.db
    .select()
    .from(waitEntries)
    .where(eq(waitEntries.clinicId, clinic.id));
  expect(entries.map(entry => entry.status).sort()).toEqual(['done', 'removed', 'removed']);
});

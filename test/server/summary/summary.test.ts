import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {followUps} from '../../../server/src/features/followUps/tables';
import {orders} from '../../../server/src/features/orders/tables';
import {waitEntries} from '../../../server/src/features/queue/tables';
import {reports} from '../../../server/src/features/reports/tables';
import {visits} from '../../../server/src/features/visits/tables';
import {startOrdering, upload} from '../../support/ordering';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const {db} = server;

const inIndia = (date, time) => time && `${date}T${time}:00+05:30`;

const openClinic = async () => {
  const clinic = await startOrdering(await server.createClinic());
  const owners = {clinicId: clinic.id, patientId: clinic.patient.id, doctorId: clinic.doctor.id};
  let token = 0;
  const addToken = async (date, status, ...times) => {
    const [arrivedAt, calledAt, closedAt] = times.map(time => inIndia(date, time));
    const joinedAt = inIndia(date, '00:00');
    await db.insert(waitEntries).values({
      ...owners,
      date,
      token: ++token,
      orderKey: token,
      status,
      joinedAt,
      arrivedAt,
      calledAt,
      closedAt,
    });
    if (status === 'done') {
      await db.insert(visits).values({...owners, date, status, createdAt: calledAt});
    }
  };
  return {...clinic, owners, addToken, summary: query => clinic.desk.get(`/summary?${query}`)};
};

test("sums up a day by the clinic's hours, and a month by its days", async () => {
  const {addToken, summary, doctor} = await openClinic();
  await addToken('2024-02-29', 'done', '09:00', '09:10', '09:16');
  await addToken('2024-02-29', 'done', '09:00', '09:20', '09:30');
  // Left open, and closed by the night's sweep.
  await addToken('2024-02-29', 'done', '21:00', '22:00');
  await addToken('2024-02-29', 'no_show', '10:00', null, '10:30');
  await addToken('2024-02-29', 'removed', '10:00', null, '10:05');
  await addToken('2024-02-22', 'done', '09:00', '09:04', '18:00');
  await addToken('2024-01-31', 'done', '23:00', '23:50', '23:55');
  await addToken('2024-03-01', 'done', '00:05', '00:10', '00:20');
  await (await openClinic()).addToken('2024-02-29', 'done', '09:00', '09:01', '09:02');

  const day = await summary('date=2024-02-29');
  expect(day.total).toMatchObject({
    seen: 3,
    waitMin: 20,
    longestWaitMin: 60,
    consultMin: 8,
    tokens: 4,
    noShows: 1,
  });
  expect(day.slots.filter(slot => slot.tokens)).toMatchObject([
    {hour: 9, seen: 2, waitMin: 15},
    {hour: 10, noShows: 1},
    {hour: 22, seen: 1, consultMin: null},
  ]);
  expect(day.earlier).toMatchObject({from: '2024-02-22', seen: 1, waitMin: 4, consultMin: null});

  const month = await summary('period=month&date=2024-02-10');
  expect(month).toMatchObject({
    to: '2024-02-29',
    total: {seen: 4, waitMin: 15},
    earlier: {seen: 1},
    doctors: [{id: doctor.id, seen: 4}],
  });
  expect(month.slots).toHaveLength(29);
  expect(month.slots[28]).toMatchObject({...day.total, date: '2024-02-29'});
});

test('a follow-up is missed only once its day has passed', async () => {
  const {owners, summary} = await openClinic();
  const {from: today} = await summary('');
  const at = new Date().toISOString();
  await db.insert(followUps).values(
    ['2024-02-10', today].flatMap(dueDate =>
      ['completed', 'scheduled', 'rescheduled', 'cancelled'].map(status => ({
        ...owners,
        dueDate,
        status,
        datedAt: at,
        createdAt: at,
      })),
    ),
  );

  expect((await summary('date=2024-02-10')).total).toMatchObject({
    followUpsDue: 3,
    followUpsKept: 1,
  });
  expect((await summary('')).total).toMatchObject({followUpsDue: 1, followUpsKept: 1});
});

test("turnaround runs to an order's first report that stands, on the clinic's date", async () => {
  const {lab, order, summary} = await openClinic();
  const {id} = await order();
  await db
    .update(orders)
    .set({createdAt: inIndia('2024-02-29', '22:00')})
    .where(eq(orders.id, id));
  for (const changes of [
    {resultedAt: inIndia('2024-02-29', '23:00'), withdrawnAt: inIndia('2024-02-29', '23:10')},
    {resultedAt: inIndia('2024-03-01', '00:30')},
    {resultedAt: inIndia('2024-03-01', '09:00')},
  ]) {
    const {body} = await upload(lab, id);
    await db.update(reports).set(changes).where(eq(reports.id, body.id));
  }

  expect((await summary('date=2024-02-29')).total).toMatchObject({results: 0, turnaroundMin: null});
  expect((await summary('period=month&date=2024-03-31')).slots[0]).toMatchObject({
    results: 1,
    turnaroundMin: 150,
  });
});

test('is for admins, and refuses a date that does not exist', async () => {
  const {desk, doctor, lab} = await openClinic();
  expect((await doctor.call('get', '/summary')).status).toBe(403);
  expect((await lab.call('get', '/summary')).status).toBe(403);
  expect((await desk.call('get', '/summary?date=2023-02-29')).status).toBe(400);
});

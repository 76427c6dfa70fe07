import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {insertPatients} from '../../../server/src/features/patients/insertPatients';
import {toIsoInstant} from '../../../server/src/shared/database/columns';
import {isTransient} from '../../../server/src/shared/database/errors';
import {runWork} from '../../../server/src/shared/work/startWork';
import {openEvents} from '../../support/openEvents';
import {startOrdering} from '../../support/ordering';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

test('sessions that are checked in one statement each get their own answer', async () => {
  const [first, second] = [await server.createClinic(), await server.createClinic()];
  await first.doctor.post('/auth/logout');
  const callers = [first.doctor, second.desk, {token: 'unknown'}, first.desk, second.desk];
  const answers = await Promise.allSettled(
    callers.map(({token}) => server.services.authenticate(`Bearer ${token}`)),
  );
  expect(answers.map(({value, reason}) => value?.memberId ?? reason.status)).toEqual([
    401,
    second.desk.id,
    401,
    first.desk.id,
    second.desk.id,
  ]);
});

test('a write is undone when the audit entry that travels with its commit fails', async () => {
  const {id, desk} = await server.createClinic();
  await server.db.execute(sql.raw(`alter table audit_log add check (clinic_id <> '${id}')`));
  const body = {name: 'Asha Rao', sex: 'f', ageYears: 30};
  expect((await desk.call('POST', '/patients', {body})).status).toBe(500);
  expect((await desk.get('/patients')).items).toEqual([]);
});

test("a token link hears only of its own doctor's queue, and not of those who join behind it", async () => {
  const clinic = await server.createClinic();
  const colleague = await clinic.addMember({role: 'doctor', displayName: 'Doctor B'});
  const checkIn = async ({id: doctorId}) =>
    clinic.desk.post('/waitlist/checkin', {patientId: (await clinic.addPatient()).id, doctorId});
  const {linkKey} = await checkIn(clinic.doctor);
  const stream = await openEvents(server.url, null, `/tokens/${linkKey}/events`);
  for (const doctor of [colleague, clinic.doctor]) {
    await clinic.desk.patch(`/waitlist/${(await checkIn(doctor)).id}`, {status: 'removed'});
  }
  await clinic.desk.patch('/clinic', {name: 'Renamed'});
  await expect
    .poll(() => stream.events)
    .toEqual([
      {type: 'waitlist.changed', id: clinic.doctor.id},
      {type: 'clinic.changed', id: clinic.id},
    ]);
  stream.close();
});

test('a search of orders is right for a name that over a thousand patients share', async () => {
  const clinic = await server.createClinic();
  const {lab, doctor, order} = await startOrdering(clinic);
  await order();
  const crowd = Array(1100).fill({name: 'Amit Kumar', sex: 'm', dob: '1990-01-01'});
  const added = await runWork(server.services, work =>
    insertPatients(work, clinic.id, [...crowd, {...crowd[0], name: 'Zubin Kumar'}]),
  );
  const visit = await doctor.post('/visits', {patientId: added.at(-1).id});
  const {id} = await order({visitId: visit.id});
  expect((await lab.get('/orders?q=kumar')).items).toMatchObject([{id}]);
});

test.each(['+00', '.5+00', '.05+00', '.123+00', '.999999+00', '.12+05:30', '-08'])(
  'a stored instant that ends in %s reads as the Date class reads it',
  ending => {
    const stored = `2027-01-08 04:30:09${ending}`;
    expect(toIsoInstant(stored)).toBe(new Date(stored).toISOString());
  },
);

test('statements started together share a connection, and one that is refused fails alone', async () => {
  const db = server.services.openPipeline();
  const ask = value => db.execute(sql`select pg_backend_pid() as pid, ${value}::int as value`);
  const [first, refused, last] = await Promise.allSettled([ask('1'), ask('x'), ask('3')]);
  expect(first.value.rows[0].value).toBe(1);
  expect(refused.reason.cause.code).toBe('22P02');
  expect(last.value.rows).toEqual([{pid: first.value.rows[0].pid, value: 3}]);
});

test('a connection lost among shared statements is reported as worth trying again', async () => {
  const db = server.services.openPipeline();
  const [, next] = await Promise.allSettled([
    db.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    db.execute(sql`select 1`),
  ]);
  expect(isTransient(next.reason)).toBe(true);
  expect((await db.execute(sql`select 1`)).rowCount).toBe(1);
});

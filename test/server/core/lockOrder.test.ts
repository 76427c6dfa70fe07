import pg from 'pg';
import {afterEach, expect, test, vi} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {PARACETAMOL} from '../../support/consulting';
import {everyDay} from '../../support/hours';
import {startOrdering, upload} from '../../support/ordering';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

// A write is tried again after a deadlock, so its reply alone would not show one.
const queries = vi.spyOn(pg.Client.prototype, 'query');
const countDeadlocks = () =>
  queries.mock.settledResults.filter(result => result?.value?.code === '40P01').length;
afterEach(() => queries.mockClear());

const {pool} = server.services;
const countWaiting = async () =>
  (
    await pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    )
  ).rowCount;

/** Holds a row until each write in turn is waiting, and gives their replies. */
const sendBehindRow = async (table, id, writes) => {
  const other = await pool.connect();
  await other.query('begin');
  await other.query(`select from ${table} where id = $1 for no key update`, [id]);
  const replies = [];
  for (const write of writes) {
    replies.push(write());
    await expect.poll(countWaiting).toBe(replies.length);
  }
  await other.query('commit');
  other.release();
  return Promise.all(replies);
};

const times = (count, make) => Promise.all(Array.from({length: count}, (_, index) => make(index)));

test('check-ins and transfers in both directions never deadlock', async () => {
  const clinic = await server.createClinic();
  const doctors = [
    clinic.doctor,
    await clinic.addMember({role: 'doctor', displayName: 'Doctor B'}),
  ];
  const patients = await times(3, () => clinic.addPatient());
  const statuses = new Set();

  await times(8, async client => {
    for (let round = 0; round < 12; round++) {
      const [from, to] = (client + round) % 2 ? doctors : doctors.toReversed();
      const patientId = patients[(client + round) % patients.length].id;
      const entry = await clinic.desk.post('/waitlist/checkin', {patientId, doctorId: from.id});
      const moved = await clinic.desk.call('patch', `/waitlist/${entry.id}`, {
        body: {doctorId: to.id},
      });
      statuses.add(moved.status);
    }
  });
  expect(countDeadlocks()).toBe(0);
  expect([...statuses].filter(status => status !== 409)).toEqual([200]);
}, 120_000);

test('a transfer that moves a bill never deadlocks with a Finalise that adds to it', async () => {
  const {desk, doctor, addMember, addPatient} = await server.createClinic();
  const other = await addMember({role: 'doctor', displayName: 'Doctor B'});
  const fee = {doctorId: doctor.id, first: 30000, repeat: 20000, freeReviewDays: 0};
  await desk.patch('/fees', {doctors: [fee]});
  const {id: patientId} = await addPatient();
  const entry = await desk.post('/waitlist/checkin', {patientId, doctorId: doctor.id});
  const {visitId} = await doctor.patch(`/waitlist/${entry.id}`, {status: 'in_consultation'});
  const items = [{...PARACETAMOL, isGivenHere: true}];

  const replies = await sendBehindRow('patients', patientId, [
    () => doctor.post('/prescriptions', {visitId, status: 'sent', items, pharmacyId: null}),
    () => desk.patch(`/waitlist/${entry.id}`, {doctorId: other.id}),
  ]);
  expect(replies).toMatchObject([{status: 'sent'}, {doctorId: other.id}]);
  expect(countDeadlocks()).toBe(0);
});

test('an appointment and its follow-up that are moved at once never deadlock', async () => {
  const {desk, doctor, addPatient} = await server.createClinic();
  await desk.put(`/doctors/${doctor.id}/hours`, everyDay(['09:00', '13:00']));
  const {today} = await desk.get('/clinic');
  const [first, second, third] = [1, 2, 3].map(days => shiftDate(today, days));
  const who = {patientId: (await addPatient()).id, doctorId: doctor.id};
  const followUp = await desk.post('/followups', {...who, dueDate: first});
  const {id} = await desk.post('/appointments', {...who, date: first, time: '11:00'});

  const [, moved] = await sendBehindRow('appointments', id, [
    () => desk.patch(`/appointments/${id}`, {date: second, time: '12:00'}),
    () => desk.patch(`/followups/${followUp.id}`, {dueDate: third}),
  ]);
  expect(countDeadlocks()).toBe(0);
  expect(moved).toMatchObject({dueDate: third, time: '12:00'});
});

test('a merge never deadlocks with work on the duplicate, and leaves none of it behind', async () => {
  const base = await server.createClinic();
  const other = await base.addMember({role: 'doctor', displayName: 'Doctor B'});
  for (let round = 0; round < 8; round++) {
    const {desk, doctor, lab, patient, visit, order, addPatient} = await startOrdering(base);
    const withDoctor = {patientId: patient.id, doctorId: doctor.id};
    const [kept, placed, entry, followUp] = await Promise.all([
      addPatient(),
      order(),
      desk.post('/waitlist/checkin', withDoctor),
      desk.post('/followups', {...withDoctor, dueDate: shiftDate(visit.date, 5)}),
      doctor.post('/prescriptions', {visitId: visit.id, status: 'sent', items: [PARACETAMOL]}),
    ]);
    await doctor.patch(`/waitlist/${entry.id}`, {status: 'in_consultation', visitId: visit.id});
    const writes = [
      () =>
        doctor.patch(round % 2 ? `/visits/${visit.id}` : `/waitlist/${entry.id}`, {status: 'done'}),
      () => desk.patch(`/followups/${followUp.id}`, {status: 'cancelled'}),
      () => desk.post('/waitlist/checkin', {patientId: patient.id, doctorId: other.id}),
      () => upload(lab, placed.id),
      () => order(),
    ];
    const merge = () => desk.post('/merges', {keptId: kept.id, duplicateId: patient.id});
    await Promise.all(writes.toSpliced(round, 0, merge).map(write => write()));

    const {rows} = await server.services.pool.query(
      `select id from wait_entries where patient_id = $1
       union select id from orders where patient_id = $1
       union select id from reports where patient_id = $1`,
      [patient.id],
    );
    expect(rows).toEqual([]);
  }
  expect(countDeadlocks()).toBe(0);
}, 120_000);

test('a lock taken by a statement that began before an edit and a merge sees the merge', async () => {
  const {desk, addPatient} = await server.createClinic();
  const [kept, duplicate] = await times(2, () => addPatient());

  const other = await pool.connect();
  await other.query('select pg_advisory_lock(7)');
  const locked = pool.query(
    `with pause as materialized (select pg_advisory_xact_lock(7))
     select merged_into_id from patients, pause where id = $1 for key share of patients`,
    [duplicate.id],
  );
  await expect.poll(countWaiting).toBe(1);
  await desk.patch(`/patients/${duplicate.id}`, {address: 'Station Road'});

  // PostgreSQL forgets the merge's own lock only when another write has shared the row with it.
  await other.query('begin');
  await other.query('select from patients where id = $1 for key share', [duplicate.id]);
  const merged = desk.post('/merges', {keptId: kept.id, duplicateId: duplicate.id});
  await expect.poll(countWaiting).toBe(2);
  await other.query('commit');
  await merged;
  await other.query('select pg_advisory_unlock(7)');
  other.release();

  expect((await locked).rows).toEqual([{merged_into_id: kept.id}]);
});

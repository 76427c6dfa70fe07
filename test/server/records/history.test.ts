import {randomUUID} from 'node:crypto';
import {eq, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {readHistory} from '../../../server/src/features/history/readHistory';
import {recordHistory} from '../../../server/src/features/history/tables';
import {accessOf} from '../../../server/src/shared/access/access';
import {createScope} from '../../../server/src/shared/access/accessScope';
import {runWork} from '../../../server/src/shared/work/startWork';
import {CETIRIZINE, PARACETAMOL} from '../../support/consulting';
import {auditEntriesOf, startOrdering} from '../../support/ordering';
import {exportOf} from '../../support/readArchive';
import {serverForFile} from '../../support/serverForFile';
import {kindNamed} from './everyKind';

const server = await serverForFile();

const historyOf = async (person, tableName, patientId, recordId) => {
  const actor = await server.services.authenticate(`Bearer ${person.token}`);
  const read = work =>
    readHistory(
      {...work, scope: createScope(work.unscopedDb, accessOf(actor))},
      kindNamed(tableName),
      {patientId, recordId},
    );
  return runWork(server.services, read, actor);
};

const openClinic = async () => startOrdering(await server.createClinic());

test("a change to a patient keeps the earlier values, who made it and the server's time", async () => {
  const {desk, doctor, patient} = await openClinic();
  const now = new Date(server.services.clock().getTime() + 10 * 60_000);
  await server.moveClock(now);
  await desk.patch(`/patients/${patient.id}`, {name: 'Renamed', phone: '9822055501'});
  await desk.patch(`/patients/${patient.id}`, {name: 'Renamed'});
  await doctor.post(`/patients/${patient.id}/allergies`, {remove: ['penicillin']});

  const changes = await historyOf(desk, 'patients', patient.id);
  expect(changes.map(({memberId, before}) => [memberId, before])).toEqual([
    [doctor.id, {allergies: ['penicillin'], allergiesAsked: true}],
    [desk.id, {name: patient.name, phone: patient.phone}],
  ]);
  expect(changes[0].memberName).toBe(doctor.displayName);
  expect(Math.abs(Date.parse(changes[0].changedAt) - now)).toBeLessThan(60_000);
});

test('vitals that are corrected, then marked as entered in error, stay readable', async () => {
  const {desk, doctor, patient} = await openClinic();
  const reading = {
    id: randomUUID(),
    patientId: patient.id,
    systolic: 190,
    diastolic: 115,
    spo2: 91,
  };
  await desk.post('/vitals', reading);
  await desk.post('/vitals', {...reading, systolic: 150});
  await doctor.call('delete', `/vitals/${reading.id}`);

  await desk.delete(`/vitals/${reading.id}`);

  const list = `/vitals?patientId=${patient.id}`;
  expect((await doctor.get(list)).items).toEqual([]);
  expect((await doctor.get(`${list}&include=errors`)).items).toMatchObject([
    {systolic: 150, enteredInErrorAt: expect.any(String), markedByName: doctor.displayName},
  ]);
  expect((await doctor.get(`/vitals/${reading.id}/history`)).items).toMatchObject([
    {memberName: desk.displayName, before: {systolic: 190, diastolic: 115, spo2: 91}},
  ]);
  expect((await desk.call('post', '/vitals', {body: reading})).body.code).toBe('vitals_in_error');
  const bundle = await desk.call('get', `/exports/patients/${patient.id}`);
  expect(String(bundle.bytes)).not.toContain('Observation');
});

test("an amendment shows in the visit's history, with the earlier text, who and when", async () => {
  const {desk, doctor, visit} = await openClinic();
  const path = `/visits/${visit.id}`;
  await doctor.patch(path, {diagnosis: 'Flu'});
  const finished = await doctor.patch(path, {diagnosis: 'Dengue', notes: 'Fever', status: 'done'});
  const amendedAt = new Date(server.services.clock() - 60_000).toISOString();
  await doctor.call('patch', path, {
    body: {diagnosis: 'Malaria'},
    headers: {'idempotency-key': randomUUID(), 'x-done-at': amendedAt},
  });

  expect(finished.amendedAt).toBeNull();
  expect(await desk.get(path)).toMatchObject({diagnosis: 'Malaria', amendedAt});
  expect((await desk.get(`${path}/history`)).items).toMatchObject([
    {
      isAmendment: true,
      before: {diagnosis: 'Dengue'},
      memberName: doctor.displayName,
      changedAt: amendedAt,
    },
    {isAmendment: false, before: {diagnosis: 'Flu'}},
  ]);
});

test('typing a note stores nothing, but overwriting or amending one does', async () => {
  const {doctor, patient, visit} = await openClinic();
  for (const change of [
    {notes: 'Fev'},
    {notes: 'Fever', diagnosis: 'Dengue'},
    {diagnosis: 'Viral fever'},
    {status: 'done'},
    {notes: 'Fever, 3 days', notesBefore: 'Fever'},
  ]) {
    await doctor.patch(`/visits/${visit.id}`, change);
  }
  const changes = await historyOf(doctor, 'visits', patient.id, visit.id);
  expect(changes.map(change => change.before)).toEqual([
    {notes: 'Fever', amendedAt: null},
    {status: 'open', finishedAt: null},
    {diagnosis: 'Dengue'},
  ]);
});

test('check-ins, reorders, draft saves, Finalise and a refused change store nothing', async () => {
  const {id, desk, doctor, visit, addPatient} = await openClinic();
  const checkIn = async () =>
    desk.post('/waitlist/checkin', {patientId: (await addPatient()).id, doctorId: doctor.id});
  const [first, second] = [await checkIn(), await checkIn()];
  expect(await desk.patch(`/waitlist/${second.id}`, {beforeId: first.id})).toMatchObject({
    position: 1,
  });
  const draft = {id: randomUUID(), visitId: visit.id, status: 'draft', items: [PARACETAMOL]};
  await doctor.post('/prescriptions', draft);
  await doctor.post('/prescriptions', {...draft, items: [CETIRIZINE]});
  await doctor.post('/prescriptions', {...draft, status: 'sent'});
  const failed = runWork(server.services, async ({unscopedDb}) => {
    await unscopedDb.execute(sql`update patients set name = 'x' where clinic_id = ${id}`);
    throw new Error('refused');
  });
  await expect(failed).rejects.toThrow('refused');

  expect(await server.db.$count(recordHistory, eq(recordHistory.clinicId, id))).toBe(0);
});

test('a change made outside the server is kept too, and names nobody', async () => {
  const {desk, patient} = await openClinic();
  await server.db.execute(sql`update patients set sex = 'm' where id = ${patient.id}`);
  expect(await historyOf(desk, 'patients', patient.id)).toMatchObject([
    {memberId: null, before: {sex: 'f'}},
  ]);
});

test('history follows its record through a merge and back', async () => {
  const {desk, patient, addPatient} = await openClinic();
  const kept = await addPatient();
  const [corrected, removed] = [randomUUID(), randomUUID()];
  for (const [id, pulse] of [
    [corrected, 70],
    [corrected, 80],
    [removed, 90],
    [removed, 95],
  ]) {
    await desk.post('/vitals', {id, patientId: patient.id, pulse});
  }
  await desk.call('delete', `/vitals/${removed}`);
  const pulsesOf = async ({id}) =>
    (await historyOf(desk, 'vitals', id)).flatMap(({before}) => before.pulse ?? []);

  const merge = await desk.post('/merges', {keptId: kept.id, duplicateId: patient.id});
  expect(await pulsesOf(kept)).toEqual([90, 70]);
  await desk.post(`/merges/${merge.id}/undo`);
  expect([await pulsesOf(kept), await pulsesOf(patient)]).toEqual([[], [90, 70]]);
});

test("is only for the clinic's team", async () => {
  const {lab, patient, linkPatient} = await openClinic();
  for (const person of [lab, await linkPatient(patient), (await server.createClinic()).desk]) {
    await expect(historyOf(person, 'visits', patient.id)).rejects.toThrow('access_denied');
  }
});

test('a discarded draft is in the archive, and reading or exporting it is logged', async () => {
  const clinic = await openClinic();
  const {doctor, patient, visit} = clinic;
  const {id} = await doctor.post('/prescriptions', {
    visitId: visit.id,
    status: 'draft',
    items: [PARACETAMOL],
  });
  await doctor.call('delete', `/prescriptions/${id}`);
  await historyOf(doctor, 'prescriptions', patient.id);

  expect((await exportOf(clinic)).rowsOf('record_history')).toMatchObject([
    {
      table_name: 'prescriptions',
      record_id: id,
      is_removal: 'true',
      member_id: doctor.id,
      before: expect.stringContaining(PARACETAMOL.name),
    },
  ]);
  expect((await auditEntriesOf(server, id)).slice(-2)).toMatchObject([
    {action: 'prescription.viewed', memberId: doctor.id},
    {action: 'prescription.exportedWithClinic', patientId: patient.id},
  ]);
});

test.each([
  "update record_history set before = '{}'",
  'delete from record_history',
  'truncate record_history',
])('the database refuses to %s', async statement => {
  await expect(server.services.pool.query(statement)).rejects.toThrow('append-only');
});

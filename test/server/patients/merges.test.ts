import {getTableName, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {dateAt, shiftDate} from '../../../contract/rules/calendar';
import {REGISTRY} from '../../../server/src/features/features';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

const setUp = async () => {
  const clinic = await server.createClinic();
  const kept = await clinic.addPatient({name: 'Sachin Jadhav', allergies: ['Egg']});
  const duplicate = await clinic.addPatient({
    name: 'Sachin Jadav',
    phone: '9822055501',
    allergies: ['Penicillin'],
  });
  const {doctor, desk} = clinic;
  const visit = await doctor.post('/visits', {patientId: duplicate.id});
  const [{id: medicineId, name}] = (await doctor.get('/medicines?q=paracetamol 500')).items;
  const items = [{medicineId, name, dose: '500 mg', frequency: '1-0-1', days: 3, instructions: ''}];
  await doctor.post('/prescriptions', {visitId: visit.id, items, status: 'sent'});
  const dueDate = shiftDate(dateAt(Date.now()), 7);
  await doctor.post('/followups', {patientId: duplicate.id, doctorId: doctor.id, dueDate});
  return {
    clinic,
    desk,
    kept,
    duplicate,
    merge: (keptId = kept.id, duplicateId = duplicate.id) =>
      desk.post('/merges', {keptId, duplicateId}),
    checkIn: ({id}) => desk.post('/waitlist/checkin', {patientId: id, doctorId: doctor.id}),
    historyOf: async ({id}) => (await doctor.get(`/prescriptions?patientId=${id}`)).items,
  };
};

test('a merge carries everything over, ends both sign-ins and is audited', async () => {
  const {clinic, desk, kept, duplicate, merge, checkIn, historyOf} = await setUp();
  const signIns = [await clinic.linkPatient(kept), await clinic.linkPatient(duplicate)];
  await checkIn(duplicate);
  await checkIn(kept);
  await merge();

  expect(await desk.get(`/patients/${duplicate.id}`)).toMatchObject({
    id: kept.id,
    allergies: ['Egg', 'Penicillin'],
    phone: '+919822055501',
  });
  expect(await historyOf(kept)).toHaveLength(1);
  expect((await desk.get('/followups')).items).toMatchObject([{patientId: kept.id}]);
  expect((await desk.get('/queue')).items).toMatchObject([{patientId: kept.id, token: 1}]);
  for (const q of [duplicate.code, 'sachin']) {
    expect((await desk.get(`/patients?q=${q}`)).items).toMatchObject([{id: kept.id}]);
  }
  for (const patient of signIns) {
    expect((await patient.call('get', '/queue')).status).toBe(401);
  }
  const audited = await server.db.execute(
    sql`select from audit_log where clinic_id = ${clinic.id} and action = 'patient.merged'`,
  );
  expect(audited.rowCount).toBe(2);
});

test('writes for the old record land on the new one, even those that race the merge', async () => {
  const {clinic, desk, kept, duplicate, merge, checkIn} = await setUp();
  const startVisit = () => clinic.doctor.post('/visits', {patientId: duplicate.id});
  await Promise.all([startVisit(), startVisit(), merge(), startVisit(), startVisit()]);

  expect(
    (await server.db.execute(sql`select from visits where patient_id = ${kept.id}`)).rowCount,
  ).toBe(5);
  expect(await checkIn(duplicate)).toMatchObject({patientId: kept.id, token: 1});
  expect(await desk.post(`/patients/${duplicate.id}/allergies`, {add: ['Latex']})).toMatchObject({
    id: kept.id,
  });
});

test('an undo gives each record its own back, and both keep an allergy recorded since', async () => {
  const {desk, kept, duplicate, merge, historyOf} = await setUp();
  const {id} = await merge();
  await desk.post(`/patients/${kept.id}/allergies`, {add: ['Latex']});
  await desk.post(`/merges/${id}/undo`);

  expect(await desk.get(`/patients/${kept.id}`)).toMatchObject({
    allergies: ['Egg', 'Latex'],
    phone: null,
    formerCodes: [],
  });
  expect((await desk.get(`/patients?q=${duplicate.code}`)).items).toMatchObject([
    {id: duplicate.id, allergies: ['Penicillin', 'Latex']},
  ]);
  expect([(await historyOf(kept)).length, (await historyOf(duplicate)).length]).toEqual([0, 1]);
  expect((await desk.get(`/merges?patientId=${kept.id}`)).items).toEqual([]);
});

test('merges cannot form a loop or cross clinics, and are undone newest first', async () => {
  const {clinic, desk, kept, duplicate, merge, historyOf} = await setUp();
  const stranger = await (await server.createClinic()).addPatient();
  await expect(merge(kept.id, stranger.id)).rejects.toThrow('403');
  const first = await merge();
  await expect(merge(duplicate.id, kept.id)).rejects.toThrow('merge_same_record');
  const second = await merge((await clinic.addPatient()).id, kept.id);

  await expect(desk.post(`/merges/${first.id}/undo`)).rejects.toThrow('merge_overtaken');
  await desk.post(`/merges/${second.id}/undo`);
  await desk.post(`/merges/${first.id}/undo`);
  expect(await historyOf(duplicate)).toHaveLength(1);
});

test('every table that names a patient is either moved by a merge or left on purpose', async () => {
  const signIn = ['members', 'invites', 'desk_codes', 'patient_claims', 'failed_links'];
  const known = [
    ...REGISTRY.recordKinds.map(({table}) => getTableName(table)),
    ...signIn,
    'notices',
    'audit_log',
    'record_history',
    // Worked out again by a merge and by its undo.
    'medicine_lists',
  ];
  const {rows} = await server.db.execute(
    sql`select table_name from information_schema.columns where column_name = 'patient_id'`,
  );
  expect(rows.map(row => row.table_name).filter(name => !known.includes(name))).toEqual([
    'patient_search_keys',
    'patient_sound_keys',
  ]);
});

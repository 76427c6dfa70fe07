import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';

import {ROUTES} from '../../../server/src/features/features';
import {auditLog} from '../../../server/src/shared/audit/tables';
import text from '../../../src/features/localisation/en/audit.json';
import {PARACETAMOL, startConsulting} from '../../support/consulting';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

const prescribed = async () => {
  const clinic = await startConsulting(await server.createClinic());
  const prescription = await clinic.prescribe([PARACETAMOL]);
  const log = async query => (await clinic.desk.get(`/audit?${query}`)).items;
  return {...clinic, prescription, log};
};

test('lists who did what to a record, newest first', async () => {
  const {id, doctor, pharmacy, patient, prescription, log} = await prescribed();
  await pharmacy.get(`/prescriptions/${prescription.id}`);

  const about = {clinicId: id, entityId: prescription.id, patient: {code: patient.code}};
  expect(await log(`entityId=${prescription.id}`)).toMatchObject([
    {...about, action: 'prescription.viewed', userId: pharmacy.userId, centreName: 'Test pharmacy'},
    {
      ...about,
      action: 'prescription.sent',
      userId: doctor.userId,
      member: {displayName: 'Doctor A'},
    },
  ]);
  expect(await log(`memberId=${pharmacy.id}`)).toMatchObject([{action: 'prescription.viewed'}]);
});

test("is for the clinic's admins, and refuses IDs that are not the clinic's", async () => {
  const {desk, doctor, pharmacy, visit, log} = await prescribed();
  const other = await prescribed();
  await desk.call('get', `/prescriptions?patientId=${other.patient.id}`);

  for (const [person, query] of [
    [doctor, ''],
    [pharmacy, ''],
    [desk, `entityId=${other.prescription.id}`],
    [desk, `entityId=${other.patient.id}`],
    [desk, `entityId=${randomUUID()}`],
    [desk, `patientId=${other.patient.id}`],
    [desk, `memberId=${other.doctor.id}`],
    [desk, `memberId=${other.pharmacy.id}`],
  ]) {
    expect((await person.call('get', `/audit?${query}`)).status).toBe(403);
  }
  expect((await desk.get('/audit/members')).items.map(({id}) => id)).toEqual([
    desk.id,
    doctor.id,
    pharmacy.id,
  ]);
  expect(await log(`entityId=${visit.id}`)).toMatchObject([{action: 'visit.started'}]);
});

test('names a refused patient of the clinic, and never a refused outsider', async () => {
  const clinic = await prescribed();
  const other = await prescribed();
  const neighbour = await clinic.linkPatient(await clinic.addPatient({name: 'Neighbour'}));
  for (const person of [other.doctor, other.pharmacy, neighbour]) {
    await person.call('get', `/prescriptions/${clinic.prescription.id}`);
  }

  const entries = await clinic.log(`entityId=${clinic.prescription.id}&limit=3`);
  const outsider = {isOutsider: true, userId: null, memberId: null, member: null, centreName: null};
  expect(entries).toMatchObject([
    {action: 'prescription.refused', isOutsider: false, member: {displayName: 'Neighbour'}},
    outsider,
    outsider,
  ]);
  expect((await clinic.desk.call('get', `/audit?memberId=${other.doctor.id}`)).status).toBe(403);
});

test("a patient's entries include those of a record merged into theirs", async () => {
  const {desk, patient, addPatient, log} = await prescribed();
  const kept = await addPatient({name: 'Kept'});
  await addPatient({name: 'Someone Else'});
  await desk.post('/merges', {keptId: kept.id, duplicateId: patient.id});

  const entries = await log(`patientId=${kept.id}`);
  expect(entries.map(entry => entry.action)).toContain('prescription.sent');
  expect(new Set(entries.map(entry => entry.patientId))).toEqual(new Set([kept.id, patient.id]));
});

test("dates are the clinic's, and pages lose nothing among entries of one moment", async () => {
  const {id: clinicId, desk} = await server.createClinic();
  const times = [
    '01T18:29:59',
    '01T18:30:00',
    '02T09:00:00',
    '02T09:00:00',
    '02T09:00:00',
    '02T18:29:59',
    '02T18:30:00',
  ];
  await server.db.insert(auditLog).values(
    times.map((time, place) => ({
      clinicId,
      action: 'clinic.edited',
      entityId: clinicId,
      detail: String(place),
      at: `2026-03-${time}Z`,
    })),
  );

  const path = '/audit?from=2026-03-02&to=2026-03-02&limit=3';
  const first = await desk.get(path);
  const second = await desk.get(`${path}&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(entry => entry.detail).join('')).toBe('54321');
  expect(second.nextCursor).toBeNull();
  expect((await desk.call('get', '/audit?cursor=nonsense')).status).toBe(400);
});

// The type check covers every other action.
test('the app has words for each kind of refusal that a route logs', () => {
  const subjects = ROUTES.flatMap(route => route.auditRefusals?.subject ?? []);
  expect(subjects.filter(subject => !text.actions[subject]?.refused)).toEqual([]);
});

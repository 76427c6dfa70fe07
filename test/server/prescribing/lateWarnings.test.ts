import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {starterItem} from '../../../dev/starterItem';
import {
  AMOXICILLIN,
  CETIRIZINE,
  keysOf,
  noticesOf,
  startConsulting,
  WARFARIN,
} from '../../support/consulting';
import {readPdf} from '../../support/readPdf';
import {serverForFile} from '../../support/serverForFile';

const TELMISARTAN = starterItem('Telmisartan 40 mg tablet');
const IBUPROFEN = starterItem('Ibuprofen 400 mg tablet');
const SYRUP = starterItem('Paracetamol 250 mg/5 ml suspension', {
  dose: '7.5 ml',
  frequency: 'QID',
  days: 3,
});
const CHILD = {dob: '2020-01-01'};

const server = await serverForFile();
const consult = async patient => startConsulting(await server.createClinic(), patient);
const alertsOf = person => noticesOf(person, 'allergyAfterSending');
const addAllergy = ({desk, patient}) =>
  desk.post(`/patients/${patient.id}/allergies`, {add: ['Penicillin']});
const weigh = ({desk, patient}, weightKg) =>
  desk.post('/vitals', {patientId: patient.id, weightKg});
const dispense = (pharmacy, id, fields = {}) =>
  pharmacy.call('patch', `/prescriptions/${id}`, {body: {status: 'dispensed', ...fields}});
const pageOf = async (person, id) =>
  (await readPdf((await person.call('get', `/prescriptions/${id}/pdf`)).bytes))[0].text;

test('a late allergy must be acknowledged to dispense, and stays on the screen and the page', async () => {
  const clinic = await consult({allergies: []});
  const {pharmacy, doctor} = clinic;
  const {id} = await clinic.prescribe([AMOXICILLIN]);
  await addAllergy(clinic);

  const refusal = await dispense(pharmacy, id, {acknowledgedWarnings: ['true']});
  expect(refusal.body).toMatchObject({code: 'warnings_unacknowledged', current: {status: 'sent'}});
  await dispense(pharmacy, id, {acknowledgedWarnings: keysOf(refusal.body.warnings)});
  expect(await pharmacy.get(`/prescriptions/${id}`)).toMatchObject({
    status: 'dispensed',
    currentAllergies: ['Penicillin'],
    lateWarnings: [{kind: 'allergy', isAcknowledged: true}],
  });
  for (const person of [pharmacy, doctor]) {
    const text = await pageOf(person, id);
    expect(text).toMatch(/Penicillin \(recorded after signing\).*is one of the penicillins/);
    expect(text).not.toMatch(/None known/);
  }
});

test('a medicine that is held back needs no acknowledgement until it is supplied', async () => {
  const clinic = await consult();
  const {id} = await clinic.prescribe([AMOXICILLIN, CETIRIZINE]);
  await addAllergy(clinic);
  const held = [AMOXICILLIN.medicineId];
  expect((await dispense(clinic.pharmacy, id, {notSupplied: held})).status).toBe(200);
  const later = await dispense(clinic.pharmacy, id, {status: undefined, supplied: held});
  expect(later.body.code).toBe('warnings_unacknowledged');
});

test('a birth date corrected from 35 years to 5 alerts both once, until it is put back', async () => {
  const {desk, doctor, pharmacy, patient, prescribe, inbox} = await consult({dob: '1991-06-01'});
  const {id} = await prescribe([AMOXICILLIN]);
  await desk.patch(`/patients/${patient.id}`, {dob: '2021-06-01'});
  await desk.post(`/patients/${patient.id}/allergies`, {add: ['Dust']});

  expect([await alertsOf(doctor), await alertsOf(pharmacy)]).toEqual([[id], [id]]);
  expect(await inbox()).toMatchObject([
    {signed: {patient: {age: {count: 35}}}, currentPatient: {age: {count: 5}}},
  ]);
  expect(await pageOf(pharmacy, id)).toMatch(/35 years.*Age corrected to: 5 years/);
  expect((await dispense(pharmacy, id)).status).toBe(409);

  await desk.patch(`/patients/${patient.id}`, {dob: '1991-06-01'});
  expect((await dispense(pharmacy, id)).body).toMatchObject({lateWarnings: []});
});

test('a corrected weight alerts the doctor about a running course, and not its pharmacy', async () => {
  const clinic = await consult(CHILD);
  const {doctor, pharmacy} = clinic;
  await weigh(clinic, 26);
  const {id} = await clinic.prescribe([SYRUP]);
  await dispense(pharmacy, id);
  await weigh(clinic, 26.4);
  expect(await alertsOf(doctor)).toEqual([]);

  await weigh(clinic, 13);
  expect([await alertsOf(doctor), await alertsOf(pharmacy)]).toEqual([[id], []]);
  expect(await clinic.history()).toMatchObject([{lateWarnings: [{kind: 'dose'}]}]);
  expect(await clinic.inbox()).toMatchObject([{lateWarnings: []}]);
});

test('a weight recorded at the same moment either blocks or raises the alert', async () => {
  const base = await server.createClinic();
  for (let round = 0; round < 15; round++) {
    const clinic = await startConsulting(base, CHILD);
    const id = randomUUID();
    await weigh(clinic, 26);
    const afterPause = new Promise(resolve => setTimeout(resolve, round));
    await Promise.all([
      weigh(clinic, 13),
      afterPause.then(() => clinic.tryToPrescribe([SYRUP], {id})),
    ]);
    const {heldWarnings, lateWarnings} = await clinic.doctor.get(`/prescriptions/${id}`);
    expect([...heldWarnings, ...lateWarnings]).toMatchObject([{kind: 'dose'}]);
  }
});

test("a merge finds the clash between two records' medicines, and its undo clears it", async () => {
  const clinic = await server.createClinic();
  const [kept, duplicate] = [await startConsulting(clinic), await startConsulting(clinic)];
  const first = await kept.prescribe([WARFARIN]);
  const second = await duplicate.prescribe([IBUPROFEN]);
  await dispense(duplicate.pharmacy, second.id);
  const merge = await clinic.desk.post('/merges', {
    keptId: kept.patient.id,
    duplicateId: duplicate.patient.id,
  });

  expect(await alertsOf(clinic.doctor)).toContain(second.id);
  expect(await alertsOf(duplicate.pharmacy)).toEqual([first.id]);
  expect((await dispense(duplicate.pharmacy, first.id)).body.warnings).toMatchObject([
    {kind: 'withheld'},
  ]);

  await clinic.desk.post(`/merges/${merge.id}/undo`);
  expect([...(await kept.history()), ...(await duplicate.history())]).toMatchObject([
    {lateWarnings: []},
    {lateWarnings: []},
  ]);
});

test('what the doctor confirmed is not raised again by another change', async () => {
  const clinic = await consult({allergies: ['Penicillin']});
  await clinic.prescribe([WARFARIN]);
  const items = [IBUPROFEN, AMOXICILLIN];
  const {warnings} = (await clinic.tryToPrescribe(items)).body;
  await clinic.prescribe(items, {confirmedWarnings: keysOf(warnings)});
  await weigh(clinic, 61);
  expect([await alertsOf(clinic.doctor), await alertsOf(clinic.pharmacy)]).toEqual([[], []]);
});

test('alerts for a doctor who has left go to the other doctors, or else the admins', async () => {
  const clinic = await consult();
  const {desk, doctor, pharmacy} = clinic;
  const colleague = await clinic.addMember({role: 'doctor', displayName: 'Doctor B'});
  const {id} = await clinic.prescribe([AMOXICILLIN, CETIRIZINE]);
  await desk.patch(`/members/${doctor.id}`, {isActive: false});
  await addAllergy(clinic);
  await pharmacy.patch(`/prescriptions/${id}`, {notSupplied: [CETIRIZINE.medicineId]});
  expect([await alertsOf(colleague), await alertsOf(desk)]).toEqual([[id], []]);
  expect(await noticesOf(colleague, 'itemsNotSupplied')).toEqual([id]);

  await desk.patch(`/members/${colleague.id}`, {isActive: false});
  expect(await alertsOf(desk), 'the unread one is passed on').toEqual([id]);
  await desk.post(`/patients/${clinic.patient.id}/allergies`, {add: ['Cetirizine']});
  expect(await alertsOf(desk)).toEqual([id, id]);
});

test.each([
  [
    'kidney',
    IBUPROFEN,
    ({desk, patient}) => desk.post('/conditions', {patientId: patient.id, text: 'CKD 4'}),
  ],
  [
    'pregnan',
    TELMISARTAN,
    ({desk, patient, visit}) =>
      desk.patch(`/patients/${patient.id}`, {pregnancyDueDate: shiftDate(visit.date, 100)}),
  ],
  [
    'warfarin',
    IBUPROFEN,
    ({desk, patient}) =>
      desk.post(`/patients/${patient.id}/medicines`, {medicineId: WARFARIN.medicineId}),
  ],
])('a pharmacy is stopped without being told of the chart: %s', async (secret, item, record) => {
  const clinic = await consult();
  const {pharmacy} = clinic;
  const {id} = await clinic.prescribe([item]);
  await record(clinic);
  const {body: refusal} = await dispense(pharmacy, id);
  const page = await readPdf((await pharmacy.call('get', `/prescriptions/${id}/pdf`)).bytes);
  const dispensed = await pharmacy.patch(`/prescriptions/${id}`, {
    status: 'dispensed',
    acknowledgedWarnings: keysOf(refusal.warnings),
  });

  expect(dispensed.lateWarnings).toMatchObject([{kind: 'withheld', isAcknowledged: true}]);
  expect(JSON.stringify(page)).toContain('Something new');
  expect(JSON.stringify([refusal, page, dispensed]).toLowerCase()).not.toContain(secret);
  expect((await clinic.history())[0].lateWarnings[0].message.toLowerCase()).toContain(secret);
});

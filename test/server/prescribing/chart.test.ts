import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {starterItem} from '../../../dev/starterItem';
import {keysOf, noticesOf, PARACETAMOL, startConsulting, WARFARIN} from '../../support/consulting';
import {serverForFile} from '../../support/serverForFile';

const MONTHLY = {dose: '1 tablet', frequency: 'OD', days: 30};
const TELMISARTAN = starterItem('Telmisartan 40 mg tablet', MONTHLY);
const METFORMIN = starterItem('Metformin 500 mg tablet', MONTHLY);
const IBUPROFEN = starterItem('Ibuprofen 400 mg tablet');
const ON_PAPER = {pharmacyId: null};

const server = await serverForFile();
const alertsOf = person => noticesOf(person, 'allergyAfterSending');
const minutesAgo = count => new Date(server.services.clock() - count * 60_000).toISOString();
const queuedFor = minutes => ({'x-done-at': minutesAgo(minutes), 'idempotency-key': randomUUID()});

const consult = async (base?) => {
  const clinic = await startConsulting(base ?? (await server.createClinic()), {
    sex: 'f',
    dob: '1992-03-01',
  });
  const {doctor, desk, patient} = clinic;
  const path = `/patients/${patient.id}`;
  return {
    ...clinic,
    path,
    addCondition: text => desk.post('/conditions', {patientId: patient.id, text}),
    setPregnant: () => desk.patch(path, {pregnancyDueDate: shiftDate(clinic.visit.date, 140)}),
    current: async () => (await doctor.get(`${path}/medicines`)).items,
    stop: ({medicineId}, fields = {}, headers = {}) =>
      doctor.call('post', `${path}/medicines/stop`, {body: {medicineId, ...fields}, headers}),
    warningsOn: async items => (await clinic.tryToPrescribe(items, ON_PAPER)).body.warnings ?? [],
    passDays: async days => {
      await server.moveClock(minutesAgo(-days * 24 * 60));
      Object.assign(doctor, await doctor.signIn());
      Object.assign(desk, await desk.signIn());
    },
  };
};

describe('a condition', () => {
  test('blocks by its listed name and date until it is resolved, and keeps its history', async () => {
    const {doctor, desk, addCondition, warningsOn} = await consult();
    const {id, date} = await addCondition('k/c/o CKD 4');
    expect(await warningsOn([METFORMIN])).toMatchObject([{kind: 'condition', values: {date}}]);

    await doctor.patch(`/conditions/${id}`, {status: 'resolved'});
    expect(await warningsOn([METFORMIN])).toEqual([]);
    expect((await desk.get(`/conditions/${id}/history`)).items).toMatchObject([
      {status: 'resolved', memberName: doctor.displayName},
      {status: 'active', memberName: desk.displayName},
    ]);
  });

  test("says when it is not recognised, and a denial or a relative's raises nothing", async () => {
    const {desk, patient, addCondition, warningsOn} = await consult();
    await addCondition('no CKD, mother has CKD 5');
    await addCondition('Zorblax syndrome');
    expect((await desk.get(`/conditions?patientId=${patient.id}`)).items).toMatchObject([
      {text: 'Zorblax syndrome', status: 'active', isRecognised: false},
      {isRecognised: true},
    ]);
    expect(await warningsOn([METFORMIN])).toEqual([]);
  });

  test('that was recorded offline keeps its own day', async () => {
    const {desk, patient, visit} = await consult();
    const {body} = await desk.call('post', '/conditions', {
      body: {patientId: patient.id, text: 'Asthma'},
      headers: queuedFor(24 * 60),
    });
    expect(body.date).toBe(shiftDate(visit.date, -1));
  });
});

test("today's diagnosis counts, also when it is written after sending", async () => {
  const {doctor, visit, prescribe, warningsOn} = await consult();
  const {id} = await prescribe([METFORMIN]);
  await doctor.patch(`/visits/${visit.id}`, {diagnosis: 'CKD 4'});
  expect(await alertsOf(doctor)).toEqual([id]);
  expect(await warningsOn([IBUPROFEN])).toMatchObject([{kind: 'condition'}]);
});

describe('a pregnancy', () => {
  test('alerts prescriber and pharmacy, who sees no more of the chart than the warning', async () => {
    const {doctor, desk, pharmacy, path, prescribe, ...clinic} = await consult();
    await clinic.addCondition('HIV');
    await desk.patch(path, {isBreastfeeding: true});
    const {id} = await prescribe([TELMISARTAN]);
    await clinic.setPregnant();
    expect([await alertsOf(doctor), await alertsOf(pharmacy)]).toEqual([[id], [id]]);
    expect(JSON.stringify(await clinic.inbox())).not.toMatch(/HIV|DueDate|isBreastfeeding/);

    await desk.patch(path, {pregnancyDueDate: null});
    expect(await clinic.inbox()).toMatchObject([{lateWarnings: []}]);
  });

  test('cannot be due in a year, or be set by the patient', async () => {
    const {desk, path, patient, visit, linkPatient} = await consult();
    const body = {pregnancyDueDate: shiftDate(visit.date, 365)};
    expect((await desk.call('patch', path, {body})).body).toMatchObject({
      field: 'pregnancyDueDate',
    });
    const own = await linkPatient(patient);
    expect((await own.call('patch', path, {body: {isBreastfeeding: true}})).status).toBe(403);
  });
});

test('a merge keeps the whole chart of both, and its undo gives it back', async () => {
  const base = await server.createClinic();
  const [kept, duplicate] = [await consult(base), await consult(base)];
  await duplicate.prescribe([METFORMIN]);
  const {pregnancyDueDate} = await duplicate.setPregnant();
  await base.desk.patch(duplicate.path, {isBreastfeeding: true});
  const {id} = await kept.prescribe([TELMISARTAN]);
  await base.desk.patch(kept.path, {pregnancyDueDate: '2020-01-01'});
  const ids = {keptId: kept.patient.id, duplicateId: duplicate.patient.id};

  const merge = await base.desk.post('/merges', ids);
  expect(await base.desk.get(kept.path)).toMatchObject({pregnancyDueDate, isBreastfeeding: true});
  expect(await duplicate.current()).toMatchObject([TELMISARTAN, METFORMIN]);
  expect(await alertsOf(base.doctor)).toEqual([id]);

  await base.desk.post(`/merges/${merge.id}/undo`);
  expect(await base.desk.get(kept.path)).toMatchObject({isBreastfeeding: false});
  expect([await kept.current(), await duplicate.current()]).toMatchObject([
    [TELMISARTAN],
    [METFORMIN],
  ]);
});

test('a second dangerous reading updates the warning without a second alert', async () => {
  const {doctor, desk, patient, prescribe, history} = await consult();
  const {id} = await prescribe([starterItem('Atenolol 50 mg tablet', MONTHLY)]);
  await desk.post('/vitals', {patientId: patient.id, pulse: 38});
  await doctor.post('/notices/read', {});
  await desk.post('/vitals', {patientId: patient.id, pulse: 39});
  expect(await alertsOf(doctor)).toEqual([id]);
  expect((await history())[0].lateWarnings).toMatchObject([
    {message: expect.stringContaining('Pulse 39')},
  ]);
});

describe('stopping', () => {
  test('takes a medicine out of the checks, and holds it at the pharmacy', async () => {
    const {doctor, pharmacy, visit, prescribe, stop, current, warningsOn, inbox} = await consult();
    const {id} = await prescribe([WARFARIN]);
    const {body} = await stop(WARFARIN, {reason: 'Bleeding gums', visitId: visit.id});
    expect((await stop(WARFARIN)).body).toEqual(body);

    expect(await current()).toEqual([]);
    expect([await alertsOf(doctor), await alertsOf(pharmacy)]).toEqual([[], [id]]);
    expect(await inbox()).toMatchObject([{lateWarnings: [{kind: 'stopped'}]}]);
    expect(JSON.stringify(await inbox())).not.toContain('Bleeding gums');
    expect(await warningsOn([IBUPROFEN])).toEqual([]);
    expect((await stop(METFORMIN)).body.code).toBe('medicine_not_taken');
  });

  test("offline follows the doctor's own queued prescription, but not a colleague's later one", async () => {
    const {patient, prescribe, stop, current, addMember} = await consult();
    const colleague = await addMember({role: 'doctor', displayName: 'Doctor B'});
    const {id: visitId} = await colleague.post('/visits', {patientId: patient.id});
    await colleague.post('/prescriptions', {visitId, status: 'sent', items: [METFORMIN]});
    await prescribe([TELMISARTAN]);
    for (const item of [METFORMIN, TELMISARTAN]) {
      await stop(item, {}, queuedFor(20));
    }
    expect(await current()).toMatchObject([METFORMIN]);
  });
});

test('a medicine from elsewhere is checked against what is sent, before and after', async () => {
  const {doctor, desk, path, prescribe, current, warningsOn} = await consult();
  const {id} = await prescribe([IBUPROFEN], ON_PAPER);
  await desk.post(`${path}/medicines`, {medicineId: WARFARIN.medicineId});
  expect(await current()).toMatchObject([{name: WARFARIN.name, prescriptionId: null}, IBUPROFEN]);
  expect(await alertsOf(doctor)).toEqual([id]);
  expect(await warningsOn([IBUPROFEN])).toMatchObject([{kind: 'interaction'}]);
});

describe('over the months', () => {
  test('a long-term medicine stays in the checks, by the catalogue or the doctor', async () => {
    const {prescribe, passDays, current, warningsOn} = await consult();
    const marked = {...starterItem('Folic acid 5 mg tablet', MONTHLY), isLongTerm: true};
    await prescribe([WARFARIN, marked, {...METFORMIN, isLongTerm: false}], ON_PAPER);
    await passDays(400);
    await prescribe([starterItem('Cetirizine 10 mg tablet')], ON_PAPER);
    await passDays(30);
    expect(await current()).toMatchObject([{...WARFARIN, refillOverdueDays: 401}, marked]);
    expect(await warningsOn([IBUPROFEN])).toMatchObject([{kind: 'interaction'}]);
  });

  test('a confirmed warning stays quiet through renewals, and the chart does not grow', async () => {
    const {doctor, desk, patient, visit, prescribe, passDays, ...clinic} = await consult();
    await clinic.addCondition('CKD 4');
    const confirmedWarnings = keysOf(await clinic.warningsOn([METFORMIN]));
    await prescribe([METFORMIN], {...ON_PAPER, confirmedWarnings});
    const sizes = new Set();
    for (let month = 0; month < 6; month++) {
      await passDays(30);
      await prescribe([METFORMIN], ON_PAPER);
      sizes.add(JSON.stringify(await doctor.get(`/chart?patientId=${patient.id}`)).length);
    }
    expect(sizes.size).toBe(1);
    expect(await clinic.current()).toMatchObject([{takenSince: visit.date}]);

    await passDays(200);
    await desk.post('/vitals', {patientId: patient.id, weightKg: 60});
    expect(await alertsOf(doctor)).toEqual([]);
    expect(keysOf(await clinic.warningsOn([METFORMIN]))).toEqual(confirmedWarnings);
  });

  test('cancelling a new strength brings back the one that it replaced', async () => {
    const {doctor, prescribe, passDays, current} = await consult();
    const stronger = starterItem('Telmisartan 80 mg tablet', MONTHLY);
    await prescribe([TELMISARTAN], ON_PAPER);
    await passDays(30);
    const {id} = await prescribe([stronger], ON_PAPER);
    await prescribe([PARACETAMOL], ON_PAPER);
    expect(await current()).toMatchObject([PARACETAMOL, stronger]);
    await doctor.patch(`/prescriptions/${id}`, {status: 'cancelled'});
    expect(await current()).toMatchObject([PARACETAMOL, TELMISARTAN]);
  });
});

test('the FHIR bundle has conditions, the due date and stops, and nothing entered in error', async () => {
  const {desk, patient, prescribe, stop, addCondition, setPregnant} = await consult();
  await addCondition('T2DM');
  await desk.patch(`/conditions/${(await addCondition('Gout')).id}`, {status: 'entered_in_error'});
  await prescribe([METFORMIN]);
  await stop(METFORMIN, {reason: 'Loose stools'});
  const {pregnancyDueDate} = await setPregnant();
  const {bytes} = await desk.call('get', `/exports/patients/${patient.id}`);
  const resources = JSON.parse(bytes.toString()).entry.map(({resource}) => resource);
  const ofType = type => resources.filter(({resourceType}) => resourceType === type);
  expect(ofType('Condition')).toMatchObject([{code: {text: 'T2DM'}}]);
  expect(ofType('Observation')).toMatchObject([{valueDateTime: pregnancyDueDate}]);
  expect(ofType('MedicationRequest')).toMatchObject([{status: 'stopped'}]);
  expect(ofType('MedicationStatement')).toMatchObject([{statusReason: [{text: 'Loose stools'}]}]);
});

describe('a lab value', () => {
  const addValue = ({desk, patient}, name, value) =>
    desk.post('/observations', {patientId: patient.id, test: name, value});

  test('alerts about a long-term medicine, again only after a week, and blocks its renewal', async () => {
    const clinic = await consult();
    const {id} = await clinic.prescribe([TELMISARTAN], ON_PAPER);
    for (const [days, value] of [
      [400, '6.2'],
      [1, '6.3'],
      [8, '6.6'],
    ]) {
      await clinic.passDays(days);
      await clinic.doctor.post('/notices/read', {});
      await addValue(clinic, 'Potassium', value);
    }
    expect(await alertsOf(clinic.doctor)).toEqual([id, id]);
    expect(await clinic.warningsOn([TELMISARTAN])).toMatchObject([
      {kind: 'result', message: expect.stringContaining('Potassium 6.6')},
    ]);
  });

  test('that a lower dose answered is not raised by a later change to the chart', async () => {
    const clinic = await consult();
    const thyroxine = starterItem('Levothyroxine 100 mcg tablet', MONTHLY);
    await clinic.prescribe([thyroxine], ON_PAPER);
    await addValue(clinic, 'TSH', '0.02');
    expect(await clinic.warningsOn([thyroxine])).toMatchObject([{kind: 'result'}]);
    await clinic.prescribe([{...thyroxine, dose: '1/2 tablet'}]);
    await clinic.addCondition('HTN');
    expect(await clinic.history()).toMatchObject([{lateWarnings: []}, {lateWarnings: []}]);
  });
});

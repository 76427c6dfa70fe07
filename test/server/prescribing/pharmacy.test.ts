import {describe, expect, test} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {listCurrentMedicines} from '../../../contract/rules/chart/currentMedicines';
import {starterItem} from '../../../dev/starterItem';
import {safetyKnowledge, starterMedicines} from '../../../server/src/features/medicines/catalogue';
import {auditLog} from '../../../server/src/shared/audit/tables';
import {
  AMOXICILLIN,
  CETIRIZINE,
  noticesOf,
  PARACETAMOL,
  startConsulting,
  WARFARIN,
} from '../../support/consulting';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const consult = async patient => startConsulting(await server.createClinic(), patient);
const change = (person, id, body, headers = {}) =>
  person.call('patch', `/prescriptions/${id}`, {body, headers});
const rowsOf = async (pharmacy, query = '') =>
  (await pharmacy.get(`/inbox/prescriptions${query}`)).items;

test("a colleague's shortage survives a second counter, and is supplied later once", async () => {
  const {doctor, pharmacy, prescribe} = await consult();
  const {id} = await prescribe([PARACETAMOL, CETIRIZINE]);
  const short = [CETIRIZINE.medicineId];
  await change(pharmacy, id, {notSupplied: short});
  const dispensed = await change(pharmacy, id, {status: 'dispensed', notSupplied: []});
  expect(dispensed.body.notSupplied).toEqual(short);

  expect((await change(pharmacy, id, {supplied: short})).body).toMatchObject({
    notSupplied: [],
    closedAt: dispensed.body.closedAt,
  });
  expect((await change(pharmacy, id, {supplied: short})).body.code).toBe('prescription_dispensed');
  expect(await noticesOf(doctor, 'itemsSupplied')).toEqual([id]);
});

describe('a handover with no connection', () => {
  const handOver = async (pharmacy, id) => {
    await change(pharmacy, id, {status: 'dispensed'}, {'idempotency-key': id});
    return pharmacy.post(`/prescriptions/${id}/handovers`, {
      medicineIds: [AMOXICILLIN.medicineId],
      unansweredKey: id,
    });
  };

  test.each([
    ['cancelled', 'cancelled', ({doctor}, id) => change(doctor, id, {status: 'cancelled'})],
    ['dispensed', 'dispensed', ({pharmacy}, id) => change(pharmacy, id, {status: 'dispensed'})],
    [
      'warning',
      'dispensed',
      ({desk, patient}) => desk.post(`/patients/${patient.id}/allergies`, {add: ['Penicillin']}),
    ],
  ])('tells the doctor of a conflict: %s', async (conflict, status, meanwhile) => {
    const clinic = await consult();
    const {id} = await clinic.prescribe([AMOXICILLIN]);
    await meanwhile(clinic, id);
    await handOver(clinic.pharmacy, id);
    expect(await clinic.history()).toMatchObject([
      {status, notSupplied: [], uncheckedHandovers: [{conflict}]},
    ]);
    expect(await noticesOf(clinic.doctor, 'handedOverUnchecked')).toEqual([id]);
  });

  test('counts a cancelled medicine as taken, but not the rest of its prescription', async () => {
    const {doctor, pharmacy, prescribe, tryToPrescribe} = await consult();
    const {id} = await prescribe([WARFARIN, CETIRIZINE]);
    await change(doctor, id, {status: 'cancelled'});
    await pharmacy.post(`/prescriptions/${id}/handovers`, {medicineIds: [WARFARIN.medicineId]});

    expect((await tryToPrescribe([starterItem('Levocetirizine 5 mg tablet')])).status).toBe(201);
    const {body} = await tryToPrescribe([starterItem('Ibuprofen 400 mg tablet')]);
    expect(body.warnings).toMatchObject([{rule: 'interactionRunning'}]);
  });

  test('of a cancelled dose lasts only its days, and then the long-term dose returns', async () => {
    const {doctor, pharmacy, patient, visit, prescribe} = await consult();
    const usual = starterItem('Warfarin 2 mg tablet', {
      dose: '1 tablet',
      frequency: '0-0-1',
      days: 30,
    });
    await change(pharmacy, (await prescribe([usual])).id, {status: 'dispensed'});
    const {id} = await prescribe([WARFARIN]);
    await change(doctor, id, {status: 'cancelled'});
    await pharmacy.post(`/prescriptions/${id}/handovers`, {medicineIds: [WARFARIN.medicineId]});

    const {medicineHistory} = await doctor.get(`/chart?patientId=${patient.id}`);
    const takenAfter = days =>
      listCurrentMedicines(medicineHistory, {
        today: shiftDate(visit.date, days),
        findMedicine: medicineId => starterMedicines.find(each => each.id === medicineId),
        knowledge: safetyKnowledge,
      });
    expect(takenAfter(0)).toMatchObject([{name: WARFARIN.name, isLongTerm: false}]);
    expect(takenAfter(30)).toMatchObject([{name: usual.name, isLongTerm: true}]);
  });

  test('of a cancelled medicine flags its replacement, and a later allergy reaches only the doctor', async () => {
    const {doctor, desk, pharmacy, patient, prescribe} = await consult();
    const {id} = await prescribe([AMOXICILLIN]);
    const replacement = await prescribe([{...AMOXICILLIN, days: 7}], {replaces: [id]});
    await handOver(pharmacy, id);
    const {body} = await change(pharmacy, replacement.id, {status: 'dispensed'});
    expect(body.warnings).toMatchObject([{rule: 'handedOverAlready'}]);

    await desk.post(`/patients/${patient.id}/allergies`, {add: ['Penicillin']});
    expect(await noticesOf(doctor, 'allergyAfterSending')).toContain(id);
    expect((await pharmacy.get(`/prescriptions/${id}`)).lateWarnings).toEqual([]);
  });

  test('raises nothing otherwise', async () => {
    const {doctor, pharmacy, prescribe} = await consult();
    const {id} = await prescribe([AMOXICILLIN]);
    expect(await handOver(pharmacy, id)).toMatchObject({
      status: 'dispensed',
      uncheckedHandovers: [],
    });
    expect((await doctor.get('/notices')).items).toEqual([]);
  });
});

describe('the inbox', () => {
  test('holds nothing clinical and logs nothing; a version moves only with its prescription', async () => {
    const {desk, pharmacy, patient, prescribe} = await consult({allergies: ['Sulfa']});
    await prescribe([PARACETAMOL]);
    const [{version}] = await rowsOf(pharmacy);
    await prescribe([CETIRIZINE]);
    const logged = await server.db.$count(auditLog);
    const rows = await rowsOf(pharmacy);
    expect(await server.db.$count(auditLog)).toBe(logged);
    expect(rows).toMatchObject([{itemCount: 1, patient: {name: patient.name}}, {version}]);
    expect(JSON.stringify(rows)).not.toMatch(/Paracetamol|Sulfa/);

    await desk.post(`/patients/${patient.id}/allergies`, {add: ['Dust']});
    expect((await rowsOf(pharmacy))[1].version).not.toBe(version);
  });

  test('lists Done by when each was closed', async () => {
    const {doctor, pharmacy, prescribe} = await consult();
    const [first, second] = [await prescribe([PARACETAMOL]), await prescribe([CETIRIZINE])];
    await change(doctor, second.id, {status: 'cancelled'});
    await change(pharmacy, first.id, {status: 'dispensed'});
    const page = await pharmacy.get('/inbox/prescriptions?view=done&limit=1');
    const rest = await rowsOf(pharmacy, `?view=done&cursor=${page.nextCursor}`);
    expect([...page.items, ...rest]).toMatchObject([{id: first.id}, {id: second.id}]);
  });

  test('finds a renamed patient by either name', async () => {
    const {desk, pharmacy, patient, prescribe, inbox} = await consult({name: 'Zoé Rao'});
    await prescribe([PARACETAMOL]);
    await desk.patch(`/patients/${patient.id}`, {name: 'Meera Nair'});
    for (const query of ['?q=rao zoe', '?q=meera']) {
      expect(await rowsOf(pharmacy, query)).toMatchObject([
        {patient: {name: 'Meera Nair'}, signedName: 'Zoé Rao'},
      ]);
      expect(await inbox(query)).toHaveLength(1);
    }
    expect([await rowsOf(pharmacy, '?q=asha'), await rowsOf(pharmacy, '?q=-')]).toEqual([[], []]);
  });
});

test('a prescription says when its pharmacy cannot see it', async () => {
  const {desk, pharmacy, prescribe, history} = await consult();
  const invited = await desk.post('/centres', {
    name: 'New Chemist',
    type: 'pharmacy',
    email: 'chemist@example.com',
  });
  await prescribe([PARACETAMOL]);
  expect((await prescribe([CETIRIZINE], {pharmacyId: invited.id})).hasNoUsers).toBe(true);
  await desk.delete(`/centres/${pharmacy.centreId}`);
  expect(await history()).toMatchObject([
    {isUnlinked: false, hasNoUsers: true},
    {isUnlinked: true, hasNoUsers: false},
  ]);
});

test('a prescription a year old is flagged', async () => {
  const {pharmacy, prescribe} = await consult();
  const {id, isOld} = await prescribe([PARACETAMOL]);
  expect(isOld).toBe(false);
  await server.moveClock(new Date('2027-11-24T08:00:00Z'));
  const later = await pharmacy.signIn();
  expect([await later.get(`/prescriptions/${id}`), ...(await rowsOf(later))]).toMatchObject([
    {isOld: true},
    {isOld: true},
  ]);
});

import {describe, expect, test} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {readSoughtConditions} from '../../../contract/rules/recall/soughtConditions';
import {starterItem} from '../../../dev/starterItem';
import {safetyKnowledge} from '../../../server/src/features/medicines/catalogue';
import {keysOf} from '../../support/consulting';
import {importFile} from '../../support/importFile';
import {serverForFile} from '../../support/serverForFile';

const daily = (name, days = 30, fields = {}) =>
  starterItem(name, {dose: '1 tablet', frequency: 'OD', days, ...fields});
const METFORMIN = daily('Metformin 500 mg tablet');

const server = await serverForFile();

const openClinic = async () => {
  const clinic = await server.createClinic();
  const {desk, doctor} = clinic;
  const list = filters => desk.get(`/recall?${new URLSearchParams(filters)}`);
  const prescribe = async ({id: patientId}, items) => {
    const visit = await doctor.post('/visits', {patientId});
    const body = {visitId: visit.id, status: 'sent', pharmacyId: null, items};
    const first = await doctor.call('post', '/prescriptions', {body});
    return first.status < 300
      ? first.body
      : doctor.post('/prescriptions', {...body, confirmedWarnings: keysOf(first.body.warnings)});
  };
  return {
    ...clinic,
    list,
    prescribe,
    names: async filters => (await list(filters)).items.map(({name}) => name).sort(),
    add: async (name, texts = [], items = []) => {
      const patient = await clinic.addPatient({name});
      const conditions = [];
      for (const text of texts) {
        conditions.push(await desk.post('/conditions', {patientId: patient.id, text}));
      }
      return {...patient, conditions, sent: items.length > 0 && (await prescribe(patient, items))};
    },
    passDays: async days => {
      await server.moveClock(new Date(+server.services.clock() + days * 86_400_000).toISOString());
      Object.assign(doctor, await doctor.signIn());
      Object.assign(desk, await desk.signIn());
    },
  };
};

describe('by condition', () => {
  test('reads each chart as the safety checks do', async () => {
    const {add, list, names, doctor} = await openClinic();
    await add('Short', ['T2DM', 'HIV']);
    await add('Both', ['k/c/o HTN, DM']);
    await add('Apart', ['मधुमेह', 'High BP']);
    await add('Denied', ['HTN, no DM']);
    await add('Relative', ['father diabetic']);
    for (const status of ['resolved', 'entered_in_error']) {
      const {conditions} = await add(status, ['Diabetes']);
      await doctor.patch(`/conditions/${conditions[0].id}`, {status});
    }
    expect(await names({condition: 'diabetes'})).toEqual(['Apart', 'Both', 'Short']);
    expect(await names({condition: 'DM and hypertension'})).toEqual(['Apart', 'Both']);
    expect(await names({condition: '%'})).toEqual([]);
    expect(await list({condition: 'Type 2 diabetes'})).toMatchObject({
      total: 1,
      items: [{reasons: {conditions: ['T2DM'], medicines: []}}],
    });
  });

  test('finds unrecognised text by its words, but not when it is denied', async () => {
    const {add, names} = await openClinic();
    await add('Has', ['HTN, Zorblax syndrome since 2019']);
    await add('Denied', ['no zorblax syndrome']);
    await add('Relative', ['mother has Zorblax syndrome']);
    await add('Other', ['Prezorblax']);
    expect(await names({condition: 'zorblax'})).toEqual(['Has']);
    expect(await names({condition: 'Syndrome ZORB, HTN'})).toEqual(['Has']);
  });

  test('finds a recorded pregnancy', async () => {
    const {add, list, desk} = await openClinic();
    const [{id}] = [await add('Expecting'), await add('Other')];
    const pregnancyDueDate = shiftDate((await list({})).date, 100);
    await desk.patch(`/patients/${id}`, {pregnancyDueDate});
    expect((await list({condition: 'Pregnancy'})).items).toMatchObject([
      {id, reasons: {pregnancyDueDate}},
    ]);
  });

  test('each name that the screen offers asks for just that condition', () => {
    const misread = safetyKnowledge.conditions.filter(({id, name, implies}) => {
      const {ids, phrases} = readSoughtConditions(name, safetyKnowledge);
      return ids.filter(each => !implies.includes(each)).join() !== id || phrases.length > 0;
    });
    expect(misread.map(({name}) => name)).toEqual([]);
  });
});

describe('by medicine', () => {
  test('finds an ingredient in any brand, and not once it is stopped or cancelled', async () => {
    const {add, names, doctor} = await openClinic();
    const own = await doctor.post('/medicines', {
      name: 'Zyxqor',
      form: 'tablet',
      composition: 'Metformin 500 mg',
    });
    await add('Generic', [], [METFORMIN]);
    await add('Own brand', [], [{...METFORMIN, medicineId: own.id, name: own.name}]);
    await add('Statin', [], [daily('Atorvastatin 10 mg tablet')]);
    const stopped = await add('Stopped', [], [METFORMIN]);
    await doctor.post(`/patients/${stopped.id}/medicines/stop`, {medicineId: METFORMIN.medicineId});
    const {sent} = await add('Cancelled', [], [METFORMIN]);
    await doctor.patch(`/prescriptions/${sent.id}`, {status: 'cancelled'});
    const outside = await add('From elsewhere');
    await doctor.post(`/patients/${outside.id}/medicines`, {medicineId: METFORMIN.medicineId});

    for (const medicine of ['metformin', 'Glycomet', 'Zyxqor']) {
      expect(await names({medicine}), medicine).toEqual(['From elsewhere', 'Generic', 'Own brand']);
    }
    expect(await names({medicine: 'Statins'})).toEqual(['Statin']);
    expect(await names({medicine: 'qqqq'})).toEqual([]);
  });

  test('a course ends, and a refill is overdue on the day that the chart says so', async () => {
    const {add, names, list, prescribe, passDays, doctor} = await openClinic();
    await add('Course', [], [daily('Azithromycin 500 mg tablet', 3)]);
    const lapsed = await add('Lapsed', ['T2DM'], [METFORMIN, daily('Amlodipine 5 mg tablet', 90)]);
    await prescribe(await add('Replaced', ['T2DM'], [METFORMIN]), [
      daily('Metformin 850 mg tablet', 90),
    ]);
    const burst = await add(
      'Burst',
      [],
      [daily('Prednisolone 5 mg tablet', 30, {isLongTerm: true})],
    );
    expect(await names({medicine: 'azithromycin'})).toEqual(['Course']);

    await passDays(29);
    await prescribe(burst, [daily('Prednisolone 20 mg tablet', 5)]);
    expect(await names({medicine: 'azithromycin'})).toEqual([]);
    expect(await names({refill: 'overdue'})).toEqual([]);

    await passDays(1);
    const overdue = {name: METFORMIN.name, refillOverdueDays: 1};
    expect(await list({refill: 'overdue', limit: 1})).toMatchObject({
      total: 1,
      nextCursor: null,
      items: [{id: lapsed.id, reasons: {medicines: [overdue]}}],
    });
    expect((await doctor.get(`/patients/${lapsed.id}/medicines`)).items[0]).toMatchObject(overdue);
    expect(await names({medicine: 'amlodipine', refill: 'overdue'})).toEqual([]);

    await passDays(4);
    expect(await names({refill: 'overdue'})).toEqual(['Burst', 'Lapsed']);
    expect(await names({refill: 'overdue', notSeenMonths: 1})).toEqual(['Lapsed']);
    const all = {condition: 'diabetes', medicine: 'metformin', notSeenMonths: 1};
    expect(await names(all)).toEqual(['Lapsed', 'Replaced']);
    expect(await names({...all, refill: 'overdue'})).toEqual(['Lapsed']);
    expect(await names({...all, notSeenMonths: 2})).toEqual([]);
  });
});

test('pages by last visit, and counts someone with none from their registration', async () => {
  const {desk, list, names, passDays} = await openClinic();
  const {date} = await list({});
  const rows = Object.entries({Asha: 10, Bina: 100, Charu: 100, Devi: 400}).map(
    ([name, days]) => `${name},F,40,${shiftDate(date, -days)}`,
  );
  await importFile(desk, 'patients', ['Name,Sex,Age,Last visit', ...rows, 'Esha,F,40,'].join('\n'));
  expect(await names({notSeenMonths: 3})).toEqual(['Bina', 'Charu', 'Devi']);

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await list({limit: 2, cursor});
    expect(page.total).toBe(5);
    seen.push(...page.items.map(({name}) => name));
    cursor = page.nextCursor;
  }
  expect(seen.join()).toMatch(/^Asha,(Bina,Charu|Charu,Bina),Devi,Esha$/);
  await passDays(31);
  expect(await names({notSeenMonths: 1})).toContain('Esha');
});

test('leaves out the dead, merged records and other clinics, and shows active follow-ups', async () => {
  await (await openClinic()).add('Elsewhere', ['T2DM'], [METFORMIN]);
  const {add, list, desk, doctor} = await openClinic();
  const {date} = await list({});
  const dead = await add('Dead', ['T2DM'], [METFORMIN]);
  await desk.patch(`/patients/${dead.id}`, {diedOn: date});
  const [kept, duplicate] = [await add('Kept'), await add('Duplicate', ['T2DM'], [METFORMIN])];
  await desk.post('/merges', {keptId: kept.id, duplicateId: duplicate.id});
  const set = days =>
    desk.post('/followups', {
      patientId: kept.id,
      doctorId: doctor.id,
      dueDate: shiftDate(date, days),
    });
  await desk.patch(`/followups/${(await set(3)).id}`, {status: 'cancelled'});
  const followUp = await set(7);

  for (const filters of [{}, {condition: 'diabetes'}, {medicine: 'metformin'}]) {
    expect(await list(filters)).toMatchObject({
      total: 1,
      items: [{id: kept.id, followUps: [followUp]}],
    });
  }
});

test('logs a list with what it asked for, and a view of its saved copy', async () => {
  const {add, list, desk} = await openClinic();
  const ids = [(await add('One', ['HIV'])).id, (await add('Two', ['HIV'])).id];
  await list({condition: 'HIV'});
  const at = server.services.clock().toISOString();
  await desk.post('/audit/views', {views: ids.map(id => ({subject: 'recall', id, at}))});
  expect((await desk.get('/audit?type=views')).items).toMatchObject([
    {action: 'recall.viewedOffline', recordCount: 2},
    {action: 'recall.viewed', recordCount: 2, detail: 'HIV'},
  ]);
});

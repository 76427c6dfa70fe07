import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {starterItem} from '../../../dev/starterItem';
import {uploadForm} from '../../../dev/uploadForm';
import {openEvents} from '../../support/openEvents';
import {auditEntriesOf, REPORT_PDF, startOrdering, upload} from '../../support/ordering';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const shared = await server.createClinic();

const POTASSIUM = {test: 'Potassium', value: '6.8', unit: 'mmol/L'};
const SODIUM = {test: 'Na', value: '139'};

const start = async () => {
  const clinic = await startOrdering(shared);
  const {desk, patient, visit} = clinic;
  const patientId = patient.id;
  return {
    ...clinic,
    patientId,
    today: visit.date,
    type: (fields, person = desk) => person.post('/observations', {patientId, ...fields}),
    list: async (person = desk, query = '') =>
      (await person.get(`/observations?patientId=${patientId}${query}`)).items,
    send: async (values, fields) =>
      upload(clinic.lab, (await clinic.order()).id, {values, ...fields}),
    attach: fields =>
      desk.post('/reports', uploadForm(REPORT_PDF, 'a.pdf', {patientId, title: 'KFT', ...fields})),
    noticeKinds: async () =>
      (await clinic.doctor.get('/notices')).items
        .filter(notice => notice.patientId === patientId)
        .map(notice => notice.kind),
  };
};

describe('a value typed from paper', async () => {
  const {desk, type, list, patientId, today} = await start();

  test.each([
    [{test: 'K', value: '4,2'}, 'normal', 4.2],
    [{test: 'पोटैशियम', value: '६.८'}, 'critical', 6.8],
    [{test: 'TSH', value: '0,125'}, 'low', 0.125],
    [{test: 'Platelets', value: '1,50,000'}, 'normal', 150_000],
    [{test: 'CRP', value: '<5', unit: 'mg/L', range: '<6'}, 'normal', 5],
    [{test: 'ESR', value: '>100'}, 'high', 100],
    [{test: 'Potassium', value: '5.5', range: '3.5 - 5.5'}, 'normal', 5.5],
    [{test: 'HBsAg', value: 'Non-reactive'}, 'normal', null],
    [{test: 'Potassium', value: 'Sample haemolysed'}, null, null],
    [{test: 'Widal O', value: '1:160'}, null, null],
    [{test: 'Zinc', value: '40', unit: 'µg/dL', range: '60-120'}, 'low', 40],
  ])('%o is kept as written, and is %s', async (typed, flag, number) => {
    const saved = await type(typed);
    expect(saved).toMatchObject({...typed, flag, takenOn: today, reading: {number}});
    expect((await list())[0]).toMatchObject(saved);
  });

  test.each([
    [{value: ' '}, 'value', 'required'],
    [{value: '6..2'}, 'value', 'lab_value_invalid'],
    [{value: '9'.repeat(121)}, 'value', 'too_long'],
    [{test: ''}, 'test', 'required'],
    [{takenOn: '2026-02-30'}, 'takenOn', 'date_invalid'],
    [{takenOn: shiftDate(today, 1)}, 'takenOn', 'taken_in_future'],
    [{takenOn: '1901-01-01'}, 'takenOn', 'taken_before_birth'],
  ])('%o is refused', async (fields, field, code) => {
    const body = {patientId, ...POTASSIUM, ...fields};
    expect(await desk.call('post', '/observations', {body})).toMatchObject({
      status: 400,
      body: {field, code},
    });
  });
});

test('a creatinine comes with its eGFR in either unit, and follows a corrected sex', async () => {
  const {desk, type, list, patientId} = await start();
  await desk.patch(`/patients/${patientId}`, {dob: '1966-01-01', sex: 'm'});
  await type({test: 'S. Creatinine', value: '1.2', takenOn: '2026-06-01'});
  await type({test: 'Creatinine', value: '106', unit: 'umol/L', takenOn: '2026-05-01'});
  expect(await list()).toMatchObject(Array(2).fill({egfr: 69, flag: 'normal'}));

  await desk.patch(`/patients/${patientId}`, {sex: 'f'});
  expect(await list()).toMatchObject(Array(2).fill({egfr: 52, flag: 'high'}));
});

test('a batch is stored whole or not at all, and pages keep the order of the paper', async () => {
  const {desk, type, list, patientId, today} = await start();
  const older = await type({...SODIUM, takenOn: shiftDate(today, -3)});
  const values = ['Hb', 'TLC', 'ESR'].map(name => ({test: name, value: '12'}));
  const post = all => desk.call('post', '/observations/batch', {body: {patientId, values: all}});

  expect((await post([...values, {test: 'MCV', value: '8.8.'}])).body.field).toBe('values.3.value');
  expect((await post([...values, {...SODIUM, id: older.id}])).status).toBe(403);
  expect(await list()).toHaveLength(1);

  await post(values);
  const first = await desk.get(`/observations?patientId=${patientId}&limit=2`);
  const rest = await list(desk, `&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest].map(value => value.test)).toEqual(['Hb', 'TLC', 'ESR', 'Na']);
});

test('a correction keeps the earlier value, and one entered in error stays only for the team', async () => {
  const {desk, type, list, patient, linkPatient} = await start();
  const own = await linkPatient(patient);
  const {id} = await type({...POTASSIUM, range: '3.5-5.1'});

  const corrected = await desk.patch(`/observations/${id}`, {value: '4.8', range: null});
  expect(corrected).toMatchObject({value: '4.8', unit: 'mmol/L', range: null, flag: 'normal'});
  expect((await desk.get(`/observations/${id}/history`)).items).toMatchObject([
    {before: {value: '6.8', range: '3.5-5.1'}, memberName: desk.displayName},
  ]);
  expect(await list(own)).toMatchObject([{value: '4.8'}]);

  await desk.call('delete', `/observations/${id}`);
  expect(await list()).toEqual([]);
  expect(await list(own, '&include=errors')).toEqual([]);
  expect(await list(desk, '&include=errors')).toMatchObject([{markedByName: desk.displayName}]);
  const late = await desk.call('patch', `/observations/${id}`, {body: {value: '5'}});
  expect(late.body.code).toBe('lab_value_withdrawn');
  const actions = (await auditEntriesOf(server, id)).map(({action}) => action);
  expect(actions.filter(action => action !== 'labValue.viewed')).toEqual([
    'labValue.recorded',
    'labValue.corrected',
    'labValue.removed',
  ]);
});

test('the doctors are told of a critical value that the desk types, unless it is old', async () => {
  const {doctor, type, attach, noticeKinds, today} = await start();
  const longAgo = shiftDate(today, -200);
  await type({...POTASSIUM, takenOn: longAgo});
  await type(POTASSIUM, doctor);
  expect(await attach({values: [POTASSIUM], takenOn: longAgo})).toMatchObject({isUrgent: false});
  expect(await noticeKinds()).toEqual([]);

  await type(POTASSIUM);
  expect(await attach({values: [POTASSIUM]})).toMatchObject({isUrgent: true});
  expect(await noticeKinds()).toEqual(['reportUrgent', 'criticalValue']);
});

describe("a lab's upload", () => {
  test('is urgent by itself with a critical value, even for a cancelled order', async () => {
    const {doctor, lab, order, send, list, noticeKinds} = await start();
    expect((await send([SODIUM])).body.isUrgent).toBe(false);

    const {id} = await order();
    await doctor.patch(`/orders/${id}`, {status: 'cancelled'});
    expect((await upload(lab, id, {values: [SODIUM]})).body.code).toBe('order_cancelled');
    const {body: report} = await upload(lab, id, {values: [SODIUM, POTASSIUM]});

    expect(report.isUrgent).toBe(true);
    expect(await noticeKinds()).toEqual(['reportUrgent', 'reportReady']);
    expect((await lab.get(`/reports/${report.id}/observations`)).items).toMatchObject([
      {test: 'Na', flag: 'normal', reportId: report.id},
      {test: 'Potassium', flag: 'critical', reading: {loinc: '2823-3'}},
    ]);
    expect(await list()).toHaveLength(3);
  });

  test('with bad values says which, and changes nothing', async () => {
    const {doctor, lab, order, list, patientId} = await start();
    const {id} = await order();
    const twice = {...SODIUM, id: randomUUID()};
    for (const [values, code, field] of [
      ['K=6.8', 'lab_values_not_json', 'values'],
      [POTASSIUM, 'invalid', 'values'],
      [[SODIUM, {test: 'K'}], 'required', 'values.1.value'],
      [Array(101).fill(SODIUM), 'too_many', 'values'],
      [[twice, twice], 'access_denied', undefined],
    ]) {
      const {body} = await upload(lab, id, {values});
      expect([body.code, body.field]).toEqual([code, field]);
    }
    expect(await list()).toEqual([]);
    expect((await doctor.get(`/reports?patientId=${patientId}`)).items).toEqual([]);
    expect((await doctor.get(`/orders/${id}`)).status).toBe('ordered');
  });

  test('shows its values to that lab and that patient only, until it is withdrawn', async () => {
    const {doctor, lab, send, type, list, patient, patientId, ...clinic} = await start();
    const own = await clinic.linkPatient(patient);
    const stranger = await clinic.linkPatient(await clinic.addPatient());
    await type(SODIUM);
    const {body: report} = await send([POTASSIUM]);

    expect(await list(own)).toHaveLength(2);
    expect(await list(lab)).toMatchObject([POTASSIUM]);
    for (const outsider of [stranger, await clinic.addCentre('lab')]) {
      await expect(list(outsider)).rejects.toThrow('403');
    }

    const stream = await openEvents(server.url, doctor.token);
    await lab.post(`/reports/${report.id}/withdrawal`, {reason: 'Wrong tube'});
    await expect
      .poll(() => stream.events)
      .toContainEqual({type: 'observation.changed', id: patientId});
    stream.close();
    expect(await list(own)).toMatchObject([SODIUM]);
    expect(await list(doctor, '&include=errors')).toMatchObject([SODIUM]);
    expect((await doctor.get(`/reports/${report.id}/observations`)).items).toEqual([]);
  });

  test('raises a warning on what was already sent, which its withdrawal takes back', async () => {
    const {doctor, lab, send, visit} = await start();
    const items = [starterItem('Telmisartan 40 mg tablet')];
    const {id} = await doctor.post('/prescriptions', {visitId: visit.id, status: 'sent', items});
    const lateWarnings = async () => (await doctor.get(`/prescriptions/${id}`)).lateWarnings;

    const {body: report} = await send([POTASSIUM]);
    expect(await lateWarnings()).toMatchObject([{kind: 'result'}]);
    await lab.post(`/reports/${report.id}/withdrawal`, {reason: 'Wrong tube'});
    expect(await lateWarnings()).toEqual([]);
  });

  test('has values that nobody rewrites, and that only a doctor strikes out', async () => {
    const {desk, doctor, send, list} = await start();
    await send([POTASSIUM]);
    const path = `/observations/${(await list())[0].id}`;

    const rewrite = await doctor.call('patch', path, {body: {value: '4'}});
    expect(rewrite.body.code).toBe('lab_value_of_centre');
    expect((await desk.call('delete', path)).status).toBe(403);
    expect((await doctor.call('delete', path)).status).toBe(204);
    expect(await list()).toEqual([]);
  });
});

test('when a merge is undone, values go with their report or with the rest of their paper', async () => {
  const {desk, lab, order, list, patientId, addPatient} = await start();
  const ordered = await order();
  const kept = await addPatient();
  const merge = await desk.post('/merges', {keptId: kept.id, duplicateId: patientId});
  await upload(lab, ordered.id, {values: [POTASSIUM]});
  const {items} = await desk.post('/observations/batch', {patientId, values: [SODIUM, SODIUM]});
  expect(await list()).toMatchObject(Array(3).fill({patientId: kept.id}));

  await desk.post(`/merges/${merge.id}/undo`, {owners: {[items[0].id]: 'kept'}});
  expect(await list()).toMatchObject([POTASSIUM]);
  expect((await desk.get(`/observations?patientId=${kept.id}`)).items).toHaveLength(2);
});

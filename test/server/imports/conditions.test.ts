import {expect, test} from 'vitest';

import {starterItem} from '../../../dev/starterItem';
import {patientHeadings} from '../../../server/src/features/imports/patients/patientHeadings';
import {readConditionCell} from '../../../server/src/features/imports/patients/readConditionCell';
import {recognise} from '../../../server/src/features/imports/spreadsheet/headings';
import {noticesOf, startConsulting} from '../../support/consulting';
import {importFile} from '../../support/importFile';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

const sheetOf = (...rows) => ['Name,Sex,DOB,Mobile,Known conditions', ...rows].join('\n');
const ASHA = 'Asha Rao,F,1970-03-21,9876543210';
const chartOf = async (desk, name) => {
  const [{id}] = (await desk.get(`/patients?q=${name}`)).items;
  return (await desk.get(`/conditions?patientId=${id}`)).items;
};
const textsOf = async (desk, name) => (await chartOf(desk, name)).map(({text}) => text).sort();

test("knows the usual headings, and not a family's history", () => {
  const usual = [
    'Conditions',
    'Diagnosis',
    'Co-morbidities',
    'K/C/O',
    'Past Medical History',
    'PMH',
    'Chronic illness',
    'Problem list',
    'बीमारी',
    'पुरानी बीमारियाँ',
  ];
  expect(
    recognise(patientHeadings([]), [...usual, 'Family history', 'Allergic conditions']),
  ).toEqual([...usual.map(() => 'conditions'), 'ignored', 'allergies']);
});

test.each([
  'nil',
  'NIL.',
  'None',
  'No',
  'NAD',
  'N.A.D.',
  'Nil significant',
  'No known co-morbidities',
  'Not known',
  'Healthy',
  '0',
  '?',
  'कोई नहीं',
  'कोई बीमारी नहीं',
])('"%s" is no condition', cell => {
  expect(readConditionCell(cell)).toEqual([]);
});

test.each([
  ['T2DM, HTN; asthma\nZorblax | gout', ['T2DM', 'HTN', 'asthma', 'Zorblax', 'gout']],
  ['Asthma (dust, cold), HTN; nil', ['Asthma (dust, cold)', 'HTN']],
  ['T2DM, uncontrolled', ['T2DM, uncontrolled']],
  ['HTN; no h/o DM, asthma', ['HTN', 'no h/o DM, asthma']],
  ['no DM, HTN or asthma', ['no DM, HTN or asthma']],
  ['CKD, stage 4', ['CKD, stage 4']],
  ['dengue, recovered', ['dengue, recovered']],
])('splits "%s" only where the meaning stays', (cell, texts) => {
  expect(readConditionCell(cell)).toEqual(texts);
});

test('previews conditions, and adds each once across joined rows and imports', async () => {
  const {desk} = await server.createClinic();
  const sheet = sheetOf(
    `${ASHA},"T2DM, HTN"`,
    `${ASHA},k/c/o hypertension; DM; Zorblax`,
    'Bina Sen,F,1980-01-21,,nil',
  );
  const {preview} = await importFile(desk, 'patients', sheet, {dryRun: true});
  expect(preview.records.map(({conditions}) => conditions)).toEqual([
    ['T2DM', 'HTN', 'Zorblax'],
    [],
  ]);

  expect(await importFile(desk, 'patients', sheet)).toMatchObject({created: 2, failed: 0});
  const [{id}] = await chartOf(desk, 'Asha');
  await desk.patch(`/conditions/${id}`, {status: 'resolved'});
  expect(await importFile(desk, 'patients', sheet)).toMatchObject({created: 0, amended: 0});
  expect(await textsOf(desk, 'Asha')).toEqual(['HTN', 'T2DM', 'Zorblax']);
  expect(await textsOf(desk, 'Bina')).toEqual([]);
});

test('a row first imported without its conditions gains them, though its record was edited', async () => {
  const {desk} = await server.createClinic();
  const sheet = sheetOf(`${ASHA},Asthma`);
  await importFile(desk, 'patients', sheet, {columns: ['name', 'sex', 'dob', 'phone', 'ignored']});
  const [{id}] = (await desk.get('/patients')).items;
  await desk.patch(`/patients/${id}`, {name: 'Meera Nair', phone: '+919876500000'});
  expect(await importFile(desk, 'patients', sheet)).toMatchObject({created: 0, amended: 1});
  expect(await textsOf(desk, 'Meera')).toEqual(['Asthma']);
});

test("a registered patient's new condition is logged, and alerts their prescriber", async () => {
  const {desk, doctor, prescribe} = await startConsulting(await server.createClinic(), {
    name: 'Asha Rao',
    dob: '1970-03-21',
    phone: '+919876543210',
  });
  const {id} = await prescribe([
    starterItem('Metformin 500 mg tablet', {dose: '1 tablet', frequency: 'OD', days: 30}),
  ]);
  expect(await importFile(desk, 'patients', sheetOf(`${ASHA},CKD 4`))).toMatchObject({
    status: 'done',
    amended: 1,
  });
  expect(await noticesOf(doctor, 'allergyAfterSending')).toEqual([id]);
  expect((await desk.get('/audit')).items).toContainEqual(
    expect.objectContaining({action: 'chart.conditionAdded', detail: 'CKD 4'}),
  );
});

test('a row with too long a condition, or too many, fails alone', async () => {
  const {desk} = await server.createClinic();
  const many = Array.from({length: 51}, (_, at) => `Zorblax ${at}`).join(';');
  const sheet = sheetOf(
    `${ASHA},${'x'.repeat(201)}`,
    `Bina Sen,F,1980-01-21,,${many}`,
    'Charu Das,F,1990-01-21,,Gout',
  );
  expect(await importFile(desk, 'patients', sheet)).toMatchObject({
    created: 1,
    problems: [
      {code: 'too_long', column: 'Known conditions'},
      {code: 'too_many', column: 'Known conditions'},
    ],
  });
});

import {readdirSync, readFileSync} from 'node:fs';
import {expect, onTestFinished, test} from 'vitest';

import {dropDatabase} from '../../../dev/database';
import {PASSWORD} from '../../../dev/people';
import manifest from '../../../package.json';
import {withClient} from '../../../server/src/shared/database/migrate';
import {readTables} from '../../support/readTables';
import {startTestServer} from '../../support/startTestServer';
import {createEmptyDatabase} from '../../support/testDatabases';

const FOLDER = new URL('../../releases/', import.meta.url);
const RELEASES = readdirSync(FOLDER).filter(name => /^\d/.test(name));

test('this release has a stored sample', () => {
  expect(RELEASES).toContain(manifest.version);
});

const openRelease = async (release, extraSql = '') => {
  const read = name => readFileSync(new URL(`${release}/${name}`, FOLDER), 'utf8');
  const {now, login, replies, file} = JSON.parse(read('reads.json'));
  const DATABASE_URL = await createEmptyDatabase();
  onTestFinished(() => dropDatabase(DATABASE_URL));
  await withClient(DATABASE_URL, client => client.query(read('database.sql') + extraSql));
  const stored = await readTables(DATABASE_URL);

  const server = await startTestServer({
    settings: {DATABASE_URL},
    dependencies: {clock: () => new Date(now)},
  });
  onTestFinished(server.stop);
  const counts = Object.entries(stored).map(([table, {count}]) => [table, {count}]);
  expect(await readTables(DATABASE_URL)).toMatchObject(Object.fromEntries(counts));

  const {token} = await server.anonymous.post('/auth/login', {...login, password: PASSWORD});
  return {doctor: server.as(token), replies, file};
};

test.each(RELEASES)('the database of release %s opens whole', async release => {
  const {doctor, replies, file} = await openRelease(release);
  for (const [path, reply] of Object.entries(replies)) {
    expect(await doctor.get(path), path).toMatchObject(reply);
  }
  expect((await doctor.call('GET', file.url)).bytes.toString('base64')).toBe(file.base64);
  expect((await doctor.get('/patients?q=Laxmi')).items).toMatchObject([
    {name: 'लक्ष्मी Rao', match: 'similar'},
    {name: 'लक्ष्मी twice', match: 'similar'},
  ]);
});

test('a merge made by 1.1.0 lists no additions, and can be undone', async () => {
  const {doctor} = await openRelease('1.1.0');
  const {items: patients} = await doctor.get('/patients/changes');
  const {id, code, mergedIntoId: keptId} = patients.find(each => each.mergedIntoId);
  const [merge] = (await doctor.get(`/merges?patientId=${keptId}`)).items;

  expect((await doctor.get(`/merges/${merge.id}/additions`)).items).toEqual([]);
  await doctor.post(`/merges/${merge.id}/undo`);
  expect(await doctor.get(`/patients/${id}`)).toMatchObject({id, code, mergedIntoId: null});
  expect(await doctor.get(`/patients/${keptId}`)).toMatchObject({formerCodes: [], otherPhones: []});
});

test('what 1.1.0 sent is reworded only where it is read wholly, and then stays so', async () => {
  const {doctor} = await openRelease('1.1.0');
  const typed = async () =>
    (await doctor.get('/prescriptions')).items.find(({items}) => items.length > 1).items;
  const [own] = await typed();
  await doctor.patch(`/medicines/${own.medicineId}`, {composition: 'Paracetamol 500 mg'});

  expect(await typed()).toMatchObject([
    {frequency: 'TDS', genericName: 'Paracetamol 250 mg', quantity: {amount: 18}},
    {frequency: '1x1', wording: {en: '1 tablet once a day for 30 days'}, quantity: {amount: 30}},
    {dose: '4-3-2-1', quantity: {amount: 30}},
    {wording: {hi: expect.stringMatching(/^1 tablet; as on the chart; for/)}, quantity: null},
  ]);
});

test('an allergy that 1.1.0 flagged after sending becomes a late warning', async () => {
  const {doctor} = await openRelease(
    '1.1.0',
    `update public.prescriptions set late_allergies = jsonb_build_array(
      jsonb_build_object('medicineId', items #> '{0,medicineId}', 'allergy', 'Sulfa'));`,
  );
  const [{items, lateAllergies, lateWarnings}] = (await doctor.get('/prescriptions')).items;
  expect(lateAllergies).toEqual([{medicineId: items[0].medicineId, allergy: 'Sulfa'}]);
  expect(lateWarnings).toMatchObject([{kind: 'allergy', values: {medicine: items[0].name}}]);
});

test('a diagnosis that 1.1.0 stored stays off the sheet', async () => {
  const {doctor} = await openRelease('1.1.0', `update public.visits set diagnosis = 'Depression';`);
  const [{visitId}] = (await doctor.get('/prescriptions')).items;
  expect(await doctor.patch(`/visits/${visitId}`, {advice: 'Rest'})).toMatchObject({
    diagnosis: 'Depression',
    printsDiagnosis: false,
  });
});

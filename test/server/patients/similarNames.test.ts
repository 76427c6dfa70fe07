import {expect, test} from 'vitest';

import {misspell} from '../../../bench/data/people';
import {inventPerson} from '../../../bench/names/population';
import {createRandom} from '../../../bench/shared/random';
import {searchPatients} from '../../../contract/rules/patients/searchPatients';
import {insertPatients} from '../../../server/src/features/patients/insertPatients';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

const search = ({desk}, q, more = '') => desk.get(`/patients?q=${encodeURIComponent(q)}${more}`);
const found = async (clinic, q) =>
  (await search(clinic, q)).items.map(({name, match}) => `${name}: ${match}`);

const random = createRandom(7);
const crowded = await server.createClinic();
const createdAt = new Date().toISOString();
const everyone = await insertPatients({unscopedDb: server.db}, crowded.id, [
  ...Array.from({length: 2000}, () => ({...inventPerson(random), createdAt})),
  ...Array.from({length: 150}, (_, at) => ({
    ...inventPerson(random),
    createdAt,
    name: ['Sunita Devi', 'सुनीता देवी', 'sunitha devi'][at % 3],
  })),
]);

const onDevice = (q, limit) =>
  Object.entries(searchPatients(everyone, q, limit)).flatMap(([match, patients]) =>
    patients.map(({id}) => ({id, match})),
  );

test('the server and a device find the same people, in the same order', async () => {
  const names = everyone.slice(0, 40).map(({name}) => name);
  const queries = [
    ...[
      'Suneeta Devi',
      'suneeta',
      'kumaar',
      'laxm',
      'KR Nair',
      'S Singh',
      'मोहम्मद',
      'Mrs',
      '𠮷田太郎',
    ],
    ...names.flatMap(name => [
      name,
      misspell(random, name),
      name.replace(' ', ''),
      name.slice(0, -2),
    ]),
  ];
  let similarCount = 0;
  for (const q of queries) {
    const {items} = await search(crowded, q);
    expect(items, q).toMatchObject(onDevice(q, 20));
    similarCount += items.filter(({match}) => match === 'similar').length;
  }
  expect(similarCount).toBeGreaterThan(100);
});

test.each([7, 25])('pages of %i run on from exact matches into similar names', async limit => {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await search(crowded, 'sunitha devi', `&limit=${limit}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(items).toMatchObject(onDevice('sunitha devi', 1000));
  expect([items[49].match, items[50].match]).toEqual(['exact', 'similar']);
});

test('similar names follow an edit, a merge and its undo, and stay within the clinic', async () => {
  const clinic = await server.createClinic();
  const kept = await clinic.addPatient({name: 'Laxmi Iyer'});
  const other = await clinic.addPatient({name: 'Pooja Rao'});
  expect(await found(clinic, 'Suneeta Devi')).toEqual([]);

  await clinic.desk.patch(`/patients/${other.id}`, {name: 'Lakshmi Iyer'});
  const both = ['Laxmi Iyer: exact', 'Lakshmi Iyer: similar'];
  expect([await found(clinic, 'puja rao'), await found(clinic, 'laxmi iyer')]).toEqual([[], both]);

  const merge = await clinic.desk.post('/merges', {keptId: kept.id, duplicateId: other.id});
  expect(await found(clinic, 'laxmi iyer')).toEqual(['Laxmi Iyer: exact']);
  await clinic.desk.post(`/merges/${merge.id}/undo`, {});
  expect(await found(clinic, 'laxmi iyer')).toEqual(both);
});

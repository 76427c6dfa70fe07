import {randomUUID} from 'node:crypto';

import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {safetyKnowledge, starterMedicines} from '../../server/src/features/medicines/catalogue';
import {lookUpMedicines} from '../../server/src/features/medicines/lookUpMedicines';
import {medicines} from '../../server/src/features/medicines/tables';
import {clinicScope} from '../../server/src/shared/access/accessScope';
import {serverForFile} from '../support/serverForFile';

const server = await serverForFile();

const BRAND = {
  name: 'Zyxclav 625',
  form: 'Tablet',
  composition: 'Amoxycillin (500mg) + Clavulanic Acid (125mg)',
};
const namesAt = async (person, path) => (await person.get(path)).items.map(({name}) => name);

test('a new clinic has the starter catalogue and no medicines of its own', async () => {
  const {doctor} = await server.createClinic();
  expect((await doctor.get('/medicines?q=paracetmol')).items[0]).toMatchObject({
    name: 'Paracetamol 500 mg tablet',
    source: 'starter',
    rxcui: '161',
    defaultDose: '1 tablet',
  });
  expect(await namesAt(doctor, '/medicines?source=clinic')).toEqual([]);
  expect(await namesAt(doctor, '/medicines?q=%25')).toEqual([]);
});

test("a clinic's own medicine gets its ingredients and is found by name, typo or ingredient", async () => {
  const {doctor} = await server.createClinic();
  expect(await doctor.post('/medicines', BRAND)).toMatchObject({
    source: 'clinic',
    genericName: BRAND.composition,
    defaultDose: null,
    unresolved: [],
    ingredients: [
      {name: 'amoxicillin', amount: 500},
      {name: 'clavulanic acid', amount: 125},
    ],
  });
  for (const q of ['zyx', '625 zyx', 'zyxclev', 'amoxicillin']) {
    expect(await namesAt(doctor, `/medicines?q=${q}`), q).toContain(BRAND.name);
  }
});

test('search gives brands with their generic names, and marks what it only guessed', async () => {
  const {doctor} = await server.createClinic();
  const first = async query => (await doctor.get(`/medicines?${query}`)).items[0];
  expect(await first('q=dolo 650')).toMatchObject({
    name: 'Dolo 650 tablet',
    genericName: 'Paracetamol 650 mg tablet',
    match: 'exact',
  });
  expect(await first('q=Liv 52')).toMatchObject({name: 'Livogen tablet', match: 'guess'});
  expect(await first('q=Pan L')).toBeUndefined();
  expect((await first('q=dolo&ageYears=3')).name).toBe('Dolo 250 suspension');

  await doctor.post('/medicines', {name: 'Liv 52', form: 'Suspension'});
  expect((await doctor.get('/medicines?q=liv 52 syrup')).items).toMatchObject([
    {name: 'Liv 52', match: 'exact'},
  ]);
});

test('paging lists every medicine once', async () => {
  const {doctor} = await server.createClinic();
  const {id} = await doctor.post('/medicines', BRAND);
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await doctor.get(`/medicines?limit=200&cursor=${cursor}`);
    ids.push(...page.items.map(medicine => medicine.id));
    cursor = page.nextCursor;
  }
  expect(ids).toEqual([...starterMedicines.map(medicine => medicine.id), id]);
});

test('a device fills its list, then fetches only changes, retirements included', async () => {
  const {doctor} = await server.createClinic();
  const [{id}] = await Promise.all(
    ['Zyx A', 'Zyx B', 'Zyx C'].map(name => doctor.post('/medicines', {...BRAND, name})),
  );
  const first = await doctor.get('/medicines/changes?limit=2');
  const second = await doctor.get(`/medicines/changes?limit=2&since=${first.version}`);
  expect([first.starter.length + first.brands.length, first.items.length, first.hasMore]).toEqual([
    starterMedicines.length,
    2,
    true,
  ]);
  expect([second.starter, second.items.length, second.hasMore]).toEqual([null, 1, false]);

  await doctor.patch(`/medicines/${id}`, {isRetired: true});
  expect((await doctor.get(`/medicines/changes?since=${second.version}`)).items).toMatchObject([
    {id, isRetired: true},
  ]);
  expect(await namesAt(doctor, '/medicines?q=zyx')).toEqual(['Zyx B', 'Zyx C']);
  expect((await doctor.get('/medicines/changes?since=older.9')).items).toHaveLength(3);
});

test('an edit keeps the other fields and reads the composition again', async () => {
  const {doctor} = await server.createClinic();
  const {id} = await doctor.post('/medicines', {...BRAND, defaultDays: 5});
  expect(await doctor.patch(`/medicines/${id}`, {composition: 'Cefixime 200 mg'})).toMatchObject({
    name: BRAND.name,
    defaultDays: 5,
    ingredients: [{name: 'cefixime'}],
  });
});

test('a medicine stored under an older catalogue is read with the current one', async () => {
  const clinic = await server.createClinic();
  const {id} = await clinic.doctor.post('/medicines', BRAND);
  await server.db
    .update(medicines)
    .set({readWith: 'older', reading: {ingredients: []}})
    .where(eq(medicines.id, id));
  const findMedicine = await lookUpMedicines(clinicScope(server.services, clinic.id), [id]);
  expect(findMedicine(id).ingredients).toHaveLength(2);
});

test('only doctors and admins write, and only in their own clinic', async () => {
  const [clinic, other] = [await server.createClinic(), await server.createClinic()];
  const staff = await clinic.addMember({role: 'staff', displayName: 'Desk B'});
  const {id} = await clinic.desk.post('/medicines', BRAND);
  const starterId = starterMedicines[0].id;
  const replies = await Promise.all([
    staff.call('POST', '/medicines', {body: BRAND}),
    staff.call('PATCH', `/medicines/${id}`, {body: {name: 'X'}}),
    other.doctor.call('PATCH', `/medicines/${id}`, {body: {name: 'X'}}),
    other.doctor.call('POST', '/medicines', {body: {...BRAND, id}}),
    clinic.doctor.call('PATCH', `/medicines/${randomUUID()}`, {body: {name: 'X'}}),
    clinic.doctor.call('PATCH', `/medicines/${starterId}`, {body: {name: 'X'}}),
    clinic.doctor.call('POST', '/medicines', {body: {...BRAND, id: starterId}}),
  ]);
  expect(replies.map(({status}) => status)).toEqual(replies.map(() => 403));
  expect(await namesAt(other.doctor, '/medicines?q=zyxclav')).toEqual([]);
  expect(await namesAt(other.doctor, '/medicines/changes')).toEqual([]);
  expect((await lookUpMedicines(clinicScope(server.services, other.id), [id]))(id)).toBeUndefined();
});

test.each([
  [{name: '  '}, 'name'],
  [{defaultDays: 366}, 'defaultDays'],
])('%o is refused, naming the field', async (fault, field) => {
  const {doctor} = await server.createClinic();
  const reply = await doctor.call('POST', '/medicines', {body: {...BRAND, ...fault}});
  expect([reply.status, reply.body.field]).toEqual([400, field]);
});

test("devices get the server's own knowledge, and 304 while it is unchanged", async () => {
  const {doctor} = await server.createClinic();
  const reply = await doctor.call('GET', '/medicines/knowledge');
  expect(reply.body).toEqual(safetyKnowledge);
  const headers = {'if-none-match': reply.headers.get('etag')};
  expect((await doctor.call('GET', '/medicines/knowledge', {headers})).status).toBe(304);
});

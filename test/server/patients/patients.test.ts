import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {searchPatients} from '../../../contract/rules/patients/searchPatients';
import {insertPatients} from '../../../server/src/features/patients/insertPatients';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const work = {unscopedDb: server.db, at: new Date().toISOString()};
const PERSON = {name: 'Asha Rao', sex: 'f', dob: '1990-04-12'};

const search = async (clinic, q) =>
  (await clinic.desk.get(`/patients?q=${encodeURIComponent(q)}`)).items;
const searchOnDevice = (patients, q) => Object.values(searchPatients(patients, q, 20)).flat();
const names = patients => patients.map(patient => patient.name);

describe('registering', () => {
  test('codes count up for each clinic, also at once', async () => {
    const clinic = await server.createClinic();
    const patients = await Promise.all([1, 2, 3].map(() => clinic.addPatient()));
    expect(patients.map(patient => patient.code).sort()).toEqual([
      'P-000001',
      'P-000002',
      'P-000003',
    ]);
  });

  test.each(['O', 'B/O Sita 2', 'K. R. Nair', 'लक्ष्मी', 'ﷺ'.repeat(200)])(
    'a name is saved as typed, and found (%#)',
    async name => {
      const clinic = await server.createClinic();
      await clinic.addPatient({name});
      expect(names(await search(clinic, name))).toEqual([name]);
    },
  );

  test.each([
    [{name: '   '}, 'name', 'required'],
    [{name: '\u200b'}, 'name', 'required'],
    [{dob: undefined}, 'dob', 'dob_or_age_required'],
    [{dob: '2190-01-01'}, 'dob', 'dob_in_future'],
    [{dob: '2017-02-30'}, 'dob', 'date_invalid'],
    [{phone: '12'}, 'phone', 'phone_invalid'],
  ])('%j is refused', async (fields, field, code) => {
    const {desk} = await server.createClinic();
    const reply = await desk.call('post', '/patients', {body: {...PERSON, ...fields}});
    expect(reply).toMatchObject({status: 400, body: {field, code}});
  });

  test('a birth date stays a plain date, and an age is marked as an estimate', async () => {
    const clinic = await server.createClinic({timezone: 'Pacific/Tongatapu'});
    expect(await clinic.addPatient({dob: '2017-11-01'})).toMatchObject({
      dob: '2017-11-01',
      dobIsEstimate: false,
    });
    expect(await clinic.addPatient({dob: undefined, ageYears: 0})).toMatchObject({
      dobIsEstimate: true,
    });
  });

  test("an ID made on the device registers once, and another clinic's is denied", async () => {
    const [clinic, other] = [await server.createClinic(), await server.createClinic()];
    const body = {...PERSON, id: randomUUID()};
    expect(await clinic.addPatient(body)).toEqual(await clinic.addPatient(body));
    expect((await other.desk.call('post', '/patients', {body})).status).toBe(403);
    expect((await other.desk.call('get', `/patients/${body.id}`)).status).toBe(403);
    expect(await search(other, 'asha')).toEqual([]);
  });
});

const ZOE = "Zoé O'Brien";
const FAMILY = ['Riya Sharma', 'Sita Sharma', 'Siya Sharma'];
const british = await server.createClinic({country: 'GB'});
await british.addPatient({name: ZOE, phone: '+44 7400 123456'});
for (const name of FAMILY) {
  await british.addPatient({name, phone: '+91 98220 55501'});
}
await insertPatients(work, british.id, [
  ...Array.from({length: 119}, () => ({...PERSON, name: 'Filler'})),
  {...PERSON, name: 'Old Timer', formerCodes: ['GAN200005']},
]);
const onDevice = (await british.desk.get('/patients/changes')).items;

describe('searching', () => {
  test.each([
    ...['zoe', 'ZOÉ', 'o’brien', 'obrien', 'brien zoe', 'zoe 7400'].map(q => [q, [ZOE]]),
    ...['07400123456', '7400-123456', '+44 7400 123456', '00447400123456', '0740', '3456'].map(
      q => [q, [ZOE]],
    ),
    ['98220 55501', FAMILY],
    ['९८२२०', FAMILY],
    ['s', FAMILY],
    ['sharma si', FAMILY.slice(1)],
    ...['123', 'P-000123', 'p123'].map(q => [q, ['Filler']]),
    ...['GAN200005', 'gan 200005', '200005'].map(q => [q, ['Old Timer']]),
    ...['gan', '%', '_', '\\', 'zoe sharma'].map(q => [q, []]),
  ])('%s finds %j, on the server and on a device', async (q, expected) => {
    expect(names(await search(british, q))).toEqual(expected);
    expect(names(searchOnDevice(onDevice, q))).toEqual(expected);
  });

  test.each([
    ['filler', 119],
    ['', 124],
  ])('the pages of "%s" hold everyone once', async (q, count) => {
    const ids = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await british.desk.get(`/patients?q=${q}&limit=50&cursor=${cursor}`);
      ids.push(...page.items.map(patient => patient.id));
      cursor = page.nextCursor;
    }
    expect([ids.length, new Set(ids).size]).toEqual([count, count]);
  });

  test('a common name beside a rare one finds the same people, in order, as a device does', async () => {
    const clinic = await server.createClinic();
    const everyone = await insertPatients(
      work,
      clinic.id,
      [
        ...Array(1100).fill('Asha Kumar'),
        ...['Zoya Kumari', 'Kumar Zoya', 'Zoe Zoya Kumar', 'Kumari Zoya Kumar', 'Zoya Rao'],
        ...['Asha Zoya Kumar', 'Zoya Rajkumar'],
      ].map(name => ({...PERSON, name})),
    );
    expect(await search(clinic, 'kumar zo')).toHaveLength(6);
    for (const q of ['kumar zo', 'kumar asha zo', 'kumar asha', 'kumari zo', 'kumar qq']) {
      const ids = list => list.map(({id}) => id);
      expect(ids(await search(clinic, q)), q).toEqual(ids(searchOnDevice(everyone, q)));
    }
  });

  test('a first sync takes the 10,000 most recently active, and later ones only changes', async () => {
    const clinic = await server.createClinic();
    const [oldest] = await insertPatients(work, clinic.id, Array(10_002).fill(PERSON));
    const first = await clinic.desk.get('/patients/changes?limit=1');
    expect(first).toMatchObject({items: [{code: 'P-000003'}], revision: 3, nextCursor: '3'});
    await clinic.desk.patch(`/patients/${oldest.id}`, {name: 'Renamed'});
    expect(await clinic.desk.get('/patients/changes?since=10002')).toMatchObject({
      items: [{name: 'Renamed'}],
      nextCursor: null,
    });
  });
});

describe('changing', () => {
  test('an edit changes what finds the patient, and a new phone ends their sign-in', async () => {
    const clinic = await server.createClinic();
    const record = await clinic.addPatient({...PERSON, phone: '9822055501'});
    const patient = await clinic.linkPatient(record);
    const path = `/patients/${record.id}`;

    await clinic.desk.patch(path, {name: 'Asha Menon', phone: '098220-55501'});
    expect([await search(clinic, 'rao'), names(await search(clinic, 'menon'))]).toEqual([
      [],
      ['Asha Menon'],
    ]);
    expect(await patient.patch(path, {wantsNotices: false})).toMatchObject({wantsNotices: false});
    expect((await patient.call('patch', path, {body: {name: 'Mine'}})).status).toBe(403);

    await clinic.desk.patch(path, {phone: '9822055502'});
    expect((await patient.call('get', path)).status).toBe(401);
  });

  test('"Not asked" differs from "None known", and a stale form erases no allergy', async () => {
    const clinic = await server.createClinic();
    const patient = await clinic.addPatient();
    const change = body => clinic.desk.post(`/patients/${patient.id}/allergies`, body);

    expect(await change({add: [' ']})).toMatchObject({allergies: [], allergiesAsked: false});
    expect(await change({noneKnown: true})).toMatchObject({allergies: [], allergiesAsked: true});
    await Promise.all([change({add: ['Penicillin', ' penicillin']}), change({add: ['Egg']})]);
    expect((await change({noneKnown: true})).allergies.sort()).toEqual(['Egg', 'Penicillin']);
    expect((await change({remove: ['EGG']})).allergies).toEqual(['Penicillin']);
  });
});

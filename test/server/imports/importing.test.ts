import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {ageOn} from '../../../contract/rules/patients/age';
import {AMOXICILLIN, startConsulting} from '../../support/consulting';
import {importFile, postImport, waitForImport} from '../../support/importFile';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

const lines = (...rows) => rows.join('\n');
const find = async ({desk}, text) => (await desk.get(`/patients?q=${text}`)).items;
const crowd = count =>
  lines(
    'Reg No,Name,Sex,Age',
    ...Array.from({length: count}, (_, at) => `R${at},Person ${at},f,30`),
  );

const countPatients = async ({id}) => {
  const {rows} = await server.db.execute(
    sql`select count(*)::int from patients where clinic_id = ${id}`,
  );
  return rows[0].count;
};

test('a dry run saves nobody, and only an admin of the clinic reaches an import', async () => {
  const [clinic, other] = [await server.createClinic(), await server.createClinic()];
  const trial = await importFile(clinic.desk, 'patients', crowd(3), {dryRun: true});
  expect(trial).toMatchObject({status: 'done', created: 3, skipped: 0, problems: []});
  expect(await countPatients(clinic)).toBe(0);

  expect((await postImport(clinic.doctor, 'patients', crowd(3))).status).toBe(403);
  for (const person of [clinic.doctor, other.desk]) {
    expect((await person.call('GET', `/imports/${trial.id}`)).status).toBe(403);
    expect((await person.call('GET', `/imports/${trial.id}/failed-rows`)).status).toBe(403);
  }
});

test('unclear dates are never guessed', async () => {
  const clinic = await server.createClinic();
  expect(
    await postImport(clinic.desk, 'patients', 'Name,Sex,DOB\nAsha,f,03/04/1981'),
  ).toMatchObject({
    status: 400,
    body: {code: 'import_needs_date_order', field: 'dateOrder'},
  });
});

test('twins and namesakes stay, and a second import adds nobody, even after an edit', async () => {
  const clinic = await server.createClinic();
  const file = lines(
    'Card No,Name,Sex,DOB,Age,Phone,Village,Allergies,Date of death',
    '7,Luv Shah,m,2020-01-15,,9876543210,,,',
    '7,Kush Shah,m,2020-01-15,,9876543210,,,',
    '8,Baby of Sita,f,2024-02-20,,9876543211,,,',
    '9,Baby of Sita,f,2024-02-20,,9876543211,,,',
    ',Ram Kumar,m,,45,,Mohan,,',
    ',Ram Kumar,m,,45,,Sohan,,',
    '7,LUV SHAH,m,2020-01-15,,,,Sulfa,',
    '10,Hari Lal,m,1940-01-01,,,,,2021-05-01',
  );
  const first = await importFile(clinic.desk, 'patients', file);
  expect(first).toMatchObject({created: 6, skipped: 2, skippedAs: {repeated: 1, gone: 1}});
  const [luv] = await find(clinic, 'luv');
  expect(luv.allergies).toEqual(['Sulfa']);

  await clinic.desk.patch(`/patients/${luv.id}`, {name: 'Lav Shah'});
  expect(await importFile(clinic.desk, 'patients', file)).toMatchObject({created: 0, skipped: 8});

  const {items} = await clinic.desk.get(`/audit?entityId=${first.id}`);
  expect(items.map(({action}) => action).sort()).toEqual(['import.finished', 'import.started']);
});

test('someone registered at the desk gains the old number and allergy, and no second record', async () => {
  const clinic = await server.createClinic();
  const {id} = await clinic.addPatient({name: 'Asha Rao', phone: '9876543210'});
  const file = lines(
    'UHID,Name,Sex,DOB,Phone,Allergies',
    'K-1,Asha Rao,f,1990-04-12,9123456789,',
    'K-2,RAO ASHA,f,1990-04-12,9876543210,Penicillin',
  );
  expect(await importFile(clinic.desk, 'patients', file)).toMatchObject({created: 1, amended: 1});
  expect(await find(clinic, 'asha')).toContainEqual(
    expect.objectContaining({id, formerCodes: ['K-2'], allergies: ['Penicillin']}),
  );
});

test('a short file, which looks up only namesakes, finds the same people as a long one', async () => {
  const clinic = await server.createClinic();
  const register = name => clinic.addPatient({name, phone: null});
  const [kept, duplicate] = [await register('Meera Nair'), await register('Mira Nayar')];
  await clinic.desk.post('/merges', {keptId: kept.id, duplicateId: duplicate.id});
  await Promise.all(["Zoë Mary D'Souza", 'Kamla', 'Lal Lal', 'Tara Sen'].map(register));
  await importFile(clinic.desk, 'patients', 'UHID,Name,Sex,DOB\n07,Usha Rao,f,1960-01-01');
  const file = lines(
    'UHID,Name,Sex,DOB,Age',
    ',DSOUZA ZOE MARY,f,1990-04-12,',
    ',kamla,f,1990-04-12,',
    ',Lal Lal,f,1990-04-12,',
    ',Mira Nayar,f,1990-04-12,',
    `,Sen Tara,f,,${ageOn('1990-04-12', kept.createdAt.slice(0, 10)).count}`,
    '7,Usha Rao,f,1975-01-01,',
    ',Kamla,f,1970-04-12,',
  );
  const strangers = Array.from({length: 2000}, (_, at) => `,Person ${at},f,,30`);
  const preview = content => importFile(clinic.desk, 'patients', content, {dryRun: true});
  expect(await preview(file)).toMatchObject({created: 1, skippedAs: {known: 6}});
  expect(await preview(lines(file, ...strangers))).toMatchObject({skippedAs: {known: 6}});
});

test('failed rows come back as text in a file that imports once it is fixed', async () => {
  const clinic = await server.createClinic();
  const file = lines('Register', '', 'Name,Sex,Age', 'Asha,f,30', '=1+1,q,40');
  const {id, created, problems} = await importFile(clinic.desk, 'patients', file);
  expect({created, problems}).toMatchObject({
    created: 1,
    problems: [{row: 5, message: 'Sex “q”: Enter male, female or other.'}],
  });

  const toFix = (await clinic.desk.call('GET', `/imports/${id}/failed-rows`)).bytes.toString();
  expect(toFix).toContain(`other.","'=1+1","q","40"`);
  await importFile(clinic.desk, 'patients', toFix.replace('"q"', 'm'));
  expect((await find(clinic, '')).map(({name}) => name).sort()).toEqual(['=1+1', 'Asha']);
});

test('an import that stops halfway is seen as failed, and running it again completes it', async () => {
  const clinic = await server.createClinic();
  // The first batch is saved with the request. The job that would save the rest cannot.
  await server.db.execute(
    sql`alter table imports add constraint halt check (batches_saved < 2) not valid`,
  );
  const {body: started} = await postImport(clinic.desk, 'patients', crowd(1200));
  expect(started).toMatchObject({status: 'running', created: 500});
  expect((await postImport(clinic.desk, 'patients', crowd(1200))).status).toBe(409);

  await server.db.execute(sql`update imports set moved_at = now() - interval '1 minute'`);
  await server.db.execute(sql`alter table imports drop constraint halt`);
  expect(await waitForImport(clinic.desk, started)).toMatchObject({
    status: 'failed',
    problems: [{code: 'import_interrupted'}],
  });
  expect(await importFile(clinic.desk, 'patients', crowd(1200))).toMatchObject({
    status: 'done',
    created: 700,
    skipped: 500,
  });
  expect(await countPatients(clinic)).toBe(1200);
});

test('two imports of one file at once make each patient once', async () => {
  const clinic = await server.createClinic();
  await Promise.all([1, 2].map(() => importFile(clinic.desk, 'patients', crowd(20))));
  expect(await countPatients(clinic)).toBe(20);
});

test('brands arrive with their ingredients, once', async () => {
  const {desk, doctor} = await server.createClinic();
  const file = lines(
    'Brand name,Salt,Form,Strength,Duration,Retired',
    'Zymox 500,Amoxicillin,Capsule,500 mg,1 week,no',
    'Oldine,Ranitidine,Tablet,150 mg,,yes',
  );
  expect(await importFile(desk, 'medicines', file)).toMatchObject({created: 1, skipped: 1});
  expect(await importFile(desk, 'medicines', file)).toMatchObject({created: 0, skipped: 2});
  expect((await doctor.get('/medicines?source=clinic')).items).toMatchObject([
    {name: 'Zymox 500', defaultDays: 7, ingredients: [{name: 'amoxicillin', amount: 500}]},
  ]);
});

test('a new allergy for someone with prescriptions is handed back, to be added on their record', async () => {
  const {desk, patient, prescribe} = await startConsulting(await server.createClinic());
  await prescribe([AMOXICILLIN]);
  const file = lines('Name,Sex,DOB,Allergy details', `${patient.name},f,${patient.dob},Penicillin`);
  expect(await importFile(desk, 'patients', file)).toMatchObject({
    created: 0,
    problems: [{row: 2, code: 'import_allergy_missing', values: {code: patient.code}}],
  });
});

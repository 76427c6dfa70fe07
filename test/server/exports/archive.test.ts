import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {get} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {dateAt, shiftDate} from '../../../contract/rules/calendar';
import {unguardCell} from '../../../contract/rules/formulaGuard';
import {uploadForm} from '../../../dev/uploadForm';
import {insertPatients} from '../../../server/src/features/patients/insertPatients';
import {CETIRIZINE, PARACETAMOL} from '../../support/consulting';
import {samplePicture} from '../../support/fillClinic';
import {REPORT_PDF, startOrdering, upload} from '../../support/ordering';
import {exportOf, readArchive} from '../../support/readArchive';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

// Secrets, counters, search keys, notes for an undo, messages that expire, and imports under way.
const NOT_RECORDS =
  /^(centre_codes|desk_codes|display_links|idempotency_keys|invites|patient_claims|\w+_counters|patient_\w+_keys|medicine_lists|reversible_changes|notices|patient_texts|import\w+)$/;

const query = async statement => (await server.db.execute(statement)).rows;

const busyClinic = async () => {
  const clinic = await startOrdering(await server.createClinic());
  const {desk, doctor, lab, patient, visit} = clinic;
  const withDoctor = {patientId: patient.id, doctorId: doctor.id};
  await desk.post('/waitlist/checkin', withDoctor);
  await desk.post('/followups', {
    ...withDoctor,
    dueDate: shiftDate(dateAt(Date.now()), 10),
  });
  return {
    ...clinic,
    prescription: await doctor.post('/prescriptions', {
      visitId: visit.id,
      status: 'sent',
      items: [PARACETAMOL, CETIRIZINE],
    }),
    report: (await upload(lab, (await clinic.order()).id, {name: '../../x.pdf'})).body,
  };
};

/** A download that has stopped inside patients.csv, which is far larger than the sockets' buffers. */
const stallDownload = async () => {
  const clinic = await busyClinic();
  await insertPatients(
    {unscopedDb: server.db, at: new Date().toISOString()},
    clinic.id,
    Array.from({length: 1999}, () => ({
      name: 'Filler',
      sex: 'f',
      dob: '1990-01-01',
      address: randomBytes(8000).toString('base64'),
    })),
  );
  const headers = {authorization: `Bearer ${clinic.desk.token}`};
  const [response] = await once(get(`${server.url}/exports/clinic`, {headers}), 'response');
  await expect.poll(snapshots).toHaveLength(1);
  return {...clinic, response};
};

const snapshots = () =>
  query(sql`select pid from pg_stat_activity
    where datname = current_database() and xact_start is not null and query ~ '^(declare|fetch|close) .*batches'`);

test("holds the clinic's records and report files, and nothing of another clinic", async () => {
  const clinic = await busyClinic();
  const other = await busyClinic();
  await other.doctor.call('get', `/prescriptions/${clinic.prescription.id}`);
  const {files, rowsOf} = await exportOf(clinic);

  const patient = {patient_id: clinic.patient.id};
  expect(rowsOf('patients')).toMatchObject([
    {id: clinic.patient.id, dob: '1990-04-12', allergies_asked: 'true'},
  ]);
  for (const name of [
    'wait_entries',
    'visits',
    'prescriptions',
    'orders',
    'reports',
    'follow_ups',
  ]) {
    expect(rowsOf(name)).toMatchObject([patient]);
  }
  expect(rowsOf('prescription_items')).toMatchObject([
    {line: '1', name: PARACETAMOL.name, dose: PARACETAMOL.dose},
    {line: '2', medicine_id: CETIRIZINE.medicineId},
  ]);
  expect(rowsOf('centres')).toMatchObject([{id: clinic.lab.centreId, is_linked: 'true'}]);
  expect(String(files.get('vitals.csv'))).toMatch(/^\ufeffid,patient_id,.*\r\n$/);
  expect(rowsOf('reports')[0].file).toBe(`reports/${clinic.report.id}.pdf`);
  expect(files.get(rowsOf('reports')[0].file)).toEqual(REPORT_PDF);
  expect(rowsOf('audit_log').map(row => row.action)).toContain('prescription.refused');

  const everything = Buffer.concat([...files.values()]).toString();
  const secrets = await query(sql`
    select password_hash as text from users union select data_key from members
    union select token_hash from sessions union select link_key::text from wait_entries`);
  const foreign = [
    other.id,
    other.patient.id,
    other.doctor.id,
    other.doctor.userId,
    other.lab.centreId,
  ];
  expect(
    [...foreign, ...secrets.map(({text}) => text)].filter(
      text => text && everything.includes(text),
    ),
  ).toEqual([]);
});

test('every table of clinic records has its file', async () => {
  const {files} = await exportOf(await server.createClinic());
  const tables = await query(sql`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'clinic_id' and table_name <> 'centre_links'`);
  expect(tables.filter(({name}) => !NOT_RECORDS.test(name) && !files.has(`${name}.csv`))).toEqual(
    [],
  );
});

test("holds the clinic's logo, and of a signature only that it was set", async () => {
  const [clinic, other] = [await server.createClinic(), await server.createClinic()];
  const picture = await samplePicture();
  const add = (person, path) => person.post(path, uploadForm(picture, 'picture.jpg'));
  const logo = await add(clinic.desk, '/clinic/logo');
  const signature = await add(clinic.doctor, '/me/signature');
  await add(other.desk, '/clinic/logo');
  const {files, rowsOf} = await exportOf(clinic);

  const file = `logos/${logo.id}.jpg`;
  expect(rowsOf('pictures')).toEqual([
    {id: logo.id, doctor_id: '', created_at: expect.any(String), file},
    {id: signature.id, doctor_id: clinic.doctor.id, created_at: expect.any(String), file: ''},
  ]);
  expect([...files.keys()].filter(name => !name.endsWith('.csv'))).toEqual([file]);
  const {jpeg} = await clinic.desk.get(`/pictures/${logo.id}`);
  expect(files.get(file).toString('base64')).toBe(jpeg);
});

test('a cell that starts like a formula stays text, and can be read back', async () => {
  const clinic = await server.createClinic();
  const names = ['=1+1', '+Asha', '-Asha', '@Asha, "A"', "'=1+1"];
  for (const name of names) {
    await clinic.addPatient({name, allergies: ['=egg', 'nuts; dust']});
  }
  const rows = (await exportOf(clinic)).rowsOf('patients');
  expect(rows.map(row => row.name)).toEqual(names.map(name => `'${name}`));
  expect(rows.map(row => unguardCell(row.name))).toEqual(names);
  expect(rows[0].allergies).toBe("'=egg\nnuts; dust");
});

test('is for admins, and is logged with each prescription and report in it', async () => {
  const clinic = await busyClinic();
  const latest = async filter => (await clinic.desk.get(`/audit?${filter}`)).items[0];
  for (const person of [clinic.doctor, clinic.lab]) {
    expect((await person.call('get', '/exports/clinic')).status).toBe(403);
  }
  await exportOf(clinic);

  const memberId = clinic.desk.id;
  expect(await latest('')).toMatchObject({action: 'clinic.exported', memberId});
  for (const subject of ['prescription', 'report']) {
    expect(await latest(`entityId=${clinic[subject].id}`)).toMatchObject({
      action: `${subject}.exportedWithClinic`,
      memberId,
    });
  }
});

test('is one snapshot, while the clinic keeps working', async () => {
  const {addPatient, desk, doctor, visit, response} = await stallDownload();
  await doctor.post('/visits', {patientId: (await addPatient({name: 'Latecomer'})).id});
  expect((await desk.call('get', '/exports/clinic')).body.code).toBe('export_running');

  const {files, rowsOf} = await readArchive(await buffer(response));
  expect(String(files.get('patients.csv')).match(/,P-\d+,/g)).toHaveLength(2000);
  expect(rowsOf('visits')).toMatchObject([{id: visit.id}]);
});

test('a dropped download frees its connection and can be started again', async () => {
  const {desk, response} = await stallDownload();
  response.destroy();

  await expect.poll(snapshots).toEqual([]);
  await expect.poll(async () => (await desk.call('head', '/exports/clinic')).status).toBe(200);
  await expect.poll(snapshots).toEqual([]);
});

test('a failure midway cuts the download instead of ending it', async () => {
  const {response} = await stallDownload();
  const [{pid}] = await snapshots();
  await query(sql`select pg_terminate_backend(${pid})`);

  await expect(buffer(response)).rejects.toThrow('aborted');
});

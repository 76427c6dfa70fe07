import {hash, randomBytes, randomUUID} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import {eq} from 'drizzle-orm';
import {pino} from 'pino';
import {afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test} from 'vitest';

import {dropDatabase} from '../../../dev/database';
import {uploadForm} from '../../../dev/uploadForm';
import {SWEEPS} from '../../../server/src/features/features';
import {reports} from '../../../server/src/features/reports/tables';
import {connect} from '../../../server/src/shared/database/connect';
import {clearOrphans} from '../../../server/src/shared/files/clearOrphans';
import {moveFiles} from '../../../server/src/shared/files/moveFiles';
import {stageFile} from '../../../server/src/shared/files/stageFile';
import {streamFile} from '../../../server/src/shared/files/streamFile';
import {externalFiles, fileChunks, pendingFiles} from '../../../server/src/shared/files/tables';
import {takeBackup} from '../../support/backups';
import {prepareBuiltServers} from '../../support/builtServers';
import {createClinic} from '../../support/createClinic';
import {openBucket} from '../../support/openBucket';
import {auditEntriesOf, startOrdering, upload} from '../../support/ordering';
import {exportOf} from '../../support/readArchive';
import {serverForFile} from '../../support/serverForFile';
import {realClock} from '../../support/setClock';
import {createEmptyDatabase} from '../../support/testDatabases';

const MIB = 1024 ** 2;

const bucket = await openBucket();
afterAll(bucket.close);
const fileStore = bucket.createStore();
const logged = [];
const logger = pino({level: 'warn'}, {write: line => logged.push(JSON.parse(line).msg)});

// Two servers of one database: the first keeps files in PostgreSQL, the second in the bucket.
const plain = await serverForFile({dependencies: {logger}});
const withStore = await serverForFile({
  settings: {DATABASE_URL: plain.databaseUrl},
  dependencies: {fileStore, logger},
});
const {db, services} = withStore;

beforeEach(() => {
  Object.assign(bucket, {intercept: null, requests: []});
  logged.length = 0;
});

const pdfOfSize = size =>
  Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(size - 16), Buffer.from('\n%%EOF\n')]);

const openClinic = async server => startOrdering(await server.createClinic());

const addReport = async ({lab, order}, size = 2000) => {
  const bytes = pdfOfSize(size);
  const {status, body} = await upload(lab, (await order()).id, {bytes});
  expect(status).toBe(201);
  const [row] = await db.select().from(reports).where(eq(reports.id, body.id));
  return {...row, ...body, bytes};
};

const opensWhole = async (reader, {fileUrl, bytes}) =>
  (await reader.call('get', fileUrl)).bytes.equals(bytes);

const placesOf = async ({fileId}) => [
  ...((await db.$count(fileChunks, eq(fileChunks.fileId, fileId))) ? ['postgres'] : []),
  ...((await db.$count(externalFiles, eq(externalFiles.fileId, fileId))) ? ['store'] : []),
];

const alterReadsOf = ({fileId}) => {
  bucket.intercept = async (request, pass) => {
    const answer = await pass(request);
    const isAltered = request.method === 'GET' && request.url.endsWith(fileId);
    return isAltered ? {...answer, body: answer.body.map(byte => 255 - byte)} : answer;
  };
};

describe.each([
  ['postgres', plain],
  ['store', withStore],
])('files in %s', (place, server) => {
  test('come back whole at every size, alone, in the archive and in FHIR', async () => {
    const clinic = await openClinic(server);
    const added = [];
    for (const size of [20, MIB, 2 * MIB + 1]) {
      added.push(await addReport(clinic, size));
    }
    const {files} = await exportOf(clinic);
    const {entry} = await clinic.desk.get(`/exports/patients/${clinic.patient.id}`);

    for (const report of added) {
      const {presentedForm} = entry.find(({resource}) => resource.id === report.id).resource;
      expect(await placesOf(report)).toEqual([place]);
      expect(await opensWhole(clinic.doctor, report)).toBe(true);
      expect((await clinic.doctor.get(`/reports/${report.id}`)).seenByDoctor).toBe(true);
      expect(files.get(`reports/${report.id}.pdf`).equals(report.bytes)).toBe(true);
      expect(Buffer.from(presentedForm[0].data, 'base64').equals(report.bytes)).toBe(true);
    }
  });

  test('take a paper report of 20 MB once, though it is sent twice', async () => {
    const {desk, patient} = await openClinic(server);
    const bytes = pdfOfSize(20 * MIB);
    const request = {
      body: uploadForm(bytes, 'scan.pdf', {patientId: patient.id, title: 'Scan'}),
      headers: {'idempotency-key': randomUUID()},
    };
    const {body: report} = await desk.call('post', '/reports', request);
    bucket.requests = [];

    expect((await desk.call('post', '/reports', request)).body).toEqual(report);
    expect(bucket.requests).toEqual([]);
    expect(await opensWhole(desk, {...report, bytes})).toBe(true);
  });
});

describe('a sick store', () => {
  test.each([
    ['fails', () => ({status: 500})],
    ['refuses', () => ({status: 403})],
    ['drops the connection', () => Promise.reject(new Error('cut'))],
    ['redirects', () => ({status: 307, headers: {location: '/elsewhere'}})],
  ])('that %s gives 503 and changes nothing', async (_case, intercept) => {
    const clinic = await openClinic(withStore);
    const {doctor, lab, order} = clinic;
    const report = await addReport(clinic);
    const entries = await auditEntriesOf(withStore, report.id);
    const {id} = await order();
    const headers = {'idempotency-key': randomUUID()};
    bucket.intercept = intercept;

    expect((await upload(lab, id, {headers})).status).toBe(503);
    expect((await doctor.call('get', report.fileUrl)).status).toBe(503);
    expect(await auditEntriesOf(withStore, report.id)).toEqual(entries);
    expect((await lab.get(`/orders/${id}`)).status).toBe('ordered');
    expect(bucket.requests.map(({url}) => url)).not.toContain('/elsewhere');
    expect(logged).toContain('file store failed');

    bucket.intercept = null;
    expect((await upload(lab, id, {headers})).status).toBe(201);
  });

  test('that answers 200 and keeps nothing takes no report', async () => {
    const {lab, order} = await openClinic(withStore);
    bucket.intercept = () => ({status: 200});
    expect((await upload(lab, (await order()).id)).status).toBe(503);
  });

  test('that stalls holds no connection or lock, and a download that has begun is cut', async () => {
    const clinic = await openClinic(withStore);
    const {doctor, desk, lab, order, patient} = clinic;
    const report = await addReport(clinic);
    const {id} = await order();
    const {held, release} = bucket.holdAnswers();
    const replies = Promise.allSettled([
      upload(lab, id),
      doctor.call('get', report.fileUrl),
      desk.call('get', '/exports/clinic'),
      desk.call('get', `/exports/patients/${patient.id}`),
    ]);

    await expect.poll(() => held.length).toBe(4);
    await expect.poll(() => services.pool.totalCount - services.pool.idleCount).toBe(0);
    release({status: 503});
    const outcomes = (await replies).map(({value}) => value?.status ?? 'cut');
    expect(outcomes).toEqual([503, 503, 'cut', 'cut']);
  });

  test('is given up on after its time limit, or for wrong keys', async () => {
    const bytes = randomBytes(10);
    const file = {fileId: randomUUID(), fileSize: 10, sha256: hash('sha256', bytes)};
    const stranger = bucket.createStore({secretAccessKey: 'wrong'});
    await expect(stranger.put(file, bytes)).rejects.toMatchObject({code: 403});

    bucket.intercept = () => new Promise(() => {});
    const impatient = bucket.createStore({timeoutMs: 50});
    await expect(impatient.put(file, bytes)).rejects.toMatchObject({code: 'ABORT_ERR'});
    await expect(impatient.read(file, 0)).rejects.toMatchObject({code: 'ABORT_ERR'});
  });

  test('never gets an altered or lost file taken for the report', async () => {
    const clinic = await openClinic(withStore);
    const {doctor} = clinic;
    const report = await addReport(clinic, MIB + 1);

    alterReadsOf(report);
    await expect(doctor.call('get', report.fileUrl)).rejects.toThrow();
    bucket.intercept = () => ({status: 404});
    expect((await doctor.call('get', report.fileUrl)).status).toBe(500);
    expect((await doctor.get(`/reports/${report.id}`)).seenByDoctor).toBe(false);
    expect(logged.filter(line => line === 'file damaged')).toHaveLength(2);
  });

  test('that has lost or altered files still gives exports, which name what they lack', async () => {
    const clinic = await openClinic(withStore);
    const [lost, altered] = [await addReport(clinic), await addReport(clinic, MIB + 1)];
    const sound = await addReport(clinic);
    alterReadsOf(altered);
    const alter = bucket.intercept;
    bucket.intercept = (request, pass) =>
      request.url.endsWith(lost.fileId) ? {status: 404} : alter(request, pass);
    const pathOf = ({id}) => `reports/${id}.pdf`;

    const {files, rowsOf} = await exportOf(clinic);
    const {entry} = await clinic.desk.get(`/exports/patients/${clinic.patient.id}`);
    expect(files.get(pathOf(sound)).equals(sound.bytes)).toBe(true);
    expect(rowsOf('missing_files')).toHaveLength(2);
    for (const report of [lost, altered]) {
      const [form] = entry.find(({resource}) => resource.id === report.id).resource.presentedForm;
      expect(files.has(pathOf(report))).toBe(false);
      expect(rowsOf('missing_files')).toContainEqual({file: pathOf(report)});
      expect([form.data, form.extension[0].valueCode]).toEqual([undefined, 'error']);
    }
  });
});

describe('orphans', () => {
  const nextDay = {...services, clock: () => new Date(Date.now() + 24 * 3_600_000)};

  test('go once overdue, and can no longer be claimed even if the store kept them', async () => {
    const clinic = await openClinic(withStore);
    const report = await addReport(clinic);
    const claim = await stageFile(services, randomBytes(10));
    const orphan = {fileId: bucket.requests.at(-1).url.split('/').at(-1), fileSize: 10};
    expect(SWEEPS).toContain(clearOrphans);

    await clearOrphans(services);
    expect(await fileStore.read(orphan, 0)).toHaveLength(10);

    bucket.intercept = () => ({status: 403});
    await expect(clearOrphans(nextDay)).rejects.toMatchObject({code: 403});
    await expect(services.inTransaction(claim)).rejects.toMatchObject({status: 503});

    bucket.intercept = null;
    await clearOrphans(nextDay);
    expect(await fileStore.read(orphan, 0)).toBeNull();
    expect(await db.$count(pendingFiles)).toBe(0);
    expect(await opensWhole(clinic.doctor, report)).toBe(true);
  });

  test('of a restored backup stay, since newer data may hold their reports', async () => {
    const clinic = await openClinic(withStore);
    const claim = await stageFile(services, randomBytes(10));
    const restoreInto = await takeBackup(plain.databaseUrl);
    const duringBackup = await services.inTransaction(claim);
    const afterBackup = await addReport(clinic);

    const url = await createEmptyDatabase();
    const restored = connect(url, 2);
    onTestFinished(() => restored.pool.end().then(() => dropDatabase(url)));
    await restoreInto(url);
    await clearOrphans({...nextDay, unscopedDb: restored.db});

    expect(logged).toContain('possible orphan kept');
    expect(await restored.db.$count(pendingFiles)).toBe(0);
    expect(await buffer(streamFile(services, duringBackup))).toHaveLength(10);
    expect(await opensWhole(clinic.doctor, afterBackup)).toBe(true);
  });
});

describe('moving', () => {
  test('leaves a file whose copy differs, and goes on with the rest', async () => {
    const clinic = await openClinic(plain);
    const [altered, sound] = [await addReport(clinic), await addReport(clinic)];
    alterReadsOf(altered);

    expect(await moveFiles(services, 'store')).toMatchObject({damaged: 1});
    expect([await placesOf(altered), await placesOf(sound)]).toEqual([['postgres'], ['store']]);
    expect(await opensWhole(clinic.doctor, altered)).toBe(true);
    // This server has not been given the store's settings yet.
    expect((await clinic.doctor.call('get', sound.fileUrl)).status).toBe(503);
  });

  test('works either way in the middle of a download, with two runs at once', async () => {
    const report = await addReport(await openClinic(plain), 2 * MIB);
    for (const to of ['store', 'postgres']) {
      const download = streamFile(services, report);
      const {value: first} = await download.next();
      const runs = await Promise.all([moveFiles(services, to), moveFiles(services, to)]);

      expect(runs).toMatchObject([{damaged: 0}, {damaged: 0}]);
      expect(await placesOf(report)).toEqual([to]);
      expect(Buffer.concat([first, await buffer(download)]).equals(report.bytes)).toBe(true);
    }
    expect((await buffer(streamFile(plain.services, report))).equals(report.bytes)).toBe(true);
  });
});

describe('the production build', {timeout: 240_000}, () => {
  // A real store refuses a signature that was made on the tests' clock.
  const storeSettings = {...bucket.settings, NODE_OPTIONS: ''};
  let built;
  beforeAll(async () => {
    built = await prepareBuiltServers();
    return built.cleanUp;
  }, 240_000);

  test('moves every file while serving, though its command is killed and its store fails', async () => {
    const clinic = await openClinic(plain);
    const doctor = withStore.as(clinic.doctor.token);
    const report = await addReport(clinic);
    const settings = {...built.settings, ...storeSettings, DATABASE_URL: plain.databaseUrl};
    const move = () => built.run('moveFilesCommand.js', ['--to', 'store'], settings);

    const {held, release} = bucket.holdAnswers();
    const killed = move();
    await expect.poll(() => held.length, {timeout: 120_000}).toBeGreaterThan(0);
    killed.child.kill('SIGKILL');
    await killed.exited;
    release({status: 500});
    const failed = move();
    expect([await failed.exited, failed.lines.join()]).toEqual([
      1,
      expect.stringContaining('run this again'),
    ]);
    expect(await opensWhole(doctor, report)).toBe(true);

    bucket.intercept = null;
    const resumed = move();
    expect([await resumed.exited, resumed.lines.join()]).toEqual([
      0,
      expect.stringMatching(/moved and verified: [1-9]/),
    ]);
    expect(await db.$count(fileChunks)).toBe(0);
    expect(await opensWhole(doctor, report)).toBe(true);
  });

  test('keeps no report of an upload that it died in, and will not start without its store', async () => {
    const {url, child} = await built.start(storeSettings);
    const own = connect(built.settings.DATABASE_URL, 2);
    onTestFinished(() => own.pool.end());
    const clinic = await startOrdering(
      await createClinic({db: own.db, clock: realClock, publicUrl: url}),
    );
    expect(await opensWhole(clinic.doctor, await addReport(clinic))).toBe(true);

    bucket.intercept = async (request, pass) => {
      const answer = await pass(request);
      child.kill('SIGKILL');
      return answer;
    };
    await expect(upload(clinic.lab, (await clinic.order()).id)).rejects.toThrow();
    const counts = [reports, externalFiles, pendingFiles].map(table => own.db.$count(table));
    expect(await Promise.all(counts)).toEqual([1, 1, 1]);

    await expect(built.start()).rejects.toThrow('Set FILE_STORE_URL');
  });
});

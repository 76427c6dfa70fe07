import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {get, request} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {afterAll, expect, test} from 'vitest';

import {reportFile} from '../../../bench/data/reportFile';
import {MAX_REPORT_BYTES} from '../../../contract/schemas/reports';
import {createApiClient} from '../../../dev/apiClient';
import {uploadForm} from '../../../dev/uploadForm';
import {prepareBuiltServers} from '../../support/builtServers';
import {openDatabaseProxy} from '../../support/openDatabaseProxy';

const POOL_SIZE = 8;

const built = await prepareBuiltServers();
const proxy = await openDatabaseProxy(built.settings.DATABASE_URL);
const [server, second] = await Promise.all([
  built.start({DATABASE_POOL_SIZE: String(POOL_SIZE)}),
  built.start({DATABASE_POOL_SIZE: '2', DATABASE_URL: proxy.url}),
]);
afterAll(() => built.cleanUp().finally(proxy.close));

/** Gives a function that sends one and the same check-in to a server. */
const prepareCheckIn = async ({desk, doctor, addPatient}) => {
  const body = {patientId: (await addPatient()).id, doctorId: doctor.id};
  const headers = {'idempotency-key': randomUUID()};
  return ({url} = server) =>
    createApiClient(url, desk.token).call('POST', '/waitlist/checkin', {body, headers});
};

const lockQueue = async ({id, doctor}) => {
  const client = await built.pool.connect();
  const name = `queue:${id}:${doctor.id}`;
  await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [name]);
  const waiting =
    'select from pg_stat_activity where pg_backend_pid() = any(pg_blocking_pids(pid))';
  return {
    countWaiting: async () => (await client.query(waiting)).rowCount,
    release: () => client.query('select pg_advisory_unlock_all()').then(() => client.release()),
  };
};

const attachReport = async ({desk, addPatient}) => {
  const fields = {patientId: (await addPatient()).id, title: 'CT'};
  const body = uploadForm(reportFile(MAX_REPORT_BYTES), 'scan.pdf', fields);
  return (await desk.call('POST', '/reports', {body})).status;
};

test.concurrent(
  'a server that freezes inside a write loses its locks, and the write is made once',
  async own => {
    const clinic = await server.createClinic();
    const [frozenCheckIn, nextCheckIn] = [
      await prepareCheckIn(clinic),
      await prepareCheckIn(clinic),
    ];
    const lock = await lockQueue(clinic);
    const unanswered = frozenCheckIn(second);
    await own.expect.poll(lock.countWaiting).toBe(1);
    second.child.kill('SIGSTOP');
    await lock.release();

    let reply;
    do {
      reply = await nextCheckIn();
    } while (reply.status === 503);
    own.expect(reply).toMatchObject({status: 201, body: {token: 1}});

    second.child.kill('SIGCONT');
    own.expect((await unanswered).status).toBe(503);
    own.expect(await frozenCheckIn(second)).toMatchObject({status: 201, body: {token: 2}});
  },
);

test.concurrent(
  'writes stuck on a lock take at most half the pool, and are told to try again',
  async own => {
    const [clinic, other] = [await server.createClinic(), await server.createClinic()];
    const [checkIn, otherCheckIn] = [await prepareCheckIn(clinic), await prepareCheckIn(other)];
    const lock = await lockQueue(clinic);
    const retries = Array.from({length: 3 * POOL_SIZE}, () => checkIn());
    await own.expect.poll(lock.countWaiting).toBeGreaterThan(1);

    own.expect((await otherCheckIn()).status).toBe(201);
    own.expect(await lock.countWaiting()).toBeLessThanOrEqual(POOL_SIZE / 2);
    const {status, headers} = await Promise.race(retries);
    own.expect([status, headers.get('retry-after')]).toEqual([503, '2']);

    await lock.release();
    await Promise.all(retries);
    own.expect(await checkIn()).toMatchObject({status: 201, body: {token: 1}});
  },
);

test("one clinic's stalled uploads leave room for another's", async ({onTestFinished}) => {
  const [{desk}, other] = [await server.createClinic(), await server.createClinic()];
  const headers = {
    authorization: `Bearer ${desk.token}`,
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': MAX_REPORT_BYTES,
  };
  const stalled = Array.from({length: 24}, () =>
    request(`${server.url}/reports`, {method: 'POST', headers}).on('error', () => {}),
  );
  onTestFinished(() => stalled.forEach(each => each.destroy()));
  stalled.forEach(each => each.flushHeaders());

  const [refusal] = await Promise.any(stalled.map(each => once(each, 'response')));
  expect([refusal.statusCode, refusal.headers['retry-after']]).toEqual([503, '2']);
  expect(await attachReport(other)).toBe(201);
});

test('a stalled archive gives way to a waiting clinic, and refusals spend no quota', async () => {
  const [clinic, other] = [await second.createClinic(), await second.createClinic()];
  const download = async ({desk}) => (await desk.call('GET', '/exports/clinic')).status;
  await attachReport(clinic);
  const headers = {authorization: `Bearer ${clinic.desk.token}`};
  const [stalled] = await once(get(`${second.url}/exports/clinic`, {headers}), 'response');
  for (let tries = 0; tries < 12; tries++) {
    expect(await download(clinic)).toBe(409);
  }

  expect(await download(other)).toBe(200);
  await expect(buffer(stalled)).rejects.toThrow('aborted');
  expect(await download(clinic)).toBe(200);
});

test('/readyz answers while PostgreSQL is frozen, and requests get 503 while it is down', async () => {
  const {desk} = await second.createClinic();
  const statusOf = async path => (await desk.call('GET', path)).status;

  proxy.freezeAt = /./;
  expect([await statusOf('/readyz'), await statusOf('/healthz')]).toEqual([503, 200]);
  Object.assign(proxy, {isDown: true, freezeAt: null}).cut();
  expect(await statusOf('/queue')).toBe(503);

  proxy.isDown = false;
  await expect.poll(() => statusOf('/readyz')).toBe(200);
  expect(await statusOf('/queue')).toBe(200);
  expect(second.lines.filter(line => line.includes('request failed'))).toEqual([]);
});

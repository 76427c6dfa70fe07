import {json} from 'node:stream/consumers';
import {afterAll, expect, onTestFinished, test} from 'vitest';

import {IMPORT_ANSWER_LIMIT_MS} from '../../../contract/schemas/imports';
import {uploadForm} from '../../../dev/uploadForm';
import {ROUTES} from '../../../server/src/features/features';
import {prepareBuiltServers} from '../../support/builtServers';
import {hasNginx, NGINX_SAMPLE, startNginx} from '../../support/startNginx';

const built = await prepareBuiltServers();
afterAll(built.cleanUp);
const server = await built.start();

const GUESS_PATH = '/auth/invite/preview';
const guessFrom = address => ({
  method: 'POST',
  body: JSON.stringify({token: 'a guess'}),
  headers: {'x-forwarded-for': address},
});

const takeRateCounts = async () => (await built.pool.query('delete from rate_limits')).rowCount;

test('the server will not start with a public address that lacks TLS', async () => {
  const settings = {...built.settings, PUBLIC_URL: 'http://clinic.example.com'};
  const {exited, lines} = built.run('main.js', [], settings);
  expect(await exited).toBe(1);
  expect(lines.join()).toContain('PUBLIC_URL: use https://');
});

test('by default each client of a proxy has its own limit, and cannot choose another', async () => {
  for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.2']) {
    await fetch(server.url + GUESS_PATH, guessFrom(address));
  }
  expect(await takeRateCounts()).toBe(2);
});

test('the nginx sample outwaits an import and takes the largest upload', () => {
  const [, seconds] = /proxy_read_timeout (\d+)s;/.exec(NGINX_SAMPLE);
  const [, megabytes] = /client_max_body_size (\d+)m;/.exec(NGINX_SAMPLE);
  expect(seconds * 1000).toBeGreaterThan(IMPORT_ANSWER_LIMIT_MS);
  expect(megabytes * 1024 ** 2).toBeGreaterThan(
    Math.max(...ROUTES.map(({upload}) => upload?.maxBytes ?? 0)),
  );
});

test('nginx runs the sample: events, uploads and addresses pass, and its logs hold no secret', async ({
  skip,
}) => {
  skip(!hasNginx, 'nginx or openssl is not installed');
  const nginx = await startNginx(server.url);
  onTestFinished(nginx.stop);
  const statusOf = async (...request) => (await nginx.send(...request)).resume().statusCode;
  await expect.poll(() => statusOf('/readyz')).toBe(200);
  const clinic = await server.createClinic();
  const headers = {authorization: `Bearer ${clinic.desk.token}`};

  let events = '';
  const stream = (await nginx.send('/events', {headers})).on('data', bytes => (events += bytes));
  const {id} = await clinic.addPatient();
  await expect.poll(() => events).toContain(id);
  stream.destroy();

  // Past nginx's own limit of 1 MB, and so refused by Turnwell, for its content.
  const form = new Response(uploadForm(Buffer.alloc(5e6), 'scan', {patientId: id, title: 'Scan'}));
  const upload = await nginx.send('/reports', {
    method: 'POST',
    headers: {...headers, ...Object.fromEntries(form.headers)},
    body: Buffer.from(await form.arrayBuffer()),
  });
  expect([upload.statusCode, await json(upload)]).toMatchObject([415, {code: expect.any(String)}]);

  await takeRateCounts();
  await statusOf(GUESS_PATH, guessFrom('192.0.2.1'));
  await statusOf(GUESS_PATH, guessFrom('192.0.2.2'));
  expect(await takeRateCounts()).toBe(1);

  server.child.kill('SIGKILL');
  await server.exited;
  const paths = ['/patients?q=', '/app/reset?token=', '/app/t/', '/tokens/', '/displays/'];
  for (const path of paths) {
    expect(await statusOf(`${path}Zorawar`)).toBe(502);
  }
  await expect
    .poll(async () => (await nginx.readLogs()).match(/GET 502/g))
    .toHaveLength(paths.length);
  expect(await nginx.readLogs()).not.toContain('Zorawar');
});

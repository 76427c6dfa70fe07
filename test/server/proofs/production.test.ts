import {once} from 'node:events';
import {mkdir, mkdtemp, readdir, rm} from 'node:fs/promises';
import {request} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {URI} from 'otpauth';
import {afterAll, expect, test} from 'vitest';

import {createApiClient} from '../../../dev/apiClient';
import manifest from '../../../package.json';
import {buildServer} from '../../../scripts/buildServer';
import serverManifest from '../../../server/package.json';
import {ROUTES} from '../../../server/src/features/features';
import {prepareBuiltServers} from '../../support/builtServers';
import {addCase, fillClinic} from '../../support/fillClinic';
import {openEvents} from '../../support/openEvents';
import {sampleRequest, sendRequest} from '../../support/sampleRequests';
import {createEmptyDatabase} from '../../support/testDatabases';

// Outside the checkout, it has only the packages that the build copies.
const folder = await mkdtemp(join(tmpdir(), 'turnwell-'));
afterAll(() => rm(folder, {recursive: true}));
const [sources] = await Promise.all([buildServer(folder), mkdir(join(folder, 'web'))]);
const built = await prepareBuiltServers({folder, createDatabase: createEmptyDatabase});
afterAll(built.cleanUp);

// Both meet an empty database at once.
const [first, second] = await Promise.all([built.start(), built.start()]);

test('the build holds only the server, the contract and their packages', async () => {
  const packages = await readdir(join(folder, 'node_modules'));
  const forDevelopment = Object.keys(manifest.devDependencies).filter(
    name => !serverManifest.dependencies[name],
  );

  expect(sources.filter(source => !/^(server|contract|node_modules)\//.test(source))).toEqual([]);
  expect(
    packages.filter(name => name.startsWith('react') || forDevelopment.includes(name)),
  ).toEqual([]);
  expect((await fetch(`${first.url}/dev/messages`)).status).toBe(404);
});

test('it names each setting that is missing', async () => {
  const {exited, lines} = built.run('main.js', [], {PORT: 'eighty'});
  expect(await exited).toBe(1);
  expect(JSON.parse(lines.join()).msg).toMatch(
    /DATABASE_URL.*PORT.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM/,
  );
});

test('its defaults are safe: closed sign-up, no other origin, nothing cached or framed', async () => {
  const owner = {
    name: 'A',
    timezone: 'Asia/Kolkata',
    country: 'IN',
    ownerEmail: 'a@example.com',
    ownerRole: 'doctor',
  };
  const {status, headers} = await createApiClient(second.url).call('POST', '/clinics', {
    body: owner,
    headers: {origin: 'https://other.example.com'},
  });

  expect(status).toBe(403);
  expect(headers.has('access-control-allow-origin')).toBe(false);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  });
});

test('events and sign-in limits hold across two servers', async () => {
  const clinic = await first.createClinic();
  const stream = await openEvents(second.url, clinic.doctor.token);
  const {id} = await clinic.addPatient();
  await expect.poll(() => stream.events).toContainEqual({type: 'patient.changed', id});

  const guess = ({url}) =>
    createApiClient(url).call('POST', '/auth/login', {
      body: {email: clinic.doctor.email, password: 'a wrong guess'},
    });
  await expect.poll(async () => (await guess(first)).status, {interval: 1}).toBe(429);
  expect((await guess(second)).status).toBe(429);
});

test("the operator's command resets the last admin's two-step sign-in, and the log shows it", async () => {
  const {desk} = await first.createClinic();
  const {email, password} = desk;
  const {uri} = await desk.post('/me/totp', {password});
  const timestamp = Date.parse((await fetch(`${first.url}/healthz`)).headers.get('x-server-time'));
  await desk.post('/me/totp/confirm', {code: URI.parse(uri).generate({timestamp})});
  const reset = () => built.run('resetTwoStepCommand.js', ['--email', email]).exited;
  expect([await reset(), await reset()]).toEqual([0, 1]);

  const {token} = await createApiClient(first.url).post('/auth/login', {email, password});
  const {items} = await createApiClient(first.url, token).get(`/audit?entityId=${desk.id}`);
  expect(items).toContainEqual(
    expect.objectContaining({action: 'member.two_step_reset', userId: null}),
  );
});

test("the operator's command starts a clinic, and a full run's log holds no patient data or secret", async () => {
  const command = built.run(
    'createClinicCommand.js',
    '--name Hillside --timezone Asia/Kolkata --country IN --ownerEmail owner@example.com --ownerRole doctor'.split(
      ' ',
    ),
  );
  expect(await command.exited).toBe(0);
  const invite = {
    token: command.lines.join().split('#token=')[1],
    displayName: 'Dr Hill',
    password: 'correct horse battery',
  };
  const session = await createApiClient(first.url).post('/auth/invite/accept', invite);
  expect(session.member).toMatchObject({role: 'doctor', isAdmin: true, placeName: 'Hillside'});

  const clinic = await first.createClinic();
  const ids = await fillClinic(clinic, await addCase(clinic, 'Zorawar'));
  const [{linkKey}] = (await clinic.desk.get('/queue')).items;
  await clinic.desk.get(`/tokens/${linkKey}`);
  await clinic.desk.get('/patients?q=Zorawar');
  for (const route of ROUTES.filter(
    ({method, reply}) => method === 'get' && reply !== 'text/event-stream',
  )) {
    expect(
      (await sendRequest(clinic.desk, route, sampleRequest(route, ids))).status,
      route.path,
    ).toBeLessThan(500);
  }
  await expect
    .poll(() => clinic.desk.get(`/imports/${ids.import}`))
    .toMatchObject({status: 'done', created: 1});

  // PostgreSQL's own error quotes the row. A view whose audit entry cannot be written fails too.
  await built.pool.query('alter table audit_log add constraint broken check (false) not valid');
  const failures = [
    await clinic.desk.call('POST', `/patients/${ids.patient}/allergies`, {
      body: {add: ['Zorawar nuts']},
    }),
    await clinic.desk.call('GET', `/prescriptions/${ids.prescription}`),
  ];
  await built.pool.query('alter table audit_log drop constraint broken');
  expect(failures.map(({body}) => body.code)).toEqual(['server_fault', 'server_fault']);

  const log = () => [...first.lines, ...second.lines];
  await expect
    .poll(() => log().map(line => JSON.parse(line).msg))
    .toEqual(expect.arrayContaining(['request', 'request failed', 'job failed']));
  for (const secret of [
    'Zorawar',
    '9822054321',
    '1990-04-12',
    'Paracetamol',
    '@example.com',
    ids.patient,
    linkKey,
    invite.token,
    invite.password,
    session.token,
    clinic.desk.token,
  ]) {
    expect(log().filter(line => line.includes(secret))).toEqual([]);
  }
});

test('on SIGTERM it finishes the request in progress, closes its streams and exits cleanly', async () => {
  const {desk} = await second.createClinic();
  const stream = await openEvents(second.url, desk.token);
  const slow = request(`${second.url}/patients`, {
    method: 'POST',
    headers: {authorization: `Bearer ${desk.token}`, expect: '100-continue'},
  });
  await once(slow, 'continue');

  second.child.kill('SIGTERM');
  await expect.poll(() => stream.isClosed).toBe(true);
  const [response] = await once(
    slow.end(JSON.stringify({name: 'Late', sex: 'f', ageYears: 30})),
    'response',
  );
  response.resume();

  expect([response.statusCode, await second.exited]).toEqual([201, 0]);
  expect((await fetch(`${first.url}/readyz`)).status).toBe(200);
});

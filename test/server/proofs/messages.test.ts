import {afterAll, expect, onTestFinished, test} from 'vitest';

import {createApiClient} from '../../../dev/apiClient';
import {CHANNEL_SLOTS} from '../../../server/src/shared/jobs/job';
import {TRANSPORT_RULES} from '../../../server/src/transportRules';
import {prepareBuiltServers} from '../../support/builtServers';
import {importFile} from '../../support/importFile';
import {openProviders} from '../../support/openProviders';
import {newEmail, newPhone} from '../accounts/accountSteps';

const BACKLOG = Number(process.env.BACKLOG ?? 100);

const built = await prepareBuiltServers();
afterAll(built.cleanUp);

const stall = () => {};

const countJobs = async () =>
  (await built.pool.query("select from graphile_worker.jobs where task_identifier <> 'sweep'"))
    .rowCount;

const start = async (changeSettings = settings => settings, options = {}) => {
  const providers = await openProviders(options);
  const server = await built.start(changeSettings(providers.settings));
  const kill = () => server.child.kill('SIGKILL') && server.exited;
  onTestFinished(async () => {
    await kill();
    providers.close();
    await built.pool.query('delete from graphile_worker._private_jobs');
  });

  const openClinic = async () => {
    const clinic = await server.createClinic();
    const {id: patientId, phone} = await clinic.addPatient({phone: newPhone()});
    const booking = {patientId, doctorId: clinic.doctor.id};
    return {
      ...clinic,
      phone,
      book: () => clinic.desk.post('/followups', {...booking, dueDate: '2099-01-01'}),
      checkIn: () => clinic.desk.post('/waitlist/checkin', booking),
      invite: async () =>
        (await clinic.desk.post('/invites', {email: newEmail(), role: 'staff'})).email,
      askForCode: async () => {
        const own = {phone: newPhone()};
        await clinic.addMember({role: 'staff', displayName: 'Desk B', ...own});
        await createApiClient(server.url).post('/auth/otp/request', own);
        return own.phone;
      },
    };
  };
  return {server, providers, openClinic, kill};
};

test('mail, texts and codes that are refused, stalled or dropped go on their second try', async () => {
  const {providers, openClinic} = await start();
  providers.onTry = attempt => providers.triesTo(attempt.to).length > 1 && attempt.accept();
  const addresses = [];
  for (const fail of [stall, attempt => attempt.refuse(), attempt => attempt.drop()]) {
    const clinic = await openClinic();
    await clinic.book();
    for (const address of [clinic.phone, await clinic.invite(), await clinic.askForCode()]) {
      await expect.poll(() => providers.triesTo(address)).not.toEqual([]);
      fail(providers.triesTo(address)[0]);
      addresses.push(address);
    }
  }
  await expect.poll(countJobs, {timeout: 60_000, interval: 250}).toBe(0);

  for (const address of addresses) {
    const keys = providers.triesTo(address).map(({headers}) => headers?.['idempotency-key']);
    expect(keys).toEqual([keys[0], keys[0]]);
  }
  expect(providers.triesTo(addresses[0])[1]).toMatchObject({
    headers: {authorization: 'Bearer gateway-token', 'idempotency-key': expect.any(String)},
    text: 'Test Clinic (patient P-000001): Your follow-up visit is on Thu, 1 Jan 2099.',
    template: 'followUpSet',
    language: 'en',
    values: {clinic: 'Test Clinic', patientCode: 'P-000001', date: 'Thu, 1 Jan 2099'},
  });
});

test(`${BACKLOG} texts on a hanging gateway hold up no code, mail or import, and clinics take turns`, async () => {
  const {providers, openClinic} = await start();
  providers.onTry = attempt => attempt.template !== 'followUpSet' && attempt.accept();
  const [busy, quiet] = await Promise.all([openClinic(), openClinic()]);
  for (let count = 0; count < BACKLOG; count++) {
    await busy.book();
  }

  const askedAt = performance.now();
  const phone = await quiet.askForCode();
  await expect.poll(() => providers.triesTo(phone), {interval: 5}).toHaveLength(1);
  console.log(`A code behind ${BACKLOG} texts: ${Math.round(performance.now() - askedAt)} ms`);
  const email = await quiet.invite();
  await expect.poll(() => providers.triesTo(email)).toHaveLength(1);
  expect(await importFile(quiet.desk, 'patients', 'Name,Sex,Age\nAsha Rao,F,30')).toMatchObject({
    status: 'done',
    created: 1,
  });

  await quiet.book();
  await busy.desk.patch('/clinic', {tokenSms: true});
  await busy.checkIn();
  // One slot is freed. The token link takes it first, and then the other clinic.
  const stalled = providers.tries.splice(0).findLast(({to}) => to === busy.phone);
  stalled.accept();
  await expect.poll(() => providers.triesTo(quiet.phone)).not.toEqual([]);
  await expect.poll(() => providers.tries.map(({template}) => template)).toContain('tokenLink');
  expect(providers.tries.length).toBeLessThanOrEqual(2 * CHANNEL_SLOTS.texts);
  expect(await countJobs()).toBeGreaterThanOrEqual(BACKLOG - 1);
});

test('what a killed server was sending goes from another within a minute, unless it has expired', async () => {
  const killed = await start();
  killed.providers.onTry = stall;
  const sendThree = async clinic => {
    await clinic.book();
    return [clinic.phone, await clinic.invite(), await clinic.askForCode()];
  };
  const [clinic, lateClinic] = await Promise.all([killed.openClinic(), killed.openClinic()]);
  const [fresh, expired] = await Promise.all([clinic, lateClinic].map(sendThree));
  await expect.poll(() => new Set(killed.providers.tries.map(({to}) => to)).size).toBe(6);
  await killed.kill();

  // PostgreSQL's clock cannot be moved, so the rows are aged instead.
  await built.pool.query(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '30 seconds',
      payload = case when payload->>'to' = any($1) or strpos(key, $2) > 0
        then (payload::jsonb || $3)::json else payload end`,
    [expired, lateClinic.id, {expiresAt: new Date()}],
  );
  const {providers, server} = await start();
  await expect.poll(countJobs).toBe(0);

  expect(providers.tries.map(({to}) => to).sort()).toEqual(fresh.sort());
  const notices = await createApiClient(server.url, lateClinic.desk.token).get('/notices');
  expect(notices.items).toMatchObject([{kind: 'smsFailed'}]);
});

test('mail and texts that were queued without an expiry still go, and such a code does not', async () => {
  const {providers, openClinic} = await start();
  const clinic = await openClinic();
  const email = newEmail();
  await built.pool.query(
    `with waiting as (
      insert into patient_texts (clinic_id, patient_id, subject_id, created_at)
      select clinic_id, id, id, now() from patients where clinic_id = $1 returning id)
    select graphile_worker.add_job('sendPatientText', json_build_object('id', id, 'text', 'Hello')),
      graphile_worker.add_job('sendMail', $2), graphile_worker.add_job('sendSms', $3) from waiting`,
    [
      clinic.id,
      {to: email, subject: 'Hello', text: 'Hello'},
      {id: 'a', to: newPhone(), text: '123456'},
    ],
  );
  await expect.poll(countJobs).toBe(0);
  expect(providers.tries.map(({to}) => to).sort()).toEqual([clinic.phone, email]);
});

test.each([
  ['no TLS', false, 'ETLS'],
  ['a certificate that does not verify', true, 'ESOCKET'],
])('a mail server with %s gets neither the password nor a link', async (_case, offersTls, code) => {
  // What the settings add for another machine, tried on this one.
  const {search} = new URL(TRANSPORT_RULES.SMTP_URL('smtp://mail.example.com', {}));
  const {server, providers, openClinic} = await start(
    ({SMTP_URL}) => ({SMTP_URL: SMTP_URL + search}),
    {offersTls},
  );
  await (await openClinic()).invite();
  await expect.poll(() => server.lines.join()).toContain(`"code":"${code}"`);
  expect([...providers.passwords, ...providers.tries]).toEqual([]);
});

test('a mail server on loopback may have a self-signed certificate', async () => {
  const {providers, openClinic} = await start(undefined, {offersTls: true});
  const email = await (await openClinic()).invite();
  await expect.poll(() => providers.triesTo(email)).toHaveLength(1);
});

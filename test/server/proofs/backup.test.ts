import {expect, onTestFinished, test} from 'vitest';

import {dropDatabase} from '../../../dev/database';
import {takeBackup} from '../../support/backups';
import {addCase, fillClinic} from '../../support/fillClinic';
import {readTables} from '../../support/readTables';
import {serverForFile} from '../../support/serverForFile';
import {startTestServer} from '../../support/startTestServer';
import {createEmptyDatabase} from '../../support/testDatabases';
import {accountSteps, newEmail, newPhone, outcome, PASSWORD} from '../accounts/accountSteps';

const server = await serverForFile();
const {anonymous} = server;
const {isSignedIn, login, mailedToken, requestCode, signInByPhone} = accountSteps(server);

test('a dump restored into an empty database gives the same records and the same files', async () => {
  const clinic = await server.createClinic();
  await fillClinic(clinic, await addCase(clinic, 'लक्ष्मी'));
  const [{fileUrl}] = (await clinic.desk.get('/reports')).items;
  const file = await clinic.desk.call('GET', fileUrl);
  await server.moveClock(new Date());

  const DATABASE_URL = await createEmptyDatabase();
  onTestFinished(() => dropDatabase(DATABASE_URL));
  const restore = await takeBackup(server.databaseUrl);
  await restore(DATABASE_URL);
  expect(await readTables(DATABASE_URL)).toEqual(await readTables(server.databaseUrl));

  const restored = await startTestServer({settings: {DATABASE_URL}});
  const wasSignedIn = await isSignedIn(restored.as(clinic.desk.token));
  const desk = await accountSteps(restored).login(clinic.desk);
  const restoredFile = await desk.call('GET', fileUrl);
  const next = await desk.post('/patients', {name: 'After', sex: 'm', ageYears: 4});
  await restored.stop();
  expect([restoredFile.status, restoredFile.bytes]).toEqual([200, file.bytes]);
  expect(wasSignedIn).toBe(false);
  expect(next.code).toBe('P-000005');
});

test('a restore under a running server brings back no session, link or code, and tells the admins', async () => {
  const {desk, doctor, addCentre, addMember, addPatient} = await server.createClinic();
  const [lab, phone, email] = [await addCentre('lab'), newPhone(), newEmail()];
  const patient = await addPatient({phone});
  await desk.post('/invites', {email, role: 'staff'});
  await anonymous.post('/auth/password/forgot', {email: desk.email});
  const [invite, reset] = [await mailedToken(email), await mailedToken(desk.email)];
  const phoneCode = await requestCode(phone);
  const {code: deskCode} = await desk.post(`/patients/${patient.id}/access/code`);
  const centreCode = await desk.post('/centres/codes');
  const display = (await desk.post('/display-links', {name: 'Hall'})).url.split('/').at(-1);
  const nurse = await addMember({role: 'staff', displayName: 'Nurse'});
  const {uri, recoveryCodes} = await accountSteps(server).setUpTwoStep(nurse);
  const recovery = {email: nurse.email, password: nurse.password, code: recoveryCodes[0]};
  const restore = await takeBackup(server.databaseUrl);
  await anonymous.post('/auth/login', recovery);
  await desk.patch(`/members/${doctor.id}`, {isActive: false});
  await restore();

  expect(await isSignedIn(doctor)).toBe(false);
  expect([
    await outcome(anonymous, '/auth/invite/preview', {token: invite}),
    await outcome(anonymous, '/auth/password/reset', {token: reset, password: PASSWORD}),
    await outcome(anonymous, '/auth/otp/verify', {phone, code: phoneCode}),
    await outcome(await signInByPhone(phone), '/auth/link', {code: deskCode}),
    await outcome(await login(lab), '/centres/link', centreCode),
    await outcome(anonymous, `/displays/${display}`, undefined, 'get'),
    await outcome(anonymous, '/auth/login', recovery),
  ]).toEqual([
    '401 invite_expired',
    '401 reset_expired',
    '401 code_wrong',
    '403 link_code_refused',
    '400 centre_code_wrong',
    '403 link_ended',
    '401 two_step_code_wrong',
  ]);
  expect((await server.messagesTo(nurse.email))[0].text).toContain('recovery codes');
  const code = accountSteps(server).totpCode(uri, 1);
  expect(await outcome(anonymous, '/auth/login', {...recovery, code})).toBe('200');
  expect(await isSignedIn(doctor)).toBe(false);
  for (const admin of [await login(desk), await login(lab)]) {
    expect((await admin.get('/notices')).items).toMatchObject([{kind: 'backupRestored'}]);
  }
});

test('a vacuum and the start of another server are not taken for a restore', async () => {
  const {desk} = await server.createClinic();
  const before = await desk.get('/auth/session');
  await server.db.execute('vacuum (full, freeze) database_marks');
  const second = await startTestServer({settings: {DATABASE_URL: server.databaseUrl}});
  onTestFinished(second.stop);
  expect(await second.as(desk.token).get('/auth/session')).toEqual(before);
});

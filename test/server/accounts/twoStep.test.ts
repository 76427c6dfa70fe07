import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {expect, test} from 'vitest';

import {findTotpStep} from '../../../server/src/features/accounts/twoStep/totp';
import {serverForFile} from '../../support/serverForFile';
import {accountSteps, newPhone, outcome, PASSWORD} from './accountSteps';

const server = await serverForFile();
const {anonymous} = server;
const steps = accountSteps(server);
const {login, isSignedIn, mailedToken, passTime, setUpTwoStep, totpCode} = steps;

const WRONG = '1111 1111 1111';

const tryLogin = ({email, password}, secondStep) =>
  outcome(anonymous, '/auth/login', {email, password, ...secondStep});

const actionsOn = async (admin, {id}) =>
  (await admin.get(`/audit?entityId=${id}`)).items.map(({action}) => action);

test('codes are those of RFC 6238, a step early or late at most', () => {
  const stepAt = seconds =>
    findTotpStep('GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ', '081804', new Date(seconds * 1000));
  expect([-60, -30, 0, 30, 60].map(offset => stepAt(1111111109 + offset))).toEqual([
    undefined,
    37037036,
    37037036,
    37037036,
    undefined,
  ]);
});

test('it is on only once a code confirms it, which ends the other sessions', async () => {
  const {doctor} = await server.createClinic();
  expect(await outcome(doctor, '/me/totp', {password: 'wrong'})).toBe('403 password_wrong');
  const {uri} = await doctor.post('/me/totp', {password: doctor.password});
  expect(uri).toMatch(/^otpauth:\/\/totp\/Turnwell:/);
  expect(await outcome(doctor, '/me/totp/confirm', {code: totpCode(uri, 5)})).toBe(
    '403 two_step_code_wrong',
  );
  const elsewhere = await login(doctor);

  const code = totpCode(uri);
  expect((await doctor.post('/me/totp/confirm', {code})).recoveryCodes).toHaveLength(10);
  expect([await isSignedIn(doctor), await isSignedIn(elsewhere)]).toEqual([true, false]);
  expect(await tryLogin(doctor)).toBe('401 code_required');
  expect(await tryLogin({...doctor, password: 'wrong'})).toBe('401 sign_in_refused');
  expect(await tryLogin(doctor, {code})).toBe('401 two_step_code_wrong');
  expect(await tryLogin(doctor, {code: 'कखगघङच'})).toBe('401 two_step_code_wrong');
});

test('a code and a recovery code each work once, even when sent together', async () => {
  const {doctor, desk} = await server.createClinic();
  const {uri, recoveryCodes} = await setUpTwoStep(doctor);
  for (const code of [totpCode(uri, 1), recoveryCodes[3]]) {
    const outcomes = await Promise.all([1, 2].map(() => tryLogin(doctor, {code})));
    expect(outcomes.sort()).toEqual(['200', '401 two_step_code_wrong']);
  }
  expect((await doctor.get('/me/account')).twoStep).toEqual({recoveryCodesLeft: 9});
  expect(await actionsOn(desk, doctor)).toEqual(
    expect.arrayContaining(['member.recovery_code_used', 'member.sign_in_failed']),
  );
});

test('five wrong codes pause the account, however often the password is right', async () => {
  const {doctor} = await server.createClinic();
  const {uri} = await setUpTwoStep(doctor);
  for (let count = 0; count < 5; count++) {
    expect(await tryLogin(doctor)).toBe('401 code_required');
    expect(await tryLogin(doctor, {code: WRONG})).toBe('401 two_step_code_wrong');
  }
  expect(await tryLogin(doctor, {code: totpCode(uri, 1)})).toBe('429 too_many_tries');
  await passTime(16 * millisecondsInMinute);
  expect(await tryLogin(doctor, {code: totpCode(uri)})).toBe('200');
});

test('a locked screen opens with the password alone, until 16 hours after its code', async () => {
  const {doctor, desk} = await server.createClinic();
  const {recoveryCodes} = await setUpTwoStep(doctor);
  await setUpTwoStep(desk);
  const {unlockKey} = await login(doctor, {code: recoveryCodes[0]});
  await passTime(15 * millisecondsInHour);
  expect(await tryLogin({...doctor, password: 'wrong'}, {unlockKey})).toBe('401 sign_in_refused');
  expect(await tryLogin(desk, {unlockKey})).toBe('401 code_required');
  expect((await login(doctor, {unlockKey})).unlockKey).toBe(unlockKey);
  await passTime(2 * millisecondsInHour);
  expect(await tryLogin(doctor, {unlockKey})).toBe('401 code_required');

  const again = await login(doctor, {code: recoveryCodes[1]});
  await again.delete('/me/sessions');
  expect(await tryLogin(doctor, {unlockKey: again.unlockKey})).toBe('401 code_required');
});

test('a password reset and an invite need the code too, and change nothing without it', async () => {
  const {doctor} = await server.createClinic();
  const {email} = doctor;
  const {recoveryCodes, unlockKey} = await setUpTwoStep(doctor);
  await (await server.createClinic()).desk.post('/invites', {email, role: 'doctor'});
  const invite = {token: await mailedToken(email), displayName: 'Dr A', password: doctor.password};
  expect(await outcome(anonymous, '/auth/invite/accept', invite)).toBe('401 code_required');
  expect(await outcome(anonymous, '/auth/invite/accept', {...invite, code: recoveryCodes[0]})).toBe(
    '200',
  );

  await anonymous.post('/auth/password/forgot', {email});
  const reset = {token: await mailedToken(email), password: PASSWORD, unlockKey};
  expect(await outcome(anonymous, '/auth/password/reset', reset)).toBe('401 code_required');
  expect(await isSignedIn(doctor)).toBe(true);
  expect(await outcome(anonymous, '/auth/password/reset', {...reset, code: recoveryCodes[1]})).toBe(
    '200',
  );
  expect(await tryLogin({email, password: PASSWORD}, {unlockKey})).toBe('401 code_required');
});

test('a phone code never opens work, directly or by switching from a patient record', async () => {
  const {doctor, addPatient} = await server.createClinic();
  const phone = newPhone();
  await steps.verifyPhone(doctor, phone);
  const {recoveryCodes} = await setUpTwoStep(doctor);
  expect(
    await outcome(anonymous, '/auth/otp/verify', {phone, code: await steps.requestCode(phone)}),
  ).toBe('401 two_step_needs_password');

  await addPatient({phone});
  const family = await steps.signInByPhone(phone);
  const toWork = {memberId: doctor.id, password: doctor.password};
  expect(family.member).toBeNull();
  for (const path of ['/auth/switch', '/me/totp', '/me/totp/remove']) {
    expect(await outcome(family, path, toWork)).toBe('403 code_required');
  }
  expect((await family.post('/auth/switch', {...toWork, code: recoveryCodes[0]})).member.id).toBe(
    doctor.id,
  );
});

test('a new authenticator replaces the old one and its recovery codes', async () => {
  const {doctor} = await server.createClinic();
  const old = await setUpTwoStep(doctor);
  const {uri} = await doctor.post('/me/totp', {
    password: doctor.password,
    code: old.recoveryCodes[0],
  });
  await doctor.post('/me/totp/confirm', {code: totpCode(uri)});
  for (const code of [old.recoveryCodes[1], totpCode(old.uri, 1)]) {
    expect(await tryLogin(doctor, {code})).toBe('401 two_step_code_wrong');
  }
  await doctor.post('/me/totp/remove', {password: doctor.password, code: totpCode(uri, 1)});
  expect(await tryLogin(doctor)).toBe('200');
});

test('where the clinic requires it, nobody works until it is set up', async () => {
  const {doctor, desk} = await server.createClinic();
  const phone = newPhone();
  await steps.verifyPhone(doctor, phone);
  await (await server.createClinic()).desk.post('/invites', {email: doctor.email, role: 'doctor'});
  const atOtherClinic = await steps.accept(doctor.email, doctor.password);
  const requireIt = () => outcome(desk, '/clinic/two-step', {isRequired: true}, 'put');
  expect(await requireIt()).toBe('409 own_two_step_needed');
  expect((await desk.get('/clinic')).requiresTwoStep).toBe(false);
  const {recoveryCodes} = await setUpTwoStep(desk);
  expect(await requireIt()).toBe('204');
  expect([await isSignedIn(desk), await isSignedIn(doctor)]).toEqual([true, false]);
  expect(
    await outcome(desk, '/me/totp/remove', {password: desk.password, code: recoveryCodes[0]}),
  ).toBe('409 two_step_required');
  expect((await desk.get('/me/account')).twoStep).toEqual({recoveryCodesLeft: 10});

  const waiting = await login(doctor, {memberId: doctor.id});
  const byPhone = await anonymous.post('/auth/otp/verify', {
    phone,
    code: await steps.requestCode(phone),
    memberId: doctor.id,
  });
  const switched = await atOtherClinic.post('/auth/switch', {memberId: doctor.id});
  for (const session of [waiting, byPhone, switched]) {
    expect(session).toMatchObject({member: null, dataKey: null, twoStepMemberId: doctor.id});
    expect((await server.as(session.token).call('get', '/patients')).status).toBe(403);
  }
  const {password} = doctor;
  const {unlockKey} = await setUpTwoStep({...waiting, password});
  expect(
    (await waiting.post('/auth/switch', {memberId: doctor.id, password, unlockKey})).member.id,
  ).toBe(doctor.id);
});

test("an admin resets a colleague's, never their own, and the colleague is told", async () => {
  const {doctor, desk} = await server.createClinic();
  await setUpTwoStep(doctor);
  const reset = ({id}) => outcome(desk, `/members/${id}/totp`, undefined, 'delete');
  expect((await desk.get('/members')).items.filter(each => each.hasTwoStep)).toMatchObject([
    {id: doctor.id},
  ]);
  expect([await reset(desk), await reset(doctor)]).toEqual(['409 own_two_step_reset', '204']);
  expect([await isSignedIn(doctor), await tryLogin(doctor)]).toEqual([false, '200']);
  expect((await server.messagesTo(doctor.email))[0].text).toContain('has reset two-step sign-in');
  expect(await actionsOn(desk, doctor)).toContain('member.two_step_reset');
});

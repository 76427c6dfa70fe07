import {millisecondsInMinute} from 'date-fns/constants';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {knownDevices, users} from '../../../server/src/features/accounts/tables';
import {serverForFile} from '../../support/serverForFile';
import {accountSteps, newEmail, outcome, PASSWORD} from './accountSteps';

const server = await serverForFile();
const {anonymous} = server;
const {login, isSignedIn, mailedToken, passTime} = accountSteps(server);

test('signing in gives the member, the clinic and the same data key each time', async () => {
  const {id, doctor} = await server.createClinic();
  const first = await login({...doctor, email: ` ${doctor.email.toUpperCase()} `});
  const second = await login(doctor);
  expect(first.member).toMatchObject({id: doctor.id, role: 'doctor', placeName: 'Test Clinic'});
  expect(first.clinic).toMatchObject({id, utcOffsetMin: 330, doctors: [{id: doctor.id}]});
  expect(first.dataKey).toMatch(/^[0-9a-f]{64}$/);
  expect(second.dataKey).toBe(first.dataKey);
  expect(first.memberships[0]).not.toHaveProperty('dataKey');

  await first.post('/auth/logout');
  expect([await isSignedIn(first), await isSignedIn(second)]).toEqual([false, true]);
});

test('a wrong password and an unknown address get the same reply', async () => {
  const {doctor} = await server.createClinic();
  for (const email of [doctor.email, newEmail()]) {
    expect(await outcome(anonymous, '/auth/login', {email, password: 'wrong'})).toBe(
      '401 sign_in_refused',
    );
  }
});

test('ten wrong passwords pause one account and no other', async () => {
  const {doctor, desk} = await server.createClinic();
  const {email, password} = doctor;
  await Promise.all(
    Array.from({length: 10}, () => outcome(anonymous, '/auth/login', {email, password: 'wrong'})),
  );
  expect(await outcome(anonymous, '/auth/login', {email, password})).toBe('429 too_many_tries');
  expect((await login(desk)).member.id).toBe(desk.id);
  await passTime(16 * millisecondsInMinute);
  expect((await login(doctor)).member.id).toBe(doctor.id);
});

test("strangers' wrong passwords never lock out a device that has signed in before", async () => {
  const {doctor, desk} = await server.createClinic();
  const tryOn = (cookie, {email, password}) =>
    fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: {'content-type': 'application/json', cookie},
      body: JSON.stringify({email, password}),
    });
  const signInOn = async (cookie, person) => {
    const header = (await tryOn(cookie, person)).headers.get('set-cookie');
    expect(header).toMatch(/HttpOnly; SameSite=Strict/);
    return header.split(';')[0];
  };
  const guessOn = cookie =>
    Promise.all(Array.from({length: 10}, () => tryOn(cookie, {...doctor, password: 'wrong'})));
  const statusOn = async cookie => (await tryOn(cookie, doctor)).status;
  const shared = await signInOn(await signInOn('', doctor), desk);
  const [ownPhone, desksPhone] = [await signInOn('', doctor), await signInOn('', desk)];

  await guessOn('');
  expect(await statusOn(shared)).toBe(200);
  for (const stranger of ['', desksPhone, 'turnwell_device=invented']) {
    expect(await statusOn(stranger)).toBe(429);
  }
  await guessOn(shared);
  expect([await statusOn(shared), await statusOn(ownPhone)]).toEqual([429, 200]);
});

test('a common password is refused by an invite, a reset and a change, and each link still works', async () => {
  const {doctor, desk} = await server.createClinic();
  const invited = newEmail();
  await desk.post('/invites', {email: invited, role: 'staff'});
  await anonymous.post('/auth/password/forgot', {email: doctor.email});
  for (const [client, path, fields, email] of [
    [
      anonymous,
      '/auth/invite/accept',
      {token: await mailedToken(invited), displayName: 'Asha'},
      invited,
    ],
    [anonymous, '/auth/password/reset', {token: await mailedToken(doctor.email)}, doctor.email],
    [desk, '/auth/password/change', {currentPassword: desk.password}, desk.email],
  ]) {
    for (const password of [
      'password',
      'P@ssw0rd1',
      'Password@123',
      'India@2026',
      '9876543210',
      'qwertyuiop',
      email,
    ]) {
      expect(await outcome(client, path, {...fields, password}), password).toBe(
        '400 password_common',
      );
    }
    expect(await outcome(client, path, {...fields, password: 'mango kettle lane'})).toMatch(/^20/);
  }
});

test('activity keeps a session open and reading does not', async () => {
  const {doctor, desk} = await server.createClinic();
  await passTime(20 * millisecondsInMinute);
  await doctor.post('/auth/activity');
  await desk.get('/auth/session');
  await passTime(11 * millisecondsInMinute);
  expect([await isSignedIn(doctor), await isSignedIn(desk)]).toEqual([true, false]);
});

test('activity that is reported late counts from its own time', async () => {
  const {doctor} = await server.createClinic();
  await passTime(15 * millisecondsInMinute);
  const headers = {'x-done-at': server.services.clock().toISOString()};
  await passTime(5 * millisecondsInMinute);
  await doctor.call('POST', '/auth/activity', {headers});
  await passTime(20 * millisecondsInMinute);
  expect(await isSignedIn(doctor)).toBe(true);
  await passTime(6 * millisecondsInMinute);
  expect(await isSignedIn(doctor)).toBe(false);
});

test('a reset link works once, and ends the other sessions', async () => {
  const {doctor} = await server.createClinic();
  const unknown = newEmail();
  expect(await outcome(anonymous, '/auth/password/forgot', {email: unknown})).toBe('202');
  expect(await server.messagesTo(unknown)).toEqual([]);

  await anonymous.post('/auth/password/forgot', {email: doctor.email});
  const body = {token: await mailedToken(doctor.email), password: PASSWORD};
  expect(await outcome(anonymous, '/auth/password/reset', {...body, password: 'short'})).toBe(
    '400 too_short',
  );
  expect((await anonymous.post('/auth/password/reset', body)).member.id).toBe(doctor.id);
  expect(await outcome(anonymous, '/auth/password/reset', body)).toBe('401 reset_expired');
  expect(await isSignedIn(doctor)).toBe(false);
  await expect(login(doctor)).rejects.toThrow('401');
  const [user] = await server.db.select().from(users).where(eq(users.id, doctor.userId));
  expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  expect(await server.db.$count(knownDevices, eq(knownDevices.userId, user.id))).toBe(1);
});

test("a deactivated member's reset link changes nothing, unless they are invited again", async () => {
  const {doctor, desk} = await server.createClinic();
  const {email} = doctor;
  const setActive = isActive => desk.patch(`/members/${doctor.id}`, {isActive});
  await anonymous.post('/auth/password/forgot', {email});
  const body = {token: await mailedToken(email), password: PASSWORD};
  await setActive(false);
  expect(await outcome(anonymous, '/auth/password/reset', body)).toBe('403 account_inactive');
  await anonymous.post('/auth/password/forgot', {email});
  expect(await server.messagesTo(email)).toHaveLength(1);
  await setActive(true);
  expect((await login(doctor)).member.id).toBe(doctor.id);

  await setActive(false);
  await desk.post('/invites', {email, role: 'doctor'});
  expect(await outcome(anonymous, '/auth/password/reset', body)).toBe('403 invite_waiting');
  expect((await accountSteps(server).accept(email)).member.id).toBe(doctor.id);
});

test('a reset link lasts an hour', async () => {
  const {doctor} = await server.createClinic();
  await anonymous.post('/auth/password/forgot', {email: doctor.email});
  await passTime(61 * millisecondsInMinute);
  const body = {token: await mailedToken(doctor.email), password: PASSWORD};
  expect(await outcome(anonymous, '/auth/password/reset', body)).toBe('401 reset_expired');
});

test('a password change needs the old one, and keeps only this session', async () => {
  const {doctor} = await server.createClinic();
  const elsewhere = await login(doctor);
  const change = currentPassword =>
    outcome(doctor, '/auth/password/change', {currentPassword, password: PASSWORD});
  expect(await change('wrong')).toBe('403 password_wrong');
  expect(await change(doctor.password)).toBe('204');
  expect([await isSignedIn(doctor), await isSignedIn(elsewhere)]).toEqual([true, false]);
  expect((await login({...doctor, password: PASSWORD})).member.id).toBe(doctor.id);
});

test('a user sees and ends their own sessions only', async () => {
  const {doctor, desk} = await server.createClinic();
  const {body} = await anonymous.call('post', '/auth/login', {
    body: {email: doctor.email, password: doctor.password},
    headers: {'user-agent': 'okhttp/4.12.0'},
  });
  const {items} = await doctor.get('/me/sessions');
  expect(items).toMatchObject([
    {deviceName: 'Turnwell, Android', isCurrent: false},
    {isCurrent: true},
  ]);
  expect((await desk.call('delete', `/me/sessions/${items[0].id}`)).status).toBe(403);
  await doctor.delete(`/me/sessions/${items[0].id}`);
  expect(await isSignedIn(server.as(body.token))).toBe(false);

  const third = await login(doctor);
  await doctor.delete('/me/sessions');
  expect(await Promise.all([third, doctor, desk].map(isSignedIn))).toEqual([false, true, true]);
});

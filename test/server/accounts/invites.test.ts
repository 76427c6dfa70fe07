import {randomUUID} from 'node:crypto';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {expect, test} from 'vitest';

import {serverForFile} from '../../support/serverForFile';
import {accountSteps, newEmail, outcome, PASSWORD} from './accountSteps';

const server = await serverForFile();
const {anonymous} = server;
const {accept, asSession, isSignedIn, mailedToken, passTime} = accountSteps(server);

const tryToAccept = (token, fields) =>
  outcome(anonymous, '/auth/invite/accept', {
    token,
    displayName: 'Someone',
    password: PASSWORD,
    ...fields,
  });

test('a new clinic starts with an admin invite to its owner', async () => {
  const ownerEmail = newEmail();
  const clinic = {
    name: 'Hill Clinic',
    timezone: 'Europe/London',
    country: 'gb',
    ownerEmail,
    ownerRole: 'doctor',
  };
  expect(await outcome(anonymous, '/clinics', {...clinic, timezone: 'Mars/Base'})).toBe(
    '400 timezone_invalid',
  );
  expect(await outcome(anonymous, '/clinics', {...clinic, country: 'XX'})).toBe(
    '400 country_invalid',
  );
  const reply = await anonymous.call('post', '/clinics', {body: clinic});
  expect([reply.status, reply.bytes.length]).toEqual([202, 0]);

  const preview = await anonymous.post('/auth/invite/preview', {
    token: await mailedToken(ownerEmail),
  });
  expect(preview).toEqual({
    email: ownerEmail,
    role: 'doctor',
    isAdmin: true,
    placeName: 'Hill Clinic',
    hasAccount: false,
    ownCentreName: null,
  });
  expect(await accept(ownerEmail)).toMatchObject({
    member: {role: 'doctor', isAdmin: true},
    clinic: {name: 'Hill Clinic', country: 'GB', avgConsultMin: 10},
  });
});

test("correcting a new clinic's address ends the first link and makes no second clinic", async () => {
  const [mistyped, email] = [newEmail(), newEmail()];
  const clinic = {timezone: 'Asia/Kolkata', country: 'IN', ownerRole: 'staff'};
  const signUpKey = randomUUID();
  const create = (name, ownerEmail) =>
    outcome(anonymous, '/clinics', {...clinic, name, ownerEmail, signUpKey});
  await create('Hil', mistyped);
  await create('Hill', email);

  await expect(accept(mistyped)).rejects.toThrow('401');
  const owner = await accept(email);
  expect(owner.clinic.name).toBe('Hill');
  expect((await server.messagesTo(mistyped))[0].text).toContain(`clinicId=${owner.clinic.id}`);
  expect(await create('Other', mistyped)).toBe('409 clinic_taken');
  expect((await owner.get('/clinic')).name).toBe('Hill');
});

test('an invite works once, even when accepted twice at once, and its role cannot be changed', async () => {
  const {desk} = await server.createClinic();
  const email = newEmail();
  await desk.post('/invites', {email, role: 'staff'});
  const token = await mailedToken(email);
  expect(await tryToAccept(token, {password: 'short'})).toBe('400 too_short');
  const outcomes = await Promise.all(
    [1, 2].map(() => tryToAccept(token, {role: 'doctor', isAdmin: true})),
  );
  expect(outcomes.sort()).toEqual(['200', '401 invite_expired']);
  expect((await desk.get('/members')).items.filter(member => member.email === email)).toMatchObject(
    [{role: 'staff', isAdmin: false}],
  );
});

test('an invite lasts seven days, then shows as expired, then is cleared', async () => {
  const {desk} = await server.createClinic();
  const email = newEmail();
  await desk.post('/invites', {email, role: 'doctor'});
  await passTime(7 * millisecondsInDay + millisecondsInMinute);
  expect(await tryToAccept(await mailedToken(email))).toBe('401 invite_expired');
  expect((await (await desk.signIn()).get('/invites')).items).toMatchObject([
    {email, isExpired: true},
  ]);
  await passTime(7 * millisecondsInDay);
  expect((await (await desk.signIn()).get('/invites')).items).toEqual([]);
});

test('resending and revoking each void the earlier link', async () => {
  const {desk} = await server.createClinic();
  const other = await server.createClinic();
  const email = newEmail();
  const invite = await desk.post('/invites', {email, role: 'doctor'});
  const firstToken = await mailedToken(email);
  expect(await outcome(other.desk, `/invites/${invite.id}/resend`)).toBe('403 access_denied');
  const again = await desk.post(`/invites/${invite.id}/resend`);
  expect(await tryToAccept(firstToken)).toBe('401 invite_expired');
  await desk.delete(`/invites/${again.id}`);
  expect(await tryToAccept(await mailedToken(email))).toBe('401 invite_expired');
});

test('an existing user gives their password, and then switches between clinics', async () => {
  const {doctor} = await server.createClinic();
  const second = await server.createClinic({name: 'Second Clinic'});
  await second.desk.post('/invites', {email: doctor.email, role: 'doctor'});
  expect(await tryToAccept(await mailedToken(doctor.email))).toBe('401 password_wrong');
  const there = await accept(doctor.email, doctor.password);
  expect([there.clinic.id, there.memberships.length]).toEqual([second.id, 2]);

  await passTime(10 * millisecondsInMinute);
  expect(await outcome(there, '/auth/switch', {memberId: second.doctor.id})).toBe(
    '403 access_denied',
  );
  const back = asSession(await there.post('/auth/switch', {memberId: doctor.id}));
  expect(back).toMatchObject({member: {id: doctor.id}, endsAt: there.endsAt});
  expect([await isSignedIn(there), await isSignedIn(back)]).toEqual([false, true]);
});

test('only an admin invites colleagues, and only to their own clinic or centre', async () => {
  const {desk, doctor, addCentre} = await server.createClinic();
  const lab = await addCentre('lab');
  const email = newEmail();
  expect(await outcome(doctor, '/invites', {email, role: 'staff'})).toBe('403 access_denied');
  expect(await outcome(desk, '/invites', {email, role: 'centre'})).toBe('403 access_denied');
  expect(await outcome(lab, '/invites', {email, role: 'doctor'})).toBe('403 access_denied');
  expect(await outcome(desk, '/invites', {email: doctor.email, role: 'doctor'})).toBe(
    '409 already_member',
  );

  await lab.post('/invites', {email, role: 'centre'});
  const {member} = await accept(email);
  expect(member).toMatchObject({centreId: lab.centreId, clinicId: null, isAdmin: false});
  expect(await outcome(desk, `/members/${member.id}`, {isActive: false}, 'patch')).toBe(
    '403 access_denied',
  );
  expect(await lab.patch(`/members/${member.id}`, {isActive: false})).toMatchObject({
    isActive: false,
  });
});

test('one address gets at most ten invites an hour', async () => {
  const {desk} = await server.createClinic();
  const body = {email: newEmail(), role: 'staff'};
  const outcomes = await Promise.all(
    Array.from({length: 11}, () => outcome(desk, '/invites', body)),
  );
  expect(outcomes.filter(each => each !== '201')).toEqual(['429 too_many_tries']);
  expect((await desk.get('/invites')).items).toHaveLength(1);
});

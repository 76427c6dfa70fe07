import {millisecondsInMinute} from 'date-fns/constants';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {auditLog} from '../../../server/src/shared/audit/tables';
import {openEvents} from '../../support/openEvents';
import {serverForFile} from '../../support/serverForFile';
import {accountSteps, newEmail, outcome} from './accountSteps';

const server = await serverForFile();
const {accept, isSignedIn, login, passTime} = accountSteps(server);

test("deactivating ends a member's sessions, streams and invites at once", async () => {
  const {desk, addMember} = await server.createClinic();
  const leaver = await addMember({role: 'doctor', displayName: 'Dr Leaver', isAdmin: true});
  const spareEmail = newEmail();
  await leaver.post('/invites', {email: spareEmail, role: 'doctor', isAdmin: true});
  const stream = await openEvents(server.url, leaver.token);

  await desk.patch(`/members/${leaver.id}`, {isActive: false});
  await expect.poll(() => stream.isClosed).toBe(true);
  await expect(login(leaver)).rejects.toThrow('account_inactive');
  await expect(accept(spareEmail)).rejects.toThrow('invite_expired');
  expect((await desk.get('/clinic')).doctors).toHaveLength(1);

  await desk.patch(`/members/${leaver.id}`, {isActive: true});
  expect(await isSignedIn(leaver)).toBe(false);
  expect((await login(leaver)).member.id).toBe(leaver.id);
  const entries = await server.db.select().from(auditLog).where(eq(auditLog.entityId, leaver.id));
  expect(entries.map(({action}) => action).sort()).toEqual([
    'member.deactivated',
    'member.reactivated',
    'member.sign_in_failed',
    'member.signed_in',
  ]);
});

test('the last admin stays, even when two admins remove each other at once', async () => {
  const {desk, doctor} = await server.createClinic();
  const demote = (by, {id}) => outcome(by, `/members/${id}`, {isAdmin: false}, 'patch');
  expect(await demote(desk, desk)).toBe('409 last_admin');
  expect(await outcome(desk, `/members/${desk.id}`, {isActive: false}, 'patch')).toBe(
    '409 last_admin',
  );
  await desk.patch(`/members/${doctor.id}`, {isAdmin: true});
  const outcomes = await Promise.all([demote(desk, doctor), demote(doctor, desk)]);
  expect(outcomes.sort()).toEqual(['200', '403 access_denied']);
});

test('any staff member edits queue settings, and only an admin the profile', async () => {
  const {desk, addMember} = await server.createClinic();
  const junior = await addMember({role: 'staff', displayName: 'Junior'});
  expect(await junior.patch('/clinic', {avgConsultMin: 7, remoteJoin: true})).toMatchObject({
    avgConsultMin: 7,
    remoteJoin: true,
  });
  expect(await outcome(junior, '/clinic', {name: 'Mine'}, 'patch')).toBe('403 access_denied');
  expect(await outcome(junior, '/clinic', {avgConsultMin: 0}, 'patch')).toBe('400 too_low');
  expect(await outcome(desk, '/clinic', {phone: '12'}, 'patch')).toBe('400 phone_invalid');
  expect(
    await desk.patch('/clinic', {phone: '098765 43210', address: '1 Main Road'}),
  ).toMatchObject({phone: '+919876543210'});
  expect((await desk.get('/clinic/progress')).checklist).toEqual({
    profile: true,
    team: true,
    patient: false,
    centre: false,
    visit: false,
  });
});

test("a doctor's default pharmacy must be a pharmacy linked to the clinic", async () => {
  const {desk, doctor, addCentre} = await server.createClinic();
  const foreign = await (await server.createClinic()).addCentre('pharmacy');
  for (const {centreId} of [foreign, await addCentre('lab')]) {
    expect(await outcome(doctor, '/me', {defaultPharmacyId: centreId}, 'patch')).toBe(
      '403 access_denied',
    );
  }
  const change = {
    defaultPharmacyId: (await addCentre('pharmacy')).centreId,
    qualification: 'MBBS',
    displayName: 'Dr B',
  };
  expect(await doctor.patch('/me', change)).toMatchObject(change);
  expect(await outcome(desk, '/me', {qualification: 'MD'}, 'patch')).toBe('403 access_denied');
});

test('the desk marks a doctor away, everyone hears, and it lapses by itself', async () => {
  const {id, desk, doctor} = await server.createClinic();
  const stream = await openEvents(server.url, doctor.token);
  const awayUntil = new Date(
    server.services.clock().getTime() + 10 * millisecondsInMinute,
  ).toISOString();
  await desk.patch(`/doctors/${doctor.id}`, {awayUntil});
  await expect.poll(() => stream.events).toContainEqual({type: 'clinic.changed', id});
  expect((await desk.get('/clinic')).doctors).toMatchObject([{awayUntil}]);
  await passTime(11 * millisecondsInMinute);
  expect((await desk.get('/clinic')).doctors).toMatchObject([{awayUntil: null}]);
  stream.close();
});

test('the measured consultation is the median, once there are five', async () => {
  await server.moveClock('2031-03-04T04:00:00Z');
  const {desk, doctor, addPatient} = await server.createClinic();
  const patient = await addPatient();
  for (const minutes of [4, 25, 6, 7, 5]) {
    expect((await doctor.get('/clinic/progress')).measuredConsultMin).toBeNull();
    const entry = await (
      await desk.signIn()
    ).post('/waitlist/checkin', {patientId: patient.id, doctorId: doctor.id});
    await doctor.patch(`/waitlist/${entry.id}`, {status: 'in_consultation'});
    await passTime(minutes * millisecondsInMinute);
    await doctor.patch(`/waitlist/${entry.id}`, {status: 'done'});
  }
  expect(await doctor.get('/clinic/progress')).toMatchObject({
    measuredConsultMin: 6,
    measuredCount: 5,
  });
});

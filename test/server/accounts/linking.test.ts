import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {expect, test} from 'vitest';

import {serverForFile} from '../../support/serverForFile';
import {accountSteps, newEmail, newPhone, outcome, PASSWORD} from './accountSteps';

const server = await serverForFile();
const {accept, isSignedIn, link, login, passTime, signInByPhone} = accountSteps(server);

const DATE_REFUSED = '403 link_date_refused';
const CODE_REFUSED = '403 link_code_refused';

const tryLink = (session, proof) => outcome(session, '/auth/link', proof);
const deskCode = async (desk, {id}) => ({
  code: (await desk.post(`/patients/${id}/access/code`)).code,
});

const withPhone = async (...people) => {
  const clinic = await server.createClinic();
  const phone = newPhone();
  const records = [];
  for (const person of people) {
    records.push(await clinic.addPatient({phone, ...person}));
  }
  return {...clinic, phone, records, session: await signInByPhone(phone)};
};

test('whoever holds a mistyped phone sees nothing of the patient, not even a name', async () => {
  const {session, records} = await withPhone({name: 'Asha Rao'});
  expect(await session.get('/auth/session')).toEqual({
    member: null,
    memberships: [],
    clinic: null,
    dataKey: null,
    cacheVersion: null,
    endsAt: session.endsAt,
  });
  for (const path of [`/patients/${records[0].id}`, '/clinic', '/queue', '/events']) {
    expect((await session.call('get', path)).status).toBe(403);
  }
  expect(await tryLink(session, {dob: '1985-01-01'})).toBe(DATE_REFUSED);
});

test('a mother links herself and her twins, and switches between them', async () => {
  const twin = {dob: '2021-06-01'};
  const {session, records} = await withPhone(
    {name: 'Mother'},
    {...twin, name: 'Twin 1'},
    {...twin, name: 'Twin 2'},
  );
  const mother = await link(session, {dob: records[0].dob});
  expect(mother.memberships).toMatchObject([{role: 'patient', patientId: records[0].id}]);
  const family = await link(mother, twin);
  expect(family.memberships.map(({displayName}) => displayName).sort()).toEqual([
    'Mother',
    'Twin 1',
    'Twin 2',
  ]);
  const back = await family.post('/auth/switch', {memberId: mother.member.id});
  expect(back.member.displayName).toBe('Mother');
  expect(back.dataKey).not.toBe(family.dataKey);
});

test('adults who share a phone each need a code from the desk, good once', async () => {
  const {desk, session, records} = await withPhone(
    {name: 'Wife'},
    {name: 'Husband', dob: '1988-03-03'},
  );
  expect(await tryLink(session, {dob: records[0].dob})).toBe(DATE_REFUSED);
  const code = await deskCode(desk, records[0]);
  const wife = await link(session, code);
  expect(wife.memberships).toMatchObject([{displayName: 'Wife'}]);
  expect(await tryLink(wife, code)).toBe(CODE_REFUSED);
});

test("an estimated birth date links nothing, and a desk code lasts a day and needs the record's phone", async () => {
  const {desk, phone, session, records} = await withPhone({dob: undefined, ageYears: 60});
  expect(await tryLink(session, {dob: records[0].dob})).toBe(DATE_REFUSED);
  const code = await deskCode(desk, records[0]);
  expect(await tryLink((await withPhone({})).session, code)).toBe(CODE_REFUSED);
  await passTime(millisecondsInDay + millisecondsInMinute);
  expect(await tryLink(await signInByPhone(phone), code)).toBe(CODE_REFUSED);
});

test('there are five wrong tries a day, whatever succeeds between them', async () => {
  const {phone, session, records} = await withPhone({}, {dob: '2019-09-09'});
  const guess = (by, count) =>
    Promise.all(Array.from({length: count}, () => tryLink(by, {dob: '2001-01-01'})));
  await guess(session, 3);
  const linked = await link(session, {dob: records[0].dob});
  expect((await guess(linked, 6)).filter(each => each === DATE_REFUSED)).toHaveLength(2);
  expect(await tryLink(await signInByPhone(phone), {dob: '2019-09-09'})).toBe(
    '429 link_tries_used',
  );
  await passTime(millisecondsInDay + millisecondsInMinute);
  expect(await tryLink(linked, {dob: '2019-09-09'})).toBe('200');
});

test("the right birth date on a couple's phone uses up no tries", async () => {
  const {session, records} = await withPhone({}, {dob: '1988-03-03'}, {dob: '2019-09-09'});
  for (let tries = 0; tries < 6; tries++) {
    expect(await tryLink(session, {dob: records[0].dob})).toBe(DATE_REFUSED);
  }
  expect(await tryLink(session, {dob: records[2].dob})).toBe('200');
});

test('with no tries left, a new desk code gets five of its own, and an older one none', async () => {
  const {desk, session, records} = await withPhone({}, {dob: '1988-03-03'});
  const guessFiveTimes = async proof => {
    for (let tries = 0; tries < 5; tries++) {
      expect(await tryLink(session, proof)).toMatch(/^403/);
    }
  };
  const older = await deskCode(desk, records[1]);
  await guessFiveTimes({dob: '2001-01-01'});
  const guessedAt = await deskCode(desk, records[0]);
  await guessFiveTimes(older);
  expect(await tryLink(session, guessedAt)).toBe('429 link_tries_used');
  expect(await tryLink(session, await deskCode(desk, records[0]))).toBe('200');
});

test('a patient invited by e-mail gives the same second proof', async () => {
  const {addMember, addPatient} = await server.createClinic();
  const junior = await addMember({role: 'staff', displayName: 'Junior'});
  const patient = await addPatient({name: 'Asha Rao'});
  const invite = {email: newEmail(), role: 'patient', patientId: patient.id, isAdmin: true};
  expect(await outcome((await server.createClinic()).desk, '/invites', invite)).toBe(
    '403 access_denied',
  );
  await junior.post('/invites', invite);
  expect(JSON.stringify(await server.messagesTo(invite.email))).not.toContain('Asha');

  expect((await accept(invite.email)).member).toBeNull();
  const later = await login({email: invite.email, password: PASSWORD});
  expect((await link(later, {dob: patient.dob})).member).toMatchObject({
    patientId: patient.id,
    isAdmin: false,
  });
});

test('once the desk unlinks a sign-in, only a code brings it back', async () => {
  const {
    desk,
    phone,
    session,
    records: [patient],
  } = await withPhone({});
  const linked = await link(session, {dob: patient.dob});
  expect((await desk.get(`/patients/${patient.id}/access`)).links).toMatchObject([
    {id: linked.member.id, phone},
  ]);
  await desk.delete(`/patients/${patient.id}/access/${linked.member.id}`);
  expect(await isSignedIn(linked)).toBe(false);

  const again = await signInByPhone(phone);
  expect(await tryLink(again, {dob: patient.dob})).toBe(DATE_REFUSED);
  expect(await tryLink(again, await deskCode(desk, patient))).toBe('200');
});

test("changing a record's phone revokes its links", async () => {
  const {
    desk,
    session,
    records: [patient],
  } = await withPhone({});
  const linked = await link(session, {dob: patient.dob});
  await desk.patch(`/patients/${patient.id}`, {phone: newPhone()});
  expect(await isSignedIn(linked)).toBe(false);
  expect((await desk.get(`/patients/${patient.id}/access`)).links).toEqual([]);
});

import {millisecondsInMinute} from 'date-fns/constants';
import {expect, test} from 'vitest';

import {serverForFile} from '../../support/serverForFile';
import {accountSteps, newPhone, otherThan, outcome} from './accountSteps';

const server = await serverForFile();
const {anonymous} = server;
const {isSignedIn, link, passTime, requestCode, signInByPhone, textedCode, verifyPhone} =
  accountSteps(server);

const verify = (phone, code) => outcome(anonymous, '/auth/otp/verify', {phone, code});

const addPatientPhone = async () => {
  const phone = newPhone();
  await (await server.createClinic()).addPatient({phone});
  return phone;
};

test('a code works once, and for ten minutes', async () => {
  const phone = await addPatientPhone();
  const code = await requestCode(phone);
  expect((await Promise.all([verify(phone, code), verify(phone, code)])).sort()).toEqual([
    '200',
    '401 code_wrong',
  ]);
  const late = await requestCode(phone);
  await passTime(10 * millisecondsInMinute + 1000);
  expect(await verify(phone, late)).toBe('401 code_wrong');
});

test('twenty tries at once are counted as five, and a resend gives no more', async () => {
  const phone = await addPatientPhone();
  const wrong = otherThan(await requestCode(phone));
  const outcomes = await Promise.all(Array.from({length: 20}, () => verify(phone, wrong)));
  expect(outcomes.filter(each => each === '401 code_wrong')).toHaveLength(5);
  expect(await verify(phone, await requestCode(phone))).toBe('429 too_many_tries');
  await passTime(16 * millisecondsInMinute);
  expect(await verify(phone, await requestCode(phone))).toBe('200');
});

test('an unknown phone gets the same replies as a known one, and no message', async () => {
  const unknown = newPhone();
  const replies = async phone => {
    const seen = [];
    for (let round = 0; round < 6; round++) {
      seen.push(
        await outcome(anonymous, '/auth/otp/request', {phone}),
        await verify(phone, '000000'),
      );
    }
    return seen;
  };
  const known = await replies(await addPatientPhone());
  expect(known.slice(-4)).toEqual([
    '202',
    '401 code_wrong',
    '429 too_many_tries',
    '429 too_many_tries',
  ]);
  expect(await replies(unknown)).toEqual(known);
  expect(await server.messagesTo(unknown)).toEqual([]);
});

test("a number with no country code is read in its own clinic's country", async () => {
  await addPatientPhone();
  await (await server.createClinic({country: 'GB'})).addPatient({phone: '+447400123456'});
  await anonymous.post('/auth/otp/request', {phone: '07400 123456'});
  expect(await verify('7400-123456', await textedCode('+447400123456'))).toBe('200');
  expect(await outcome(anonymous, '/auth/otp/request', {phone: '12345'})).toBe('400 phone_invalid');
});

test('staff sign in by a phone that they verified, until they remove it', async () => {
  const {desk} = await server.createClinic();
  const phone = newPhone();
  expect(await outcome(desk, '/me/phone/request', {phone, password: 'wrong'})).toBe(
    '403 password_wrong',
  );
  expect(await verifyPhone(desk, phone)).toEqual({email: desk.email, phone, twoStep: null});
  const byPhone = await signInByPhone(phone);
  expect(byPhone.member.id).toBe(desk.id);

  await desk.post('/me/phone/remove', {password: desk.password});
  expect(await isSignedIn(byPhone)).toBe(false);
  await anonymous.post('/auth/otp/request', {phone});
  expect(await server.messagesTo(phone)).toHaveLength(2);
});

test("a doctor's phone that is on a record opens only patient Members by code", async () => {
  const {doctor, addPatient} = await server.createClinic();
  const phone = newPhone();
  await verifyPhone(doctor, phone);
  const child = await addPatient({phone, dob: '2020-02-02'});
  const unlinked = await signInByPhone(phone);
  expect(unlinked.member).toBeNull();
  expect(await outcome(unlinked, '/auth/switch', {memberId: doctor.id})).toBe(
    '403 password_needed',
  );

  const asChild = await link(unlinked, {dob: child.dob});
  expect(await asChild.get('/me/account')).toEqual({email: null, phone, twoStep: null});
  await asChild.delete('/me/sessions');
  expect(await isSignedIn(doctor)).toBe(true);
  const asked = await anonymous.post('/auth/otp/verify', {
    phone,
    code: await requestCode(phone),
    memberId: doctor.id,
  });
  expect(asked.member.role).toBe('patient');

  const toDoctor = password => outcome(asChild, '/auth/switch', {memberId: doctor.id, password});
  expect(await toDoctor(undefined)).toBe('403 password_needed');
  expect(await toDoctor('wrong')).toBe('403 password_wrong');
  expect(await toDoctor(doctor.password)).toBe('200');
});

test('verifying a phone brings along the records that it had linked', async () => {
  const {doctor, addPatient} = await server.createClinic();
  const phone = newPhone();
  const patient = await addPatient({phone});
  await link(await signInByPhone(phone), {dob: patient.dob});
  await verifyPhone(doctor, phone);
  expect((await doctor.get('/auth/session')).memberships).toMatchObject([
    {id: doctor.id},
    {patientId: patient.id},
  ]);
  expect((await signInByPhone(phone)).member.patientId).toBe(patient.id);
});

import {expect, test} from 'vitest';

import {createQueue} from '../../support/createQueue';
import {addCase, fillClinic} from '../../support/fillClinic';
import {serverForFile} from '../../support/serverForFile';
import {accountSteps, newPhone, otherThan, outcome} from '../accounts/accountSteps';

const server = await serverForFile();

const logOf = async (desk, query) => (await desk.get(`/audit?${query}`)).items.reverse();
const actionsOf = async (desk, query) => (await logOf(desk, query)).map(entry => entry.action);

test('each queue move and each step of a visit is logged once', async () => {
  const {desk, doctor, entries, change, setStatus} = await createQueue(server, 2);
  const [entry] = entries;
  await change(desk, entry, {beforeId: null});
  for (const status of ['no_show', 'no_show', 'waiting', 'in_consultation', 'waiting']) {
    await setStatus(entry, status);
  }
  const {visitId} = await setStatus(entry, 'in_consultation');
  await doctor.patch(`/visits/${visitId}`, {notes: 'Cough', status: 'done'});
  await doctor.patch(`/visits/${visitId}`, {notes: 'Dry cough'});

  expect(await actionsOf(desk, `entityId=${entry.id}`)).toEqual(
    'checkedIn reordered missed restored called sentBack called finished'
      .split(' ')
      .map(verb => `waitEntry.${verb}`),
  );
  expect(await actionsOf(desk, `entityId=${visitId}`)).toEqual([
    'visit.started',
    'visit.edited',
    'visit.finished',
    'visit.amended',
  ]);
});

test('patients read in bulk get one entry, a search its text, and an unchanged poll none', async () => {
  const {desk, patients} = await createQueue(server, 3);
  await desk.call('get', '/patients/changes', {headers: {'x-purpose': 'copy'}});
  for (const path of ['/patients', '/patients?q=patient', `/patients/${patients[0].id}`]) {
    const {headers} = await desk.call('get', path);
    const poll = await desk.call('get', path, {headers: {'if-none-match': headers.get('etag')}});
    expect(poll.status).toBe(304);
  }
  await desk.call('get', '/patients?q=pat', {
    headers: {'if-none-match': '"old"', 'x-purpose': 'copy'},
  });

  expect(await logOf(desk, 'type=copies')).toMatchObject([
    {action: 'patient.copied', recordCount: 3, memberId: desk.id},
  ]);
  expect(await logOf(desk, 'type=views')).toMatchObject([
    {action: 'patient.viewed', recordCount: 3, patientId: null},
    {action: 'patient.searched', detail: 'patient'},
    {action: 'patient.viewed', recordCount: null, patientId: patients[0].id},
    {action: 'patient.searched', detail: 'pat'},
  ]);
  expect((await actionsOf(desk, 'type=changes')).join()).not.toMatch(/viewed|copied|searched/);
});

test('a file is logged as opened whatever the caller calls it, and a saved copy once it is shown', async () => {
  const clinic = await server.createClinic();
  const {desk, doctor} = clinic;
  const ids = await fillClinic(clinic, await addCase(clinic, 'Asha'));
  await desk.call('get', `/reports/${ids.report}/file`, {headers: {'x-purpose': 'copy'}});
  const subjects = ['patient', 'visit', 'vitals', 'order', 'followUp'];
  const at = new Date().toISOString();
  await doctor.post('/audit/views', {
    views: subjects.map(subject => ({subject, id: ids[subject], at})),
  });

  expect(await actionsOf(desk, `type=views&patientId=${ids.patient}`)).toEqual([
    'report.opened',
    ...subjects.map(subject => `${subject}.viewedOffline`),
  ]);
});

test("a sign-in and a sign-out name the member, in their clinic's log or their centre's clinics'", async () => {
  const {desk, doctor, addCentre} = await server.createClinic();
  for (const person of [doctor, await addCentre('lab')]) {
    const {token} = await server.anonymous.post('/auth/login', {
      email: person.email,
      password: person.password,
    });
    await server.as(token).post('/auth/logout');
    expect(await logOf(desk, `type=signIns&memberId=${person.id}`)).toMatchObject([
      {action: 'member.signed_in', userId: person.userId},
      {action: 'member.signed_out', userId: person.userId},
    ]);
  }
});

test('a wrong password, a wrong code and a deactivated member are logged as failed sign-ins', async () => {
  const {desk, doctor} = await server.createClinic();
  const {verifyPhone, requestCode} = accountSteps(server);
  const {email, password} = doctor;
  const phone = newPhone();
  await verifyPhone(doctor, phone);
  const code = otherThan(await requestCode(phone));
  const tryTo = (path, body) => outcome(server.anonymous, path, body);

  expect(await tryTo('/auth/login', {email, password: 'not theirs'})).toBe('401 sign_in_refused');
  expect(await tryTo('/auth/otp/verify', {phone, code})).toBe('401 code_wrong');
  await desk.patch(`/members/${doctor.id}`, {isActive: false});
  expect(await tryTo('/auth/login', {email, password})).toBe('403 account_inactive');

  expect(await actionsOf(desk, `type=signIns&memberId=${doctor.id}`)).toEqual(
    Array(3).fill('member.sign_in_failed'),
  );
});

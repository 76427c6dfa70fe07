import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {members} from '../../../server/src/features/accounts/tables';
import {clinics} from '../../../server/src/features/clinics/tables';
import {patients} from '../../../server/src/features/patients/tables';
import {sessions} from '../../../server/src/shared/access/tables';
import {auditLog} from '../../../server/src/shared/audit/tables';
import {serverForFile} from '../../support/serverForFile';

// Every change here goes straight to the database, as another server's would.
const server = await serverForFile();
const {db} = server;

const NEW_PATIENT = {name: 'Asha Rao', sex: 'f', ageYears: 30};
const batchOf = (...urls) =>
  `/batch?reads=${encodeURIComponent(JSON.stringify(urls.map(url => ({url}))))}`;
const changeMember = ({id}, changes) => db.update(members).set(changes).where(eq(members.id, id));
const listActions = async ({id}) =>
  (await db.select().from(auditLog).where(eq(auditLog.memberId, id))).map(({action}) => action);

const clinic = await server.createClinic();
const patient = await clinic.addPatient();

const ENDINGS = {
  'signed out': ({id}) => db.delete(sessions).where(eq(sessions.memberId, id)),
  'timed out': ({id}) =>
    db.update(sessions).set({expiresAt: '2020-01-01T00:00:00Z'}).where(eq(sessions.memberId, id)),
  deactivated: person => changeMember(person, {isActive: false}),
};

const REQUESTS = [
  ['a logged read', 200, 'GET', `/patients/${patient.id}`],
  ['an unchanged poll', 200, 'GET', '/queue', {isPoll: true}],
  ['a read that needs no query', 200, 'GET', '/lab-tests'],
  ['a search', 200, 'GET', '/patients?q=test'],
  ['a repeated search', 200, 'GET', '/patients?q=test', {isPoll: true}],
  ['a batch', 200, 'GET', batchOf('/patients?q=test', `/prescriptions/${randomUUID()}`)],
  ['a logged refusal', 403, 'GET', `/prescriptions/${randomUUID()}`],
  ['an invalid write', 400, 'POST', '/patients', {body: {}}],
  ['a write', 201, 'POST', '/patients', {body: NEW_PATIENT}],
  ['a replay', 201, 'POST', '/patients', {body: NEW_PATIENT, headers: {'idempotency-key': 'a'}}],
];

test.each(REQUESTS)(
  '%s that has just worked gets 401 and leaves nothing once the session has ended',
  async (_name, status, method, path, {isPoll, ...options} = {}) => {
    for (const [ending, end] of Object.entries(ENDINGS)) {
      const person = await clinic.addMember({role: 'staff', displayName: 'Desk B'});
      const first = await person.call(method, path, options);
      expect(first.status).toBe(status);
      const readStored = async () => [await listActions(person), await db.$count(patients)];
      const stored = await readStored();

      await end(person);
      const poll = {headers: {'if-none-match': first.headers.get('etag')}};
      const second = await person.call(method, path, isPoll ? poll : options);
      expect(second.body, ending).toMatchObject({code: 'session_expired'});
      expect(second.headers.has('x-cache-version')).toBe(false);
      expect(await readStored()).toEqual(stored);
    }
  },
);

test('a change of rights holds from the next request', async () => {
  const {desk} = await server.createClinic();
  const statuses = [];
  for (const isAdmin of [true, false, true]) {
    await changeMember(desk, {isAdmin});
    statuses.push((await desk.call('GET', '/audit')).status);
  }
  expect(statuses).toEqual([200, 403, 200]);
});

test('a request that starts again is served and logged once, with the new settings', async () => {
  const {id, desk, doctor, addPatient} = await server.createClinic();
  const [first, second] = [await addPatient(), await addPatient()];
  const setPace = avgConsultMin =>
    db.update(clinics).set({avgConsultMin}).where(eq(clinics.id, id));
  await desk.post('/waitlist/checkin', {patientId: first.id, doctorId: doctor.id});

  await setPace(7);
  const entry = await desk.post('/waitlist/checkin', {patientId: second.id, doctorId: doctor.id});
  expect(entry).toMatchObject({token: 2, estimatedWaitMin: 7});

  await setPace(8);
  expect((await desk.get('/patients?q=test')).items).toHaveLength(2);
  await setPace(9);
  const {items} = await desk.get(batchOf('/queue', '/patients?q=test'));
  expect(items.map(({status}) => status)).toEqual([200, 200]);
  expect(JSON.parse(items[0].body).items[1].estimatedWaitMin).toBe(9);
  expect((await listActions(desk)).filter(action => action === 'patient.searched')).toHaveLength(2);
});

test('a patient whose link is taken from their session reads no more', async () => {
  const person = await clinic.linkPatient(patient);
  await person.get('/prescriptions');
  await db.update(sessions).set({memberId: null}).where(eq(sessions.memberId, person.id));
  expect((await person.call('GET', '/prescriptions')).status).toBe(403);
});

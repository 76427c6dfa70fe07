import {gt, max, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {uploadForm} from '../../../dev/uploadForm';
import {ROUTES} from '../../../server/src/features/features';
import {auditLog} from '../../../server/src/shared/audit/tables';
import {addCase, fillClinic, SAMPLE_ITEM} from '../../support/fillClinic';
import {nameOf, sampleRequest, sendRequest, slotsOf} from '../../support/sampleRequests';
import {serverForFile} from '../../support/serverForFile';
import {accountSteps, newEmail, newPhone, PASSWORD} from '../accounts/accountSteps';

/** The routes that may write, or name a patient, with no entry. */
const UNLOGGED = {
  'GET /audit': 'It is the log',
  'GET /batch': 'Each of its reads logs itself',
  'GET /inbox/prescriptions': 'Nothing clinical',
  'GET /notices': 'Nothing clinical',
  'GET /patients/:id/access': 'Nothing clinical',
  'GET /queue': "Only today's list, with the desk's note of each complaint",
  'GET /auth/session': "The caller's own name",
  'POST /auth/activity': 'Only extends the session',
  'POST /notices/read': 'Not a record',
  'PATCH /doctors/:id': 'Not a record',
  'PATCH /me': 'Logs only a change of name',
  'POST /habits/advice': "A doctor's own preference",
  'PUT /habits/defaults/:id': "A doctor's own preference",
  'DELETE /habits/defaults/:id': "A doctor's own preference",
  'POST /me/totp': 'Logged once it is confirmed',
  'POST /me/phone/request': 'Logged once the phone is verified',
};

/** Where the plain sample request would change nothing. */
const MAKES_A_CHANGE = {
  'PATCH /bills/:id': () => ({body: {isWaived: true}}),
  'PATCH /clinic': () => ({body: {avgConsultMin: 17}}),
  'PUT /clinic/two-step': () => ({body: {isRequired: false}}),
  'PATCH /conditions/:id': () => ({body: {status: 'resolved'}}),
  'POST /patients/:id/medicines/stop': () => ({body: {medicineId: SAMPLE_ITEM.medicineId}}),
  'PATCH /members/:id': () => ({body: {isAdmin: true}}),
  'POST /merges': ids => ({body: {duplicateId: ids.newcomer}}),
  'PATCH /orders/:id': ids => ({params: {id: ids.openOrder}}),
  'DELETE /prescriptions/:id': ids => ({params: {id: ids.draft}}),
  'POST /prescriptions/:id/handovers': () => ({body: {medicineIds: [SAMPLE_ITEM.medicineId]}}),
  'PATCH /visits/:id': () => ({body: {notes: 'Better'}}),
  'POST /waitlist/checkin': ids => ({body: {patientId: ids.newcomer}}),
};

const MARK = 'Zorawar';

const server = await serverForFile();

const {signInByPhone, textedCode, totpCode, setUpTwoStep} = accountSteps(server);

/** Writes that need a password, a code or a spreadsheet. Each gives its caller, path, body and action. */
const PREPARED = {
  'POST /auth/link': async ({addPatient}) => {
    const phone = newPhone();
    const {dob} = await addPatient({phone});
    return [await signInByPhone(phone), '/auth/link', {dob}, 'patient.linked'];
  },
  'POST /auth/password/change': ({doctor}) => {
    const body = {currentPassword: doctor.password, password: PASSWORD};
    return [doctor, '/auth/password/change', body, 'member.password_changed'];
  },
  'POST /me/phone/verify': async ({doctor}) => {
    const phone = newPhone();
    await doctor.post('/me/phone/request', {phone, password: doctor.password});
    const body = {phone, code: await textedCode(phone)};
    return [doctor, '/me/phone/verify', body, 'member.phone_verified'];
  },
  'POST /me/phone/remove': ({doctor}) => {
    const body = {password: doctor.password};
    return [doctor, '/me/phone/remove', body, 'member.phone_removed'];
  },
  'POST /me/totp/confirm': async ({doctor}) => {
    const {uri} = await doctor.post('/me/totp', {password: doctor.password});
    return [doctor, '/me/totp/confirm', {code: totpCode(uri)}, 'member.two_step_set_up'];
  },
  'POST /me/totp/remove': async ({doctor}) => {
    const body = {password: doctor.password, code: (await setUpTwoStep(doctor)).recoveryCodes[0]};
    return [doctor, '/me/totp/remove', body, 'member.two_step_removed'];
  },
  'POST /centres/link': async ({desk}) => {
    const lab = await (await server.createClinic()).addCentre('lab');
    return [lab, '/centres/link', await desk.post('/centres/codes'), 'centre.linked'];
  },
  'POST /centres/:id/invite': async ({desk}) => {
    const {id} = await desk.post('/centres', {name: 'New lab', type: 'lab', email: newEmail()});
    return [desk, `/centres/${id}/invite`, {email: newEmail()}, 'invite.sent'];
  },
  'POST /imports/patients': ({desk}) => {
    const list = uploadForm('Name,Sex,Age\nImported One,F,40\n', 'list.csv');
    return [desk, '/imports/patients', list, 'import.started'];
  },
  'POST /imports/medicines': ({desk}) => {
    const list = uploadForm('Name,Form\nImported syrup,syrup\n', 'list.csv');
    return [desk, '/imports/medicines', list, 'import.started'];
  },
};

const openClinic = async () => {
  const clinic = await server.createClinic({remoteJoin: true});
  const people = await addCase(clinic, MARK);
  const ids = await fillClinic(clinic, people);
  const referral = {visitId: ids.visit, centreId: ids.lab, testType: 'CBC'};
  ids.openOrder = (await clinic.doctor.post('/orders', referral)).id;
  ids.newcomer = (await clinic.addPatient()).id;
  const callers = [clinic.doctor, clinic.desk, people.patient, people.lab, people.pharmacy];
  return {ids, callers};
};

const loggedDuring = async send => {
  const [{last}] = await server.db.select({last: max(auditLog.sequence)}).from(auditLog);
  const reply = await send();
  const entries = await server.db.select().from(auditLog).where(gt(auditLog.sequence, last));
  return {reply, entries: entries.filter(entry => entry.userId)};
};

const named = routes => routes.map(route => [nameOf(route), route]);
const signedIn = ROUTES.filter(route => route.allow !== 'anyone' && !UNLOGGED[nameOf(route)]);
const reads = signedIn.filter(
  ({method, reply}) => method === 'get' && reply !== 'text/event-stream',
);
const writes = signedIn.filter(route => route.method !== 'get' && !PREPARED[nameOf(route)]);
const readOnly = await openClinic();

test('the exceptions name routes that exist', () => {
  expect(ROUTES.map(nameOf)).toEqual(
    expect.arrayContaining(Object.keys({...UNLOGGED, ...PREPARED})),
  );
});

test.each(named(reads))(
  '%s logs a reply that names a patient, as a view or a copy',
  async (_name, route) => {
    const {ids, callers} = readOnly;
    const byPatient = slotsOf(route).find(({path}) => path.join('.') === 'query.patientId');
    const requests = [sampleRequest(route, ids), sampleRequest(route, ids, byPatient, ids.patient)];
    for (const person of callers) {
      for (const request of byPatient ? requests : requests.slice(0, 1)) {
        for (const headers of [{}, {'x-purpose': 'copy'}]) {
          const {reply, entries} = await loggedDuring(() =>
            sendRequest(person, route, {...request, headers}),
          );
          if (reply.status === 200 && new RegExp(`${MARK} Rao|${ids.patient}`).test(reply.bytes)) {
            const actions = entries
              .filter(({memberId}) => memberId === person.id)
              .map(({action}) => action);
            expect(actions, `as ${person.role}`).not.toEqual([]);
            expect(actions.join()).not.toContain(headers['x-purpose'] ? '.viewed' : '.copied');
          }
        }
      }
    }
  },
);

const digestRecords = async () => {
  const digests = server.services.recordKinds
    .filter(kind => kind.auditSubject)
    .map(
      ({table, auditSubject}) => sql`select ${auditSubject}::text as subject,
        md5(string_agg(each_row::text, '' order by id)) from ${table} each_row`,
    );
  return (await server.db.execute(sql.join(digests, sql` union all `))).rows;
};

const tryWrite = async (route, {ids, callers}) => {
  const sample = sampleRequest(route, ids);
  const extra = MAKES_A_CHANGE[nameOf(route)]?.(ids);
  const request = {...sample, ...extra, body: sample.body && {...sample.body, ...extra?.body}};
  const before = await digestRecords();
  let outcome;
  for (const person of callers) {
    outcome = {person, ...(await loggedDuring(() => sendRequest(person, route, request)))};
    if (outcome.reply.status !== 403) {
      break;
    }
  }
  const changed = (await digestRecords()).filter(({md5}, index) => md5 !== before[index].md5);
  const logged = outcome.entries
    .filter(({memberId, action}) => memberId === outcome.person.id && !action.endsWith('refused'))
    .map(({action}) => action.split('.')[0].replace('allergy', 'patient'));
  return {...outcome, logged, changed: changed.map(({subject}) => subject)};
};

let inUse = await openClinic();

test.each(named(writes))(
  '%s logs who did it, under each kind of record that it changes',
  async (_name, route) => {
    let outcome = await tryWrite(route, inUse);
    if (outcome.reply.status >= 300 || outcome.logged.length === 0) {
      // An earlier write may have used up what this one needs.
      inUse = await openClinic();
      outcome = await tryWrite(route, inUse);
    }
    const {reply, logged, changed} = outcome;
    expect(reply.status, `add it to MAKES_A_CHANGE: ${reply.bytes}`).toBeLessThan(300);
    expect(logged).not.toEqual([]);
    expect(logged).toEqual(expect.arrayContaining(changed));
  },
);

test.each(Object.entries(PREPARED))('%s logs who did it', async (_name, prepare) => {
  const clinic = await server.createClinic();
  const [person, path, body, action] = await prepare(clinic);
  const {userId} = await server.services.authenticate(`Bearer ${person.token}`);
  const {entries} = await loggedDuring(() => person.post(path, body));
  expect(entries).toContainEqual(expect.objectContaining({action, userId, clinicId: clinic.id}));
});

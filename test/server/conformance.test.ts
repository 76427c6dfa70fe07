import {millisecondsInMinute} from 'date-fns/constants';
import {randomInt, randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {sessionSchema} from '../../contract/schemas/accounts';
import {clinicSchema} from '../../contract/schemas/clinics';
import {pageOf} from '../../contract/schemas/common';
import {groupSchema, habitsSchema} from '../../contract/schemas/groups';
import {medicineChangesSchema} from '../../contract/schemas/medicines';
import {noticePageSchema} from '../../contract/schemas/notices';
import {orderSchema} from '../../contract/schemas/orders';
import {patientChangesSchema, patientSchema} from '../../contract/schemas/patients';
import {prescriptionSchema} from '../../contract/schemas/prescriptions';
import {queueSchema} from '../../contract/schemas/queue';
import {reportSchema} from '../../contract/schemas/reports';
import {listedVisitSchema} from '../../contract/schemas/visits';
import {uploadForm} from '../../dev/uploadForm';
import {itemNamed} from '../support/memoryApi/catalogue';
import {createMemoryApi} from '../support/memoryApi/createMemoryApi';
import {serverForFile} from '../support/serverForFile';

const AMOXICILLIN = itemNamed('Amoxicillin 500 mg capsule');
const PDF = '%PDF-1.4\n%%EOF\n';
const refusal = (status, code, rest = {}) => ({status, body: {code, ...rest}});
const DENIED = refusal(403, 'access_denied');
const send = (person, method, path, body) => person.call(method, path, {body});

describe.each([
  ['the real server', await serverForFile()],
  ['the in-memory API', createMemoryApi()],
])('%s', (_name, api) => {
  const consult = async patientFields => {
    const clinic = await api.createClinic();
    const patient = await clinic.addPatient(patientFields);
    const visit = await clinic.doctor.post('/visits', {patientId: patient.id});
    const body = {id: randomUUID(), visitId: visit.id, status: 'sent', items: [AMOXICILLIN]};
    return {...clinic, patient, visit, body};
  };

  test('signs in by password, and out again', async () => {
    const {email, password, id} = (await api.createClinic()).doctor;
    expect(
      await send(api.anonymous, 'post', '/auth/login', {email, password: 'wrong'}),
    ).toMatchObject(refusal(401, 'sign_in_refused'));

    const session = sessionSchema.parse(await api.anonymous.post('/auth/login', {email, password}));
    expect(session.member).toMatchObject({id, role: 'doctor'});
    const doctor = api.as(session.token);
    expect(await doctor.call('post', '/auth/logout')).toMatchObject({status: 204});
    expect(await doctor.call('get', '/queue')).toMatchObject(refusal(401, 'session_expired'));
  });

  test('takes a phone code once', async () => {
    const phone = `+9198${randomInt(10_000_000, 100_000_000)}`;
    await (await api.createClinic()).addPatient({phone});
    expect((await send(api.anonymous, 'post', '/auth/otp/request', {phone})).status).toBe(202);
    const [code] = /\d{6}/.exec((await api.messagesTo(phone))[0].text);

    const verify = () => send(api.anonymous, 'post', '/auth/otp/verify', {phone, code});
    expect(await verify()).toMatchObject({status: 200, body: {member: null}});
    expect(await verify()).toMatchObject(refusal(401, 'code_wrong'));
  });

  test('takes an invite once', async () => {
    const {desk, id: clinicId} = await api.createClinic();
    const email = `${randomUUID()}@example.com`;
    await desk.post('/invites', {email, role: 'doctor'});
    const [, token] = /token=([\w-]+)/.exec((await api.messagesTo(email))[0].text);

    const body = {token, displayName: 'Doctor B', password: 'a long password'};
    const accept = () => send(api.anonymous, 'post', '/auth/invite/accept', body);
    expect((await accept()).body.member).toMatchObject({clinicId, role: 'doctor'});
    expect(await accept()).toMatchObject(refusal(401, 'invite_expired'));
  });

  test('registers, finds and syncs patients', async () => {
    const {desk, addPatient} = await api.createClinic();
    const patient = patientSchema.parse(await addPatient({name: "Zoé O'Brien"}));
    expect(patient).toMatchObject({code: 'P-000001', allergiesAsked: false});
    expect((await desk.get('/patients?q=brien+zoe')).items).toMatchObject([{id: patient.id}]);
    expect(await send(desk, 'post', '/patients', {name: ' ', sex: 'f'})).toMatchObject(
      refusal(400, 'required', {field: 'name'}),
    );

    const {revision} = patientChangesSchema.parse(await desk.get('/patients/changes'));
    const changes = async () => (await desk.get(`/patients/changes?since=${revision}`)).items;
    expect(await changes()).toEqual([]);
    await desk.post(`/patients/${patient.id}/allergies`, {add: ['penicillin']});
    expect(await changes()).toMatchObject([{allergies: ['penicillin']}]);
  });

  test('runs the queue, and answers a stale move with the current entry', async () => {
    const {desk, doctor, addPatient} = await api.createClinic();
    const checkIn = ({id}) =>
      send(desk, 'post', '/waitlist/checkin', {patientId: id, doctorId: doctor.id});
    const move = (person, {body}, status) =>
      send(person, 'patch', `/waitlist/${body.id}`, {status});
    const patient = await addPatient();
    const first = await checkIn(patient);
    const second = await checkIn(await addPatient());
    expect(second).toMatchObject({status: 201, body: {token: 2, estimatedWaitMin: 10}});
    expect(await checkIn(patient)).toMatchObject({status: 200, body: {token: 1}});

    expect(await move(desk, first, 'in_consultation')).toMatchObject(DENIED);
    const {visitId} = (await move(doctor, first, 'in_consultation')).body;
    expect(await move(doctor, second, 'in_consultation')).toMatchObject(
      refusal(409, 'finish_current_first'),
    );
    expect(await move(desk, first, 'no_show')).toMatchObject(
      refusal(409, 'entry_moved', {current: {status: 'in_consultation'}}),
    );
    await doctor.patch(`/visits/${visitId}`, {status: 'done'});
    expect(queueSchema.parse(await desk.get('/queue')).items).toMatchObject([
      {token: 2, position: 1},
    ]);
  });

  test('holds a prescription until its warning is confirmed by key', async () => {
    const {doctor, patient, body} = await consult({allergies: ['penicillin']});
    const history = async () => (await doctor.get(`/prescriptions?patientId=${patient.id}`)).items;
    const held = await send(doctor, 'post', '/prescriptions', body);
    expect(held).toMatchObject(
      refusal(409, 'warnings_unconfirmed', {warnings: [{kind: 'allergy'}]}),
    );
    expect(await history()).toEqual([]);

    await doctor.post('/prescriptions', {...body, confirmedWarnings: [held.body.warnings[0].key]});
    await doctor.post('/prescriptions', {...body, status: 'draft', items: []});
    expect(prescriptionSchema.array().parse(await history())).toMatchObject([
      {status: 'sent', items: [AMOXICILLIN]},
    ]);
  });

  test("results an order with its own centre's PDF, judged by content", async () => {
    const {doctor, patient, visit, addCentre} = await consult();
    const lab = await addCentre('lab');
    const referral = {visitId: visit.id, centreId: lab.centreId, testType: 'CBC'};
    const order = orderSchema.parse(await doctor.post('/orders', referral));
    const upload = (centre, content) => {
      const form = uploadForm(content, 'report.pdf', {summary: 'Normal'});
      return send(centre, 'post', `/orders/${order.id}/report`, form);
    };

    expect(await upload(lab, 'Plain text')).toMatchObject(refusal(415, 'file_type_wrong'));
    expect(await upload(await addCentre('lab'), PDF)).toMatchObject(DENIED);
    expect((await upload(lab, PDF)).status).toBe(201);
    expect((await lab.get('/orders?status=resulted')).items).toMatchObject([{id: order.id}]);
    const {items} = pageOf(reportSchema).parse(
      await doctor.get(`/reports?patientId=${patient.id}`),
    );
    expect(items).toMatchObject([{summary: 'Normal', seenByDoctor: false}]);
  });

  test('replays a write by its key, and refuses the key for another', async () => {
    const {desk} = await api.createClinic();
    const headers = {'idempotency-key': randomUUID()};
    const register = name =>
      desk.call('post', '/patients', {body: {name, sex: 'm', ageYears: 30}, headers});
    const {status, body} = await register('Ravi');
    expect(await register('Ravi')).toMatchObject({status, body});
    expect(await register('Arun')).toMatchObject(refusal(422, 'idempotency_key_reused'));
    expect((await desk.get('/patients')).items).toHaveLength(1);
  });

  test('denies another role, patient or clinic, and an unknown ID, alike', async () => {
    const {desk, doctor, patient, body, addPatient, linkPatient} = await consult();
    const path = `/prescriptions/${(await doctor.post('/prescriptions', body)).id}`;
    expect(await (await linkPatient(patient)).call('get', path)).toMatchObject({status: 200});
    expect(await (await linkPatient(await addPatient())).call('get', path)).toMatchObject(DENIED);
    expect(await (await api.createClinic()).doctor.call('get', path)).toMatchObject(DENIED);
    expect(await doctor.call('get', `/prescriptions/${randomUUID()}`)).toMatchObject(DENIED);
    expect(await send(desk, 'post', '/prescriptions', body)).toMatchObject(DENIED);
  });

  test("gives what a consultation reads in the contract's shapes", async () => {
    const {doctor, visit} = await consult();
    await doctor.post('/groups', {name: 'Fever', items: [AMOXICILLIN]});
    const read = async (schema, path) => schema.parse(await doctor.get(path));
    expect((await read(pageOf(groupSchema), '/groups')).items).toMatchObject([{name: 'Fever'}]);
    expect((await read(pageOf(listedVisitSchema), '/visits')).items).toMatchObject([
      {id: visit.id},
    ]);
    expect((await read(habitsSchema, '/habits')).ownDefaults).toEqual([]);
    expect((await read(clinicSchema, '/clinic')).doctors).toMatchObject([{id: doctor.id}]);
    expect((await read(noticePageSchema, '/notices')).unreadCount).toBe(0);
    expect((await read(medicineChangesSchema, '/medicines/changes')).starter).not.toHaveLength(0);
    expect((await doctor.get('/medicines?q=amoxi')).items[0].name).toMatch(/^Amoxicillin/);
  });

  test('ends a session after 30 minutes without a write, whatever it reads', async () => {
    const {desk, doctor} = await api.createClinic();
    await api.moveClock(new Date(Date.now() + 20 * millisecondsInMinute));
    await desk.get('/queue');
    await doctor.post('/auth/activity');
    await api.moveClock(new Date(Date.now() + 31 * millisecondsInMinute));
    expect(await desk.call('get', '/queue')).toMatchObject(refusal(401, 'session_expired'));
    expect(await doctor.call('get', '/queue')).toMatchObject({status: 200});
  });
});

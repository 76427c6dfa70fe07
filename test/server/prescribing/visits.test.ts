import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {starterItem} from '../../../dev/starterItem';
import {starterMedicines} from '../../../server/src/features/medicines/catalogue';
import {CETIRIZINE, PARACETAMOL, startConsulting} from '../../support/consulting';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const consult = async () => startConsulting(await server.createClinic());
const statusOf = async (person, method, path, body) =>
  (await person.call(method, path, {body})).status;

describe('visits', () => {
  test('a visit held offline keeps its ID and date, and is started once', async () => {
    const {doctor, patient, visit} = await consult();
    const offline = {id: randomUUID(), patientId: patient.id, date: '2024-03-05'};
    await doctor.post('/visits', offline);
    expect(await doctor.post('/visits', offline)).toMatchObject(offline);
    await doctor.patch(`/visits/${offline.id}`, {status: 'done'});
    expect((await doctor.get(`/visits?patientId=${patient.id}`)).items).toHaveLength(2);
    expect((await doctor.get('/visits')).items).toMatchObject([
      {id: visit.id, patientName: patient.name},
    ]);
    expect((await doctor.get(`/patients/${patient.id}`)).lastVisitDate).toBe(offline.date);

    const stranger = await consult();
    expect(
      await statusOf(stranger.doctor, 'post', '/visits', {
        id: visit.id,
        patientId: stranger.patient.id,
      }),
    ).toBe(403);
  });

  test.each([
    ['in_consultation', 'done'],
    ['no_show', 'no_show'],
  ])('Finish takes an entry that is %s to %s, and the visit lands', async (status, after) => {
    const {desk, doctor, patient, visit, prescribe} = await consult();
    const entry = await desk.post('/waitlist/checkin', {
      patientId: patient.id,
      doctorId: doctor.id,
    });
    await (status === 'no_show' ? desk : doctor).patch(`/waitlist/${entry.id}`, {
      status,
      visitId: visit.id,
    });
    expect((await prescribe([PARACETAMOL])).status).toBe('sent');
    expect((await doctor.patch(`/visits/${visit.id}`, {status: 'done'})).status).toBe('done');
    expect((await desk.get('/queue?include=closed')).items).toMatchObject([{status: after}]);
  });

  test('two versions of a note are both kept, and each can be edited further', async () => {
    const {doctor, visit} = await consult();
    const write = async (notesBefore, notes) =>
      (await doctor.patch(`/visits/${visit.id}`, {notes, notesBefore})).notes;
    await write('', 'Cough');
    expect(await write('Cough', 'Dry cough')).toBe('Dry cough');
    expect(await write('Cough', 'Cough and fever')).toMatch(/^Dry cough\W+Cough and fever$/);
    expect(await write('Cough and fever', 'Fever')).toMatch(/^Dry cough\W+Fever$/);
  });

  test('advice is kept, and an amendment keeps the earlier text', async () => {
    const {doctor, visit} = await consult();
    const path = `/visits/${visit.id}`;
    await doctor.patch(path, {advice: 'Rest'});
    await doctor.patch(path, {advice: 'Rest\nFluids', status: 'done'});
    expect(await doctor.patch(path, {advice: 'Walk'})).toMatchObject({advice: 'Walk'});
    expect((await doctor.get(`${path}/history`)).items).toMatchObject([
      {before: {advice: 'Rest\nFluids'}, isAmendment: true},
    ]);
  });

  test('a diagnosis prints unless it is turned off, or was queued with no word on printing', async () => {
    const {doctor, visit} = await consult();
    const queued = () => ({'Idempotency-Key': randomUUID(), 'X-Done-At': visit.createdAt});
    const printsAfter = async (body, headers = {}) =>
      (await doctor.call('patch', `/visits/${visit.id}`, {body, headers})).body.printsDiagnosis;

    expect(await printsAfter({diagnosis: 'Fever'})).toBe(true);
    expect(await printsAfter({notes: 'Three days'}, queued())).toBe(true);
    expect(await printsAfter({diagnosis: 'Depression'}, queued())).toBe(false);
    expect(await printsAfter({diagnosis: 'Depression; fever', advice: 'Rest'})).toBe(false);
    expect(await printsAfter({diagnosis: 'Fever', printsDiagnosis: true}, queued())).toBe(true);
    expect(await printsAfter({printsDiagnosis: false})).toBe(false);
  });

  test('the desk records and corrects vitals before any visit', async () => {
    const {desk, doctor, addPatient} = await consult();
    const {id: patientId} = await addPatient({name: 'New Patient'});
    const {id} = await desk.post('/vitals', {patientId, weightKg: 27, pulse: 80});
    await desk.post('/vitals', {id, patientId, weightKg: 72.5, temperature: 98.6});
    expect((await doctor.get(`/vitals?patientId=${patientId}`)).items).toMatchObject([
      {id, weightKg: 72.5, temperature: 98.6, pulse: null},
    ]);
    for (const measures of [
      {},
      {systolic: 120},
      {systolic: 80, diastolic: 120},
      {temperature: 60},
    ]) {
      expect(await statusOf(desk, 'post', '/vitals', {patientId, ...measures})).toBe(400);
    }
    const stranger = await consult();
    expect(
      await statusOf(stranger.desk, 'post', '/vitals', {
        id,
        patientId: stranger.patient.id,
        pulse: 60,
      }),
    ).toBe(403);
    await desk.delete(`/vitals/${id}`);
    expect((await doctor.get(`/vitals?patientId=${patientId}`)).items).toEqual([]);
  });
});

describe('groups and habits', () => {
  test('own groups are private, and shared ones need the admin flag', async () => {
    const {desk, doctor, addMember} = await consult();
    const colleague = await addMember({role: 'doctor', displayName: 'Doctor B'});
    const items = [PARACETAMOL];
    const own = await doctor.post('/groups', {name: 'Mine', items});
    const shared = await desk.post('/groups', {name: 'Ours', items});
    expect((await doctor.get('/groups')).items).toEqual([own, shared]);
    expect((await colleague.get('/groups')).items).toEqual([shared]);
    expect(await statusOf(doctor, 'post', '/groups', {name: 'New', items, isShared: true})).toBe(
      403,
    );
    expect(await statusOf(doctor, 'post', '/groups', {...shared, isShared: false})).toBe(403);
    expect(await statusOf(desk, 'delete', `/groups/${own.id}`)).toBe(403);
    expect(await statusOf((await consult()).desk, 'delete', `/groups/${shared.id}`)).toBe(403);
    await doctor.delete(`/groups/${own.id}`);
    expect((await doctor.get('/groups')).items).toEqual([shared]);
  });

  test('a group holds up to 20 different medicines', async () => {
    const {doctor} = await consult();
    const items = starterMedicines
      .slice(0, 21)
      .map(({name}) => starterItem(name, {dose: '1', days: 1}));
    const statusWith = listed =>
      statusOf(doctor, 'post', '/groups', {name: 'Large', items: listed});
    expect(await statusWith(items.slice(1))).toBe(201);
    expect(await statusWith(items)).toBe(400);
    expect(await statusWith([PARACETAMOL, PARACETAMOL])).toBe(400);
  });

  test('a group carries the rest of a visit, and a save that leaves it out keeps it', async () => {
    const {doctor} = await consult();
    const extras = {
      diagnosis: 'Diabetes',
      tests: ['HbA1c'],
      advice: 'Walk',
      followUpInterval: 'threeMonths',
    };
    const {id} = await doctor.post('/groups', {name: 'Review', items: [], ...extras});
    await doctor.post('/groups', {id, name: 'Review', items: [PARACETAMOL]});
    expect((await doctor.get('/groups')).items).toMatchObject([{items: [PARACETAMOL], ...extras}]);
    const cleared = {id, name: 'Review', items: [PARACETAMOL], tests: [], followUpInterval: null};
    expect(await doctor.post('/groups', cleared)).toMatchObject(cleared);
    expect(await statusOf(doctor, 'post', '/groups', {name: 'Empty', items: []})).toBe(400);
  });

  test("saved advice is the doctor's own, up to 50 lines", async () => {
    const {doctor, addMember} = await consult();
    const other = await addMember({role: 'doctor', displayName: 'Doctor B'});
    await doctor.post('/habits/advice', {add: ['Rest', 'Fluids']});
    await doctor.post('/habits/advice', {add: ['Rest', 'आराम करें'], remove: ['Fluids']});
    await other.post('/habits/advice', {remove: ['Rest']});
    const many = Array.from({length: 49}, (_, index) => `Line ${index}`);
    expect(await statusOf(doctor, 'post', '/habits/advice', {add: many})).toBe(409);
    expect((await doctor.get('/habits')).adviceLines).toEqual(['Rest', 'आराम करें']);
    expect((await other.get('/habits')).adviceLines).toEqual([]);
  });

  test('each of several diagnoses is offered again by itself', async () => {
    const {doctor, visit, prescribe} = await consult();
    await doctor.patch(`/visits/${visit.id}`, {diagnosis: 'Asthma; Sprain, left ankle'});
    await prescribe([CETIRIZINE]);
    expect((await doctor.get('/habits')).diagnoses).toMatchObject([
      {diagnosis: 'Asthma'},
      {diagnosis: 'Sprain, left ankle'},
    ]);
  });

  test('habits follow what the doctor has sent', async () => {
    const {doctor, visit, prescribe} = await consult();
    const group = await doctor.post('/groups', {name: 'Fever', items: [PARACETAMOL]});
    const directions = {dose: '1/2 tablet', frequency: '0-0-1', days: 4, instructions: ''};
    await prescribe([CETIRIZINE], {status: 'draft'});
    await prescribe([PARACETAMOL], {groupIds: [group.id], pharmacyId: null});
    await prescribe([{...CETIRIZINE, ...directions}, PARACETAMOL]);
    await doctor.patch(`/visits/${visit.id}`, {diagnosis: 'Viral fever'});
    await doctor.put(`/habits/defaults/${CETIRIZINE.medicineId}`, directions);
    expect(await doctor.get('/habits')).toEqual({
      adviceLines: [],
      frequentMedicineIds: [PARACETAMOL.medicineId, CETIRIZINE.medicineId],
      sentStarterIds: [PARACETAMOL.medicineId],
      ownDefaults: [{...directions, medicineId: CETIRIZINE.medicineId}],
      diagnoses: [{diagnosis: 'Viral fever', groupIds: [group.id]}],
    });
    await doctor.delete(`/habits/defaults/${CETIRIZINE.medicineId}`);
    expect((await doctor.get('/habits')).ownDefaults).toEqual([]);
  });
});

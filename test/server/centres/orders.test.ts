import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {uploadForm} from '../../../dev/uploadForm';
import {auditEntriesOf, REPORT_PDF, startOrdering, upload} from '../../support/ordering';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const start = async () => startOrdering(await server.createClinic());
const move = (person, id, status) => person.call('patch', `/orders/${id}`, {body: {status}});
const idsAt = async (person, path) => (await person.get(path)).items.map(item => item.id);
const noticesOf = async person =>
  (await person.get('/notices')).items.map(notice => notice.kind).sort();

describe('orders', () => {
  test('several tests make one order each and one notice, however often they are sent', async () => {
    const {doctor, lab, referral} = await start();
    const tests = ['ESR', 'CRP'].map(testType => ({id: randomUUID(), testType}));
    await doctor.post('/orders/batch', {...referral, tests});
    expect((await doctor.post('/orders/batch', {...referral, tests})).items).toMatchObject(tests);
    expect(await lab.get('/inbox')).toEqual({count: 2});
    expect(await noticesOf(lab)).toEqual(['orderPlaced']);
    expect((await doctor.get('/centres')).lastUsedId).toBe(lab.centreId);
  });

  test('only a doctor orders, and only from a linked lab or imaging centre', async () => {
    const {desk, order, referral, addCentre} = await start();
    await expect(desk.post('/orders', {...referral, testType: 'ESR'})).rejects.toThrow('403');
    await expect(order({centreId: (await start()).lab.centreId})).rejects.toThrow('403');
    await expect(order({centreId: (await addCentre('pharmacy')).centreId})).rejects.toThrow(
      'centre_takes_no_tests',
    );
  });

  test('the centre receives an order by opening it, and sees little of the patient', async () => {
    const {lab, doctor, order} = await start();
    const {id} = await order();
    const [listed] = (await lab.get('/orders')).items;
    expect(Object.keys(listed.patient).sort()).toEqual(['age', 'code', 'name', 'phone', 'sex']);
    expect(await idsAt(doctor, '/orders?status=ordered')).toEqual([id]);
    expect((await move(doctor, id, 'received')).status).toBe(403);
    expect((await move(lab, id, 'cancelled')).status).toBe(403);
    expect((await move(lab, id, 'received')).body.status).toBe('received');
    expect(await idsAt(doctor, '/orders?status=ordered,resulted')).toEqual([]);
    await upload(lab, id);
    expect((await move(lab, id, 'received')).body.status).toBe('resulted');
  });

  test('a search finds the patient by name, code or phone', async () => {
    const {lab, doctor, order, addPatient} = await start();
    await order();
    const patient = await addPatient({name: "Zoé O'Brien", phone: '+447400123456'});
    const visit = await doctor.post('/visits', {patientId: patient.id});
    const {id} = await order({visitId: visit.id});
    for (const q of ['brien zoe', patient.code, '7400-123456']) {
      expect(await idsAt(lab, `/orders?q=${q}`)).toEqual([id]);
    }
    expect(await idsAt(doctor, '/orders?q=%25')).toEqual([]);
  });

  test('a cancel that races an upload has exactly one winner', async () => {
    const {lab, doctor, order} = await start();
    for (let round = 0; round < 16; round++) {
      const {id} = await order();
      const [uploaded, cancelled] = await Promise.all([
        upload(lab, id),
        new Promise(resolve => setTimeout(resolve, round * 2)).then(() =>
          move(doctor, id, 'cancelled'),
        ),
      ]);
      const {status} = await doctor.get(`/orders/${id}`);
      const count = (await idsAt(doctor, `/reports?orderId=${id}`)).length;
      expect([uploaded.status, cancelled.status, count]).toEqual(
        status === 'resulted' ? [201, 409, 1] : [409, 200, 0],
      );
      expect((uploaded.body.current ?? cancelled.body.current).status).toBe(status);
    }
  });
});

describe('reports', () => {
  test('stay counted, urgent first, until a doctor opens them', async () => {
    const {lab, doctor, desk, order, patient, linkPatient, addMember} = await start();
    const colleague = await addMember({role: 'doctor', displayName: 'Doctor B'});
    const self = await linkPatient(patient);
    const {id} = await order();
    const {body: urgent} = await upload(lab, id, {isUrgent: 'true'});
    const {body: routine} = await upload(lab, id);
    expect(await noticesOf(doctor)).toEqual(['reportReady', 'reportUrgent']);
    expect(await noticesOf(self)).toEqual(['reportReady', 'reportReady']);
    expect([...(await noticesOf(desk)), ...(await noticesOf(colleague))]).toEqual([]);

    await Promise.all([desk, self, lab].map(person => person.get(urgent.fileUrl)));
    const first = await doctor.get('/inbox/reports?limit=1');
    expect(first.items).toMatchObject([{id: urgent.id, seenByDoctor: false}]);
    expect(await idsAt(doctor, `/inbox/reports?cursor=${first.nextCursor}`)).toEqual([routine.id]);
    expect(await idsAt(colleague, '/inbox/reports')).toEqual([urgent.id]);
    expect(await doctor.get('/inbox')).toEqual({count: 2});
    await doctor.get(urgent.fileUrl);
    expect(await idsAt(doctor, '/inbox/reports')).toEqual([routine.id]);
  });

  test("every view and refusal is in the log of the report's clinic", async () => {
    const {
      id: clinicId,
      lab,
      doctor,
      desk,
      order,
      patient,
      addPatient,
      linkPatient,
    } = await start();
    const {body: report} = await upload(lab, (await order()).id);
    const stranger = await linkPatient(await addPatient({name: 'Someone Else'}));
    await desk.get(`/reports?patientId=${patient.id}`);
    await lab.get(`/reports/${report.id}`);
    await doctor.get(report.fileUrl);
    expect((await stranger.call('get', report.fileUrl)).status).toBe(403);
    expect((await server.anonymous.call('get', report.fileUrl)).status).toBe(401);
    expect(await auditEntriesOf(server, report.id)).toMatchObject(
      [
        [lab, 'uploaded'],
        [desk, 'viewed'],
        [lab, 'viewed'],
        [doctor, 'opened'],
        [doctor, 'seen'],
        [stranger, 'refused'],
      ].map(([person, action]) => ({clinicId, memberId: person.id, action: `report.${action}`})),
    );
  });

  test("B's report on A's order is withdrawn: A cannot open it, and the doctor is told", async () => {
    const {lab, doctor, desk, order, patient, linkPatient} = await start();
    const self = await linkPatient(patient);
    const {id} = await order();
    const {body: wrong} = await upload(lab, id);
    const withdraw = person =>
      person.post(`/reports/${wrong.id}/withdrawal`, {reason: 'Wrong patient'});
    await expect(withdraw(desk)).rejects.toThrow('403');
    await withdraw(lab);
    expect((await withdraw(lab)).withdrawalReason).toBe('Wrong patient');

    expect((await self.call('get', wrong.fileUrl)).status).toBe(403);
    expect(await noticesOf(doctor)).toEqual(['reportReady', 'reportWithdrawn']);
    expect(await doctor.get('/inbox')).toEqual({count: 0});
    expect((await lab.get(`/orders/${id}`)).status).toBe('received');
    expect((await auditEntriesOf(server, wrong.id)).map(entry => entry.action)).toEqual(
      expect.arrayContaining(['report.uploaded', 'report.withdrawn']),
    );
    const {body: right} = await upload(lab, id);
    expect(await idsAt(self, '/reports')).toEqual([right.id]);
  });

  test('staff attach an outside report, which no centre sees', async () => {
    const {desk, doctor, lab, patient} = await start();
    const form = uploadForm(REPORT_PDF, 'old.pdf', {patientId: patient.id, title: 'Old ECG'});
    const report = await desk.post('/reports', form);
    expect(report).toMatchObject({title: 'Old ECG', orderId: null, centreId: null});
    expect(await idsAt(doctor, '/inbox/reports')).toEqual([report.id]);
    expect((await lab.call('get', report.fileUrl)).status).toBe(403);
    await expect((await start()).desk.post('/reports', form)).rejects.toThrow('403');
  });
});

describe('orders for any lab', () => {
  const attach = (person, fields) =>
    person.post('/reports', uploadForm(REPORT_PDF, 'a.pdf', fields));

  test('one waits under Orders, and no centre sees or answers it', async () => {
    const {doctor, lab, order} = await start();
    const {id, ...placed} = await order({centreId: null});
    expect(placed).toMatchObject({centreName: null, isUnlinked: false, hasNoUsers: false});
    expect(await idsAt(doctor, '/orders?status=ordered')).toEqual([id]);
    expect(await idsAt(lab, '/orders')).toEqual([]);
    expect(await noticesOf(lab)).toEqual([]);
    expect((await move(lab, id, 'received')).status).toBe(403);
    expect((await upload(lab, id)).status).toBe(403);
    expect(await doctor.get('/centres')).toMatchObject({lastUsedAnyLab: true});
    expect((await move(doctor, id, 'cancelled')).body.status).toBe('cancelled');
  });

  test('its report or values close it, and it waits again once both are taken back', async () => {
    const {desk, patient, order} = await start();
    const {id: orderId} = await order({centreId: null});
    const status = async () => (await desk.get(`/orders/${orderId}`)).status;
    const paper = {patientId: patient.id, orderId};

    const report = await attach(desk, {...paper, title: 'Blood test'});
    expect(await status()).toBe('resulted');
    expect(await idsAt(desk, `/reports?orderId=${orderId}`)).toEqual([report.id]);
    const value = await desk.post('/observations', {...paper, test: 'Haemoglobin', value: '13'});
    await desk.post(`/reports/${report.id}/withdrawal`, {reason: 'Wrong page'});
    expect(await status()).toBe('resulted');
    await desk.delete(`/observations/${value.id}`);
    expect(await status()).toBe('ordered');
  });

  test('a paper added to the chart closes the orders that it plainly answers', async () => {
    const {desk, patient, order} = await start();
    for (const testType of ['HbA1c', 'TSH', 'ECG', 'Complete blood count']) {
      await order({centreId: null, testType});
    }
    await order({testType: 'ESR'});
    const patientId = patient.id;
    const values = ['Glycated haemoglobin', 'Haemoglobin', 'ESR'].map(name => ({
      test: name,
      value: '11',
    }));
    await desk.post('/observations/batch', {patientId, values});
    await desk.post('/observations', {patientId, test: 'TSH', value: '2', takenOn: '2024-03-05'});
    await attach(desk, {patientId, title: 'ecg'});
    const {items} = await desk.get('/orders?status=ordered');
    expect(items.map(each => each.testType).sort()).toEqual(['Complete blood count', 'ESR', 'TSH']);
  });

  test("a paper cannot answer a centre's order, or another patient's", async () => {
    const {desk, patient, order, addPatient} = await start();
    const papers = [
      {patientId: patient.id, orderId: (await order()).id},
      {patientId: (await addPatient()).id, orderId: (await order({centreId: null})).id},
    ];
    for (const paper of papers) {
      await expect(attach(desk, {...paper, title: 'CBC'})).rejects.toThrow('403');
      await expect(desk.post('/observations', {...paper, test: 'ESR', value: '9'})).rejects.toThrow(
        '403',
      );
    }
  });
});

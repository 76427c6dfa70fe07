import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {starterItem} from '../../../dev/starterItem';
import {serverForFile} from '../../support/serverForFile';
import {openClinic} from './openClinic';

const server = await serverForFile();

const INJECTION = {
  ...starterItem('Diclofenac 75 mg/ml injection', {dose: '1 ml', frequency: 'stat', days: 1}),
  isGivenHere: true,
};

describe('a clinic that has set no fee', () => {
  test('gets no bill from a visit, and can still use the routes', async () => {
    const {desk, see, newBill, pay} = await openClinic(server, {hasFees: false});
    expect(await see()).toBeUndefined();
    const bill = await newBill(50000, {discount: 5000});
    expect(bill).toMatchObject({total: 45000, paid: 0, due: 45000, currency: 'INR'});
    expect(await pay(bill, 20000)).toMatchObject({receiptNumber: 1});
    expect(await pay(bill, 15000, {method: 'upi'})).toMatchObject({receiptNumber: 2});
    expect(await desk.get(`/bills/${bill.id}`)).toMatchObject({paid: 35000, due: 10000});
    expect((await desk.get('/cashbook')).byMethod).toEqual({cash: 20000, upi: 15000, card: 0});
    expect((await desk.get('/clinic')).fees).toBeNull();
  });
});

describe("a visit's bill", () => {
  test('is first, free within the days of the last charged visit, then repeat', async () => {
    const {see, wait, setFee, bills} = await openClinic(server);
    await see();
    await setFee(99900);
    for (const days of [5, 2, 1]) {
      await wait(days);
      await see();
    }
    expect((await bills()).map(({lines, total}) => [lines[0].kind, total]).reverse()).toEqual([
      ['first', 30000],
      ['review', 0],
      ['review', 0],
      ['repeat', 20000],
    ]);
  });

  test('follows a no-show, its undoing and a transfer, with its payment', async () => {
    const {checkIn, bills, move, pay, other} = await openClinic(server);
    const entry = await checkIn();
    await pay((await bills())[0], 30000);
    await move(entry, {status: 'no_show'});
    expect(await bills()).toMatchObject([{isCancelled: true, total: 0, due: -30000}]);
    await move(entry, {status: 'waiting'});
    expect(await bills()).toMatchObject([{total: 30000, due: 0}]);
    await move(entry, {doctorId: other.id});
    expect(await bills()).toMatchObject([{doctorId: other.id, total: 50000, due: 20000}]);
  });

  test('is not owed after a wrong tap and a removal, or by someone never called', async () => {
    const {checkIn, bills, move, wait, desk} = await openClinic(server);
    const entry = await checkIn();
    for (const status of ['in_consultation', 'waiting', 'removed']) {
      await move(entry, {status});
    }
    expect(await bills()).toMatchObject([{due: 0}]);
    await checkIn();
    expect(await bills()).toMatchObject([{due: 30000}]);
    await wait(1);
    expect((await desk.get('/bills?view=dues')).items).toEqual([]);
  });

  test('is made when a visit with no token is finished, and is due at the next check-in', async () => {
    const {doctor, desk, patient, bills, wait, checkIn} = await openClinic(server);
    const visit = await doctor.post('/visits', {patientId: patient.id});
    expect(await bills()).toEqual([]);
    await doctor.patch(`/visits/${visit.id}`, {status: 'done'});
    await wait(30);
    expect((await desk.get('/bills/today')).items).toEqual([]);
    await checkIn();
    expect((await desk.get('/bills/today')).items).toMatchObject([
      {due: 20000},
      {due: 30000, visitId: visit.id},
    ]);
    const page = await desk.get('/bills?limit=1');
    const next = await desk.get(`/bills?limit=1&cursor=${page.nextCursor}`);
    expect(next).toMatchObject({items: [{visitId: visit.id}], nextCursor: null});
  });

  test('gains what is given here, and loses it when that is cancelled', async () => {
    const {desk, doctor, checkIn, move, bills} = await openClinic(server);
    await desk.patch('/fees', {prices: [{name: 'Injection', amount: 8000}]});
    const {visitId} = await move(await checkIn(), {status: 'in_consultation'});
    const sent = await doctor.post('/prescriptions', {visitId, status: 'sent', items: [INJECTION]});
    expect(await bills()).toMatchObject([{total: 38000, lines: [{}, {name: INJECTION.name}]}]);
    await doctor.patch(`/prescriptions/${sent.id}`, {status: 'cancelled'});
    expect(await bills()).toMatchObject([{total: 30000}]);
  });

  test('gains one certificate, and loses it when the last is withdrawn', async () => {
    const {desk, doctor, patient, bills} = await openClinic(server);
    await desk.patch('/fees', {prices: [{name: 'Certificate', amount: 10000}]});
    const {id: visitId} = await doctor.post('/visits', {patientId: patient.id});
    const sign = kind => doctor.post('/letters', {visitId, kind, text: 'Needs rest'});
    const withdraw = ({id}) => doctor.post(`/letters/${id}/withdrawal`, {reason: 'Wrong dates'});
    await sign('referral');
    expect(await bills()).toEqual([]);
    const [wrong, corrected] = [await sign('certificate'), await sign('certificate')];
    await withdraw(wrong);
    await doctor.patch(`/visits/${visitId}`, {status: 'done'});
    expect(await bills()).toMatchObject([{total: 40000, lines: [{}, {name: 'Certificate'}]}]);
    await withdraw(corrected);
    expect(await bills()).toMatchObject([{total: 30000}]);
  });

  test('is one, at the fee that was quoted, when two desks and the doctor made it offline', async () => {
    const {desk, doctor, who, today, checkIn, setFee, pay, bills} = await openClinic(server);
    const visit = {...who, date: await today(), fee: {kind: 'first', amount: 30000}};
    await setFee(40000);
    await checkIn();
    await Promise.all([1, 2].map(() => pay({id: randomUUID()}, 30000, {visit})));
    expect(await bills()).toMatchObject([{total: 30000, paid: 60000, due: -30000}]);
    const {id} = await doctor.patch(`/bills/${randomUUID()}`, {isWaived: true, visit});
    expect(await bills()).toMatchObject([{id, total: 0, due: -60000}]);
    expect((await desk.get(`/bills/${id}/history`)).items).toMatchObject([
      {memberName: 'Doctor A', before: {total: 30000}},
      {memberName: 'Desk A', before: {total: 40000}},
    ]);
  });

  test('is one after a merge, with what was paid, and two again after the undo', async () => {
    const {desk, patient, addPatient, checkIn, bills, pay} = await openClinic(server);
    const twin = await addPatient();
    await checkIn();
    await checkIn({patientId: twin.id});
    const [twinsBill] = (await desk.get(`/bills?patientId=${twin.id}`)).items;
    await pay(twinsBill, 30000);
    const merge = await desk.post('/merges', {keptId: patient.id, duplicateId: twin.id});
    expect(await bills()).toMatchObject([
      {id: twinsBill.id, total: 30000, due: 0},
      {isCancelled: true, due: 0},
    ]);
    await desk.post(`/merges/${merge.id}/undo`);
    await checkIn({patientId: twin.id});
    expect(await bills()).toMatchObject([{due: 30000}]);
    expect(await desk.get(`/bills/${twinsBill.id}`)).toMatchObject({patientId: twin.id, due: 0});
  });
});

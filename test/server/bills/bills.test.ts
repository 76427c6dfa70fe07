import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {readXlsx} from 'hucre/xlsx';
import {describe, expect, test} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {starterItem} from '../../../dev/starterItem';
import {readPdf} from '../../support/readPdf';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

const INJECTION = {
  ...starterItem('Diclofenac 75 mg/ml injection', {dose: '1 ml', frequency: 'stat', days: 1}),
  isGivenHere: true,
};

const openClinic = async ({hasFees = true, ...fields} = {}) => {
  const clinic = await server.createClinic(fields);
  const {desk, doctor} = clinic;
  const other = await clinic.addMember({role: 'doctor', displayName: 'Doctor B'});
  const patient = await clinic.addPatient();
  const who = {patientId: patient.id, doctorId: doctor.id};
  const setFee = (first, {id} = doctor) =>
    desk.patch('/fees', {doctors: [{doctorId: id, first, repeat: 20000, freeReviewDays: 7}]});
  if (hasFees) {
    await setFee(30000);
    await setFee(50000, other);
  }
  const today = async () => (await desk.get('/clinic')).today;
  const checkIn = more => desk.post('/waitlist/checkin', {...who, ...more});
  const bills = async () => (await desk.get(`/bills?patientId=${patient.id}`)).items;
  const move = ({id}, change, person = doctor) => person.patch(`/waitlist/${id}`, change);
  return {
    ...clinic,
    other,
    patient,
    who,
    setFee,
    today,
    checkIn,
    bills,
    move,
    newBill: (amount, more) =>
      desk.post('/bills', {...who, lines: [{name: 'Dressing', amount}], ...more}),
    pay: ({id}, amount, more) =>
      desk.post(`/bills/${id}/payments`, {amount, method: 'cash', ...more}),
    see: async () => {
      const entry = await checkIn();
      await move(entry, {status: 'in_consultation'});
      await move(entry, {status: 'done'});
      return (await bills())[0];
    },
    wait: async days => {
      await server.moveClock(new Date(`${shiftDate(await today(), days)}T06:00:00Z`));
      Object.assign(desk, await desk.signIn());
      Object.assign(doctor, await doctor.signIn());
    },
  };
};

const sentLate = (person, path, body, doneAt) =>
  person.call('post', path, {
    body,
    headers: {'idempotency-key': randomUUID(), 'x-done-at': doneAt},
  });

describe('a clinic that has set no fee', () => {
  test('gets no bill from a visit, and can still use the routes', async () => {
    const {desk, see, newBill, pay} = await openClinic({hasFees: false});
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
    const {see, wait, setFee, bills} = await openClinic();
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
    const {checkIn, bills, move, pay, other} = await openClinic();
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
    const {checkIn, bills, move, wait, desk} = await openClinic();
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
    const {doctor, desk, patient, bills, wait, checkIn} = await openClinic();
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
    const {desk, doctor, checkIn, move, bills} = await openClinic();
    await desk.patch('/fees', {prices: [{name: 'Injection', amount: 8000}]});
    const {visitId} = await move(await checkIn(), {status: 'in_consultation'});
    const sent = await doctor.post('/prescriptions', {visitId, status: 'sent', items: [INJECTION]});
    expect(await bills()).toMatchObject([{total: 38000, lines: [{}, {name: INJECTION.name}]}]);
    await doctor.patch(`/prescriptions/${sent.id}`, {status: 'cancelled'});
    expect(await bills()).toMatchObject([{total: 30000}]);
  });

  test('gains one certificate, and loses it when the last is withdrawn', async () => {
    const {desk, doctor, patient, bills} = await openClinic();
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
    const {desk, doctor, who, today, checkIn, setFee, pay, bills} = await openClinic();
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
    const {desk, patient, addPatient, checkIn, bills, pay} = await openClinic();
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

describe('payments', () => {
  test.each(['page', 'slip'])('a patient gets their receipt as a %s', async paper => {
    const {patient, linkPatient, newBill, pay} = await openClinic();
    const bill = await newBill(0, {lines: [{name: '#x *Gauze* $1', amount: 30050}]});
    await pay(bill, 20000, {method: 'upi'});
    const own = await linkPatient(patient);
    const [{text}] = await readPdf(
      (await own.call('get', `/bills/${bill.id}/pdf?paper=${paper}`)).bytes,
    );
    for (const part of ['#x *Gauze* $1', '₹300.50', 'Receipt 1', 'UPI', 'Due', '₹100.50']) {
      expect(text).toContain(part);
    }
  });

  test('refunds sent at once never exceed what was paid, and leave no gap', async () => {
    const {desk, newBill, pay} = await openClinic();
    const bill = await newBill(30000);
    await pay(bill, 30000);
    const refund = reason =>
      desk.call('post', `/bills/${bill.id}/payments`, {
        body: {amount: -10000, method: 'cash', reason},
      });
    expect((await refund(' ')).body).toMatchObject({code: 'refund_needs_reason', field: 'reason'});
    const replies = await Promise.all(Array.from({length: 12}, () => refund('Mistake')));
    expect(replies.filter(({status}) => status === 201)).toHaveLength(3);
    expect(replies.filter(({body}) => body.code === 'refund_too_high')).toHaveLength(9);
    expect(await pay(bill, 100)).toMatchObject({receiptNumber: 5});
  });

  test.each(['update payments set amount = 1', 'delete from payments', 'truncate payments'])(
    'the database refuses "%s"',
    async statement => {
      await expect(server.db.execute(sql.raw(statement))).rejects.toMatchObject({
        cause: {message: 'A payment never changes'},
      });
    },
  );
});

describe('the cash book', () => {
  test('puts a late payment on its own day, marked, and a refund on the day it was made', async () => {
    const {desk, doctor, addMember, newBill, pay, today, wait} = await openClinic();
    const monday = await today();
    const bill = await newBill(50000);
    const {takenAt} = await pay(bill, 30000);
    const closing = await desk.post('/cashbook/closings', {counted: 29000});
    expect(closing).toMatchObject({expected: 30000, difference: -1000});

    await wait(1);
    const clerk = await addMember({role: 'staff', displayName: 'Desk B'});
    await sentLate(clerk, `/bills/${bill.id}/payments`, {amount: 20000, method: 'cash'}, takenAt);
    await pay(bill, -5000, {method: 'upi', reason: 'Overcharged'});

    expect(await desk.get(`/cashbook?date=${monday}`)).toMatchObject({
      byMethod: {cash: 50000, upi: 0, card: 0},
      byDoctor: [{id: doctor.id, amount: 50000}],
      byTaker: [{name: 'Desk A'}, {name: 'Desk B', amount: 20000}],
      payments: [{isLate: false}, {isLate: true}],
      dues: [{due: 5000}],
      closings: [closing],
    });
    expect((await clerk.get('/cashbook')).byMethod).toEqual({cash: 0, upi: -5000, card: 0});
    expect((await clerk.call('get', `/cashbook?date=${monday}`)).status).toBe(403);
    expect((await desk.get(`/summary?date=${monday}`)).total.takings).toBe(50000);
  });

  test("lists waivers and discounts, but no no-show, and each person's cash", async () => {
    const {desk, newBill, pay, checkIn, move} = await openClinic();
    await move(await checkIn(), {status: 'no_show'});
    const discounted = await newBill(50000, {discount: 5000});
    await pay(discounted, 40000, {method: 'upi'});
    await pay(discounted, 5000);
    await desk.patch(`/bills/${(await newBill(20000)).id}`, {isWaived: true});
    await newBill(10000);

    expect(await desk.get('/cashbook')).toMatchObject({
      byTaker: [{amount: 45000, cash: 5000}],
      reduced: [{isWaived: true}, {id: discounted.id}],
    });
    const {sheets} = await readXlsx((await desk.call('get', '/cashbook/spreadsheet')).bytes);
    expect(sheets[3].rows.slice(1).map(row => row.slice(4))).toEqual([
      ['Discount', 50, 450],
      ['Waived', 200, 0],
    ]);
  });

  test.each([
    ['IN', 12.5],
    ['JP', 1250],
    ['KW', 1.25],
  ])("a month's spreadsheet in %s keeps text as text", async (country, amount) => {
    const {desk, addPatient, newBill, pay, today} = await openClinic({country});
    const patient = await addPatient({name: '=SUM(A1:A9)'});
    const bill = await newBill(1250, {patientId: patient.id});
    await pay(bill, 1250);
    await pay(bill, -1250, {reason: '007'});
    const {sheets} = await readXlsx((await desk.call('get', '/cashbook/spreadsheet')).bytes);
    const row = [await today(), 2, patient.code, patient.name, 'Doctor A', 'Cash', -amount];
    expect(sheets[0].rows[2].slice(0, 9)).toEqual([...row, 'Desk A', '007']);
  });

  test('fees keep their figures in a new currency, which the first bill then fixes', async () => {
    const {desk, checkIn, bills} = await openClinic();
    await desk.patch('/clinic', {country: 'KW'});
    await checkIn();
    expect(await bills()).toMatchObject([{currency: 'KWD', total: 300000}]);
    const reply = await desk.call('patch', '/clinic', {body: {country: 'IN'}});
    expect(reply.body.code).toBe('currency_in_use');
  });
});

import {readXlsx} from 'hucre/xlsx';
import {describe, expect, test} from 'vitest';

import {serverForFile} from '../../support/serverForFile';
import {openClinic, sentLate} from './openClinic';

const server = await serverForFile();

describe('the cash book', () => {
  test('puts a late payment on its own day, marked, and a refund on the day it was made', async () => {
    const {desk, doctor, addMember, newBill, pay, today, wait} = await openClinic(server);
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
    const {desk, newBill, pay, checkIn, move} = await openClinic(server);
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
    const {desk, addPatient, newBill, pay, today} = await openClinic(server, {country});
    const patient = await addPatient({name: '=SUM(A1:A9)'});
    const bill = await newBill(1250, {patientId: patient.id});
    await pay(bill, 1250);
    await pay(bill, -1250, {reason: '007'});
    const {sheets} = await readXlsx((await desk.call('get', '/cashbook/spreadsheet')).bytes);
    const row = [await today(), 2, patient.code, patient.name, 'Doctor A', 'Cash', -amount];
    expect(sheets[0].rows[2].slice(0, 9)).toEqual([...row, 'Desk A', '007']);
  });

  test('fees keep their figures in a new currency, which the first bill then fixes', async () => {
    const {desk, checkIn, bills} = await openClinic(server);
    await desk.patch('/clinic', {country: 'KW'});
    await checkIn();
    expect(await bills()).toMatchObject([{currency: 'KWD', total: 300000}]);
    const reply = await desk.call('patch', '/clinic', {body: {country: 'IN'}});
    expect(reply.body.code).toBe('currency_in_use');
  });
});

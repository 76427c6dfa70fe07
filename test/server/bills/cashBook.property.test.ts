import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {serverForFile} from '../../support/serverForFile';

const SEQUENCES = Number(process.env.SEQUENCES ?? 8);
const SEED = Number(process.env.SEED ?? 1);
const METHODS = ['cash', 'upi', 'card'];
const FEE = 30000;

const server = await serverForFile();

const anyStep = fc.record({
  kind: fc.constantFrom(
    ...['pay', 'pay', 'payUnseen', 'refund', 'refund', 'replay', 'replay'],
    ...['bill', 'checkIn', 'waive', 'merge', 'undo', 'close'],
  ),
  which: fc.nat(99),
  other: fc.nat(99),
  amount: fc.integer({min: 1, max: 40000}),
  method: fc.constantFrom(...METHODS),
  daysAgo: fc.constantFrom(0, 0, 1, 2),
});

/** The steps of one round are sent at the same moment. */
const anyRounds = fc.array(fc.array(anyStep, {minLength: 1, maxLength: 4}), {
  minLength: 10,
  maxLength: 20,
});

const pick = (list, index) => list[index % list.length];
const sum = entries => entries.reduce((total, {amount}) => total + amount, 0);

/** Plays the rounds, and keeps its own ledger of the payments that the server accepted. */
const play = async rounds => {
  const {desk, doctor, addMember, addPatient} = await server.createClinic();
  const desks = [desk, await addMember({role: 'staff', displayName: 'Desk B'})];
  const patients = [await addPatient(), await addPatient(), await addPatient()];
  const {today} = await desk.patch('/fees', {
    doctors: [{doctorId: doctor.id, first: FEE, repeat: FEE, freeReviewDays: 0}],
  });
  const who = index => ({patientId: pick(patients, index).id, doctorId: doctor.id});
  const billIds = [];
  const merges = [];
  const requests = [];
  const ledger = new Map();

  const deliver = async request => {
    const {person, path, body, headers, date} = request;
    const reply = await person.call('post', path, {body, headers});
    if (reply.status !== 201) {
      expect([body.amount < 0, reply.body.code]).toEqual([true, 'refund_too_high']);
      return;
    }
    const {billId, receiptNumber} = reply.body;
    const entry = {...body, billId, receiptNumber, date, takerId: person.id};
    expect(ledger.get(body.id) ?? entry).toEqual(entry);
    ledger.set(body.id, entry);
    billIds.push(billId);
  };

  const pay = ({other, method, daysAgo}, billId, more) => {
    const date = shiftDate(today, -daysAgo);
    const doneAt = daysAgo > 0 && {'x-done-at': `${date}T23:55:00+05:30`};
    requests.push({
      person: pick(desks, other),
      path: `/bills/${billId}/payments`,
      body: {id: randomUUID(), method, ...more},
      headers: {'idempotency-key': randomUUID(), ...doneAt},
      date,
    });
    return deliver(requests.at(-1));
  };

  const mayConflict = async (path, body) => {
    const reply = await desk.call('post', path, {body});
    expect([200, 201, 409]).toContain(reply.status);
    return reply.body.id ?? [];
  };

  const STEPS = {
    bill: async ({which, amount}) =>
      billIds.push((await desk.post('/bills', {...who(which), lines: [{name: 'X', amount}]})).id),
    checkIn: ({which}) => desk.post('/waitlist/checkin', who(which)),
    pay: step => pay(step, pick(billIds, step.which), {amount: step.amount}),
    payUnseen: step =>
      pay(step, randomUUID(), {amount: FEE, visit: {...who(step.which), date: today}}),
    refund: step => pay(step, pick(billIds, step.which), {amount: -step.amount, reason: 'Mistake'}),
    // With a new key, only the payment's own ID shows that it is a replay.
    replay: ({which, other}) => {
      const request = pick(requests, which);
      const newKey = other % 2 && {'idempotency-key': randomUUID()};
      return request && deliver({...request, headers: {...request.headers, ...newKey}});
    },
    waive: ({which, other}) =>
      doctor.patch(`/bills/${pick(billIds, which)}`, {isWaived: other % 2 === 0}),
    merge: async ({which, other}) => {
      const ids = {keptId: who(which).patientId, duplicateId: who(other).patientId};
      merges.push(...[await mayConflict('/merges', ids)].flat());
    },
    undo: () => merges.length > 0 && mayConflict(`/merges/${merges.pop()}/undo`),
    close: ({amount, daysAgo}) =>
      desk.post('/cashbook/closings', {counted: amount, date: shiftDate(today, -daysAgo)}),
  };

  await STEPS.bill({which: 0, amount: FEE});
  for (const round of rounds) {
    await Promise.all(round.map(step => STEPS[step.kind](step)));
  }
  return {desk, desks, patients, today, entries: [...ledger.values()]};
};

const check = async ({desk, desks, patients, today, entries}) => {
  entries.sort((a, b) => a.receiptNumber - b.receiptNumber);
  expect(entries.map(entry => entry.receiptNumber)).toEqual(entries.map((_, index) => index + 1));

  const records = await Promise.all(patients.map(({id}) => desk.get(`/patients/${id}`)));
  const livingIds = records.filter(record => !record.mergedIntoId).map(({id}) => id);
  const {items: bills} = await desk.get('/bills?limit=200');
  expect(bills.flatMap(bill => bill.payments)).toHaveLength(entries.length);
  for (const bill of bills) {
    const own = entries.filter(({billId}) => billId === bill.id);
    const total = bill.isWaived || bill.isCancelled ? 0 : sum(bill.lines);
    expect(bill).toMatchObject({total, paid: sum(own), due: total - sum(own)});
    expect(own.every((_, index) => sum(own.slice(0, index + 1)) >= 0)).toBe(true);
    expect(livingIds).toContain(bill.patientId);
  }

  for (const date of [0, -1, -2].map(days => shiftDate(today, days))) {
    const ofDay = entries.filter(entry => entry.date === date);
    const book = await desk.get(`/cashbook?date=${date}`);
    const {total} = await desk.get(`/summary?date=${date}`);
    expect(book.payments.map(({id}) => id)).toEqual(ofDay.map(({id}) => id));
    expect([book.total, sum(book.byDoctor), total.takings]).toEqual(Array(3).fill(sum(ofDay)));
    for (const method of METHODS) {
      expect(book.byMethod[method]).toBe(sum(ofDay.filter(entry => entry.method === method)));
    }
    for (const {id} of desks) {
      const taken = sum(ofDay.filter(({takerId}) => takerId === id));
      expect(sum(book.byTaker.filter(share => share.id === id))).toBe(taken);
    }
  }
};

test('every bill and every day equals the sum of its entries', {timeout: SEQUENCES * 20_000}, () =>
  fc.assert(
    fc.asyncProperty(anyRounds, async rounds => check(await play(rounds))),
    {seed: SEED, numRuns: SEQUENCES, endOnFailure: true},
  ),
);

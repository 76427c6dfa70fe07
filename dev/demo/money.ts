import {randomUUID} from 'node:crypto';
import {and, eq, lt} from 'drizzle-orm';

import {chooseFee, toFeeLine} from '../../contract/rules/money/fees';
import type {Bill} from '../../contract/schemas/bills';
import type {Clinic} from '../../contract/schemas/clinics';
import type {Page} from '../../contract/schemas/common';
import type {WaitEntry} from '../../contract/schemas/queue';
import {bills, payments, receiptCounters} from '../../server/src/features/bills/tables';
import {waitEntries} from '../../server/src/features/queue/tables';
import type {DemoClinic} from './demoClinic';
import {insertMany} from './insertMany';

const FEE = {first: 40000, repeat: 30000, freeReviewDays: 5};
const METHODS = ['cash', 'upi', 'cash', 'upi', 'cash', 'upi', 'card'] as const;
const UNPAID_EVERY = 150;
const PRICES = [
  {name: 'Injection', amount: 8000},
  {name: 'Dressing', amount: 15000},
  {name: 'Nebulisation', amount: 12000},
  {name: 'Certificate', amount: 20000},
];

const billPastDays = async ({target: {db}, clinicId, desk}: DemoClinic, today: string) => {
  const {date, status, closedAt} = waitEntries;
  const entries = await db
    .select()
    .from(waitEntries)
    .where(and(eq(waitEntries.clinicId, clinicId), eq(status, 'done'), lt(date, today)))
    .orderBy(closedAt);

  const made = entries.map((entry, index) => {
    const {patientId, doctorId, visitId} = entry;
    const last = entries.slice(0, index).findLast(other => other.patientId === patientId);
    const fee = chooseFee({...FEE, doctorId}, entry.date, last?.date ?? null);
    return {
      id: randomUUID(),
      clinicId,
      patientId,
      doctorId,
      visitId,
      isForVisit: true,
      date: entry.date,
      currency: 'INR',
      lines: [toFeeLine(fee)],
      subtotal: fee.amount,
      paid: (entries.length - index) % UNPAID_EVERY === 1 ? 0 : fee.amount,
      createdAt: entry.joinedAt,
    };
  });
  const taken = made
    .filter(({paid}) => paid > 0)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .map((bill, index) => ({
      clinicId,
      billId: bill.id,
      receiptNumber: index + 1,
      amount: bill.paid,
      method: METHODS[index % METHODS.length] ?? 'cash',
      reason: '',
      date: bill.date,
      takenAt: bill.createdAt,
      takenById: desk.id,
    }));
  await insertMany(db, bills, made);
  await insertMany(db, payments, taken);
  await db.insert(receiptCounters).values({clinicId, lastNumber: taken.length});
};

/** Fees, the takings of the past days, and a bill for each of today's tokens, some of them paid. */
export const seedMoney = async (demo: DemoClinic) => {
  const {desk, doctor, secondDoctor} = demo;
  const {today} = await desk.patch<Clinic>('/fees', {
    doctors: [doctor, secondDoctor].map(({id}) => ({...FEE, doctorId: id})),
    prices: PRICES,
    // No bank has this handle, so a scanned demo code can pay nobody.
    upiId: 'demo-clinic@invalid',
  });
  await billPastDays(demo, today);

  const {items} = await desk.get<Page<WaitEntry>>('/queue?include=closed');
  for (const {patientId, doctorId, date, token} of items) {
    const visit = {patientId, doctorId, date};
    const {id, due} = await desk.patch<Bill>(`/bills/${randomUUID()}`, {visit});
    if (due > 0 && token < 4) {
      await desk.post(`/bills/${id}/payments`, {amount: due, method: METHODS[token]});
    }
  }
};

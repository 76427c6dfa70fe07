import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import {type BillLine, PAYMENT_METHODS} from '../../../../contract/schemas/bills';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {owningClinic} from '../clinics/tables';
import {patients} from '../patients/tables';
import {visits} from '../visits/tables';

/** In the currency's smallest unit. */
export const money = () => bigint({mode: 'number'}).notNull();

export const bills = pgTable(
  'bills',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    patientId: uuid().notNull(),
    doctorId: uuid().notNull(),
    visitId: uuid(),
    isForVisit: boolean().notNull().default(false),
    date: date().notNull(),
    currency: text().notNull(),
    lines: jsonb().$type<BillLine[]>().notNull(),
    subtotal: money(),
    discount: money().default(0),
    isWaived: boolean().notNull().default(false),
    isCancelled: boolean().notNull().default(false),
    total: money().generatedAlwaysAs(
      sql`case when is_waived or is_cancelled then 0 else greatest(subtotal - discount, 0) end`,
    ),
    /** The sum of its payments, kept here so that an index can find the dues. */
    paid: money().default(0),
    createdAt: instant().notNull(),
    /** When a person last changed what it charges. */
    editedAt: instant(),
  },
  table => [
    unique('bills_in_clinic').on(table.id, table.clinicId),
    check('bills_refunds_within_payments', sql`paid >= 0`),
    index('bills_by_patient').on(table.patientId, table.date),
    index('bills_by_date').on(table.clinicId, table.date, table.createdAt, table.id),
    index('bills_unsettled')
      .on(table.clinicId, table.date, table.createdAt, table.id)
      .where(sql`total <> paid`),
    withinClinic('bills_patient', [table.clinicId, table.patientId], patients),
    withinClinic('bills_doctor', [table.clinicId, table.doctorId], members),
    withinClinic('bills_visit', [table.clinicId, table.visitId], visits),
  ],
);

/** Append-only. A payment names no patient, so a merge moves only its bill. */
export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    billId: uuid().notNull(),
    receiptNumber: integer().notNull(),
    amount: money(),
    method: text({enum: PAYMENT_METHODS}).notNull(),
    reason: text().notNull(),
    date: date().notNull(),
    takenAt: instant().notNull(),
    takenById: uuid().notNull(),
  },
  table => [
    unique('payments_receipt_number').on(table.clinicId, table.receiptNumber),
    check('payments_refund_has_reason', sql`amount > 0 or amount < 0 and reason <> ''`),
    index('payments_by_bill').on(table.billId),
    index('payments_by_date').on(table.clinicId, table.date),
    withinClinic('payments_bill', [table.clinicId, table.billId], bills),
    withinClinic('payments_taker', [table.clinicId, table.takenById], members),
  ],
);

/** A row and not a sequence, so that a payment that rolls back leaves no gap. */
export const receiptCounters = pgTable('receipt_counters', {
  clinicId: owningClinic().primaryKey(),
  lastNumber: integer().notNull(),
});

export type BillRow = typeof bills.$inferSelect;

export const IS_UNSETTLED = sql`${bills.total} <> ${bills.paid}`;

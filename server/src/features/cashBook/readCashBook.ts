import {and, between, eq, getTableColumns, lt, not, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import {tally} from '../../../../contract/rules/money/tally';
import type {CashBook} from '../../../../contract/schemas/cashBook';
import type {AccessScope} from '../../shared/access/accessScope';
import {auditRead} from '../../shared/audit/auditRead';
import {currencyOf} from '../../shared/currencyOf';
import type {TeamCall} from '../../shared/http/call';
import {accessDenied} from '../../shared/refusals/Refusal';
import {members} from '../accounts/tables';
import {selectBills} from '../bills/readBills';
import {bills, IS_UNSETTLED, payments} from '../bills/tables';
import {patients} from '../patients/tables';
import {openFromWhenDone} from '../queue/entries';
import {dayClosings} from './tables';

const takers = alias(members, 'takers');

/** The limit keeps this a look-up for each payment. A join would read every bill there has been. */
const selectBillOfPayment = (scope: AccessScope) =>
  scope
    .select(bills, eq(bills.id, payments.billId), {
      patientId: bills.patientId,
      patientName: patients.name,
      patientCode: patients.code,
      doctorId: bills.doctorId,
    })
    .innerJoin(patients, eq(patients.id, bills.patientId))
    .limit(1)
    .as('bill');

export const selectEntries = (scope: AccessScope, from: string, to = from) => {
  const bill = selectBillOfPayment(scope);
  return scope
    .select(payments, between(payments.date, from, to), {
      ...getTableColumns(payments),
      takenByName: takers.displayName,
      patientId: bill.patientId,
      patientName: bill.patientName,
      patientCode: bill.patientCode,
      doctorId: bill.doctorId,
      doctorName: members.displayName,
      isLate: sql<boolean>`exists (
        select from ${dayClosings} closing
        where closing.clinic_id = ${payments.clinicId} and closing.date = ${payments.date}
          and closing.last_receipt_number < ${payments.receiptNumber})`,
    })
    .crossJoinLateral(bill)
    .innerJoin(members, eq(members.id, bill.doctorId))
    .innerJoin(takers, eq(takers.id, payments.takenById))
    .orderBy(payments.date, payments.receiptNumber);
};

export const selectClosings = (scope: AccessScope, from: string, to = from) =>
  scope
    .select(dayClosings, between(dayClosings.date, from, to), {
      ...getTableColumns(dayClosings),
      difference: sql`${dayClosings.counted} - ${dayClosings.expected}`.mapWith(Number),
      closedByName: members.displayName,
    })
    .innerJoin(members, eq(members.id, dayClosings.closedById))
    .orderBy(dayClosings.lastReceiptNumber, dayClosings.closedAt);

export const selectDues = (scope: AccessScope, from: string, to = from) =>
  selectBills(scope, and(between(bills.date, from, to), IS_UNSETTLED));

export const selectReduced = (scope: AccessScope, from: string, to = from) =>
  selectBills(
    scope,
    and(between(bills.date, from, to), lt(bills.total, bills.subtotal), not(bills.isCancelled)),
  );

/** The desk's day runs to 04:00, as the queue's does. An earlier one is for admins. */
export const requireOpenDay = (call: TeamCall, date: string) => {
  if (!call.actor.isAdmin && date < openFromWhenDone(call)) {
    throw accessDenied();
  }
};

export const readCashBook = async (call: TeamCall, date = call.today): Promise<CashBook> => {
  const {scope, actor} = call;
  requireOpenDay(call, date);
  const [entries, dues, reduced, closings] = await Promise.all([
    selectEntries(scope, date),
    selectDues(scope, date),
    selectReduced(scope, date),
    selectClosings(scope, date),
  ]);
  const shown = [...dues, ...reduced, ...entries.map(entry => ({...entry, id: entry.billId}))];
  auditRead(call, 'bill', [...new Map(shown.map(bill => [bill.id, bill])).values()]);
  const currency = currencyOf(actor.clinic);
  return {date, currency, ...tally(entries), payments: entries, dues, reduced, closings};
};

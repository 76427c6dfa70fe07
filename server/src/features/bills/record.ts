import type {Invoice} from '@medplum/fhirtypes';
import {getTableColumns} from 'drizzle-orm';

import {formatMoney, toMainUnit} from '../../../../contract/rules/money/currency';
import {FEE_KEY} from '../../../../contract/rules/money/fees';
import type {AccessScope} from '../../shared/access/accessScope';
import {referTo} from '../../shared/fhir/elements';
import type {RecordKind} from '../../shared/records/recordKind';
import {dayClosings} from '../cashBook/tables';
import {visitRecord} from '../visits/record';
import {type BillRow, bills, payments} from './tables';

const toInvoice = (bill: BillRow): Invoice => {
  const toMoney = (amount: number) =>
    ({value: toMainUnit(amount, bill.currency), currency: bill.currency}) as Invoice['totalNet'];
  const lineItem = bill.lines.map(({name, amount}) => ({
    chargeItemCodeableConcept: {text: name},
    priceComponent: [{type: 'base' as const, amount: toMoney(amount)}],
  }));
  return {
    resourceType: 'Invoice',
    id: bill.id,
    status: bill.isCancelled ? 'cancelled' : bill.paid === bill.total ? 'balanced' : 'issued',
    subject: referTo('Patient', bill.patientId),
    date: bill.date,
    participant: [{actor: referTo('Practitioner', bill.doctorId)}],
    issuer: referTo('Organization', bill.clinicId),
    lineItem: lineItem.length > 0 ? lineItem : undefined,
    totalNet: toMoney(bill.total),
  };
};

const hasExtras = (bill: BillRow) => bill.lines.some(({key}) => key !== FEE_KEY);

/** One person pays one fee for a visit. The bill with more on it stands, then the one paid more. */
const joinTwins = (kept: BillRow, duplicate: BillRow) => {
  const both = [kept, duplicate];
  const isDuplicateAhead =
    (Number(hasExtras(duplicate)) - Number(hasExtras(kept)) ||
      duplicate.paid - kept.paid ||
      Number(kept.isCancelled)) > 0;
  return (
    both.every(bill => bill.isForVisit) &&
    kept.doctorId === duplicate.doctorId &&
    kept.date === duplicate.date &&
    !both.every(bill => bill.isCancelled) &&
    !both.every(hasExtras) && {
      kept: {isCancelled: isDuplicateAhead},
      duplicate: {isCancelled: !isDuplicateAhead},
    }
  );
};

const withoutClinic = <Columns extends {clinicId: unknown}>({clinicId, ...rest}: Columns) => rest;

const listMoneyFiles = (scope: AccessScope) => [
  {
    name: 'payments',
    rows: scope
      .select(payments, undefined, withoutClinic(getTableColumns(payments)))
      .orderBy(payments.receiptNumber),
  },
  {
    name: 'day_closings',
    rows: scope
      .select(dayClosings, undefined, withoutClinic(getTableColumns(dayClosings)))
      .orderBy(dayClosings.date, dayClosings.closedAt),
  },
];

export const billRecord: RecordKind<typeof bills> = {
  table: bills,
  parent: {kind: visitRecord, column: bills.visitId},
  event: 'bill.changed',
  auditSubject: 'bill',
  merge: {
    describe: row => ({at: row.createdAt, summary: formatMoney(row.total, row.currency)}),
    joinTwins,
  },
  orderBy: bills.createdAt,
  archive: {moreFiles: listMoneyFiles},
  fhir: {toResources: rows => rows.map(toInvoice)},
};

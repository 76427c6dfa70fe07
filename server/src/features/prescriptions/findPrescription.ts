import {
  and,
  type Column,
  desc,
  eq,
  getTableColumns,
  type Placeholder,
  sql,
  type SQL,
} from 'drizzle-orm';

import {type AccessScope, lockPatientOf} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {hasNoUsers} from '../centres/hasNoUsers';
import {centreLinks} from '../centres/tables';
import {currentFactsOf} from './patientFacts';
import {prescriptionRecord} from './record';
import {itemsToDispense, type PrescriptionRow, prescriptions} from './tables';

export const isFinalised = sql`${prescriptions.status} <> 'draft'`;

const isUnlinked = sql<boolean>`pharmacy_id is not null and (
  select true from ${centreLinks} link
  where link.centre_id = prescriptions.pharmacy_id and link.clinic_id = prescriptions.clinic_id) is null`;

const signedForPharmacy = sql<PrescriptionRow['signed']>`signed - 'superseded'`;

/**
 * Drafts are only for the clinic's team. A pharmacy gets no item that was given in the clinic, and
 * none of the medicines that the items replace.
 */
export const selectPrescriptions = (scope: AccessScope, ...conditions: (SQL | undefined)[]) => {
  const {level} = scope.access;
  const where = and(...conditions, level === 'clinic' ? undefined : isFinalised);
  return scope.select(prescriptionRecord, where, {
    ...getTableColumns(prescriptions),
    items: level === 'centre' ? itemsToDispense : prescriptions.items,
    signed: level === 'centre' ? signedForPharmacy : prescriptions.signed,
    facts: level === 'centre' ? currentFactsOf(sql`prescriptions.patient_id`) : sql<null>`null`,
    isUnlinked,
    hasNoUsers: sql<boolean>`
      status = 'sent' and pharmacy_id is not null and ${hasNoUsers(sql`prescriptions.pharmacy_id`)}`,
  });
};

/** Picks a page's rows first. PostgreSQL may otherwise unpack the items of every match to sort them. */
export const isAmongNewest = (
  scope: AccessScope,
  where: SQL | undefined,
  orderedBy: Column,
  count: Placeholder,
) => {
  const {id} = prescriptions;
  const newest = scope.select(prescriptionRecord, where, {id}).orderBy(desc(orderedBy), desc(id));
  return sql`${id} = any(array(${newest.limit(count).getSQL()}))`;
};

const selectOne = prepared((scope, {id}: Params<{id: string}>) =>
  selectPrescriptions(scope, eq(prescriptions.id, id)),
);

/** Does not audit: pass the row through `presentPrescription`. */
export const findPrescription = async ({scope}: Call, id: string) =>
  foundOrDenied(await selectOne(scope, {id}));

export type FoundPrescription = Awaited<ReturnType<typeof findPrescription>>;

/** Every change to a sent prescription starts here, so that only one can close it. */
export const lockPrescription = async ({scope}: Call, id: string, where?: SQL) => {
  const conditions = [eq(prescriptions.id, id), where, lockPatientOf(prescriptions)];
  return foundOrDenied(await selectPrescriptions(scope, ...conditions).for('update'));
};

import {and, eq, getTableColumns, sql, type SQL} from 'drizzle-orm';

import type {AccessScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {patients} from '../patients/tables';
import {prescriptionRecord} from './record';
import {prescriptions} from './tables';

export const isFinalised = sql`${prescriptions.status} <> 'draft'`;

const allergiesUntilDispensed = sql<string[] | null>`(
  select patient.allergies from ${patients} patient
  where patient.id = prescriptions.patient_id and prescriptions.status = 'sent')`;

/** Drafts are only for the clinic's team. */
export const selectPrescriptions = (scope: AccessScope, ...conditions: (SQL | undefined)[]) => {
  const {level} = scope.access;
  const where = and(...conditions, level === 'clinic' ? undefined : isFinalised);
  return scope.select(prescriptionRecord, where, {
    ...getTableColumns(prescriptions),
    currentAllergies: level === 'centre' ? allergiesUntilDispensed : sql<null>`null`,
  });
};

const selectOne = prepared((scope, {id}: Params<{id: string}>) =>
  selectPrescriptions(scope, eq(prescriptions.id, id)),
);

/** Does not audit: pass the row through `presentPrescription`. */
export const findPrescription = async ({scope}: Call, id: string) =>
  foundOrDenied(await selectOne(scope, {id}));

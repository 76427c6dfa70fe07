import {and, eq, getTableColumns, type SQL, sql} from 'drizzle-orm';

import {isOnTeam} from '../../../../contract/rules/isOnTeam';
import type {Role} from '../../../../contract/schemas/accounts';
import {preparedInReach} from '../../shared/access/reach';
import {given} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/route';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {patients} from '../patients/tables';
import {prescriptions} from './tables';

export const prescriptionOwners = {
  clinicId: prescriptions.clinicId,
  patientId: prescriptions.patientId,
  centreId: prescriptions.pharmacyId,
};

export const isFinalised = sql`${prescriptions.status} <> 'draft'`;

const allergiesUntilDispensed = sql<string[] | null>`(
  select patient.allergies from ${patients} patient
  where patient.id = prescriptions.patient_id and prescriptions.status = 'sent')`;

export const columnsFor = (role: Role) => ({
  ...getTableColumns(prescriptions),
  currentAllergies: role === 'centre' ? allergiesUntilDispensed : sql<null>`null`,
});

/** Narrows a role's reach: drafts never leave the clinic's team. */
export const visibleTo = (role: Role, inReach: SQL) =>
  isOnTeam(role) ? inReach : and(inReach, isFinalised);

const selectOne = preparedInReach((db, inReach, role) =>
  db
    .select(columnsFor(role))
    .from(prescriptions)
    .where(and(eq(prescriptions.id, given('id')), visibleTo(role, inReach(prescriptionOwners)))),
);

/** A prescription that the caller may read. Whoever returns its content must audit that. */
export const findPrescription = async (call: Call, id: string) =>
  foundOrDenied(await selectOne(call, {id}));

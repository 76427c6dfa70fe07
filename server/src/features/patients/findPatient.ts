import {eq} from 'drizzle-orm';

import type {AccessScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import {byShape, type Params} from '../../shared/database/statements';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {patientRecord} from './record';
import {type PatientRow, patients} from './tables';

const selectPatient = byShape((isLocked: boolean) =>
  prepared((scope, {id}: Params<{id: string}>) => {
    const query = scope.select(patientRecord, eq(patients.id, id));
    return isLocked ? query.for('key share') : query;
  }),
);

/**
 * The patient, or the record that they were merged into; 403 if out of scope. In a transaction it
 * also makes a merge wait for the commit, so that nothing is left behind on the old record.
 */
export const findPatient = async (
  {scope}: {scope: AccessScope},
  id: string,
): Promise<PatientRow> => {
  const patient = foundOrDenied(await selectPatient(scope.isInTransaction)(scope, {id}));
  return patient.mergedIntoId ? findPatient({scope}, patient.mergedIntoId) : patient;
};

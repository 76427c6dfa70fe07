import {type Placeholder, sql, type SQL} from 'drizzle-orm';

import type {AccessScope} from '../../shared/access/accessScope';
import {preparedSql} from '../../shared/access/prepared';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {type PatientRow, patients} from '../patients/tables';

type Keys = Pick<PatientRow, 'id' | 'clinicId' | 'mergedIntoId'>;

/** Prepares a read of a select list on a row named `patient`. It follows a merge. */
export const readOfPatient = <Row>(columns: (at: Placeholder) => SQL) => {
  const select = preparedSql<Row & Keys, {id: string; at: string}>(
    (scope, {id, at}) => sql`
    select patient.id, patient.clinic_id as "clinicId", patient.merged_into_id as "mergedIntoId",
      ${columns(at)}
    from ${patients} patient
    where patient.id = ${id} and ${scope.covers({clinicId: sql`patient.clinic_id`})}`,
  );
  const read = async (call: {scope: AccessScope; at: string}, id: string): Promise<Row & Keys> => {
    const row = foundOrDenied(await select(call.scope, {id, at: call.at}));
    return row.mergedIntoId ? read(call, row.mergedIntoId) : row;
  };
  return read;
};

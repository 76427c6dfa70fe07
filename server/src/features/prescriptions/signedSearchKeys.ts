import {and, eq, isNull, or, sql} from 'drizzle-orm';

import {searchKeysOf} from '../../../../contract/rules/patients/searchKeys';
import {clinicScope} from '../../shared/access/accessScope';
import type {Params} from '../../shared/database/statements';
import type {Work} from '../../shared/work/work';
import {matchesSearch, type SearchStrategy, type SearchValues} from '../patients/patientFilter';
import {type PatientRow, patients} from '../patients/tables';
import {prescriptions, wasSent} from './tables';

const differsFromRecord = sql`not signed -> 'patient' @> (
  select jsonb_build_object('name', name, 'code', code, 'phone', phone)
  from ${patients} patient where patient.id = prescriptions.patient_id)`;

/** After a rename or a merge, the paper in the patient's hand still has the earlier name. */
export const keepSignedSearchKeys = async (
  work: Work,
  patient: Pick<PatientRow, 'id' | 'clinicId'>,
) => {
  const scope = clinicScope(work, patient.clinicId);
  const rows = await scope.select(
    prescriptions,
    and(
      eq(prescriptions.patientId, patient.id),
      isNull(prescriptions.searchKeys),
      differsFromRecord,
    ),
  );
  for (const {id, signed} of rows.filter(wasSent)) {
    const searchKeys = searchKeysOf({...signed.patient, formerCodes: []});
    await scope.update(prescriptions, id, {searchKeys});
  }
};

/** Matches the patient as they are now, or as they were signed. A search with no words finds nothing. */
export const matchesPatient = (strategy: SearchStrategy, values: Params<SearchValues>) =>
  strategy &&
  or(
    matchesSearch(prescriptions.patientId, strategy, values),
    sql`${prescriptions.searchKeys} is not null and ${prescriptions.searchKeys} ~ all (${values.patterns})
      and cardinality(${values.patterns}::text[]) > 0`,
  );

import {eq, getTableColumns, sql, type SQL} from 'drizzle-orm';

import type {AccessScope} from '../../shared/access/accessScope';
import {selection} from '../../shared/database/fragments';
import {patients} from './tables';

const {searchKeys, ...columns} = getTableColumns(patients);
const PATIENT = selection({...columns, revision: sql`${patients.revision}::float8`});

/**
 * The patient of each row of `hit`. Drizzle's mapping of them would take a tenth of a search's time.
 * The limit keeps this a look-up for each hit, never a join over the clinic's patients.
 */
export const selectHits = (scope: AccessScope, hit: SQL, order: SQL) => sql`
  select patient.* from ${hit}, lateral (
    select ${PATIENT} from ${patients}
    where ${scope.covers(patients)} and ${eq(patients.id, sql`hit.patient_id`)} limit 1) patient
  order by ${order}`;

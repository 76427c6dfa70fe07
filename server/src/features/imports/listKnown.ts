import {and, eq, isNull, sql} from 'drizzle-orm';

import type {ImportKind} from '../../../../contract/schemas/imports';
import type {AccessScope} from '../../shared/access/accessScope';
import {medicines} from '../medicines/tables';
import {patients, patientSearchKeys} from '../patients/tables';
import {prescriptions} from '../prescriptions/tables';
import {ESTIMATE_SLACK_DAYS} from './patients/matchPatients';
import type {Sought} from './plan';
import {importBatches, imports} from './tables';

const RECORDS = {
  patients: sql`
    select id, code, former_codes as "formerCodes", name, sex, dob, phone, address, allergies,
      dob_is_estimate as "dobIsEstimate", revision,
      merged_into_id is not null or exists (
        select from ${prescriptions} where clinic_id = own.clinic_id and patient_id = own.id
      ) as "isInUse"
    from ${patients} own`,
  medicines: sql`select id, name, form, strength, composition, revision from ${medicines} own`,
};

// A merged record has no search keys, so every one of them is listed.
const isSought = (scope: AccessScope, {ids, names}: Sought) => sql`
  own.id = any(array(
    select unnest(${sql.param(ids)}::uuid[])
    union
    select id from ${patients} where ${scope.covers(patients)} and merged_into_id is not null
    union
    select namesake.patient_id
    from (select distinct * from json_to_recordset(${JSON.stringify(names)})
      as listed(key text, start text, dob date)) sought, lateral (
      select patient_id from ${patientSearchKeys}
      where ${scope.covers(patientSearchKeys)} and key = sought.key
        and all_keys >= sought.start and all_keys < sought.start || chr(1114111)
      order by all_keys) namesake
    where sought.dob is null or (
      select abs(dob - sought.dob) < ${ESTIMATE_SLACK_DAYS} from ${patients}
      where id = namesake.patient_id)))`;

/** What the clinic already has, as pages of JSON. */
export const listKnownRecords = async (scope: AccessScope, kind: ImportKind, sought?: Sought) => {
  const {rows} = await scope.unscopedDb.execute<{page: string}>(sql`
    select json_agg(known order by revision)::text as page
    from (${RECORDS[kind]}
      where ${and(scope.covers({clinicId: sql`own.clinic_id`}), sought && isSought(scope, sought))}) known
    group by revision / 2000 order by revision / 2000`);
  return rows.map(({page}) => page);
};

/** Which rows of earlier files the clinic's records came from, as pages of JSON. */
export const listKnownOrigins = async (scope: AccessScope, kind: ImportKind) => {
  const saved = await scope
    .select(imports, and(eq(imports.kind, kind), isNull(importBatches.records)), {
      origins: importBatches.origins,
    })
    .innerJoin(importBatches, eq(imports.id, importBatches.importId));
  return saved.map(({origins}) => origins);
};

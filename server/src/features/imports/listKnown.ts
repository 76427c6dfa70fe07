import {and, eq, isNull, sql} from 'drizzle-orm';

import type {ImportKind} from '../../../../contract/schemas/imports';
import type {AccessScope} from '../../shared/access/accessScope';
import {conditions} from '../chart/tables';
import {medicines} from '../medicines/tables';
import {patients, patientSoundKeys} from '../patients/tables';
import {prescriptions} from '../prescriptions/tables';
import type {Sought} from './plan';
import {importBatches, imports} from './tables';

const MAX_NAMESAKES = 2000;

const RECORDS = {
  patients: sql`
    select id, code, former_codes as "formerCodes", name, sex, dob, phone, address, allergies,
      dob_is_estimate as "dobIsEstimate", last_visit_date as "lastVisitDate",
      other_phones as "otherPhones", died_on as "diedOn", revision, chart.*,
      merged_into_id is not null or exists (
        select from ${prescriptions} where clinic_id = own.clinic_id and patient_id = own.id
      ) as "isInUse"
    from ${patients} own, lateral (
      select coalesce(array_agg(text) filter (where status = 'active'), '{}') as conditions,
        coalesce(array_agg(text) filter (where status <> 'active'), '{}') as "endedConditions"
      from ${conditions} where patient_id = coalesce(own.merged_into_id, own.id)) chart`,
  medicines: sql`
    select id, name, form, strength, composition, default_dose as "defaultDose",
      default_frequency as "defaultFrequency", default_days as "defaultDays",
      default_instructions as "defaultInstructions", revision
    from ${medicines} own`,
};

// A merged record has no sound keys, and few have other phones, so all of those are listed.
const isSought = (scope: AccessScope, {ids, starts, numbers, phones, dates}: Sought) => sql`(
  merged_into_id is not null
  or id = any(${sql.param(ids)}::uuid[])
  or phone = any(${sql.param(phones)}::text[])
  or other_phones <> '{}'
  or dob = any(${sql.param(dates)}::date[])
  or id in (
    select namesake.patient_id from unnest(${sql.param(starts)}::text[]) as start, lateral (
      select patient_id from ${patientSoundKeys}
      where ${scope.covers(patientSoundKeys)} and key >= start and key < start || chr(1114111)
      order by key limit ${MAX_NAMESAKES}) namesake
    group by namesake.patient_id)
  or lower(code) = any(${sql.param(numbers)}::text[])
  or (${numbers.length > 0} and former_codes <> '{}' and exists (
    select from unnest(former_codes) as number
    where ltrim(lower(number), '0') = any(${sql.param(numbers)}::text[]))))`;

/** What the clinic already has, as pages of JSON. */
export const listKnownRecords = async (scope: AccessScope, kind: ImportKind, sought?: Sought) => {
  const {rows} = await scope.unscopedDb.execute<{page: string}>(sql`
    select json_agg(known order by revision)::text as page
    from (${RECORDS[kind]}
      where ${and(scope.covers({clinicId: sql`own.clinic_id`}), sought && isSought(scope, sought))}) known
    group by revision / 2000 order by revision / 2000`);
  return rows.map(({page}) => page);
};

/** Which rows of earlier files the clinic's records came from, as pages of JSON, oldest first. */
export const listKnownOrigins = async (scope: AccessScope, kind: ImportKind) => {
  const saved = await scope
    .select(imports, and(eq(imports.kind, kind), isNull(importBatches.records)), {
      origins: importBatches.origins,
    })
    .innerJoin(importBatches, eq(imports.id, importBatches.importId))
    .orderBy(imports.movedAt, importBatches.position);
  return saved.map(({origins}) => origins);
};

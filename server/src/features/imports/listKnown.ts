import {and, eq, isNull, sql} from 'drizzle-orm';

import type {ImportKind} from '../../../../contract/schemas/imports';
import type {Database} from '../../shared/database/connect';
import {medicines} from '../medicines/tables';
import {patients} from '../patients/tables';
import {prescriptions} from '../prescriptions/tables';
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

/** What the clinic already has, and which rows of earlier files it came from, as pages of JSON. */
export const listKnown = async (db: Database, clinicId: string, kind: ImportKind) => {
  const {rows: pages} = await db.execute<{page: string}>(sql`
    select json_agg(known)::text as page
    from (${RECORDS[kind]} where own.clinic_id = ${clinicId}) known
    group by revision / 2000`);
  const saved = await db
    .select({origins: importBatches.origins})
    .from(importBatches)
    .innerJoin(imports, eq(imports.id, importBatches.importId))
    .where(
      and(eq(imports.clinicId, clinicId), eq(imports.kind, kind), isNull(importBatches.records)),
    );
  return {
    knownRecords: pages.map(({page}) => page),
    knownOrigins: saved.map(({origins}) => origins),
  };
};

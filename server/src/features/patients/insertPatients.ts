import {randomUUID} from 'node:crypto';
import {getTableColumns, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';

import {searchKeysOf} from '../../../../contract/rules/patients/searchKeys';
import {clinicScope} from '../../shared/access/accessScope';
import {type Params, preparedUnscoped, rawRows} from '../../shared/database/statements';
import type {Work} from '../../shared/work/work';
import {insertSoundKeys} from './soundKeyRows';
import {type PatientRow, patients, patientSearchKeys} from './tables';
import {takeNumbers} from './takeNumbers';

export type NewPatient = Omit<
  typeof patients.$inferInsert,
  'clinicId' | 'code' | 'revision' | 'searchKeys' | 'mergedIntoId' | 'createdAt'
> &
  // An export that is imported back brings these along.
  Partial<Pick<PatientRow, 'code' | 'createdAt'>>;

const CODE_DIGITS = 6;

const columns = Object.entries(getTableColumns(patients));
const columnNames = sql.raw(columns.map(([name]) => toSnakeCase(name)).join());
const jsonFields = sql.raw(
  columns.map(([name, column]) => `"${name}" ${column.getSQLType()}`).join(),
);

// One JSON value carries any number of rows, so one prepared statement serves the desk and an import.
const insertRows = preparedUnscoped((db, {rows}: Params<{rows: string}>) =>
  rawRows(
    db,
    sql`
  with added as (
    insert into ${patients} (${columnNames})
    select * from json_to_recordset(${rows}) as patient(${jsonFields})
    returning id, clinic_id, search_keys)
  insert into ${patientSearchKeys} (clinic_id, key, all_keys, patient_id)
  select clinic_id, unnest(string_to_array(ltrim(search_keys), ' ')), search_keys, id from added`,
  ),
);

/** Gives each patient the next code and makes them searchable, in two round trips however many. */
export const insertPatients = async (
  work: Pick<Work, 'unscopedDb' | 'at'>,
  clinicId: string,
  newPatients: NewPatient[],
) => {
  const first = await takeNumbers(clinicScope(work, clinicId), {
    codes: newPatients.filter(({code}) => !code).length,
    revisions: newPatients.length,
  });
  let nextNumber = first.number;
  const rows = newPatients.map((newPatient, index): PatientRow => {
    const row = {
      ...newPatient,
      id: newPatient.id ?? randomUUID(),
      clinicId,
      code: newPatient.code ?? `P-${String(nextNumber++).padStart(CODE_DIGITS, '0')}`,
      formerCodes: newPatient.formerCodes ?? [],
      phone: newPatient.phone ?? null,
      dobIsEstimate: newPatient.dobIsEstimate ?? false,
      otherPhones: newPatient.otherPhones ?? [],
      diedOn: newPatient.diedOn ?? null,
      pregnancyDueDate: newPatient.pregnancyDueDate ?? null,
      isBreastfeeding: newPatient.isBreastfeeding ?? false,
      breastfeedingSince: newPatient.breastfeedingSince ?? null,
      address: newPatient.address ?? '',
      language: newPatient.language ?? 'en',
      allergies: newPatient.allergies ?? [],
      allergiesAsked: newPatient.allergiesAsked ?? false,
      wantsNotices: newPatient.wantsNotices ?? true,
      lastVisitDate: newPatient.lastVisitDate ?? null,
      mergedIntoId: null,
      revision: first.revision + index,
      createdAt: newPatient.createdAt ?? work.at,
    };
    return {...row, searchKeys: searchKeysOf(row)};
  });
  await insertRows(work.unscopedDb, {rows: JSON.stringify(rows)});
  await insertSoundKeys(work.unscopedDb, rows);
  return rows;
};

import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';

import {splitLabel} from '../../../../contract/rules/medicines/searchTerms';
import {toClinicMedicine} from '../../../../contract/rules/medicines/toClinicMedicine';
import type {
  CreateMedicineInput,
  EditMedicineInput,
  Medicine,
} from '../../../../contract/schemas/medicines';
import type {AccessScope} from '../../shared/access/accessScope';
import {accessDenied, foundOrDenied} from '../../shared/refusals/Refusal';
import {catalogueVersion, safetyKnowledge} from './catalogue';
import {medicineCounters, type MedicineRow, medicines} from './tables';

type TypedMedicine = CreateMedicineInput & {isRetired?: boolean};

/** Gives the first of `count` new revisions, and makes the clinic's other medicine writes wait. */
export const takeRevisions = async (scope: AccessScope, count: number) => {
  const {lastRevision} = foundOrDenied(
    await scope
      .insert(medicineCounters, {lastRevision: count})
      .onConflictDoUpdate({
        target: medicineCounters.clinicId,
        set: {lastRevision: sql`${medicineCounters.lastRevision} + ${count}`},
      })
      .returning(),
  );
  return lastRevision - count + 1;
};

export const toMedicineRow = (typed: TypedMedicine, revision: number) => {
  const {
    source,
    rxcui,
    brand,
    genericName,
    route,
    ingredients,
    unresolved,
    synonyms,
    defaultFromAge,
    ...columns
  } = toClinicMedicine({...typed, id: typed.id ?? randomUUID()}, safetyKnowledge);
  const texts = [columns.name, columns.form, ...synonyms, ...ingredients.map(({name}) => name)];
  return {
    ...columns,
    revision,
    reading: {genericName, route, ingredients, unresolved, synonyms, defaultFromAge},
    readWith: catalogueVersion,
    searchText: ` ${splitLabel([...texts, columns.strength].join(' ')).join(' ')}`,
  };
};

/** An ID that is taken gets a 403, since it may be another clinic's. */
export const insertMedicines = async (scope: AccessScope, list: TypedMedicine[]) => {
  const first = await takeRevisions(scope, list.length);
  const rows = list.map((typed, index) => toMedicineRow(typed, first + index));
  const {rowCount} = await scope.insert(medicines, ...rows).onConflictDoNothing();
  if (rowCount !== rows.length) {
    throw accessDenied();
  }
  return rows;
};

export const updateMedicine = async (
  scope: AccessScope,
  id: string,
  changes: EditMedicineInput,
) => {
  // Taken first, because its lock keeps two edits from reading the same old row.
  const revision = await takeRevisions(scope, 1);
  const row = toMedicineRow({...(await scope.find(medicines, id)), ...changes}, revision);
  await scope.update(medicines, id, row);
  return row;
};

/** A row read by an older catalogue is read again, since this one may know more of it. */
export const toMedicine = (row: Omit<MedicineRow, 'clinicId'> & {clinicId?: string}): Medicine => {
  const {clinicId, reading, readWith, searchText, revision, ...typed} = row;
  return readWith === catalogueVersion
    ? {...typed, ...reading, source: 'clinic', rxcui: null, brand: null}
    : toClinicMedicine(typed, safetyKnowledge);
};

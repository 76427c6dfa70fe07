import {randomUUID} from 'node:crypto';

import {sql} from 'drizzle-orm';

import {splitLabel} from '../../../../contract/rules/medicines/searchTerms';
import {toClinicMedicine} from '../../../../contract/rules/medicines/toClinicMedicine';
import type {CreateMedicineInput, Medicine} from '../../../../contract/schemas/medicines';
import type {Database} from '../../shared/database/connect';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {catalogueVersion, safetyKnowledge} from './catalogue';
import {medicineCounters, type MedicineRow} from './tables';

type TypedMedicine = CreateMedicineInput & {isRetired?: boolean};

/** Gives the first of `count` new revisions, and makes the clinic's other medicine writes wait. */
export const takeRevisions = async (db: Database, clinicId: string, count: number) => {
  const {lastRevision} = foundOrDenied(
    await db
      .insert(medicineCounters)
      .values({clinicId, lastRevision: count})
      .onConflictDoUpdate({
        target: medicineCounters.clinicId,
        set: {lastRevision: sql`${medicineCounters.lastRevision} + ${count}`},
      })
      .returning(),
  );
  return lastRevision - count + 1;
};

export const toMedicineRow = (
  typed: TypedMedicine,
  clinicId: string,
  revision: number,
): MedicineRow => {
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
    clinicId,
    revision,
    reading: {genericName, route, ingredients, unresolved, synonyms, defaultFromAge},
    readWith: catalogueVersion,
    searchText: ` ${splitLabel([...texts, columns.strength].join(' ')).join(' ')}`,
  };
};

/** Rows ready to insert, with their ingredients and revisions. Call it inside the transaction. */
export const buildMedicineRows = async (db: Database, clinicId: string, list: TypedMedicine[]) => {
  const first = await takeRevisions(db, clinicId, list.length);
  return list.map((typed, index) => toMedicineRow(typed, clinicId, first + index));
};

/** A row read by an older catalogue is read again, since this one may know more of it. */
export const toMedicine = (row: MedicineRow): Medicine => {
  const {clinicId, reading, readWith, searchText, revision, ...typed} = row;
  return readWith === catalogueVersion
    ? {...typed, ...reading, source: 'clinic', rxcui: null, brand: null}
    : toClinicMedicine(typed, safetyKnowledge);
};

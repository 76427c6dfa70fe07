import {bigint, boolean, index, integer, jsonb, pgTable, text} from 'drizzle-orm/pg-core';

import type {Medicine} from '../../../../contract/schemas/medicines';
import {primaryId} from '../../shared/database/columns';
import {owningClinic} from '../clinics/tables';

type Reading = Pick<
  Medicine,
  'genericName' | 'route' | 'ingredients' | 'unresolved' | 'synonyms' | 'defaultFromAge'
>;

/** A clinic's own medicines. The starter catalogue is read from its files. */
export const medicines = pgTable(
  'medicines',
  {
    id: primaryId(),
    clinicId: owningClinic(),
    name: text().notNull(),
    form: text().notNull(),
    strength: text(),
    composition: text(),
    defaultDose: text(),
    defaultFrequency: text(),
    defaultDays: integer(),
    defaultInstructions: text().notNull(),
    isRetired: boolean().notNull(),
    /** What the text above was read as, and the catalogue version that read it. */
    reading: jsonb().$type<Reading>().notNull(),
    readWith: text().notNull(),
    searchText: text().notNull(),
    revision: bigint({mode: 'number'}).notNull(),
  },
  table => [index('medicines_by_revision').on(table.clinicId, table.revision)],
);

/** The row stays locked until its writer commits, so revisions become visible in order. */
export const medicineCounters = pgTable('medicine_counters', {
  clinicId: owningClinic().primaryKey(),
  lastRevision: bigint({mode: 'number'}).notNull(),
});

export type MedicineRow = typeof medicines.$inferSelect;

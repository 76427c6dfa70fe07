import {index, jsonb, pgTable, uuid} from 'drizzle-orm/pg-core';

import type {DetailChoices, MergedFields} from '../../../../contract/rules/patients/mergeDetails';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {patients} from '../patients/tables';

export const patientMerges = pgTable(
  'patient_merges',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    keptId: uuid().notNull(),
    duplicateId: uuid().notNull(),
    /** The IDs of the rows that moved, by table. */
    moved: jsonb().$type<Record<string, string[]>>().notNull(),
    /** The rows that the kept patient already had. Any others were added since. */
    keptRecordIds: uuid().array().notNull().default([]),
    /** It lacks the fields that patients have gained since the merge was made. */
    keptBefore: jsonb().$type<Partial<MergedFields>>().notNull(),
    details: jsonb().$type<DetailChoices>().notNull().default({}),
    mergedAt: instant().notNull(),
    undoneAt: instant(),
  },
  table => [
    index('patient_merges_by_kept').on(table.keptId),
    withinClinic('patient_merges_kept', [table.clinicId, table.keptId], patients),
    withinClinic('patient_merges_duplicate', [table.clinicId, table.duplicateId], patients),
  ],
);

export type MergeRow = typeof patientMerges.$inferSelect;

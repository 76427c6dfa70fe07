import {index, jsonb, pgTable, uuid} from 'drizzle-orm/pg-core';

import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {patients} from '../patients/tables';

export type MergedDetails = Pick<
  typeof patients.$inferSelect,
  'formerCodes' | 'allergies' | 'allergiesAsked' | 'phone' | 'address' | 'wantsNotices'
>;

export const patientMerges = pgTable(
  'patient_merges',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    keptId: uuid().notNull(),
    duplicateId: uuid().notNull(),
    /** The IDs of the rows that moved, by table, so that an undo moves back only those. */
    moved: jsonb().$type<Record<string, string[]>>().notNull(),
    keptBefore: jsonb().$type<MergedDetails>().notNull(),
    mergedAt: instant().notNull(),
    undoneAt: instant(),
  },
  table => [
    index('patient_merges_by_kept').on(table.keptId),
    withinClinic('patient_merges_kept', [table.clinicId, table.keptId], patients),
    withinClinic('patient_merges_duplicate', [table.clinicId, table.duplicateId], patients),
  ],
);

import {sql} from 'drizzle-orm';
import {bigint, boolean, index, jsonb, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';

import {instant} from '../../shared/database/columns';

/** Append-only, and written only by each record table's `keep_history` trigger. */
export const recordHistory = pgTable(
  'record_history',
  {
    sequence: bigint({mode: 'number'}).generatedAlwaysAsIdentity(),
    clinicId: uuid().notNull(),
    tableName: text().notNull(),
    recordId: uuid().notNull(),
    /** Whose record it was before the change. A merge does not rewrite this. */
    patientId: uuid().notNull(),
    isRemoval: boolean().notNull(),
    /** The earlier value of each column that changed, or of every column for a removal. */
    before: jsonb().$type<Record<string, unknown>>().notNull(),
    /** Null for the server's own work. */
    memberId: uuid(),
    changedAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.clinicId, table.recordId, table.sequence]}),
    index('record_history_removals')
      .on(table.patientId)
      .where(sql`is_removal`),
  ],
);

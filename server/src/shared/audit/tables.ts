import {bigint, index, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';

import {instant} from '../database/columns';

/** Append-only by trigger. Most reads write here, so it has no foreign keys and few indexes. */
export const auditLog = pgTable(
  'audit_log',
  {
    id: uuid().notNull().defaultRandom(),
    sequence: bigint({mode: 'number'}).generatedAlwaysAsIdentity(),
    clinicId: uuid().notNull(),
    userId: uuid(),
    memberId: uuid(),
    action: text().notNull(),
    entityId: uuid().notNull(),
    patientId: uuid(),
    detail: text(),
    at: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.clinicId, table.at, table.sequence]}),
    index('audit_log_by_entity').on(table.entityId),
    index('audit_log_by_patient').on(table.patientId),
    index('audit_log_by_member').on(table.memberId, table.clinicId, table.at, table.sequence),
  ],
);

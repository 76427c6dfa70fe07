import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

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
    recordCount: integer(),
    at: instant().notNull(),
    /** Set for a write that waited on a device. */
    doneAt: instant(),
    /** The clinic's archive logs every record in it. The indexes keep those entries apart. */
    isFromArchive: boolean()
      .notNull()
      .generatedAlwaysAs(sql`action like '%.exportedWithClinic'`),
  },
  table => [
    primaryKey({columns: [table.clinicId, table.isFromArchive, table.at, table.sequence]}),
    index('audit_log_by_entity').on(table.entityId),
    index('audit_log_by_patient').on(table.patientId),
    index('audit_log_by_member').on(
      table.memberId,
      table.clinicId,
      table.isFromArchive,
      table.at,
      table.sequence,
    ),
  ],
);

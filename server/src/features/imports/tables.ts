import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import {type Import, IMPORT_KINDS, IMPORT_STATUSES} from '../../../../contract/schemas/imports';
import {bytes, instant, primaryId, withinClinic} from '../../shared/database/columns';
import {owningClinic} from '../clinics/tables';

export const imports = pgTable(
  'imports',
  {
    id: primaryId(),
    clinicId: owningClinic(),
    kind: text({enum: IMPORT_KINDS}).notNull(),
    dryRun: boolean().notNull(),
    status: text({enum: IMPORT_STATUSES}).notNull(),
    created: integer().notNull(),
    toCreate: integer().notNull(),
    skippedAs: json().$type<Import['skippedAs']>().notNull(),
    amended: integer().notNull(),
    failed: integer().notNull(),
    likelyDuplicateCount: integer().notNull().default(0),
    batchCount: integer().notNull(),
    batchesSaved: integer().notNull().default(0),
    /** By the database's clock, which every server shares. */
    movedAt: instant().notNull(),
  },
  table => [
    unique('imports_in_clinic').on(table.id, table.clinicId),
    index('imports_by_clinic').on(table.clinicId, table.kind),
  ],
);

/** These hold patients' details outside any record, so they are kept only for a while. */
export const importFailures = pgTable(
  'import_failures',
  {
    importId: uuid().primaryKey(),
    clinicId: owningClinic(),
    problems: json().$type<Import['problems']>().notNull(),
    likelyDuplicates: json().$type<Import['likelyDuplicates']>().notNull().default([]),
    file: bytes().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [withinClinic('import_failures_import', [table.clinicId, table.importId], imports)],
);

export const importBatches = pgTable(
  'import_batches',
  {
    importId: uuid().notNull(),
    clinicId: owningClinic(),
    position: integer().notNull(),
    /** JSON, until it is saved. */
    records: text(),
    /** JSON: which record each row became, so that it is still known after the record is edited. */
    origins: text().notNull(),
  },
  table => [
    primaryKey({name: 'import_batches_in_order', columns: [table.importId, table.position]}),
    withinClinic('import_batches_import', [table.clinicId, table.importId], imports),
  ],
);

import {boolean, integer, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';

import {bytes, instant} from '../database/columns';

export const fileChunks = pgTable(
  'file_chunks',
  {fileId: uuid().notNull(), start: integer().notNull(), content: bytes().notNull()},
  table => [primaryKey({columns: [table.fileId, table.start]})],
);

/** The files in the file store. A file has either chunks or a row here, never both. */
export const externalFiles = pgTable('external_files', {
  fileId: uuid().primaryKey(),
  fileSize: integer().notNull(),
  sha256: text().notNull(),
});

/** Uploads that may have reached the file store, and have no owner yet. See `pendingMark.ts`. */
export const pendingFiles = pgTable('pending_files', {
  fileId: uuid().primaryKey(),
  mark: text().notNull(),
  expiresAt: instant().notNull(),
  isOrphan: boolean().notNull().default(false),
});

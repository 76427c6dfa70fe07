import {integer, pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';

import {bytes} from '../database/columns';

export const fileChunks = pgTable(
  'file_chunks',
  {fileId: uuid().notNull(), start: integer().notNull(), content: bytes().notNull()},
  table => [primaryKey({columns: [table.fileId, table.start]})],
);

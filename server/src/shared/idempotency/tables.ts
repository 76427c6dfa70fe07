import {index, integer, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';

import {instant} from '../database/columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    memberId: uuid().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    /** Whose records the reply holds, so that a replay can be authorised again. */
    clinicId: uuid(),
    status: integer().notNull(),
    body: text(),
    expiresAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.memberId, table.key]}),
    index('idempotency_keys_by_expiry').on(table.expiresAt),
  ],
);

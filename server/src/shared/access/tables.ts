import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {members, users} from '../../features/accounts/tables';
import {instant, primaryId} from '../database/columns';

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    tokenHash: text().notNull().unique('sessions_token'),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    memberId: uuid().references(() => members.id),
    provedBy: text({enum: ['password', 'phone']}).notNull(),
    deviceName: text().notNull().default(''),
    createdAt: instant().notNull(),
    /** Moves forward with activity, never past `endsAt`. */
    expiresAt: instant().notNull(),
    endsAt: instant().notNull(),
  },
  table => [
    index('sessions_by_user').on(table.userId),
    index('sessions_by_member').on(table.memberId),
  ],
);

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  uses: integer().notNull(),
  expiresAt: instant().notNull(),
});

import {boolean, pgTable, text} from 'drizzle-orm/pg-core';

/** One row, which says where and when it was itself written. See `databaseMark.ts`. */
export const databaseMarks = pgTable('database_marks', {
  isOnlyRow: boolean().primaryKey().default(true),
  mark: text().notNull(),
});

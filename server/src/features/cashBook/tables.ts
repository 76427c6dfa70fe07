import {date, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {money} from '../bills/tables';

/** Append-only. */
export const dayClosings = pgTable(
  'day_closings',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    date: date().notNull(),
    expected: money(),
    counted: money(),
    note: text().notNull(),
    /** The clinic's latest receipt at the time. A later one for this day was not in `expected`. */
    lastReceiptNumber: integer().notNull(),
    closedAt: instant().notNull(),
    closedById: uuid().notNull(),
  },
  table => [
    index('day_closings_by_date').on(table.clinicId, table.date),
    withinClinic('day_closings_member', [table.clinicId, table.closedById], members),
  ],
);

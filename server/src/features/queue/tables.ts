import {sql} from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {WAIT_STATUSES} from '../../../../contract/schemas/queue';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {patients} from '../patients/tables';
import {visits} from '../visits/tables';

export const waitEntries = pgTable(
  'wait_entries',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    doctorId: uuid().notNull(),
    patientId: uuid().notNull(),
    visitId: uuid(),
    date: date().notNull(),
    token: integer().notNull(),
    orderKey: doublePrecision().notNull(),
    status: text({enum: WAIT_STATUSES}).notNull().default('waiting'),
    /** The random part of the entry's public link, kept so that the desk can show it again. */
    linkKey: uuid().notNull().defaultRandom().unique('wait_entries_link'),
    complaint: text(),
    joinedAt: instant().notNull(),
    arrivedAt: instant(),
    /** The time of the appointment that it was placed by. */
    bookedFor: instant(),
    calledAt: instant(),
    /** Stays empty for an entry that was left over and closed at night. */
    closedAt: instant(),
    /** The entry that this one's link follows, after a transfer or a merge. */
    replacedById: uuid(),
    /** Also set for someone who was that near at check-in, or has been called. */
    wasToldTwoAhead: boolean().notNull().default(false),
  },
  table => [
    unique('wait_entries_token').on(table.doctorId, table.date, table.token),
    uniqueIndex('wait_entries_one_consultation')
      .on(table.doctorId)
      .where(sql`status = 'in_consultation'`),
    uniqueIndex('wait_entries_one_active')
      .on(table.clinicId, table.doctorId, table.patientId)
      .where(sql`status in ('waiting', 'in_consultation')`),
    index('wait_entries_by_date').on(table.clinicId, table.date),
    index('wait_entries_by_patient').on(table.patientId),
    withinClinic('wait_entries_patient', [table.clinicId, table.patientId], patients),
    withinClinic('wait_entries_doctor', [table.clinicId, table.doctorId], members),
    withinClinic('wait_entries_visit', [table.clinicId, table.visitId], visits),
  ],
);

/** Check-ins for one doctor take turns at this row, so each gets its own token. */
export const tokenCounters = pgTable(
  'token_counters',
  {doctorId: uuid().notNull(), date: date().notNull(), lastToken: integer().notNull()},
  table => [primaryKey({columns: [table.doctorId, table.date]})],
);

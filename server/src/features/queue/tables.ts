import {sql} from 'drizzle-orm';
import {
  date,
  doublePrecision,
  integer,
  pgTable,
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
    joinedAt: instant().notNull(),
    arrivedAt: instant(),
    calledAt: instant(),
    closedAt: instant(),
  },
  table => [
    unique('wait_entries_token').on(table.doctorId, table.date, table.token),
    uniqueIndex('wait_entries_one_consultation')
      .on(table.doctorId)
      .where(sql`status = 'in_consultation'`),
    uniqueIndex('wait_entries_one_active')
      .on(table.clinicId, table.doctorId, table.patientId)
      .where(sql`status in ('waiting', 'in_consultation')`),
    withinClinic('wait_entries_patient', [table.clinicId, table.patientId], patients),
    withinClinic('wait_entries_doctor', [table.clinicId, table.doctorId], members),
    withinClinic('wait_entries_visit', [table.clinicId, table.visitId], visits),
  ],
);

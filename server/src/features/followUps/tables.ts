import {sql} from 'drizzle-orm';
import {boolean, date, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {FOLLOW_UP_STATUSES} from '../../../../contract/schemas/followUps';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {patients} from '../patients/tables';
import {prescriptions} from '../prescriptions/tables';
import {visits} from '../visits/tables';

export const followUps = pgTable(
  'follow_ups',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    patientId: uuid().notNull(),
    doctorId: uuid().notNull(),
    visitId: uuid(),
    prescriptionId: uuid().references(() => prescriptions.id),
    dueDate: date().notNull(),
    status: text({enum: FOLLOW_UP_STATUSES}).notNull().default('scheduled'),
    note: text().notNull().default(''),
    /** When the due date was last set. A reminder time before this has been missed. */
    datedAt: instant().notNull(),
    isReminderOwed: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  table => [
    index('follow_ups_by_patient').on(table.patientId),
    index('follow_ups_by_date').on(table.clinicId, table.dueDate, table.id),
    index('follow_ups_active')
      .on(table.clinicId, table.dueDate, table.id)
      .where(sql`status in ('scheduled', 'rescheduled')`),
    index('follow_ups_to_remind')
      .on(table.dueDate)
      .where(sql`is_reminder_owed`),
    index('follow_ups_by_prescription')
      .on(table.prescriptionId)
      .where(sql`prescription_id is not null`),
    withinClinic('follow_ups_patient', [table.clinicId, table.patientId], patients),
    withinClinic('follow_ups_doctor', [table.clinicId, table.doctorId], members),
    withinClinic('follow_ups_visit', [table.clinicId, table.visitId], visits),
  ],
);

export type FollowUpRow = typeof followUps.$inferSelect;

export const IS_ACTIVE = sql`${followUps.status} in ('scheduled', 'rescheduled')`;

export const CANCELLED = {status: 'cancelled', isReminderOwed: false} as const;

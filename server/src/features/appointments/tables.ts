import {sql} from 'drizzle-orm';
import {boolean, customType, date, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {APPOINTMENT_STATUSES} from '../../../../contract/schemas/appointments';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {patients} from '../patients/tables';

const timeOfDay = customType<{data: string; driverData: string}>({
  dataType: () => 'time',
  fromDriver: stored => stored.slice(0, 5),
});

/**
 * Its time is what the clinic's clock will show, so it outlasts a change of zone or of the clocks.
 * The migration adds `appointments_no_overlap`, an exclusion constraint, which Drizzle cannot declare.
 */
export const appointments = pgTable(
  'appointments',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    patientId: uuid().notNull(),
    doctorId: uuid().notNull(),
    date: date().notNull(),
    time: timeOfDay().notNull(),
    lengthMin: integer().notNull(),
    status: text({enum: APPOINTMENT_STATUSES}).notNull().default('booked'),
    note: text().notNull().default(''),
    /** The wait entry that it was checked in with. */
    entryId: uuid(),
    /** When the time was last set. A reminder time before this has been missed. */
    datedAt: instant().notNull(),
    isReminderOwed: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  table => [
    index('appointments_by_patient').on(table.patientId, table.date),
    index('appointments_by_date').on(table.clinicId, table.date, table.time, table.id),
    index('appointments_to_remind')
      .on(table.date)
      .where(sql`is_reminder_owed`),
    withinClinic('appointments_patient', [table.clinicId, table.patientId], patients),
    withinClinic('appointments_doctor', [table.clinicId, table.doctorId], members),
  ],
);

export type AppointmentRow = typeof appointments.$inferSelect;

export const CANCELLED = {status: 'cancelled', isReminderOwed: false} as const;

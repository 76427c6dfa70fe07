import {date, index, integer, jsonb, pgTable, uuid} from 'drizzle-orm/pg-core';

import type {Sitting} from '../../../../contract/schemas/hours';
import {primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';

export const doctorHours = pgTable(
  'doctor_hours',
  {
    doctorId: uuid().primaryKey(),
    clinicId: uuid().notNull(),
    /** In order of weekday and time. */
    weekly: jsonb().$type<Sitting[]>().notNull(),
    slotMin: integer().notNull(),
  },
  table => [withinClinic('doctor_hours_doctor', [table.clinicId, table.doctorId], members)],
);

export const doctorLeave = pgTable(
  'doctor_leave',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    doctorId: uuid().notNull(),
    firstDay: date().notNull(),
    lastDay: date().notNull(),
  },
  table => [
    index('doctor_leave_by_doctor').on(table.doctorId, table.lastDay),
    withinClinic('doctor_leave_doctor', [table.clinicId, table.doctorId], members),
  ],
);

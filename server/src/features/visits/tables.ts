import {sql} from 'drizzle-orm';
import {boolean, date, index, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';

import {VISIT_STATUSES} from '../../../../contract/schemas/visits';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {patients} from '../patients/tables';

export const visits = pgTable(
  'visits',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    patientId: uuid().notNull(),
    doctorId: uuid().notNull(),
    date: date().notNull(),
    notes: text().notNull().default(''),
    diagnosis: text().notNull().default(''),
    printsDiagnosis: boolean().notNull().default(true),
    advice: text().notNull().default(''),
    status: text({enum: VISIT_STATUSES}).notNull().default('open'),
    createdAt: instant().notNull(),
    finishedAt: instant(),
    amendedAt: instant(),
  },
  table => [
    unique('visits_in_clinic').on(table.id, table.clinicId),
    index('visits_by_patient').on(table.patientId, table.createdAt),
    index('visits_by_date').on(table.clinicId, table.date),
    index('visits_open')
      .on(table.doctorId, table.createdAt)
      .where(sql`status = 'open'`),
    withinClinic('visits_patient', [table.clinicId, table.patientId], patients),
    withinClinic('visits_doctor', [table.clinicId, table.doctorId], members),
  ],
);

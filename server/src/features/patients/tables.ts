import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import {LANGUAGES, SEXES} from '../../../../contract/schemas/patients';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {owningClinic} from '../clinics/tables';

export const patients = pgTable(
  'patients',
  {
    id: primaryId(),
    clinicId: owningClinic(),
    code: text().notNull(),
    formerCodes: text().array().notNull().default([]),
    name: text().notNull(),
    phone: text(),
    dob: date().notNull(),
    dobIsEstimate: boolean().notNull().default(false),
    sex: text({enum: SEXES}).notNull(),
    address: text().notNull().default(''),
    language: text({enum: LANGUAGES}).notNull().default('en'),
    allergies: text().array().notNull().default([]),
    allergiesAsked: boolean().notNull().default(false),
    wantsNotices: boolean().notNull().default(true),
    lastVisitDate: date(),
    mergedIntoId: uuid(),
    revision: bigint({mode: 'number'}).notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    unique('patients_in_clinic').on(table.id, table.clinicId),
    unique('patients_code').on(table.clinicId, table.code),
    index('patients_by_revision').on(table.clinicId, table.revision),
    index('patients_by_phone').on(table.phone),
    withinClinic('patients_merged_into', [table.clinicId, table.mergedIntoId], table),
  ],
);

/** The row stays locked until its writer commits, so revisions become visible in order. */
export const patientCounters = pgTable('patient_counters', {
  clinicId: owningClinic().primaryKey(),
  lastNumber: integer().notNull(),
  lastRevision: bigint({mode: 'number'}).notNull(),
});

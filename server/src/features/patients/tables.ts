import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import {LANGUAGES} from '../../../../contract/schemas/languages';
import {SEXES} from '../../../../contract/schemas/patients';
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
    otherPhones: text().array().notNull().default([]),
    dob: date().notNull(),
    dobIsEstimate: boolean().notNull().default(false),
    diedOn: date(),
    sex: text({enum: SEXES}).notNull(),
    address: text().notNull().default(''),
    language: text({enum: LANGUAGES}).notNull().default('en'),
    allergies: text().array().notNull().default([]),
    allergiesAsked: boolean().notNull().default(false),
    pregnancyDueDate: date(),
    isBreastfeeding: boolean().notNull().default(false),
    breastfeedingSince: date(),
    wantsNotices: boolean().notNull().default(true),
    lastVisitDate: date(),
    mergedIntoId: uuid(),
    /** What `patient_search_keys` holds for this patient. */
    searchKeys: text().notNull().default(''),
    revision: bigint({mode: 'number'}).notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    unique('patients_in_clinic').on(table.id, table.clinicId),
    unique('patients_code').on(table.clinicId, table.code),
    // Makes a merge a change of key. Otherwise a key share lock can return the row from before it.
    unique('patients_merge_key').on(table.id, table.mergedIntoId),
    index('patients_by_revision').on(table.clinicId, table.revision),
    index('patients_by_phone').on(table.phone),
    index('patients_merged')
      .on(table.clinicId)
      .where(sql`merged_into_id is not null`),
    withinClinic('patients_merged_into', [table.clinicId, table.mergedIntoId], table),
  ],
);

/** The row stays locked until its writer commits, so revisions become visible in order. */
export const patientCounters = pgTable('patient_counters', {
  clinicId: owningClinic().primaryKey(),
  lastNumber: integer().notNull(),
  lastRevision: bigint({mode: 'number'}).notNull(),
});

const bytewiseText = customType<{data: string}>({dataType: () => 'text COLLATE "C"'});

/**
 * One row for each word, code and phone of a patient. A search reads one short, ordered stretch of
 * the index, so a common name costs no more than a rare one, however large the clinic.
 */
export const patientSearchKeys = pgTable(
  'patient_search_keys',
  {
    clinicId: uuid().notNull(),
    key: bytewiseText().notNull(),
    allKeys: bytewiseText().notNull(),
    patientId: uuid().notNull(),
  },
  table => [
    primaryKey({
      name: 'patient_search_keys_in_order',
      columns: [table.clinicId, table.key, table.allKeys, table.patientId],
    }),
  ],
);

/** The same for how each name sounds. It holds the name, so a search ranks without reading patients. */
export const patientSoundKeys = pgTable(
  'patient_sound_keys',
  {
    clinicId: uuid().notNull(),
    key: bytewiseText().notNull(),
    name: bytewiseText().notNull(),
    patientId: uuid().notNull(),
  },
  table => [
    primaryKey({
      name: 'patient_sound_keys_in_order',
      columns: [table.clinicId, table.key, table.name, table.patientId],
    }),
  ],
);

export type PatientRow = typeof patients.$inferSelect;

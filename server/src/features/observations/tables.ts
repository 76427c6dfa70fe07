import {date, doublePrecision, index, pgTable, smallint, uuid} from 'drizzle-orm/pg-core';

import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {patients} from '../patients/tables';

/** A reading belongs to the patient, since the desk takes it before any visit has begun. */
export const vitals = pgTable(
  'vitals',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    patientId: uuid().notNull(),
    date: date().notNull(),
    takenAt: instant().notNull(),
    weightKg: doublePrecision(),
    heightCm: doublePrecision(),
    systolic: smallint(),
    diastolic: smallint(),
    pulse: smallint(),
    temperature: doublePrecision(),
    spo2: smallint('spo2'),
    correctedAt: instant(),
    /** Such a reading stays on record, and must be left out of every clinical use. */
    enteredInErrorAt: instant(),
    markedById: uuid(),
  },
  table => [
    index('vitals_by_patient').on(table.patientId, table.takenAt),
    withinClinic('vitals_patient', [table.clinicId, table.patientId], patients),
    withinClinic('vitals_marked_by', [table.clinicId, table.markedById], members),
  ],
);

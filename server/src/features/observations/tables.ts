import {sql} from 'drizzle-orm';
import {date, doublePrecision, index, pgTable, smallint, text, uuid} from 'drizzle-orm/pg-core';

import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {centres} from '../centres/tables';
import {orders} from '../orders/tables';
import {patients} from '../patients/tables';
import {reports} from '../reports/tables';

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
    sugar: smallint(),
    correctedAt: instant(),
    /** Such a reading stays on record, and must be left out of every clinical use. */
    enteredInErrorAt: instant(),
    markedById: uuid(),
  },
  table => [
    index('vitals_by_patient').on(table.patientId, table.takenAt),
    index('vitals_by_day').on(table.clinicId, table.date),
    withinClinic('vitals_patient', [table.clinicId, table.patientId], patients),
    withinClinic('vitals_marked_by', [table.clinicId, table.markedById], members),
  ],
);

/** Kept as typed. Its number, unit and flag are worked out when it is read. */
export const labValues = pgTable(
  'lab_values',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    patientId: uuid().notNull(),
    reportId: uuid(),
    /** The order for any lab that it answers. */
    orderId: uuid(),
    centreId: uuid().references(() => centres.id),
    /** Shared by values that were entered together: their report's ID, or else the first one's. */
    batchId: uuid().notNull(),
    position: smallint().notNull(),
    test: text().notNull(),
    value: text().notNull(),
    unit: text(),
    range: text(),
    takenOn: date().notNull(),
    recordedAt: instant().notNull(),
    correctedAt: instant(),
    enteredInErrorAt: instant(),
    markedById: uuid(),
    /** When its report was withdrawn. */
    withdrawnAt: instant(),
  },
  table => [
    index('lab_values_by_patient').on(table.patientId, table.takenOn),
    index('lab_values_by_report').on(table.reportId),
    withinClinic('lab_values_patient', [table.clinicId, table.patientId], patients),
    withinClinic('lab_values_report', [table.clinicId, table.reportId], reports),
    withinClinic('lab_values_order', [table.clinicId, table.orderId], orders),
    withinClinic('lab_values_marked_by', [table.clinicId, table.markedById], members),
  ],
);

/** Every clinical use of lab values needs this condition. */
export const isValidLabValue = sql`(
  lab_values.entered_in_error_at is null and lab_values.withdrawn_at is null)`;

export type LabValueRow = typeof labValues.$inferSelect;

import {boolean, index, jsonb, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';

import type {FollowUpInterval} from '../../../../contract/rules/followUps';
import type {TypedDirections, PrescriptionItem} from '../../../../contract/schemas/prescriptions';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {owningClinic} from '../clinics/tables';

export const medicineGroups = pgTable(
  'medicine_groups',
  {
    id: primaryId(),
    clinicId: owningClinic(),
    ownerDoctorId: uuid(),
    name: text().notNull(),
    items: jsonb().$type<PrescriptionItem[]>().notNull(),
    diagnosis: text().notNull().default(''),
    tests: jsonb().$type<string[]>().notNull().default([]),
    advice: text().notNull().default(''),
    followUpInterval: text().$type<FollowUpInterval>(),
  },
  table => [
    index('medicine_groups_by_owner').on(table.clinicId, table.ownerDoctorId),
    withinClinic('medicine_groups_owner', [table.clinicId, table.ownerDoctorId], members),
  ],
);

/** What is remembered about one doctor and one medicine. */
export const doctorDoses = pgTable(
  'doctor_doses',
  {
    clinicId: uuid().notNull(),
    doctorId: uuid().notNull(),
    medicineId: uuid().notNull(),
    ownDefault: jsonb().$type<TypedDirections>(),
    hasSentStarter: boolean().notNull().default(false),
  },
  table => [
    primaryKey({columns: [table.doctorId, table.medicineId]}),
    withinClinic('doctor_doses_doctor', [table.clinicId, table.doctorId], members),
  ],
);

/** Advice that a doctor has saved, to give again with a tap. */
export const adviceLines = pgTable(
  'advice_lines',
  {
    clinicId: uuid().notNull(),
    doctorId: uuid().notNull(),
    line: text().notNull(),
    savedAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.doctorId, table.line]}),
    withinClinic('advice_lines_doctor', [table.clinicId, table.doctorId], members),
  ],
);

import {randomBytes} from 'node:crypto';
import {boolean, index, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';

import {ROLES} from '../../../../contract/schemas/accounts';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {centres} from '../centres/tables';
import {clinics} from '../clinics/tables';
import {patients} from '../patients/tables';

export const users = pgTable('users', {
  id: primaryId(),
  email: text().unique(),
  passwordHash: text(),
  phone: text().unique(),
  createdAt: instant().notNull(),
});

export const members = pgTable(
  'members',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    clinicId: uuid().references(() => clinics.id),
    role: text({enum: ROLES}).notNull(),
    isAdmin: boolean().notNull().default(false),
    isActive: boolean().notNull().default(true),
    centreId: uuid().references(() => centres.id),
    patientId: uuid(),
    displayName: text().notNull(),
    qualification: text().notNull().default(''),
    registrationNumber: text().notNull().default(''),
    defaultPharmacyId: uuid().references(() => centres.id),
    awayUntil: instant(),
    dataKey: text()
      .notNull()
      .$defaultFn(() => randomBytes(32).toString('hex')),
    createdAt: instant().notNull(),
  },
  table => [
    unique('members_in_clinic').on(table.id, table.clinicId),
    index('members_by_user').on(table.userId),
    index('members_by_role').on(table.clinicId, table.role),
    index('members_by_patient').on(table.patientId),
    index('members_by_centre').on(table.centreId),
    withinClinic('members_patient', [table.clinicId, table.patientId], patients),
  ],
);

import {randomBytes} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {ROLES} from '../../../../contract/schemas/accounts';
import {type Margins, PAPERS} from '../../../../contract/schemas/paper';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {centres} from '../centres/tables';
import {clinics} from '../clinics/tables';
import {patients} from '../patients/tables';

export const users = pgTable('users', {
  id: primaryId(),
  email: text().unique(),
  passwordHash: text(),
  /** Set only once a code has proved it. */
  phone: text().unique(),
  /** Two-step sign-in is on while this is set. */
  totpSecret: text(),
  unconfirmedTotpSecret: text(),
  /** The 30-second step of the last code that was accepted. */
  lastTotpStep: integer().notNull().default(0),
  recoveryCodeHashes: text().array().notNull().default([]),
  createdAt: instant().notNull(),
});

const owningUser = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const members = pgTable(
  'members',
  {
    id: primaryId(),
    userId: owningUser(),
    clinicId: uuid().references(() => clinics.id),
    role: text({enum: ROLES}).notNull(),
    isAdmin: boolean().notNull().default(false),
    isActive: boolean().notNull().default(true),
    centreId: uuid().references(() => centres.id),
    patientId: uuid(),
    displayName: text().notNull(),
    qualification: text().notNull().default(''),
    registrationNumber: text().notNull().default(''),
    paper: text({enum: PAPERS}).notNull().default('a4'),
    letterhead: jsonb().$type<Margins>(),
    signatureId: uuid(),
    defaultPharmacyId: uuid().references(() => centres.id),
    alwaysPrints: boolean().notNull().default(false),
    awayUntil: instant(),
    lastSignedInAt: instant(),
    /** When the desk took this sign-in off the record. A birth date no longer links that record. */
    unlinkedAt: instant(),
    dataKey: text()
      .notNull()
      .$defaultFn(() => randomBytes(32).toString('hex')),
    cacheVersion: uuid().notNull().defaultRandom(),
    createdAt: instant().notNull(),
  },
  table => [
    unique('members_in_clinic').on(table.id, table.clinicId),
    uniqueIndex('members_one_per_patient')
      .on(table.userId, table.patientId)
      .where(sql`is_active`),
    index('members_by_user').on(table.userId),
    index('members_by_role').on(table.clinicId, table.role),
    index('members_by_patient').on(table.patientId),
    index('members_by_centre').on(table.centreId),
    withinClinic('members_patient', [table.clinicId, table.patientId], patients),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: primaryId(),
    tokenHash: text().notNull().unique('invites_token'),
    email: text().notNull(),
    role: text({enum: ROLES}).notNull(),
    isAdmin: boolean().notNull().default(false),
    clinicId: uuid().references(() => clinics.id),
    centreId: uuid().references(() => centres.id),
    patientId: uuid(),
    invitedById: uuid().references(() => members.id),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [
    index('invites_by_clinic').on(table.clinicId),
    index('invites_by_centre').on(table.centreId),
    index('invites_by_patient').on(table.patientId),
    withinClinic('invites_patient', [table.clinicId, table.patientId], patients),
  ],
);

export const passwordResets = pgTable('password_resets', {
  userId: owningUser().primaryKey(),
  tokenHash: text().notNull().unique('password_resets_token'),
  expiresAt: instant().notNull(),
});

const userKeyTable = (name: string) =>
  pgTable(
    name,
    {userId: owningUser(), keyHash: text().notNull(), expiresAt: instant().notNull()},
    table => [primaryKey({columns: [table.userId, table.keyHash]})],
  );

export const knownDevices = userKeyTable('known_devices');
export const unlockKeys = userKeyTable('unlock_keys');

export const phoneCodes = pgTable('phone_codes', {
  phone: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const deskCodes = pgTable(
  'desk_codes',
  {
    patientId: uuid().primaryKey(),
    clinicId: uuid().notNull(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [withinClinic('desk_codes_patient', [table.clinicId, table.patientId], patients)],
);

/** An accepted patient invite that still waits for the birth date or the desk's code. */
export const patientClaims = pgTable(
  'patient_claims',
  {
    userId: owningUser(),
    patientId: uuid().notNull(),
    clinicId: uuid().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.patientId]}),
    withinClinic('patient_claims_patient', [table.clinicId, table.patientId], patients),
  ],
);

export const failedLinks = pgTable(
  'failed_links',
  {id: primaryId(), userId: owningUser(), phone: text(), expiresAt: instant().notNull()},
  table => [
    index('failed_links_by_user').on(table.userId),
    index('failed_links_by_phone').on(table.phone),
  ],
);

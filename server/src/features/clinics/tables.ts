import {boolean, integer, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import type {Fees} from '../../../../contract/schemas/fees';
import {instant, primaryId} from '../../shared/database/columns';

export const clinics = pgTable('clinics', {
  id: primaryId(),
  name: text().notNull(),
  timezone: text().notNull(),
  country: text().notNull(),
  address: text().notNull().default(''),
  phone: text(),
  logoId: uuid(),
  avgConsultMin: integer().notNull().default(10),
  remoteJoin: boolean().notNull().default(false),
  tokenSms: boolean().notNull().default(false),
  /** Set with the first hours or leave, so that other clinics never query for them. */
  hasHours: boolean().notNull().default(false),
  selfBooking: boolean().notNull().default(false),
  selfBookingLimit: integer().notNull().default(2),
  requiresTwoStep: boolean().notNull().default(false),
  /** Here so that it comes with the caller, and a check-in needs no query to see that it is null. */
  fees: jsonb().$type<Fees>(),
  isChecklistHidden: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export const owningClinic = () =>
  uuid()
    .notNull()
    .references(() => clinics.id);

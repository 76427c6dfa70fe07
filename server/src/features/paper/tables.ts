import {bigserial, index, jsonb, pgTable, uuid} from 'drizzle-orm/pg-core';

import {bytes, instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {owningClinic} from '../clinics/tables';

/** Logos and signatures. None is changed or removed, since signed pages name them. */
export const pictures = pgTable(
  'pictures',
  {
    id: primaryId(),
    clinicId: owningClinic(),
    /** Whose signature it is. Null for a logo. */
    doctorId: uuid(),
    jpeg: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  table => [withinClinic('pictures_doctor', [table.clinicId, table.doctorId], members)],
);

/** What pages said of a doctor or a clinic before each change. A trigger writes it. */
export const headerHistory = pgTable(
  'header_history',
  {
    id: bigserial({mode: 'number'}).primaryKey(),
    /** The doctor's ID or the clinic's. */
    ownerId: uuid().notNull(),
    before: jsonb().notNull(),
    changedAt: instant().notNull(),
  },
  table => [index('header_history_by_owner').on(table.ownerId, table.changedAt)],
);

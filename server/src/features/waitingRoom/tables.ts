import {index, pgTable, text} from 'drizzle-orm/pg-core';

import {instant, primaryId} from '../../shared/database/columns';
import {owningClinic} from '../clinics/tables';

export const displayLinks = pgTable(
  'display_links',
  {
    id: primaryId(),
    clinicId: owningClinic(),
    name: text().notNull(),
    /** Kept as it is, so that the admin can open the link again. It shows only tokens. */
    key: text().notNull().unique(),
    createdAt: instant().notNull(),
  },
  table => [index('display_links_by_clinic').on(table.clinicId)],
);

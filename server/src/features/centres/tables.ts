import {index, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';

import {CENTRE_TYPES} from '../../../../contract/schemas/centres';
import {instant, primaryId} from '../../shared/database/columns';
import {owningClinic} from '../clinics/tables';

export const centres = pgTable('centres', {
  id: primaryId(),
  name: text().notNull(),
  type: text({enum: CENTRE_TYPES}).notNull(),
  createdAt: instant().notNull(),
});

/** Unlinking deletes the row, which is what ends the centre's access. */
export const centreLinks = pgTable(
  'centre_links',
  {
    clinicId: owningClinic(),
    centreId: uuid()
      .notNull()
      .references(() => centres.id),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.centreId, table.clinicId]}),
    index('centre_links_by_clinic').on(table.clinicId),
  ],
);

export const centreCodes = pgTable('centre_codes', {
  codeHash: text().primaryKey(),
  clinicId: owningClinic(),
  expiresAt: instant().notNull(),
});

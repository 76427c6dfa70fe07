import {jsonb, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';

import {owningClinic} from '../../features/clinics/tables';

/** What a death or a merge changed in a record, until it is undone. */
export const reversibleChanges = pgTable(
  'reversible_changes',
  {
    clinicId: owningClinic(),
    recordId: uuid().notNull(),
    /** `death`, or a merge's ID. */
    cause: text().notNull(),
    before: jsonb().$type<object>().notNull(),
    after: jsonb().$type<object>().notNull(),
  },
  table => [primaryKey({columns: [table.recordId, table.cause]})],
);

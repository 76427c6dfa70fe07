import {sql} from 'drizzle-orm';
import {index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import type {NoticeKind} from '../../../../contract/schemas/notices';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {patients} from '../patients/tables';

export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    /** Who it is for, named as for an event. */
    audience: text().notNull(),
    kind: text().$type<NoticeKind>().notNull(),
    subjectId: uuid().notNull(),
    patientId: uuid().notNull(),
    values: jsonb().$type<Record<string, string>>().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  table => [
    index('notices_by_audience').on(table.audience, table.createdAt, table.id),
    index('notices_unread')
      .on(table.audience)
      .where(sql`read_at is null`),
    index('notices_by_age').on(table.createdAt),
    withinClinic('notices_patient', [table.clinicId, table.patientId], patients),
  ],
);

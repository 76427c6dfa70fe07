import {sql} from 'drizzle-orm';
import {index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import type {NoticeKind} from '../../../../contract/schemas/noticeKinds';
import {TEXT_STATUSES} from '../../../../contract/schemas/notices';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import type {Audience} from '../../shared/events/audiences';
import {patients} from '../patients/tables';

export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    /** Who it is for, named as for an event. */
    audience: text().$type<Audience>().notNull(),
    kind: text().$type<NoticeKind>().notNull(),
    subjectId: uuid().notNull(),
    patientId: uuid(),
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

/** For a scope: a notice is addressed by its audience, which each query must check. */
export const clinicNotices = {table: notices, owners: {isClinicWide: true}};

export const patientTexts = pgTable(
  'patient_texts',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    patientId: uuid().notNull(),
    subjectId: uuid().notNull(),
    /** A failed text is still tried until it expires. */
    status: text({enum: TEXT_STATUSES}).notNull().default('waiting'),
    createdAt: instant().notNull(),
  },
  table => [
    index('patient_texts_by_subject').on(table.subjectId, table.createdAt),
    index('patient_texts_by_age').on(table.createdAt),
    withinClinic('patient_texts_patient', [table.clinicId, table.patientId], patients),
  ],
);

import * as z from 'zod';

import {PAGE_LIMIT} from '../pageLimits';
import {idField, idInput, instantField, pageOf} from './common';
import {NOTICE_SUBJECTS, type NoticeKind} from './noticeKinds';

export const TEXT_STATUSES = ['waiting', 'sent', 'failed', 'dropped'] as const;

export const noticeSchema = z.object({
  id: idField,
  kind: z.enum(Object.keys(NOTICE_SUBJECTS) as NoticeKind[]),
  subjectId: idField,
  patientId: idField.nullable(),
  /** For use inside the app, never in a system banner. A patient's own notices have none. */
  patientName: z.string().nullable(),
  /** What the wording needs, such as a token or a date. Never a patient's name or a clinical detail. */
  values: z.record(z.string(), z.string()),
  createdAt: instantField,
  readAt: instantField.nullable(),
});

export const noticePageSchema = pageOf(noticeSchema).extend({
  unreadCount: z.number(),
  /** False for a patient who turned notices off: they are still listed, but raise no banner. */
  wantsBanners: z.boolean(),
});

/** Without `ids`, every notice is marked read. */
export const readNoticesInput = z.object({ids: z.array(idInput).max(PAGE_LIMIT).optional()});

export type Notice = z.infer<typeof noticeSchema>;

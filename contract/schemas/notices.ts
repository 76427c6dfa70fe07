import * as z from 'zod';

import {idField, idInput, instantField, PAGE_LIMIT, pageOf} from './common';

/** Each kind of notice, and what its `subjectId` names. */
export const NOTICE_SUBJECTS = {
  /** Two or fewer are ahead: `values.ahead` says how many. */
  twoAhead: 'waitEntry',
  yourTurn: 'waitEntry',
  turnMissed: 'waitEntry',
  backInQueue: 'waitEntry',
  tokenMoved: 'waitEntry',
  tokenRemoved: 'waitEntry',
  followUpSet: 'followUp',
  followUpMoved: 'followUp',
  followUpCancelled: 'followUp',
  followUpReminder: 'followUp',
  followUpReassigned: 'followUp',
  appointmentBooked: 'appointment',
  appointmentMoved: 'appointment',
  appointmentCancelled: 'appointment',
  appointmentReminder: 'appointment',
  visitsDisplaced: 'doctor',
  reportReady: 'report',
  reportUrgent: 'report',
  criticalValue: 'patient',
  reportWithdrawn: 'report',
  letterWithdrawn: 'letter',
  orderPlaced: 'order',
  orderCancelled: 'order',
  prescriptionSent: 'prescription',
  prescriptionCancelled: 'prescription',
  itemsNotSupplied: 'prescription',
  itemsSupplied: 'prescription',
  /** Any late warning, not only an allergy. */
  allergyAfterSending: 'prescription',
  handedOverUnchecked: 'prescription',
  smsFailed: 'patient',
  backupRestored: 'member',
} as const;

export const TEXT_STATUSES = ['waiting', 'sent', 'failed', 'dropped'] as const;

export type NoticeKind = keyof typeof NOTICE_SUBJECTS;

export const CRITICAL_NOTICES: NoticeKind[] = [
  'reportUrgent',
  'criticalValue',
  'reportWithdrawn',
  'backupRestored',
  'allergyAfterSending',
  'prescriptionCancelled',
  'handedOverUnchecked',
];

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

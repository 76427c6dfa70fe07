import * as z from 'zod';

import {PAGE_LIMIT} from '../pageLimits';
import {problem} from '../problems/problems';
import {ROLES} from './accounts';
import {ACTION_TYPES, type AuditAction, READ_SUBJECTS} from './auditActions';
import {dateInput, idField, idInput, instantField, instantInput, pageQuery} from './common';

export const savedViewsInput = z.object({
  views: z
    .array(z.object({subject: z.enum(READ_SUBJECTS), id: idInput, at: instantInput}))
    .max(PAGE_LIMIT),
});

const auditFilters = z.object({
  entityId: idInput.optional(),
  patientId: idInput.optional(),
  memberId: idInput.optional(),
  type: z.enum(ACTION_TYPES).optional(),
  /** The first and last day, in the clinic's zone. */
  from: dateInput.optional(),
  to: dateInput.optional(),
});

export const auditQuery = pageQuery.extend(auditFilters.shape);

export const dateRangeForm = z
  .object({from: dateInput, to: dateInput})
  .refine(({from, to}) => from <= to, {path: ['to'], error: problem('dates_reversed')});

export const auditedMemberSchema = z.object({
  id: idField,
  displayName: z.string(),
  role: z.enum(ROLES),
  centreName: z.string().nullable(),
});

export const auditEntrySchema = z.object({
  id: idField,
  clinicId: idField,
  /** Null for the server's own work, and for an outsider. */
  userId: idField.nullable(),
  memberId: idField.nullable(),
  // Not an enum, so that an entry with an action from an older release is still sent.
  action: z.string() as z.ZodType<AuditAction, string>,
  entityId: idField,
  patientId: idField.nullable(),
  detail: z.string().nullable(),
  /** How many records were read, where one entry stands for a list. */
  recordCount: z.number().nullable(),
  /** When the server received it. */
  at: instantField,
  /** When it was done, if it waited on a device. */
  doneAt: instantField.nullable(),
  utcOffsetMin: z.number(),
  /** Refused, and from neither the clinic nor its centres. */
  isOutsider: z.boolean(),
  member: z.object({displayName: z.string(), role: z.enum(ROLES)}).nullable(),
  centreName: z.string().nullable(),
  patient: z.object({name: z.string(), code: z.string()}).nullable(),
});

export type SavedView = z.infer<typeof savedViewsInput>['views'][number];
export type AuditFilters = z.infer<typeof auditFilters>;
export type AuditQuery = z.infer<typeof auditQuery>;
export type AuditLogEntry = z.infer<typeof auditEntrySchema>;
export type DateRange = z.infer<typeof dateRangeForm>;

import * as z from 'zod';

import {problem} from '../problems/problems';
import {dateField, dateInput, idField, idInput, instantField, pageQuery, textInput} from './common';

export const FOLLOW_UP_STATUSES = ['scheduled', 'rescheduled', 'completed', 'cancelled'] as const;
export const FOLLOW_UP_VIEWS = ['all', 'active', 'upcoming', 'overdue'] as const;

export const followUpSchema = z.object({
  id: idField,
  patientId: idField,
  doctorId: idField,
  visitId: idField.nullable(),
  /** Set on the next dose of something given in the clinic. */
  prescriptionId: idField.nullable(),
  dueDate: dateField,
  /** `HH:MM` of the patient's appointment with this doctor on that day. */
  time: z.string().nullish(),
  status: z.enum(FOLLOW_UP_STATUSES),
  note: z.string(),
  createdAt: instantField,
  patientName: z.string(),
  patientPhone: z.string().nullable(),
  doctorName: z.string(),
  /** The latest SMS about it has not gone, though it is still being tried. */
  smsFailed: z.boolean(),
});

export const followUpQuery = pageQuery.extend({
  view: z.enum(FOLLOW_UP_VIEWS).default('all'),
  patientId: idInput.optional(),
});

export const createFollowUpInput = z.object({
  id: idInput.optional(),
  patientId: idInput,
  doctorId: idInput,
  visitId: idInput.optional(),
  dueDate: dateInput,
  note: textInput(500).default(''),
});

/** `today` is the clinic's date. */
export const followUpForm = (today: string) =>
  z.object({
    dueDate: dateInput.refine(date => date >= today, problem('follow_up_in_past')),
    note: createFollowUpInput.shape.note,
  });

export const changeFollowUpInput = z
  .object({
    dueDate: dateInput.optional(),
    /** Only with a date. */
    doctorId: idInput.optional(),
    status: z.enum(['rescheduled', 'completed', 'cancelled']).default('rescheduled'),
  })
  .refine(
    ({dueDate, doctorId, status}) => (status === 'rescheduled' ? dueDate : !dueDate && !doctorId),
    problem('follow_up_change_unclear'),
  );

export type FollowUp = z.infer<typeof followUpSchema>;
export type FollowUpView = (typeof FOLLOW_UP_VIEWS)[number];
export type FollowUpQuery = z.infer<typeof followUpQuery>;
export type CreateFollowUpInput = z.infer<typeof createFollowUpInput>;
export type ChangeFollowUpInput = z.infer<typeof changeFollowUpInput>;

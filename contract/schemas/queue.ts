import * as z from 'zod';

import {problem} from '../problems/problems';
import {dateField, dateInput, idField, idInput, instantField, pageOf, textInput} from './common';
import {NO_MEASURES} from './measures';
import {patientSchema} from './patients';
import {optionalMeasuresInput} from './visits';

export const WAIT_STATUSES = ['waiting', 'in_consultation', 'done', 'no_show', 'removed'] as const;

export const MAX_COMPLAINT_LENGTH = 120;

export const complaintInput = textInput(MAX_COMPLAINT_LENGTH);

/** What the desk may note at check-in. All of it is optional. */
export const intakeForm = z.object({complaint: complaintInput, measures: optionalMeasuresInput});

export const NO_INTAKE: Intake = {complaint: '', measures: NO_MEASURES};

export const waitEntrySchema = z.object({
  id: idField,
  clinicId: idField,
  doctorId: idField,
  patientId: idField,
  patient: patientSchema.pick({name: true, code: true, dob: true, dobIsEstimate: true, sex: true}),
  visitId: idField.nullable(),
  date: dateField,
  token: z.number(),
  status: z.enum(WAIT_STATUSES),
  /** Sorts one doctor's entries, closed ones included. */
  orderKey: z.number(),
  /** The rank among waiting entries, from 1. It is 0 for an entry that is not waiting. */
  position: z.number(),
  peopleAhead: z.number(),
  estimatedWaitMin: z.number(),
  /** When the doctor returns or their sitting starts. The estimate includes the time until then. */
  availableAt: instantField.nullish(),
  /** The entry's public page is `/app/t/#/<linkKey>`. */
  linkKey: z.string(),
  /** Why the patient came, as the desk noted it. Only doctors and staff get it. */
  complaint: z.string().nullish(),
  joinedAt: instantField,
  /** Null for someone who joined remotely, until the desk sees them. */
  arrivedAt: instantField.nullable(),
  /** The time of the appointment that it was placed by. */
  bookedFor: instantField.nullish(),
  calledAt: instantField.nullable(),
});

export const queueSchema = pageOf(waitEntrySchema);

export const queueQuery = z.object({
  doctorId: idInput.optional(),
  /** `closed` adds today's finished, no-show and removed entries. */
  include: z.enum(['closed']).optional(),
});

export const checkInInput = z.object({
  id: idInput.optional(),
  patientId: idInput,
  doctorId: idInput,
  /** The clinic's date when the check-in was made, for one that may be sent late. */
  date: dateInput.optional(),
  /** From doctors and staff. On a repeat it replaces the entry's complaint. */
  complaint: complaintInput.optional(),
  /** From the doctor, who is already seeing the patient: opens the entry with this visit. */
  visitId: idInput.optional(),
  /** Needed only for an appointment of another sitting or doctor. */
  appointmentId: idInput.optional(),
});

export const changeEntryInput = z
  .object({
    status: z.enum(WAIT_STATUSES).optional(),
    visitId: idInput.optional(),
    /** Null moves the entry to the end. */
    beforeId: idInput.nullish(),
    /** Transfers the patient. The reply is their new entry. */
    doctorId: idInput.optional(),
    arrived: z.literal(true).optional(),
    /** Empty text removes it. */
    complaint: complaintInput.optional(),
  })
  .refine(
    ({status, beforeId, doctorId, arrived, complaint}) =>
      [status, beforeId, doctorId, arrived, complaint].filter(value => value !== undefined)
        .length === 1,
    problem('one_change_required'),
  );

export type Intake = z.infer<typeof intakeForm>;
export type WaitStatus = (typeof WAIT_STATUSES)[number];
export type WaitEntry = z.infer<typeof waitEntrySchema>;
export type QueueQuery = z.infer<typeof queueQuery>;
export type CheckInInput = z.infer<typeof checkInInput>;
export type ChangeEntryInput = z.infer<typeof changeEntryInput>;

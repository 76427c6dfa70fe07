import * as z from 'zod';

import {problem} from '../problems/problems';
import {
  dateField,
  dateInput,
  idField,
  idInput,
  instantField,
  pageOf,
  pageQuery,
  textInput,
} from './common';
import {followUpSchema} from './followUps';
import {timeInput} from './hours';

/** `missed` is a no-show in the queue. One that is still `booked` after its day was missed too. */
export const APPOINTMENT_STATUSES = ['booked', 'arrived', 'missed', 'cancelled'] as const;

export const appointmentSchema = z.object({
  id: idField,
  patientId: idField,
  doctorId: idField,
  date: dateField,
  time: z.string(),
  lengthMin: z.number(),
  status: z.enum(APPOINTMENT_STATUSES),
  note: z.string(),
  createdAt: instantField,
  patientName: z.string(),
  patientPhone: z.string().nullable(),
  doctorName: z.string(),
  /** The latest SMS about it has not gone. */
  smsFailed: z.boolean(),
});

export const appointmentQuery = pageQuery.extend({
  /** Without it, those that are booked from today on. */
  date: dateInput.optional(),
  doctorId: idInput.optional(),
  patientId: idInput.optional(),
});

export const bookAppointmentInput = z.object({
  id: idInput.optional(),
  patientId: idInput,
  doctorId: idInput,
  date: dateInput,
  time: timeInput,
  note: textInput(500).default(''),
  /** Gives this follow-up the time, and moves it to the same day and doctor. */
  followUpId: idInput.optional(),
});

export const bookingForm = z.object({
  doctorId: idInput,
  date: dateInput,
  time: z.string().min(1),
  note: textInput(500),
});

export const changeAppointmentInput = z
  .object({
    date: dateInput.optional(),
    time: timeInput.optional(),
    doctorId: idInput.optional(),
    status: z.literal('cancelled').optional(),
  })
  .refine(
    ({date, time, doctorId, status}) => (status ? !date && !time && !doctorId : date && time),
    problem('appointment_change_unclear'),
  );

export const slotSchema = z.object({date: dateField, time: z.string()});

export const slotQuery = z.object({doctorId: idInput, date: dateInput});

const displacedSchema = appointmentSchema
  .pick({
    id: true,
    patientId: true,
    doctorId: true,
    date: true,
    patientName: true,
    patientPhone: true,
    doctorName: true,
  })
  .extend({
    /** Null for a follow-up. One that has a time is listed as its appointment. */
    time: z.string().nullable(),
    appointment: appointmentSchema.optional(),
    followUp: followUpSchema.optional(),
    reason: z.enum(['leave', 'hours', 'left']),
    /** The first place with room for it. No two in one reply are given the same slot. */
    proposal: z
      .object({doctorId: idField, date: dateField, time: z.string().nullable()})
      .nullable(),
  });

export const displacedListSchema = pageOf(displacedSchema).extend({total: z.number()});

/** Where to look for room. By default, with each one's own doctor and from its own day. */
export const displacedQuery = slotQuery.partial();

export type Appointment = z.infer<typeof appointmentSchema>;
export type AppointmentQuery = z.infer<typeof appointmentQuery>;
export type BookAppointmentInput = z.infer<typeof bookAppointmentInput>;
export type ChangeAppointmentInput = z.infer<typeof changeAppointmentInput>;
export type Slot = z.infer<typeof slotSchema>;
export type Displaced = z.infer<typeof displacedSchema>;
export type DisplacedQuery = z.infer<typeof displacedQuery>;

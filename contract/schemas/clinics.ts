import * as z from 'zod';

import {dateField, idField, instantField} from './common';
import {paperFields} from './paper';
import {feesSchema} from './fees';

export const doctorSchema = z.object({
  id: idField,
  displayName: z.string(),
  awayUntil: instantField.nullable(),
});

export const leaveSchema = z.object({id: idField, from: dateField, to: dateField});

export const doctorHoursSchema = z.object({
  /** In order of weekday, from 1 for Monday, and of time. */
  weekly: z.array(z.object({weekday: z.number(), from: z.string(), to: z.string()})),
  slotMin: z.number(),
  /** Leave that is not over. Both dates are included. */
  leave: z.array(leaveSchema),
});

/** With what the desk needs in order to print on their paper offline. */
const listedDoctorSchema = doctorSchema.extend({
  qualification: z.string(),
  registrationNumber: z.string(),
  ...paperFields,
});

export const clinicSchema = z.object({
  id: idField,
  name: z.string(),
  timezone: z.string(),
  country: z.string(),
  currency: z.string(),
  /** Null for a clinic that takes no fees through Turnwell. */
  fees: feesSchema.nullable(),
  address: z.string(),
  phone: z.string().nullable(),
  logoId: idField.nullable(),
  avgConsultMin: z.number(),
  remoteJoin: z.boolean(),
  tokenSms: z.boolean(),
  requiresTwoStep: z.boolean(),
  /** Some doctor has, or once had, hours or leave. */
  hasHours: z.boolean(),
  selfBooking: z.boolean(),
  selfBookingLimit: z.number(),
  createdAt: instantField,
  // Some phones reject valid time zone names, so the server computes these two.
  today: dateField,
  utcOffsetMin: z.number(),
  doctors: z.array(listedDoctorSchema.extend({hours: doctorHoursSchema.optional()})),
});

export type Doctor = z.infer<typeof doctorSchema>;
export type Clinic = z.infer<typeof clinicSchema>;
export type ClinicDoctor = Pick<Clinic['doctors'][number], 'id' | 'displayName' | 'hours'>;

import * as z from 'zod';

import {dateField, idField, instantField} from './common';

export const doctorSchema = z.object({
  id: idField,
  displayName: z.string(),
  awayUntil: instantField.nullable(),
});

export const clinicSchema = z.object({
  id: idField,
  name: z.string(),
  timezone: z.string(),
  country: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  avgConsultMin: z.number(),
  remoteJoin: z.boolean(),
  tokenSms: z.boolean(),
  createdAt: instantField,
  // Some phones reject valid time zone names, so the server computes these two.
  today: dateField,
  utcOffsetMin: z.number(),
  doctors: z.array(doctorSchema),
});

export type Doctor = z.infer<typeof doctorSchema>;
export type Clinic = z.infer<typeof clinicSchema>;

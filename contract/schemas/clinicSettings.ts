import {isSupportedCountry} from 'libphonenumber-js/min';
import * as z from 'zod';

import {problem} from '../problems/problems';
import {TEAM} from './accounts';
import {emailInput, idInput, requiredTextInput, textInput} from './common';

export const MAX_CONSULT_MIN = 180;

export const clinicProfileFields = {
  name: requiredTextInput(120),
  address: textInput(300),
  phone: textInput(40).nullable(),
  timezone: z
    .string()
    .trim()
    .regex(/^[A-Za-z][\w+/-]{1,63}$/, problem('timezone_invalid')),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code): boolean => isSupportedCountry(code), problem('country_invalid')),
};

/** Any member of the team may change these. The rest need the admin flag. */
export const queueSettingFields = {
  avgConsultMin: z.number().int().min(1).max(MAX_CONSULT_MIN),
  remoteJoin: z.boolean(),
  tokenSms: z.boolean(),
  selfBooking: z.boolean(),
  /** How many appointments a patient may have coming before they must ask the desk. */
  selfBookingLimit: z.number().int().min(1).max(10),
};

export const clinicChangeInput = z
  .object({...clinicProfileFields, ...queueSettingFields, isChecklistHidden: z.boolean()})
  .partial();

export const newClinicInput = z
  .object(clinicProfileFields)
  .pick({name: true, timezone: true, country: true})
  .extend({
    ownerEmail: emailInput,
    ownerRole: z.enum(TEAM),
    /** A secret of the sender's. A request with the same one corrects the first, and ends its link. */
    signUpKey: idInput.optional(),
  });

export const CHECKLIST_STEPS = ['profile', 'team', 'patient', 'centre', 'visit'] as const;

export const clinicProgressSchema = z.object({
  /** The median of the last 30 days, or null while there are too few consultations to go by. */
  measuredConsultMin: z.number().nullable(),
  measuredCount: z.number(),
  checklist: z.record(z.enum(CHECKLIST_STEPS), z.boolean()),
  isChecklistHidden: z.boolean(),
});

export type ClinicChangeInput = z.infer<typeof clinicChangeInput>;
export type NewClinicInput = z.infer<typeof newClinicInput>;
export type ClinicProgress = z.infer<typeof clinicProgressSchema>;

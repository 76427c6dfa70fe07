import * as z from 'zod';

import {dateField, idField, instantField, pageOf} from './common';

export const SEXES = ['m', 'f', 'other'] as const;
export const LANGUAGES = ['en', 'hi'] as const;

export const patientSchema = z.object({
  id: idField,
  clinicId: idField,
  code: z.string(),
  /** Numbers from an earlier system, and the codes of records merged into this one. */
  formerCodes: z.array(z.string()),
  name: z.string(),
  phone: z.string().nullable(),
  dob: dateField,
  dobIsEstimate: z.boolean(),
  sex: z.enum(SEXES),
  address: z.string(),
  language: z.enum(LANGUAGES),
  allergies: z.array(z.string()),
  /** Tells "None known" from "Not asked" when the list is empty. */
  allergiesAsked: z.boolean(),
  wantsNotices: z.boolean(),
  lastVisitDate: dateField.nullable(),
  mergedIntoId: idField.nullable(),
  createdAt: instantField,
});

/** `GET /patients/changes?since=`: pass `revision` as `since` until `nextCursor` is null. */
export const patientChangesSchema = pageOf(patientSchema).extend({revision: z.number()});

export type Sex = (typeof SEXES)[number];
export type Language = (typeof LANGUAGES)[number];
export type Patient = z.infer<typeof patientSchema>;
export type PatientChanges = z.infer<typeof patientChangesSchema>;

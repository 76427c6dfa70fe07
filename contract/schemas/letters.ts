import * as z from 'zod';

import {dateField, idField, idInput, instantField, pageQuery, requiredTextInput} from './common';
import {signedDetailsSchema} from './prescriptions';

export const LETTER_KINDS = ['certificate', 'referral'] as const;

export const letterPatientSchema = signedDetailsSchema.shape.patient.pick({
  name: true,
  code: true,
  dob: true,
  dobIsEstimate: true,
  sex: true,
});

export const letterSchema = z.object({
  id: idField,
  visitId: idField,
  patientId: idField,
  doctorId: idField,
  kind: z.enum(LETTER_KINDS),
  /** A withdrawn letter may be about someone else, so its patient gets no text and no reason. */
  text: z.string(),
  date: dateField,
  /** These two are as they were when it was signed. */
  patient: letterPatientSchema,
  doctorName: z.string(),
  createdAt: instantField,
  withdrawal: z.object({date: dateField, doctorName: z.string(), reason: z.string()}).nullable(),
});

export const signLetterInput = z.object({
  id: idInput.optional(),
  visitId: idInput,
  kind: z.enum(LETTER_KINDS),
  text: requiredTextInput(10_000),
});

export const withdrawLetterInput = z.object({reason: requiredTextInput(200)});

export const letterQuery = pageQuery.extend({patientId: idInput});

export type Letter = z.infer<typeof letterSchema>;
export type SignLetterInput = z.infer<typeof signLetterInput>;
export type LetterQuery = z.infer<typeof letterQuery>;

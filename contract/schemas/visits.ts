import * as z from 'zod';

import {problem} from '../problems/problems';
import {temperatureUnit} from '../rules/visits/temperatureUnit';
import {
  dateField,
  dateInput,
  idField,
  idInput,
  instantField,
  instantInput,
  pageQuery,
  textInput,
} from './common';
import {MEASURES} from './measures';

export const VISIT_STATUSES = ['open', 'done'] as const;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_DIAGNOSIS_LENGTH = 200;
export const MAX_ADVICE_LENGTH = 2000;

export const visitSchema = z.object({
  id: idField,
  clinicId: idField,
  patientId: idField,
  doctorId: idField,
  date: dateField,
  notes: z.string(),
  diagnosis: z.string(),
  /** Whether the patient's sheet shows the diagnosis. */
  printsDiagnosis: z.boolean(),
  /** For the patient, one point to a line. */
  advice: z.string(),
  status: z.enum(VISIT_STATUSES),
  createdAt: instantField,
  finishedAt: instantField.nullable(),
  /** The last time that its notes, diagnosis or advice changed after it was finished. */
  amendedAt: instantField.nullish(),
});

export const listedVisitSchema = visitSchema.extend({
  doctorName: z.string(),
  patientName: z.string(),
  hasLetters: z.boolean().optional(),
});

export const changeSchema = z.object({changedAt: instantField, memberName: z.string().nullable()});

export const visitChangeSchema = changeSchema.extend({
  before: visitSchema
    .pick({notes: true, diagnosis: true, printsDiagnosis: true, advice: true})
    .partial(),
  /** False for a change made while the visit was open. */
  isAmendment: z.boolean(),
});

export const startVisitInput = z.object({
  id: idInput.optional(),
  patientId: idInput,
  /** The day on which it took place, for a visit that was recorded offline. */
  date: dateInput.optional(),
});

export const changeVisitInput = z.object({
  notes: textInput(MAX_NOTES_LENGTH).optional(),
  /** The notes that this edit began from. If they have changed since, both versions are kept. */
  notesBefore: textInput(MAX_NOTES_LENGTH * 2).optional(),
  diagnosis: textInput(MAX_DIAGNOSIS_LENGTH).optional(),
  /** Left out, it stays as it is, but a new diagnosis that comes with `X-Done-At` turns it off. */
  printsDiagnosis: z.boolean().optional(),
  advice: textInput(MAX_ADVICE_LENGTH).optional(),
  status: z.literal('done').optional(),
});

export const amendVisitForm = z.object({
  diagnosis: textInput(MAX_DIAGNOSIS_LENGTH),
  printsDiagnosis: z.boolean(),
  advice: textInput(MAX_ADVICE_LENGTH),
  notes: textInput(MAX_NOTES_LENGTH),
});

export const visitQuery = pageQuery.extend({
  /** Left out, the caller's own open visits are listed. */
  patientId: idInput.optional(),
});

const whole = (least: number, most: number) => z.number().int().min(least).max(most).nullish();

const measures = z.object({
  weightKg: z.number().min(0.3).max(400).nullish(),
  heightCm: z.number().min(20).max(250).nullish(),
  systolic: whole(40, 300),
  diastolic: whole(20, 200),
  pulse: whole(20, 300),
  /** In °C or °F, as it was read. The two ranges do not overlap. */
  temperature: z.number().refine(temperatureUnit, problem('temperature_invalid')).nullish(),
  spo2: whole(40, 100),
  /** By glucometer, in mg/dL. */
  sugar: whole(10, 1500),
} satisfies Record<(typeof MEASURES)[number], z.ZodType>);

export const hasMeasures = (values: Measures) => MEASURES.some(measure => values[measure]);

export const optionalMeasuresInput = measures.superRefine((values, context) => {
  const refuse = (field: Measure, message: string) =>
    context.addIssue({code: 'custom', path: [field], message});
  const {systolic, diastolic} = values;
  if (!systolic !== !diastolic) {
    refuse(systolic ? 'diastolic' : 'systolic', problem('required'));
  } else if (systolic && diastolic && diastolic >= systolic) {
    refuse('diastolic', problem('pressure_reversed'));
  }
});

export const measuresInput = optionalMeasuresInput.refine(hasMeasures, {
  path: ['weightKg'],
  message: problem('vitals_empty'),
});

export const recordVitalsInput = measuresInput.safeExtend({
  /** The ID of an earlier reading corrects that reading. */
  id: idInput.optional(),
  patientId: idInput,
  takenAt: instantInput.optional(),
});

export const vitalsQuery = pageQuery.extend({
  patientId: idInput,
  /** `errors` adds the readings that were entered in error. */
  include: z.enum(['errors']).optional(),
});

const reading = z.number().nullable();

const storedMeasures = z.object({
  weightKg: reading,
  heightCm: reading,
  systolic: reading,
  diastolic: reading,
  pulse: reading,
  temperature: reading,
  spo2: reading,
  sugar: reading,
});

export const vitalsSchema = z.object({
  id: idField,
  patientId: idField,
  date: dateField,
  takenAt: instantField,
  ...storedMeasures.shape,
  correctedAt: instantField.nullish(),
  enteredInErrorAt: instantField.nullish(),
  /** Who marked it as entered in error. */
  markedByName: z.string().nullish(),
});

export const vitalsChangeSchema = changeSchema.extend({before: storedMeasures});

export type Visit = z.infer<typeof visitSchema>;
export type ListedVisit = z.infer<typeof listedVisitSchema>;
export type VisitChange = z.infer<typeof visitChangeSchema>;
export type StartVisitInput = z.infer<typeof startVisitInput>;
export type ChangeVisitInput = z.infer<typeof changeVisitInput>;
export type VisitQuery = z.infer<typeof visitQuery>;
export type Measures = z.infer<typeof measures>;
export type StoredMeasures = z.infer<typeof storedMeasures>;
export type Measure = keyof Measures;
export type RecordVitalsInput = z.infer<typeof recordVitalsInput>;
export type VitalsQuery = z.infer<typeof vitalsQuery>;
export type Vitals = z.infer<typeof vitalsSchema>;

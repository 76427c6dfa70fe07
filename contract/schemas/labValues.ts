import * as z from 'zod';

import {problem} from '../problems/problems';
import {isMistypedFigure} from '../rules/chart/labText';
import {LAB_FLAGS} from './chartKnowledge';
import {
  dateField,
  dateInput,
  idField,
  idInput,
  instantField,
  jsonListInput,
  pageOf,
  pageQuery,
  requiredTextInput,
  textInput,
} from './common';
import {COMPARATORS} from './comparators';
import {changeSchema, vitalsSchema} from './visits';

export const MAX_VALUES_AT_ONCE = 100;
export const MAX_LAB_TEXT_LENGTH = 120;
export const MAX_UNIT_LENGTH = 40;

const typedLabValueSchema = z.object({
  test: z.string(),
  value: z.string(),
  unit: z.string().nullable(),
  range: z.string().nullable(),
  takenOn: dateField,
});

const bounds = z.object({low: z.number().optional(), high: z.number().optional()}).nullable();

/** What Turnwell made of the text. Whatever it could not tell is null. */
const labReadingSchema = z.object({
  testId: z.string().nullable(),
  name: z.string(),
  nameHi: z.string(),
  loinc: z.string().nullable(),
  number: z.number().nullable(),
  comparator: z.enum(COMPARATORS).nullable(),
  unit: z.string().nullable(),
  /** The lab's own, or else the usual one for the patient. */
  range: bounds,
  /** The same in the test's usual unit. */
  standard: z.object({number: z.number(), unit: z.string(), range: bounds}).nullable(),
});

export const labValueSchema = z.object({
  id: idField,
  patientId: idField,
  /** Null for a value that was typed with no file. */
  reportId: idField.nullable(),
  /** The order for any lab that it answers. */
  orderId: idField.nullish(),
  /** Null for a value that the clinic typed. */
  centreId: idField.nullable(),
  ...typedLabValueSchema.shape,
  flag: z.enum(LAB_FLAGS).nullable(),
  /** For an adult's creatinine, in mL/min/1.73 m², by CKD-EPI 2021. */
  egfr: z.number().nullable(),
  reading: labReadingSchema,
  recordedAt: instantField,
  /** Its place among the values that were entered with it, from 0. */
  position: z.number(),
  correctedAt: instantField.nullish(),
  enteredInErrorAt: instantField.nullish(),
  /** Who marked it as entered in error. */
  markedByName: z.string().nullish(),
});

export const labValueChangeSchema = changeSchema.extend({before: typedLabValueSchema});

export const dangerQuery = z.object({
  /** `everyone` adds the day's vitals of those who are in no danger. */
  include: z.enum(['everyone']).optional(),
});

export const dangerSchema = pageOf(vitalsSchema).extend({
  /** Those that still stand for the patients in today's queue. */
  criticalValues: z.array(labValueSchema),
});

export const labResultInput = textInput(MAX_LAB_TEXT_LENGTH).refine(
  text => text.length > MAX_LAB_TEXT_LENGTH || !isMistypedFigure(text),
  problem('lab_value_invalid'),
);

export const typedLabValueInput = z.object({
  test: requiredTextInput(MAX_LAB_TEXT_LENGTH),
  value: labResultInput.min(1),
  unit: textInput(MAX_UNIT_LENGTH).nullish(),
  range: textInput(MAX_LAB_TEXT_LENGTH).nullish(),
});

const newLabValueInput = typedLabValueInput.extend({id: idInput.optional()});
const labValueListInput = z.array(newLabValueInput).max(MAX_VALUES_AT_ONCE);

/** Left out, it is the day on which the values are entered. */
const takenOn = dateInput.optional();

/** The patient's order for any lab that a paper answers. */
export const answeredOrderInput = idInput.optional();

/** The parts that an upload may add to its file. */
export const reportValuesShape = {
  values: jsonListInput(
    'A JSON list of {test, value, unit?, range?}, each as text',
    'lab_values_not_json',
  )
    .pipe(labValueListInput)
    .optional(),
  takenOn,
};

export const recordLabValueInput = newLabValueInput.extend({
  patientId: idInput,
  orderId: answeredOrderInput,
  takenOn,
});

export const recordLabValuesInput = z.object({
  patientId: idInput,
  orderId: answeredOrderInput,
  takenOn,
  values: labValueListInput.min(1),
});

export const correctLabValueInput = typedLabValueInput.partial().extend({takenOn});

export const labValueQuery = pageQuery.extend({
  patientId: idInput,
  /** For the team, `errors` adds the values that were entered in error. */
  include: z.enum(['errors']).optional(),
});

export type LabValue = z.infer<typeof labValueSchema>;
export type NewLabValue = z.infer<typeof newLabValueInput>;
export type RecordLabValuesInput = z.infer<typeof recordLabValuesInput>;
export type CorrectLabValueInput = z.infer<typeof correctLabValueInput>;
export type LabValueQuery = z.infer<typeof labValueQuery>;

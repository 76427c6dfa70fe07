import * as z from 'zod';

import {
  dateField,
  idField,
  idInput,
  instantField,
  pageQuery,
  requiredTextInput,
  textInput,
} from './common';
import {labValueSchema} from './labValues';
import {medicineSchema} from './medicines';
import {prescriptionSchema, typedDirectionsInput, warningSchema} from './prescriptions';
import {MAX_DIAGNOSIS_LENGTH} from './visits';

export const CONDITION_STATUSES = ['active', 'resolved', 'entered_in_error'] as const;
/** Any diagnosis can be kept as a condition. */
export const MAX_CONDITION_LENGTH = MAX_DIAGNOSIS_LENGTH;
export const MAX_ACTIVE_CONDITIONS = 50;
export const MAX_FROM_ELSEWHERE = 50;

export const conditionSchema = z.object({
  id: idField,
  patientId: idField,
  text: z.string(),
  status: z.enum(CONDITION_STATUSES),
  /** False if any part of the text is unknown to the safety checks. */
  isRecognised: z.boolean(),
  /** The day on which it was recorded. */
  date: dateField,
});

export const conditionChangeSchema = z.object({
  status: z.enum(CONDITION_STATUSES),
  changedAt: instantField,
  memberName: z.string().nullable(),
});

export const addConditionInput = z.object({
  id: idInput.optional(),
  patientId: idInput,
  text: requiredTextInput(MAX_CONDITION_LENGTH),
});

export const changeConditionInput = z.object({status: z.enum(CONDITION_STATUSES)});

export const chartQuery = z.object({patientId: idInput});
export const conditionQuery = pageQuery.extend(chartQuery.shape);

export const currentMedicineSchema = prescriptionSchema.shape.items.element.extend({
  /** These three are null for a medicine from elsewhere. */
  prescriptionId: idField.nullable(),
  doctorId: idField.nullable(),
  endDate: dateField.nullable(),
  startDate: dateField,
  takenSince: dateField,
  isLongTerm: z.boolean(),
  isNotSupplied: z.boolean(),
  refillOverdueDays: z.number(),
});

const medicineChange = z.object({
  id: idField,
  medicineId: idField,
  name: z.string(),
  memberId: idField,
  date: dateField,
  at: instantField,
});

export const medicineFromElsewhereSchema = medicineChange.extend({
  dose: z.string(),
  frequency: z.string(),
});

export const medicineStopSchema = medicineChange.extend({
  visitId: idField.nullish(),
  reason: z.string(),
  memberName: z.string(),
});

export const addFromElsewhereInput = z.object({
  id: idInput.optional(),
  medicineId: idInput,
  dose: textInput(200).default(''),
  frequency: typedDirectionsInput.shape.frequency,
});

export const stopMedicineInput = z.object({
  id: idInput.optional(),
  medicineId: idInput,
  reason: textInput(200).default(''),
  visitId: idInput.optional(),
});

const confirmedWarning = warningSchema.pick({key: true, medicineIds: true});

/** The input of `listCurrentMedicines`, so that a device can lay its unsent changes over it. */
const medicineHistorySchema = z.object({
  summary: z
    .object({
      until: instantField,
      medicines: z.array(
        currentMedicineSchema
          .omit({refillOverdueDays: true})
          .extend({takenWith: z.array(idField).optional()}),
      ),
      confirmations: z.array(confirmedWarning.extend({doctorId: idField, lastDay: dateField})),
    })
    .nullable(),
  /** Those since the summary, and any that a pharmacy still owes. */
  prescriptions: z.array(
    prescriptionSchema
      .pick({
        id: true,
        doctorId: true,
        status: true,
        pharmacyId: true,
        items: true,
        notSupplied: true,
      })
      .extend({
        date: dateField,
        at: instantField,
        confirmedWarnings: z.array(warningSchema.omit({kind: true, message: true})),
      }),
  ),
  fromElsewhere: z.array(medicineFromElsewhereSchema),
  stops: z.array(medicineStopSchema),
});

export const patientChartSchema = z.object({
  /** The patient's. */
  id: idField,
  conditions: z.array(conditionSchema.omit({isRecognised: true})),
  medicineHistory: medicineHistorySchema,
  /** Those that the history names, for a device without the clinic's list. */
  medicines: z.array(medicineSchema),
  /** The latest of each test, for a patient whose values fill more than one page. Otherwise empty. */
  labValues: z.array(
    labValueSchema
      .pick({id: true, test: true, value: true, unit: true, range: true, takenOn: true})
      .extend({at: instantField}),
  ),
  /** The tests of open orders. */
  orderedTests: z.array(z.string()),
  /** The last day on which a centre reported on each ordered test, with or without values. */
  reportedTests: z.array(z.object({text: z.string(), date: dateField})),
});

export type ConditionStatus = (typeof CONDITION_STATUSES)[number];
export type AddConditionInput = z.infer<typeof addConditionInput>;
export type ConditionQuery = z.infer<typeof conditionQuery>;
export type AddFromElsewhereInput = z.infer<typeof addFromElsewhereInput>;
export type StopMedicineInput = z.infer<typeof stopMedicineInput>;
export type StoredMedicineHistory = z.infer<typeof medicineHistorySchema>;
export type PatientChart = z.infer<typeof patientChartSchema>;
export type Condition = PatientChart['conditions'][number];

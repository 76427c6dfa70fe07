import * as z from 'zod';

import {problem} from '../problems/problems';
import {FOLLOW_UP_INTERVAL_NAMES} from '../rules/followUps';
import {idField, idInput, requiredTextInput, textInput} from './common';
import {MAX_TEST_NAME_LENGTH, MAX_TESTS_AT_ONCE} from './orders';
import {itemInput, prescriptionItemSchema} from './prescriptions';
import {MAX_ADVICE_LENGTH, MAX_DIAGNOSIS_LENGTH} from './visits';

export const MAX_GROUP_ITEMS = 20;
/** For each doctor, and again for the clinic's shared ones, so that one page holds them all. */
export const MAX_GROUPS = 100;
export const MAX_ADVICE_LINES = 50;
export const MAX_ADVICE_LINE_LENGTH = 200;

export const groupSchema = z.object({
  id: idField,
  /** Null for a group that the clinic shares. */
  ownerDoctorId: idField.nullable(),
  name: z.string(),
  items: z.array(prescriptionItemSchema),
  diagnosis: z.string(),
  tests: z.array(z.string()),
  advice: z.string(),
  followUpInterval: z.enum(FOLLOW_UP_INTERVAL_NAMES).nullable(),
});

export const groupFields = z.object({
  /** The ID of an existing group replaces that group. */
  id: idInput.optional(),
  name: requiredTextInput(60),
  /** Left out, a doctor's new group is their own and an existing one stays as it is. */
  isShared: z.boolean().optional(),
  items: z
    .array(itemInput)
    .max(MAX_GROUP_ITEMS)
    .refine(
      items => new Set(items.map(item => item.medicineId)).size === items.length,
      problem('medicine_repeated'),
    ),
  /** Left out, this and the fields below stay as they are. */
  diagnosis: textInput(MAX_DIAGNOSIS_LENGTH).optional(),
  tests: z.array(requiredTextInput(MAX_TEST_NAME_LENGTH)).max(MAX_TESTS_AT_ONCE).optional(),
  advice: textInput(MAX_ADVICE_LENGTH).optional(),
  followUpInterval: z.enum(FOLLOW_UP_INTERVAL_NAMES).nullish(),
});

const hasContent = (group: z.infer<typeof groupFields>) =>
  Boolean(
    group.items.length ||
    group.diagnosis ||
    group.tests?.length ||
    group.advice ||
    group.followUpInterval,
  );
const IF_EMPTY = {path: ['items'], error: problem('prescription_empty')};

export const saveGroupInput = groupFields.refine(hasContent, IF_EMPTY);

/** A test that is typed counts, whether or not it has been added to the chosen ones. */
export const groupForm = groupFields
  .extend({typedTest: textInput(MAX_TEST_NAME_LENGTH)})
  .refine(group => hasContent(group) || group.typedTest, IF_EMPTY);

const lineInput = requiredTextInput(MAX_ADVICE_LINE_LENGTH).regex(/^[^\n]*$/, problem('invalid'));
const linesInput = z.array(lineInput).max(MAX_ADVICE_LINES);

export const adviceLineForm = z.object({line: lineInput});

export const adviceLinesInput = z.object({
  add: linesInput.default([]),
  remove: linesInput.default([]),
});

export const habitsSchema = z.object({
  /** Most prescribed first. */
  frequentMedicineIds: z.array(idField),
  ownDefaults: z.array(prescriptionItemSchema.omit({name: true})),
  /** The medicines whose starter dose this doctor has sent. */
  sentStarterIds: z.array(idField),
  /** Most used first, each with the groups that were prescribed for it. */
  diagnoses: z.array(z.object({diagnosis: z.string(), groupIds: z.array(idField)})),
  /** The doctor's saved advice, oldest first. */
  adviceLines: z.array(z.string()),
});

export type Group = z.infer<typeof groupSchema>;
export type GroupExtras = Pick<Group, 'diagnosis' | 'tests' | 'advice' | 'followUpInterval'>;
export type SaveGroupInput = z.infer<typeof saveGroupInput>;
export type AdviceLinesInput = z.infer<typeof adviceLinesInput>;
export type Habits = z.infer<typeof habitsSchema>;

import * as z from 'zod';

import {problem} from '../problems/problems';
import {idField, idInput, requiredTextInput} from './common';
import {itemInput, prescriptionItemSchema} from './prescriptions';

export const MAX_GROUP_ITEMS = 20;
/** For each doctor, and again for the clinic's shared ones, so that one page holds them all. */
export const MAX_GROUPS = 100;

export const groupSchema = z.object({
  id: idField,
  /** Null for a group that the clinic shares. */
  ownerDoctorId: idField.nullable(),
  name: z.string(),
  items: z.array(prescriptionItemSchema),
});

export const saveGroupInput = z.object({
  /** The ID of an existing group replaces that group. */
  id: idInput.optional(),
  name: requiredTextInput(60),
  /** Left out, a doctor's new group is their own and an existing one stays as it is. */
  isShared: z.boolean().optional(),
  items: z
    .array(itemInput)
    .min(1, problem('prescription_empty'))
    .max(MAX_GROUP_ITEMS)
    .refine(
      items => new Set(items.map(item => item.medicineId)).size === items.length,
      problem('medicine_repeated'),
    ),
});

export const habitsSchema = z.object({
  /** Most prescribed first. */
  frequentMedicineIds: z.array(idField),
  ownDefaults: z.array(prescriptionItemSchema.omit({name: true})),
  /** The medicines whose starter dose this doctor has sent. */
  sentStarterIds: z.array(idField),
  /** Most used first, each with the groups that were prescribed for it. */
  diagnoses: z.array(z.object({diagnosis: z.string(), groupIds: z.array(idField)})),
});

export type Group = z.infer<typeof groupSchema>;
export type SaveGroupInput = z.infer<typeof saveGroupInput>;
export type Habits = z.infer<typeof habitsSchema>;

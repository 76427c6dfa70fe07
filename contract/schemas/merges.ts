import * as z from 'zod';

import {DETAILS, MERGE_SIDES} from '../rules/patients/mergeDetails';
import {RECORD_SUBJECTS} from './auditActions';
import {idField, idInput, instantField} from './common';
import {patientSchema} from './patients';

export const OWNERS = [...MERGE_SIDES, 'both'] as const;

export const mergeInput = z.object({
  keptId: idInput,
  duplicateId: idInput,
  /** The record that each detail is taken from. For one left out, the better value is kept. */
  details: z.partialRecord(z.enum(DETAILS), z.enum(MERGE_SIDES)).default({}),
});

export const mergeQuery = z.object({patientId: idInput});

export const mergeSchema = z.object({
  id: idField,
  keptId: idField,
  /** The name that the kept record had before, and gets back in an undo. */
  keptBefore: patientSchema.pick({name: true}).partial(),
  duplicate: patientSchema,
  mergedAt: instantField,
  undoneAt: instantField.nullable(),
});

const described = z.object({
  type: z.enum([...RECORD_SUBJECTS, 'waitEntry', 'allergy']),
  summary: z.string(),
});

/** A record or allergy that was added since a merge, or a detail that was changed. */
export const additionSchema = described.extend({
  /** The record's ID, or `allergy:<text>`, or `detail:<field>`. */
  id: z.string(),
  detail: z.enum(DETAILS).optional(),
  at: instantField.optional(),
  /** What was added under it, and goes where it goes. */
  includes: z.array(described),
  /** Whose it is unless the undo says otherwise. */
  owner: z.enum(OWNERS),
  /** Only one, for what was added under an earlier record. */
  possibleOwners: z.array(z.enum(OWNERS)),
  /** The visit that it goes with, unless it is given an owner of its own. */
  visitId: idField.optional(),
});

export const undoMergeInput = z.object({
  /** By the ID of each addition. */
  owners: z.record(z.string(), z.enum(OWNERS)).default({}),
});

export type Owner = (typeof OWNERS)[number];
export type MergeInput = z.infer<typeof mergeInput>;
export type Merge = z.infer<typeof mergeSchema>;
export type Addition = z.infer<typeof additionSchema>;
export type Owners = z.infer<typeof undoMergeInput>['owners'];

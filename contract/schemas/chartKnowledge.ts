import * as z from 'zod';

import {COMPARATORS} from './comparators';
import {severitySchema, subjectSchema} from './limits';
import {MEDICINE_ROUTES} from './medicines';
import {SEXES} from './patients';

export const LAB_FLAGS = ['low', 'normal', 'high', 'critical'] as const;

/** What a word does to the conditions beside it. docs/safety-data.md describes each. */
const CUES = [
  'denies',
  'deniesList',
  'deniesNext',
  'deniesLast',
  'deniesAtEnd',
  'deniesEarlier',
  'relative',
  'family',
  'past',
  'ended',
  'own',
  'has',
  'treatment',
  'and',
  'or',
  'filler',
  'lookAlike',
] as const;

const names = z.array(z.string());
const figure = z.number().optional();
const days = z.number().int().positive();
const labels = {id: z.string().min(1), name: z.string().min(1), nameHi: z.string().min(1)};

const knownConditionSchema = z.object({
  ...labels,
  words: names,
  /** The conditions that a patient with this one has as well. */
  implies: names,
  /** Words that turn the first of `implies` into this one: a stage or a severity. */
  qualifiers: names,
  /** True for an illness that ends, so that a history of it is not the illness. */
  passes: z.boolean(),
  /** The best kidney function that it allows. */
  egfr: figure,
});

const labRangeSchema = z.object({
  sex: z.enum(SEXES).optional(),
  underYears: figure,
  low: figure,
  high: figure,
  criticalLow: figure,
  criticalHigh: figure,
});

/** A value times `factor`, plus `offset`, is in the test's usual unit. */
const labUnitSchema = z.object({
  unit: z.string(),
  factor: z.number().positive(),
  offset: figure,
  /** A value between these two that has no unit is taken to be in this one. */
  plainFrom: figure,
  plainTo: figure,
});

const labTestSchema = z.object({
  ...labels,
  words: names,
  loinc: z.string().optional(),
  /** The usual one first. A test that is only positive or negative has none. */
  units: z.array(labUnitSchema),
  /** Each that fits replaces, in order, the figures that it gives. */
  ranges: z.array(labRangeSchema),
  /** For how long a value counts in the checks. */
  shelfDays: days.optional(),
  /** The condition that an abnormal result shows. */
  shows: z.string().optional(),
});

export const labKnowledgeSchema = z.object({
  labTests: z.array(labTestSchema),
  labPanels: z.array(z.object({names, tests: names})),
});

/** A condition, or a figure that is compared, as in `egfr<30`. */
const criterionSchema = z.object({
  id: z.string(),
  comparator: z.enum(COMPARATORS).optional(),
  threshold: figure,
});

/** Which products a row is about. With no `routes`, it is those that reach the bloodstream. */
const productsShape = {
  subjects: z.array(subjectSchema),
  except: names.optional(),
  routes: z.array(z.enum(MEDICINE_ROUTES)).optional(),
};

/** It holds if any of `when` does, and any of `also`, and none of `unless`. */
const cautionSchema = z.object({
  ...productsShape,
  when: z.array(criterionSchema).min(1),
  also: z.array(criterionSchema).optional(),
  unless: z.array(criterionSchema).optional(),
  /** Words on a product's label that exempt it, such as those for slow release. */
  unlessLabel: names.optional(),
  overDays: days.optional(),
  severity: severitySchema,
  reason: z.string(),
});

export const chartKnowledgeSchema = labKnowledgeSchema.extend({
  conditions: z.array(knownConditionSchema),
  conditionCues: z.array(z.object({cue: z.enum(CUES), words: names})),
  cautions: z.array(cautionSchema),
  longTerm: z.array(z.object({...productsShape, fromDays: days.optional()})),
  monitoring: z.array(
    z.object({...productsShape, tests: names, order: z.string(), firstDays: days, everyDays: days}),
  ),
});

export type ChartKnowledge = z.infer<typeof chartKnowledgeSchema>;
export type LabKnowledge = z.infer<typeof labKnowledgeSchema>;
export type KnownCondition = z.infer<typeof knownConditionSchema>;
export type Cue = (typeof CUES)[number];
export type LabTest = z.infer<typeof labTestSchema>;
export type LabUnit = z.infer<typeof labUnitSchema>;
export type LabRange = z.infer<typeof labRangeSchema>;
export type LabFlag = (typeof LAB_FLAGS)[number];
export type Criterion = z.infer<typeof criterionSchema>;
export type Comparator = NonNullable<Criterion['comparator']>;
export type Caution = z.infer<typeof cautionSchema>;
export type Products = Pick<Caution, keyof typeof productsShape>;

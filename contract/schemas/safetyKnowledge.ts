import * as z from 'zod';

import {chartKnowledgeSchema} from './chartKnowledge';
import {
  ageLimitSchema,
  childDoseSchema,
  courseLimitSchema,
  doseLimitsSchema,
  narrowerLimitsSchema,
  routeLimitSchema,
  severitySchema,
  subjectSchema,
} from './limits';

const names = z.array(z.string());
const limit = z.number().positive().optional();

export const ingredientSchema = z.object({
  name: z.string().min(1),
  synonyms: names,
  brands: names,
  classes: names,
  /** The unit of its limits, and of a strength or dose written as a bare number. */
  unit: z.enum(['mg', 'mcg', 'iu']),
  ...doseLimitsSchema.shape,
  /** For a route, an age or a label. Each that fits replaces, in order, the figures that it gives. */
  narrowerLimits: z.array(narrowerLimitsSchema),
  courseLimits: z.array(courseLimitSchema),
  childDoses: z.array(childDoseSchema),
});

export const drugClassSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  words: names,
  /** Name parts such as `-cillin` or `cef-` that place an unlisted ingredient in the class. */
  stems: names,
  sharesAllergy: severitySchema.optional(),
  doubling: severitySchema.optional(),
});

const vaccineSchema = z.object({
  ingredient: z.string().min(1),
  maxMl: z.number().positive(),
  /** The usual times from one dose to the next. They are offered, and none is assumed. */
  intervals: z.array(
    z.object({count: z.number().positive(), unit: z.enum(['days', 'weeks', 'months', 'years'])}),
  ),
  schedule: z.object({en: z.string().min(1), hi: z.string().min(1)}),
});

export const safetyKnowledgeSchema = chartKnowledgeSchema.extend({
  ingredients: z.array(ingredientSchema),
  classes: z.array(drugClassSchema),
  combinations: z.array(
    z.object({names, parts: z.array(z.object({name: z.string(), mg: limit})).min(1)}),
  ),
  crossReactions: z.array(z.object({between: names, and: names, severity: severitySchema})),
  interactions: z.array(
    z.object({
      between: z.array(subjectSchema),
      and: z.array(subjectSchema),
      /** If given, the rule holds only when the patient also takes one of these. */
      plus: z.array(subjectSchema),
      severity: severitySchema,
      reason: z.string(),
    }),
  ),
  ageLimits: z.array(ageLimitSchema),
  routeLimits: z.array(routeLimitSchema),
  vaccines: z.array(vaccineSchema),
  reasons: z.record(z.string(), z.object({en: z.string().min(1), hi: z.string().min(1)})),
  words: z.object({
    filler: names,
    salt: names,
    reaction: names,
    notMedicine: names,
    lookAlike: names,
  }),
});

export type SafetyKnowledge = z.infer<typeof safetyKnowledgeSchema>;
export type Ingredient = z.infer<typeof ingredientSchema>;
export type DrugClass = z.infer<typeof drugClassSchema>;
export type Subject = z.infer<typeof subjectSchema>;
export type Severity = z.infer<typeof severitySchema>;

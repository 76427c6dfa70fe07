import * as z from 'zod';

import {MEDICINE_ROUTES} from './medicines';

const names = z.array(z.string());
const severitySchema = z.enum(['block', 'note']);
const limit = z.number().positive().optional();

/** The shortest usual gap between doses of a long-acting form, optionally from a given dose up. */
const intervalSchema = z.object({
  route: z.enum(MEDICINE_ROUTES).optional(),
  fromDose: limit,
  leastDays: z.number().positive(),
  /** A course no longer than this may have its doses closer together. */
  loadingDays: limit,
});

/** The usual dose for a child, by weight (`perKg`) or by age (`dose`), in the ingredient's unit. */
const childDoseSchema = z.object({
  /** The other ingredients that the product must have. */
  partners: names,
  route: z.enum(MEDICINE_ROUTES),
  fromYears: z.number(),
  underYears: limit,
  perKg: limit,
  dose: limit,
  maxDose: limit,
  frequency: z.string(),
  days: z.number().int().positive(),
  instructions: z.string(),
});

export const ingredientSchema = z.object({
  name: z.string().min(1),
  synonyms: names,
  brands: names,
  classes: names,
  /** The unit of its limits, and of a strength or dose written as a bare number. */
  unit: z.enum(['mg', 'mcg', 'iu']),
  maxDaily: limit,
  /** The lower daily maximum for a course that is too long to be a loading dose. */
  maxOngoing: limit,
  maxDose: limit,
  childMaxDailyPerKg: limit,
  /** The first that fits applies. */
  intervals: z.array(intervalSchema).optional(),
  childDoses: z.array(childDoseSchema).optional(),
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

/** An ingredient or class, optionally only above a daily amount in mg. */
const subjectSchema = z.object({id: z.string(), aboveDailyMg: limit});

export const safetyKnowledgeSchema = z.object({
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
  ageLimits: z.array(
    z.object({
      subjects: names,
      underYears: z.number().positive(),
      isAnyRoute: z.boolean(),
      severity: severitySchema,
      reason: z.string(),
    }),
  ),
  weekly: z.array(
    z.object({
      ingredient: z.string(),
      fromDose: limit,
      isInjectionOnly: z.boolean(),
      maxWeekly: limit,
      dailyForDays: z.number().int().positive(),
    }),
  ),
  reasons: z.record(z.string(), z.object({en: z.string().min(1), hi: z.string().min(1)})),
  words: z.object({filler: names, salt: names, reaction: names, notMedicine: names}),
});

export type SafetyKnowledge = z.infer<typeof safetyKnowledgeSchema>;
export type Ingredient = z.infer<typeof ingredientSchema>;
export type ChildDose = z.infer<typeof childDoseSchema>;
export type DrugClass = z.infer<typeof drugClassSchema>;
export type Subject = z.infer<typeof subjectSchema>;
export type Severity = z.infer<typeof severitySchema>;

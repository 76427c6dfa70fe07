import * as z from 'zod';

import {ADMINISTRATION_ROUTES} from './directions';
import {MEDICINE_ROUTES} from './medicines';

/** The routes and sites that directions can name and a rule can forbid. */
export const WAYS_GIVEN = [...ADMINISTRATION_ROUTES, 'eye', 'ear', 'nostril'] as const;

const names = z.array(z.string());
const figure = z.number().positive().optional();
const route = z.enum(MEDICINE_ROUTES);

export const severitySchema = z.enum(['block', 'note']);

/** An ingredient or class, optionally only above a daily amount in mg. */
export const subjectSchema = z.object({id: z.string(), aboveDailyMg: figure});

/** When a limit holds. `labelHas` lists words of which the product's label must have one. */
const scopeSchema = z.object({
  /** Left out, it is by mouth, injection or rectum. */
  route: z.enum([...MEDICINE_ROUTES, 'any']).optional(),
  underYears: figure,
  labelHas: names.optional(),
});

/** Amounts, here and below, are in the ingredient's unit. */
export const doseLimitsSchema = z.object({
  maxDose: figure,
  maxDaily: figure,
  maxWeekly: figure,
  /** Doses in one day. */
  maxTimes: figure,
  childMaxDosePerKg: figure,
  childMaxDailyPerKg: figure,
  /** The weight from which a child may take the adult dose. */
  adultFromKg: figure,
});

export const narrowerLimitsSchema = scopeSchema.extend(doseLimitsSchema.shape);

/** It counts only the days whose doses fit `fromDose`, `belowDose` and `aboveDaily`. */
export const courseLimitSchema = scopeSchema.extend({
  fromDose: figure,
  belowDose: figure,
  aboveDaily: figure,
  maxDays: figure,
  maxDaysInARow: figure,
  /** Counts only days with a fixed dose, for a medicine that is kept at hand for attacks. */
  maxRegularDays: figure,
  leastDaysApart: figure,
  /** On this many days, as in a loading course, doses may be closer than `leastDaysApart`. */
  closerForDays: figure,
  /** The hours without a dose that each day needs. */
  freeHours: figure,
  severity: severitySchema,
});

/** The usual dose for a child, by weight (`perKg`) or by age (`dose`). */
export const childDoseSchema = z.object({
  /** The other ingredients that the product must have. */
  partners: names,
  route,
  fromYears: z.number(),
  underYears: figure,
  perKg: figure,
  dose: figure,
  maxDose: figure,
  frequency: z.string(),
  days: z.number().int().positive(),
  instructions: z.string(),
});

export const ageLimitSchema = z.object({
  subjects: names,
  underYears: z.number().positive(),
  isAnyRoute: z.boolean(),
  /** The mg in one piece or one ml from which it holds. */
  fromStrength: figure,
  labelHas: names.optional(),
  severity: severitySchema,
  reason: z.string(),
});

/** A condition that is left out fits every medicine. */
export const routeLimitSchema = z.object({
  productRoutes: z.array(route).optional(),
  subjects: names.optional(),
  except: names.optional(),
  labelHas: names.optional(),
  never: z.array(z.enum(WAYS_GIVEN)),
  reason: z.string(),
});

export type LimitScope = z.infer<typeof scopeSchema>;
export type DoseLimits = z.infer<typeof doseLimitsSchema>;
export type CourseLimit = z.infer<typeof courseLimitSchema>;
export type ChildDose = z.infer<typeof childDoseSchema>;
export type AgeLimit = z.infer<typeof ageLimitSchema>;

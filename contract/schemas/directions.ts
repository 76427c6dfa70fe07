import * as z from 'zod';

/** Handed over by the piece, so a dose of them adds up to a quantity. */
export const PIECE_UNITS = [
  'tablet',
  'capsule',
  'lozenge',
  'sachet',
  'suppository',
  'pessary',
  'patch',
  'respule',
  'vial',
  'ampoule',
  'injection',
  'enema',
] as const;

/** What a device or a spoon gives out. `dose` is one of a product whose form is not known. */
export const MEASURED_UNITS = [
  'ml',
  'puff',
  'spray',
  'drop',
  'scoop',
  'teaspoon',
  'tablespoon',
  'dose',
] as const;

/** An amount of the ingredient itself. */
export const STRENGTH_UNITS = ['mg', 'mcg', 'g', 'unit'] as const;

export const APPLIED_UNITS = ['application', 'thinLayer', 'thinStrip', 'fingertipUnit'] as const;

export const DOSE_UNITS = [
  ...PIECE_UNITS,
  ...MEASURED_UNITS,
  ...STRENGTH_UNITS,
  ...APPLIED_UNITS,
] as const;

export const PACK_UNITS = ['bottle', 'tube', 'inhaler', 'pen', 'pack'] as const;
export const QUANTITY_UNITS = [...PIECE_UNITS, 'ml', 'unit', ...PACK_UNITS] as const;

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night', 'bedtime'] as const;
export const MEALS = ['breakfast', 'lunch', 'dinner'] as const;
export const ADMINISTRATION_ROUTES = [
  'oral',
  'sublingual',
  'intravenous',
  'intramuscular',
  'subcutaneous',
  'intradermal',
  'inhaled',
  'nebulised',
  'rectal',
  'vaginal',
] as const;
export const BODY_PARTS = ['eye', 'ear', 'nostril', 'scalp', 'face', 'area'] as const;
export const SIDES = ['left', 'right', 'both', 'affected'] as const;
export const SYMPTOMS = [
  'fever',
  'pain',
  'severePain',
  'headache',
  'chestPain',
  'stomachPain',
  'vomiting',
  'nausea',
  'cough',
  'breathlessness',
  'wheeze',
  'itching',
  'acidity',
  'constipation',
  'looseStools',
  'giddiness',
  'anxiety',
  'sleep',
  'bodyAche',
  'migraine',
  'cramps',
  'gas',
  'allergy',
  'sneezing',
  'blockedNose',
  'dryness',
  'eachLooseStool',
] as const;

/** Equal unless it is a range, as in "1-2 tablets" or "every 4-6 hours". */
const rangeSchema = z.object({least: z.number(), most: z.number()});

const doseSchema = rangeSchema.extend({unit: z.enum(DOSE_UNITS), isPerKg: z.boolean().optional()});

/** `clock` is `HH:MM`. */
const dayTimeSchema = z.object({time: z.enum(TIMES_OF_DAY), clock: z.string().optional()});

/** The doses of one day on which the medicine is taken. */
const dailyDosesSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('times'), dose: doseSchema, times: rangeSchema}),
  z.object({kind: z.literal('hours'), dose: doseSchema, hours: rangeSchema}),
  z.object({
    kind: z.literal('slots'),
    slots: z.array(dayTimeSchema.extend({dose: doseSchema})),
  }),
]);

/** The days on which it is taken. Daily is every 1 day. */
const repeatSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('once'), isNow: z.boolean().optional()}),
  z.object({kind: z.literal('every'), count: z.number(), period: z.enum(['day', 'week', 'month'])}),
  /** 1 is Monday. */
  z.object({kind: z.literal('weekdays'), weekdays: z.array(z.number())}),
  /** On that many separate days, as in "twice a week". */
  z.object({kind: z.literal('daysIn'), count: z.number(), period: z.enum(['week', 'month'])}),
]);

/** A single dose's `days` are those until the next step, and 0 if that starts the same day. */
const stepSchema = z.object({doses: dailyDosesSchema, repeat: repeatSchema, days: z.number()});

const asNeededSchema = z.object({
  dose: doseSchema,
  symptoms: z.array(z.enum(SYMPTOMS)).optional(),
  /** In Fahrenheit if over 50, else in Celsius. */
  feverAbove: z.number().optional(),
  times: z.array(dayTimeSchema).optional(),
  hoursApart: rangeSchema.optional(),
  /** In one day, not counting the steps' fixed doses. */
  maxDoses: z.number().optional(),
  /** They begin when the steps end. Otherwise they are extra to the steps' doses. */
  isAfterSteps: z.boolean().optional(),
});

const foodSchema = z.object({
  relation: z.enum(['before', 'after', 'with', 'emptyStomach']),
  /** Left out, it is any food. */
  meals: z.array(z.enum(MEALS)).optional(),
  minutes: z.number().optional(),
});

/** How a medicine is to be taken, after FHIR's Dosage. It has steps, as-needed doses, or both. */
export const directionsSchema = z.object({
  /** One after the other. Their days add up to `days`, unless as-needed doses follow them. */
  steps: z.array(stepSchema),
  asNeeded: asNeededSchema.optional(),
  /** The most in one day, of fixed and as-needed doses together. */
  maxAmount: doseSchema.optional(),
  days: z.number(),
  route: z.enum(ADMINISTRATION_ROUTES).optional(),
  site: z.object({part: z.enum(BODY_PARTS), side: z.enum(SIDES)}).optional(),
  food: foodSchema.optional(),
  /** Says nothing of amounts or timing. A standard line is in its English wording. */
  advice: z.array(z.string()),
});

export const quantitySchema = z.object({amount: z.number(), unit: z.enum(QUANTITY_UNITS)});

export type Range = z.infer<typeof rangeSchema>;
export type Dose = z.infer<typeof doseSchema>;
export type DoseUnit = Dose['unit'];
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];
export type DayTime = z.infer<typeof dayTimeSchema>;
export type Meal = (typeof MEALS)[number];
export type Symptom = (typeof SYMPTOMS)[number];
export type AdministrationRoute = (typeof ADMINISTRATION_ROUTES)[number];
export type DailyDoses = z.infer<typeof dailyDosesSchema>;
export type Repeat = z.infer<typeof repeatSchema>;
export type Step = z.infer<typeof stepSchema>;
export type AsNeeded = z.infer<typeof asNeededSchema>;
export type Food = z.infer<typeof foodSchema>;
export type Directions = z.infer<typeof directionsSchema>;
export type Site = NonNullable<Directions['site']>;
export type Quantity = z.infer<typeof quantitySchema>;

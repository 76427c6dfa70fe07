import * as z from 'zod';

import {idField, idInput, pageQuery, requiredTextInput, textInput} from './common';

export const MEDICINE_ROUTES = [
  'oral',
  'injection',
  'patch',
  'rectum',
  'inhaled',
  'skin',
  'eye',
  'ear',
  'nose',
  'mouth',
  'vagina',
] as const;

export const MEDICINE_SOURCES = ['starter', 'clinic'] as const;
export const MEDICINE_SYNC_PAGE = 2000;

export const medicineIngredientSchema = z.object({
  name: z.string(),
  /** In one tablet, capsule or puff, or in `perMl` millilitres of a liquid. Null if not stated. */
  amount: z.number().nullable(),
  unit: z.enum(['mg', 'iu']),
  perMl: z.number().nullable(),
});

export const medicineSchema = z.object({
  id: idField,
  source: z.enum(MEDICINE_SOURCES),
  rxcui: z.string().nullable(),
  name: z.string(),
  /** What a brand contains, printed with its name. Null where the name already says it. */
  genericName: z.string().nullable(),
  /** A starter brand without its strength and form: "Dolo" for "Dolo 650 tablet". */
  brand: z.string().nullable(),
  form: z.string(),
  route: z.enum(MEDICINE_ROUTES),
  strength: z.string().nullable(),
  composition: z.string().nullable(),
  ingredients: z.array(medicineIngredientSchema),
  /** The words of its composition or name that are checked by name only. */
  unresolved: z.array(z.string()),
  synonyms: z.array(z.string()),
  /** Null where the dose is individual, so that adding the medicine opens the dose editor. */
  defaultDose: z.string().nullable(),
  defaultFrequency: z.string().nullable(),
  defaultDays: z.number().nullable(),
  defaultInstructions: z.string(),
  /** The age in years from which the default dose may be sent unedited. */
  defaultFromAge: z.number(),
  isRetired: z.boolean(),
});

export const medicineMatchSchema = medicineSchema.extend({
  /**
   * `otherProduct`: the name is the one typed, but the suffix, strength or form is not.
   * `guess`: the name only resembles the one typed.
   */
  match: z.enum(['exact', 'otherProduct', 'guess']),
});

const medicineFields = {
  name: requiredTextInput(200),
  form: textInput(100),
  strength: textInput(100).nullish(),
  composition: textInput(1000).nullish(),
  defaultDose: textInput(100).nullish(),
  defaultFrequency: textInput(100).nullish(),
  defaultDays: z.number().int().min(1).max(365).nullish(),
  defaultInstructions: textInput(500).nullish(),
};

export const createMedicineInput = z.object({id: idInput.optional(), ...medicineFields});

export const editMedicineInput = z.object({...medicineFields, isRetired: z.boolean()}).partial();

export const medicineQuery = pageQuery.extend({
  q: textInput(200).default(''),
  source: z.enum(MEDICINE_SOURCES).optional(),
  /** The patient's age. A child's search puts liquids first. */
  ageYears: z.coerce.number().min(0).max(150).optional(),
});

export const medicineChangesQuery = z.object({
  /** The `version` of the list that the device holds. Left out, everything is sent. */
  since: textInput(200).optional(),

  limit: z.coerce.number<number>().int().min(1).max(MEDICINE_SYNC_PAGE).default(MEDICINE_SYNC_PAGE),
});

const starterBrandSchema = z.object({
  id: idField,
  name: z.string(),
  brand: z.string(),
  /** The position in `starter` of the product that gives it every other field. */
  productIndex: z.number(),
});

export const medicineChangesSchema = z.object({
  /** The starter catalogue's generics. When sent, they and `brands` replace the device's copy. */
  starter: z.array(medicineSchema).nullable(),
  brands: z.array(starterBrandSchema),
  /** The clinic's own medicines that were added, edited or retired. */
  items: z.array(medicineSchema),
  version: z.string(),
  hasMore: z.boolean(),
});

export type Medicine = z.infer<typeof medicineSchema>;
export type MedicineMatch = z.infer<typeof medicineMatchSchema>;
export type StarterBrand = z.infer<typeof starterBrandSchema>;
export type MedicineIngredient = z.infer<typeof medicineIngredientSchema>;
export type MedicineRoute = Medicine['route'];
export type CreateMedicineInput = z.infer<typeof createMedicineInput>;
export type EditMedicineInput = z.infer<typeof editMedicineInput>;
export type MedicineQuery = z.infer<typeof medicineQuery>;
export type MedicineChangesQuery = z.infer<typeof medicineChangesQuery>;
export type MedicineChanges = z.infer<typeof medicineChangesSchema>;

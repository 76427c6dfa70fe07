import * as z from 'zod';

import {PAGE_LIMIT} from '../pageLimits';
import {problem} from '../problems/problems';
import {MAX_AGE_YEARS, readAge} from '../rules/patients/readAge';
import {
  dateField,
  dateInput,
  idField,
  idInput,
  instantField,
  pageOf,
  pageQuery,
  requiredTextInput,
  textInput,
} from './common';
import {LANGUAGES} from './languages';

export const SEXES = ['m', 'f', 'other'] as const;
export const MAX_ALLERGIES = 50;
export const MAX_ALLERGY_LENGTH = 200;
export const MAX_OTHER_PHONES = 20;
export const PATIENT_SYNC_PAGE = 2000;

export const patientSchema = z.object({
  id: idField,
  clinicId: idField,
  code: z.string(),
  /** Numbers from an earlier system, and the codes of records merged into this one. */
  formerCodes: z.array(z.string()),
  name: z.string(),
  phone: z.string().nullable(),
  /** From a merge or an import. They find the patient, but get no text and open no sign-in. */
  otherPhones: z.array(z.string()),
  dob: dateField,
  dobIsEstimate: z.boolean(),
  diedOn: dateField.nullable(),
  sex: z.enum(SEXES),
  address: z.string(),
  language: z.enum(LANGUAGES),
  allergies: z.array(z.string()),
  /** Tells "None known" from "Not asked" when the list is empty. */
  allergiesAsked: z.boolean(),
  pregnancyDueDate: dateField.nullable(),
  isBreastfeeding: z.boolean(),
  /** The day on which that was recorded, or last reviewed. */
  breastfeedingSince: dateField.nullable(),
  wantsNotices: z.boolean(),
  lastVisitDate: dateField.nullable(),
  mergedIntoId: idField.nullable(),
  /** Rises across the clinic with every change and visit, so it also orders by recent activity. */
  revision: z.number(),
  createdAt: instantField,
});

export const patientMatchSchema = patientSchema.extend({
  /** Only in a search. Every `exact` match comes before the first `similar` name. */
  match: z.enum(['exact', 'similar']).optional(),
});

/** `GET /patients/changes?since=`: pass `revision` as `since` until `nextCursor` is null. */
export const patientChangesSchema = pageOf(patientSchema).extend({revision: z.number()});

export const allergyInput = textInput(MAX_ALLERGY_LENGTH);
const allergyList = z.array(allergyInput).max(MAX_ALLERGIES);

export const patientDetailsInput = z.object({
  // Joiners and direction marks show nothing, so a name made only of them is blank.
  name: requiredTextInput(200).regex(/[^\s\u200b-\u200f\u2060]/, problem('required')),
  sex: z.enum(SEXES),
  dob: dateInput.nullish(),
  /** As typed: `45`, `9m`, `1y 6m` or `10d`. It stands in for `dob`, or must agree with it. */
  age: textInput(40)
    .refine(text => !text || readAge(text) !== undefined, problem('age_unreadable'))
    .nullish(),
  /** Used only without `dob` and `age`. A fraction gives an infant's age: 0.5 is six months. */
  ageYears: z.number().min(0).max(MAX_AGE_YEARS).nullish(),
  phone: textInput(40).nullish(),
  address: textInput(500).optional(),
  language: z.enum(LANGUAGES).optional(),
  wantsNotices: z.boolean().optional(),
});

export const registerPatientInput = patientDetailsInput
  .extend({
    id: idInput.optional(),
    /** Left out, nobody has asked. Empty, none are known. */
    allergies: allergyList.nullish(),
  })
  .refine(({dob, age, ageYears}) => Boolean(dob || age) || typeof ageYears === 'number', {
    path: ['dob'],
    error: problem('dob_or_age_required'),
  });

export const editPatientInput = patientDetailsInput
  .extend({
    otherPhones: z.array(textInput(40)).max(MAX_OTHER_PHONES),
    /** Null undoes a death that was recorded by mistake. */
    diedOn: dateInput.nullable(),
    /** Null says that the pregnancy has ended, or was recorded by mistake. */
    pregnancyDueDate: dateInput.nullable(),
    isBreastfeeding: z.boolean(),
  })
  .partial();

export const changeAllergiesInput = z.object({
  add: allergyList.optional(),
  remove: allergyList.optional(),
  /** Records that the patient was asked. It never removes an allergy. */
  noneKnown: z.boolean().optional(),
});

export const patientQuery = pageQuery.extend({
  q: textInput(200).default(''),
  limit: z.coerce.number<number>().int().min(1).max(PAGE_LIMIT).default(20),
});

const revisionInput = z.coerce.number<number>().int().min(0).optional();

export const patientChangesQuery = z.object({
  since: revisionInput,
  cursor: revisionInput,
  limit: z.coerce.number<number>().int().min(1).max(PATIENT_SYNC_PAGE).default(PATIENT_SYNC_PAGE),
});

export type RegisterPatientInput = z.infer<typeof registerPatientInput>;
export type EditPatientInput = z.infer<typeof editPatientInput>;
export type ChangeAllergiesInput = z.infer<typeof changeAllergiesInput>;
export type PatientQuery = z.infer<typeof patientQuery>;
export type PatientChangesQuery = z.infer<typeof patientChangesQuery>;
export type Sex = (typeof SEXES)[number];
export type Patient = z.infer<typeof patientSchema>;
export type PatientChanges = z.infer<typeof patientChangesSchema>;

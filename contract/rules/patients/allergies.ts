import type {ChangeAllergiesInput, Patient} from '../../schemas/patients';
import {allergyMeaningOf} from './allergyMeaning';

export type AllergyRecord = Pick<Patient, 'allergies' | 'allergiesAsked'>;

const normalise = (allergy: string) => allergy.trim().replace(/\s+/g, ' ').toLowerCase();

/** Those of `allergies` that `others` lacks, whatever their case and spacing. */
export const allergiesNotIn = (allergies: string[], others: string[]) => {
  const seen = new Set(['', ...others.map(normalise)]);
  return allergies.filter(allergy => !seen.has(normalise(allergy)) && seen.add(normalise(allergy)));
};

/** "Nil" or "NKDA", typed where an allergy goes. */
export const saysNoneKnown = (text: string) =>
  text.split(/[,;]/).every(part => allergyMeaningOf(part) === 'noneKnown');

export const applyAllergyChange = (
  record: AllergyRecord,
  {add = [], remove = [], noneKnown = false}: ChangeAllergiesInput,
): AllergyRecord => {
  const kept = allergiesNotIn(record.allergies, remove);
  const named = add.filter(text => !saysNoneKnown(text));
  const allergies = [...kept, ...allergiesNotIn(named, kept)];
  const isNoneKnown = noneKnown || named.length < add.length;
  // Removing the last allergy does not say that the patient has no other.
  const wasNoneKnown = record.allergiesAsked && record.allergies.length === 0;
  return {allergies, allergiesAsked: wasNoneKnown || isNoneKnown || allergies.length > 0};
};

/** No list means that nobody asked, and an empty one that none are known. */
export const allergiesAtRegistration = (allergies?: string[] | null) =>
  applyAllergyChange(
    {allergies: [], allergiesAsked: false},
    {add: allergies ?? [], noneKnown: allergies?.length === 0},
  );

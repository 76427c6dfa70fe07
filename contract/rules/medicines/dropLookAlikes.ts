import type {MedicineMatch} from '../../schemas/medicines';
import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {splitQuery} from './searchTerms';

/** A real drug's name is no typo, so "piracetam" never offers paracetamol. */
export const dropLookAlikes = (
  matches: MedicineMatch[],
  query: string,
  {ingredients, words}: SafetyKnowledge,
) => {
  const drugs = splitQuery(query).filter(
    word => words.lookAlike.includes(word) || ingredients.some(({name}) => name === word),
  );
  return matches.filter(
    found =>
      found.match !== 'guess' ||
      drugs.every(drug => found.ingredients.some(({name}) => name.includes(drug))),
  );
};

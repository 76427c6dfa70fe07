import type {ChartKnowledge, KnownCondition} from '../../schemas/chartKnowledge';
import {readConditionTerms, type Term} from '../chart/conditionIndex';
import {findExcluded, splitTerms} from '../chart/conditionScope';
import {readConditions} from '../chart/readConditions';
import {foldMedicineText} from '../medicines/spelling';

/** Stands for the sought words, so that a denial or a relative reaches them as it does any condition. */
const UNLISTED: KnownCondition = {
  id: '',
  name: '',
  nameHi: '',
  words: [],
  implies: [],
  qualifiers: [],
  passes: false,
};

/** What a filter asks for: listed conditions by their IDs, and any other by its words. */
export const readSoughtConditions = (text: string, knowledge: ChartKnowledge) => {
  const {mentions, unrecognised} = readConditions(text, knowledge);
  return {
    ids: mentions.filter(({status}) => status === 'present').map(({id}) => id),
    phrases: unrecognised
      .map(part => readConditionTerms(part, knowledge).flatMap(term => (term.cue ? [] : term.text)))
      .filter(words => words.length > 0),
  };
};

/** Whether one clause has the start of every word, and says it of the patient. */
export const statesPhrase = (text: string, words: string[], knowledge: ChartKnowledge) => {
  const letters = foldMedicineText(text).replace(/[./']/g, '');
  if (!words.every(word => letters.includes(word))) {
    return false;
  }
  const terms = readConditionTerms(text, knowledge).map((term): Term =>
    !term.cue && words.some(word => ` ${term.text}`.includes(` ${word}`))
      ? {text: term.text, condition: UNLISTED}
      : term,
  );
  return splitTerms(terms, term => term.text === ';').some(sentence => {
    const clauses = splitTerms(sentence, term => term.text === ',');
    const excluded = findExcluded(clauses);
    return clauses.some(clause => {
      const found = clause.filter(({condition}) => condition === UNLISTED);
      const line = found.map(term => ` ${term.text}`).join('');
      return (
        words.every(word => line.includes(` ${word}`)) && !found.some(term => excluded.has(term))
      );
    });
  });
};

import {readConditionTerms} from '../../../../../contract/rules/chart/conditionIndex';
import {conditionIdsOf, readConditions} from '../../../../../contract/rules/chart/readConditions';
import {remember} from '../../../../../contract/rules/medicines/remember';
import {nameWords} from '../../../../../contract/rules/patients/searchKeys';
import {MAX_CONDITION_LENGTH} from '../../../../../contract/schemas/chart';
import {safetyKnowledge as knowledge} from '../../medicines/catalogue';
import {namesSomething} from './readAllergies';

const MOST_REMEMBERED = 50_000;
const BETWEEN_SENTENCES = /[\r\n]|[;|](?![^()]{0,200}\))/;
const BETWEEN_CLAUSES = /,(?![^()]{0,200}\))/;

/** These name no illness, as in "no known comorbidities". */
const GENERAL_WORDS = new Set(
  nameWords(`illness illnesses disease diseases condition conditions problem problems issue issues
  comorbidity comorbidities comorbid comorbids co morbidity morbidities complaint complaints diagnosis
  medical chronic major other relevant remarkable unremarkable insignificant contributory health healthy
  fit well normal ok ns nkco yes y बीमारी बीमारियाँ रोग स्वस्थ सामान्य ठीक हाँ bimari`),
);

const namesIllness = (text: string) =>
  namesSomething(
    text
      .split(' ')
      .filter(word => !nameWords(word).every(part => GENERAL_WORDS.has(part)))
      .join(' '),
  );

const readEntry = remember(text => {
  const terms = readConditionTerms(text, knowledge).filter(
    ({cue, text: word}) => cue !== 'has' && word !== ';',
  );
  return {
    key: terms.map(term => term.condition?.id ?? term.text).join(' ') || text,
    isNameOnly: terms.length > 0 && terms.every(({condition}) => condition),
    opensList: terms.some(({cue}) => cue === 'deniesList' || cue === 'family'),
    leansOnOthers: terms.some(({cue}) => cue === 'or') || !terms.some(({condition}) => condition),
    ids: conditionIdsOf(text, knowledge),
    namesIllness: namesIllness(text),
  };
}, MOST_REMEMBERED);

const meaningOf = (texts: string[]) => {
  const mentions = texts.flatMap(text => readConditions(text, knowledge).mentions);
  return [...new Set(mentions.map(({id, status}) => `${id} ${status}`))].join();
};

const splitAt = (text: string, separator: RegExp) =>
  text
    .split(separator)
    .map(part => part.trim().replace(/\s+/g, ' ').normalize())
    .filter(Boolean);

/** "No h/o DM, HTN" and "CKD, stage 4" stay whole, since their parts would say something else. */
const splitSentence = (sentence: string) => {
  // The row fails for its length, so the text is not worth reading.
  if (sentence.length > MAX_CONDITION_LENGTH) {
    return [sentence];
  }
  const clauses = splitAt(sentence, BETWEEN_CLAUSES);
  const entries = clauses.map(readEntry);
  const staysWhole =
    entries.some(({opensList}) => opensList) ||
    (entries.some(({leansOnOthers}) => leansOnOthers) &&
      meaningOf(clauses) !== meaningOf([sentence]));
  return (staysWhole ? [sentence] : clauses).filter(text => readEntry(text).namesIllness);
};

/** The conditions in a cell, each as it was typed. "Nil" and its like give none. */
export const readConditionCell = (cell: string) =>
  splitAt(cell, BETWEEN_SENTENCES).flatMap(splitSentence);

/** Those that say something new: "HTN" adds nothing to "Hypertension", nor "DM" to "T2DM". */
export const conditionsNotIn = (texts: string[], known: string[]) => {
  const seen = known.map(readEntry);
  return texts.filter(text => {
    const entry = readEntry(text);
    const isKnown =
      seen.some(({key}) => key === entry.key) ||
      (entry.isNameOnly && entry.ids.every(id => seen.some(({ids}) => ids.includes(id))));
    seen.push(entry);
    return !isKnown;
  });
};

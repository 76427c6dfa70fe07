import {readConditionTerms} from '../../../../../contract/rules/chart/conditionIndex';
import {conditionIdsOf} from '../../../../../contract/rules/chart/readConditions';
import {splitConditions} from '../../../../../contract/rules/chart/splitConditions';
import {remember} from '../../../../../contract/rules/medicines/remember';
import {nameWords} from '../../../../../contract/rules/patients/searchKeys';
import {safetyKnowledge as knowledge} from '../../medicines/safetyKnowledge';
import {namesSomething} from './readAllergies';

const MOST_REMEMBERED = 50_000;
const MAX_SENTENCE_LENGTH = 1000;
const BETWEEN_SENTENCES = /[\r\n]|[;|](?![^()]{0,200}\))/;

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
    ids: conditionIdsOf(text, knowledge),
    namesIllness: namesIllness(text),
  };
}, MOST_REMEMBERED);

const splitSentence = remember(
  sentence => splitConditions(sentence, knowledge).filter(text => readEntry(text).namesIllness),
  MOST_REMEMBERED,
);

/** The conditions in a cell, each as it was typed. "Nil" and its like give none. */
export const readConditionCell = (cell: string) =>
  cell
    .split(BETWEEN_SENTENCES)
    .map(part => part.trim().replace(/\s+/g, ' ').normalize())
    // The row fails for a text this long, so it is not worth reading.
    .flatMap(sentence =>
      sentence.length > MAX_SENTENCE_LENGTH ? sentence : splitSentence(sentence),
    );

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

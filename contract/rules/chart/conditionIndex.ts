import type {ChartKnowledge, Cue, KnownCondition} from '../../schemas/chartKnowledge';
import {oncePer} from '../medicines/oncePer';
import {remember} from '../medicines/remember';
import {countSlips, soundOf} from '../medicines/spelling';
import {splitConditionWords} from './conditionWords';

/** A condition, a cue, or with neither a word that is not known. */
export type Term = {text: string; condition?: KnownCondition; cue?: Cue};

/** These are read as conditions are, but are facts of their own. */
export const MOTHERHOOD = ['pregnancy', 'breastfeeding'];

const LONGEST_PHRASE = 7;
const ONE_SLIP_FROM = 7;
const TWO_SLIPS_FROM = 11;

/** Short words are abbreviations, in which every letter counts. */
const spell = (word: string) =>
  word.length < 5 ? word : soundOf(word.replace(/[ao]e/g, 'e').replace(/([^isu])s$/, '$1'));

/** A slip never turns "hypo" into "hyper", or one stage into another. */
const fixedPartOf = (word: string) => /^hip(?:o|er)|.*\d.*|^./.exec(word)?.[0];

const slipsAllowedIn = ({length}: string) =>
  Number(length >= ONE_SLIP_FROM) + Number(length >= TWO_SLIPS_FROM);

const nearestTo = (word: string, vocabulary: ReadonlySet<string>) => {
  const sound = spell(word);
  if (slipsAllowedIn(sound) === 0 || vocabulary.has(sound)) {
    return sound;
  }
  const start = fixedPartOf(sound) ?? '';
  const [nearest] = [...vocabulary]
    .filter(other => other.startsWith(start))
    .map(other => ({other, slips: countSlips(sound, other)}))
    .filter(({other, slips}) => slips <= Math.min(slipsAllowedIn(sound), slipsAllowedIn(other)))
    .sort((a, b) => a.slips - b.slips);
  return nearest?.other ?? sound;
};

export const conditionIndexOf = oncePer(({conditions, conditionCues}: ChartKnowledge) => {
  const phrases = new Map<string, Omit<Term, 'text'>>();
  const vocabulary = new Set(conditions.flatMap(({qualifiers}) => qualifiers.map(spell)));
  const add = (phrase: string, meaning: Omit<Term, 'text'>) => {
    const words = splitConditionWords(phrase).map(spell);
    words.forEach(word => vocabulary.add(word));
    phrases.set(words.join(' '), meaning);
  };
  conditionCues.forEach(({cue, words}) =>
    words.forEach(word => add(word, cue === 'lookAlike' ? {} : {cue})),
  );
  for (const condition of conditions) {
    [condition.name, condition.nameHi, ...condition.words].forEach(word => add(word, {condition}));
  }
  const byId = new Map(conditions.map(condition => [condition.id, condition]));
  const withImplied = (id: string): KnownCondition[] => {
    const condition = byId.get(id);
    return condition ? [condition, ...condition.implies.flatMap(withImplied)] : [];
  };
  return {phrases, withImplied, correct: remember(word => nearestTo(word, vocabulary))};
});

/** Takes the longest phrase at each place, so that "heat stroke" is not a stroke. */
export const readConditionTerms = (text: string, knowledge: ChartKnowledge) => {
  const {phrases, correct} = conditionIndexOf(knowledge);
  const written = splitConditionWords(text);
  const words = written.map(correct);
  const terms: Term[] = [];
  for (let at = 0; at < words.length;) {
    const meaningOf = (count: number) => phrases.get(words.slice(at, at + count).join(' '));
    let length = Math.min(LONGEST_PHRASE, words.length - at);
    while (length > 1 && !meaningOf(length)) {
      length -= 1;
    }
    terms.push({text: written.slice(at, at + length).join(' '), ...meaningOf(length)});
    at += length;
  }
  return terms;
};

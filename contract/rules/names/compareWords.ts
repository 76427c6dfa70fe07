import {countSlips} from '../medicines/spelling';
import {isGivenName} from './givenNames';
import {isInitial, type NameWord} from './nameWord';

/** The ways in which two words can be one, and how far apart each leaves them. */
export const WORD_COSTS = {
  identical: 0,
  /** Laxmi and Lakshmi. */
  sameSound: 10,
  /** Kamla and Kamala, Bikash and Vikas. */
  regional: 25,
  /** Subrata and Subroto. */
  nearSound: 60,
  /** Only in a search, where the rest may be still to come. */
  beginning: 65,
  slip: 70,
  initial: 75,
  /** Two slips, or one in the first letter, which is how twins' names rhyme. */
  doubtful: 110,
  /** Ramesh and Rajesh. */
  otherName: 140,
};

export type WordLikeness = keyof typeof WORD_COSTS;

const MIN_LETTERS_FOR_A_SLIP = 3;
const LONG_WORD = 7;

const compareInitial = (a: NameWord, b: NameWord) =>
  a.spelling[0] === b.spelling[0] || a.sound[0] === b.sound[0] ? 'initial' : undefined;

const compareSlips = (a: NameWord, b: NameWord): WordLikeness | undefined => {
  const outlineSlips = a.outline === b.outline ? 0 : countSlips(a.outline, b.outline);
  const letters = Math.max(a.spelling.length, b.spelling.length);
  if (outlineSlips > 1 || letters < MIN_LETTERS_FOR_A_SLIP) {
    return undefined;
  }
  if (a.roughSound === b.roughSound) {
    return 'regional';
  }
  const slips = countSlips(a.sound, b.sound);
  if (outlineSlips === 0 && slips === 1) {
    return 'nearSound';
  }
  if (slips === 1 || countSlips(a.spelling, b.spelling) === 1) {
    return a.outline[0] === b.outline[0] ? 'slip' : 'doubtful';
  }
  if (outlineSlips === 0 && slips === 2 && letters >= LONG_WORD) {
    return 'slip';
  }
  return slips + outlineSlips <= Math.ceil(letters / 3) ? 'doubtful' : undefined;
};

export const compareWords = (a: NameWord, b: NameWord): WordLikeness | undefined => {
  if (a.sound === b.sound) {
    return a.spelling === b.spelling ? 'identical' : 'sameSound';
  }
  if (isInitial(a) || isInitial(b)) {
    return compareInitial(a, b);
  }
  if (Math.abs(a.outline.length - b.outline.length) > 1) {
    return undefined;
  }
  const likeness = compareSlips(a, b);
  return likeness && isGivenName(a) && isGivenName(b) ? 'otherName' : likeness;
};

import {remember} from '../medicines/remember';

/** One word of a name, in ever rougher forms. The examples are for Deepakk. */
export type NameWord = {
  spelling: string;
  /** The same for every way of writing one pronunciation: `dipak`. */
  sound: string;
  /** Also without what changes from one region to the next: `dipk`. */
  roughSound: string;
  /** Only its kinds of consonant, after an `a` if it begins with a vowel: `tpk`. */
  outline: string;
};

export const WORDS_OF_A_CLINIC = 10_000;

type Rewrites = [RegExp, string][];

/** Names whose spellings are too far apart for the general rules. */
const USUAL_FORMS: Rewrites = [
  [/^m[ou]h[aeou]?m+[aeu]?d$|^maham+[ae]d$/, 'mohamad'],
  [/^sh[ae][iy]?kh?$/, 'shekh'],
  [/^s(?:ai?)?y+[aei]d$/, 'sayad'],
  [/^sinh$/, 'singh'],
  [/^l[ae](?:t?ch+|ksh|x)[aiu]?m(?=i|y|ee)/, 'lakshm'],
  [/^chat+opadh?y.*/, 'chatterjee'],
  [/^[bv]andh?y?opadh?y.*/, 'banerjee'],
  [/^mukh?opadh?y.*/, 'mukherjee'],
  [/^gangopadh?y.*/, 'ganguly'],
  [/^rath(?:o|[ao]u)(?:re?|d)$/, 'rathod'],
  [/^george$/, 'jorj'],
  [/^geof/, 'jef'],
  [/^john/, 'jon'],
  [/^mich(?:ae|ea)l$/, 'maikal'],
];

const SOUNDS: Rewrites = [
  [/^x|z/g, 'j'],
  [/x/g, 'ks'],
  [/c(?=[eiy])/g, 's'],
  [/q|ch(?=r)|c(?!c?h)/g, 'k'],
  [/tch/g, 'ch'],
  [/ph/g, 'f'],
  [/^(?:dny|[gj]ny?)/, 'gy'],
  [/[ao]u|ow(?![aeiou])/g, 'o'],
  [/w/g, 'v'],
  [/([ae])o$/, '$1v'],
  [/([^aeiouy])h+/g, '$1'],
  [/ee|ie$/g, 'i'],
  [/oo/g, 'u'],
  [/(.)y+/g, '$1i'],
  [/ei/g, 'e'],
  [/m(?=[bp])/g, 'n'],
  [/iam$/, 'ian'],
  [/(.)\1+/g, '$1'],
  [/(..)h$/, '$1'],
];

const ROUGH_SOUNDS: Rewrites = [
  [/nd[ae]?ra?$/, 'ndr'],
  [/e(?=r[^aeiou]|h[^aeiou])/g, 'a'],
  [/^ai/, 'i'],
  [/(.)a(?=.)/g, '$1'],
  [/e/g, 'i'],
  [/o/g, 'u'],
  [/b/g, 'v'],
  [/ii/g, 'i'],
];

const OUTLINES: Rewrites = [
  [/^[aeiou]/, 'A'],
  [/^h/, 'H'],
  [/^y/, 'j'],
  [/g/g, 'k'],
  [/c/g, 's'],
  [/d/g, 't'],
  [/[bfv]/g, 'p'],
  [/m/g, 'n'],
  [/(.)\1/g, '$1'],
  [/[aeiouh]/g, ''],
];

/** Every letter that an outline can have. The last two only begin one. */
export const OUTLINE_LETTERS = [...'jklnprstah'];

const rewrite = (word: string, rewrites: Rewrites) =>
  rewrites.reduce((text, [from, to]) => text.replace(from, to), word);

const readWord = (spelling: string): NameWord => {
  // The initial C stands for Chandra far more often than for Catherine.
  const sound = spelling === 'c' ? spelling : rewrite(rewrite(spelling, USUAL_FORMS), SOUNDS);
  return {
    spelling,
    sound,
    roughSound: rewrite(sound, ROUGH_SOUNDS),
    outline: rewrite(sound, OUTLINES).toLowerCase(),
  };
};

export const toNameWord = remember(readWord, WORDS_OF_A_CLINIC);
const toJoinedWord = remember(readWord, WORDS_OF_A_CLINIC);

export const joinWords = (words: NameWord[]) =>
  toJoinedWord(words.map(({spelling}) => spelling).join(''));

export const isInitial = ({spelling}: NameWord) => spelling.length === 1 && spelling <= 'z';

/** Tells whether a word sounds like one of those listed. */
export const soundsLikeOneOf = (list: string) => {
  let sounds: Set<string> | undefined;
  return ({sound}: NameWord) => {
    sounds ??= new Set(list.split(/\s+/).map(word => toNameWord(word).sound));
    return sounds.has(sound);
  };
};

import type {Ingredient} from '../../schemas/safetyKnowledge';
import {foldLabel} from './foldLabel';
import type {Lexicon, Token} from './lexicon';
import {isUnit, readStrengths, readVolume} from './readStrengths';
import {readTerms} from './readTerms';

/** One mention of an active part. A part that is not listed has no `ingredient`. */
export type Mention = {
  at: number;
  text: string;
  ingredient?: Ingredient;
  isBrand?: boolean;
  /** What the usual tablet of a named combination holds. */
  usualMg?: number;
};

export type LabelReading = ReturnType<typeof readLabel>;

/** Short words that leave a brand the same product. Most others add an ingredient: Pan L, Dolo MR. */
const HARMLESS_SUFFIX = /^(sr|er|xr|xl|cr|ec|ir|la|od|dt|md|iv|im|sc|po|ip|in|of)$/;
const SUFFIX = /^([a-z]{1,2}|forte|duo|kids?|junior|zinc|calcium|magnesium)$/;

/** Potassium is a medicine alone, but only a salt in "losartan potassium". */
const isSaltOfNeighbour = (tokens: Token[], at: number, {salts, fillers}: Lexicon) =>
  salts.has(tokens[at]?.text ?? '') &&
  [tokens[at - 1], tokens[at + 1]].some(
    other =>
      (other?.kind === 'term' || other?.kind === 'word') &&
      !fillers.has(other.text) &&
      !isUnit(other.text),
  );

const isUnitOfNumber = (tokens: Token[], at: number) =>
  isUnit(tokens[at]?.text) && tokens[at - 1]?.kind === 'number';

const isSuffixOfBrand = (tokens: Token[], at: number) => {
  const isSignificant = ({kind, text}: Token, index: number) =>
    kind !== 'number' && !isUnitOfNumber(tokens, index) && !HARMLESS_SUFFIX.test(text);
  const token = tokens[at];
  if (!token || !SUFFIX.test(token.text) || !isSignificant(token, at)) {
    return false;
  }
  const before = tokens.slice(0, at).filter(isSignificant).pop();
  return before?.kind === 'term' && before.isBrand;
};

const isUnresolved = (tokens: Token[], at: number, {fillers}: Lexicon) => {
  const token = tokens[at];
  const isUnknown =
    token?.kind === 'word' ||
    (token?.kind === 'term' && (token.isGuess || token.term.kind === 'class'));
  return (
    isSuffixOfBrand(tokens, at) || (isUnknown && !fillers.has(token.text) && !isUnit(token.text))
  );
};

const listedAt = (tokens: Token[], at: number, lexicon: Lexicon): Mention[] => {
  const token = tokens[at];
  if (token?.kind !== 'term' || token.term.kind === 'class') {
    return [];
  }
  const {term, text, isBrand} = token;
  if (term.kind === 'combination') {
    return term.parts.map(({name, mg}) => {
      return {at, text, isBrand, ingredient: lexicon.ingredients.get(name), usualMg: mg};
    });
  }
  return isSaltOfNeighbour(tokens, at, lexicon)
    ? []
    : [{at, text, isBrand, ingredient: term.ingredient}];
};

/** The places of the tokens between one break and the next. */
const splitAtBreaks = (tokens: Token[]) => {
  const runs: number[][] = [[]];
  tokens.forEach(({kind}, at) => (kind === 'break' ? runs.unshift([]) : runs[0]?.push(at)));
  return runs.reverse();
};

/** The parts, strengths and unknown words in a composition, a name or a strength. */
export const readLabel = (text: string, lexicon: Lexicon, reading: 'medicine' | 'exact') => {
  const tokens = readTerms(foldLabel(text), lexicon, reading);
  const wordsAt = (places: number[]) => places.map(at => tokens[at]?.text ?? '');
  const mentions: Mention[] = [];
  const unresolved: string[] = [];
  for (const run of splitAtBreaks(tokens)) {
    const listed = run.flatMap(at => listedAt(tokens, at, lexicon));
    const unknown = run.filter(at => isUnresolved(tokens, at, lexicon));
    const salts = run.filter(at => lexicon.salts.has(tokens[at]?.text ?? ''));
    // With nothing else beside them, salts are the part itself, as in "sodium phosphate".
    const isBareSalt = listed.length + unknown.length === 0 && salts.length > 1;
    const words = isBareSalt ? [wordsAt(salts).join(' ')] : wordsAt(unknown);
    const [at] = isBareSalt ? salts : unknown;
    unresolved.push(...words);
    mentions.push(...(listed.length > 0 || at === undefined ? listed : [{at, text: words.join()}]));
  }
  return {
    tokens,
    mentions,
    unresolved,
    strengths: readStrengths(tokens),
    volume: readVolume(tokens),
  };
};

import {findMisspelt, type Reading} from './findMisspelt';
import {splitTokens, type Lexicon, type Token} from './lexicon';
import {soundOf} from './spelling';

const LONGEST_PHRASE = 4;

const isStrength = (tokens: Token[], at: number) =>
  tokens[at]?.kind === 'number' ||
  (/^(mg|mcg|\/)$/.test(tokens[at]?.text ?? '') && tokens[at - 1]?.kind === 'number');

/** The longest listed phrase from `start`. It may step over a strength, as in "Telma 40 H". */
const findPhrase = (tokens: Token[], start: number, {terms, genericKeys}: Lexicon) => {
  const used: number[] = [];
  let key = '';
  let hasPassedUnit = false;
  let found: {key: string; used: number[]} | undefined;
  for (let at = start; used.length < LONGEST_PHRASE; at += 1) {
    const token = tokens[at];
    if (
      token?.kind === 'number' &&
      terms.has(key + token.text) &&
      !genericKeys.has(key + token.text)
    ) {
      return {key: key + token.text, used: [...used, at]};
    }
    if (isStrength(tokens, at)) {
      hasPassedUnit ||= token?.kind === 'word';
      continue;
    }
    if (token?.kind !== 'word' || (token.text === 'g' && tokens[at - 1]?.kind === 'number')) {
      break;
    }
    used.push(at);
    const singular = key + soundOf(token.text.replace(/(.{3})s$/, '$1'));
    key += soundOf(token.text);
    const listed = [key, singular].find(each => terms.has(each));
    // Only a brand goes on after a strength: "povidone 6 mg iodine 1 mg" is two names.
    if (listed && !(hasPassedUnit && genericKeys.has(listed))) {
      found = {key: listed, used: [...used]};
    }
  }
  return found;
};

/** Splits free text into listed names, other words, numbers and the breaks between parts. */
export const readTerms = (text: string, lexicon: Lexicon, reading: Reading | 'exact') => {
  const tokens = splitTokens(text);
  const taken = new Set<number>();
  const toTerm = (words: string, key: string, isGuess: boolean): Token[] => {
    const term = lexicon.terms.get(key);
    const isBrand = !lexicon.genericKeys.has(key);
    return term ? [{kind: 'term', text: words, term, isBrand, isGuess}] : [];
  };
  return tokens.flatMap((token, at): Token[] => {
    if (taken.has(at)) {
      return [];
    }
    if (token.kind !== 'word' || isStrength(tokens, at)) {
      return [token];
    }
    const isRealWord = lexicon.realWords.has(token.text);
    const phrase = findPhrase(tokens, at, lexicon);
    // "Seasonal" only sounds like the brand Seasonale.
    if (phrase && (!isRealWord || phrase.used.length > 1 || lexicon.genericKeys.has(phrase.key))) {
      phrase.used.forEach(index => taken.add(index));
      return toTerm(phrase.used.map(index => tokens[index]?.text).join(' '), phrase.key, false);
    }
    const meant =
      isRealWord || reading === 'exact' ? [] : findMisspelt(token.text, lexicon, reading);
    return meant.length > 0
      ? meant.flatMap(({key, isGuess}) => toTerm(token.text, key, isGuess))
      : [token];
  });
};

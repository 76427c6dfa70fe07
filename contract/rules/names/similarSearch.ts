import {countSlips} from '../medicines/spelling';
import {hasTerms, nameKeysOf, nameWords, searchTermsOf} from '../patients/searchKeys';
import {compareWords, WORD_COSTS} from './compareWords';
import {isInitial, type NameWord} from './nameWord';
import {isOfWholeWords, pairWords} from './pairWords';
import {isOptional, readName} from './readName';
import {searchStarts, slipStarts} from './soundKeys';

export type Named = {id: string; name: string};

/** Of the keys that begin one way, only this many are read, in the order of key, name and ID. */
export const KEYS_PER_START = 60;

const MIN_LETTERS = 3;
const MAX_COST = 260;
/** Up to this, a name is what was typed in another spelling, and nobody looks for slips. */
const SURE_COST = 50;
const REORDER_COST = 20;
const UNTYPED_COSTS = {initial: 20, optional: 20, other: 35};
const UNFOUND_COSTS = {initial: 120, optional: 80, other: 120};

const compareTyped = (typed: NameWord, stored: NameWord) => {
  const likeness = compareWords(typed, stored);
  const isBeginning = !isInitial(typed) && stored.sound.startsWith(typed.sound);
  return isBeginning && (!likeness || WORD_COSTS[likeness] > WORD_COSTS.beginning)
    ? 'beginning'
    : likeness;
};

const costOfLeft = (words: NameWord[], {initial, optional, other}: typeof UNTYPED_COSTS) =>
  words.reduce((sum, word) => {
    const costIfWhole = isOptional(word) ? optional : other;
    return sum + (isInitial(word) ? initial : costIfWhole);
  }, 0);

const costOf = (typed: NameWord[], stored: NameWord[]) => {
  const {pairs, oursLeft, theirsLeft} = pairWords(typed, stored, compareTyped);
  const isContradicted = oursLeft.length > 0 && theirsLeft.length > 0;
  if (isContradicted || !pairs.some(isOfWholeWords)) {
    return Infinity;
  }
  const isReordered = pairs.some(({theirs}, at) => theirs.from < (pairs[at - 1]?.theirs.from ?? 0));
  return pairs.reduce(
    // Among words that are alike in one way, the closer spelling wins.
    (sum, {ours, theirs, cost}) =>
      sum + cost + Math.min(3, cost && countSlips(ours.word.spelling, theirs.word.spelling)),
    costOfLeft(oursLeft, UNFOUND_COSTS) +
      costOfLeft(theirsLeft, UNTYPED_COSTS) +
      Number(isReordered) * REORDER_COST,
  );
};

export const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/**
 * How to find the names that are like a search without matching it exactly. The server and the
 * device both read the sound keys that begin with `starts` and rank them. If nothing matched
 * exactly and the ranking is not sure, they read `widerStarts()` too and rank again.
 */
export const planSimilarSearch = (query: string) => {
  const words = nameWords(query);
  if (words.some(word => /^\d/.test(word)) || words.every(word => word.length < MIN_LETTERS)) {
    return undefined;
  }
  const typed = readName(query);
  const terms = searchTermsOf(query);

  const costs = new Map<string, number>();
  const costOfName = (name: string) => {
    if (hasTerms(` ${nameKeysOf(name).join(' ')}`, terms)) {
      return Infinity;
    }
    const {readings} = readName(name);
    return Math.min(...typed.readings.flatMap(ours => readings.map(each => costOf(ours, each))));
  };

  const rank = <Found extends Named>(candidates: Found[]) => {
    const ranked = [...new Map(candidates.map(found => [found.id, found])).values()]
      .map(found => {
        const cost = costs.get(found.name) ?? costOfName(found.name);
        costs.set(found.name, cost);
        return {found, cost};
      })
      .filter(({cost}) => cost <= MAX_COST)
      .sort(
        (a, b) =>
          a.cost - b.cost ||
          compareText(a.found.name, b.found.name) ||
          compareText(a.found.id, b.found.id),
      );
    return {
      similar: ranked.map(({found}) => found),
      isSure: ranked.some(({cost}) => cost <= SURE_COST),
    };
  };

  return {
    starts: searchStarts(typed),
    widerStarts: () => slipStarts(typed),
    rank,
  };
};

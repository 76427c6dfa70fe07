import {WORD_COSTS} from './compareWords';
import {isGivenName} from './givenNames';
import {isInitial, type NameWord} from './nameWord';
import {isOfWholeWords, pairWords} from './pairWords';
import {isOptional, type Name, spell} from './readName';

/** Closest first. */
const NAME_LIKENESSES = [
  /** Only spelling, script, titles, spaces and word order differ. */
  'same',
  /** The same as another region writes it. */
  'regional',
  /** A slip, or a middle name left out. */
  'similar',
  /** One says too little to tell: Sunita, or S. Rao, beside Sunita Rao. */
  'partial',
  /** The same given name and another surname. */
  'renamed',
] as const;

export type NameLikeness = (typeof NAME_LIKENESSES)[number];

export const isAtLeast = (likeness: NameLikeness | undefined, least: NameLikeness) =>
  likeness !== undefined && NAME_LIKENESSES.indexOf(likeness) <= NAME_LIKENESSES.indexOf(least);

const isTelling = (word: NameWord) => !isInitial(word) && !isOptional(word);

const compareReadings = (ours: NameWord[], theirs: NameWord[]): NameLikeness | undefined => {
  const {pairs, oursLeft, theirsLeft} = pairWords(ours, theirs);
  const whole = pairs.filter(isOfWholeWords);
  const worst = Math.max(...whole.map(({likeness}) => WORD_COSTS[likeness]));
  const left = [...oursLeft, ...theirsLeft];
  if (whole.length === 0 || worst === WORD_COSTS.otherName) {
    return undefined;
  }
  if (left.length > 0 && !whole.some(pair => isTelling(pair.ours.word))) {
    return undefined;
  }
  const firstWords = [ours, theirs].flatMap(words => words.find(isTelling) ?? []);
  const lacksFirstWord = firstWords.some(word => left.includes(word));

  if (oursLeft.length > 0 && theirsLeft.length > 0) {
    const areSiblings = [oursLeft, theirsLeft].every(words => words.every(isGivenName));
    if (lacksFirstWord || areSiblings || worst > WORD_COSTS.regional) {
      return undefined;
    }
    return oursLeft.every(isOptional) === theirsLeft.every(isOptional) ? 'renamed' : 'partial';
  }
  if (worst === WORD_COSTS.doubtful) {
    const doubtful = whole.filter(({likeness}) => likeness === 'doubtful');
    const isOfSurname = doubtful.every(pair => !firstWords.includes(pair.ours.word));
    return isOfSurname ? 'renamed' : undefined;
  }
  const hasInitialOnly = pairs.some(({likeness}) => likeness === 'initial');
  if (left.length > 0 || hasInitialOnly) {
    return lacksFirstWord || whole.length < 2 ? 'partial' : 'similar';
  }
  if (worst > WORD_COSTS.regional) {
    return 'similar';
  }
  return worst === WORD_COSTS.regional ? 'regional' : 'same';
};

const haveOtherRelatives = ({relative: ours}: Name, {relative: theirs}: Name) =>
  ours && ours.isHusband === theirs?.isHusband && !compareReadings(ours.words, theirs.words);

/** How well two names fit one person. A baby's never fits the mother's, nor Twin 1's Twin 2's. */
export const compareNames = (a: Name, b: Name) => {
  if (a.isUnnamedBaby !== b.isUnnamedBaby || a.number !== b.number || haveOtherRelatives(a, b)) {
    return undefined;
  }
  if (spell(a.readings[0]) === spell(b.readings[0])) {
    return 'same';
  }
  const found = a.readings.flatMap(ours => b.readings.map(theirs => compareReadings(ours, theirs)));
  return NAME_LIKENESSES.find(likeness => found.includes(likeness));
};

import {compareWords, WORD_COSTS, type WordLikeness} from './compareWords';
import {isInitial, joinWords, type NameWord} from './nameWord';

/** One word, or neighbours written as one, and where they stand in the name. */
type Run = {word: NameWord; from: number; to: number};

type WordPair = {ours: Run; theirs: Run; likeness: WordLikeness; cost: number};

const JOIN_COST = 10;
const MAX_LETTERS_LOST = 2;

// Reading a joined word is slow, so it is done only where the other name has one about as long.
const mayJoinInto = (whole: NameWord, first: NameWord, second: NameWord) =>
  !isInitial(first) &&
  !isInitial(second) &&
  whole.outline[0] === first.outline[0] &&
  Math.abs(first.sound.length + second.sound.length - whole.sound.length) <= MAX_LETTERS_LOST;

const runsOf = (words: NameWord[], others: NameWord[]) => {
  const runs = words.map((word, at): Run => ({word, from: at, to: at}));
  words.forEach((first, from) => {
    const second = words[from + 1];
    if (second && others.some(other => mayJoinInto(other, first, second))) {
      runs.push({word: joinWords([first, second]), from, to: from + 1});
    }
  });
  return runs;
};

const isJoined = ({from, to}: Run) => to > from;
const overlap = (a: Run, b: Run) => a.from <= b.to && b.from <= a.to;

export const isOfWholeWords = ({ours, theirs}: WordPair) =>
  !isInitial(ours.word) && !isInitial(theirs.word);

/** Pairs the words of two names in any order, the closest first, and gives those left over. */
export const pairWords = (ourWords: NameWord[], theirWords: NameWord[], compare = compareWords) => {
  const possible: WordPair[] = [];
  const theirRuns = runsOf(theirWords, ourWords);
  for (const ours of runsOf(ourWords, theirWords)) {
    for (const theirs of theirRuns) {
      const joins = Number(isJoined(ours)) + Number(isJoined(theirs));
      const likeness = joins < 2 && (joins ? compareWords : compare)(ours.word, theirs.word);
      if (likeness && (!joins || WORD_COSTS[likeness] <= WORD_COSTS.slip)) {
        possible.push({ours, theirs, likeness, cost: WORD_COSTS[likeness] + joins * JOIN_COST});
      }
    }
  }

  const pairs: WordPair[] = [];
  for (const pair of possible.sort((a, b) => a.cost - b.cost)) {
    if (!pairs.some(({ours, theirs}) => overlap(ours, pair.ours) || overlap(theirs, pair.theirs))) {
      pairs.push(pair);
    }
  }
  const leftOf = (words: NameWord[], side: 'ours' | 'theirs') =>
    words.filter((_word, at) => !pairs.some(pair => pair[side].from <= at && at <= pair[side].to));

  return {
    pairs: pairs.sort((a, b) => a.ours.from - b.ours.from),
    oursLeft: leftOf(ourWords, 'ours'),
    theirsLeft: leftOf(theirWords, 'theirs'),
  };
};

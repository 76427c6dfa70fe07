import {compareWords, WORD_COSTS, type WordLikeness} from './compareWords';
import {isInitial, joinWords, type NameWord} from './nameWord';

/** One word, or neighbours written as one, and where they stand in the name. */
type Run = {word: NameWord; from: number; to: number};

export type WordPair = {ours: Run; theirs: Run; likeness: WordLikeness; cost: number};

const JOIN_COST = 10;

const runsOf = (words: NameWord[]) => {
  const runs = words.map((word, at): Run => ({word, from: at, to: at}));
  for (let to = 1; to < words.length; to++) {
    const neighbours = words.slice(to - 1, to + 1);
    if (!neighbours.some(isInitial)) {
      runs.push({word: joinWords(neighbours), from: to - 1, to});
    }
  }
  return runs;
};

const isJoined = ({from, to}: Run) => to > from;
const overlap = (a: Run, b: Run) => a.from <= b.to && b.from <= a.to;

/** Pairs the words of two names in any order, the closest first, and gives those left over. */
export const pairWords = (ourWords: NameWord[], theirWords: NameWord[], compare = compareWords) => {
  const possible: WordPair[] = [];
  const theirRuns = runsOf(theirWords);
  for (const ours of runsOf(ourWords)) {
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

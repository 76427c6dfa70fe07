import {joinWords} from '../../../../../contract/rules/names/nameWord';
import {isOptional} from '../../../../../contract/rules/names/readName';
import type {Sameness} from '../createQuestions';
import {compareEntries, type Entry} from './compareEntries';

// Only the latest are compared, so that a phone or a name on every row does not take hours.
const MAX_NAMESAKES = 150;
const MAX_OTHERS = 30;
const SUREST_FIRST: Sameness[] = ['plain', 'probable', 'possible'];

/** Two entries are compared only if they share one of these. */
const keysOf = ({person: {name, phone, birth, sex}, details, numbers}: Entry) => {
  const [words = []] = name.readings;
  const outlines = words.filter(word => !isOptional(word)).map(({outline}) => outline);
  const suffix = `${name.number}|${sex}`;
  const inAnyOrder = `~${outlines.sort().join(' ')}${suffix}`;
  return [
    inAnyOrder,
    `~${joinWords(words).outline}${suffix}`,
    `=${inAnyOrder}${details.dob}${phone}${details.address}`,
    ...numbers.map(number => `#${number}`),
    ...(phone ? [phone] : []),
    // The same with the day and the month swapped.
    ...(birth && !birth.isRough ? [`@${birth.year}-${[birth.month, birth.day].sort()}`] : []),
  ];
};

export const createEntryIndex = <Item extends {entry: Entry}>() => {
  const index = new Map<string, Item[]>();
  const keyCache = new WeakMap<Entry, string[]>();

  const add = (item: Item) => {
    for (const key of keyCache.get(item.entry) ?? keysOf(item.entry)) {
      if (!index.get(key)?.push(item)) {
        index.set(key, [item]);
      }
    }
  };

  /** Those that this entry may be, surest first. */
  const findAlike = (entry: Entry) => {
    const keys = keysOf(entry);
    keyCache.set(entry, keys);
    const others = new Set<Item>();
    for (const key of keys) {
      const latest = index.get(key)?.slice(key.startsWith('~') ? -MAX_NAMESAKES : -MAX_OTHERS);
      latest?.forEach(other => others.add(other));
    }
    const alike = [];
    for (const other of others) {
      const verdict = compareEntries(entry, other.entry);
      if (verdict) {
        alike.push({other, ...verdict});
      }
    }
    return alike.sort(surestFirst);
  };

  return {add, findAlike};
};

type Verdict = NonNullable<ReturnType<typeof compareEntries>>;

export const surestFirst = (a: Verdict, b: Verdict) =>
  SUREST_FIRST.indexOf(a.sameness) - SUREST_FIRST.indexOf(b.sameness) || b.points - a.points;

import {crc32} from 'node:zlib';

import {MAX_SLACK_YEARS} from '../../../../../contract/rules/patients/compareBirths';
import type {Sameness} from '../createQuestions';
import {compareEntries, type Entry} from './compareEntries';

type Verdict = NonNullable<ReturnType<typeof compareEntries>>;

// Only the latest are compared, so that a phone or a name on every row does not take hours.
const MAX_NAMESAKES = 150;
const MAX_OTHERS = 30;
const SUREST_FIRST: Sameness[] = ['plain', 'probable', 'possible'];

export const surestFirst = (a: Verdict, b: Verdict) =>
  SUREST_FIRST.indexOf(a.sameness) - SUREST_FIRST.indexOf(b.sameness) || b.points - a.points;

/** Two entries are compared only if they share a key. Namesakes are keyed by their band of ages. */
const keysOf = ({person, details, nameKey, numbers}: Entry, ageShifts: number[]) => {
  const {name, phones, birth, sex} = person;
  const [words = []] = name.readings;
  const asOneWord = words.reduce((text, {outline}) => text + outline, '').replace(/[ah]/g, '');
  const keys = [
    ...numbers.map(number => `#${number}`),
    // Nearly every entry has its own, so a checksum saves memory. A clash costs one comparison.
    crc32(`${nameKey}${name.number}${details.dob}${details.phone}${details.address}`),
    ...phones,
  ];
  for (const shift of ageShifts) {
    const band = Math.floor(((birth?.age ?? 0) + shift) / (2 * MAX_SLACK_YEARS));
    keys.push(...[nameKey, asOneWord].map(key => `~${key}|${name.number}${sex}${band}`));
  }
  if (birth && !birth.isRough) {
    // The same with the day and the month swapped.
    keys.push(`@${birth.year}-${birth.month + birth.day}-${birth.month * birth.day}`);
  }
  return keys;
};

export const createEntryIndex = <Item extends {entry: Entry}>() => {
  // Most keys have one item, which is kept without a list.
  const index = new Map<string | number, Item | Item[]>();

  const itemsAt = (key: string | number) => {
    const found = index.get(key) ?? [];
    return Array.isArray(found) ? found : [found];
  };

  const add = (item: Item) => {
    for (const key of keysOf(item.entry, [0])) {
      const items = itemsAt(key);
      index.set(key, items.push(item) > 1 ? items : item);
    }
  };

  /** Those that this entry may be, surest first. */
  const findAlike = (entry: Entry) => {
    const alike = new Map<Item, Verdict>();
    for (const key of keysOf(entry, [-MAX_SLACK_YEARS, MAX_SLACK_YEARS])) {
      const most = typeof key === 'string' && key.startsWith('~') ? MAX_NAMESAKES : MAX_OTHERS;
      for (const other of itemsAt(key).slice(-most)) {
        const verdict =
          alike.size < MAX_OTHERS && !alike.has(other) && compareEntries(entry, other.entry);
        if (verdict) {
          alike.set(other, verdict);
        }
      }
    }
    return Array.from(alike, ([other, verdict]) => ({other, ...verdict})).sort(surestFirst);
  };

  return {add, findAlike};
};

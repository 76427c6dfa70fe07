import {readName} from '../names/readName';
import {compareText, KEYS_PER_START} from '../names/similarSearch';
import {soundKeysOf} from '../names/soundKeys';
import type {Listed} from './findExactMatches';

type Entry<Found = Listed> = {first: string; second: string; key: string; patient: Found};

/** Sound keys by their first word, and then by their second. */
type Tree<Found = Listed> = Map<string, Map<string, Entry<Found>[]>>;

const entryCache = new WeakMap<Listed, Entry[]>();
const indexCache = new WeakMap<readonly Listed[], {count: number; tree: Tree}>();

const cacheEntries = (patient: Listed) => {
  const keys = patient.mergedIntoId ? [] : soundKeysOf(readName(patient.name));
  const entries = keys.map(key => {
    const [first = '', second = ''] = key.split(' ', 2);
    return {first, second, key, patient};
  });
  entryCache.set(patient, entries);
  return entries;
};

export const indexSoundKeys = <Found extends Listed>(
  patients: readonly Found[],
  count = patients.length,
) => {
  const index = indexCache.get(patients) ?? {count: 0, tree: new Map() as Tree};
  indexCache.set(patients, index);
  for (const patient of patients.slice(index.count, index.count + count)) {
    for (const entry of entryCache.get(patient) ?? cacheEntries(patient)) {
      const branch = index.tree.get(entry.first) ?? new Map<string, Entry[]>();
      if (!branch.get(entry.second)?.push(entry)) {
        index.tree.set(entry.first, branch.set(entry.second, [entry]));
      }
    }
    index.count++;
  }
  return index.tree as Tree<Found>;
};

const lookUp = <Value>(map: Map<string, Value>, word: string, isWhole: boolean) =>
  (isWhole ? [word] : [...map.keys()].filter(each => each.startsWith(word)))
    .map(each => map.get(each))
    .filter(value => value !== undefined);

const inKeyOrder = (a: Entry, b: Entry) =>
  compareText(a.key, b.key) ||
  compareText(a.patient.name, b.patient.name) ||
  compareText(a.patient.id, b.patient.id);

/** The patients with a sound key that begins in one of these ways, as the server would read them. */
export const findBySound = <Found extends Listed>(
  patients: readonly Found[],
  starts: string[],
  keysPerStart = KEYS_PER_START,
) => {
  const tree = indexSoundKeys(patients);
  return starts.flatMap(start => {
    const words = start.split(' ');
    const [first = '', second = ''] = words;
    const found = lookUp(tree, first, words.length > 1)
      .flatMap(branch => lookUp(branch, second, words.length > 2).flat())
      .filter(({key}) => key.startsWith(start));
    const read =
      found.length > keysPerStart ? found.sort(inKeyOrder).slice(0, keysPerStart) : found;
    return read.map(({patient}) => patient);
  });
};

import {hasTerms, type Searchable, searchKeysOf, searchTermsOf} from './searchKeys';

export type Listed = Searchable & {id: string; mergedIntoId?: string | null};

/** Each patient's keys, and the positions in the list at which each key's prefix occurs. */
type Index = {keys: string[]; positions: Map<string, number[]>};

const INDEXED_LETTERS = 4;

const keyCache = new WeakMap<Listed, {keys: string; prefixes: string[]}>();
const indexCache = new WeakMap<readonly Listed[], Index>();

const prefixOf = (key: string) => key.slice(0, INDEXED_LETTERS);

const cacheKeys = (patient: Listed) => {
  const keys = patient.mergedIntoId ? '' : searchKeysOf(patient);
  const cached = {keys, prefixes: keys.split(' ').slice(1).map(prefixOf)};
  keyCache.set(patient, cached);
  return cached;
};

export const indexSearchKeys = (patients: readonly Listed[], count = patients.length) => {
  const index: Index = indexCache.get(patients) ?? {keys: [], positions: new Map()};
  indexCache.set(patients, index);
  for (const patient of patients.slice(index.keys.length, index.keys.length + count)) {
    const {keys, prefixes} = keyCache.get(patient) ?? cacheKeys(patient);
    for (const prefix of prefixes) {
      if (!index.positions.get(prefix)?.push(index.keys.length)) {
        index.positions.set(prefix, [index.keys.length]);
      }
    }
    index.keys.push(keys);
  }
  return index;
};

const markCandidates = ({keys, positions}: Index, starts: string[]) => {
  const isCandidate = new Uint8Array(keys.length);
  for (const typed of starts.map(start => prefixOf(start.trim()))) {
    const prefixes =
      typed.length === INDEXED_LETTERS
        ? [typed]
        : [...positions.keys()].filter(prefix => prefix.startsWith(typed));
    prefixes.forEach(prefix => positions.get(prefix)?.forEach(at => (isCandidate[at] = 1)));
  }
  return isCandidate;
};

const firstMatch = (keys: string, starts: string[]) => {
  let first = -1;
  for (const start of starts) {
    const at = keys.indexOf(start);
    if (at >= 0 && (first < 0 || at < first)) {
      first = at;
    }
  }
  return first;
};

/** The best matches, in the order that the server gives. A search with no words finds nobody. */
export const findExactMatches = <Found extends Listed>(
  patients: readonly Found[],
  query: string,
  limit = 50,
) => {
  const [first, ...others] = searchTermsOf(query);
  const lead = first?.starts.map(start => ` ${start}`);
  if (!lead) {
    return [];
  }
  type Hit = {key: string; keys: string; position: number};
  const isBefore = (a: Hit, b: Hit) => (a.key === b.key ? a.keys < b.keys : a.key < b.key);
  const best: Hit[] = [];
  const index = indexSearchKeys(patients);
  const isCandidate = markCandidates(index, lead);
  for (
    let position = isCandidate.indexOf(1);
    position >= 0;
    position = isCandidate.indexOf(1, position + 1)
  ) {
    const keys = index.keys[position] ?? '';
    const at = firstMatch(keys, lead);
    if (at < 0 || !hasTerms(keys, others)) {
      continue;
    }
    const end = keys.indexOf(' ', at + 1);
    const hit = {key: keys.slice(at, end < 0 ? undefined : end), keys, position};
    const worst = best[limit - 1];
    if (!worst || isBefore(hit, worst)) {
      const rank = best.findIndex(other => isBefore(hit, other));
      best.splice(rank < 0 ? best.length : rank, 0, hit);
      best.splice(limit);
    }
  }
  return best.flatMap(({position}) => patients[position] ?? []);
};

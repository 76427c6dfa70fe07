import {type Searchable, searchKeysOf, searchTermsOf} from './searchKeys';

type Listed = Searchable & {mergedIntoId?: string | null};

/** Each patient's keys, and the places in the list where each beginning of a key is found. */
type Index = {keys: string[]; places: Map<string, number[]>};

const INDEXED_LETTERS = 4;

const knownKeys = new WeakMap<Listed, {keys: string; beginnings: string[]}>();
const knownLists = new WeakMap<readonly Listed[], Index>();

const beginningOf = (key: string) => key.slice(0, INDEXED_LETTERS);

const learnKeys = (patient: Listed) => {
  const keys = patient.mergedIntoId ? '' : searchKeysOf(patient);
  const known = {keys, beginnings: keys.split(' ').slice(1).map(beginningOf)};
  knownKeys.set(patient, known);
  return known;
};

/** Indexes `count` more of a list, ahead of the first keystroke. A search indexes what is left. */
export const indexPatients = (patients: readonly Listed[], count = patients.length) => {
  const index: Index = knownLists.get(patients) ?? {keys: [], places: new Map()};
  knownLists.set(patients, index);
  for (const patient of patients.slice(index.keys.length, index.keys.length + count)) {
    const {keys, beginnings} = knownKeys.get(patient) ?? learnKeys(patient);
    for (const beginning of beginnings) {
      if (!index.places.get(beginning)?.push(index.keys.length)) {
        index.places.set(beginning, [index.keys.length]);
      }
    }
    index.keys.push(keys);
  }
  return index;
};

const markCandidates = ({keys, places}: Index, starts: string[]) => {
  const isCandidate = new Uint8Array(keys.length);
  for (const typed of starts.map(start => beginningOf(start.trim()))) {
    const beginnings =
      typed.length === INDEXED_LETTERS
        ? [typed]
        : [...places.keys()].filter(beginning => beginning.startsWith(typed));
    beginnings.forEach(beginning => places.get(beginning)?.forEach(at => (isCandidate[at] = 1)));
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
export const searchPatients = <Found extends Listed>(
  patients: readonly Found[],
  query: string,
  limit = 50,
) => {
  const [lead, ...others] = searchTermsOf(query).map(term => term.map(start => ` ${start}`));
  if (!lead) {
    return [];
  }
  type Hit = {key: string; keys: string; place: number};
  const isBefore = (a: Hit, b: Hit) => (a.key === b.key ? a.keys < b.keys : a.key < b.key);
  const best: Hit[] = [];
  const index = indexPatients(patients);
  const isCandidate = markCandidates(index, lead);
  for (let place = isCandidate.indexOf(1); place >= 0; place = isCandidate.indexOf(1, place + 1)) {
    const keys = index.keys[place] ?? '';
    const at = firstMatch(keys, lead);
    if (at < 0 || others.some(term => firstMatch(keys, term) < 0)) {
      continue;
    }
    const end = keys.indexOf(' ', at + 1);
    const hit = {key: keys.slice(at, end < 0 ? undefined : end), keys, place};
    const worst = best[limit - 1];
    if (!worst || isBefore(hit, worst)) {
      const rank = best.findIndex(other => isBefore(hit, other));
      best.splice(rank < 0 ? best.length : rank, 0, hit);
      best.splice(limit);
    }
  }
  return best.flatMap(({place}) => patients[place] ?? []);
};

import {type Searchable, searchKeysOf, searchTermsOf} from './searchKeys';

type Listed = Searchable & {mergedIntoId?: string | null};

const knownKeys = new WeakMap<Listed, string>();
const knownLists = new WeakMap<readonly Listed[], string[]>();

const keysOf = (patient: Listed) => {
  const keys = knownKeys.get(patient) ?? (patient.mergedIntoId ? '' : searchKeysOf(patient));
  knownKeys.set(patient, keys);
  return keys;
};

/** Works out a list's keys once. Call it ahead of the first keystroke. */
export const indexPatients = (patients: readonly Listed[]) => {
  const index = knownLists.get(patients) ?? patients.map(keysOf);
  knownLists.set(patients, index);
  return index;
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
  indexPatients(patients).forEach((keys, place) => {
    const at = firstMatch(keys, lead);
    if (at < 0 || others.some(term => firstMatch(keys, term) < 0)) {
      return;
    }
    const end = keys.indexOf(' ', at + 1);
    const hit = {key: keys.slice(at, end < 0 ? undefined : end), keys, place};
    const worst = best[limit - 1];
    if (!worst || isBefore(hit, worst)) {
      const rank = best.findIndex(other => isBefore(hit, other));
      best.splice(rank < 0 ? best.length : rank, 0, hit);
      best.splice(limit);
    }
  });
  return best.flatMap(({place}) => patients[place] ?? []);
};

import {planSimilarSearch} from '../names/similarSearch';
import {findBySound, indexSoundKeys} from './findBySound';
import {findExactMatches, indexSearchKeys, type Listed} from './findExactMatches';

/**
 * Indexes `count` more of a list, ahead of the first keystroke. It goes through the list twice, the
 * second time for similar names. A search indexes what is left.
 */
export const indexPatients = (patients: readonly Listed[], count: number) => {
  if (indexSearchKeys(patients, count).keys.length === patients.length) {
    indexSoundKeys(patients, count);
  }
};

const findSimilar = <Found extends Listed>(
  patients: readonly Found[],
  query: string,
  hasExact: boolean,
) => {
  const search = planSimilarSearch(query);
  if (!search) {
    return [];
  }
  const near = findBySound(patients, search.starts);
  const {similar, isSure} = search.rank(near);
  return hasExact || isSure
    ? similar
    : search.rank([...near, ...findBySound(patients, search.widerStarts())]).similar;
};

/** The best `limit` matches, in the order that the server gives: exact ones, then similar names. */
export const searchPatients = <Found extends Listed>(
  patients: readonly Found[],
  query: string,
  limit = 50,
) => {
  const exact = findExactMatches(patients, query, limit);
  const room = limit - exact.length;
  const similar = room > 0 ? findSimilar(patients, query, exact.length > 0).slice(0, room) : [];
  return {exact, similar};
};

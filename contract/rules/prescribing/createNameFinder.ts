import {splitWords} from '../medicines/spelling';

const keyOf = (name: string) => splitWords(name).join(' ') || name.trim();

/** Returns a test that finds a name among these, whatever its case, spacing and punctuation. */
export const createNameFinder = (named: readonly {name: string}[]) => {
  const byKey = new Map(named.map(({name}) => [keyOf(name), name]));
  return (name: string) => byKey.get(keyOf(name));
};

import {oncePer} from '../medicines/oncePer';
import {soundOf, splitWords} from '../medicines/spelling';

type Named = {name: string; nameHi: string; words: string[]};

const MOST_SUGGESTIONS = 8;

const phrasesOf = oncePer(({name, nameHi, words}: Named) =>
  [name, nameHi, ...words].map(splitWords),
);

const rankOf = (entry: Named, typed: string[]) => {
  const phrases = phrasesOf(entry);
  const line = typed.join(' ');
  const holdsAll = (spell: (word: string) => string) =>
    phrases.some(words =>
      typed.every(part => words.some(word => spell(word).startsWith(spell(part)))),
    );
  return [
    () => line.length > 1 && phrases.some(words => words.join(' ') === line),
    () => phrases[0]?.join(' ').startsWith(line),
    () => holdsAll(word => word),
    () => holdsAll(soundOf),
  ].findIndex(fits => fits());
};

/** Whole names first, then their starts, then other words. Ties keep the list's order. */
export const suggestByName = <Entry extends Named>(text: string, entries: readonly Entry[]) => {
  const typed = splitWords(text);
  return entries
    .map(entry => ({entry, rank: rankOf(entry, typed)}))
    .filter(({rank}) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MOST_SUGGESTIONS)
    .map(({entry}) => entry);
};

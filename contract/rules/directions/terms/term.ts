import type {Language} from '../../../schemas/languages';

/** How a thing is printed in each language, and the other ways it is typed, with `|` between. */
export type Term = readonly [en: string, hi: string, alsoTyped?: string];

export const wordTerm = ([en, hi]: Term, language: Language) => (language === 'en' ? en : hi);

/** Every way to write each term, for the grammar. */
export const spellingsOf = <Key extends string>(terms: Record<Key, Term>) =>
  (Object.keys(terms) as Key[]).map(key => [key, terms[key].join('|')] as const);

import * as p from 'peberminta';

import {tokenise} from './tokenise';

export type Parser<Value> = p.Parser<string, unknown, Value>;

type Part = Parser<unknown> | string;
type ValueOf<Of> = Of extends Parser<infer Value> ? Value : true;
type Values<Parts extends Part[]> = {[Index in keyof Parts]: ValueOf<Parts[Index]>};
type Phrase<Value> = {tokens: string[]; value: Value};

export const isNumeral = (token = '') => /^\.?\d/.test(token);

const indexPhrases = <Value>(table: readonly (readonly [Value, string])[]) => {
  const byFirstToken = new Map<string | undefined, Phrase<Value>[]>();
  const phrases = table
    .flatMap(([value, texts]) => texts.split('|').map(text => ({tokens: tokenise(text), value})))
    .sort((a, b) => b.tokens.length - a.tokens.length);
  for (const phrase of phrases) {
    const [first] = phrase.tokens;
    byFirstToken.set(first, [...(byFirstToken.get(first) ?? []), phrase]);
  }
  return byFirstToken;
};

/** The value of the longest phrase that matches. `|` parts the phrases, and `#` is any number. */
export const oneOf = <const Value>(table: readonly (readonly [Value, string])[]): Parser<Value> => {
  let index: ReturnType<typeof indexPhrases<Value>> | undefined;
  return ({tokens: text}, at) => {
    index ??= indexPhrases(table);
    const matches = ({tokens}: Phrase<Value>) =>
      tokens.every((token, i) =>
        token === '#' ? isNumeral(text[at + i]) : token === text[at + i],
      );
    const found = index.get(text[at])?.find(matches) ?? index.get('#')?.find(matches);
    return found
      ? {matched: true, position: at + found.tokens.length, value: found.value}
      : {matched: false};
  };
};

const toParser = <Of extends Part>(part: Of) =>
  (typeof part === 'string' ? oneOf([[true, part]]) : part) as Parser<ValueOf<Of>>;

export const optional = <Of extends Part>(part: Of): Parser<ValueOf<Of> | undefined> =>
  p.option(toParser(part), undefined);

/** A production: its parts in order, and their meaning. It fails where that is undefined or false. */
export const rule = <Parts extends Part[], Value>(
  parts: [...Parts],
  meaning: (...values: Values<Parts>) => Value | undefined | false,
): Parser<Value> =>
  p.mapR(p.all<string, unknown, unknown>(...parts.map(toParser)), match => {
    const value = meaning(...(match.value as Values<Parts>));
    return value === undefined || value === false ? {matched: false} : {...match, value};
  });

/** The alternative that reads furthest; of equals, the first. */
export const anyOf = <Value>(...parsers: Parser<Value>[]): Parser<Value> => p.longest(...parsers);

export const AND = 'and|&|+|और|व|तथा|aur';

export const listOf = <Value>(item: Parser<Value>, separators: string): Parser<Value[]> =>
  p.sepBy1(item, optional(separators));

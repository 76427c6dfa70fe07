import type {Token} from './lexicon';
import {toAmount} from './quantities';

export type Strength = {
  at: number;
  /** Null where the figure gives no amount, as "20 mg per gram" of a cream does not. */
  value: number | null;
  unitWord?: string;
  /** The volume written straight after it. */
  perMl?: number;
};

const OTHER_UNIT = /^(%|ml|meq|mmol|million|billion|au|ppm|days?)$/;
/** "1.000" is one or a thousand, and "1 250" one figure or two. */
const UNCLEAR_FIGURE = / [1-9]\d{0,2}\.\d\d0$|^\d \d\d0$/;

export const isUnit = (word = '') => Boolean(toAmount(1, word)) || OTHER_UNIT.test(word);

const volumeAt = (tokens: Token[], at: number) =>
  (tokens[at]?.text === 'per' && tokens[at + 2]?.text === 'ml' && Number(tokens[at + 1]?.text)) ||
  undefined;

/** The one volume that a folded label's strengths refer to, apart from its percentages. */
export const readVolume = (tokens: Token[]) => {
  const [volume, ...others] = tokens.flatMap((_, at) =>
    tokens[at - 1]?.text === '%' ? [] : (volumeAt(tokens, at) ?? []),
  );
  return others.every(other => other === volume) ? volume : undefined;
};

/** The figures of a folded label, without its volumes. */
export const readStrengths = (tokens: Token[]) =>
  tokens.flatMap(({kind, text}, at): Strength[] => {
    if (kind !== 'number' || tokens[at + 1]?.text === 'ml') {
      return [];
    }
    // In "500/125 mg" the unit at the end belongs to every number.
    let end = at + 1;
    while (
      tokens[end]?.kind === 'break' &&
      tokens[end + 1]?.kind === 'number' &&
      tokens[end + 2]?.text !== 'ml'
    ) {
      end += 2;
    }
    const unitWord = isUnit(tokens[end]?.text) ? tokens[end]?.text : undefined;
    const after = unitWord ? end + 1 : end;
    const isPerWeight = tokens[after]?.text === 'per' && tokens[after + 1]?.text === 'gram';
    const isUnclear =
      UNCLEAR_FIGURE.test(`${tokens[at - 1]?.text} ${text}`) && !/^[g%]/.test(unitWord ?? '');
    const value = isPerWeight || isUnclear ? null : Number(text);
    return [{at, value, unitWord, perMl: volumeAt(tokens, after)}];
  });

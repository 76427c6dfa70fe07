import {foldQuantities, NUMBER, readNumber, toAmount} from './quantities';

export const COUNTED_UNITS = {
  tablet: /^(t|tabs?|tablets?|caplets?|pills?|goli|गोली|गोलियाँ|गोलियां)$/,
  capsule: /^(caps?|capsules?|कैप्सूल)$/,
  sachet: /^(sachets?|packets?)$/,
  suppository: /^(supp|suppository|suppositories)$/,
  pessary: /^(pessary|pessaries)$/,
  patch: /^(patch|patches)$/,
  respule: /^respules?$/,
  puff: /^(puffs?|inhalations?)$/,
  spray: /^sprays?$/,
  drop: /^(drops?|gtts?|बूँद|बूंद)$/,
};

export type CountedUnit = keyof typeof COUNTED_UNITS;

export type Dose = {
  /** Equal unless the dose is a range, such as "1-2 tablets". */
  least: number;
  most: number;
  /** `bare` is a number with no unit. */
  unit: CountedUnit | 'mg' | 'iu' | 'ml' | 'bare';
  isPerKg: boolean;
  /** The figure is for the whole day, as in "1500 mg/day in divided doses". */
  isDailyTotal: boolean;
};

const NUMBER_WORDS: [RegExp, string][] = [
  [/\bone and (a )?half\b|डेढ/g, '1.5'],
  [/\b(one[- ])?half( an?\b)?|आधी|आधा/g, '0.5'],
  [/\b(one[- ])?quarter\b/g, '0.25'],
  ...[
    'one|एक',
    'two|दो',
    'three|तीन',
    'four|चार',
    'five',
    'six',
    'seven',
    'eight',
    'nine',
    'ten',
  ].map((words, index): [RegExp, string] => [
    new RegExp(`(^|[ (-])(?:${words})(?=$|[ )-])`, 'g'),
    `$1 ${index + 1}`,
  ]),
  [/\btwelve\b/g, '12'],
];

export const foldDirections = (text: string) =>
  NUMBER_WORDS.reduce(
    (folded, [word, digits]) => folded.replace(word, digits),
    foldQuantities(text),
  )
    .replace(/ +/g, ' ')
    .trim();

const ML_IN: [RegExp, number][] = [
  [/^(mls?|cc|millilit(re|er)s?|मिली)$/, 1],
  [/^(tsp|tsf|teaspoons?|teaspoonfuls?|spoons?|चम्मच)$/, 5],
  [/^(tbsp|tablespoons?|tablespoonfuls?)$/, 15],
];

const QUANTITY = new RegExp(
  `(${NUMBER})(?: ?(?:-|to|or) ?(${NUMBER}))? ?([a-z%\\u0900-\\u097f]*)`,
  'g',
);
const CONCENTRATION = /[\d.]+ ?(?:mg|mcg|g|iu) ?(?:\/|per|in) ?[\d.]* ?ml\b/g;
const STRENGTH_PAIR = /(\d*\.?\d+) ?(?:mg)? ?[/+] ?(\d*\.?\d+) ?mg\b/;
const MULTIPLE = /(\d*\.?\d+) ?(?:x|(?:tab|cap)\w* (?:of|x)) ?(\d*\.?\d+) ?(mg|mcg|g)\b/;
export const STATED_CEILING = /\b(?:max|maximum|not? more than|not (?:to )?exceed|up ?to)\b.*/;

export const readCountedUnit = (word: string) =>
  (Object.keys(COUNTED_UNITS) as CountedUnit[]).find(unit => COUNTED_UNITS[unit].test(word));

const readUnit = (word: string): {unit: Dose['unit']; amount: number} | undefined => {
  const counted = /^(|po|orally|by|od|bd|bid|tds|tid|qid|each)$/.test(word)
    ? 'bare'
    : readCountedUnit(word);
  if (counted) {
    return {unit: counted, amount: 1};
  }
  const ml = ML_IN.find(([pattern]) => pattern.test(word));
  return ml ? {unit: 'ml', amount: ml[1]} : toAmount(1, word);
};

/** Reads "500 mg", "1/2 tablet", "2.5 ml", "1-2 tabs" or "15 mg/kg". Null if it cannot be read. */
export const readDose = (text: string): Dose | null => {
  const folded = foldDirections(text)
    .replace(STATED_CEILING, (ceiling, at) => (at === 0 ? ceiling : ''))
    .replace(CONCENTRATION, ' ')
    .replace(MULTIPLE, (_, count, size, unit) => `${count * size} ${unit}`)
    .replace(STRENGTH_PAIR, (pair, first, second) =>
      /^[13]\/[24] ?mg/.test(pair) ? pair : `${Number(first) + Number(second)} mg`,
    );
  for (const [, from = '', to = from, word = ''] of folded.matchAll(QUANTITY)) {
    const size = readUnit(word);
    const [least, most] = [readNumber(from), readNumber(to)];
    if (size && least > 0) {
      return {
        least: least * size.amount,
        most: Math.max(least, most) * size.amount,
        unit: size.unit,
        isPerKg: /(\/|per) ?kg\b/.test(folded),
        isDailyTotal: /^[^(,]*((\/|per) ?(day|d)\b|divided)/.test(folded),
      };
    }
  }
  return null;
};

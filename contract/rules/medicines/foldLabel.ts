import {foldQuantities} from './quantities';
import {foldMedicineText} from './spelling';

const FIGURE = String.raw`(\d+(?:\.\d+)?|\.\d+)`;
const PER = String.raw`(?:/|\b(?:per|in|each)(?: each)?) ?`;
const UNITS = String.raw`(?:iu|units?|u)\b`;
const ML_IN_TEASPOON = 5;

const IN_MILLIONS = new RegExp(`${FIGURE} ?(?:(?:million|mega|m) ?${UNITS})`, 'g');
const IN_LAKHS = new RegExp(`${FIGURE} ?(?:lakh|lac)s?\\b(?! spores)(?: ?${UNITS})?`, 'g');
const PER_VOLUME = new RegExp(`${PER}${FIGURE}? ?(?:mls?|cc)\\b(?! (?:bottle|pack))`, 'g');
const PER_TEASPOON = new RegExp(`${PER}(?:tsp|teaspoon(?:ful)?)\\b`, 'g');
const PER_WEIGHT = new RegExp(
  `(?:${PER}(?:1 ?|100 ?)?|\\b(?:per|in) ?${FIGURE} ?)(?:gm?|grams?|kg)\\b|(?:w ?/ ?w|v ?/ ?[vw])\\b`,
  'g',
);
const PER_HOUR = new RegExp(`${PER}${FIGURE}? ?(?:h|hrs?|hours?)\\b`, 'g');
const DILUTION = /\b1 ?(?::|in) ?(\d+000)\b/g;
const PACK_SIZE = /\b\d+'?s\b|\b\d+ ?x ?\d+(?:'?s)?\b(?! ?m)|\b(?:strip|pack|box) of \d+\b/g;
/** Numbers that are part of a name: omega-3, coenzyme Q10, macrogol 3350, pyridoxal-5-phosphate. */
const NUMBERED_NAME =
  /\b(omega(?=.?3)|(?:co ?|coenzyme )q|macrogol|peg|glycol|dextran|pyridoxal|isosorbide(?=-5-))[ -]?\d+\b(?! ?(?:[.%]|m?c?gm?\b))/g;

const times = (figure: string, factor: number) => Number((Number(figure) * factor).toPrecision(12));

const foldNumbers = (text: string) =>
  foldQuantities(
    foldMedicineText(text)
      .replace(/\b\d(?:[.,]\d+)?e[+-]\d\d?\b/g, figure => `${Number(figure.replace(',', '.'))}`)
      .replace(/^\d \d\d0\b(?! \d)|\b\d{1,2}(?: \d00 000|(?:'\d{3})+)\b/g, figure =>
        figure.replace(/\D/g, ''),
      )
      .replace(/(\d)·(\d)/g, '$1.$2'),
  )
    .replace(/(\d ?m?| )(?:ui|i\.u|international units?)\b/g, '$1iu')
    .replace(/\b[1-9]\d{0,2}(?:\.\d{3})+(?= ?(?:iu|units?)\b)/g, figure =>
      figure.replace(/\D/g, ''),
    );

/**
 * Gives each way to write a strength one spelling: units as "2400000 iu", a volume as "per 5 ml",
 * and any share of a weight as "per gram". Numbers that are no strength are dropped.
 */
export const foldLabel = (text: string) =>
  foldNumbers(text)
    .replace(/\b(vit(?:amin)?\.? [bdk]) (12|[1-9])\b(?! ?(?:[.%]|m?c?g\b|la[ck]))/g, '$1$2')
    .replace(PACK_SIZE, ' ')
    .replace(NUMBERED_NAME, '$1')
    .replace(IN_MILLIONS, (_, figure: string) => `${times(figure, 1e6)} iu`)
    .replace(IN_LAKHS, (_, figure: string) => `${times(figure, 1e5)} iu`)
    .replace(/\bu-?(40|[1235]00)\b/g, '$1 iu/ml')
    .replace(DILUTION, (_, parts: string) => `${1000 / Number(parts)} mg/ml`)
    .replace(/^[\d.]+ ?ml ?(?:=|contains)/, 'each $&')
    .replace(PER_VOLUME, (_, ml = '1') => ` per ${ml} ml `)
    .replace(PER_TEASPOON, ` per ${ML_IN_TEASPOON} ml `)
    .replace(PER_WEIGHT, ' per gram ')
    .replace(PER_HOUR, ' ')
    .replace(/% ?\(?w ?\/ ?v\b/g, '% per 100 ml ');

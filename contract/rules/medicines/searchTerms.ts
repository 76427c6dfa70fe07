import {splitWords} from './spelling';

const MOST_TERMS = 12;
const PER_VOLUME = /(\/|\bper\b) ?\d+ ?(?=ml\b)/gi;
const THOUSANDS = /(\d)k\b/gi;
const UNIT = /^(mg|mcg|g|ml|iu)$/;
const FORM =
  /^(tab|tablet|cap|capsule|syrup|susp|suspension|liquid|drops?|inj|injection|cream|gel|ointment)$/;
const RELEASE = /^(sr|er|xr|xl|cr|dt|md)$/;
const USUAL_WORDS = new Map([
  ['syp', 'syrup'],
  ['tabs', 'tablet'],
  ['tablets', 'tablet'],
  ['caps', 'capsule'],
  ['capsules', 'capsule'],
  ['respules', 'respule'],
  ['gm', 'g'],
]);

/** Leaves out the 5 of "250 mg/5 ml", which is no strength, and reads "60K" as 60000. */
export const splitLabel = (text: string) =>
  splitWords(text.replace(PER_VOLUME, ' ').replace(THOUSANDS, (_, figure) => `${figure}000`)).map(
    word => USUAL_WORDS.get(word) ?? word,
  );

export const splitQuery = (query: string) => splitLabel(query).slice(0, MOST_TERMS);

export const isNumber = (word: string) => word.charAt(0) <= '9';

export const isStrengthOrForm = (word: string) =>
  isNumber(word) || UNIT.test(word) || FORM.test(word) || RELEASE.test(word);

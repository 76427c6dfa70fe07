import {toAsciiDigits} from '../toAsciiDigits';

export const MAX_AGE_YEARS = 120;

const UNITS = [
  {words: /^(?:y|yrs?|years?|साल|वर्ष)$/, months: 12, days: 0},
  {words: /^(?:m|mos?|mths?|mon|months?|माह|महीना|महीने)$/, months: 1, days: 0},
  {words: /^(?:w|wks?|weeks?|सप्ताह|हफ़्ता|हफ़्ते|हफ्ता|हफ्ते)$/, months: 0, days: 7},
  {words: /^(?:d|days?|दिन)$/, months: 0, days: 1},
];
const DAYS_IN_MONTH = 30.5;
const PART = /(\d*[.,]?\d+)\s*([\p{L}\p{M}]+)\s*/gu;

const MAX_MONTHS_AS_M = 36;

/** "45 M" is how a register writes a man of 45, so it is never read as 45 months. */
export const mayBeAgeAndSex = (text: string) =>
  Number(/^(\d+)\s*m$/.exec(text)?.[1]) > MAX_MONTHS_AS_M;

/**
 * Reads `45`, `9m`, `1y 6m`, `3w` or `10d`; a number alone is years. `precisionDays` is the length
 * of the smallest unit used. Returns nothing unless the whole text is an age that a person can have.
 */
export const readAge = (typed: string) => {
  const text = toAsciiDigits(typed.normalize().trim().toLowerCase()).replace(/^[\d.,]+$/, '$&y');
  const age = {months: 0, days: 0, precisionDays: Infinity};
  for (const [, figure = '', word = ''] of text.matchAll(PART)) {
    const unit = UNITS.find(({words}) => words.test(word));
    const unitDays = unit ? unit.months * DAYS_IN_MONTH + unit.days : Infinity;
    if (!unit || unitDays >= age.precisionDays) {
      return undefined;
    }
    const count = Number(figure.replace(',', '.'));
    age.months += Math.floor(count * unit.months);
    age.days += Math.round(count * unit.days + ((count * unit.months) % 1) * DAYS_IN_MONTH);
    age.precisionDays = unitDays;
  }
  const isWhollyRead = text !== '' && text.replace(PART, '') === '' && !mayBeAgeAndSex(text);
  return isWhollyRead && age.months + age.days / DAYS_IN_MONTH <= MAX_AGE_YEARS * 12
    ? age
    : undefined;
};

import {plain} from './cells';

const UNITS = {
  years: /^(?:y|yrs?|years?|yo|साल|वर्ष)$/,
  months: /^(?:m|mos?|mths?|mon|months?|माह|महीना|महीने)$/,
  weeks: /^(?:w|wks?|weeks?|हफ्ता|हफ्ते|सप्ताह)$/,
  days: /^(?:d|days?|दिन)$/,
};

type Unit = keyof typeof UNITS;

const PART = /(\d+(?:[.,]\d+)?|\.\d+)\s*([\p{L}\p{M}]*)[\s.,]*/gu;
const UNIT_NAMES = Object.keys(UNITS) as Unit[];

/** Adds up a text such as "2 y 6 m". A bare number counts as it stands. NaN if it is anything else. */
const measure = (sizes: Record<Unit, number>) => (cell: string) => {
  let total = 0;
  let count = 0;
  const rest = plain(cell)
    .replace(/^(?:about|approx\.?|~)|old$|\(s\)/g, '')
    .replace(/^[\d.]+e[+-]\d+$/, number => String(Number(number)))
    .replace(/(\d) 1\/2/, '$1.5')
    .replace(PART, (_part, amount: string, word: string) => {
      const unit = UNIT_NAMES.find(name => UNITS[name].test(word));
      const bareSize = word || count > 0 ? NaN : 1;
      total += Number(amount.replace(',', '.')) * (unit ? sizes[unit] : bareSize);
      count++;
      return '';
    });
  return rest.trim() || count === 0 ? NaN : total;
};

export const readYears = measure({years: 1, months: 1 / 12, weeks: 7 / 365, days: 1 / 365});
export const readDays = measure({years: 365, months: 30, weeks: 7, days: 1});

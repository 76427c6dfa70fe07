import {isExists} from 'date-fns/isExists';

import {toAsciiDigits} from '../../../../contract/rules/toAsciiDigits';

const ISO_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;
const DAY_FIRST = /^(\d{2})\/(\d{2})\/(\d{4})$/;

export const toDayFirst = (value: string) => value.replace(ISO_DATE, '$3/$2/$1');

/** Formats as DD/MM/YYYY: `03041990`, `3/4/1990` and a pasted `1990-04-03` all agree. */
export const maskTypedDate = (typed: string) => {
  const text = toAsciiDigits(toDayFirst(typed.trimStart()));
  const [, day = '', afterDay, month = '', afterMonth, year = ''] =
    /^(\d{1,2})([-/. ]*)(?:(\d{1,2})([-/. ]*)(\d{0,4}))?/.exec(text) ?? [];

  if (!afterDay && !month) {
    return day;
  }
  if (!afterMonth && !year) {
    return `${day.padStart(2, '0')}/${month}`;
  }
  return `${day.padStart(2, '0')}/${month.padStart(2, '0')}/${year}`;
};

/** Returns `YYYY-MM-DD` if the text is a complete, valid DD/MM/YYYY date. */
export const parseTypedDate = (text: string) => {
  const [, day, month, year] = DAY_FIRST.exec(text) ?? [];
  return isExists(Number(year), Number(month) - 1, Number(day))
    ? `${year}-${month}-${day}`
    : undefined;
};

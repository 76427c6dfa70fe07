import {isExists} from 'date-fns/isExists';

import {fromHindiDigits} from '../../../../contract/rules/fromHindiDigits';

const ISO_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;
const DAY_FIRST = /^(\d{2})\/(\d{2})\/(\d{4})$/;

export const showDate = (value: string) => value.replace(ISO_DATE, '$3/$2/$1');

/** Shapes typing into DD/MM/YYYY: `03041990`, `3/4/1990` and a pasted `1990-04-03` all agree. */
export const shapeTypedDate = (typed: string) => {
  const text = fromHindiDigits(showDate(typed.trimStart()));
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

/** The `YYYY-MM-DD` that shaped text stands for, if it is whole and on the calendar. */
export const readTypedDate = (text: string) => {
  const [, day, month, year] = DAY_FIRST.exec(text) ?? [];
  return isExists(Number(year), Number(month) - 1, Number(day))
    ? `${year}-${month}-${day}`
    : undefined;
};

import {isExists} from 'date-fns/isExists';
import {lightFormat} from 'date-fns/lightFormat';
import {toZonedTime} from 'date-fns-tz/toZonedTime';

import {shiftDate} from '../../../../../contract/rules/calendar';
import type {DateOrder} from '../../../../../contract/schemas/imports';
import type {ClinicFacts} from '../plan';
import {plain} from './cells';

/** A cell's date under each order. They are the same where the spelling leaves no doubt. */
export type DateReadings = Partial<Record<DateOrder, string>> & {hasShortYear?: boolean};

const monthsIn = (locale: string) =>
  Array.from({length: 12}, (_, month) =>
    plain(new Date(2000, month).toLocaleString(locale, {month: 'long'})),
  );

const MONTHS = [...monthsIn('en'), ...monthsIn('hi')];
const SERIAL_ZERO = '1899-12-30';
// Below this a number is more likely an age or a year than a count of days.
const FIRST_SERIAL = 2200;
// With fewer, all of them may fall in the first twelve days of a month by chance.
const MIN_CONVERTED = 5;
const ZONED = /^\d{4}-\d\d-\d\d[t ][\d:.]+(?:z|[+-]\d\d:?\d\d)$/;
const TIME = /(?:t|,? |:)\d\d?:\d\d[\d:.]*(?: ?[ap]m)?(?: ?(?:z|utc|gmt|ist))?(?: ?[+-][\d:]+)?/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const FILLERS = /(?<=\d)(?:st|nd|rd|th)\b|\bof\b/g;

const monthOf = (word: string) =>
  word.length < 3 ? 0 : (MONTHS.findIndex(name => name.startsWith(word)) % 12) + 1;

/** A two-digit year is the latest one that does not put the date in the future. */
const toRealDate = (today: string, yearText: string, month: number, day: number) => {
  const inYear = (year: number) =>
    `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  let year = Number(yearText);
  if (yearText.length === 2) {
    year += Number(today.slice(0, 2)) * 100;
    year -= inYear(year) > today ? 100 : 0;
  }
  return year >= 1900 && year < 2200 && isExists(year, month - 1, day) ? inYear(year) : undefined;
};

const certain = (date?: string, hasShortYear = false): DateReadings => ({
  dayFirst: date,
  monthFirst: date,
  hasShortYear,
});

const fromParts = (parts: string[], today: string): DateReadings => {
  const [first = '', second = '', third = ''] = parts;
  const word = parts.find(part => /\D/.test(part));
  if (parts.length !== 3) {
    return {};
  }
  if (word) {
    const [a = '', b = ''] = parts.filter(part => part !== word);
    const [day, year] = a.length === 4 ? [b, a] : [a, b];
    return certain(toRealDate(today, year, monthOf(word), Number(day)), year.length === 2);
  }
  if (first.length === 4) {
    return certain(toRealDate(today, first, Number(second), Number(third)));
  }
  return {
    dayFirst: toRealDate(today, third, Number(second), Number(first)),
    monthFirst: toRealDate(today, third, Number(first), Number(second)),
    hasShortYear: third.length === 2,
  };
};

/** Some systems store a date as the clinic's midnight, which in UTC is the evening before. */
const atClinicMidnight = (cell: string, timezone: string) => {
  const moment = Date.parse(cell);
  const local = Number.isNaN(moment)
    ? ''
    : lightFormat(toZonedTime(moment, timezone), 'yyyy-MM-dd HH:mm');
  return local.endsWith('00:00') ? local.slice(0, 10) : undefined;
};

export const readDate = (cell: string, {today, timezone}: ClinicFacts): DateReadings => {
  const text = plain(cell);
  const local = ZONED.test(text) && atClinicMidnight(cell, timezone);
  if (local) {
    return certain(local);
  }
  if (/^\d{4,5}(?:[.,]\d+)?$/.test(text)) {
    const serial = parseInt(text, 10);
    return serial < FIRST_SERIAL ? {} : certain(shiftDate(SERIAL_ZERO, serial));
  }
  if (/^\d{8}$/.test(text)) {
    const cut = (a: number, b: number) => [text.slice(0, a), text.slice(a, b), text.slice(b)];
    const yearFirst = fromParts(cut(4, 6), today);
    return yearFirst.dayFirst ? yearFirst : fromParts(cut(2, 4), today);
  }
  const bare = text.replace(TIME, ' ').replace(WEEKDAY, '').replace(FILLERS, '');
  return fromParts(bare.match(/[\p{L}\p{M}]+|\d+/gu) ?? [], today);
};

/** A column has an order when some of its dates fit only that one, and none fits only the other. */
export const surveyDates = (cells: string[], clinic: ClinicFacts) => {
  const orders = new Set<DateOrder>();
  const converted = new Set<string>();
  let unclear = null;
  let hasShortYears = false;
  for (const text of new Set(cells)) {
    const {dayFirst, monthFirst, hasShortYear = false} = readDate(text, clinic);
    if (dayFirst && monthFirst) {
      unclear ??= dayFirst === monthFirst ? null : {text, dayFirst, monthFirst};
    } else if (dayFirst || monthFirst) {
      orders.add(dayFirst ? 'dayFirst' : 'monthFirst');
    }
    hasShortYears ||= hasShortYear;
    if (text === dayFirst) {
      converted.add(text);
    }
  }
  const [order] = orders.size === 1 ? orders : [];
  // A spreadsheet that opens text dates in the wrong order converts only those that it can swap.
  const isHalfConverted =
    order &&
    !unclear &&
    converted.size >= MIN_CONVERTED &&
    [...converted].every(date => date.slice(8) <= '12');
  const swapped = new Set(
    isHalfConverted ? [...converted].filter(date => date.slice(5, 7) !== date.slice(8)) : [],
  );
  return {order, unclear: order ? null : unclear, hasShortYears, swapped};
};

import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {formatISO} from 'date-fns/formatISO';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {parseISO} from 'date-fns/parseISO';

import type {SummaryPeriod} from '../schemas/summary';

const ADD = {day: addDays, month: addMonths};

const atNoon = (date: string) => parseISO(`${date}T12:00`);

export const shiftPeriod = (period: SummaryPeriod, date: string, count: number) =>
  formatISO(ADD[period](atNoon(date), count), {representation: 'date'});

/** The first and last day of the period that holds a date. */
export const periodOf = (period: SummaryPeriod, date: string) => {
  const month = date.slice(0, 7);
  return period === 'day'
    ? {from: date, to: date}
    : {from: `${month}-01`, to: `${month}-${getDaysInMonth(atNoon(date))}`};
};

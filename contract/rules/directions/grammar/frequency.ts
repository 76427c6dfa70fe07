import * as p from 'peberminta';

import type {Range} from '../../../schemas/directions';
import {exactly} from '../schedule';
import type {Clause} from './clause';
import {HOURS} from './food';
import {amount, count, countRange, rangeOf} from './numbers';
import {anyOf, oneOf, optional, rule} from './parsers';

const MOST_TIMES_IN_SHORTHAND = 4;

export const DAILY =
  'daily|dly|dialy|everyday|every day|each day|रोज़|रोज़ाना|हर रोज़|हर दिन|प्रतिदिन|roz|roj|rozana|rojana|har roz|har din';
export const A_DAY = `a day|per day|/day|/d|in a day|in day|day|in 24 hours|in 24 hrs|in 24 h|/24 h|/24 hrs|per 24 hours|${DAILY}`;
export const IN_A_DAY = `दिन में|एक दिन में|24 घंटे में|din me|din mein|din mai|din m|${DAILY}`;

export const period = oneOf([
  ['day', 'd|day|days|dys|दिन|दिनों|din'],
  ['week', 'w|wk|wks|week|weeks|हफ़्ते|हफ़्ता|हफ़्तों|सप्ताह|hafte|hafta'],
  ['month', 'month|months|mo|mth|mths|महीने|महीना|महीनों|माह|mahine|mahina'],
]);

export const times = anyOf<Range>(
  rangeOf(
    oneOf([
      [1, 'once'],
      [2, 'twice'],
      [3, 'thrice'],
    ]),
  ),
  rule([countRange, 'times|time|बार|टाइम|वक़्त|baar|bar'], range => range),
);

/** "3x" counts only before a period, since "3 x 5 days" is three tablets for five days. */
export const timesBeforePeriod = anyOf(
  times,
  rule([countRange, 'x'], range => range),
);

export const abbreviatedTimes = rangeOf(
  oneOf([
    [1, 'od|qd|qday|q day|qdaily'],
    [2, 'bd|bid|bds|day and night|night and day|day & night'],
    [3, 'tds|tid'],
    [4, 'qid|qds'],
  ]),
);

const aDay = (range: Range): Clause => ({kind: 'times', times: range, isADay: true});

const amountByTimes = (each: number, perDay: number): Clause[] => [
  {kind: 'multiplier', amount: each},
  aDay(exactly(perDay)),
];

// In India "1x3" is one, three times a day. Elsewhere "3x1" is the same, so that has two meanings.
const shorthand = rule(
  [amount, 'x', count, p.not(period)],
  (first, _, second): Clause[] | false => {
    if (first === 0 || Math.max(first, second) > MOST_TIMES_IN_SHORTHAND) {
      return false;
    }
    return first > 1 && first !== second && Number.isInteger(first)
      ? [{kind: 'either', meanings: [amountByTimes(first, second), amountByTimes(second, first)]}]
      : amountByTimes(first, second);
  },
);

const hours = anyOf<Range>(
  rule(['hourly|every hour|हर घंटे'], () => exactly(1)),
  rule(
    [
      'q|every|once every|once in|हर|har',
      countRange,
      `${HOURS}|hourly|hrly`,
      optional('में|पर|me|mein'),
    ],
    (_, range) => range,
  ),
  rule([countRange, optional('th'), optional('-'), 'hourly|hrly|hly'], range => range),
  rule(
    ['q', countRange, p.not(oneOf([[true, 'd|day|days|w|wk|week|weeks']]))],
    (_, range) => range,
  ),
  rule([countRange, HOURS, 'apart|के अंतर से|के अंतर पर'], range => range),
);

export const frequencyClauses = anyOf<Clause[]>(
  rule([optional('x'), abbreviatedTimes], (_, range) => [aDay(range)]),
  rule([times], range => [{kind: 'times', times: range, isADay: false}]),
  rule(['as a single dose|as single dose|as one dose'], () => [
    {kind: 'times', times: exactly(1), isADay: false},
  ]),
  rule([timesBeforePeriod, optional('-'), A_DAY], range => [aDay(range), {kind: 'daily'}]),
  rule([countRange, 'doses', A_DAY], range => [aDay(range), {kind: 'daily'}]),
  rule([IN_A_DAY, times], (_, range) => [aDay(range), {kind: 'daily'}]),
  rule([countRange, '/day|/d|per day|a day'], range => [
    aDay(range),
    {kind: 'daily'},
    {kind: 'bareCount', count: range.most},
  ]),
  shorthand,
  rule(['half hourly|1/2 hourly'], () => [{kind: 'hours', hours: exactly(0.5)}]),
  rule([hours], range => [{kind: 'hours', hours: range}]),
);

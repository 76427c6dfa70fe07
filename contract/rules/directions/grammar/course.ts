import * as p from 'peberminta';

import {DAYS_IN} from '../schedule';
import type {Clause} from './clause';
import {doseClauses, writtenDose} from './doses';
import {frequencyClauses, period} from './frequency';
import {count} from './numbers';
import {anyOf, oneOf, optional, rule} from './parsers';

type Length = {days: number; months?: number};

const lengthOf = (number: number, of: keyof typeof DAYS_IN): Length => ({
  days: number * DAYS_IN[of],
  months: of === 'month' ? number : undefined,
});

const length = anyOf<Length>(
  rule([count, period], lengthOf),
  // Before other words, "5m" may be minutes or a slip for ml.
  rule([count, 'm', p.end], number => lengthOf(number, 'month')),
  rule(
    [
      count,
      oneOf([
        ['day', '/7'],
        ['week', '/52'],
        ['month', '/12'],
      ]),
    ],
    (number, of) => lengthOf(number, of),
  ),
);

const lengthOrOne = anyOf(
  length,
  rule(['a', period], (_, of) => lengthOf(1, of)),
);

const interval = anyOf<number>(
  rule(['every|after every|each|q|हर', length], (_, {days}) => days),
  rule(['every|each|per|हर', period], (_, of) => DAYS_IN[of]),
  oneOf([
    [1, 'daily'],
    [3, 'every third day|every 3rd day'],
    [7, 'weekly'],
  ]),
);

const TAPER =
  'taper|tapering|tapered|tapering dose|tapering doses|taper dose|reduce|reducing|decrease|decreasing|step down';

const sign = oneOf([
  [-1, TAPER],
  [1, 'increase|increasing'],
]);

const signInHindi = oneOf([
  [-1, 'कम करें|कम करो|घटाएँ|kam karein|kam kare'],
  [1, 'बढ़ाएँ'],
]);

const CHANGE_TO = 'increase to|reduce to|decrease to|change to|make it';
const THEN =
  'then|and then|& then|followed by|f/b|thereafter|after that|->|→|फिर|उसके बाद|phir|fir|uske baad';

export const courseClauses = anyOf<Clause[]>(
  rule(
    [
      optional('for|x|for next|for the next|next|for another|अगले'),
      length,
      optional('तक|के लिए|tak|ke liye'),
    ],
    (_, found) => [{kind: 'duration', ...found}],
  ),
  rule(['for|x', lengthOrOne], (_, found) => [{kind: 'duration', ...found}]),
  rule(['first|for first|for the first|पहले|pehle', length, optional('तक')], (_, {days}) => [
    {kind: 'duration', days, firstDay: 1},
  ]),
  rule(
    [optional('on|on the|for|for the'), 'today|first day|1st day|आज|पहले दिन|aaj|pehle din'],
    _ => [{kind: 'duration', days: 1, firstDay: 1}],
  ),
  rule(['tonight'], () => [
    {kind: 'dayTimes', times: [{time: 'night'}]},
    {kind: 'duration', days: 1, firstDay: 1},
  ]),
  rule(
    [
      optional('on|from'),
      'day|days|d',
      count,
      optional(rule(['-|to', optional('day|d'), count], (_, __, last) => last)),
    ],
    (_, __, firstDay, last = firstDay) =>
      last >= firstDay && [{kind: 'duration', days: last - firstDay + 1, firstDay}],
  ),
  rule(['x', count, p.not(oneOf([[true, 'times|time|/|-']]))], (_, number) => [
    {kind: 'courseCount', count: number, isDoses: false},
  ]),
  rule(['for|x|total', count, 'doses|dose'], (_, number) => [
    {kind: 'courseCount', count: number, isDoses: true},
  ]),
  rule([THEN, optional(CHANGE_TO)], _ => [{kind: 'then'}]),
  rule([THEN, 'after', lengthOrOne], (_, __, {days}) => [{kind: 'then', afterDays: days}]),
  rule([THEN, length, 'बाद'], (_, {days}) => [{kind: 'then', afterDays: days}]),
  rule(
    [
      optional('and|then'),
      'repeat|to be repeated|again',
      optional('once|dose|the dose|same dose'),
      'after|in',
      lengthOrOne,
    ],
    (_, __, ___, ____, {days}) => [{kind: 'then', afterDays: days}],
  ),
  rule([length, 'बाद|के बाद|baad', 'दोहराएँ|दोबारा|फिर से|dobara|repeat'], ({days}) => [
    {kind: 'then', afterDays: days},
  ]),
  rule(['after', lengthOrOne, CHANGE_TO], (_, {days}) => [
    {kind: 'duration', days},
    {kind: 'then'},
  ]),
  rule(
    [CHANGE_TO, anyOf(frequencyClauses, doseClauses), 'after', lengthOrOne],
    (_, changed, __, {days}) => [{kind: 'duration', days}, {kind: 'then'}, ...changed],
  ),
  rule([TAPER, optional(interval)], (_, stepDays) => [{kind: 'taper', stepDays}]),
  rule([interval, 'taper|tapering'], stepDays => [{kind: 'taper', stepDays}]),
  rule(['each for|each dose for|each step|each step for|each x', length], (_, {days}) => [
    {kind: 'taper', stepDays: days},
  ]),
  rule(
    [
      optional('for|x'),
      length,
      'each',
      p.not(oneOf([[true, 'week|month|nostril|eye|ear|morning|night']])),
    ],
    (_, {days}) => [{kind: 'taper', stepDays: days}],
  ),
  rule(
    [optional('and'), sign, optional('by|dose by|the dose by'), writtenDose, interval],
    (_, found, __, by, stepDays) => [{kind: 'taper', stepDays, change: {by, sign: found}}],
  ),
  rule([interval, optional('में|बाद|पर'), writtenDose, signInHindi], (stepDays, _, by, found) => [
    {kind: 'taper', stepDays, change: {by, sign: found}},
  ]),
);

import * as p from 'peberminta';

import type {Repeat} from '../../../schemas/directions';
import {WEEKDAY_TERMS} from '../terms/times';
import type {Clause} from './clause';
import {period, times, timesBeforePeriod} from './frequency';
import {count} from './numbers';
import {AND, anyOf, listOf, oneOf, optional, rule} from './parsers';

const WEEK = [1, 2, 3, 4, 5, 6, 7];

const longPeriod = rule([period], found => found !== 'day' && found);

const adverb = oneOf([
  ['week', 'weekly|wkly|qw|qwk|qweek|ow|साप्ताहिक'],
  ['month', 'monthly|मासिक'],
]);

const perPeriod = anyOf(
  adverb,
  rule(['a|per|/|in a|in|every|each|हर|प्रति|har', longPeriod], (_, found) => found),
  rule([optional('हर|har'), longPeriod, 'में|me|mein|mai'], (_, found) => found),
);

type Period = 'day' | 'week' | 'month';

const repeats = (repeat: Repeat): Clause[] => [{kind: 'repeat', repeat}];
const every = (number: number, of: Period): Clause[] =>
  number === 1 && of === 'day'
    ? [{kind: 'daily'}]
    : repeats({kind: 'every', count: number, period: of});
const daysIn = (number: number, of: 'week' | 'month') =>
  number === 1 ? every(1, of) : repeats({kind: 'daysIn', count: number, period: of});
const onWeekdays = (named: number[]): Clause[] => {
  const weekdays = WEEK.filter(day => named.includes(day));
  return weekdays.length === WEEK.length
    ? [{kind: 'daily'}]
    : repeats({kind: 'weekdays', weekdays});
};
const either = (...meanings: Clause[][]): Clause[] => [{kind: 'either', meanings}];

const dayCount = anyOf<number>(
  rule([timesBeforePeriod], ({least, most}) => least === most && least),
  rule([optional('on'), count, 'day|days|दिन|din'], (_, number) => number),
);

const weekday = oneOf(WEEKDAY_TERMS.map((term, index) => [index + 1, term.join('|')] as const));

const span = (from: number, to: number) =>
  WEEK.filter(day => (day - from + 7) % 7 <= (to - from + 7) % 7);

const weekdays = anyOf<number[]>(
  rule(
    [weekday, 'to|through|से', weekday, optional('तक')],
    (from, _, to) => from !== to && span(from, to),
  ),
  rule(
    [weekday, '-', weekday],
    (from, _, to) => [2, 5, 6].includes(span(from, to).length) && span(from, to),
  ),
  rule([listOf(weekday, '-')], named => named.length > 2 && named),
  listOf(weekday, `,|/|${AND}`),
  oneOf<number[]>([
    [[1, 3, 5], 'mwf|m/w/f|m-w-f'],
    [[1, 2, 3, 4, 5], 'weekdays'],
    [[6, 7], 'weekends'],
  ]),
);

const allBut = (skipped: number[]) =>
  skipped.length < WEEK.length && onWeekdays(WEEK.filter(day => !skipped.includes(day)));

const ON_SEPARATE_DAYS = 'on separate days|, on separate days|अलग-अलग दिन|, अलग-अलग दिन';

export const repeatClauses = anyOf<Clause[]>(
  oneOf<Clause[]>([
    [
      repeats({kind: 'once', isNow: true}),
      'stat|now|immediately|right now|stat dose|one dose now|अभी|तुरंत|अभी एक बार|abhi|turant',
    ],
    [
      repeats({kind: 'once'}),
      'single dose|a single dose|one dose only|1 dose only|once only|only once|one time only|1 time only|only one time|सिर्फ़ एक बार|केवल एक बार|एक ही बार|sirf ek baar',
    ],
    [
      every(2, 'day'),
      'qod|eod|एक दिन छोड़कर|एक दिन छोड़ कर|एक दिन छोड़ के|एक दिन छोड़कर एक दिन|हर दूसरे दिन|ek din chhod ke|ek din chhod kar|ek din chod ke|ek din chodkar|ek din chhodkar',
    ],
    [every(2, 'week'), 'fortnightly|every fortnight|once a fortnight'],
    [every(3, 'day'), 'every third day|every 3rd day|हर तीसरे दिन'],
    [every(3, 'month'), 'quarterly|once quarterly'],
    [every(12, 'month'), 'yearly|annually|once a year|once yearly|every year|साल में एक बार'],
    [
      [...every(1, 'week'), {kind: 'advice', text: 'Always on the same day'}],
      'same day each week|same day every week|on the same day each week|on the same day every week',
    ],
    [either(every(2, 'week'), daysIn(2, 'week')), 'biweekly|bi-weekly|bi weekly'],
    [either(every(2, 'month'), daysIn(2, 'month')), 'bimonthly|bi-monthly|bi monthly'],
  ]),
  rule([perPeriod], of => every(1, of)),
  rule(
    [dayCount, perPeriod, optional(ON_SEPARATE_DAYS)],
    (number, of) => number < 7 && daysIn(number, of),
  ),
  rule(
    [perPeriod, times, optional(ON_SEPARATE_DAYS)],
    (of, {least, most}) => least === most && least < 7 && daysIn(least, of),
  ),
  rule(
    [longPeriod, 'में|me|mein', count, 'दिन|din'],
    (of, _, number) => number < 7 && daysIn(number, of),
  ),
  rule(
    [count, '/|per|a', longPeriod],
    (number, _, of) => number < 7 && [...daysIn(number, of), {kind: 'bareCount', count: number}],
  ),
  rule(
    [
      optional('once|on one day'),
      'every|q|हर|har',
      count,
      period,
      optional('में|पर|में एक बार|में एक दिन|me|mein'),
    ],
    (_, __, number, of) => every(number, of),
  ),
  rule(['once in|once in every|1 in|one in', count, period], (_, number, of) => every(number, of)),
  rule(
    [count, period, 'में एक बार|me ek baar|mein ek baar'],
    (number, of) => number > 1 && every(number, of),
  ),
  // In the south of India, "3 days once" is once in three days.
  rule([count, period, 'once', p.end], (number, of) => either(every(number, of))),
  // "3 monthly" is every third month, but "3 weekly" is as often three times a week.
  rule([count, optional('-'), adverb], (number, _, of) => {
    const isPlain = number >= (of === 'week' ? 7 : 3);
    return (
      number > 1 && (isPlain ? every(number, of) : either(every(number, of), daysIn(number, of)))
    );
  }),
  rule(
    [
      optional('on'),
      'every alternate|every alt|alternate|alt|alternative|every other|every second|every 2nd',
      anyOf<Clause[]>(
        rule([period], of => every(2, of)),
        rule(
          [
            oneOf([
              ['night', 'night|nights'],
              ['morning', 'morning|mornings'],
            ]),
          ],
          time => [...every(2, 'day'), {kind: 'dayTimes', times: [{time}]}],
        ),
      ),
    ],
    (_, __, clauses) => clauses,
  ),
  rule([optional('on|every|each|on every|हर|har'), weekdays, optional('को|ko')], (_, named) =>
    onWeekdays(named),
  ),
  rule(['except|except on|not on|skip|skip on|all days except', weekdays], (_, skipped) =>
    allBut(skipped),
  ),
  rule(
    [weekdays, optional('को|ko'), 'छोड़कर|छोड़ कर|के अलावा|chhod ke|chhodkar|off|नहीं|nahi'],
    skipped => allBut(skipped),
  ),
);

import * as p from 'peberminta';

import type {DayTime, Food, TimeOfDay} from '../../../schemas/directions';
import {spellingsOf} from '../terms/term';
import {TIME_OF_MEAL, TIME_TERMS} from '../terms/times';
import type {Clause, WrittenDose} from './clause';
import {writtenDose} from './doses';
import {food} from './food';
import {count} from './numbers';
import {AND, anyOf, listOf, oneOf, optional, type Parser, rule} from './parsers';

const FIRST_HOURS: [TimeOfDay, number][] = [
  ['night', 20],
  ['evening', 16],
  ['afternoon', 12],
  ['morning', 4],
];

const atHour = (hour: number, minute: string): DayTime => ({
  time: FIRST_HOURS.find(([, first]) => hour >= first)?.[0] ?? 'night',
  clock: `${String(hour).padStart(2, '0')}:${minute}`,
});

const minute: Parser<string> = p.satisfy(token => /^[0-5]\d$/.test(token));

const dial = rule(
  [optional('at|@'), count, optional(rule([':', minute], (_, found) => found))],
  (_, hour, past = '00') =>
    hour <= 12 && {am: atHour(hour % 12, past), pm: atHour((hour % 12) + 12, past)},
);

const clockTime = rule(
  [
    dial,
    oneOf([
      ['am', 'am'],
      ['pm', 'pm'],
    ]),
  ],
  (halves, half) => halves[half],
);

const timeOfDay = rule(
  [optional('in|in the|at|every|each|early|हर'), oneOf(spellingsOf(TIME_TERMS))],
  (_, time) => time,
);

const isLate = (time: TimeOfDay) => time !== 'morning' && time !== 'afternoon';

const dayTime = anyOf<DayTime>(
  rule([timeOfDay], time => ({time})),
  rule(
    [timeOfDay, optional(','), timeOfDay],
    (first, _, time) => first === 'night' && time === 'bedtime' && {time},
  ),
  // "1 am" and "2 pm" are also how one tablet in the morning and two at night are written.
  rule([p.not(oneOf([[true, '1 am|2 am|3 am|1 pm']])), clockTime], (_, found) => found),
  rule(
    [timeOfDay, clockTime],
    (time, found) => (time === found.time || (isLate(time) && isLate(found.time))) && found,
  ),
  rule(
    [timeOfDay, dial, "बजे|baje|o'clock"],
    (time, {am, pm}) =>
      [am, pm].find(half => half.time === time) ?? (isLate(time) && isLate(pm.time) && pm),
  ),
);

const dayTimes = listOf(dayTime, `,|-|, and|${AND}`);

type When = {times: DayTime[]; food?: Food};
type DoseAt = When & {dose: WrittenDose};

const when = anyOf<When>(
  rule([listOf(dayTime, AND)], times => ({times})),
  rule(
    [food],
    found =>
      found.meals && {
        times: found.meals.map(meal => ({time: TIME_OF_MEAL[meal]})),
        food: found,
      },
  ),
);

const toSlots = (parts: DoseAt[]): Clause[] | false => {
  const foods = parts.flatMap(part => part.food ?? []);
  const [first] = foods;
  const isOneRelation = parts.every(
    part => part.food?.relation === first?.relation && part.food?.minutes === first?.minutes,
  );
  if (parts.length < 2 || !isOneRelation) {
    return false;
  }
  const slots = parts.flatMap(({times, dose}) => times.map(time => ({...time, dose})));
  const meals = foods.flatMap(found => found.meals ?? []);
  return first
    ? [
        {kind: 'slots', slots},
        {kind: 'food', food: {...first, meals}},
      ]
    : [{kind: 'slots', slots}];
};

const slotsOf = (part: Parser<DoseAt>) =>
  rule([listOf(part, `,|;|, and|${AND}`)], parts => toSlots(parts));

export const dayTimeClauses = anyOf<Clause[]>(
  rule([dayTimes], times => [{kind: 'dayTimes', times}]),
  slotsOf(rule([p.not(clockTime), writtenDose, when], (_, dose, at) => ({...at, dose}))),
  slotsOf(rule([when, optional(':|-'), writtenDose], (at, _, dose) => ({...at, dose}))),
);

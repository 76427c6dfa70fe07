import {type DayTime, type Range, type TimeOfDay, TIMES_OF_DAY} from '../../../schemas/directions';
import {type Clause, ofKind} from '../grammar/clause';
import {exactly} from '../schedule';
import {agreed, distinct, refuse} from './choices';

/** When in the day the doses fall, without their amounts. */
export type Times =
  {kind: 'times'; times: Range} | {kind: 'hours'; hours: Range} | {kind: 'slots'; slots: DayTime[]};

const PATTERN_TIMES: Record<number, TimeOfDay[]> = {
  3: ['morning', 'afternoon', 'night'],
  4: ['morning', 'afternoon', 'evening', 'night'],
};

const LATE: TimeOfDay[] = ['evening', 'night', 'bedtime'];
export const MOST_TIMES_A_DAY = 24;

/** The last figure of "1-0-1" is any time from the evening on. */
export const isSameTime = (a: TimeOfDay, b: TimeOfDay) =>
  a === b || (LATE.includes(a) && LATE.includes(b));

export const inOrderOfDay = <Slot extends DayTime>(slots: Slot[]) => {
  const orderOf = ({time, clock = ''}: DayTime) => `${TIMES_OF_DAY.indexOf(time)}${clock}`;
  // "Night" with "bedtime" is far more often one dose said twice than two doses.
  const isNightTwice = ['night', 'bedtime'].every(name => slots.some(({time}) => time === name));
  return isNightTwice || distinct(slots.map(orderOf)).length < slots.length
    ? refuse('conflict')
    : [...slots].sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
};

const moreExact = (a: DayTime, b: DayTime | undefined): DayTime => {
  if (!b || !isSameTime(a.time, b.time) || (a.clock && b.clock && a.clock !== b.clock)) {
    return refuse('conflict');
  }
  if (a.clock || b.clock) {
    return a.clock ? a : b;
  }
  return agreed([a, b].filter(({time}) => time !== 'night')) ?? a;
};

const readSlots = (clauses: Clause[]) => {
  const [first, ...others] = [
    ...ofKind(clauses, 'pattern').map(({amounts}) =>
      (PATTERN_TIMES[amounts.length] ?? refuse('timing'))
        .filter((_, index) => amounts[index])
        .map((time): DayTime => ({time})),
    ),
    ...ofKind(clauses, 'slots').map(({slots}) => inOrderOfDay(slots).map(({dose: _, ...at}) => at)),
    ...ofKind(clauses, 'dayTimes').map(({times}) => inOrderOfDay(times)),
  ];
  return others.reduce<DayTime[] | undefined>(
    (known, times) =>
      known?.length === times.length
        ? known.map((time, index) => moreExact(time, times[index]))
        : refuse('conflict'),
    first,
  );
};

/** Every statement of the day's times must agree, and the most exact one stands. */
export const readTimes = (clauses: Clause[]): Times | undefined => {
  const slots = readSlots(clauses);
  const hours = agreed(ofKind(clauses, 'hours').map(clause => clause.hours));
  const times = agreed([
    ...ofKind(clauses, 'times').map(clause => clause.times),
    ...(hours ? [{least: 24 / hours.most, most: 24 / hours.least}] : []),
    ...(slots ? [exactly(slots.length)] : []),
  ]);
  if (times && (times.least < 1 || times.most > MOST_TIMES_A_DAY)) {
    return refuse('timing');
  }
  // "1-1-1, 8 hourly" keeps the hours, which say more than three times of day do.
  if (hours && (!slots || (slots.length > 1 && !slots.some(slot => slot.clock)))) {
    return {kind: 'hours', hours};
  }
  return slots ? {kind: 'slots', slots} : times && {kind: 'times', times};
};

import type {Repeat} from '../../../schemas/directions';
import {type Clause, hasKind, ofKind} from '../grammar/clause';
import {DAYS_IN, EVERY_DAY} from '../schedule';
import {agreed, distinct, refuse} from './choices';
import type {Context} from './context';

const daysAWeek = (repeat: Repeat) => {
  switch (repeat.kind) {
    case 'once':
      return 0;
    case 'weekdays':
      return repeat.weekdays.length;
    case 'daysIn':
      return (7 * repeat.count) / DAYS_IN[repeat.period];
    case 'every':
      return 7 / (repeat.count * DAYS_IN[repeat.period]);
  }
};

/** "Weekly" with "on Sunday" is the Sundays, and "stat" with "single dose" is one dose now. */
const mostExact = (repeats: Repeat[]) => {
  const exact = repeats.find(
    repeat => repeat.kind === 'weekdays' || (repeat.kind === 'once' && repeat.isNow),
  );
  const saysLess = (repeat: Repeat) =>
    exact && repeat.kind !== 'weekdays' && daysAWeek(repeat) === daysAWeek(exact);
  return agreed(repeats.map(repeat => (saysLess(repeat) ? exact : repeat)));
};

/** The days on which it is taken, if the clauses say. */
export const readRepeat = (clauses: Clause[], {choose, days}: Context): Repeat | undefined => {
  const repeat = mostExact(distinct(ofKind(clauses, 'repeat').map(clause => clause.repeat)));
  const saysDaily = hasKind(clauses, 'daily');
  const times = ofKind(clauses, 'times');
  const countsADay = times.some(({isADay}) => isADay) || hasKind(clauses, 'pattern', 'hours');
  const isSeveralADay = times.some(clause => clause.times.most > 1);
  if (!repeat) {
    return saysDaily || countsADay ? EVERY_DAY : undefined;
  }
  if (repeat.kind === 'once') {
    return !isSeveralADay && (saysDaily || countsADay) && days !== 1
      ? choose([repeat, EVERY_DAY])
      : repeat;
  }
  // "Daily, on alternate days" only narrows the days. "Daily, once a week" is a slip in one of them.
  if (saysDaily && !isSeveralADay && daysAWeek(repeat) < 3) {
    return choose([repeat, EVERY_DAY]);
  }
  // "BD weekly" may be twice a week.
  const isCountOfDays = repeat.kind !== 'weekdays' && (repeat.period !== 'day' || repeat.count > 2);
  return isCountOfDays && isSeveralADay && !saysDaily ? refuse('conflict') : repeat;
};

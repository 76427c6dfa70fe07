import type {DailyDoses, Directions, TimeOfDay} from '../../schemas/directions';
import type {CourseLimit} from '../../schemas/limits';
import type {Ingredient} from '../../schemas/safetyKnowledge';
import {countDosingDays, sum} from '../directions/schedule';
import {isOver, reaches, showAmount} from './figures';
import {worstOf, type Breach} from './findings';
import type {DayIntake} from './intake';

type CountedDay = DayIntake & {index: number};

const HOUR_OF: Record<TimeOfDay, number> = {
  morning: 8,
  afternoon: 14,
  evening: 17,
  night: 21,
  bedtime: 22,
};
/** Doses with no times of day are taken to be at least this far apart. */
const CLOSEST_HOURS = 5;

export const dependsOnDose = ({fromDose, aboveDaily}: CourseLimit) =>
  Boolean(fromDose ?? aboveDaily);

const daysCounted = (
  {fromDose, belowDose = Infinity, aboveDaily}: CourseLimit,
  days: DayIntake[],
) =>
  days.flatMap((day, index): CountedDay[] =>
    day.times > 0 &&
    reaches(day.largest, fromDose) &&
    !reaches(day.largest, belowDose) &&
    (!aboveDaily || isOver(day.total, aboveDaily))
      ? [{...day, index}]
      : [],
  );

/** The most days that follow one another with gaps shorter than `gap`. */
const longestRun = (days: CountedDay[], gap: number) => {
  let [longest, run, previous] = [0, 0, -Infinity];
  for (const {index} of days) {
    run = index - previous < gap ? run + 1 : 1;
    [longest, previous] = [Math.max(longest, run), index];
  }
  return longest;
};

export const checkSpacing = (limit: CourseLimit, days: DayIntake[]): Breach | undefined => {
  const {leastDaysApart, closerForDays, severity} = limit;
  if (!leastDaysApart) {
    return undefined;
  }
  const counted = daysCounted(limit, days);
  const isTooClose =
    longestRun(counted, leastDaysApart) > (closerForDays ?? 1) ||
    (!closerForDays && counted.some(({times}) => times > 1));
  return isTooClose
    ? {severity, rule: 'dosesTooClose', values: {limit: leastDaysApart}}
    : undefined;
};

export const checkLength = (
  limit: CourseLimit,
  days: DayIntake[],
  ingredient: Ingredient,
): Breach | undefined => {
  const {maxDays, maxDaysInARow, severity} = limit;
  const most = maxDays ?? maxDaysInARow;
  if (!most || days.length <= most) {
    return undefined;
  }
  const counted = daysCounted(limit, days);
  const values = {days: maxDays ? counted.length : longestRun(counted, 2), limit: most};
  if (values.days <= most) {
    return undefined;
  }
  const amount = showAmount(Math.min(...counted.map(({total}) => total)), ingredient);
  return dependsOnDose(limit)
    ? {severity, rule: 'doseKeptTooLong', values: {...values, amount}}
    : {severity, rule: 'courseTooLong', values};
};

export const checkRegularUse = (
  {maxRegularDays: limit, severity}: CourseLimit,
  {steps}: Directions,
): Breach | undefined => {
  if (!limit) {
    return undefined;
  }
  const days = sum(steps.map(countDosingDays));
  return days > limit ? {severity, rule: 'courseTooLong', values: {days, limit}} : undefined;
};

/** The longest break between doses that the directions allow. */
const longestBreakHours = (doses: DailyDoses) => {
  if (doses.kind === 'hours') {
    return doses.hours.least;
  }
  if (doses.kind === 'times') {
    return 24 - CLOSEST_HOURS * (doses.times.most - 1);
  }
  const hours = doses.slots
    .map(({time, clock}) => (clock ? Number(clock.slice(0, 2)) : HOUR_OF[time]))
    .sort((a, b) => a - b);
  return Math.max(...hours.map((hour, at) => (hours[at + 1] ?? Math.min(...hours) + 24) - hour));
};

/** "Twice a day" and a patch leave the break to the patient, so they get only a note. */
export const checkFreeHours = (
  {freeHours, route, severity}: CourseLimit,
  {steps}: Directions,
): Breach | undefined => {
  if (!freeHours) {
    return undefined;
  }
  const breach: Breach = {severity, rule: 'noFreeInterval', values: {limit: freeHours}};
  return worstOf(
    steps.map(({doses}): Breach | undefined => {
      if (longestBreakHours(doses) < freeHours) {
        return breach;
      }
      const isLeftOpen = route === 'patch' || (doses.kind === 'times' && doses.times.most > 1);
      return isLeftOpen ? {...breach, severity: 'note'} : undefined;
    }),
  );
};

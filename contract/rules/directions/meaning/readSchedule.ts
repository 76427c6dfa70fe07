import type {AsNeeded, Step} from '../../../schemas/directions';
import {type Clause, hasKind, ofKind} from '../grammar/clause';
import {countDosingDays, isEveryDay, sum, timesADay, usualDaysAfterSingleDose} from '../schedule';
import {agreed, refuse} from './choices';
import type {Context} from './context';
import {readAsNeeded} from './readAsNeeded';
import {readRegimen, type Regimen} from './readRegimen';
import {isTaper, MOST_STEPS, readTaper} from './readTaper';
import {splitAsNeeded, splitSteps} from './splitSteps';

const daysOf = (steps: Step[]) => sum(steps.map(step => step.days));

/** The days that the clauses state. "3 months" agrees with any of 84 to 93 days that are left. */
const statedDays = (clauses: Clause[], elapsed: number, {days = 0}: Context) =>
  agreed(
    ofKind(clauses, 'duration').map(({days: stated, firstDay = elapsed + 1, months}) => {
      const left = days - elapsed;
      if (firstDay !== elapsed + 1) {
        return refuse('days');
      }
      return months && left >= 28 * months && left <= 31 * months ? left : stated;
    }),
  );

/** "BD x 5" is five days, and "weekly x 8" or "for 8 doses" must be the doses that the days give. */
const withDays = (
  {doses, repeat}: Regimen,
  clauses: Clause[],
  stated?: number,
  left?: number,
): Step => {
  const counted = agreed(ofKind(clauses, 'courseCount'));
  const countsDays = counted && !counted.isDoses && isEveryDay(repeat);
  const days =
    agreed([stated ?? [], countsDays ? counted.count : []].flat()) ?? left ?? refuse('days');
  const step = {doses, repeat, days: days > 0 ? days : refuse('days')};
  return counted && !countsDays && counted.count !== timesADay(doses).most * countDosingDays(step)
    ? refuse('days')
    : step;
};

/** A single dose lasts until the step after it. No other step may be followed by a gap. */
const endSingleDose = (steps: Step[], clauses: Clause[], next?: Regimen) => {
  const last = steps.at(-1);
  const afterDays = ofKind(clauses, 'then')[0]?.afterDays;
  if (last?.repeat.kind === 'once') {
    const isRepeated = next?.repeat.kind === 'once';
    last.days = afterDays ?? (isRepeated ? refuse('timing') : usualDaysAfterSingleDose(next));
  }
  if (afterDays && (last?.repeat.kind !== 'once' || !next)) {
    refuse('conflict');
  }
};

/** "At night, repeat after a week" begins with a single dose, though it does not say so. */
const markSingleDose = (clauses: Clause[], next: Clause[] = []): Clause[] =>
  ofKind(next, 'then')[0]?.afterDays && !hasKind(clauses, 'repeat')
    ? [...clauses, {kind: 'repeat', repeat: {kind: 'once'}}]
    : clauses;

const readParts = (parts: Clause[][], context: Context) => {
  const steps: Step[] = [];
  let earlier: Regimen | undefined;
  let asNeeded: AsNeeded | undefined;
  let asNeededDays: number | undefined;
  parts.forEach((part, index) => {
    const isLast = index === parts.length - 1;
    const {fixed, needed} = splitAsNeeded(markSingleDose(part, parts[index + 1]), context);
    const saysNothing = part.every(clause => clause.kind === 'then' && !clause.afterDays);
    if (
      (needed && !isLast) ||
      (fixed && hasKind(fixed, 'leastGap')) ||
      (index > 0 && saysNothing)
    ) {
      refuse('conflict');
    }
    if (fixed && parts.length === 1 && isTaper(fixed, context)) {
      steps.push(
        ...readTaper(fixed, {...context, days: statedDays(part, 0, context) ?? context.days}),
      );
    } else if (fixed) {
      earlier = ofKind(fixed, 'taper').some(taper => taper.stepDays)
        ? refuse('conflict')
        : readRegimen(fixed, context, earlier);
      endSingleDose(steps, part, earlier);
      const stated = statedDays(part, daysOf(steps), context);
      const left = isLast && context.days ? context.days - daysOf(steps) : undefined;
      const isOnce = earlier.repeat.kind === 'once';
      if (isOnce && !needed && (stated ?? 1) > 1) {
        refuse('conflict');
      }
      steps.push(
        isOnce && !needed
          ? withDays(earlier, fixed, Math.max(1, left ?? 1))
          : withDays(earlier, fixed, stated, left),
      );
    } else {
      endSingleDose(steps, part);
      asNeededDays = statedDays(part, daysOf(steps), context);
    }
    if (needed) {
      const isAfterSteps = !fixed && steps.length > 0;
      asNeeded = {
        ...readAsNeeded(needed, context, steps.at(-1)),
        ...(isAfterSteps && {isAfterSteps}),
      };
      asNeededDays ??= fixed ? 0 : Math.max(0, (context.days ?? 0) - daysOf(steps));
    }
  });
  return {steps, asNeeded, days: daysOf(steps) + (asNeededDays ?? 0)};
};

/** The steps, as-needed doses and length of a course. Days that disagree are asked about. */
export const readSchedule = (fields: Clause[][], context: Context) => {
  const {parts, wholeCourse} = splitSteps(fields);
  if (parts.length > MOST_STEPS) {
    return refuse('days');
  }
  const total = statedDays(wholeCourse, 0, context);
  const {steps, asNeeded, days} = readParts(parts, {...context, days: total ?? context.days});
  const schedule = {steps, ...(asNeeded && {asNeeded}), days: days || refuse('days')};
  if (total && total !== days) {
    return refuse('days');
  }
  const printsNoDays = !asNeeded && steps.every(step => step.repeat.kind === 'once');
  if (!context.days || context.days === days || printsNoDays) {
    return schedule;
  }
  const typedDays = context.days;
  const withTypedDays = {
    ...schedule,
    steps: steps.map(step => ({...step, days: typedDays})),
    days: typedDays,
  };
  const isOnePart = steps.length < 2 && !asNeeded?.isAfterSteps;
  return context.choose(isOnePart ? [schedule, withTypedDays] : [schedule]);
};

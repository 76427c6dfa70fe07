import type {AsNeeded, DailyDoses, Directions, Dose, Step} from '../../schemas/directions';
import {countDosingDays, DAYS_IN, dosesOf, sum, timesADay, listDoses} from '../directions/schedule';

/** The most that one day can hold: its largest dose, its total, and the number of doses. */
export type DayIntake = {largest: number; total: number; times: number};

/** How much of one ingredient the directions allow, in the ingredient's unit. */
export type Intake = {
  /** False if a dose could not be turned into an amount. Such a dose counts as nothing. */
  isKnown: boolean;
  /** Each figure at its highest over the course. */
  peak: DayIntake;
  /** Every day of the course, in order. */
  listDays: () => DayIntake[];
};

type AmountOf = (dose: Dose) => number | undefined;

const NOTHING: DayIntake = {largest: 0, total: 0, times: 0};

const mostExtraDoses = ({maxDoses = Infinity, hoursApart, times}: AsNeeded) =>
  Math.min(maxDoses, Math.ceil(24 / (hoursApart?.least ?? 0)), times?.length ?? Infinity);

export const lacksMaximum = ({asNeeded, maxAmount}: Directions) =>
  asNeeded !== undefined && !maxAmount && mostExtraDoses(asNeeded) === Infinity;

/** The day, from the start of a step, on which its nth dosing day falls at the earliest. */
const offsetOf = ({repeat}: Step, nth: number) => {
  switch (repeat.kind) {
    case 'once':
      return 0;
    case 'every':
      return nth * repeat.count * DAYS_IN[repeat.period];
    case 'daysIn':
      return Math.floor((nth * DAYS_IN[repeat.period]) / repeat.count);
    case 'weekdays': {
      const {weekdays} = repeat;
      const [tightest] = weekdays
        .map(start => weekdays.map(day => (day - start + 7) % 7).sort((a, b) => a - b))
        .sort((a, b) => sum(a) - sum(b));
      return 7 * Math.floor(nth / weekdays.length) + (tightest?.[nth % weekdays.length] ?? 0);
    }
  }
};

const fixedDay = (doses: DailyDoses, amountOf: AmountOf): DayIntake => {
  const amounts = dosesOf(doses).map(dose => amountOf(dose) ?? 0);
  const times = Math.ceil(timesADay(doses).most);
  return {largest: Math.max(...amounts), total: (sum(amounts) * times) / amounts.length, times};
};

/** A loading dose takes the place of the first of a day's several doses. */
const afterLoading = (loading: DayIntake, day: DayIntake): DayIntake => {
  const times = Math.max(1, day.times - 1);
  return {
    largest: Math.max(loading.largest, day.largest),
    total: loading.total + (day.total * times) / day.times,
    times: loading.times + times,
  };
};

/** A range counts at its top, and as-needed doses at their maximum on top of the fixed ones. */
export const intakeOf = (directions: Directions, amountOf: AmountOf): Intake => {
  const {steps, asNeeded, maxAmount} = directions;
  const ceiling = (maxAmount && amountOf(maxAmount)) ?? Infinity;
  const extraSize = (asNeeded && amountOf(asNeeded.dose)) ?? 0;
  const complete = (fixed: DayIntake, extra?: AsNeeded): DayIntake => {
    const room = extraSize ? Math.ceil(Math.max(0, ceiling - fixed.total) / extraSize) : Infinity;
    const allowed = extra ? Math.min(mostExtraDoses(extra), room) : 0;
    const extras = Number.isFinite(allowed) ? allowed : 1;
    return {
      largest: Math.max(fixed.largest, extra ? extraSize : 0),
      total: Math.min(fixed.total + extras * extraSize, ceiling),
      times: fixed.times + extras,
    };
  };
  const duringSteps = asNeeded?.isAfterSteps ? undefined : asNeeded;
  const dayOff = complete(NOTHING, duringSteps);
  const dayAfterSteps = complete(NOTHING, asNeeded);

  let start = 0;
  let loading: DayIntake | undefined;
  const phases = steps.map(step => {
    const fixed = fixedDay(step.doses, amountOf);
    const first = loading ? afterLoading(loading, fixed) : fixed;
    const phase = {
      step,
      start,
      first: complete(first, duringSteps),
      usual: complete(fixed, duringSteps),
    };
    loading = step.days === 0 ? first : undefined;
    start += step.days;
    return phase;
  });
  const highest = (figure: keyof DayIntake) =>
    phases.reduce(
      (most, {first, usual}) => Math.max(most, first[figure], usual[figure]),
      dayAfterSteps[figure],
    );

  const listDays = () => {
    const stepDays = sum(steps.map(step => step.days));
    const days = new Array<DayIntake>(directions.days).fill(dayOff).fill(dayAfterSteps, stepDays);
    for (const phase of phases) {
      const count = countDosingDays(phase.step);
      for (let nth = 0; nth < count; nth += 1) {
        const day = Math.min(phase.start + offsetOf(phase.step, nth), days.length - 1);
        days[day] = nth === 0 ? phase.first : phase.usual;
      }
    }
    return days;
  };
  return {
    isKnown: listDoses(directions).every(dose => amountOf(dose) !== undefined),
    peak: {largest: highest('largest'), total: highest('total'), times: highest('times')},
    listDays,
  };
};

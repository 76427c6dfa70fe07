import {
  type DailyDoses,
  type Directions,
  type Dose,
  type DoseUnit,
  PIECE_UNITS,
  type Range,
  type Repeat,
  type Step,
  STRENGTH_UNITS,
} from '../../schemas/directions';

export const DAYS_IN = {day: 1, week: 7, month: 30};
const DAYS_IN_AVERAGE_MONTH = 365.25 / 12;

export const EVERY_DAY: Repeat = {kind: 'every', count: 1, period: 'day'};

export const exactly = (value: number): Range => ({least: value, most: value});

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const isStrengthUnit = (unit?: DoseUnit): unit is (typeof STRENGTH_UNITS)[number] =>
  STRENGTH_UNITS.some(known => known === unit);

export const isPieceUnit = (unit?: DoseUnit): unit is (typeof PIECE_UNITS)[number] =>
  PIECE_UNITS.some(known => known === unit);

export const isEveryDay = (repeat: Repeat) =>
  repeat.kind === 'every' && repeat.count === 1 && repeat.period === 'day';

/** The amounts that a day's doses have. All are in one unit. */
export const dosesOf = (doses: DailyDoses): Dose[] =>
  doses.kind === 'slots' ? doses.slots.map(slot => slot.dose) : [doses.dose];

export const listDoses = ({steps, asNeeded}: Pick<Directions, 'steps' | 'asNeeded'>) => [
  ...steps.flatMap(step => dosesOf(step.doses)),
  ...(asNeeded ? [asNeeded.dose] : []),
];

/** How many doses are taken on a day when any is. */
export const timesADay = (doses: DailyDoses): Range => {
  switch (doses.kind) {
    case 'times':
      return doses.times;
    case 'hours':
      return {least: 24 / doses.hours.most, most: 24 / doses.hours.least};
    case 'slots':
      return exactly(doses.slots.length);
  }
};

/** A dosing day's total, in the doses' own unit. */
export const amountADay = (doses: DailyDoses): Range => {
  const times = doses.kind === 'slots' ? exactly(1) : timesADay(doses);
  const total = (end: keyof Range) => times[end] * sum(dosesOf(doses).map(dose => dose[end]));
  return {least: total('least'), most: total('most')};
};

/** The days of a step on which a dose falls. For weekdays, the most that any start could give. */
export const countDosingDays = ({repeat, days}: Pick<Step, 'repeat' | 'days'>) => {
  if (repeat.kind === 'once') {
    return 1;
  }
  if (repeat.kind === 'weekdays') {
    const {weekdays} = repeat;
    const inLastWeek = weekdays.map(
      start => weekdays.filter(day => (day - start + 7) % 7 < days % 7).length,
    );
    return Math.floor(days / 7) * weekdays.length + Math.max(...inLastWeek);
  }
  // A course of 30 or 31 days is one month, and one of 365 is twelve.
  const periods =
    repeat.period === 'month' ? (days - 1) / DAYS_IN_AVERAGE_MONTH : days / DAYS_IN[repeat.period];
  const dosingDays = repeat.kind === 'every' ? periods / repeat.count : periods * repeat.count;
  return Math.max(1, Math.ceil(Number(dosingDays.toFixed(6))));
};

/** The days from a single dose to the step after it, unless the text says otherwise. */
export const usualDaysAfterSingleDose = (next?: Pick<Step, 'doses'>) =>
  next && timesADay(next.doses).most <= 1 ? 1 : 0;

import type {Patient} from '../../schemas/patients';
import {ADULT_YEARS, ageInYears} from './age';

export type Birth = ReturnType<typeof readBirthDate>;

export type BirthLikeness =
  | 'sameDate'
  /** The day and the month have changed places. */
  | 'swapped'
  /** An estimate within about a year. */
  | 'sameAge'
  /** An estimate a few years off, or a date with one of its three parts wrong. */
  | 'near'
  /** Two unrelated dates, a few years apart at most. */
  | 'otherDate';

const SAME_AGE_YEARS = 1.05;
const SLACK_PER_YEAR_OF_AGE = 0.15;
export const MAX_SLACK_YEARS = 6;
const MAX_MISTYPED_YEARS = 10;

export const readBirthDate = (
  {dob, dobIsEstimate}: Pick<Patient, 'dob'> & {dobIsEstimate?: boolean},
  today: string,
) => {
  const [year = 0, month = 0, day = 0] = dob.split('-').map(Number);
  const age = ageInYears(dob, today);
  return {
    year,
    month,
    day,
    age,
    isAdult: age >= ADULT_YEARS,
    isExact: !dobIsEstimate,
    // Papers give 1 January to those who know only the year.
    isRough: Boolean(dobIsEstimate) || (month === 1 && day === 1),
  };
};

/** How well two births fit one person. The slack grows with age, and never spans a generation. */
export const compareBirths = (a: Birth, b: Birth): BirthLikeness | undefined => {
  const gap = Math.abs(a.age - b.age);
  const isRough = a.isRough || b.isRough;
  if (a.isExact && b.isExact) {
    const sameParts =
      Number(a.year === b.year) + Number(a.month === b.month) + Number(a.day === b.day);
    if (sameParts === 3) {
      return 'sameDate';
    }
    if (a.year === b.year && a.month === b.day && a.day === b.month) {
      return 'swapped';
    }
    if (sameParts === 2 && !isRough && Math.abs(a.year - b.year) <= MAX_MISTYPED_YEARS) {
      return 'near';
    }
  }
  const slack = SAME_AGE_YEARS + SLACK_PER_YEAR_OF_AGE * Math.min(a.age, b.age);
  if (gap > Math.min(slack, MAX_SLACK_YEARS)) {
    return undefined;
  }
  if (!isRough) {
    return 'otherDate';
  }
  return gap <= SAME_AGE_YEARS ? 'sameAge' : 'near';
};

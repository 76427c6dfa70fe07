import {dateAt, daysBetween} from '../calendar';
import {readAge} from './readAge';

export type Age = {unit: 'days' | 'months' | 'years'; count: number};

export const ADULT_YEARS = 18;
const INFANT_MONTHS = 24;

const partsOf = (date: string) => {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return {months: year * 12 + month - 1, day};
};

export const ageInMonths = (dob: string, today: string) => {
  const born = partsOf(dob);
  const now = partsOf(today);
  return Math.max(0, now.months - born.months - Number(now.day < born.day));
};

/** Whole on each birthday, so that "under 12" ends on the right day. */
export const ageInYears = (dob: string, today: string) => {
  const years = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  const daysPastBirthday = daysBetween(`2000${dob.slice(4)}`, `2000${today.slice(4)}`);
  return Math.max(0, years + daysPastBirthday / 366);
};

/** An age as a clinic says it: days for a newborn, months under two, then years. */
export const ageOn = (dob: string, today: string): Age => {
  const months = ageInMonths(dob, today);
  if (months === 0) {
    return {unit: 'days', count: Math.max(0, daysBetween(dob, today))};
  }
  return months < INFANT_MONTHS
    ? {unit: 'months', count: months}
    : {unit: 'years', count: Math.floor(months / 12)};
};

/** The age that a prescription or an order states in place of the birth date. */
export const statedAge = (patient: {dob: string; dobIsEstimate: boolean}, date: string) => {
  const {count, unit} = ageOn(patient.dob, date);
  return {count, unit, isEstimate: patient.dobIsEstimate};
};

/** A birth date that makes someone this old today. Every month has a 28th. */
const estimateDob = (age: {months: number; days: number}, today: string) => {
  const {months, day} = partsOf(today);
  const born = months - age.months;
  const dayOfMonth = born === months ? day : Math.min(day, 28);
  return dateAt(Date.UTC(Math.floor(born / 12), born % 12, dayOfMonth - age.days), 0);
};

type BirthInput = {dob?: string | null; age?: string | null; ageYears?: number | null};

/** What is stored for a birth date or an age, or nothing when neither is given. */
export const birthFrom = ({dob, age, ageYears}: BirthInput, today: string) => {
  if (dob) {
    return {dob, dobIsEstimate: false};
  }
  const span =
    readAge(age ?? '') ??
    (typeof ageYears === 'number' ? {months: Math.round(ageYears * 12), days: 0} : undefined);
  return span && {dob: estimateDob(span, today), dobIsEstimate: true};
};

// Adults often give their age a few years out.
const AGE_TOLERANCE = 0.1;

/** What is wrong with a birth date, alone or beside the age that was typed with it. */
export const findBirthProblem = ({dob, age}: BirthInput, today: string) => {
  if (dob && dob > today) {
    return 'dob_in_future';
  }
  const span = readAge(age ?? '');
  if (!dob || !span) {
    return undefined;
  }
  const estimate = estimateDob(span, today);
  const tolerance = Math.max(span.precisionDays, daysBetween(estimate, today) * AGE_TOLERANCE);
  return Math.abs(daysBetween(estimate, dob)) > tolerance ? 'age_disagrees' : undefined;
};

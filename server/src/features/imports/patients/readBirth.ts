import {shiftDate} from '../../../../../contract/rules/calendar';
import {ageInMonths, birthFrom} from '../../../../../contract/rules/patients/age';
import type {ColumnField, DateOrder} from '../../../../../contract/schemas/imports';
import {MAX_AGE_YEARS, mayBeAgeAndSex} from '../../../../../contract/rules/patients/readAge';
import {plain, RowFault} from '../cells/cells';
import {readDate} from '../cells/dates';
import {readYears} from '../cells/durations';
import type {ClinicFacts} from '../plan';

export type Cell = {text: string; field: ColumnField};

const NEWBORN_YEARS = 1 / 12;

const fromAge = ({text, field}: Cell, today: string) => {
  const ageYears = readYears(text);
  const birth = ageYears <= MAX_AGE_YEARS && birthFrom({ageYears}, today);
  if (!birth || mayBeAgeAndSex(plain(text))) {
    throw new RowFault({code: 'import_age_unknown'}, field);
  }
  return ageYears < NEWBORN_YEARS
    ? {...birth, dob: shiftDate(today, -Math.round(ageYears * 365))}
    : birth;
};

/** A date of birth, or failing that a year of birth or an age, which are kept as estimates. */
export const readBirth = (
  {date, age}: {date?: Cell; age?: Cell},
  order: DateOrder,
  clinic: ClinicFacts,
) => {
  const {today} = clinic;
  if (!date) {
    if (!age) {
      throw new RowFault({code: 'dob_or_age_required'});
    }
    return fromAge(age, today);
  }

  const year = /^(?:19|20)\d\d(?=(?:\.0)?$)/.exec(plain(date.text))?.[0];
  if (year && year <= today) {
    const midYear = `${year}-07-01`;
    return {dob: midYear < today ? midYear : today, dobIsEstimate: true};
  }
  const {[order]: dob, hasShortYear} = readDate(date.text, clinic);
  if (!dob && date.field === 'dobOrAge') {
    return fromAge(date, today);
  }
  if (!dob || dob > today) {
    throw new RowFault({code: dob || year ? 'dob_in_future' : 'date_invalid'}, date.field);
  }
  const isCenturyOlder =
    hasShortYear && age && readYears(age.text) - ageInMonths(dob, today) / 12 > 50;
  return {
    dob: isCenturyOlder ? `${Number(dob.slice(0, 4)) - 100}${dob.slice(4)}` : dob,
    dobIsEstimate: false,
  };
};

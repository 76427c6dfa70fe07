import {daysBetween} from '../calendar';
import {ageInMonths} from './age';

type Weighing = {weightKg: number | null; date: string};

/** By the age at weighing: about the time in which a child gains a tenth of its weight, or less. */
const GOOD_FOR = [
  {underMonths: 1, days: 7},
  {underMonths: 3, days: 14},
  {underMonths: 12, days: 30},
  {underMonths: 60, days: 90},
  {underMonths: 216, days: 180},
];
const ADULT_DAYS = 365;

/** The weight to dose by: the latest one, unless the patient may have outgrown it. */
export const recentWeight = (dob: string, today: string, latest?: Weighing | null) => {
  if (!latest) {
    return null;
  }
  const months = ageInMonths(dob, latest.date);
  const days = GOOD_FOR.find(({underMonths}) => months < underMonths)?.days ?? ADULT_DAYS;
  return daysBetween(latest.date, today) <= days ? latest.weightKg : null;
};

import {ADULT_YEARS, ageInMonths} from './age';
import {recentWeight} from './recentWeight';

/** A prescription states the weight of a child only. */
export const statedWeight: typeof recentWeight = (dob, date, latest) =>
  ageInMonths(dob, date) < 12 * ADULT_YEARS ? recentWeight(dob, date, latest) : null;

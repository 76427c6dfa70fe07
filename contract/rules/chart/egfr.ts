import {ADULT_YEARS, ageInYears} from '../patients/age';
import type {LabReading, Person} from './readLabValue';

const FEMALE = {kappa: 0.7, alpha: -0.241, factor: 1.012};
const MALE = {kappa: 0.9, alpha: -0.302, factor: 1};

/**
 * An adult's eGFR in mL/min/1.73 m², by the CKD-EPI 2021 creatinine equation. A patient who is not
 * recorded as male gets the female figures, which give the lower result.
 */
export const egfrOf = (
  {testId, standard, comparator}: LabReading,
  {dob, sex}: Person,
  takenOn: string,
) => {
  const age = Math.floor(ageInYears(dob, takenOn));
  if (testId !== 'creatinine' || !standard?.number || comparator || age < ADULT_YEARS) {
    return null;
  }
  const {kappa, alpha, factor} = sex === 'm' ? MALE : FEMALE;
  const ratio = standard.number / kappa;
  return Math.round(142 * ratio ** (ratio < 1 ? alpha : -1.2) * 0.9938 ** age * factor);
};

import {birthFrom, findBirthProblem} from '../../../../contract/rules/patients/age';
import {allergiesAtRegistration} from '../../../../contract/rules/patients/allergies';
import type {EditPatientInput, RegisterPatientInput} from '../../../../contract/schemas/patients';
import {Refusal} from '../../shared/refusals/Refusal';
import {toStoredPhone} from '../../shared/refusals/toStoredPhone';
import type {NewPatient} from './insertPatients';

export const storedBirth = (input: EditPatientInput, today: string) => {
  const problem = findBirthProblem(input, today);
  if (problem) {
    throw new Refusal(400, problem, {field: 'dob'});
  }
  return birthFrom(input, today);
};

/** A registration as it is stored. Throws a refusal that names the field at fault. */
export const toNewPatient = (
  {dob, age, ageYears, phone, allergies, ...details}: RegisterPatientInput,
  {country, today}: {country: string; today: string},
): NewPatient => {
  const birth = storedBirth({dob, age, ageYears}, today);
  if (!birth) {
    throw new Refusal(400, 'dob_or_age_required', {field: 'dob'});
  }
  return {
    ...details,
    ...birth,
    ...allergiesAtRegistration(allergies),
    phone: toStoredPhone(phone, country),
  };
};

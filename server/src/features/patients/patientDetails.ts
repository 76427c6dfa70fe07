import {birthFrom} from '../../../../contract/rules/patients/age';
import {allergiesAtRegistration} from '../../../../contract/rules/patients/allergies';
import type {EditPatientInput, RegisterPatientInput} from '../../../../contract/schemas/patients';
import {Refusal} from '../../shared/refusals/Refusal';
import {toStoredPhone} from '../../shared/refusals/toStoredPhone';
import type {NewPatient} from './insertPatients';

export const storedBirth = (input: EditPatientInput, today: string) => {
  const birth = birthFrom(input, today);
  if (birth && birth.dob > today) {
    throw new Refusal(400, 'dob_in_future', {field: 'dob'});
  }
  return birth;
};

/** A registration as it is stored. Throws a refusal that names the field at fault. */
export const toNewPatient = (
  {dob, ageYears, phone, allergies, ...details}: RegisterPatientInput,
  {country, today}: {country: string; today: string},
): NewPatient => {
  const birth = storedBirth({dob, ageYears}, today);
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

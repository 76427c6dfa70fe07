import {birthFrom, findBirthProblem} from '../../../contract/rules/patients/age';
import {nameWords} from '../../../contract/rules/patients/searchKeys';
import {hasWrongLength, toE164} from '../../../contract/rules/toE164';
import {
  type EditPatientInput,
  type Patient,
  patientDetailsInput,
} from '../../../contract/schemas/patients';

export type TypedDetails = Pick<EditPatientInput, 'name' | 'phone' | 'dob' | 'age' | 'sex'>;

export type Difference = {
  field: 'name' | 'phone' | 'dob' | 'sex';
  changes: EditPatientInput;
  /** The record as it would then read. */
  changed: Patient;
  /** It only adds what the record lacks. */
  fillsGap?: boolean;
};

/** "Asha R" is the start of "Asha Rao", and no new name. */
export const isStartOfName = (typed: string, name: string) =>
  nameWords(typed).every(word => nameWords(name).some(whole => whole.startsWith(word)));

/** The typed details that a record does not have. A blank or half-typed one is no difference. */
export const findDifferences = (
  typed: TypedDetails,
  patient: Patient,
  today: string,
  country?: string,
) => {
  const {age, sex} = typed;
  const name = patientDetailsInput.shape.name.safeParse(typed.name).data;
  const dob = patientDetailsInput.shape.dob.safeParse(typed.dob).data;
  const phone = toE164(typed.phone ?? '', country);
  const birth = !findBirthProblem({dob, age}, today) && birthFrom({dob, age}, today);
  const isOtherBirth = dob
    ? dob !== patient.dob || patient.dobIsEstimate
    : findBirthProblem({dob: patient.dob, age}, today);
  const differences: Difference[] = [];

  if (name && name !== patient.name) {
    differences.push({field: 'name', changes: {name}, changed: {...patient, name}});
  }
  if (phone && !hasWrongLength(phone) && ![patient.phone, ...patient.otherPhones].includes(phone)) {
    differences.push({
      field: 'phone',
      changes: {phone},
      changed: {...patient, phone},
      fillsGap: !patient.phone,
    });
  }
  if (birth && isOtherBirth) {
    differences.push({field: 'dob', changes: dob ? {dob} : {age}, changed: {...patient, ...birth}});
  }
  if (sex && sex !== patient.sex) {
    differences.push({field: 'sex', changes: {sex}, changed: {...patient, sex}});
  }
  return differences;
};

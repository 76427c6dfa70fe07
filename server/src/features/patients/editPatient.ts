import type {EditPatientInput} from '../../../../contract/schemas/patients';
import type {ClinicCall} from '../../shared/http/call';
import {accessDenied} from '../../shared/refusals/Refusal';
import {toStoredPhone} from '../../shared/refusals/toStoredPhone';
import {revokePatientLinks} from '../accounts/linking/revokePatientLinks';
import {findPatient} from './findPatient';
import {factsChanged, patientEdited} from './hooks';
import {storedBirth} from './patientDetails';
import {lockPatients} from './takeNumbers';
import {updatePatient} from './updatePatient';

const PATIENT_EDITABLE = ['wantsNotices', 'language'];
const FACTS = ['name', 'phone', 'dob', 'sex'] as const;

/** Changes only the fields that are given. */
export const editPatient = async (call: ClinicCall, id: string, input: EditPatientInput) => {
  if (
    call.actor.role === 'patient' &&
    Object.keys(input).some(field => !PATIENT_EDITABLE.includes(field))
  ) {
    throw accessDenied();
  }
  const {dob, age, ageYears, phone, ...details} = input;
  const {clinic} = call.actor;
  await lockPatients(call.scope);
  const before = await findPatient(call, id);
  const patient = await updatePatient(call, before, {
    ...details,
    ...storedBirth({dob, age, ageYears}, call.today),
    phone: phone === undefined ? undefined : toStoredPhone(phone, clinic.country),
  });
  if (patient.phone !== before.phone) {
    await revokePatientLinks(call, [patient.id]);
  }
  await patientEdited.run(call, patient);
  if (FACTS.some(fact => patient[fact] !== before[fact])) {
    await factsChanged.run(call, patient);
  }
  call.audit('patient.edited', {id: patient.id, patientId: patient.id});
  return patient;
};

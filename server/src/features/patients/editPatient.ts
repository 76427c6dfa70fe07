import {findDeathProblem} from '../../../../contract/rules/patients/death';
import {phonesBeside} from '../../../../contract/rules/patients/mergeDetails';
import type {EditPatientInput} from '../../../../contract/schemas/patients';
import type {ClinicCall} from '../../shared/http/call';
import {accessDenied, Refusal} from '../../shared/refusals/Refusal';
import {toStoredPhone} from '../../shared/refusals/toStoredPhone';
import {dayDone} from '../../shared/time/dayDone';
import {revokePatientLinks} from '../accounts/linking/revokePatientLinks';
import {findPatient} from './findPatient';
import {factsChanged, patientEdited} from './hooks';
import {storedBirth} from './patientDetails';
import {auditPregnancy, toPregnancyChanges} from './pregnancy';
import {lockForDeath, recordDeath} from './recordDeath';
import type {PatientRow} from './tables';
import {lockPatients} from './takeNumbers';
import {updatePatient} from './updatePatient';

const PATIENT_EDITABLE = ['wantsNotices', 'language'];
const FACTS = ['name', 'phone', 'dob', 'sex', 'pregnancyDueDate', 'breastfeedingSince'] as const;

const toChanges = (call: ClinicCall, before: PatientRow, input: EditPatientInput) => {
  const {
    dob,
    age,
    ageYears,
    phone: typedPhone,
    otherPhones,
    diedOn = before.diedOn,
    ...details
  } = input;
  const birth = storedBirth({dob, age, ageYears}, dayDone(call));
  const problem = findDeathProblem({...before, ...birth, diedOn}, call.today);
  if (problem && (birth || input.diedOn)) {
    throw new Refusal(400, problem, {field: input.diedOn ? 'diedOn' : 'dob'});
  }
  const toStored = (typed: string | null) => toStoredPhone(typed, call.actor.clinic.country);
  const phone = typedPhone === undefined ? before.phone : toStored(typedPhone);
  return {
    ...details,
    ...birth,
    ...toPregnancyChanges(call, before, input),
    phone,
    otherPhones: phonesBeside(phone, otherPhones?.map(toStored) ?? before.otherPhones),
  };
};

/** Changes only the fields that are given. */
export const editPatient = async (call: ClinicCall, id: string, input: EditPatientInput) => {
  if (
    call.actor.role === 'patient' &&
    Object.keys(input).some(field => !PATIENT_EDITABLE.includes(field))
  ) {
    throw accessDenied();
  }
  const {diedOn} = input;
  await (diedOn === undefined ? lockPatients(call.scope) : lockForDeath(call, call.actor.clinicId));
  const before = await findPatient(call, id);
  const changes = toChanges(call, before, input);
  if (diedOn !== undefined) {
    await recordDeath(call, before, diedOn);
  }
  const patient = await updatePatient(call, before, changes);
  if (patient.phone !== before.phone) {
    await revokePatientLinks(call, [patient.id]);
  }
  await patientEdited.run(call, patient);
  if (FACTS.some(fact => patient[fact] !== before[fact])) {
    await factsChanged.run(call, patient);
  }
  auditPregnancy(call, before, patient);
  call.audit('patient.edited', {id: patient.id, patientId: patient.id});
  return patient;
};

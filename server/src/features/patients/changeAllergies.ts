import {allergiesNotIn, applyAllergyChange} from '../../../../contract/rules/patients/allergies';
import {type ChangeAllergiesInput, MAX_ALLERGIES} from '../../../../contract/schemas/patients';
import type {TeamCall} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {findPatient} from './findPatient';
import {factsChanged} from './hooks';
import {lockPatients} from './takeNumbers';
import {updatePatient} from './updatePatient';

export const changeAllergies = async (call: TeamCall, id: string, change: ChangeAllergiesInput) => {
  await lockPatients(call.scope);
  const before = await findPatient(call, id);
  const record = applyAllergyChange(before, change);
  const added = allergiesNotIn(record.allergies, before.allergies);
  if (added.length > 0 && record.allergies.length > MAX_ALLERGIES) {
    throw new Refusal(400, 'too_many', {field: 'add', values: {limit: MAX_ALLERGIES}});
  }
  const patient = await updatePatient(call, before, record);

  const about = {id: patient.id, patientId: patient.id};
  const removed = allergiesNotIn(before.allergies, record.allergies);
  added.forEach(allergy => call.audit('allergy.added', about, allergy));
  removed.forEach(allergy => call.audit('allergy.removed', about, allergy));
  if (added.length + removed.length === 0) {
    call.audit('allergy.reviewed', about);
  }

  await factsChanged.run(call, patient);
  return patient;
};

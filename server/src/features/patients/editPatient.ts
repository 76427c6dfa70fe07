import type {EditPatientInput} from '../../../../contract/schemas/patients';
import type {TeamRole} from '../../shared/access/actor';
import type {Call} from '../../shared/http/route';
import {clinicDay} from '../../shared/time/clinicTime';
import {revokePatientLinks} from '../accounts/linking/revokePatientLinks';
import {announceEntriesOf} from '../queue/announce';
import {findPatient} from './findPatient';
import {storedBirth, storedPhone} from './patientDetails';
import {lockPatients} from './takeNumbers';
import {updatePatient} from './updatePatient';

/** Changes only the fields that are given. */
export const editPatient = async (
  call: Call<TeamRole>,
  id: string,
  {dob, ageYears, phone, ...details}: EditPatientInput,
) => {
  const {clinic, clinicId} = call.actor;
  await lockPatients(call.db, clinicId);
  const before = await findPatient(call, id);
  const patient = await updatePatient(call, before, {
    ...details,
    ...storedBirth({dob, ageYears}, clinicDay(clinic.timezone, call.now).today),
    phone: phone === undefined ? undefined : storedPhone(phone, clinic.country),
  });
  if (patient.phone !== before.phone) {
    await revokePatientLinks(call, [patient.id]);
  }
  await announceEntriesOf(call, patient.id);
  call.audit({action: 'patient.edited', entityId: patient.id, patientId: patient.id});
  return patient;
};

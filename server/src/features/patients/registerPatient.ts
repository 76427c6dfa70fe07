import {eq} from 'drizzle-orm';

import {allergiesNotIn} from '../../../../contract/rules/patients/allergies';
import {patientSchema, type RegisterPatientInput} from '../../../../contract/schemas/patients';
import {toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {dayDone} from '../../shared/time/dayDone';
import {findPatient} from './findPatient';
import {insertPatients} from './insertPatients';
import {toNewPatient} from './patientDetails';
import {patients} from './tables';

export const registerPatient = async (call: TeamCall, input: RegisterPatientInput) => {
  const {clinicId, clinic} = call.actor;

  const newPatient = toNewPatient(input, {country: clinic.country, today: dayDone(call)});

  // Unscoped, so that another clinic's ID gets the 403 of `findPatient` and not a conflict.
  if (input.id && (await call.unscopedDb.$count(patients, eq(patients.id, input.id)))) {
    const current = await findPatient(call, input.id);
    const newAllergies = allergiesNotIn(newPatient.allergies ?? [], current.allergies);
    if (current.name !== input.name || newAllergies.length > 0) {
      throw new Refusal(409, 'conflict', {current: patientSchema.parse(current)});
    }
    return current;
  }

  const patient = foundOrDenied(
    await insertPatients(call, clinicId, [{...newPatient, createdAt: call.doneAt}]),
  );
  call.audit('patient.registered', {id: patient.id, patientId: patient.id});
  call.emit('patient.changed', ofPatient(patient), toTeam(clinicId));
  return patient;
};

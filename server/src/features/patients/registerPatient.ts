import {eq} from 'drizzle-orm';

import {allergiesNotIn} from '../../../../contract/rules/patients/allergies';
import type {RegisterPatientInput} from '../../../../contract/schemas/patients';
import {patientSchema} from '../../../../contract/schemas/patients';
import type {TeamRole} from '../../shared/access/actor';
import {given, prepared} from '../../shared/database/prepared';
import {toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import {findPatient} from './findPatient';
import {insertPatients} from './insertPatients';
import {toNewPatient} from './patientDetails';
import {patients} from './tables';

const selectId = prepared(db =>
  db
    .select({id: patients.id})
    .from(patients)
    .where(eq(patients.id, given('id'))),
);

export const registerPatient = async (call: Call<TeamRole>, input: RegisterPatientInput) => {
  const {clinicId, clinic} = call.actor;
  const {today} = clinicDay(clinic.timezone, call.now);
  const newcomer = toNewPatient(input, {country: clinic.country, today});

  const [taken] = input.id ? await selectId(call.db, {id: input.id}) : [];
  if (taken) {
    const current = await findPatient(call, taken.id);
    const newAllergies = allergiesNotIn(newcomer.allergies ?? [], current.allergies);
    if (current.name !== input.name || newAllergies.length > 0) {
      throw new Refusal(409, 'conflict', {current: patientSchema.parse(current)});
    }
    return current;
  }

  const patient = foundOrDenied(await insertPatients(call, clinicId, [newcomer]));
  call.audit({action: 'patient.registered', entityId: patient.id, patientId: patient.id});
  call.emit('patient.changed', patient.id, toTeam(clinicId));
  return patient;
};

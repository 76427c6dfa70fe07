import type {
  ChangeAllergiesInput,
  EditPatientInput,
  Patient,
  RegisterPatientInput,
} from '../../../../contract/schemas/patients';
import {defineWrite} from '../../outbox/defineWrite';
import {changeTags} from '../../cache/tags';

type Named = Pick<Patient, 'id' | 'name'>;

const about = (action: string, {id, name}: Named) => ({
  title: {key: `outbox:patientWrites.${action}`, values: {name}},
  refreshes: [...changeTags('Patient', id), 'Queue' as const],
  fix: {screen: 'PatientDetail', params: {patientId: id}},
});

/** Queued again with the same ID, it takes the place of a refused registration. */
export const registerPatient = defineWrite<RegisterPatientInput & Named, Patient>(
  'registerPatient',
  body => ({
    ...about('register', body),
    method: 'POST',
    path: '/patients',
    body,
    creates: [body.id],
    slot: `register:${body.id}`,
  }),
);

export const editPatient = defineWrite<Named & {changes: EditPatientInput}, Patient>(
  'editPatient',
  ({changes, ...patient}) => ({
    ...about('edit', patient),
    method: 'PATCH',
    path: `/patients/${patient.id}`,
    body: changes,
    needs: [patient.id],
  }),
);

export const changeAllergies = defineWrite<Named & {change: ChangeAllergiesInput}, Patient>(
  'changeAllergies',
  ({change, ...patient}) => ({
    ...about('allergies', patient),
    method: 'POST',
    path: `/patients/${patient.id}/allergies`,
    body: change,
    needs: [patient.id],
    caveat: {key: 'outbox:patientWrites.allergiesCaveat'},
  }),
);

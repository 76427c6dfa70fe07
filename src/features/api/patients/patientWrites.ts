import type {
  ChangeAllergiesInput,
  EditPatientInput,
  Patient,
  RegisterPatientInput,
} from '../../../../contract/schemas/patients';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';
import {changeTags} from '../../cache/tags';

type Named = Pick<Patient, 'id' | 'name'>;

const describe = (
  action: 'register' | 'edit' | 'allergies' | 'pregnancy' | 'death' | 'deathUndone',
  {id, name}: Named,
) =>
  ({
    title: {key: `outbox:patientWrites.${action}`, values: {name}},
    refreshes: [...changeTags('Patient', id), 'Queue'],
    fix: {screen: 'PatientDetail', params: {patientId: id}},
  }) as const;

/** Queued again with the same ID, it replaces a refused registration. */
export const registerPatient = defineWrite(
  'registerPatient',
  (body: RegisterPatientInput & Named) => ({
    ...describe('register', body),
    ...toRequest('POST /patients', body),
    creates: [body.id],
    refreshes: changeTags('Patient', body.id),
    slot: `register:${body.id}`,
  }),
);

export const editPatient = defineWrite(
  'editPatient',
  ({changes, ...patient}: Named & {changes: EditPatientInput}) => ({
    ...describe('edit', patient),
    ...toRequest('PATCH /patients/:id', {...changes, id: patient.id}),
    needs: [patient.id],
  }),
);

export const changeAllergies = defineWrite(
  'changeAllergies',
  ({change, ...patient}: Named & {change: ChangeAllergiesInput}) => ({
    ...describe('allergies', patient),
    ...toRequest('POST /patients/:id/allergies', {...change, id: patient.id}),
    needs: [patient.id],
    caveat: {key: 'outbox:patientWrites.allergiesCaveat'},
  }),
);

export type PregnancyChanges = Pick<EditPatientInput, 'pregnancyDueDate' | 'isBreastfeeding'>;

export const recordPregnancy = defineWrite(
  'recordPregnancy',
  ({changes, ...patient}: Named & {changes: PregnancyChanges}) => ({
    ...describe('pregnancy', patient),
    ...toRequest('PATCH /patients/:id', {...changes, id: patient.id}),
    needs: [patient.id],
  }),
);

/** Null undoes it, and replaces a death that is still unsent. */
export const recordDeath = defineWrite(
  'recordDeath',
  ({diedOn, ...patient}: Named & Pick<Patient, 'diedOn'>) => {
    const described = describe(diedOn ? 'death' : 'deathUndone', patient);
    return {
      ...described,
      ...toRequest('PATCH /patients/:id', {diedOn, id: patient.id}),
      needs: [patient.id],
      slot: `death:${patient.id}`,
      refreshes: [...described.refreshes, 'FollowUp', 'Appointment'],
      caveat: diedOn ? {key: 'outbox:patientWrites.deathCaveat'} : undefined,
    };
  },
);

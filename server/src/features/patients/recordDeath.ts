import {clinicScope} from '../../shared/access/accessScope';
import {Refusal} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {deathChanged, deathChanging} from './hooks';
import {lockPatientRows} from './lockPatientRows';
import type {PatientRow} from './tables';
import {lockPatients} from './takeNumbers';
import {updatePatient} from './updatePatient';

/** Takes the place of `lockPatients` in a transaction that will call `recordDeath`. */
export const lockForDeath = async (work: Work, clinicId: string) => {
  await deathChanging.run(work, {clinicId});
  await lockPatients(clinicScope(work, clinicId));
};

/** Records a death, corrects its date or, given null, undoes it. */
export const recordDeath = async (work: Work, before: PatientRow, diedOn: string | null) => {
  if (diedOn === before.diedOn) {
    return;
  }
  const {id, clinicId} = before;
  await lockPatientRows(clinicScope(work, clinicId), [id]);
  const patient = await updatePatient(work, before, {diedOn});
  const action = diedOn ? 'patient.deathRecorded' : 'patient.deathUndone';
  work.audit(action, {id, clinicId, patientId: id}, diedOn ?? undefined);
  await deathChanged.run(work, patient);
};

export const requireLiving = (patient: PatientRow) => {
  if (patient.diedOn) {
    throw new Refusal(409, 'patient_died');
  }
  return patient;
};

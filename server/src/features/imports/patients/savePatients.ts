import {inArray} from 'drizzle-orm';

import {applyAllergyChange} from '../../../../../contract/rules/patients/allergies';
import {type AccessScope, clinicScope} from '../../../shared/access/accessScope';
import type {Work} from '../../../shared/work/work';
import {insertPatients, type NewPatient} from '../../patients/insertPatients';
import {lockForDeath, recordDeath} from '../../patients/recordDeath';
import {type PatientRow, patients} from '../../patients/tables';
import {lockPatients, takeNumbers} from '../../patients/takeNumbers';
import {updatePatient} from '../../patients/updatePatient';
import type {Amendment} from './amendmentOf';
import {type ConditionsByPatient, saveConditions} from './saveConditions';

export type PatientChange =
  {newcomer: NewPatient & {id: string}; conditions?: string[]} | Amendment;

/** Keeps new registrations clear of the codes that an export brings along. */
export const reserveCodes = async (scope: AccessScope, lastNumber: number) => {
  const {number: next} = await lockPatients(scope);
  await takeNumbers(scope, {codes: Math.max(0, lastNumber - next + 1)});
};

/** An exported code that someone here already has becomes an old number. */
const withFreeCodes = async (scope: AccessScope, newcomers: NewPatient[]) => {
  const codes = newcomers.flatMap(({code}) => code ?? []);
  const holders = await scope.select(patients, inArray(patients.code, codes), {
    code: patients.code,
  });
  const taken = new Set(holders.map(({code}) => code));
  return newcomers.map(newcomer => {
    const {code, formerCodes = []} = newcomer;
    return code && taken.has(code)
      ? {...newcomer, code: undefined, formerCodes: [code, ...formerCodes]}
      : newcomer;
  });
};

const findKept = async (scope: AccessScope, id: string): Promise<PatientRow> => {
  const patient = await scope.find(patients, id);
  return patient.mergedIntoId ? findKept(scope, patient.mergedIntoId) : patient;
};

/** Returns the ID of the record that was amended, which a merge may have changed. */
const amend = async (
  work: Work,
  clinicId: string,
  {id, allergies, formerCodes, diedOn}: Amendment,
) => {
  const before = await findKept(clinicScope(work, clinicId), id);
  if (allergies.length + formerCodes.length === 0 && !diedOn) {
    return before.id;
  }
  const patient = await updatePatient(work, before, {
    ...applyAllergyChange(before, {add: allergies}),
    formerCodes: [...new Set([...before.formerCodes, ...formerCodes])],
  });
  const about = {id: patient.id, clinicId, patientId: patient.id};
  allergies.forEach(allergy => work.audit('allergy.added', about, allergy));
  if (formerCodes.length > 0) {
    work.audit('patient.edited', about);
  }
  if (diedOn && !patient.diedOn) {
    await recordDeath(work, patient, diedOn);
  }
  return patient.id;
};

export const savePatients = async (work: Work, clinicId: string, changes: PatientChange[]) => {
  const scope = clinicScope(work, clinicId);
  const hasDeath = changes.some(change => 'diedOn' in change);
  await (hasDeath ? lockForDeath(work, clinicId) : lockPatients(scope));
  const newcomers = [];
  const ofNewcomers: ConditionsByPatient = new Map();
  const ofRegistered: ConditionsByPatient = new Map();
  for (const change of changes) {
    const {conditions = []} = change;
    if ('newcomer' in change) {
      newcomers.push(change.newcomer);
      ofNewcomers.set(change.newcomer.id, conditions);
    } else {
      const id = await amend(work, clinicId, change);
      ofRegistered.set(id, [...(ofRegistered.get(id) ?? []), ...conditions]);
    }
  }
  await insertPatients(work, clinicId, await withFreeCodes(scope, newcomers));
  await saveConditions(work, clinicId, ofNewcomers, ofRegistered);
  return newcomers.length;
};

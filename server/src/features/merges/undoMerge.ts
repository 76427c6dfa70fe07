import {sql} from 'drizzle-orm';

import type {MergedFields} from '../../../../contract/rules/patients/mergeDetails';
import type {Owners} from '../../../../contract/schemas/merges';
import type {TeamCall} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {revokePatientLinks} from '../accounts/linking/revokePatientLinks';
import {rebuildMedicineList} from '../chart/medicineLists';
import {deathChanged, factsChanged, patientEdited} from '../patients/hooks';
import {lockPatientRows} from '../patients/lockPatientRows';
import type {PatientRow} from '../patients/tables';
import {updatePatient} from '../patients/updatePatient';
import {visits} from '../visits/tables';
import {findMerge} from './listMerges';
import {lockClinicForMerge} from './lockClinicForMerge';
import {moveRecords} from './moveRecords';
import {planUndo} from './planUndo';
import {patientMerges} from './tables';
import {separateTwins} from './twins';

const restorePatient = async (call: TeamCall, row: PatientRow, fields: MergedFields) => {
  // The earlier date counts too, since an imported one has no visit behind it.
  const lastVisitDate = sql`greatest(${fields.lastVisitDate}::date, (
    select max(date) from ${visits}
    where patient_id = patients.id and clinic_id = patients.clinic_id and status = 'done'))`;
  const patient = await updatePatient(call, row, {...fields, mergedIntoId: null, lastVisitDate});
  await deathChanged.run(call, patient);
  await patientEdited.run(call, patient);
  await rebuildMedicineList(call, patient);
  await factsChanged.run(call, patient);
  return patient;
};

export const undoMerge = async (call: TeamCall, id: string, owners: Owners) => {
  await lockClinicForMerge(call);
  const merge = await findMerge(call, id);
  if (merge.undoneAt) {
    return merge;
  }
  const bothIds = [merge.keptId, merge.duplicateId];
  await lockPatientRows(call.scope, bothIds);
  const {kept, records, details, additions} = await planUndo(call, merge, owners);
  const possibleOwners = new Map(additions.map(each => [each.id, each.possibleOwners]));
  if (Object.entries(owners).some(([key, owner]) => !possibleOwners.get(key)?.includes(owner))) {
    throw new Refusal(400, 'merge_owner_invalid', {field: 'owners'});
  }

  await revokePatientLinks(call, bothIds);
  const goingBack = records.filter(({owner}) => owner === 'duplicate').map(record => record.id);
  await moveRecords(call, kept, merge.duplicate, goingBack);
  await separateTwins(call, merge, records);
  await restorePatient(call, kept, details.kept);
  const duplicate = await restorePatient(call, merge.duplicate, details.duplicate);
  await call.scope.update(patientMerges, id, {undoneAt: call.at});

  const detail = `${duplicate.code} → ${kept.code}`;
  bothIds.forEach(patientId => call.audit('patient.unmerged', {id: patientId, patientId}, detail));
  return {...merge, duplicate, undoneAt: call.at};
};

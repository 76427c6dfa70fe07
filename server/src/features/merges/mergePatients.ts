import {chooseDetails, mergeDetails} from '../../../../contract/rules/patients/mergeDetails';
import type {MergeInput} from '../../../../contract/schemas/merges';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {revokePatientLinks} from '../accounts/linking/revokePatientLinks';
import {rebuildMedicineList} from '../chart/medicineLists';
import {findPatient} from '../patients/findPatient';
import {deathChanged, factsChanged, patientEdited} from '../patients/hooks';
import {lockPatientRows} from '../patients/lockPatientRows';
import {updatePatient} from '../patients/updatePatient';
import {removeDuplicateEntries} from '../queue/removeDuplicateEntries';
import {listRecords} from './listRecords';
import {lockClinicForMerge} from './lockClinicForMerge';
import {moveRecords} from './moveRecords';
import {mergedFieldsOf} from './separateDetails';
import {patientMerges} from './tables';
import {joinTwins} from './twins';

export const mergePatients = async (call: TeamCall, {keptId, duplicateId, details}: MergeInput) => {
  await lockClinicForMerge(call);
  const kept = await findPatient(call, keptId);
  const duplicate = await findPatient(call, duplicateId);
  if (kept.id === duplicate.id) {
    throw new Refusal(409, 'merge_same_record', {field: 'duplicateId'});
  }
  const bothIds = [kept.id, duplicate.id];
  await lockPatientRows(call.scope, bothIds);
  await revokePatientLinks(call, bothIds);
  await removeDuplicateEntries(call, bothIds);

  const keptBefore = mergedFieldsOf(kept);
  const keptRecordIds = (await listRecords(call, kept.id)).map(({id}) => id);
  const moved = await moveRecords(call, duplicate, kept);
  const merge = foundOrDenied(
    await call.scope
      .insert(patientMerges, {
        keptId: kept.id,
        duplicateId: duplicate.id,
        moved,
        keptRecordIds,
        keptBefore,
        details: chooseDetails(kept, duplicate, details),
        mergedAt: call.at,
      })
      .returning(),
  );
  const closed = await updatePatient(call, duplicate, {mergedIntoId: kept.id});
  const patient = await updatePatient(call, kept, mergeDetails(keptBefore, duplicate, details));
  await deathChanged.run(call, patient);
  await joinTwins(call, merge);
  await patientEdited.run(call, patient);
  await rebuildMedicineList(call, patient);
  await factsChanged.run(call, patient);

  const detail = `${duplicate.code} → ${kept.code}`;
  bothIds.forEach(id => call.audit('patient.merged', {id, patientId: id}, detail));
  return {...merge, duplicate: closed};
};

import {sql} from 'drizzle-orm';

import type {MergeInput} from '../../../../contract/schemas/patients';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {revokePatientLinks} from '../accounts/linking/revokePatientLinks';
import {findPatient} from '../patients/findPatient';
import {factsChanged} from '../patients/hooks';
import {patients} from '../patients/tables';
import {updatePatient} from '../patients/updatePatient';
import {removeDuplicateEntries} from '../queue/removeDuplicateEntries';
import {combineDetails, detailsOf} from './mergedDetails';
import {lockClinicForMerge, lockPatientRows} from './mergeLocks';
import {moveRecords} from './moveRecords';
import {patientMerges} from './tables';

export const mergePatients = async (call: TeamCall, {keptId, duplicateId}: MergeInput) => {
  await lockClinicForMerge(call);
  const kept = await findPatient(call, keptId);
  const duplicate = await findPatient(call, duplicateId);
  if (kept.id === duplicate.id) {
    throw new Refusal(409, 'merge_same_record', {field: 'duplicateId'});
  }
  const bothIds = [kept.id, duplicate.id];
  await lockPatientRows(call, bothIds);

  await revokePatientLinks(call, bothIds);
  await removeDuplicateEntries(call, bothIds);
  const moved = await moveRecords(call, duplicate, kept);
  const merged = await updatePatient(call, duplicate, {mergedIntoId: kept.id});
  await updatePatient(call, kept, {
    ...combineDetails(kept, duplicate),
    lastVisitDate: sql`greatest(${patients.lastVisitDate}, ${duplicate.lastVisitDate})`,
  });
  await factsChanged.run(call, kept);

  const detail = `${duplicate.code} → ${kept.code}`;
  bothIds.forEach(id => call.audit('patient.merged', {id, patientId: id}, detail));
  const merge = foundOrDenied(
    await call.scope
      .insert(patientMerges, {
        keptId: kept.id,
        duplicateId: duplicate.id,
        moved,
        keptBefore: detailsOf(kept),
        mergedAt: call.at,
      })
      .returning(),
  );
  return {...merge, duplicate: merged};
};

import {eq, inArray, sql} from 'drizzle-orm';

import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {revokePatientLinks} from '../accounts/linking/revokePatientLinks';
import {findPatient} from '../patients/findPatient';
import {factsChanged} from '../patients/hooks';
import {updatePatient} from '../patients/updatePatient';
import {waitEntries} from '../queue/tables';
import {visits} from '../visits/tables';
import {listMerges, selectMerges} from './listMerges';
import {separateDetails} from './mergedDetails';
import {lockClinicForMerge, lockPatientRows} from './mergeLocks';
import {moveRecords} from './moveRecords';
import {patientMerges} from './tables';

const lastVisitDate = sql`(
  select max(date) from ${visits}
  where patient_id = patients.id and clinic_id = patients.clinic_id and status = 'done')`;

/** Adds the visits that moved wait entries have opened since the merge. */
const withVisitsOpenedSince = async ({scope}: TeamCall, moved: Record<string, string[]>) => {
  const opened = await scope.select(waitEntries, inArray(waitEntries.id, moved.wait_entries ?? []));
  return {
    ...moved,
    visits: [...(moved.visits ?? []), ...opened.flatMap(({visitId}) => visitId ?? [])],
  };
};

/** Merges are undone newest first. Other visits made since stay with the kept record. */
export const undoMerge = async (call: TeamCall, id: string) => {
  await lockClinicForMerge(call);
  const merge = foundOrDenied(await selectMerges(call, eq(patientMerges.id, id)));
  if (merge.undoneAt) {
    return merge;
  }
  const {items} = await listMerges(call, merge.keptId);
  if (items[0]?.id !== id) {
    throw new Refusal(409, 'merge_overtaken');
  }
  const kept = await findPatient(call, merge.keptId);
  const bothIds = [kept.id, merge.duplicateId];
  const details = separateDetails(kept, merge.keptBefore, merge.duplicate);

  await lockPatientRows(call, bothIds);
  await revokePatientLinks(call, bothIds);
  await moveRecords(call, kept, merge.duplicate, await withVisitsOpenedSince(call, merge.moved));
  await updatePatient(call, kept, {...details.kept, lastVisitDate});
  const duplicate = await updatePatient(call, merge.duplicate, {
    ...details.duplicate,
    mergedIntoId: null,
    lastVisitDate,
  });
  await call.scope.update(patientMerges, id, {undoneAt: call.at});
  await factsChanged.run(call, kept);
  await factsChanged.run(call, duplicate);

  const detail = `${duplicate.code} → ${kept.code}`;
  bothIds.forEach(patientId => call.audit('patient.unmerged', {id: patientId, patientId}, detail));
  return {...merge, duplicate, undoneAt: call.at};
};

import {MERGE_SIDES} from '../../../../contract/rules/patients/mergeDetails';
import {READ_SUBJECTS} from '../../../../contract/schemas/auditActions';
import type {Addition, Owners} from '../../../../contract/schemas/merges';
import {auditRead} from '../../shared/audit/auditRead';
import type {TeamCall} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {findPatient} from '../patients/findPatient';
import {type AssignedRecord, assignRecords} from './assignRecords';
import {findMerge, listMerges} from './listMerges';
import {listRecords} from './listRecords';
import {separateDetails} from './separateDetails';

const toAdditions = (records: AssignedRecord[]): Addition[] => {
  const added = records.flatMap(({kind: {auditSubject: type}, ...record}) =>
    type && record.additionId ? {...record, type} : [],
  );
  return added
    .filter(({id, additionId}) => id === additionId)
    .map(record => ({
      ...record,
      includes: added.filter(other => other.additionId === record.id && other !== record),
      possibleOwners: record.hasParent ? [record.owner] : [...MERGE_SIDES],
    }));
};

/** What an undo would give to each patient. Merges are undone newest first. */
export const planUndo = async (
  call: TeamCall,
  merge: Awaited<ReturnType<typeof findMerge>>,
  owners: Owners = {},
) => {
  const {items} = await listMerges(call, merge.keptId);
  if (items[0]?.id !== merge.id) {
    throw new Refusal(409, 'merge_overtaken');
  }
  const kept = await findPatient(call, merge.keptId);
  const records = assignRecords(await listRecords(call, kept.id), merge, owners);
  const details = separateDetails(kept, merge.duplicate, merge, owners);
  return {kept, records, details, additions: [...toAdditions(records), ...details.additions]};
};

export const listAdditions = async (call: TeamCall, id: string) => {
  const merge = await findMerge(call, id);
  if (merge.undoneAt) {
    return {items: [], nextCursor: null};
  }
  const {kept, records, additions} = await planUndo(call, merge);
  const keys = {clinicId: kept.clinicId, patientId: kept.id};
  for (const subject of READ_SUBJECTS) {
    const listed = records.filter(
      ({kind, additionId}) => additionId && kind.auditSubject === subject,
    );
    auditRead(
      call,
      subject,
      subject === 'patient' ? [kept] : listed.map(record => ({id: record.id, ...keys})),
    );
  }
  return {items: additions, nextCursor: null};
};

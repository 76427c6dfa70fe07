import {toTeam} from '../../shared/events/audiences';
import type {TeamCall} from '../../shared/http/call';
import type {RecordKind} from '../../shared/records/recordKind';
import {reversibly} from '../../shared/records/reversibleChanges';
import {listRecords, type PatientRecord} from './listRecords';
import type {MergeRow} from './tables';

const rowsOf = (records: PatientRecord[], kind: RecordKind) =>
  records.filter(record => record.kind === kind).map(({id, row}) => ({...row, id}));

const announce = (call: TeamCall, {event}: RecordKind, id: string) =>
  event && call.emit(event, id, toTeam(call.actor.clinicId));

/** Where both patients had the same record, such as a follow-up, one of the two is closed. */
export const joinTwins = async (call: TeamCall, merge: MergeRow) => {
  const records = await listRecords(call, merge.keptId);
  for (const kind of call.services.recordKinds) {
    const rows = rowsOf(records, kind);
    const unjoined = new Set(rows.filter(({id}) => !merge.keptRecordIds.includes(id)));
    const {update} = reversibly(call.scope, kind.table, merge.id);
    for (const kept of rows.filter(row => !unjoined.has(row))) {
      for (const duplicate of unjoined) {
        const changes = kind.merge?.joinTwins?.(kept, duplicate);
        if (changes) {
          await update(kept, changes.kept);
          await update(duplicate, changes.duplicate);
          announce(call, kind, kept.id);
          unjoined.delete(duplicate);
          break;
        }
      }
    }
  }
};

export const separateTwins = async (call: TeamCall, merge: MergeRow, records: PatientRecord[]) => {
  for (const kind of call.services.recordKinds.filter(each => each.merge?.joinTwins)) {
    const reverted = await reversibly(call.scope, kind.table, merge.id).revert(
      rowsOf(records, kind),
    );
    reverted.forEach(({id}) => announce(call, kind, id));
  }
};

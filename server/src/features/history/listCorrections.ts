import type {TeamCall} from '../../shared/http/call';
import type {RecordKind, RecordTable} from '../../shared/records/recordKind';
import {readHistory} from './readHistory';

/** Each change to `fields` comes with the whole record as it was, since half a blood pressure says little. */
export const listCorrections = async <
  Table extends RecordTable & {$inferSelect: {patientId: string}},
>(
  call: TeamCall,
  kind: RecordKind<Table>,
  id: string,
  fields: readonly string[],
) => {
  let record = await call.scope.find(kind, id);
  const changes = await readHistory(call, kind, {patientId: record.patientId, recordId: id});
  const items = changes
    .filter(({before}) => fields.some(field => field in before))
    .map(change => {
      record = {...record, ...change.before};
      return {...change, before: record};
    });
  return {items, nextCursor: null};
};

import {inArray, sql} from 'drizzle-orm';

import {moveBefore} from '../../../../contract/rules/queue/moves';
import type {ClinicCall} from '../../shared/http/call';
import {announceEntry} from './announceEntry';
import type {EntryRow} from './entries';
import {conflictWith} from './presentEntry';
import {waitEntries} from './tables';

export const reorderEntry = async (
  call: ClinicCall,
  entry: EntryRow,
  queue: EntryRow[],
  beforeId: string | null,
) => {
  const waiting = queue.filter(other => other.status === 'waiting');
  const moved = moveBefore(waiting, entry.id, beforeId)?.filter(
    ({id}, index) => id !== waiting[index]?.id,
  );
  if (!moved) {
    throw await conflictWith(call, 'entry_moved', entry);
  }
  const keys = Object.fromEntries(moved.map(({id, orderKey}) => [id, orderKey]));
  await call.scope.update(waitEntries, inArray(waitEntries.id, Object.keys(keys)), {
    orderKey: sql`(${JSON.stringify(keys)}::jsonb -> ${waitEntries.id}::text)::float8`,
  });
  announceEntry(call, entry, 'reordered');
  return entry;
};

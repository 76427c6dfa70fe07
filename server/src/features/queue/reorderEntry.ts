import {inArray, sql} from 'drizzle-orm';

import {moveBefore} from '../../../../contract/rules/queue/moves';
import type {AccessScope} from '../../shared/access/accessScope';
import type {ClinicCall} from '../../shared/http/call';
import {announceEntry} from './announceEntry';
import type {EntryRow} from './entries';
import {conflictWith} from './presentEntry';
import {waitEntries} from './tables';

/** False if either entry is no longer waiting. */
export const saveOrder = async (
  scope: AccessScope,
  queue: EntryRow[],
  entryId: string,
  beforeId: string | null,
) => {
  const waiting = queue.filter(other => other.status === 'waiting');
  const moved = moveBefore(waiting, entryId, beforeId)?.filter(
    ({id}, index) => id !== waiting[index]?.id,
  );
  if (!moved) {
    return false;
  }
  const keys = Object.fromEntries(moved.map(({id, orderKey}) => [id, orderKey]));
  await scope.update(waitEntries, inArray(waitEntries.id, Object.keys(keys)), {
    orderKey: sql`(${JSON.stringify(keys)}::jsonb -> ${waitEntries.id}::text)::float8`,
  });
  return true;
};

export const reorderEntry = async (
  call: ClinicCall,
  entry: EntryRow,
  queue: EntryRow[],
  beforeId: string | null,
) => {
  if (!(await saveOrder(call.scope, queue, entry.id, beforeId))) {
    throw await conflictWith(call, 'entry_moved', entry);
  }
  announceEntry(call, entry, 'reordered');
  return entry;
};

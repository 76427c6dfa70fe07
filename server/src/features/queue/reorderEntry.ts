import {sql} from 'drizzle-orm';

import {moveBefore} from '../../../../contract/rules/queue/moves';
import {given, preparedSql} from '../../shared/database/prepared';
import {announce} from './announce';
import type {EntryRow, QueueCall} from './entries';
import {conflictWith} from './presentEntry';
import {waitEntries} from './tables';

const saveOrder = preparedSql(sql`
  update ${waitEntries}
  set order_key = (${given('keys')}::float8[])[array_position(${given('ids')}::uuid[], id)]
  where id = any (${given('ids')}::uuid[])`);

export const reorderEntry = async (
  call: QueueCall,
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
  await saveOrder(call.db, {
    ids: moved.map(({id}) => id),
    keys: moved.map(({orderKey}) => orderKey),
  });
  announce(call, entry);
  return entry;
};

import {eq} from 'drizzle-orm';
import type {PgUpdateSetSource} from 'drizzle-orm/pg-core';

import {foundOrDenied} from '../../shared/refusals/Refusal';
import {announceEntry} from './announceEntry';
import type {EntryRow, QueueCall} from './entries';
import {waitEntries} from './tables';

export const saveEntry = async (
  call: QueueCall,
  entry: EntryRow,
  changes: PgUpdateSetSource<typeof waitEntries>,
) => {
  announceEntry(call, entry);
  return foundOrDenied(
    await call.scope.update(waitEntries, eq(waitEntries.id, entry.id), changes).returning(),
  );
};

export const closeEntry = (
  call: QueueCall,
  entry: EntryRow,
  status: 'done' | 'no_show' | 'removed',
) => saveEntry(call, entry, {status, closedAt: call.at});

import type {PgUpdateSetSource} from 'drizzle-orm/pg-core';

import type {ClinicCall} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {announceEntry} from './announceEntry';
import type {EntryRow} from './entries';
import {waitEntries} from './tables';

export const saveEntry = async (
  call: ClinicCall,
  entry: EntryRow,
  changes: PgUpdateSetSource<typeof waitEntries>,
) => {
  announceEntry(call, entry);
  return foundOrDenied(await call.scope.update(waitEntries, entry.id, changes).returning());
};

export const closeEntry = (
  call: ClinicCall,
  entry: EntryRow,
  status: 'done' | 'no_show' | 'removed',
) => saveEntry(call, entry, {status, closedAt: call.at});

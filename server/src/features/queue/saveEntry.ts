import type {PgUpdateSetSource} from 'drizzle-orm/pg-core';

import type {WaitStatus} from '../../../../contract/schemas/queue';
import type {ClinicCall} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {announceEntry, type EntryVerb} from './announceEntry';
import {type EntryRow, hasDayClosed, statusAfterClose} from './entries';
import {entryMoved, entryStatusChanged} from './hooks';
import {waitEntries} from './tables';

type Changes = PgUpdateSetSource<typeof waitEntries> & {status?: WaitStatus};

const CLOSED_STATUSES = {
  finished: 'done',
  missed: 'no_show',
  removed: 'removed',
  transferred: 'removed',
} as const;

/** A move that arrives after its day has closed is recorded, but puts nobody back in the queue. */
export const saveEntry = async (
  call: ClinicCall,
  entry: EntryRow,
  verb: EntryVerb,
  changes: Changes,
) => {
  const status =
    changes.status && hasDayClosed(call, entry) ? statusAfterClose(changes.status) : changes.status;
  announceEntry(call, entry, verb);
  await entryMoved.run(call, {entry, verb});
  const saved = foundOrDenied(
    await call.scope.update(waitEntries, entry.id, {...changes, status}).returning(),
  );
  if (saved.status !== entry.status) {
    await entryStatusChanged.run(call, {entries: [saved], before: entry.status});
  }
  return saved;
};

export const closeEntry = (
  call: ClinicCall,
  entry: EntryRow,
  verb: keyof typeof CLOSED_STATUSES,
  changes?: Changes,
) =>
  saveEntry(call, entry, verb, {...changes, status: CLOSED_STATUSES[verb], closedAt: call.doneAt});

import {eq} from 'drizzle-orm';
import type {PgUpdateSetSource} from 'drizzle-orm/pg-core';

import {foundOrDenied} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {announce} from './announce';
import type {EntryRow} from './entries';
import {waitEntries} from './tables';

export const saveEntry = async (
  work: Work,
  entry: EntryRow,
  changes: PgUpdateSetSource<typeof waitEntries>,
) => {
  announce(work, entry);
  return foundOrDenied(
    await work.db.update(waitEntries).set(changes).where(eq(waitEntries.id, entry.id)).returning(),
  );
};

export const closeEntry = (work: Work, entry: EntryRow, status: 'done' | 'no_show' | 'removed') =>
  saveEntry(work, entry, {status, closedAt: work.at});

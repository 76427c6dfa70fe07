import {and, eq, lt, not} from 'drizzle-orm';

import type {Sweep} from '../jobs/job';
import {IS_ORIGINAL_ROW} from './pendingMark';
import {pendingFiles} from './tables';

// All at once, so that a sick store delays the other sweeps by one time-out.
const ORPHANS_PER_SWEEP = 50;

/** Deletes the files of uploads that are known to have failed. Nothing else deletes from the store. */
export const clearOrphans: Sweep = async ({fileStore, unscopedDb: db, clock, logger}) => {
  if (!fileStore) {
    return;
  }
  const {isOrphan, expiresAt} = pendingFiles;
  const isOverdue = and(not(isOrphan), lt(expiresAt, clock().toISOString()));
  // This commits before any file goes, so that a server which wakes up late cannot claim one.
  await db.update(pendingFiles).set({isOrphan: true}).where(and(isOverdue, IS_ORIGINAL_ROW));
  const doubtful = await db
    .delete(pendingFiles)
    .where(and(isOverdue, not(IS_ORIGINAL_ROW)))
    .returning();
  doubtful.forEach(({fileId}) => logger.warn({fileId}, 'possible orphan kept'));

  const orphans = await db
    .select()
    .from(pendingFiles)
    .where(eq(isOrphan, true))
    .limit(ORPHANS_PER_SWEEP);
  const removals = await Promise.allSettled(
    orphans.map(async ({fileId}) => {
      await fileStore.remove(fileId);
      await db.delete(pendingFiles).where(eq(pendingFiles.fileId, fileId));
    }),
  );
  const failure = removals.find(removal => removal.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
};

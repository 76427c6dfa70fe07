import type {Services} from '../services';
import {defineHook} from '../work/hook';
import {runWork} from '../work/startWork';
import type {Work} from '../work/work';
import {IS_MARK_STALE, NEW_MARK} from './databaseMark';
import {databaseMarks} from './tables';

/** A backup brings back whatever has been revoked or used up since. Listeners end all of it. */
export const databaseRestored = defineHook<Work, void>();

/** Runs `databaseRestored` once after each restore, on whichever server gets here first. */
export const noticeRestore = (services: Services) =>
  runWork(services, async work => {
    // This needs the primary key, which a restore adds only after it has loaded every table.
    await work.unscopedDb
      .insert(databaseMarks)
      .values({mark: NEW_MARK})
      .onConflictDoNothing({target: databaseMarks.isOnlyRow});
    const [stale] = await work.unscopedDb
      .update(databaseMarks)
      .set({mark: NEW_MARK})
      .where(IS_MARK_STALE)
      .returning();
    if (stale) {
      services.logger.warn('database restored');
      await databaseRestored.run(work);
    }
  });

import {ne, sql} from 'drizzle-orm';

import {databaseMarks} from './tables';

const TIMELINE = sql`left(pg_walfile_name(pg_current_wal_lsn()), 8)`;

/** The timeline, table and transaction in which the row is being written. */
export const NEW_MARK = sql`
  concat_ws('/', ${TIMELINE}, 'database_marks'::regclass::oid, pg_current_xact_id()::xid)`;

/**
 * Loading a dump writes the row again, and recovering from an archive starts a new timeline.
 * A restart, a vacuum and an upgrade do neither.
 */
export const IS_MARK_STALE = ne(
  databaseMarks.mark,
  sql`concat_ws('/', ${TIMELINE}, tableoid, xmin)`,
);

/** True from a restore until a server has dealt with it. */
export const IS_RESTORED = sql`exists (select from ${databaseMarks} where ${IS_MARK_STALE})`;

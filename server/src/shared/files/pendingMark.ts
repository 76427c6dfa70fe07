import {eq, sql} from 'drizzle-orm';

import {pendingFiles} from './tables';

const POSTGRES_START = sql`extract(epoch from pg_postmaster_start_time())`;

/** The run of PostgreSQL and the transaction in which a pending row is being written. */
export const NEW_PENDING_MARK = sql`concat_ws('/', ${POSTGRES_START}, pg_current_xact_id()::xid)`;

/**
 * False for a row that may have come from a backup of any kind, a disk snapshot included. Such a
 * row does not show that its upload failed: a newer backup may hold the report.
 */
export const IS_ORIGINAL_ROW = eq(pendingFiles.mark, sql`concat_ws('/', ${POSTGRES_START}, xmin)`);

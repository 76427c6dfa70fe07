import {pgTable, text} from 'drizzle-orm/pg-core';

import {instant} from '../database/columns';

/** Says that a worker pool is still running the jobs that it has locked. See `leases.ts`. */
export const workerLeases = pgTable('worker_leases', {
  poolId: text().primaryKey(),
  renewedAt: instant().notNull(),
});

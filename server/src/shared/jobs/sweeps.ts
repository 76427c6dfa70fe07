import {sql} from 'drizzle-orm';
import type pg from 'pg';

import type {Services} from '../services';
import type {Sweep} from './job';

export const SWEEP_JOB = 'sweep';

/** A failed sweep does not stop the rest, and runs again in a minute. */
export const runSweeps = async (services: Services, sweeps: Sweep[]) => {
  for (const sweep of sweeps) {
    await sweep(services).catch(error =>
      services.logger.error({sweep: sweep.name, error}, 'sweep failed'),
    );
  }
};

/** Queues the next minute's sweep once the last has started. Its key makes it one for all servers. */
export const scheduleSweep = (pgPool: pg.Pool) =>
  pgPool.query(
    `select graphile_worker.add_job($1, job_key => $1, job_key_mode => 'preserve_run_at',
      run_at => date_trunc('minute', now()) + interval '1 minute', max_attempts => 1, priority => -1)
    where not exists (select from graphile_worker.jobs where key = $1 and attempts = 0)`,
    [SWEEP_JOB],
  );

/** A job that has used all its tries would be kept for ever, with its address and link. */
export const clearSpentJobs: Sweep = async ({unscopedDb}) => {
  await unscopedDb.execute(sql`select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`);
};

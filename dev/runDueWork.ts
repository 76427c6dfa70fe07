import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'drizzle-orm';

import {SWEEPS} from '../server/src/features/features';
import {runSweeps, SWEEP_JOB} from '../server/src/shared/jobs/sweeps';
import type {Services} from '../server/src/shared/services';

const POLL_MS = 10;
const MAX_WAIT_MS = 60_000;

/** Waits until the worker has run every job that is ready. */
export const waitForJobs = async ({unscopedDb}: Services) => {
  const deadline = Date.now() + MAX_WAIT_MS;
  const unfinished = sql`select from graphile_worker.jobs
    where locked_at is not null
      or (run_at <= now() and attempts < max_attempts and task_identifier <> ${SWEEP_JOB}) limit 1`;
  while ((await unscopedDb.execute(unfinished)).rowCount && Date.now() < deadline) {
    await sleep(POLL_MS);
  }
};

export const runDueWork = async (services: Services) => {
  await runSweeps(services, SWEEPS);
  await services.hub.closeExpired();
  // Retries wait by the database's clock, which cannot be moved, so they are brought forward.
  await services.unscopedDb.execute(sql`select from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where attempts between 1 and max_attempts - 1), run_at => now())`);
  await waitForJobs(services);
};

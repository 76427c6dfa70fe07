import {Logger, run, type Task} from 'graphile-worker';

import {createPool} from '../database/connect';
import type {Services} from '../services';
import type {Job, Sweep} from './job';

const CONCURRENCY = 4;

/** A failed sweep does not stop the rest, and runs again in a minute. */
export const runSweeps = async (services: Services, sweeps: Sweep[]) => {
  for (const sweep of sweeps) {
    await sweep(services).catch(error =>
      services.logger.error({sweep: sweep.name, error}, 'sweep failed'),
    );
  }
};

const toTask =
  (services: Services, job: Job<never>): Task =>
  async (payload, {job: {attempts}}) => {
    try {
      await job.run(services, payload as never, attempts);
    } catch (error) {
      services.logger.warn({job: job.name, attempts, error}, 'job failed');
      // The worker stores the message, and the original may name a recipient.
      throw new Error(`${job.name} failed`);
    }
  };

export const startWorker = async (
  services: Services,
  databaseUrl: string,
  jobs: Job<never>[],
  sweeps: Sweep[],
) => {
  // Its own pool, so that a busy server cannot starve its jobs.
  const pgPool = createPool({connectionString: databaseUrl, max: CONCURRENCY});
  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, _message, meta) => {
      if (level === 'error' && !meta?.job) {
        services.logger.warn({error: meta?.error}, 'job worker error');
      }
    }),
    crontab: '* * * * * sweep ?max=1&priority=-1',
    taskList: {
      ...Object.fromEntries(jobs.map(job => [job.name, toTask(services, job)])),
      sweep: () => runSweeps(services, sweeps),
    },
  });
  return {stop: () => runner.stop().then(() => pgPool.end())};
};

import {EventEmitter, once} from 'node:events';
import {Logger, runTaskList, type TaskList, type WorkerEvents} from 'graphile-worker';
import type pg from 'pg';

import type {Services} from '../services';

// New jobs are announced at once. Only retries and freed jobs wait for a poll.
const POLL_MS = 3000;

/**
 * One channel's workers. After a database fault they must be replaced: graphile-worker shuts a pool
 * down if it cannot record a job's end, and repeats the error of a failed first query for ever.
 */
export const startWorkerPool = (
  {logger}: Services,
  pgPool: pg.Pool,
  tasks: TaskList,
  concurrency: number,
) => {
  const events = new EventEmitter() as WorkerEvents;
  let hasFaulted = false;
  for (const fault of ['pool:fatalError', 'pool:listen:error', 'worker:getJob:error'] as const) {
    events.on(fault, () => (hasFaulted = true));
  }
  events.on('pool:fatalError', ({error}) => logger.warn({error}, 'job end not saved'));
  const gaveUp = once(events, 'pool:fatalError');

  const pool = runTaskList(
    {
      concurrency,
      events,
      pollInterval: POLL_MS,
      noHandleSignals: true,
      // Unbatched, nothing awaits the query that records a job's end, so its failure ends the process.
      preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
      logger: new Logger(() => (level, _message, meta) => {
        if (level === 'error' && meta?.error && !meta.job) {
          logger.warn({error: meta.error}, 'job worker error');
        }
      }),
    },
    tasks,
    pgPool,
  );

  return {
    hasFaulted: () => hasFaulted,
    // A failed shutdown is already logged, and that of a pool which gave up may never settle.
    stop: () => Promise.race([Promise.allSettled([pool.gracefulShutdown()]), gaveUp]),
  };
};

import {setTimeout as sleep} from 'node:timers/promises';
import type {Task} from 'graphile-worker';

import type {Services} from '../services';
import {createJobConnections} from './createJobConnections';
import {CHANNEL_SLOTS, type Job, type Sweep} from './job';
import {releaseAbandonedJobs, RENEW_EVERY_MS, renewLeases} from './leases';
import {startWorkerPool} from './startWorkerPool';
import {clearSpentJobs, runSweeps, scheduleSweep, SWEEP_JOB} from './sweeps';

// Longer than a provider is given to answer. Another server takes up whatever is left.
const STOP_WITHIN_MS = 20_000;

export const startWorker = (
  services: Services,
  databaseUrl: string,
  jobs: Job<never>[],
  sweeps: Sweep[],
) => {
  const pgPool = createJobConnections(databaseUrl);
  /** Each job in progress, and the pool that has locked it. */
  const running = new Map<Promise<void>, string>();

  const toTask =
    ({name, run}: Job<never>): Task =>
    async (payload, {job: {attempts, locked_by: poolId}}) => {
      const done = run(services, payload as never, attempts);
      running.set(done, poolId ?? '');
      try {
        await done;
      } catch (error) {
        services.logger.warn({job: name, attempts, error}, 'job failed');
        // The worker stores the message, and the original may name a recipient.
        throw new Error(`${name} failed`);
      } finally {
        running.delete(done);
      }
    };

  const sweep: Job<never> = {
    name: SWEEP_JOB,
    run: () => runSweeps(services, [...sweeps, clearSpentJobs]),
  };
  const channels = Object.entries(CHANNEL_SLOTS).map(([name, slots]) => {
    const own = [...jobs, sweep].filter(({channel = 'background'}) => channel === name);
    const tasks = Object.fromEntries(own.map(job => [job.name, toTask(job)]));
    const start = () => startWorkerPool(services, pgPool, tasks, slots);
    return {start, pool: start()};
  });

  let isStopped = false;
  let timer: NodeJS.Timeout;

  const supervise = async () => {
    try {
      if (running.size > 0) {
        await renewLeases(pgPool, [...running.values()]);
      }
      await releaseAbandonedJobs(pgPool);
      await scheduleSweep(pgPool);
      for (const channel of channels.filter(({pool}) => pool.hasFaulted() && !isStopped)) {
        channel.pool.stop();
        channel.pool = channel.start();
      }
    } catch (error) {
      services.logger.warn({error}, 'job worker error');
    }
    if (!isStopped) {
      timer = setTimeout(() => (supervising = supervise()), RENEW_EVERY_MS);
    }
  };
  let supervising = supervise();

  const drain = async () => {
    await Promise.all([supervising, ...channels.map(({pool}) => pool.stop())]);
    await Promise.allSettled(running.keys());
    await pgPool.end();
  };

  return {
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
      return Promise.race([drain(), sleep(STOP_WITHIN_MS, undefined, {ref: false})]);
    },
  };
};

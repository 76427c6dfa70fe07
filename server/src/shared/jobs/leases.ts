import type pg from 'pg';

export const RENEW_EVERY_MS = 3000;
// Short enough that an import is taken up again before it counts as stalled.
const LEASE_MS = 20_000;

/** A job's lock is its first lease, so only a pool with a slow job needs a row. */
export const renewLeases = (pgPool: pg.Pool, poolIds: string[]) =>
  pgPool.query(
    `insert into worker_leases (pool_id, renewed_at)
    select distinct locked_by, now() from graphile_worker.jobs
    where locked_by = any($1) and locked_at < now() - $2::interval
    on conflict (pool_id) do update set renewed_at = now()`,
    [poolIds, `${RENEW_EVERY_MS} ms`],
  );

/** Frees the jobs of a server that died or froze. graphile-worker itself would wait four hours. */
export const releaseAbandonedJobs = (pgPool: pg.Pool) =>
  pgPool.query(
    `with lapsed as (delete from worker_leases where renewed_at < now() - $1::interval)
    select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
    where locked_at < now() - $1::interval and locked_by not in (
      select pool_id from worker_leases where renewed_at >= now() - $1::interval)
    having count(*) > 0`,
    [`${LEASE_MS} ms`],
  );

import {randomUUID} from 'node:crypto';
import {expect, onTestFinished, test} from 'vitest';

import {releaseAbandonedJobs} from '../../../server/src/shared/jobs/leases';
import {startWorker} from '../../../server/src/shared/jobs/startWorker';
import {runWork} from '../../../server/src/shared/work/startWork';
import {openDatabaseProxy} from '../../support/openDatabaseProxy';
import {serverForFile} from '../../support/serverForFile';

// Vitest fails the run on an unhandled rejection, which is what would end a real server.

const {services, databaseUrl} = await serverForFile();
const query = async (text, ...values) => (await services.pool.query(text, values)).rows;
const jobsNamed = name =>
  query('select * from graphile_worker.jobs where task_identifier = $1', name);

/** A second worker, behind a proxy, with one kind of job. The test decides how each try ends. */
const openWorker = async (onFinished, state = {}) => {
  const proxy = Object.assign(await openDatabaseProxy(databaseUrl), state);
  const tries = [];
  const warnings = [];
  const job = {
    name: randomUUID(),
    channel: 'mail',
    run: () => new Promise((resolve, reject) => tries.push({resolve, reject})),
  };
  const others = ['codes', 'texts'].map(channel => ({...job, name: randomUUID(), channel}));
  const logger = {warn: (_fields, message) => warnings.push(message)};
  const worker = startWorker({...services, logger}, proxy.url, [job, ...others], []);
  let stopping;
  const stop = () => (stopping ??= worker.stop());
  onFinished(() => stop().then(proxy.close));
  return {
    proxy,
    tries,
    warnings,
    stop,
    enqueue: () => runWork(services, async work => work.enqueue(job, {})),
    stored: () => jobsNamed(job.name),
    ageLocks: async () =>
      query(
        "update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute' where id = any($1)",
        (await jobsNamed(job.name)).map(({id}) => id),
      ),
  };
};

test.concurrent.for([
  ['down', {isDown: true}],
  ['frozen', {freezeAt: /./}],
])(
  'jobs that end while PostgreSQL is %s are run again once it is back',
  async ([, outage], own) => {
    const {proxy, tries, warnings, enqueue, stored, ageLocks} = await openWorker(
      own.onTestFinished,
    );
    await Promise.all([enqueue(), enqueue()]);
    await own.expect.poll(() => tries).toHaveLength(2);

    Object.assign(proxy, outage).cut();
    await own.expect.poll(() => warnings).toContain('job worker error');
    tries[0].resolve();
    tries[1].reject(new Error('refused'));
    await own.expect
      .poll(() => warnings.filter(each => each === 'job end not saved'))
      .toHaveLength(2);

    Object.assign(proxy, {isDown: false, freezeAt: null}).cut();
    await ageLocks();
    await own.expect.poll(() => tries).toHaveLength(4);
    tries.forEach(({resolve}) => resolve());
    await own.expect.poll(stored).toEqual([]);
  },
);

test('a worker whose first query failed still works, keeps a slow job, and records its end before stopping', async () => {
  const {proxy, tries, warnings, enqueue, stored, ageLocks, stop} = await openWorker(
    onTestFinished,
    {isDown: true},
  );
  await expect.poll(() => warnings.length).toBeGreaterThan(8);
  proxy.isDown = false;
  await enqueue();
  await expect.poll(() => tries).toHaveLength(1);

  const [{locked_by: poolId}] = await stored();
  await expect
    .poll(() => query('select from worker_leases where pool_id = $1', poolId))
    .toHaveLength(1);
  await ageLocks();
  await releaseAbandonedJobs(services.pool);
  expect(await stored()).toMatchObject([{locked_by: poolId, attempts: 1}]);

  const stopped = stop();
  tries[0].resolve();
  await stopped;
  expect(await stored()).toEqual([]);
});

test('a worker can stop while its LISTEN is unanswered and then cut', async () => {
  const {proxy, stop} = await openWorker(onTestFinished, {freezeAt: /LISTEN/});
  await expect.poll(() => proxy.frozenCount).toBe(4);
  const stopped = stop();
  proxy.cut();
  await expect(stopped).resolves.toBeUndefined();
});

test('a sweep is always waiting, and clears the jobs that have used all their tries', async () => {
  const waiting = async () => (await jobsNamed('sweep')).filter(({attempts}) => attempts === 0);
  await query("select graphile_worker.add_job('spent')");
  await query(`select graphile_worker.permanently_fail_jobs(
    array(select id from graphile_worker.jobs where task_identifier = 'spent'))`);
  await expect.poll(waiting).toHaveLength(1);
  const [{id}] = await waiting();
  await query('select graphile_worker.reschedule_jobs($1, run_at => now())', [id]);
  await expect.poll(() => jobsNamed('spent')).toEqual([]);
  await expect.poll(waiting).toHaveLength(1);
});

import {expect, test, vi} from 'vitest';

import {inChildProcess} from '../../../server/src/shared/processes/inChildProcess';

const sampleTask = ({signal, ...options} = {}) =>
  inChildProcess(import.meta.url, 'sampleTask', {
    timeoutMs: 60_000,
    killedError: () => new Error('killed'),
    ...options,
  }).bind(null, {tenant: 'server', signal});

test('each call gets a new process, which is then ended', async () => {
  const run = sampleTask();
  const [first, second] = await Promise.all([run('pid'), run('pid')]);

  expect(second).not.toBe(first);
  await vi.waitFor(() => expect(() => process.kill(second, 0)).toThrow('ESRCH'), 30_000);
});

test('a reused process calls back, outlives refusals and errors, and is replaced if it ends', async () => {
  const run = sampleTask({isReused: true});
  const pid = await run('pid');

  expect(await run('callBack', {double: async number => number * 2})).toBe(12);
  await expect(run('refuse')).rejects.toMatchObject({
    status: 413,
    body: {code: 'image_too_large', field: 'file', values: {limit: 5}},
  });
  await expect(run('fail')).rejects.toThrow(SyntaxError);
  expect(await run('pid')).toBe(pid);

  await expect(run('exit')).rejects.toThrow('sampleTask ended with 3');
  expect(await run('pid')).not.toBe(pid);
});

test('a process that runs out of time is killed', async () => {
  await expect(sampleTask({timeoutMs: 200})('hang')).rejects.toThrow('killed');
});

test('a process that outgrows its memory is killed, though its main thread is busy', async () => {
  await expect(sampleTask({timeoutMs: 120_000})('swell')).rejects.toThrow('killed');
});

test('a process whose caller has gone is killed', async () => {
  const caller = new AbortController();
  const run = sampleTask({signal: caller.signal});
  await expect(run('callBack', {double: () => caller.abort()})).rejects.toThrow('killed');
});

test("one clinic's calls never keep another's waiting", async () => {
  const run = inChildProcess(import.meta.url, 'sampleTask', {timeoutMs: 60_000, isReused: true});
  const double = async number => (await other) && number * 2;
  const hogging = [1, 2, 3].map(() => run({tenant: 'clinic:a'}, 'callBack', {double}));
  const other = run({tenant: 'clinic:b'}, 'pid');
  expect(await Promise.all(hogging)).toEqual([12, 12, 12]);
});

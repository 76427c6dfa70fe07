import {afterEach, beforeEach, expect, test, vi} from 'vitest';

import {createFairShare} from '../../server/src/shared/fairness/fairShare';
import {createPacer} from '../../server/src/shared/fairness/pacer';

beforeEach(() => {
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'performance']});
});
afterEach(() => {
  vi.useRealTimers();
});

const takeAll = (share, claim) => {
  const release = share.tryTake(claim);
  return release ? [release, ...takeAll(share, claim)] : [];
};

test.each([
  [{capacity: 16}, 1, [8, 4, 2, 1, 1]],
  [{capacity: 2}, 1, [1, 1, 0, 0, 0]],
  [{capacity: 200}, 50, [2, 1, 1, 0, 0]],
  [{capacity: 100, limitOf: () => 3}, 1, [3, 3, 3, 3, 3]],
])('greedy tenants leave some for the next (%#)', (options, weight, counts) => {
  const share = createFairShare(options);
  expect([...'abcde'].map(tenant => takeAll(share, {tenant, weight}).length)).toEqual(counts);
});

test('tenants who wait take turns', async () => {
  const share = createFairShare({capacity: 1});
  let order = '';
  await Promise.all([...'aaaabbc'].map(tenant => share.run({tenant}, () => (order += tenant))));
  expect(order).toBe('aabcaba');
});

test('a full queue, a long wait and a caller who has left are refused, and use nothing up', async () => {
  const share = createFairShare({capacity: 1, maxWaiting: 2});
  const caller = new AbortController();
  const ask = signal => share.run({tenant: 'a', signal}, () => 200).catch(({status}) => status);
  const release = share.tryTake({tenant: 'a'});
  const [leaving, waiting] = [ask(caller.signal), ask()];

  expect(await ask()).toBe(503);
  caller.abort();
  expect(await leaving).toBe(503);
  vi.runAllTimers();
  expect(await waiting).toBe(503);

  release();
  release();
  await expect(share.run({tenant: 'a'}, () => JSON.parse('{'))).rejects.toThrow(SyntaxError);
  expect(['a', 'b'].flatMap(tenant => takeAll(share, {tenant}))).toHaveLength(1);
});

/** Sends requests all at once. The list fills with their statuses. */
const flood = (pacer, tenant, length) => {
  const statuses = [];
  for (let sent = 0; sent < length; sent++) {
    pacer.run(tenant, async () => statuses.push(200)).catch(({status}) => statuses.push(status));
  }
  return statuses;
};

test('a flood is paced only while another clinic is working, and refused when too far behind', async () => {
  const pacer = createPacer();
  flood(pacer, 'centre:lab', 1);
  expect(flood(pacer, 'clinic:a', 1000)).toHaveLength(1000);

  flood(pacer, 'clinic:b', 1);
  const paced = flood(pacer, 'clinic:a', 502);
  await vi.advanceTimersByTimeAsync(1000);
  expect(paced).toEqual([503, ...Array(50).fill(200)]);
  expect(flood(pacer, 'clinic:b', 200)).toHaveLength(200);

  await vi.advanceTimersByTimeAsync(60_000);
  expect(flood(pacer, 'clinic:a', 1000)).toHaveLength(1000);
});

test('requests sent one at a time wait only after a thousand, or after large replies', async () => {
  const pacer = createPacer();
  flood(pacer, 'clinic:b', 1);
  for (let sent = 0; sent < 1000; sent++) {
    await pacer.run('clinic:a', async () => pacer.countReply('clinic:a', 50_000));
  }
  pacer.countReply('clinic:c', 30e6);
  const next = ['clinic:a', 'clinic:c'].map(tenant => flood(pacer, tenant, 1));
  expect(next).toEqual([[], []]);
  await vi.advanceTimersByTimeAsync(5);
  expect(next).toEqual([[200], []]);
});

test("an event for very many streams goes in slices, and holds up only its own clinic's work", async () => {
  const pacer = createPacer();
  flood(pacer, 'clinic:b', 1);
  const streams = ['clinic:a', 'centre:lab'].flatMap(tenant =>
    Array.from({length: 3000}, () => ({tenant})),
  );
  const reached = [];
  pacer.fanOut(streams, slice => reached.push(...slice));
  expect(reached).toEqual([...streams.slice(0, 50), ...streams.slice(3000, 3050)]);
  const [own, ...others] = ['clinic:a', 'clinic:b', 'centre:lab'].map(tenant =>
    flood(pacer, tenant, 1),
  );
  expect([own, ...others]).toEqual([[], [200], [200]]);

  await vi.runAllTimersAsync();
  expect([reached.length, new Set(reached).size, own]).toEqual([6000, 6000, [200]]);
});

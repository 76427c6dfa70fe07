import {afterEach, beforeEach, expect, test, vi} from 'vitest';

import {createFairShare} from '../../server/src/shared/fairness/fairShare';
import {watchForFloods} from '../../server/src/shared/fairness/watchForFloods';

beforeEach(() => {
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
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

test('a clinic counts as flooding only while it goes on, and another clinic is working', () => {
  const {countTurn, isFlooding} = watchForFloods(() => {});
  const flood = Array(500).fill('clinic:a');
  const floodingAfter = turns => {
    turns.forEach(countTurn);
    vi.runOnlyPendingTimers();
    return ['clinic:a', 'clinic:b'].filter(isFlooding);
  };
  expect(floodingAfter([...flood, 'server'])).toEqual([]);
  expect(floodingAfter([...flood, 'clinic:b'])).toEqual(['clinic:a']);
  expect(floodingAfter([...flood.slice(0, 50), 'clinic:b'])).toEqual(['clinic:a']);
  expect(floodingAfter([])).toEqual([]);
});

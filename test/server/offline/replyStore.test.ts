import {afterEach, beforeEach, expect, test, vi} from 'vitest';

import {createReplyStore} from '../../../src/features/cache/createReplyStore';
import {pause} from '../../../src/features/clock/pause';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const readWithSlowDisk = http => {
  const cache = {
    read: () => pause(10_000).then(() => [{data: 'saved'}]),
    writeSoon: vi.fn(),
    remove: vi.fn(),
  };
  const settled = vi.fn();
  createReplyStore({http, whenChecked: vi.fn()}, cache)
    .read({path: '/queue'}, {isSaved: true, isShown: false, isOnline: true})
    .then(settled, settled);
  return {cache, settled};
};

test('a slow disk does not hold back the answer from the server', async () => {
  const {settled} = readWithSlowDisk(async () => ({status: 200, data: 'fresh'}));
  await vi.advanceTimersByTimeAsync(500);
  expect(settled).toHaveBeenCalledWith({data: 'fresh', isFromDevice: false});
});

test('offline, the saved copy is waited for however slow the disk is', async () => {
  const {settled} = readWithSlowDisk(() => Promise.reject({status: null, code: 'offline'}));
  await vi.advanceTimersByTimeAsync(10_000);
  expect(settled).toHaveBeenCalledWith({data: 'saved', isFromDevice: true});
});

test('a refusal removes the saved copy, even one that has not been read yet', async () => {
  const {cache, settled} = readWithSlowDisk(() => Promise.reject({status: 403}));
  await vi.advanceTimersByTimeAsync(10_000);
  expect(settled).toHaveBeenCalledWith({status: 403});
  expect(cache.remove).toHaveBeenCalledWith(['reply/queue']);
});

test.each([
  ['a poll', 'Report', 'saved'],
  ["another patient's change", {type: 'Report', id: 'other'}, 'saved'],
  ["its own patient's change", {type: 'Report', id: 'asha'}, 'fresh'],
])('a saved copy is shown first unless it is known to be stale: %s', async (_cause, tag, data) => {
  const cache = {read: async () => [{data: 'saved'}], writeSoon: vi.fn()};
  const replies = createReplyStore(
    {http: () => pause(300).then(() => ({status: 200, data: 'fresh'})), whenChecked: vi.fn()},
    cache,
  );
  replies.markStale([tag]);
  const shown = replies.read(
    {path: '/reports'},
    {tags: [{type: 'Report', id: 'asha'}], isSaved: true, isOnline: true},
  );
  await vi.advanceTimersByTimeAsync(400);
  expect(await shown).toMatchObject({data});
});

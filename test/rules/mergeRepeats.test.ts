import {afterEach, beforeEach, expect, test, vi} from 'vitest';

import {mergeRepeats} from '../../server/src/shared/events/mergeRepeats';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const moved = (id, fields) => ({type: 'waitlist.changed', id, to: ['lobby:1'], ...fields});
const finished = id => moved(id, {mayRepeat: true});

test.each([
  ['alone, it is sent later', [finished('a')], [], ['a']],
  ['its repeat replaces it', [finished('a'), moved('a')], ['a'], []],
  ['it is not held twice', [finished('a'), finished('a')], ['a'], []],
  ['it goes ahead of another event', [finished('a'), moved('b')], ['a', 'b'], []],
  ['another clinic leaves it held', [finished('a'), moved('b', {to: ['lobby:2']})], ['b'], ['a']],
])('an event that may repeat: %s', (_name, broadcasts, atOnce, later) => {
  const sent = [];
  broadcasts.forEach(mergeRepeats(({id}) => sent.push(id)));
  expect(sent.splice(0)).toEqual(atOnce);
  vi.runAllTimers();
  expect(sent).toEqual(later);
});

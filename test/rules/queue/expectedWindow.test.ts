import {expect, test} from 'vitest';

import {expectedWindow} from '../../../contract/rules/queue/expectedWindow';
import {learnPace} from '../../../contract/rules/queue/learnPace';
import {shareHeld, simulateMonth} from './simulateMonth';

// The rule's constants were chosen on other doctors and seeds than these.
const DOCTORS = {
  brisk: {meanMin: 5, spread: 0.65, noShowShare: 0.12},
  thorough: {meanMin: 16, spread: 0.4, changeoverMin: 2, load: 1.1},
  'often held up': {meanMin: 6, longShare: 0.15, lateShare: 0.12},
  'mostly booked': {meanMin: 11, bookedShare: 0.6, noShowShare: 0.12, load: 1.1},
  'partly booked, with breaks': {meanMin: 8, bookedShare: 0.25, breakMin: 20, lateStartMin: 10},
};

test.each(
  Object.keys(DOCTORS).flatMap(name => [
    [name, 101],
    [name, 202],
  ]),
)('the window holds about four times in five for a doctor who is %s (seed %i)', (name, seed) => {
  const held = shareHeld(simulateMonth(DOCTORS[name], seed));
  expect(held).toBeGreaterThanOrEqual(0.75);
  expect(held).toBeLessThanOrEqual(0.9);
});

const instant = minute => new Date(Date.UTC(2027, 2, 1, 9, minute)).toISOString();

/** Patients who all waited from the start, each given as their length and the pause after it. */
const seen = (consultations, date = '2027-03-01') => {
  let minute = 0;
  return consultations.map(([lengthMin, pauseMin], orderKey) => {
    const times = {calledAt: instant(minute), closedAt: instant(minute + lengthMin)};
    minute += lengthMin + pauseMin;
    return {date, orderKey, arrivedAt: instant(0), ...times};
  });
};

const steady = count => Array(count).fill([5, 1]);

const minutesToCall = (pace, more) =>
  Object.values(
    expectedWindow({
      peopleAhead: 4,
      calledAt: null,
      availableAt: null,
      bookedFor: null,
      bookedTimes: [],
      pace,
      now: new Date(instant(0)),
      ...more,
    }),
  ).map(time => (Date.parse(time) - Date.parse(instant(0))) / 60_000);

test('a break, and a consultation left open over lunch, teach nothing', () => {
  const day = [...steady(10), [5, 90], ...steady(10), [70, 1], ...steady(10)];
  expect(learnPace(seen(day), 10)).toEqual(learnPace(seen(steady(32)), 10));
});

test("a doctor's usual paperwork between patients is no break", () => {
  expect(new Set(learnPace(seen(Array(30).fill([3, 12])), 10).turns)).toEqual(new Set([15]));
});

test('a queue that was cleared counts as a few no-shows', () => {
  const tokens = seen(steady(60)).map((token, index) =>
    index < 30 ? token : {...token, calledAt: null},
  );
  expect(learnPace(tokens, 10).turns.filter(turn => turn === 0)).toHaveLength(3);
});

test.each([5, 10, 20])("a new doctor's window lies around the clinic's %i minutes", average => {
  const [from, to] = minutesToCall(learnPace([], average));
  expect(from / average).toBeGreaterThan(1);
  expect(from / average).toBeLessThan(3.5);
  expect(to / average).toBeGreaterThan(4.5);
  expect(to / average).toBeLessThan(7);
});

test('a consultation longer than any before leaves the next window open', () => {
  const [from, to] = minutesToCall(learnPace(seen(steady(30)), 10), {
    peopleAhead: 0,
    calledAt: instant(-45),
  });
  expect([from, to]).toEqual([0, 6]);
});

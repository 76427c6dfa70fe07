import {millisecondsInMinute} from 'date-fns/constants';

import type {Pace} from './learnPace';
import {percentilesOf} from './percentile';

// Under a tenth at each end, since days to come vary more than the days that were measured.
const TAIL_SHARE = 0.09;
const MIN_RUN_COUNT = 15;
const MIN_WIDTH_MIN = 2;
const SETTLING_IN_MIN = 5;

export const NO_WINDOW = {expectedFrom: null, expectedTo: null};

type WindowInput = {
  peopleAhead: number;
  /** When the consultation under way began. */
  calledAt: string | null;
  /** When the doctor returns or their sitting starts. */
  availableAt: string | null;
  /** The patient's own appointment, if they were placed by it. */
  bookedFor: string | null;
  /** The times of the doctor's appointments that have yet to check in. */
  bookedTimes: readonly string[];
  pace: Pace;
  now: Date;
};

/** Gives the length of `count` turns in a row. With too few to sample, it scales a shorter run up. */
const measureRuns = (turns: readonly number[]) => {
  const longest = Math.max(1, Math.floor(turns.length / MIN_RUN_COUNT));
  let total = 0;
  const totals = [0, ...turns, ...turns.slice(0, longest)].map(turn => (total += turn));
  return (start: number, count: number) => {
    const measured = Math.min(count, longest);
    return count && (((totals[start + measured] ?? 0) - (totals[start] ?? 0)) * count) / measured;
  };
};

/** What was left of each past turn that lasted this long. If few did, from none to all of any turn. */
const listRemainders = (turns: readonly number[], elapsedMin: number) => {
  const after = (minutes: number) =>
    turns
      .map((turn, index) => ({leftMin: turn - minutes, next: index + 1}))
      .filter(({leftMin}) => leftMin > 0);
  const remainders = after(elapsedMin);
  return remainders.length >= MIN_RUN_COUNT
    ? remainders
    : after(0).map(({leftMin, next}) => ({leftMin: (leftMin * (next % 4)) / 3, next}));
};

/**
 * When a waiting patient will be called, four times in five. It replays the queue ahead of them from
 * each of the doctor's recent turns, and leaves out the quickest and slowest results.
 */
export const expectedWindow = ({
  peopleAhead,
  calledAt,
  availableAt,
  bookedFor,
  bookedTimes,
  pace,
  now,
}: WindowInput) => {
  const nowMin = now.getTime() / millisecondsInMinute;
  const fromNow = (instant: string) => Date.parse(instant) / millisecondsInMinute - nowMin;
  const absentMin = availableAt ? Math.max(0, fromNow(availableAt)) : 0;
  const isConsulting = calledAt !== null && absentMin === 0;
  const bookings = bookedTimes.filter(time => !bookedFor || time < bookedFor).map(fromNow);
  const runMin = measureRuns(pace.turns);

  const starts = isConsulting
    ? listRemainders(pace.turns, -fromNow(calledAt))
    : pace.turns.map((_turn, next) => ({leftMin: absentMin, next}));
  const percentile = percentilesOf(
    starts.map(({leftMin, next}) => {
      let count = peopleAhead;
      // A booking passes nobody who is already at the door.
      const atDoorMin = () => (count > 0 ? leftMin + runMin(next, count - 1) : 0);
      while ((bookings[count - peopleAhead] ?? Infinity) <= atDoorMin()) {
        count++;
      }
      return leftMin + runMin(next, count);
    }),
  );

  const earliest = Math.max(absentMin, percentile(TAIL_SHARE));
  const latest = isConsulting
    ? percentile(1 - TAIL_SHARE)
    : Math.max(percentile(1 - TAIL_SHARE), absentMin + SETTLING_IN_MIN) + pace.changeoverMin;
  // Someone who came early for a booking can be passed by walk-ins until its time.
  const ownSlotEnd = bookedFor ? fromNow(bookedFor) + percentilesOf(pace.turns)(0.5) : 0;
  const from = Math.floor(nowMin + earliest);
  const to = Math.max(Math.round(nowMin + Math.max(latest, ownSlotEnd)), from + MIN_WIDTH_MIN);
  const toInstant = (minute: number) => new Date(minute * millisecondsInMinute).toISOString();
  return {expectedFrom: toInstant(from), expectedTo: toInstant(to)};
};

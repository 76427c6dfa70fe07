import {millisecondsInMinute} from 'date-fns/constants';

import {percentilesOf} from './percentile';

/** The most tokens that a pace is learned from. */
export const PACE_TOKEN_COUNT = 500;
const PACE_DAY_COUNT = 20;

const BREAK_MIN = 10;
const LEFT_OPEN_FACTOR = 2.5;
// More at once is a queue being cleared or moved, which says nothing about tomorrow's.
const MAX_SKIPPED_IN_A_ROW = 3;

// Multiples of the clinic's average. Each of a new doctor's own turns replaces one.
const STARTING_TURNS = [
  1, 0.6, 1.3, 0.8, 1.1, 0.5, 1.5, 0.7, 0.9, 1.2, 0.3, 2, 0.8, 1, 0.6, 1.4, 0.9, 0.4, 1.7, 1,
];

/** A token that has left the queue. One that was never called was a no-show, or was removed. */
export type ClosedToken = {
  date: string;
  arrivedAt: string | null;
  calledAt: string | null;
  closedAt: string;
};

export type Pace = {
  /** Minutes from each call to the next, oldest first, with 0 for each token that was skipped. */
  turns: number[];
  /** The usual minutes from finishing with one patient to calling the next. */
  changeoverMin: number;
};

const inMinutes = (instant: string) => Date.parse(instant) / millisecondsInMinute;

const onRecentDays = (tokens: readonly ClosedToken[]) => {
  const dates = [...new Set(tokens.map(token => token.date))].sort();
  const [oldest = ''] = dates.slice(-PACE_DAY_COUNT);
  return tokens.filter(token => token.date >= oldest);
};

/** `pauseMin` is missing where nobody was waiting to be called next. */
const listConsultations = (tokens: readonly ClosedToken[]) => {
  const inOrder = tokens
    .map(token => ({token, at: inMinutes(token.calledAt ?? token.closedAt)}))
    .sort((a, b) => a.at - b.at);
  const consultations: {end: number; lengthMin: number; skipped: number; pauseMin?: number}[] = [];
  for (const {token, at} of inOrder) {
    const previous = consultations.at(-1);
    if (token.calledAt) {
      if (previous && inMinutes(token.arrivedAt ?? token.calledAt) <= previous.end) {
        previous.pauseMin = Math.max(0, at - previous.end);
      }
      const end = inMinutes(token.closedAt);
      consultations.push({end, lengthMin: Math.max(0, end - at), skipped: 0});
    } else if (previous) {
      previous.skipped = Math.min(previous.skipped + 1, MAX_SKIPPED_IN_A_ROW);
    }
  }
  return consultations;
};

/**
 * A doctor's recent times from one call to the next. A break or an empty queue counts as the usual
 * changeover, and a consultation that was left open does not count.
 */
export const learnPace = (tokens: readonly ClosedToken[], avgConsultMin: number): Pace => {
  const consultations = listConsultations(onRecentDays(tokens));
  // The zeros keep a new doctor's first break from being taken for their usual changeover.
  const pauses = [0, 0, ...consultations.flatMap(({pauseMin}) => pauseMin ?? [])];
  const changeoverMin = percentilesOf(pauses)(0.5);
  const starting = STARTING_TURNS.slice(consultations.length).map(share => share * avgConsultMin);
  const lengths = [...starting, ...consultations.map(({lengthMin}) => lengthMin)];
  const longestMin = Math.max(BREAK_MIN, LEFT_OPEN_FACTOR * percentilesOf(lengths)(0.9));

  const turns = consultations
    .filter(({lengthMin}) => lengthMin <= longestMin)
    .flatMap(({lengthMin, pauseMin = Infinity, skipped}) => [
      lengthMin + (pauseMin < BREAK_MIN + 2 * changeoverMin ? pauseMin : changeoverMin),
      ...Array<number>(skipped).fill(0),
    ]);
  return {turns: [...starting, ...turns], changeoverMin};
};

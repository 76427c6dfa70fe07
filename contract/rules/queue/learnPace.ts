import {millisecondsInMinute} from 'date-fns/constants';

import {percentilesOf} from './percentile';

/** The most tokens that a pace is learned from. */
export const PACE_TOKEN_COUNT = 500;
const PACE_DAY_COUNT = 20;

const BREAK_MIN = 10;
const LEFT_OPEN_FACTOR = 2.5;
// More at once is a queue being cleared or moved, which says nothing about tomorrow's.
const MAX_SKIPPED_IN_A_ROW = 3;

// Multiples of the clinic's average, in quick and slow stretches, since the average itself may be
// wrong. Each of a new doctor's own turns replaces one.
const STARTING_TURNS = [
  1, 0.6, 0.4, 0.7, 0.9, 1.3, 1.9, 1.4, 1.1, 0.8, 0.5, 0.3, 0.6, 1, 1.5, 2, 1.2, 0.7, 0.5, 1.4,
];

/** A token that has left the queue. One that was never called was a no-show, or was removed. */
type ClosedToken = {
  date: string;
  orderKey: number;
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

const minutesBetween = (from: string, to: string) =>
  Math.max(0, Date.parse(to) - Date.parse(from)) / millisecondsInMinute;

const onRecentDays = (tokens: readonly ClosedToken[]) => {
  const dates = [...new Set(tokens.map(token => token.date))].sort();
  const [oldest = ''] = dates.slice(-PACE_DAY_COUNT);
  return tokens.filter(token => token.date >= oldest);
};

/** In the order of their calls. `pauseMin` is missing where nobody was waiting to be called next. */
const listConsultations = (tokens: readonly ClosedToken[]) =>
  tokens
    .flatMap(token => (token.calledAt ? {token, calledAt: token.calledAt} : []))
    .sort((a, b) => (a.calledAt < b.calledAt ? -1 : 1))
    .map(({token, calledAt}, index, all) => {
      const next = all[index + 1];
      const wasNextWaiting = next && (next.token.arrivedAt ?? next.calledAt) <= token.closedAt;
      return {
        token,
        lengthMin: minutesBetween(calledAt, token.closedAt),
        pauseMin: wasNextWaiting ? minutesBetween(token.closedAt, next.calledAt) : undefined,
      };
    });

const withoutMassRemovals = (turns: number[]) =>
  turns.filter((_turn, index) =>
    turns.slice(Math.max(0, index - MAX_SKIPPED_IN_A_ROW), index + 1).some(Boolean),
  );

/**
 * A doctor's recent times from one call to the next. A break or an empty queue counts as the usual
 * changeover, and a consultation that was left open as one of the usual length.
 */
export const learnPace = (tokens: readonly ClosedToken[], avgConsultMin: number): Pace => {
  const recent = onRecentDays(tokens);
  const consultations = listConsultations(recent);
  // The zeros keep a new doctor's first break from being taken for their usual changeover.
  const pauses = [0, 0, ...consultations.flatMap(({pauseMin}) => pauseMin ?? [])];
  const changeoverMin = percentilesOf(pauses)(0.5);
  const starting = STARTING_TURNS.slice(consultations.length).map(share => share * avgConsultMin);
  const lengthAt = percentilesOf([...starting, ...consultations.map(({lengthMin}) => lengthMin)]);
  const longestMin = Math.max(BREAK_MIN, LEFT_OPEN_FACTOR * lengthAt(0.9));

  const minutes = new Map<ClosedToken, number>();
  consultations.forEach(({token, lengthMin, pauseMin = Infinity}, index) => {
    // Someone called out of order took no time in their own place, and held the queue up in another.
    const previous = consultations[index - 1]?.token;
    const place = previous && previous.orderKey > token.orderKey ? previous : token;
    const isBreak = pauseMin >= BREAK_MIN + 2 * changeoverMin;
    const turnMin =
      (lengthMin > longestMin ? lengthAt(0.5) : lengthMin) + (isBreak ? changeoverMin : pauseMin);
    minutes.set(place, (minutes.get(place) ?? 0) + turnMin);
  });
  const turns = recent
    .sort((a, b) => a.orderKey - b.orderKey)
    .map(token => minutes.get(token) ?? 0);
  return {turns: [...starting, ...withoutMassRemovals(turns)], changeoverMin};
};

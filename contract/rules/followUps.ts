import {add} from 'date-fns/add';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

import type {FollowUp} from '../schemas/followUps';

/** Shortest first. */
export const FOLLOW_UP_INTERVALS = {
  threeDays: {days: 3},
  oneWeek: {weeks: 1},
  twoWeeks: {weeks: 2},
  oneMonth: {months: 1},
  threeMonths: {months: 3},
};

export type FollowUpInterval = keyof typeof FOLLOW_UP_INTERVALS;

export const FOLLOW_UP_INTERVAL_NAMES = Object.keys(FOLLOW_UP_INTERVALS) as FollowUpInterval[];

export const soonerOf = (one: FollowUpInterval, other = one) =>
  FOLLOW_UP_INTERVAL_NAMES.indexOf(one) < FOLLOW_UP_INTERVAL_NAMES.indexOf(other) ? one : other;

export const dateAfter = (today: string, interval: FollowUpInterval) =>
  formatISO(add(parseISO(today), FOLLOW_UP_INTERVALS[interval]), {representation: 'date'});

export const isActiveFollowUp = ({status}: Pick<FollowUp, 'status'>) =>
  status === 'scheduled' || status === 'rescheduled';

import {add} from 'date-fns/add';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

import type {FollowUp} from '../schemas/followUps';
import type {DoctorHours} from '../schemas/hours';
import {firstWorkingDay} from './hours/sittings';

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

const dateAfter = (today: string, interval: FollowUpInterval) =>
  formatISO(add(parseISO(today), FOLLOW_UP_INTERVALS[interval]), {representation: 'date'});

/** An interval that ends on a doctor's weekly day off is put off to their next day. Leave is not passed over. */
export const dueDateAfter = (today: string, interval: FollowUpInterval, hours?: DoctorHours) => {
  const date = dateAfter(today, interval);
  return firstWorkingDay(hours && {...hours, leave: []}, date) ?? date;
};

export const isActiveFollowUp = ({status}: Pick<FollowUp, 'status'>) =>
  status === 'scheduled' || status === 'rescheduled';

import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

/** `YYYY-MM-DDTHH:mm…` on a clock that is `utcOffsetMin` ahead of UTC, or on the device's. */
export const clockAt = (
  instant: Date | string | number,
  utcOffsetMin = -new Date(instant).getTimezoneOffset(),
) => new Date(new Date(instant).getTime() + utcOffsetMin * millisecondsInMinute).toISOString();

export const dateAt = (instant: Date | string | number, utcOffsetMin?: number) =>
  clockAt(instant, utcOffsetMin).slice(0, 10);

// A plain date parses as UTC midnight, so these two do not depend on the device's zone.
export const shiftDate = (date: string, days: number) =>
  dateAt(Date.parse(date) + days * millisecondsInDay, 0);

export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

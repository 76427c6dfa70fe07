import type {DoctorHours} from '../../schemas/hours';
import {clockAt, shiftDate} from '../calendar';

const JOIN_OPENS_MIN = 60;

/** How far a search for a sitting or a free slot looks ahead. */
export const SEARCH_DAYS = 400;

/** What the clinic's clock shows: `YYYY-MM-DD` and `HH:MM`. */
type ClockTime = {date: string; time: string};

/** A doctor with no hours and no leave has none. */
type Hours = DoctorHours | undefined;

export const clockTimeAt = (instant: Date | string, utcOffsetMin?: number): ClockTime => {
  const clock = clockAt(instant, utcOffsetMin);
  return {date: clock.slice(0, 10), time: clock.slice(11, 16)};
};

export const toMinutes = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const toTime = (minutes: number) =>
  [Math.floor(minutes / 60), minutes % 60].map(part => String(part).padStart(2, '0')).join(':');

/** 1 is Monday. */
const weekdayOf = (date: string) => new Date(date).getUTCDay() || 7;

export const hasSittings = (hours: Hours) => Boolean(hours?.weekly.length);

export const leaveOn = (hours: Hours, date: string) =>
  hours?.leave.find(({from, to}) => from <= date && date <= to);

/** In order of time. There are none on a day of leave. */
export const sittingsOn = (hours: Hours, date: string) =>
  !hours || leaveOn(hours, date)
    ? []
    : hours.weekly.filter(({weekday}) => weekday === weekdayOf(date));

/** A doctor with no weekly hours works on every day but those of their leave. */
export const worksOn = (hours: Hours, date: string) =>
  hasSittings(hours) ? sittingsOn(hours, date).length > 0 : !leaveOn(hours, date);

export const firstWorkingDay = (hours: Hours, from: string) => {
  for (let days = 0; days < SEARCH_DAYS; days++) {
    if (worksOn(hours, shiftDate(from, days))) {
      return shiftDate(from, days);
    }
  }
  return undefined;
};

/** The sitting that is under way, or else the next one, on whichever day. */
export const nextSitting = (hours: Hours, now: ClockTime) => {
  for (let days = 0; hasSittings(hours) && days < SEARCH_DAYS; days++) {
    const date = shiftDate(now.date, days);
    const sitting = sittingsOn(hours, date).find(({to}) => days > 0 || now.time < to);
    if (sitting) {
      return {date, from: sitting.from, to: sitting.to};
    }
  }
  return undefined;
};

/** When joining from home opens for a sitting: an hour ahead, but never on the day before. */
export const joinOpensAt = ({from}: {from: string}) =>
  toTime(Math.max(0, toMinutes(from) - JOIN_OPENS_MIN));

export const mayJoinFromHome = (hours: Hours, now: ClockTime) => {
  if (!hasSittings(hours)) {
    return worksOn(hours, now.date);
  }
  const sitting = nextSitting(hours, now);
  return sitting?.date === now.date && now.time >= joinOpensAt(sitting);
};

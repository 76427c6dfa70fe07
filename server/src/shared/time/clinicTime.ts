import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

/** How far the zone's clock is ahead of UTC, in milliseconds. The instant is on a minute. */
export const offsetAt = (timezone: string, instant: number) =>
  Date.parse(formatInTimeZone(instant, timezone, "yyyy-MM-dd'T'HH:mm'Z'")) - instant;

// Zone look-ups are slow and nearly every request needs one; offsets change only on the minute.
const latest = new Map<string, {minute: number; today: string; utcOffsetMin: number}>();

export const clinicDay = (timezone: string, now: Date) => {
  const minute = Math.floor(now.getTime() / millisecondsInMinute);
  let day = latest.get(timezone);
  if (day?.minute !== minute) {
    const clinicClock = formatInTimeZone(now, timezone, "yyyy-MM-dd'T'HH:mm'Z'");
    day = {
      minute,
      today: clinicClock.slice(0, 10),
      utcOffsetMin: Date.parse(clinicClock) / millisecondsInMinute - minute,
    };
    latest.set(timezone, day);
  }
  return {today: day.today, utcOffsetMin: day.utcOffsetMin};
};

const MAX_REMEMBERED_DAYS = 1000;
const offsetsByDay = new Map<string, [before: number, after: number]>();

/** The two differ only around a change of the clocks. */
const offsetsAround = (timezone: string, date: string) => {
  const key = `${timezone} ${date}`;
  const offsets = offsetsByDay.get(key) ?? [
    offsetAt(timezone, Date.parse(date) - millisecondsInDay),
    offsetAt(timezone, Date.parse(date) + 2 * millisecondsInDay),
  ];
  if (offsetsByDay.size >= MAX_REMEMBERED_DAYS) {
    offsetsByDay.clear();
  }
  offsetsByDay.set(key, offsets);
  return offsets;
};

const findInstant = (timezone: string, date: string, time: string) => {
  const shown = Date.parse(`${date}T${time}Z`);
  const [before, after] = offsetsAround(timezone, date);
  const offset = [before, after].find(
    each => before === after || offsetAt(timezone, shown - each) === each,
  );
  return {instant: new Date(shown - (offset ?? before)), isSkipped: offset === undefined};
};

/**
 * The moment when the clinic's clock shows `time` (HH:mm) on `date`. Of a time that it shows twice,
 * the first; of one that it skips, the moment when it would have shown it.
 */
export const atClinicTime = (timezone: string, date: string, time: string) =>
  findInstant(timezone, date, time).instant;

/** Whether the clocks go forward over this time. */
export const isSkippedTime = (timezone: string, date: string, time: string) =>
  findInstant(timezone, date, time).isSkipped;

import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {millisecondsInMinute, minutesInDay} from 'date-fns/constants';

import type {WaitingRoom} from '../../../../contract/schemas/waitingRoom';

const latest = new Map<string, {day: number; change: WaitingRoom['clockChange']}>();

const offsetAt = (timezone: string, minute: number) => {
  const clock = formatInTimeZone(minute * millisecondsInMinute, timezone, "yyyy-MM-dd'T'HH:mm'Z'");
  return Date.parse(clock) / millisecondsInMinute - minute;
};

const findChange = (timezone: string, from: number, to: number) => {
  const utcOffsetMin = offsetAt(timezone, to);
  if (offsetAt(timezone, from) === utcOffsetMin) {
    return null;
  }
  let [before, after] = [from, to];
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    [before, after] =
      offsetAt(timezone, middle) === utcOffsetMin ? [before, middle] : [middle, after];
  }
  return {at: new Date(after * millisecondsInMinute).toISOString(), utcOffsetMin};
};

/** When the zone's clocks next change, if that is within a day or two. */
export const nextClockChange = (timezone: string, now: Date) => {
  const day = Math.floor(now.getTime() / millisecondsInMinute / minutesInDay);
  let found = latest.get(timezone);
  if (found?.day !== day) {
    found = {day, change: findChange(timezone, day * minutesInDay, (day + 2) * minutesInDay)};
    latest.set(timezone, found);
  }
  return found.change && found.change.at > now.toISOString() ? found.change : null;
};

import {millisecondsInMinute, minutesInDay} from 'date-fns/constants';

import type {WaitingRoom} from '../../../../contract/schemas/waitingRoom';
import {offsetAt} from '../../shared/time/clinicTime';

const latest = new Map<string, {day: number; change: WaitingRoom['clockChange']}>();

const findChange = (timezone: string, from: number, to: number) => {
  const offsetMinAt = (minute: number) =>
    offsetAt(timezone, minute * millisecondsInMinute) / millisecondsInMinute;
  const utcOffsetMin = offsetMinAt(to);
  if (offsetMinAt(from) === utcOffsetMin) {
    return null;
  }
  let [before, after] = [from, to];
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    [before, after] = offsetMinAt(middle) === utcOffsetMin ? [before, middle] : [middle, after];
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

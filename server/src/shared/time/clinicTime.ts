import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {millisecondsInMinute} from 'date-fns/constants';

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

/** The moment when the clinic's clock shows `time` (HH:mm) on `date`. */
export const atClinicTime = (timezone: string, date: string, time: string) =>
  fromZonedTime(`${date}T${time}:00`, timezone);

import type {Appointment} from '../../schemas/appointments';
import type {DoctorHours} from '../../schemas/hours';
import {hasSittings, leaveOn, sittingsOn, toMinutes, toTime} from './sittings';

export const DEFAULT_SLOT_MIN = 15;

/** How far ahead patients may book for themselves. */
export const SELF_BOOKING_DAYS = 60;

export type Span = Pick<Appointment, 'time' | 'lengthMin'>;

export const overlap = (a: Span, b: Span) =>
  toMinutes(a.time) < toMinutes(b.time) + b.lengthMin &&
  toMinutes(b.time) < toMinutes(a.time) + a.lengthMin;

/** The starts of a day's slots that end within their sitting and overlap nothing in `taken`. */
export const freeTimes = (hours: DoctorHours | undefined, date: string, taken: readonly Span[]) => {
  const lengthMin = hours?.slotMin ?? 0;
  return sittingsOn(hours, date)
    .flatMap(({from, to}) =>
      Array.from({length: (toMinutes(to) - toMinutes(from)) / lengthMin}, (_slot, index) =>
        toTime(toMinutes(from) + index * lengthMin),
      ),
    )
    .filter(time => !taken.some(span => overlap(span, {time, lengthMin})));
};

/** Nearest first. Of two as near, the earlier. */
export const byNearness = (times: readonly string[], wanted: string) => {
  const distance = (time: string) => Math.abs(toMinutes(time) - toMinutes(wanted));
  return [...times].sort((a, b) => distance(a) - distance(b));
};

/** Why a visit can no longer take place, if so. `doctor` is missing once they have left the clinic. */
export const whyDisplaced = (
  doctor: {hours?: DoctorHours} | undefined,
  {date, time}: {date: string; time?: string | null},
) => {
  if (!doctor) {
    return 'left';
  }
  if (leaveOn(doctor.hours, date)) {
    return 'leave';
  }
  const isInSitting = sittingsOn(doctor.hours, date).some(
    ({from, to}) => !time || (from <= time && time < to),
  );
  return hasSittings(doctor.hours) && !isInSitting ? 'hours' : undefined;
};

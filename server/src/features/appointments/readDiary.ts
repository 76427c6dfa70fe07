import {and, eq, gte, ne} from 'drizzle-orm';

import {shiftDate} from '../../../../contract/rules/calendar';
import {SEARCH_DAYS, toMinutes, toTime} from '../../../../contract/rules/hours/sittings';
import {byNearness, freeTimes} from '../../../../contract/rules/hours/slots';
import {remember} from '../../../../contract/rules/medicines/remember';
import type {Slot} from '../../../../contract/schemas/appointments';
import {clinicScope} from '../../shared/access/accessScope';
import type {ClinicCall} from '../../shared/http/call';
import {atClinicTime, isSkippedTime} from '../../shared/time/clinicTime';
import {readClinic} from '../accounts/readClinic';
import {appointments} from './tables';

export type Place = Slot & {doctorId: string};

type Pages = {
  /** Without these, every doctor's days from today on. */
  doctorId?: string;
  date?: string;
  /** An appointment that is being moved does not stand in its own way. */
  exceptId?: string;
};

/** The doctors' hours and what is taken of them, other patients' bookings included. */
export const readDiary = async (call: ClinicCall, pages: Pages = {}) => {
  const {id: clinicId, timezone, doctors} = await readClinic(call, call.actor.clinicId);
  const {id, doctorId, date, time, lengthMin, status} = appointments;
  const taken = await clinicScope(call, clinicId).select(
    appointments,
    and(
      ne(status, 'cancelled'),
      pages.date ? eq(date, pages.date) : gte(date, call.today),
      pages.doctorId ? eq(doctorId, pages.doctorId) : undefined,
      pages.exceptId ? ne(id, pages.exceptId) : undefined,
    ),
    {doctorId, date, time, lengthMin},
  );

  const doctorOf = (place: {doctorId: string}) => doctors.find(each => each.id === place.doctorId);

  // A booking that waited on a device is judged by when it was made.
  const hasPassed = (slot: Slot) =>
    atClinicTime(timezone, slot.date, slot.time) < new Date(call.doneAt);

  const freeOn = (day: Omit<Place, 'time'>, booked = taken) => {
    const hours = doctorOf(day)?.hours;
    const spans = booked.filter(each => each.doctorId === day.doctorId && each.date === day.date);
    const isSkipped = (start: string) =>
      [start, toTime(toMinutes(start) + (hours?.slotMin ?? 1) - 1)].some(minute =>
        isSkippedTime(timezone, day.date, minute),
      );
    return freeTimes(hours, day.date, spans).filter(
      start => !isSkipped(start) && !hasPassed({date: day.date, time: start}),
    );
  };

  // A day of leave asks about the same few days once for each of its bookings.
  const offersOf = remember(ofDoctor =>
    remember(day => new Set(freeOn({doctorId: ofDoctor, date: day}))),
  );

  /** On the wanted day, or else on the first later days with room: those nearest to the wanted time. */
  const nearestTo = (wanted: Place, count: number) => {
    const first = wanted.date > call.today ? wanted.date : call.today;
    const found: Slot[] = [];
    for (let days = 0; days < SEARCH_DAYS && found.length < count; days++) {
      const day = shiftDate(first, days);
      const times = byNearness([...offersOf(wanted.doctorId)(day)], wanted.time);
      const chosen = times.slice(0, count - found.length).sort();
      found.push(...chosen.map(start => ({date: day, time: start})));
    }
    return found;
  };

  /** Keeps a slot out of later answers of `nearestTo`. Nothing is stored. */
  const setAside = (place: Place) => offersOf(place.doctorId)(place.date).delete(place.time);

  return {doctors, doctorOf, hasPassed, freeOn, nearestTo, setAside};
};

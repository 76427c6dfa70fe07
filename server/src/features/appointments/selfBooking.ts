import {millisecondsInHour} from 'date-fns/constants';
import {and, eq, gte} from 'drizzle-orm';

import {shiftDate} from '../../../../contract/rules/calendar';
import {SELF_BOOKING_DAYS} from '../../../../contract/rules/hours/slots';
import {rateLimit} from '../../shared/access/rateLimit';
import type {ClinicCall} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {patientRecord} from '../patients/record';
import {appointments} from './tables';

// Booking and moving over and over would send a text each time.
const selfBookings = rateLimit('selfBookings', {max: 20, windowMs: 12 * millisecondsInHour});

/** The limits on a patient who books or moves their own appointment. The team has none. */
export const checkSelfBooking = async (
  call: ClinicCall,
  {id, date}: Record<'id' | 'date', string>,
) => {
  const {actor, scope, today} = call;
  if (actor.role !== 'patient') {
    return;
  }
  const {selfBooking, selfBookingLimit: limit} = actor.clinic;
  if (!selfBooking) {
    throw new Refusal(403, 'self_booking_off');
  }
  if (date > shiftDate(today, SELF_BOOKING_DAYS)) {
    throw new Refusal(409, 'self_booking_too_far', {values: {limit: SELF_BOOKING_DAYS}});
  }
  // Two bookings sent at once take turns, so that the second counts the first.
  await scope.lock(patientRecord, actor.patientId);
  const isComing = and(eq(appointments.status, 'booked'), gte(appointments.date, today));
  const coming = await scope.select(appointments, isComing, {id: appointments.id});
  // The desk may have booked them more than the limit, and moving one adds none.
  if (coming.length >= limit && !coming.some(each => each.id === id)) {
    throw new Refusal(409, 'self_booking_limit', {values: {limit}});
  }
  await selfBookings.spend(call, actor.patientId);
};

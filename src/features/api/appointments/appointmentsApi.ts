import {PAGE_LIMIT} from '../../../../contract/pageLimits';
import {shiftDate} from '../../../../contract/rules/calendar';
import type {Appointment} from '../../../../contract/schemas/appointments';
import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import {definePending} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {keepLive, prefetch} from '../../subjects/offlineRead';
import {recordDeath} from '../patients/patientWrites';
import {bookAppointment, changeAppointment} from './appointmentWrites';

const DAYS_AHEAD_KEPT = [1, 2, 3, 4, 5, 6, 7];

export const appointmentsApi = defineSubject({
  tag: 'Appointment',
  events: ['appointment.changed', 'diary.changed', ...RECORD_EVENTS],
  polling: 'fast',
  reads: ({read, pagedRead}) => ({
    appointments: pagedRead('GET /appointments', {input: {limit: PAGE_LIMIT}}),
    slots: read('GET /slots', {tags: ['Appointment', 'Clinic']}),
    displaced: read('GET /displaced', {tags: ['Appointment', 'FollowUp', 'Clinic']}),
  }),
  offline: ({appointments}, _patientIds, {session: {clinic, member}}) => {
    const diary = clinic?.hasHours
      ? [
          keepLive(appointments, {date: clinic.today}),
          ...DAYS_AHEAD_KEPT.map(days =>
            prefetch(appointments, {date: shiftDate(clinic.today, days)}, days),
          ),
        ]
      : [];
    // A doctor who is an admin may have no desk.
    return {staff: diary, doctor: member?.isAdmin ? diary : []};
  },
  pending: definePending<Appointment>(({add, update}) => [
    add(bookAppointment, ({input, reply, queuedAt}) => [
      reply ?? {
        ...input,
        lengthMin: 1,
        status: 'booked',
        createdAt: queuedAt,
        patientPhone: null,
        doctorName: '',
        smsFailed: false,
      },
    ]),
    // A move can bring an appointment into another day's list.
    add(changeAppointment, ({input}) => [input.appointment]),
    update(
      changeAppointment,
      ({input, reply}, {id}) =>
        id === input.appointment.id && (reply ?? {status: 'booked', ...input.change}),
    ),
    update(
      recordDeath,
      ({input}, {patientId, status}) =>
        !!input.diedOn && patientId === input.id && status === 'booked' && {status: 'cancelled'},
    ),
  ]),
});

import {TEAM} from '../schemas/accounts';
import {
  appointmentQuery,
  appointmentSchema,
  bookAppointmentInput,
  changeAppointmentInput,
  displacedListSchema,
  displacedQuery,
  slotQuery,
  slotSchema,
} from '../schemas/appointments';
import {doctorHoursSchema, leaveSchema} from '../schemas/clinics';
import {idParams, pageOf} from '../schemas/common';
import {hoursInput, leaveInput} from '../schemas/hours';
import type {EndpointTable} from './endpoint';

export const appointmentEndpoints = {
  'PUT /doctors/:id/hours': {
    summary: "Replace a doctor's weekly hours; GET /clinic gives them",
    allow: TEAM,
    params: idParams,
    body: hoursInput,
    reply: doctorHoursSchema.omit({leave: true}),
  },
  'POST /doctors/:id/leave': {
    summary: "Add a doctor's leave; both dates are included",
    allow: TEAM,
    params: idParams,
    body: leaveInput,
    reply: leaveSchema,
    status: 201,
  },
  'DELETE /leave/:id': {
    summary: "Take back a doctor's leave",
    allow: TEAM,
    params: idParams,
  },
  'GET /slots': {
    summary: "List a doctor's free slots on a day",
    allow: [...TEAM, 'patient'],
    query: slotQuery,
    reply: pageOf(slotSchema),
  },
  'GET /appointments': {
    summary: 'List appointments by time, without the cancelled ones',
    allow: [...TEAM, 'patient'],
    reads: 'appointment',
    query: appointmentQuery,
    reply: pageOf(appointmentSchema),
  },
  'POST /appointments': {
    summary: 'Book a slot and tell the patient; one that is not free gets 409 with the nearest',
    allow: [...TEAM, 'patient'],
    body: bookAppointmentInput,
    reply: appointmentSchema,
    status: 201,
  },
  'PATCH /appointments/:id': {
    summary: 'Move or cancel an appointment, and tell the patient',
    allow: [...TEAM, 'patient'],
    params: idParams,
    body: changeAppointmentInput,
    reply: appointmentSchema,
  },
  'GET /displaced': {
    summary:
      'List the appointments and follow-ups whose doctor will not be there, with a place for each',
    allow: TEAM,
    reads: 'appointment',
    query: displacedQuery,
    reply: displacedListSchema,
  },
} as const satisfies EndpointTable;

import type {Appointment} from '@medplum/fhirtypes';
import {addMinutes} from 'date-fns/addMinutes';

import {ifAny, referTo} from '../../shared/fhir/elements';
import type {FhirContext, RecordKind} from '../../shared/records/recordKind';
import {atClinicTime} from '../../shared/time/clinicTime';
import {type AppointmentRow, appointments} from './tables';

const FHIR_STATUSES = {
  booked: 'booked',
  arrived: 'arrived',
  missed: 'noshow',
  cancelled: 'cancelled',
} as const;

const toAppointment = (row: AppointmentRow, {today, timezone}: FhirContext): Appointment => {
  const start = atClinicTime(timezone, row.date, row.time);
  return {
    resourceType: 'Appointment',
    id: row.id,
    status: FHIR_STATUSES[row.status === 'booked' && row.date < today ? 'missed' : row.status],
    start: start.toISOString(),
    end: addMinutes(start, row.lengthMin).toISOString(),
    created: row.createdAt,
    comment: ifAny(row.note, note => note),
    participant: [referTo('Patient', row.patientId), referTo('Practitioner', row.doctorId)].map(
      actor => ({actor, status: 'accepted'}),
    ),
  };
};

// A merge keeps the bookings of both records: the patient has been told of each.
export const appointmentRecord: RecordKind<typeof appointments> = {
  table: appointments,
  event: 'appointment.changed',
  auditSubject: 'appointment',
  merge: {describe: row => ({at: row.createdAt, summary: `${row.date} ${row.time}`})},
  orderBy: appointments.date,
  archive: {omit: ['isReminderOwed']},
  fhir: {toResources: (rows, context) => rows.map(row => toAppointment(row, context))},
};

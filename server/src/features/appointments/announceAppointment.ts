import type {AuditVerbs} from '../../../../contract/schemas/auditActions';
import {clinicScope} from '../../shared/access/accessScope';
import {toPatient, toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import type {Work} from '../../shared/work/work';
import {type DateNotice, notifyOfDate} from '../notices/notifyOfDate';
import {findPatient} from '../patients/findPatient';
import {findAppointment} from './readAppointments';
import type {AppointmentRow} from './tables';

const NOTICE_KINDS = {
  booked: 'appointmentBooked',
  moved: 'appointmentMoved',
  cancelled: 'appointmentCancelled',
} as const;

export const announceDay = (
  work: Work,
  {clinicId, date}: Pick<AppointmentRow, 'clinicId' | 'date'>,
) => work.emit('diary.changed', date, toTeam(clinicId));

export const announceAppointment = (
  work: Work,
  appointment: AppointmentRow,
  verb: AuditVerbs['appointment'],
) => {
  const {id, clinicId, patientId, date, time} = appointment;
  work.audit(`appointment.${verb}`, appointment, `${date} ${time}`);
  work.emit(
    'appointment.changed',
    ofPatient({id, patientId}),
    toTeam(clinicId),
    toPatient(patientId),
  );
  announceDay(work, appointment);
};

/** Announces a stored change and tells the patient. Returns the appointment as it now is. */
export const announceToPatient = async (
  work: Work,
  {clinicId, clinic}: {clinicId: string; clinic: DateNotice['clinic']},
  id: string,
  verb: keyof typeof NOTICE_KINDS,
) => {
  const scope = clinicScope(work, clinicId);
  const subject = await findAppointment({scope}, id);
  const patient = await findPatient({scope}, subject.patientId);
  announceAppointment(work, subject, verb);
  await notifyOfDate(work, NOTICE_KINDS[verb], {subject, patient, clinic});
  return subject;
};

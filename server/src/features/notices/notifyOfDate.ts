import {shiftDate} from '../../../../contract/rules/calendar';
import {describeTime} from '../../../../contract/rules/paper/pageWords';
import type {NoticeKind} from '../../../../contract/schemas/noticeKinds';
import {toPatient} from '../../shared/events/audiences';
import {formatSmsDate} from '../../shared/sms/wordSms';
import {atClinicTime} from '../../shared/time/clinicTime';
import type {Work} from '../../shared/work/work';
import type {PatientRow} from '../patients/tables';
import {textPatient} from './textPatient';

export type DateNoticeKind = Extract<NoticeKind, `${'followUp' | 'appointment'}${string}`>;

export type DateNotice = {
  /** A follow-up or an appointment. */
  subject: {id: string; date: string; time?: string; doctorName?: string};
  patient: PatientRow;
  clinic: {name: string; timezone: string};
};

/** In the app and by SMS, since push reaches only an app that is open. No text goes after its time. */
export const notifyOfDate = (
  work: Work,
  kind: DateNoticeKind,
  {subject, patient, clinic}: DateNotice,
) => {
  const {id: patientId, clinicId, language} = patient;
  const {id: subjectId, date, time = '', doctorName: doctor = ''} = subject;
  work.notify(kind, {id: subjectId, clinicId, patientId}, [toPatient(patientId)], {
    date,
    ...(time && {time}),
    ...(doctor && {doctor}),
  });
  return textPatient(work, {
    patient,
    subjectId,
    template: kind,
    values: {
      clinic: clinic.name,
      doctor,
      date: formatSmsDate(date, language),
      time: time && describeTime(time),
    },
    expiresAt: atClinicTime(clinic.timezone, time ? date : shiftDate(date, 1), time || '00:00'),
  });
};

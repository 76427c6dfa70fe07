import {shiftDate} from '../../../../contract/rules/calendar';
import {toPatient} from '../../shared/events/audiences';
import {formatSmsDate} from '../../shared/sms/wordSms';
import {atClinicTime} from '../../shared/time/clinicTime';
import type {Work} from '../../shared/work/work';
import {textPatient} from '../notices/textPatient';
import type {PatientRow} from '../patients/tables';

type Kind = 'followUpSet' | 'followUpMoved' | 'followUpCancelled' | 'followUpReminder';

type FollowUpNotice = {
  followUp: {id: string; dueDate: string};
  patient: PatientRow;
  clinic: {name: string; timezone: string};
};

/** In the app and by SMS, since push reaches only an app that is open. */
export const notifyPatient = (
  work: Work,
  kind: Kind,
  {followUp, patient, clinic}: FollowUpNotice,
) => {
  const {id: patientId, clinicId, language} = patient;
  const {id: subjectId, dueDate: date} = followUp;
  work.notify(kind, {id: subjectId, clinicId, patientId}, [toPatient(patientId)], {date});
  return textPatient(work, {
    patient,
    subjectId,
    template: kind,
    values: {clinic: clinic.name, date: formatSmsDate(date, language)},
    expiresAt: atClinicTime(clinic.timezone, shiftDate(date, 1), '00:00'),
  });
};

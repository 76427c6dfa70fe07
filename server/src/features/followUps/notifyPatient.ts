import type {Language} from '../../../../contract/schemas/languages';
import {toPatient} from '../../shared/events/audiences';
import type {Work} from '../../shared/work/work';
import {textPatient} from '../notices/textPatient';
import type {PatientRow} from '../patients/tables';

const TEXTS = {
  followUpSet: {
    en: date => `Your follow-up visit is on ${date}.`,
    hi: date => `आपका फ़ॉलो-अप ${date} को है।`,
  },
  followUpMoved: {
    en: date => `Your follow-up visit has moved to ${date}.`,
    hi: date => `आपका फ़ॉलो-अप अब ${date} को है।`,
  },
  followUpCancelled: {
    en: date => `Your follow-up visit on ${date} is cancelled.`,
    hi: date => `${date} का आपका फ़ॉलो-अप रद्द कर दिया गया है।`,
  },
  followUpReminder: {
    en: date => `Reminder: your follow-up visit is on ${date}.`,
    hi: date => `याद रखें: आपका फ़ॉलो-अप ${date} को है।`,
  },
} satisfies Record<string, Record<Language, (date: string) => string>>;

const DATE_STYLE = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
} as const;
const DATE_FORMATS = {
  en: new Intl.DateTimeFormat('en-GB', DATE_STYLE),
  hi: new Intl.DateTimeFormat('hi', DATE_STYLE),
};

type FollowUpNotice = {
  followUp: {id: string; dueDate: string};
  patient: PatientRow;
  clinicName: string;
};

/** In the app and by SMS, since push reaches only an app that is open. */
export const notifyPatient = (
  work: Work,
  kind: keyof typeof TEXTS,
  {followUp, patient, clinicName}: FollowUpNotice,
) => {
  const {id: patientId, clinicId, language} = patient;
  const {id: subjectId, dueDate: date} = followUp;
  work.notify(kind, {id: subjectId, clinicId, patientId}, [toPatient(patientId)], {date});
  const sentence = TEXTS[kind][language](DATE_FORMATS[language].format(Date.parse(date)));
  return textPatient(work, {patient, subjectId, text: `${clinicName}: ${sentence}`});
};

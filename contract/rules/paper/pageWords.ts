import type {Language} from '../../schemas/languages';
import type {SignedDetails} from '../../schemas/prescriptions';
import {ageOn} from '../patients/age';
import type {PageContent} from './pageContent';

type Born = Pick<SignedDetails['patient'], 'dob' | 'dobIsEstimate'>;

export const SEX_WORDS = {m: 'Male', f: 'Female', other: 'Other'};
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const MAX_FILE_CLINIC_LENGTH = 50;

/** `4 Mar 2027`, whatever the device's locale. */
export const describeDate = (date: string) => {
  const [year, month = 1, day] = date.split('-').map(Number);
  return `${day} ${MONTHS[month - 1]} ${year}`;
};

/** `4:30 pm`, from `HH:MM`. */
export const describeTime = (time: string) => {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
};

export const describeAge = ({dob, dobIsEstimate}: Born, date: string) => {
  const {count, unit} = ageOn(dob, date);
  return `${dobIsEstimate ? 'About ' : ''}${count} ${count === 1 ? unit.slice(0, -1) : unit}`;
};

export const describePatient = (
  patient: Born & Pick<SignedDetails['patient'], 'name' | 'code' | 'sex'>,
  date: string,
): PageContent['patient'] => ({
  name: patient.name,
  code: patient.code,
  details: [describeAge(patient, date), SEX_WORDS[patient.sex]],
});

/** English, then the patient's language if that differs. */
export const inBothLanguages = (words: Record<Language, string>, language: Language) => [
  ...new Set([words.en, words[language]]),
];

/** Only letters, digits and hyphens, so that every file system takes it. */
export const nameFile = (clinicName: string, {title, date}: {title: string; date: string}) => {
  const toWords = (text: string) => (text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join('-');
  const clinic = [...toWords(clinicName)].slice(0, MAX_FILE_CLINIC_LENGTH).join('');
  return `${toWords(`${clinic} ${title.toLowerCase()} ${date}`)}.pdf`;
};

import {distance} from 'fastest-levenshtein';

import type {Patient} from '../../schemas/patients';
import {daysBetween} from '../calendar';
import {nameWords} from './searchKeys';

/** As much of a new patient as has been typed. The phone is in E.164. */
export type TypedPatient = Pick<Patient, 'name'> &
  Partial<Pick<Patient, 'phone' | 'dob' | 'dobIsEstimate'>>;

const MAX_LOOK_ALIKES = 3;
const ESTIMATE_SLACK_DAYS = 3 * 366;
const LETTERS_PER_TYPO = 4;

const isSameWord = (a: string, b: string) =>
  a[0] === b[0] &&
  (a.length === 1 ||
    b.length === 1 ||
    distance(a, b) <= Math.max(a.length, b.length) / LETTERS_PER_TYPO);

/** Allows for word order, initials, a missing middle name and small typos. */
const isSameName = (a: string[], b: string[]) => {
  const [fewer, more] = a.length <= b.length ? [a, b] : [b, a];
  return fewer.length > 0 && fewer.every(word => more.some(other => isSameWord(word, other)));
};

/** Existing records that may be the patient being registered, likeliest first. */
export const findLookAlikes = <Known extends Required<TypedPatient>>(
  patients: readonly Known[],
  typed: TypedPatient,
) => {
  const words = nameWords(typed.name);
  const spelling = [...words].sort().join(' ');

  const similarity = (patient: Known) => {
    const theirWords = nameWords(patient.name);
    const isEstimate = patient.dobIsEstimate || typed.dobIsEstimate;
    const sharesPhone = Boolean(typed.phone) && patient.phone === typed.phone;
    const sharesBirth =
      typed.dob !== undefined &&
      Math.abs(daysBetween(patient.dob, typed.dob)) <= (isEstimate ? ESTIMATE_SLACK_DAYS : 0);
    if (!isSameName(words, theirWords)) {
      // A changed name, or a twin.
      return Number(sharesPhone && sharesBirth && !isEstimate);
    }
    const isNamesake = !typed.dob && words.length > 1 && theirWords.sort().join(' ') === spelling;
    return 3 * Number(sharesPhone) + 2 * Number(sharesBirth) + Number(isNamesake);
  };

  return patients
    .map(patient => ({patient, score: similarity(patient)}))
    .filter(({score}) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_LOOK_ALIKES)
    .map(({patient}) => patient);
};

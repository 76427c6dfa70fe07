import {daysBetween} from '../../../../../contract/rules/calendar';
import {nameWords} from '../../../../../contract/rules/patients/searchKeys';
import type {Patient} from '../../../../../contract/schemas/patients';
import type {FilePatient} from './readPatient';

type Person = Pick<
  Patient,
  'name' | 'sex' | 'dob' | 'dobIsEstimate' | 'phone' | 'address' | 'formerCodes'
> & {code?: string};

export type KnownPatient = Person &
  Pick<Patient, 'id' | 'code' | 'allergies'> & {
    /** Has prescriptions, or was merged into a record that may. */
    isInUse: boolean;
  };

export type Candidate = {patient: FilePatient; nameKey: string; importedAs?: string};

export const ESTIMATE_SLACK_DAYS = 366;

/** The same for a name in any case, with or without accents, and in any order of words. */
export const nameKeyOf = (name: string) => nameWords(name).sort().join(' ') || name;

export const numbersOf = ({code, formerCodes}: Person) =>
  [...(code ? [code] : []), ...formerCodes].map(number => number.toLowerCase().replace(/^0+/, ''));

const isEstimated = (a: Person, b: Person) => a.dobIsEstimate || b.dobIsEstimate;
const differ = (a: string | null, b: string | null) => Boolean(a && b) && a !== b;

const isBornAlike = (a: Person, b: Person) =>
  a.sex === b.sex &&
  (isEstimated(a, b) ? Math.abs(daysBetween(a.dob, b.dob)) < ESTIMATE_SLACK_DAYS : a.dob === b.dob);

/** For two people of one name. Old numbers that agree have been paired before this is asked. */
const mayBeOne = (a: Person, b: Person) =>
  isBornAlike(a, b) &&
  !differ(a.phone, b.phone) &&
  (a.formerCodes.length === 0 || b.formerCodes.length === 0);

/** Finds each row's registered patient, surest evidence first. No patient matches two rows. */
export const matchPatients = (candidates: Candidate[], known: KnownPatient[]) => {
  const index = new Map<string, KnownPatient[]>();
  for (const patient of known) {
    const name = nameKeyOf(patient.name);
    for (const key of [
      patient.id,
      ...numbersOf(patient).map(number => `${name}#${number}`),
      `${name}|${patient.phone}`,
      `${name}@${patient.dob.slice(0, 4)}`,
    ]) {
      const alike = index.get(key) ?? [];
      alike.push(patient);
      index.set(key, alike);
    }
  }

  const taken = new Set<KnownPatient>();
  const find = (keys: (string | undefined)[], fits = (_other: KnownPatient) => true) =>
    keys.flatMap(key => index.get(key ?? '') ?? []).find(other => !taken.has(other) && fits(other));

  const byRecord = ({patient, importedAs}: Candidate) => find([importedAs, patient.exportedId]);
  // A number alone is not enough: a family may share one, and two old systems may both count from 1.
  const numberKeys = ({patient, nameKey}: Candidate) =>
    numbersOf(patient).map(number => `${nameKey}#${number}`);
  const byNumberAndBirth = (candidate: Candidate) =>
    find(numberKeys(candidate), other => isBornAlike(candidate.patient, other));
  const byNumber = (candidate: Candidate) =>
    find(numberKeys(candidate), other => other.sex === candidate.patient.sex);
  const byPhone = ({patient, nameKey}: Candidate) =>
    find(patient.phone ? [`${nameKey}|${patient.phone}`] : [], other => mayBeOne(patient, other));
  const byBirth = ({patient, nameKey}: Candidate) =>
    find(
      [0, -1, 1].map(shift => `${nameKey}@${parseInt(patient.dob, 10) + shift}`),
      other =>
        mayBeOne(patient, other) &&
        !(
          isEstimated(patient, other) &&
          differ(nameKeyOf(patient.address), nameKeyOf(other.address))
        ),
    );

  const matches = new Map<Candidate, KnownPatient>();
  for (const look of known.length > 0
    ? [byRecord, byNumberAndBirth, byNumber, byPhone, byBirth]
    : []) {
    for (const candidate of candidates) {
      const match = matches.has(candidate) ? undefined : look(candidate);
      if (match) {
        matches.set(candidate, match);
        taken.add(match);
      }
    }
  }
  return matches;
};

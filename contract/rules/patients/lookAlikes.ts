import type {Patient} from '../../schemas/patients';
import {remember} from '../medicines/remember';
import {compareNames, isAtLeast, type NameLikeness} from '../names/compareNames';
import {isOneWord, readName} from '../names/readName';
import {type BirthLikeness, compareBirths, readBirthDate} from './compareBirths';
import {phonesOf} from './searchKeys';

/** As much of a new patient as has been typed. The phone is in E.164. */
export type TypedPatient = Pick<Patient, 'name'> &
  Partial<Pick<Patient, 'phone' | 'otherPhones' | 'dob' | 'dobIsEstimate' | 'sex'>>;

export type Person = ReturnType<typeof readPerson>;

const MAX_LOOK_ALIKES = 3;

/** Two records look alike from this many points. */
export const LOOK_ALIKE_POINTS = 10;

const NAME_POINTS: Record<NameLikeness, number> = {
  same: 10,
  regional: 10,
  similar: 8,
  partial: 4,
  renamed: 3,
};
const BIRTH_POINTS: Record<BirthLikeness, number> = {
  sameDate: 6,
  swapped: 5,
  sameAge: 3,
  near: 2,
  otherDate: -3,
};
const POINTS = {samePhone: 5, otherPhone: -2, otherSex: -8, oneWord: -2, namedSince: 2};

// Among many namesakes, one of about the same age is to be expected.
const NAMESAKES_PER_POINT = 2;
const MAX_COMMON_NAME_POINTS = 3;

export const readPerson = (patient: TypedPatient, today: string) => {
  const {name, sex, dob, dobIsEstimate} = patient;
  return {
    name: readName(name),
    phones: phonesOf(patient),
    sex,
    birth: dob ? readBirthDate({dob, dobIsEstimate}, today) : undefined,
  };
};

/** Undefined where either has none. */
export const comparePhones = ({phones: ours}: Person, {phones: theirs}: Person) => {
  if (ours.length === 0 || theirs.length === 0) {
    return undefined;
  }
  return ours.some(phone => theirs.includes(phone)) ? 'samePhone' : 'otherPhone';
};

const pointsForName = (a: Person, b: Person, likeness?: NameLikeness) => {
  const isAdult = Boolean(a.birth?.isAdult || b.birth?.isAdult);
  if (!likeness) {
    const isNamedSince = a.name.isUnnamedBaby !== b.name.isUnnamedBaby && !isAdult;
    return isNamedSince ? POINTS.namedSince : -Infinity;
  }
  const isRuledOut =
    // Brothers and twins often share their first word, so only a woman's surname may change.
    (likeness === 'renamed' && (!isAdult || a.sex === 'm' || b.sex === 'm')) ||
    (a.name.hasChildTitle && !a.birth && isAdult);
  const saysLittle = isOneWord(a.name) && isOneWord(b.name);
  return isRuledOut ? -Infinity : NAME_POINTS[likeness] + (saysLittle ? POINTS.oneWord : 0);
};

/** Weighs all that two records say. Undefined where their ages rule out one person. */
export const comparePeople = (a: Person, b: Person) => {
  const birth = a.birth && b.birth && compareBirths(a.birth, b.birth);
  if (a.birth && b.birth && !birth) {
    return undefined;
  }
  const name = compareNames(a.name, b.name);
  const phones = comparePhones(a, b);
  const hasChangedPhone = phones === 'otherPhone' && birth === 'sameDate';
  const isOtherSex = a.sex && b.sex && a.sex !== b.sex;
  const points =
    pointsForName(a, b, name) +
    (birth ? BIRTH_POINTS[birth] : 0) +
    (phones && !hasChangedPhone ? POINTS[phones] : 0) +
    (isOtherSex ? POINTS.otherSex : 0);
  // Amit and Amita are twins, whatever else they share.
  const mayBeWrongSex = name === 'same' && !a.name.hasWifeTitle && !b.name.hasWifeTitle;
  return isOtherSex && !mayBeWrongSex ? undefined : {name, birth, phones, points};
};

/** Existing records that may be the patient being registered, likeliest first. */
export const findLookAlikes = <Known extends TypedPatient>(
  patients: readonly Known[],
  typed: TypedPatient,
  today: string,
) => {
  const newcomer = readPerson(typed, today);
  const isNamesake = remember(name =>
    isAtLeast(compareNames(newcomer.name, readName(name)), 'similar'),
  );
  const namesakes = patients.filter(({name}) => isNamesake(name)).length;
  const commonness = Math.min(Math.floor(namesakes / NAMESAKES_PER_POINT), MAX_COMMON_NAME_POINTS);

  return patients
    .map(patient => {
      const {points = 0, birth, phones} = comparePeople(newcomer, readPerson(patient, today)) ?? {};
      const restsOnAge = phones !== 'samePhone' && (birth === 'sameAge' || birth === 'near');
      return {patient, points: restsOnAge ? points - commonness : points};
    })
    .filter(({points}) => points >= LOOK_ALIKE_POINTS)
    .sort((a, b) => b.points - a.points)
    .slice(0, MAX_LOOK_ALIKES)
    .map(({patient}) => patient);
};

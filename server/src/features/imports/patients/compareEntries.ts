import {remember} from '../../../../../contract/rules/medicines/remember';
import {compareNames} from '../../../../../contract/rules/names/compareNames';
import {isOptional} from '../../../../../contract/rules/names/readName';
import {compareBirths} from '../../../../../contract/rules/patients/compareBirths';
import {
  comparePeople,
  comparePhones,
  LOOK_ALIKE_POINTS,
  readPerson,
} from '../../../../../contract/rules/patients/lookAlikes';
import {nameWords} from '../../../../../contract/rules/patients/searchKeys';
import type {Patient} from '../../../../../contract/schemas/patients';
import type {Sameness} from '../createQuestions';

export type Details = Pick<
  Patient,
  | 'name'
  | 'sex'
  | 'dob'
  | 'dobIsEstimate'
  | 'phone'
  | 'otherPhones'
  | 'address'
  | 'formerCodes'
  | 'allergies'
> & {code?: string; diedOn?: string | null; conditions: string[]};

/** A row or a registered patient, ready to be compared. */
export type Entry = ReturnType<typeof toEntry>;

const GENERATION_YEARS = 16;
const YEARS_BETWEEN_VISITS = 2.1;
const SAME_NUMBER_POINTS = 6;

export const toEntry = (details: Details, today: string) => {
  const person = readPerson(details, today);
  const [words = []] = person.name.readings;
  return {
    person,
    details,
    /** The same for most spellings of a name, in any order. */
    nameKey: words
      .filter(word => !isOptional(word))
      .map(({outline}) => outline)
      .sort()
      .join(' '),
    numbers: (details.code ? [details.code, ...details.formerCodes] : details.formerCodes).map(
      number => number.toLowerCase().replace(/^0+/, ''),
    ),
  };
};

const wordsOf = remember(nameWords);

/** "Wagholi" fits "Main Road, Wagholi". Undefined where either is blank. */
const doAddressesFit = (a: string, b: string) => {
  if (!a || !b) {
    return undefined;
  }
  const [fewer = [], more = []] = [a, b].map(wordsOf).sort((x, y) => x.length - y.length);
  return fewer.every(word => more.includes(word));
};

/** How sure it is that two entries are one person. Of several, the one with most points is meant. */
export const compareEntries = (
  a: Entry,
  b: Entry,
): {sameness: Sameness; points: number} | undefined => {
  const {birth: ours} = a.person;
  const {birth: theirs} = b.person;
  if (!ours || !theirs) {
    return undefined;
  }
  const birth = compareBirths(ours, theirs);
  const sharesNumber = a.numbers.some(number => b.numbers.includes(number));
  const phones = comparePhones(a.person, b.person);
  const [sharesPhone, hasOtherPhone] = [phones === 'samePhone', phones === 'otherPhone'];
  const restsOnAge = !sharesNumber && !sharesPhone && birth !== 'sameDate' && birth !== 'swapped';
  if (restsOnAge && (!birth || birth === 'otherDate')) {
    return undefined;
  }
  const addressesFit = doAddressesFit(a.details.address, b.details.address);
  const isStranger = !sharesNumber && hasOtherPhone && addressesFit === false;
  if (
    (restsOnAge && !(addressesFit ?? !hasOtherPhone)) ||
    (isStranger && a.nameKey !== b.nameKey)
  ) {
    return undefined;
  }

  const likeness = comparePeople(a.person, b.person);
  const name = likeness?.name ?? (sharesNumber && compareNames(a.person.name, b.person.name));
  const points = (likeness?.points ?? 0) + (sharesNumber ? SAME_NUMBER_POINTS : 0);
  const gap = Math.abs(ours.age - theirs.age);
  const isSameSex = a.person.sex === b.person.sex;
  // Tanya and Tanaya may be twins.
  const isNamesake = isSameSex && (name === 'same' || (name === 'regional' && ours.isAdult));

  // A number alone is not enough: a family may share one, and two old systems may both count from 1.
  if (sharesNumber && isNamesake) {
    return {
      sameness: gap < GENERATION_YEARS ? 'plain' : 'possible',
      points: points + LOOK_ALIKE_POINTS,
    };
  }
  if (points < LOOK_ALIKE_POINTS) {
    return undefined;
  }
  if (sharesNumber && isSameSex && name === 'similar' && ours.isAdult) {
    return {sameness: 'probable', points};
  }
  const hasOtherNumber = [a, b].every(({details}) => details.formerCodes.length > 0);
  const isContradicted =
    hasOtherNumber ||
    hasOtherPhone ||
    birth === 'otherDate' ||
    (addressesFit === false && !sharesPhone);
  if (!isNamesake || isContradicted) {
    return {sameness: 'possible', points};
  }
  const isRough = ours.isRough || theirs.isRough;
  const isPlain = isRough ? sharesPhone && gap < YEARS_BETWEEN_VISITS : birth === 'sameDate';
  // A mother may have two babies, each "Baby of Sita".
  if (isPlain && !a.person.name.isUnnamedBaby) {
    return {sameness: 'plain', points};
  }
  const isSameAge = birth === 'sameDate' || (birth === 'sameAge' && (gap < 1 || addressesFit));
  return {sameness: sharesPhone || isSameAge ? 'probable' : 'possible', points};
};

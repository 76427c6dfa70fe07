import {remember} from '../../../../../contract/rules/medicines/remember';
import {compareNames} from '../../../../../contract/rules/names/compareNames';
import {
  fitsSiblings,
  isOneWord,
  isOptional,
  readName,
} from '../../../../../contract/rules/names/readName';
import {compareBirths, readBirthDate} from '../../../../../contract/rules/patients/compareBirths';
import {isWithinAddress} from '../../../../../contract/rules/patients/isWithinAddress';
import {
  comparePeople,
  comparePhones,
  LOOK_ALIKE_POINTS,
  type Person,
} from '../../../../../contract/rules/patients/lookAlikes';
import {phonesOf} from '../../../../../contract/rules/patients/searchKeys';
import {toAsciiDigits} from '../../../../../contract/rules/toAsciiDigits';
import type {Patient} from '../../../../../contract/schemas/patients';
import type {Sameness} from '../createQuestions';
import {compactList} from './compact';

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
const YEARS_BETWEEN_BIRTHS = 0.75;
const SAME_NUMBER_POINTS = 6;

// Entries share their names and births, which would otherwise be a quarter of their memory.
const SHARED_NAMES = 50_000;
const SHARED_BIRTHS = 80_000;

const readSharedName = remember(written => {
  const name = readName(written);
  const [words = []] = name.readings;
  const outlines = words.filter(word => !isOptional(word)).map(({outline}) => outline);
  return {
    name: {...name, readings: name.readings.map(compactList)},
    nameKey: outlines.sort().join(' '),
  };
}, SHARED_NAMES);

const readSharedBirth = remember(key => {
  const [dob = '', isEstimate, today = ''] = key.split(' ');
  return readBirthDate({dob, dobIsEstimate: isEstimate === 'true'}, today);
}, SHARED_BIRTHS);

export const toEntry = (details: Details, today: string) => {
  const {sex, dob, dobIsEstimate, code, formerCodes} = details;
  const {name, nameKey} = readSharedName(details.name);
  const birth = readSharedBirth(`${dob} ${dobIsEstimate} ${today}`);
  const person: Person = {name, phones: compactList(phonesOf(details)), sex, birth};
  return {
    person,
    details,
    /** The same for most spellings of a name, in any order. */
    nameKey,
    /** Without "0" and "New", which registers write for anyone who has no number. */
    numbers: compactList(
      (code ? [code, ...formerCodes] : formerCodes)
        .filter(number => /[1-9]/.test(toAsciiDigits(number)))
        .map(number => number.toLowerCase().replace(/^0+/, '')),
    ),
  };
};

/** Undefined where either is blank. */
const doAddressesFit = (a: string, b: string) =>
  a && b ? isWithinAddress(a, b) || isWithinAddress(b, a) : undefined;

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
  const mayBeSiblings = fitsSiblings(a.person.name) || fitsSiblings(b.person.name);

  // A number alone is not enough: a family may share one, and two old systems may both count from 1.
  if (sharesNumber && isNamesake) {
    const doubts = [!birth || birth === 'otherDate', hasOtherPhone, addressesFit === false];
    const isTooFarApart = gap >= (mayBeSiblings ? YEARS_BETWEEN_BIRTHS : GENERATION_YEARS);
    const isUnlikely = isTooFarApart || (!sharesPhone && doubts.filter(Boolean).length > 1);
    const ifLikely = mayBeSiblings || (!sharesPhone && !birth) ? 'probable' : 'plain';
    return {sameness: isUnlikely ? 'possible' : ifLikely, points: points + LOOK_ALIKE_POINTS};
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
  if (!isNamesake || isContradicted || mayBeSiblings) {
    return {sameness: 'possible', points};
  }
  const isRough = ours.isRough || theirs.isRough;
  // A health worker's phone may stand for people of several villages.
  const isPlain = isRough
    ? sharesPhone && gap < YEARS_BETWEEN_VISITS && addressesFit !== false
    : birth === 'sameDate' && (sharesPhone || addressesFit || !isOneWord(a.person.name));
  if (isPlain) {
    return {sameness: 'plain', points};
  }
  const isSameAge = birth === 'sameDate' || (birth === 'sameAge' && (gap < 1 || addressesFit));
  return {sameness: sharesPhone || isSameAge ? 'probable' : 'possible', points};
};

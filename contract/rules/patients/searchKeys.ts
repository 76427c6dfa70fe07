import type {Patient} from '../../schemas/patients';
import {toAsciiDigits} from '../toAsciiDigits';

type Phones = Partial<Pick<Patient, 'phone' | 'otherPhones'>>;

export type Searchable = Pick<Patient, 'name' | 'code' | 'formerCodes'> & Phones;

/** One word of a search: `count` keys must each begin in one of these ways. */
export type SearchTerm = {starts: string[]; count: number};

// These keep a patient's keys within what one index entry can hold.
const MAX_WORD_LENGTH = 20;
const MAX_KEYS_OF_A_KIND = 14;

const ACCENTS_AND_JOINERS = /[\u0300-\u036f]|\u093c|[\u064b-\u0652]|[\u200b-\u200f]/g;
const NOT_ASCII = /[\u0080-\uffff]/;
const APOSTROPHES = /['`‘’ʼ´]/g;
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const WORDS = /[\p{L}\p{M}]+|\d+/gu;
const OWN_CODE = /^p[\s-]*(\d+)$/;
// Calling codes have three digits, apart from these.
const CALLING_CODE = /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

const fold = (text: string) =>
  toAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_JOINERS, '')
    .replace(/[ßæœøłđıς]/g, letter => PLAIN_LETTERS[letter] ?? letter);

const shorten = (word: string) =>
  word.length > MAX_WORD_LENGTH ? [...word].slice(0, MAX_WORD_LENGTH).join('') : word;

const split = (text: string) =>
  ((NOT_ASCII.test(text) ? fold(text) : text.toLowerCase()).match(WORDS) ?? []).map(shorten);
const isNumber = (word: string) => /^\d/.test(word);
const withoutLeadingZeros = (word: string) => word.replace(/^0+(?=\d)/, '');
const distinct = (keys: string[]) => [...new Set(keys)].slice(0, MAX_KEYS_OF_A_KIND);

// The marks sort codes ahead of phones, and phones ahead of names.
const codeKey = (word: string) => `#${withoutLeadingZeros(word)}#`;
const phoneStartKey = (digits: string) => `:${withoutLeadingZeros(digits)}`;
const phoneEndKey = (digits: string) => `=${[...digits].reverse().join('')}`;

/** A name's words, without case, accents or punctuation. */
export const nameWords = (name: string) => split(name.replace(APOSTROPHES, ''));

/** "O'Brien" is found by `obrien` and by `brien`. */
export const nameKeysOf = (name: string) =>
  distinct(name.search(APOSTROPHES) < 0 ? split(name) : [...nameWords(name), ...split(name)]);

const keysOfCode = (code: string) => {
  const words = split(OWN_CODE.exec(fold(code))?.[1] ?? code);
  return (words.every(isNumber) ? [shorten(words.join(''))] : words).map(codeKey);
};

export const phonesOf = ({phone, otherPhones = []}: Phones) =>
  phone ? [phone, ...otherPhones] : otherPhones;

const keysOfPhone = (phone: string) => {
  const digits = phone.slice(1);
  return [phoneStartKey(digits.replace(CALLING_CODE, '')), phoneEndKey(digits)];
};

/** Everything that finds a patient, each key after a space. Server and device search this text. */
export const searchKeysOf = (patient: Searchable) =>
  [
    '',
    ...nameKeysOf(patient.name),
    ...distinct([patient.code, ...patient.formerCodes].flatMap(keysOfCode)),
    ...distinct(phonesOf(patient).flatMap(keysOfPhone)),
  ].join(' ');

const MIN_PHONE_DIGITS = 4;
const MIN_WHOLE_PHONE_DIGITS = 8;

const numberStarts = (digits: string) => {
  if (digits.length < MIN_PHONE_DIGITS) {
    return [codeKey(digits), digits];
  }
  const ending = digits.length < MIN_WHOLE_PHONE_DIGITS ? digits : withoutLeadingZeros(digits);
  return [codeKey(digits), digits, phoneStartKey(digits), phoneEndKey(ending)];
};

const startsOfEachWord = (query: string) => {
  const text = fold(query).trim();
  const ownNumber = OWN_CODE.exec(text)?.[1];
  if (ownNumber) {
    return [[codeKey(ownNumber)]];
  }
  const words = nameWords(query);
  if (words.length > 0 && words.every(isNumber)) {
    const digits = shorten(words.join(''));
    const national = text.startsWith('+') && digits.replace(CALLING_CODE, '');
    return [national ? [phoneStartKey(national)] : numberStarts(digits)];
  }
  const mayBeCode = words.some(isNumber);
  return distinct(words)
    .sort(
      (a, b) =>
        Number(isNumber(b)) - Number(isNumber(a)) || b.length - a.length || (a < b ? -1 : 1),
    )
    .map(word => {
      if (isNumber(word)) {
        return numberStarts(word);
      }
      return mayBeCode ? [codeKey(word), word] : [word];
    });
};

/** A patient is found when they have every term. The first term orders the results. */
export const searchTermsOf = (query: string): SearchTerm[] => {
  const all = startsOfEachWord(query);
  const words = all.filter(starts => starts.length === 1).flat();
  return all.map(starts => ({
    starts,
    // "S Singh" asks for a second word that begins with S.
    count: starts.length === 1 ? words.filter(word => word.startsWith(starts.join())).length : 1,
  }));
};

const hasStart = (keys: string, start: string, count: number) => {
  let at = -1;
  do {
    at = keys.indexOf(` ${start}`, at + 1);
  } while (at >= 0 && --count > 0);
  return at >= 0;
};

export const hasTerms = (keys: string, terms: SearchTerm[]) =>
  terms.every(({starts, count}) => starts.some(start => hasStart(keys, start, count)));

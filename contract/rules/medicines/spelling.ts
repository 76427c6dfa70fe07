import {distance} from 'fastest-levenshtein';

import {toAsciiDigits} from '../toAsciiDigits';
import {remember} from './remember';

const NOT_ASCII = /[\u0080-\uffff]/;

/** Lower case, without accents, and with `½`, `µ`, dashes and Hindi digits in their ASCII forms. */
export const foldMedicineText = (text: string) => {
  const lower = text.toLowerCase();
  if (!NOT_ASCII.test(lower)) {
    return lower;
  }
  return toAsciiDigits(lower)
    .replace(/[®™]/g, '')
    .replace(/(\d)([¼½¾])/g, '$1 $2')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u093c\u200b-\u200d]/g, '')
    .replace(/\u2044/g, '/')
    .replace(/μ/g, 'mc')
    .replace(/β/g, 'beta ')
    .replace(/×/g, 'x')
    .replace(/[‘’]/g, "'")
    .replace(/[\u2010-\u2015\u2212]/g, '-');
};

export const LETTERS = 'a-z\\u00df-\\u0963\\u0970-\\u1fff';
const WORD = new RegExp(`[${LETTERS}]+|\\d+(?:\\.\\d+)?`, 'g');

export const splitWords = (text: string): string[] => foldMedicineText(text).match(WORD) ?? [];

/** One spelling for words that sound alike: amoxycilin and amoxicillin, sulpha and sulfa. */
export const soundOf = remember(word =>
  word.length < 4
    ? word
    : word
        .replace(/ph/g, 'f')
        .replace(/([tc])h/g, '$1')
        .replace(/y/g, 'i')
        .replace(/k/g, 'c')
        .replace(/([a-z])\1/g, '$1')
        .replace(/(.{5})e$/, '$1'),
);

const isOneSwap = (a: string, b: string) => {
  let at = 0;
  while (a[at] === b[at]) {
    at += 1;
  }
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
};

/** Edit distance, with two neighbouring letters swapped counted as one slip. */
export const countSlips = (a: string, b: string) => {
  const edits = distance(a, b);
  return edits === 2 && isOneSwap(a, b) ? 1 : edits;
};

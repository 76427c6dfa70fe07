import {isValidPhoneNumber} from 'libphonenumber-js/max';

import {toE164} from '../../../../../contract/rules/toE164';
import type {ColumnField} from '../../../../../contract/schemas/imports';
import {MAX_OTHER_PHONES} from '../../../../../contract/schemas/patients';
import {plain, RowFault, saysNo} from './cells';

const SCIENTIFIC = /^(\d)(?:[.,](\d+))?e\+(\d{1,2})$/i;
// A register that demands a phone gets one of these for everyone who has none.
const NO_PHONE = /^(?:0+|(\d)\1{9}|1234567890|0123456789|unknown)$/i;

/** Undoes what a spreadsheet does to digits that it takes for a number, where that can be done. */
export const asTyped = (cell: string, field: ColumnField) => {
  const [, first, rest = '', exponent] = SCIENTIFIC.exec(cell) ?? [];
  if (!first) {
    return cell.replace(/^(\d+)[.,]00?$/, '$1');
  }
  if (rest.length < Number(exponent)) {
    throw new RowFault({code: 'import_digits_lost'}, field);
  }
  return first + rest.slice(0, Number(exponent));
};

const toPhone = (text: string, country: string) => {
  const local = toE164(text, country);
  // Stored as a number, a phone from abroad has lost its plus sign.
  const mayBeAbroad = /^[1-9]\d{10,}$/.test(text) && local !== `+${text}`;
  return mayBeAbroad && !isValidPhoneNumber(local ?? '') && isValidPhoneNumber(`+${text}`)
    ? `+${text}`
    : local;
};

const readPhoneCell = (cell: string, country: string) => {
  const text = asTyped(plain(cell), 'phone').replace(
    /^(\d{1,3}(?:[,']\d{2,3})+)(?:\.00?)?$/,
    (_text, grouped: string) => grouped.replace(/\D/g, ''),
  );
  const phones = text.split(/[,;/|&\n]| or /).map(part => toPhone(part.trim(), country));
  return phones[0] ? phones : [toPhone(text, country)];
};

/** Every phone in the cells. The first must be whole; a later one that is not is left out. */
export const readPhones = (cells: string[], country: string) => {
  const phones = cells
    .filter(cell => !saysNo(cell) && !NO_PHONE.test(cell))
    .filter((cell, at) => at === 0 || !SCIENTIFIC.test(cell))
    .flatMap(cell => readPhoneCell(cell, country));
  if (phones[0] === null) {
    throw new RowFault({code: 'phone_invalid'}, 'phone');
  }
  return [...new Set(phones)].filter(phone => phone !== null).slice(0, 1 + MAX_OTHER_PHONES);
};

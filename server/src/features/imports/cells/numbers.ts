import {isValidPhoneNumber} from 'libphonenumber-js/max';

import {toE164} from '../../../../../contract/rules/toE164';
import type {ColumnField} from '../../../../../contract/schemas/imports';
import {plain, RowFault, saysNo} from './cells';

const SCIENTIFIC = /^(\d)(?:[.,](\d+))?e\+(\d{1,2})$/i;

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

/** A record holds one phone, so of several in a cell the first is taken. */
export const readPhone = (cells: string[], country: string) => {
  const cell = cells.find(each => !saysNo(each) && !/^(?:0+|unknown)$/i.test(each));
  if (!cell) {
    return null;
  }
  const text = asTyped(plain(cell), 'phone').replace(
    /^(\d{1,3}(?:[,']\d{2,3})+)(?:\.00?)?$/,
    (_text, grouped: string) => grouped.replace(/\D/g, ''),
  );
  const [first = ''] = text.split(/[,;/|&\n]| or /);
  const phone = toPhone(first.trim(), country) ?? toPhone(text, country);
  if (!phone) {
    throw new RowFault({code: 'phone_invalid'}, 'phone');
  }
  return phone;
};

import * as z from 'zod';

import {problem} from '../../problems/problems';
import {MAX_AMOUNT} from '../../schemas/fees';
import {toAsciiDigits} from '../toAsciiDigits';
import {decimalsOf, formatMoney} from './currency';

const RUPEE_CURRENCIES = ['INR', 'LKR', 'MUR', 'NPR', 'PKR', 'SCR'];
const RUPEE_SIGNS = ['rupees', 'rs.', 'rs', '₨', 'रुपये', 'रुपए', 'रु.', 'रु', 'रू.', 'रू'];

const IN_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+$/;
const IN_LAKHS = /^[1-9]\d?(,\d{2})+,\d{3}$/;

/** Takes off the clinic's own currency sign. Another currency's stays, and is refused. */
const withoutSign = (text: string, currency: string) => {
  const symbol = formatMoney(0, currency).replace('0', '').trim();
  const signs = [currency, symbol, symbol.replace(/^[A-Z]+(?=\W)/, '')]
    .concat(RUPEE_CURRENCIES.includes(currency) ? RUPEE_SIGNS : [])
    .map(each => each.toLowerCase());
  const sign = signs.find(each => text.startsWith(each) || text.endsWith(each));
  return text.replace(sign ?? '', '').trim();
};

/** A typed amount in the currency's smallest unit, or the problem with it. */
export const readAmount = (typed: string, currency: string): number | string => {
  const decimals = decimalsOf(currency);
  const text = toAsciiDigits(typed).trim().toLowerCase();
  if (text === '') {
    return problem('required');
  }
  const figures = withoutSign(text.replace(/\s*\/[-=]$/, ''), currency);
  if (!/^[\d.,\s]+$/.test(figures) || !/\d/.test(figures)) {
    return problem('amount_invalid');
  }
  const [whole = '', fraction, ...rest] = figures.split('.');
  const isWholeClear = [/^\d*$/, IN_THOUSANDS, IN_LAKHS].some(pattern => pattern.test(whole));
  // With three decimals, 1,200 is also how many people write 1.200.
  const mayBeDecimalComma = decimals === 3 && /^\d+,\d{3}$/.test(figures);
  if (!isWholeClear || mayBeDecimalComma || rest.length > 0 || /\D/.test(fraction ?? '')) {
    return problem('amount_ambiguous');
  }
  const minor = (fraction ?? '').replace(/^00?$/, '');
  if (minor.length > decimals) {
    return decimals === 0 ? problem('amount_not_whole') : problem('amount_too_exact', decimals);
  }
  const amount = Number(whole.replace(/,/g, '') + minor.padEnd(decimals, '0'));
  return amount > MAX_AMOUNT ? problem('amount_too_high') : amount;
};

/** A form's field for an amount. `ifBlank` makes it optional. */
export const typedAmount = (currency: string, ifBlank?: number) =>
  z.string().transform((text, context) => {
    const amount = (text.trim() === '' ? ifBlank : undefined) ?? readAmount(text, currency);
    if (typeof amount === 'string') {
      context.addIssue({code: 'custom', message: amount});
      return z.NEVER;
    }
    return amount;
  });

import fc from 'fast-check';
import {getCountries} from 'libphonenumber-js/min';
import {expect, test} from 'vitest';

import {dueAgainAfter, toReduction} from '../../contract/rules/money/charges';
import {formatMoney, toAmountText} from '../../contract/rules/money/currency';
import {findLastCharged, toFeeLine} from '../../contract/rules/money/fees';
import {findPrice} from '../../contract/rules/money/findPrice';
import {readAmount} from '../../contract/rules/money/readAmount';
import {MAX_AMOUNT} from '../../contract/schemas/fees';
import {currencyOf} from '../../server/src/shared/currencyOf';

test.each([
  ['300', 'INR', 30000],
  ['1,200', 'INR', 120000],
  ['1,20,000.5', 'INR', 12000050],
  ['₹300', 'INR', 30000],
  [' Rs. 300/- ', 'INR', 30000],
  ['Rs.50', 'INR', 5000],
  ['300.50', 'INR', 30050],
  ['19.99', 'INR', 1999],
  ['३००.५० रु', 'INR', 30050],
  ['$25', 'CAD', 2500],
  ['¥1,200', 'JPY', 1200],
  ['1200.00', 'JPY', 1200],
  ['1.200', 'KWD', 1200],
  ['1,200.5', 'KWD', 1200500],
  ['1,200', 'KWD', 'amount_ambiguous'],
  ['300,50', 'INR', 'amount_ambiguous'],
  ['0,300', 'INR', 'amount_ambiguous'],
  ['1.200,50', 'EUR', 'amount_ambiguous'],
  ['300 50', 'INR', 'amount_ambiguous'],
  ['1.200', 'EUR', 'amount_too_exact:2'],
  ['1.000', 'JPY', 'amount_not_whole'],
  ['$300', 'INR', 'amount_invalid'],
  ['-300', 'INR', 'amount_invalid'],
  ['3e2', 'INR', 'amount_invalid'],
  ['₹', 'INR', 'amount_invalid'],
  ['9822012345', 'INR', 'amount_too_high'],
  [' ', 'INR', 'required'],
])('%j in %s is read as %j', (text, currency, expected) => {
  expect(readAmount(text, currency)).toBe(expected);
});

test('any amount reads back from its field as itself', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: MAX_AMOUNT}),
      fc.constantFrom('JPY', 'INR', 'KWD'),
      (amount, currency) => readAmount(toAmountText(amount, currency), currency) === amount,
    ),
    {seed: 1, numRuns: 2000},
  );
});

test.each([
  [12000000, 'INR', '₹1,20,000'],
  [-30050, 'INR', '−₹300.50'],
  [1200, 'JPY', '¥1,200'],
  [1250, 'KWD', 'KWD\u00a01.250'],
])('%i in %s is shown as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test('every country that a clinic can choose has a currency', () => {
  expect(getCountries().filter(country => currencyOf({country}) === 'XXX')).toEqual([]);
});

test.each([
  ['Diclofenac 75 mg/ml injection', 'Injection'],
  ['Ceftriaxone 1 g injection', 'Ceftriaxone 1 g'],
  ['Ceftriaxone 250 mg injection', 'Ceftriaxone'],
  ['Typhoid vaccine injection', 'टीका'],
  ['Salbutamol 2.5 mg respule', 'Nebulisation'],
  ['Paracetamol 500 mg tablet', undefined],
])('%s is priced as %s', (description, expected) => {
  const names = ['Injection', 'Ceftriaxone', 'Ceftriaxone 1 g', 'टीका', 'Nebulisation', '-'];
  const prices = names.map(name => ({name, amount: 1}));
  expect(findPrice(prices, description)?.name).toBe(expected);
});

test('a refund takes off the bill only what was not an excess', () => {
  const bill = {total: 300, discount: 50, due: -100};
  expect(dueAgainAfter(bill, 100)).toBe(0);
  expect(toReduction(bill, dueAgainAfter(bill, 150))).toEqual({discount: 100});
  expect(toReduction(bill, dueAgainAfter(bill, 400))).toEqual({isWaived: true});
});

test('free days count from neither a free review nor a visit to another doctor', () => {
  const on = (day, doctorId = 'a') => ({doctorId, date: `2026-11-${day}`});
  const visits = [on(10), on(15), on(18, 'b'), on(20)];
  const bills = [{...on(15), isCancelled: false, lines: [toFeeLine({kind: 'review', amount: 0})]}];
  expect(findLastCharged(on(20), visits, bills)).toBe('2026-11-10');
  expect(findLastCharged(on(20, 'c'), visits, bills)).toBeNull();
});

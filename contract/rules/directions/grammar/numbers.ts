import * as p from 'peberminta';

import type {Range} from '../../../schemas/directions';
import {exactly} from '../schedule';
import {anyOf, oneOf, optional, type Parser, rule} from './parsers';

const GROUPED = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}$/;
// "1.250" may be a thousand and a quarter, and "05" may have lost its point, so neither is read.
const DECIMAL = /^(0|0?\.\d{1,4}|0,\d{1,3}|[1-9]\d{0,7}([.,]\d{1,2})?)$/;

const numeral: Parser<number> = p.token(token => {
  if (GROUPED.test(token)) {
    return Number(token.replace(/,/g, ''));
  }
  return DECIMAL.test(token) ? Number(token.replace(',', '.')) : undefined;
});

const numberWord = oneOf<number>([
  [1, 'one|एक|ek'],
  [2, 'two|दो|do'],
  [3, 'three|तीन|teen'],
  [4, 'four|चार|char|chaar'],
  [5, 'five|पाँच|panch|paanch'],
  [6, 'six|छह|छः|छे'],
  [7, 'seven|सात|saat'],
  [8, 'eight|आठ|aath'],
  [9, 'nine|नौ'],
  [10, 'ten|दस|das'],
  [12, 'twelve|बारह'],
  [14, 'fourteen|चौदह'],
  [15, 'fifteen|पंद्रह|पन्द्रह'],
  [20, 'twenty|बीस'],
  [30, 'thirty|तीस'],
]);

/** From 1 to 999. */
export const count = anyOf<number>(
  p.token(token => (/^(0[1-9]|[1-9]\d{0,2})$/.test(token) ? Number(token) : undefined)),
  numberWord,
);

const fraction = oneOf<number>([
  [0.5, '1/2|half|a half|one-half|आधी|आधा|aadhi|aadha|adhi|adha'],
  [
    0.25,
    '1/4|1/4th|quarter|a quarter|one-quarter|one quarter|one fourth|one-fourth|चौथाई|एक चौथाई',
  ],
  [
    0.75,
    '3/4|3/4th|three quarter|three quarters|three fourths|three-quarters|three fourth|three-fourths|पौन|पौनी|तीन चौथाई',
  ],
]);

/** An amount that only a count of tablets or spoons would be written as. */
export const fractional = anyOf<number>(
  fraction,
  oneOf([
    [1.25, 'सवा'],
    [1.5, 'डेढ़|dedh'],
    [2.5, 'ढाई|dhai|dhaai'],
  ]),
  rule([count, 'and|&', fraction], (whole, _, part) => whole + part),
  // In words the "and" is needed: "two half tablets" are not two and a half.
  rule(
    [
      count,
      oneOf([
        [0.5, '1/2'],
        [0.25, '1/4'],
        [0.75, '3/4'],
      ]),
    ],
    (whole, part) => whole < 20 && whole + part,
  ),
  rule(['साढ़े|sadhe', count], (_, whole) => whole + 0.5),
);

const multiple = oneOf<number>([
  [1e3, 'k|thousand|हज़ार'],
  [1e5, 'lakh|lakhs|lac|लाख'],
  [1e6, 'million|mega'],
]);

export const amount = anyOf<number>(
  fractional,
  rule([anyOf(numeral, numberWord), optional(multiple)], (value, times = 1) =>
    Number((value * times).toPrecision(12)),
  ),
);

export const TO = '-|to|or|से|या|se|ya';

export const rangeOf = (value: Parser<number>) =>
  anyOf<Range>(
    rule([value], only => only > 0 && exactly(only)),
    rule([value, TO, value], (least, _, most) => least > 0 && least < most && {least, most}),
  );

export const countRange = rangeOf(count);

import * as p from 'peberminta';

import {exactly, isPieceUnit, isStrengthUnit} from '../schedule';
import {spellingsOf} from '../terms/term';
import {isUncounted, UNIT_TERMS} from '../terms/units';
import type {Clause, WrittenDose} from './clause';
import {amount, count, fractional, rangeOf, TO} from './numbers';
import {anyOf, oneOf, optional, rule} from './parsers';

const anyUnit = oneOf(spellingsOf(UNIT_TERMS));
const unit = rule([anyUnit], found => !isUncounted(found) && found);
const strengthUnit = rule([unit], found => isStrengthUnit(found) && found);

export const writtenDose = anyOf<WrittenDose>(
  rule([fractional], value => ({...exactly(value), isFraction: true})),
  rule([rangeOf(amount), optional(unit)], (range, of) => ({...range, unit: of})),
  rule([fractional, 'a|an|of a|of', unit], (value, _, of) => ({...exactly(value), unit: of})),
  rule(['a|an|01', unit], (_, of) => ({...exactly(1), unit: of})),
  rule(
    [
      oneOf([
        [1, 'i'],
        [2, 'ii'],
        [3, 'iii'],
      ]),
      unit,
    ],
    (pieces, of) => isPieceUnit(of) && {...exactly(pieces), unit: of},
  ),
  rule([anyUnit], of => isUncounted(of) && {...exactly(1), unit: of}),
  rule([amount, 'miu'], millions => ({...exactly(Math.round(millions * 1e6)), unit: 'unit'})),
  rule(
    [amount, unit, TO, amount, unit],
    (least, of, _, most, again) =>
      of === again && least > 0 && least < most && {least, most, unit: of},
  ),
  rule([rangeOf(amount), unit, '/kg|per kg|प्रति किलो'], (range, of) => ({
    ...range,
    unit: of,
    isPerKg: true,
  })),
  rule(
    [count, 'x', amount, strengthUnit],
    (pieces, _, size, of) => pieces <= 10 && size > 0 && {...exactly(pieces * size), unit: of},
  ),
);

const patternPart = anyOf(
  rule([amount, optional(unit)], (value, of) => ({value, unit: of})),
  rule(['x|o'], () => ({value: 0, unit: undefined})),
);

const patternWith = (separator: string) =>
  rule([p.sepBy1(patternPart, oneOf([[true, separator]]))], (parts): Clause[] | false => {
    const units = [...new Set(parts.flatMap(part => part.unit ?? []))];
    const amounts = parts.map(part => part.value);
    const isPattern = parts.length > 2 && units.length < 2 && amounts.some(Boolean);
    return isPattern && [{kind: 'pattern', amounts, unit: units[0]}];
  });

const PER_DOSE = '/dose|per dose|each time|each dose|हर बार';
const DIVIDED = 'divided|in divided doses|divided doses|in total|total';

export const doseClauses = anyOf<Clause[]>(
  rule([writtenDose, optional(PER_DOSE)], dose => [{kind: 'dose', dose}]),
  rule(
    [writtenDose, '/day|/d|per day|a day|/24 h|/24 hours'],
    dose => dose.unit && [{kind: 'dose', dose}, {kind: 'dailyTotal'}, {kind: 'daily'}],
  ),
  rule(
    [writtenDose, 'of|x', amount, strengthUnit, optional('each')],
    (dose, _, size, of) =>
      dose.unit && [
        {kind: 'dose', dose},
        {kind: 'strength', amounts: [size], unit: of},
      ],
  ),
  // "500 mg x 2" is two of that strength, or one for two days.
  rule([amount, strengthUnit, 'x', count, p.end], (size, of, _, number) => {
    const doseOf = (total: number): Clause => ({kind: 'dose', dose: {...exactly(total), unit: of}});
    const days: Clause = {kind: 'courseCount', count: number, isDoses: false};
    return (
      number > 1 &&
      number <= 4 && [{kind: 'either', meanings: [[doseOf(size * number)], [doseOf(size), days]]}]
    );
  }),
  rule(
    [amount, strengthUnit, '/|per|in', optional(amount), 'ml'],
    (size, of, _, perMl = 1) => perMl > 0 && [{kind: 'strength', amounts: [size], unit: of, perMl}],
  ),
  rule([amount, optional('mg'), '/|+', amount, 'mg'], (first, _, __, second) => [
    {kind: 'strength', amounts: [first, second], unit: 'mg'},
  ]),
  ...['-|--|_', '+', '/', ':'].map(patternWith),
  rule([unit], of => of !== 'dose' && [{kind: 'unit', unit: of}]),
  rule(['apply|to apply|to be applied|लगाएँ|लगायें|लगाना|लगाओ|lagaye|lagayein|lagana|lagao'], () => [
    {kind: 'apply'},
  ]),
  rule(['inject'], () => [{kind: 'inject'}]),
  rule([DIVIDED], () => [{kind: 'dailyTotal'}]),
  rule(['in|divided in|divided into', count, 'divided doses|doses'], (_, doses) => [
    {kind: 'dailyTotal'},
    {kind: 'times', times: exactly(doses), isADay: true},
  ]),
);

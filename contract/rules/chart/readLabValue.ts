import type {
  Comparator,
  LabFlag,
  LabKnowledge,
  LabRange,
  LabTest,
  LabUnit,
} from '../../schemas/chartKnowledge';
import type {Patient} from '../../schemas/patients';
import {ageInYears} from '../patients/age';
import {isCertainly, type Figure} from './compareFigure';
import {findLabTest} from './labTests';
import {flagOfWord, readFigure, readRange, unitKey, type Bounds} from './labText';

export type Person = Pick<Patient, 'dob' | 'sex'>;

export type TypedLabValue = {
  test: string;
  value: string;
  unit?: string | null;
  range?: string | null;
};

export type LabReading = {
  /** Null for a test that is not listed, whose `name` is then as typed. */
  testId: string | null;
  name: string;
  number: number | null;
  comparator: Comparator | null;
  /** The unit of `number` and `range`: the one written, or the one that the value makes plain. */
  unit: string | null;
  /** The value in the test's usual unit. Null if the unit is not known. */
  standard: {number: number; unit: string} | null;
  /** The lab's own, or else the usual one for the patient. */
  range: Bounds | null;
  flag: LabFlag | null;
};

const round = (number: number, digits: number) => Number(number.toPrecision(digits));
const toUsual = (number: number, {factor, offset = 0}: LabUnit) =>
  round(number * factor + offset, 8);
const fromUsual = (number: number, {factor, offset = 0}: LabUnit) =>
  round((number - offset) / factor, 3);

const convert = ({low, high}: Bounds, change: (number: number) => number): Bounds => ({
  ...(low !== undefined && {low: change(low)}),
  ...(high !== undefined && {high: change(high)}),
});

export const toUsualRange = (range: Bounds, unit: LabUnit) =>
  convert(range, edge => toUsual(edge, unit));

/** The usual and critical figures for a patient's age and sex, in the test's usual unit. */
export const usualRangeOf = ({ranges}: LabTest, {dob, sex}: Person, date: string): LabRange => {
  const age = ageInYears(dob, date);
  const fitting = ranges.filter(
    row => (row.sex ?? sex) === sex && age < (row.underYears ?? Infinity),
  );
  return Object.assign({}, ...fitting);
};

const findUnit = (units: LabUnit[], written: string, numbers: number[]) => {
  if (written) {
    return units.find(({unit}) => unitKey(unit) === unitKey(written));
  }
  return units.find(({plainFrom = Infinity, plainTo = Infinity}) =>
    numbers.every(number => number >= plainFrom && number <= plainTo),
  );
};

const flagWithin = (figure: Figure, {low, high}: Bounds): LabFlag | null => {
  if (isCertainly(figure, '<', low)) {
    return 'low';
  }
  if (isCertainly(figure, '>', high)) {
    return 'high';
  }
  const isInside =
    (!low || isCertainly(figure, '>=', low)) &&
    (high === undefined || isCertainly(figure, '<=', high));
  return isInside && (low ?? high) !== undefined ? 'normal' : null;
};

/** Labs print a count of 85,000 beside a range in lakhs, so a range may have a unit of its own. */
const readOwnRange = (text: string, units: LabUnit[], valueUnit?: LabUnit) => {
  const range = readRange(text);
  if (!range) {
    return undefined;
  }
  const edges = [range.high ?? range.low ?? 0];
  const isCount = units[0]?.unit === '/cumm';
  const unit = range.unit || isCount ? findUnit(units, range.unit, edges) : undefined;
  return convert(range, edge =>
    unit && valueUnit && unit.factor !== valueUnit.factor
      ? fromUsual(toUsual(edge, unit), valueUnit)
      : edge,
  );
};

/** Reads one line of a report. What cannot be told for certain is null, never a guess. */
export const readLabValue = (
  typed: TypedLabValue,
  person: Person,
  takenOn: string,
  knowledge: LabKnowledge,
): LabReading => {
  const test = findLabTest(typed.test, knowledge);
  const named = {testId: test?.id ?? null, name: test?.name ?? typed.test.trim()};
  const units = test?.units ?? [];
  const figure = readFigure(typed.value);
  if (!figure) {
    const flag = test && (units.length === 0 || test.shows) ? flagOfWord(typed.value) : null;
    return {
      ...named,
      number: null,
      comparator: null,
      unit: null,
      standard: null,
      range: null,
      flag,
    };
  }
  const {number, comparator} = figure;
  // "1.2 lakh" in the value outranks the unit that the form offered.
  const written = figure.unit || (typed.unit?.trim() ?? '');
  const unit = findUnit(units, written, [number]);
  const usual = test && unit ? usualRangeOf(test, person, takenOn) : {};
  const range =
    readOwnRange(typed.range ?? '', units, unit) ??
    (unit && convert(usual, edge => fromUsual(edge, unit)));
  const standard = unit && {number: toUsual(number, unit), unit: units[0]?.unit ?? unit.unit};
  const flag = range ? flagWithin(figure, range) : null;
  const isCritical =
    standard &&
    ((flag === 'low' && isCertainly({...standard, comparator}, '<', usual.criticalLow)) ||
      (flag === 'high' && isCertainly({...standard, comparator}, '>=', usual.criticalHigh)));
  return {
    ...named,
    number,
    comparator,
    unit: unit?.unit ?? (written || null),
    standard: standard ?? null,
    range: range ?? null,
    flag: isCritical ? 'critical' : flag,
  };
};

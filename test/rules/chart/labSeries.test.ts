import {expect, test} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {judgeLabValue} from '../../../contract/rules/chart/judgeLabValue';
import {groupByTest, listCriticalValues, trendOf} from '../../../contract/rules/chart/labSeries';
import {safetyKnowledge} from '../../../server/src/features/medicines/catalogue';

const TODAY = '2026-11-24';
const IN_ERROR = {enteredInErrorAt: `${TODAY}T08:00:00Z`};

const taken = (daysAgo, name, value, more = {}) => {
  const typed = {test: name, value, takenOn: shiftDate(TODAY, -daysAgo), ...more};
  return {...typed, ...judgeLabValue(typed, {dob: '1970-01-01', sex: 'm'}, safetyKnowledge)};
};

test('a trend joins the names and units of one test, and leaves out what has no place on its axis', () => {
  const series = groupByTest([
    taken(0, 'Creatinine', '9', IN_ERROR),
    taken(1, 'Creatinine', '3', {unit: 'furlongs'}),
    taken(2, 'S. Creatinine', '176.8', {unit: 'µmol/L', range: '44.2-88.4'}),
    taken(3, 'creatinine, serum', 'Clotted'),
    taken(4, 'Creatinine', '1,1'),
  ]);
  expect(series.map(trendOf)).toMatchObject([
    {
      unit: 'mg/dL',
      range: {low: expect.closeTo(0.5), high: expect.closeTo(1)},
      points: [{number: 1.1}, {number: expect.closeTo(2)}],
    },
  ]);
});

test('an unknown test is plotted only with values in the same unit', () => {
  const units = ['mcg/dl', 'µmol/L', 'µg/dL'];
  const [series] = groupByTest(units.map((unit, day) => taken(day, 'Zinc', `7${day}`, {unit})));
  expect(trendOf(series).points).toMatchObject([{number: 72}, {number: 70}]);
});

test.each([
  ['30 days old', [taken(30, 'K', '6.4')], 1],
  ['31 days old', [taken(31, 'K', '6.4')], 0],
  ['rechecked', [taken(0, 'Potassium', '4.9'), taken(2, 'K', '6.4')], 0],
  ['rechecked with a spoilt sample', [taken(0, 'K', 'Haemolysed'), taken(2, 'K', '6.4')], 1],
  ['rechecked in error', [taken(0, 'K', '4.9', IN_ERROR), taken(2, 'K', '6.4')], 1],
])('a critical value that is %s', (_name, values, shownCount) => {
  expect(listCriticalValues(values, TODAY)).toHaveLength(shownCount);
});

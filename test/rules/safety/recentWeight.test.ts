import {expect, test} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {recentWeight} from '../../../contract/rules/patients/recentWeight';

const weighing = {weightKg: 9, date: '2027-03-10'};

test.each([
  ['at birth', '2027-03-10', 7],
  ['at two months', '2027-01-10', 14],
  ['at nine months', '2026-06-10', 30],
  ['at three years', '2024-03-10', 90],
  ['at seventeen', '2010-03-10', 180],
  ['at forty', '1987-03-10', 365],
])('a weight taken %s (born %s) is good for %i days', (_, dob, days) => {
  expect(recentWeight(dob, shiftDate(weighing.date, days), weighing)).toBe(9);
  expect(recentWeight(dob, shiftDate(weighing.date, days + 1), weighing)).toBeNull();
});

test('a patient who was never weighed has no weight', () => {
  expect(recentWeight('2024-03-10', '2027-03-10', undefined)).toBeNull();
});

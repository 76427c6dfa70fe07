import {expect, test} from 'vitest';

import {dueDateAfter} from '../../contract/rules/followUps';
import {readTypedTime} from '../../src/widgets/hours/typedTime';

test.each([
  ['9', false, '09:00'],
  ['930', true, '21:30'],
  ['12', false, '00:00'],
  ['12.15', true, '12:15'],
  ['1730', false, '17:30'],
  ['५:३०', true, '17:30'],
  ['9:5', false, undefined],
  ['975', false, undefined],
  ['25', false, undefined],
  ['', false, undefined],
])('the typed time %j, with pm %s, is %s', (text, isPm, time) => {
  expect(readTypedTime({text, isPm})).toBe(time);
});

test('a follow-up passes over a weekly day off, but is not put off for leave', () => {
  const thursday = '2027-02-04';
  const hours = {
    weekly: [{weekday: 1, from: '09:00', to: '13:00'}],
    slotMin: 15,
    leave: [{id: 'leave', from: '2027-02-08', to: '2027-03-08'}],
  };
  expect(dueDateAfter(thursday, 'threeDays')).toBe('2027-02-07');
  expect(dueDateAfter(thursday, 'threeDays', hours)).toBe('2027-02-08');
});

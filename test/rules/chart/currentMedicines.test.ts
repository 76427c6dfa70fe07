import {expect, test} from 'vitest';

import {isLongTerm} from '../../../contract/rules/chart/isLongTerm';
import {summariseHistory} from '../../../contract/rules/chart/summariseHistory';
import {findMedicine, item, kindsOf, prescribe} from '../safety/prescribe';
import {ago, CONTEXT, currentOf, historyOf, noted, sent} from './history';

const WARFARIN = 'Warfarin 5 mg; 1 tablet; OD; 30';
const namesOf = list => list.map(({name}) => name.replace(' tablet', ''));

test.each(
  Object.entries({
    'Warfarin 5 mg; 1 tablet; OD; 5': true,
    'Amlodipine 5 mg; 1 tablet; stat; 1': false,
    'Prednisolone 5 mg; 1 tablet; OD; 5': false,
    'Prednisolone 5 mg; 1 tablet; OD; 30': true,
    'Furosemide 40 mg; 1 tablet; OD; 5': false,
    'Doxycycline 100 mg; 1 capsule; OD; 90': false,
  }),
)('%s is long-term: %s', (written, expected) => {
  const each = item(written);
  expect(isLongTerm(each, findMedicine(each.medicineId), CONTEXT.knowledge)).toBe(expected);
});

test('a course ends, and a long-term medicine stays in the checks with its refill overdue', () => {
  const runningCourses = currentOf([sent(40, [WARFARIN, 'Paracetamol 500 mg'])]);
  expect(runningCourses).toMatchObject([{isLongTerm: true, refillOverdueDays: 11}]);
  expect(kindsOf(prescribe(['Ibuprofen 400 mg'], {runningCourses}))).toEqual(['interaction']);
});

test("the doctor's mark overrides the catalogue", () => {
  const items = [
    {...item(WARFARIN), isLongTerm: false},
    {...item('Paracetamol 500 mg'), isLongTerm: true},
  ];
  expect(namesOf(currentOf([sent(40, items)]))).toEqual(['Paracetamol 500 mg']);
});

test('a new strength or brand replaces the old, which a stop does not bring back', () => {
  const prescriptions = [sent(5, ['Telma 80']), sent(20, ['Telmisartan 40 mg tablet'])];
  expect(currentOf(prescriptions)).toMatchObject([{name: 'Telma 80 tablet', takenSince: ago(20)}]);
  expect(currentOf(prescriptions, {stops: [noted(1, 'Telma 80')]})).toEqual([]);
});

test('two strengths that were prescribed together both stay', () => {
  expect(currentOf([sent(5, [WARFARIN, 'Warfarin 1 mg'])])).toHaveLength(2);
});

test.each([
  ['a refill', item(WARFARIN)],
  ['a new dose', item('Warfarin 5 mg; 1/2 tablet; OD; 30')],
  ['a last course', {...item(WARFARIN), isLongTerm: false}],
])('%s of one of two strengths leaves the other, in a summary too', (_case, again) => {
  const prescriptions = [
    sent(25, [WARFARIN, 'Warfarin 1 mg']),
    sent(9, [], {items: [again]}),
    sent(2, [], {items: [again]}),
    sent(1, ['Paracetamol 500 mg']),
  ];
  const current = currentOf(prescriptions);
  expect(namesOf(current)).toEqual(['Paracetamol 500 mg', 'Warfarin 5 mg', 'Warfarin 1 mg']);
  const summary = summariseHistory(historyOf(prescriptions), CONTEXT);
  expect(currentOf(prescriptions, {summary})).toEqual(current);
});

test('the other strength counts in the checks of that refill', () => {
  const runningCourses = currentOf([sent(25, [WARFARIN, 'Warfarin 1 mg'])]);
  const {warnings, notes} = prescribe([WARFARIN], {runningCourses});
  expect(warnings).toEqual([]);
  expect(notes.map(({rule}) => rule)).toEqual(['sameIngredientRunning']);
});

test('two strengths from elsewhere both stay if they were noted on one day', () => {
  const after = days =>
    namesOf(currentOf([], {fromElsewhere: [noted(9, WARFARIN), noted(days, 'Warfarin 1 mg')]}));
  expect(after(9).sort()).toEqual(['Warfarin 1 mg', 'Warfarin 5 mg']);
  expect(after(2)).toEqual(['Warfarin 1 mg']);
});

test('a later prescription restarts a stopped medicine', () => {
  const current = currentOf([sent(20, [WARFARIN]), sent(2, [WARFARIN])], {
    stops: [noted(9, WARFARIN)],
  });
  expect(current).toMatchObject([{takenSince: ago(2)}]);
});

test('a short course at another strength only interrupts a long-term one', () => {
  const after = days =>
    namesOf(
      currentOf([
        sent(20, ['Prednisolone 5 mg; 1 tablet; OD; 90']),
        sent(days, ['Prednisolone 20 mg; 2 tablets; OD; 5']),
      ]),
    );
  expect([after(2), after(8)]).toEqual([['Prednisolone 20 mg'], ['Prednisolone 5 mg']]);
});

test('a medicine from elsewhere is checked until it is stopped, and needs no refill', () => {
  const fromElsewhere = [noted(400, WARFARIN)];
  const runningCourses = currentOf([], {fromElsewhere});
  expect(runningCourses).toMatchObject([{endDate: null, refillOverdueDays: 0}]);
  expect(kindsOf(prescribe(['Ibuprofen 400 mg'], {runningCourses}))).toEqual(['interaction']);
  expect(currentOf([], {fromElsewhere, stops: [noted(1, WARFARIN)]})).toEqual([]);
});

test('an item that was not supplied is replaced without a duplicate warning', () => {
  const first = sent(0, ['Ibuprofen 400 mg'], {at: `${ago(0)}T04:00:00Z`});
  const unsupplied = {...first, notSupplied: [first.items[0].medicineId]};
  const kindsAfter = earlier =>
    kindsOf(prescribe(['Naproxen 250 mg'], {runningCourses: currentOf([earlier])}));
  expect([kindsAfter(first), kindsAfter(unsupplied)]).toEqual([['duplicate'], []]);
  expect(namesOf(currentOf([unsupplied, sent(0, ['Naproxen 250 mg'])]))).toEqual([
    'Naproxen 250 mg',
  ]);
});

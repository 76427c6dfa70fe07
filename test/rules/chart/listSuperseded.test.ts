import {expect, test} from 'vitest';

import {listSuperseded} from '../../../contract/rules/chart/listSuperseded';
import {item} from '../safety/prescribe';
import {CONTEXT, historyOf, noted, sent} from './history';

const AMLODIPINE = 'Amlodipine 5 mg tablet; 1 tablet; OD; 30';
const STEROID = 'Prednisolone 5 mg; 1 tablet; OD; 90';
const WARFARINS = ['Warfarin 5 mg; 1 tablet; OD; 30', 'Warfarin 1 mg tablet; 1 tablet; OD; 30'];

const marksOf = (items, history) =>
  listSuperseded({items: items.map(item), confirmedWarnings: []}, history, CONTEXT).map(
    ({name, isInterrupted}) => `${isInterrupted ? 'interrupts' : 'ends'} ${name}`,
  );

test.each([
  ['a new strength', [AMLODIPINE], ['Amlodipine 10 mg tablet'], ['ends Amlodipine 5 mg tablet']],
  ['a brand', ['Telmisartan 40 mg tablet'], ['Telma 80'], ['ends Telmisartan 40 mg tablet']],
  [
    'a new dose',
    [AMLODIPINE],
    ['Amlodipine 5 mg tablet; 2 tablets; OD; 30'],
    ['ends Amlodipine 5 mg tablet'],
  ],
  ['a longer refill', [AMLODIPINE], ['Amlodipine 5 mg tablet; 1 tab; once daily; 90'], []],
  ['another medicine', [AMLODIPINE], ['Paracetamol 500 mg'], []],
  ['a course that had ended', ['Paracetamol 500 mg'], ['Paracetamol 650 mg'], []],
  ['a refill of two strengths', WARFARINS, WARFARINS, []],
  ['a refill of one of two strengths', WARFARINS, [WARFARINS[0]], []],
  [
    'a new dose of one of two strengths',
    WARFARINS,
    ['Warfarin 1 mg tablet; 1/2 tablet; OD; 30'],
    ['ends Warfarin 1 mg tablet'],
  ],
  [
    'a third strength',
    WARFARINS,
    ['Warfarin 2 mg'],
    ['ends Warfarin 5 mg tablet', 'ends Warfarin 1 mg tablet'],
  ],
  [
    'one of two strengths changed',
    WARFARINS,
    [WARFARINS[0], 'Warfarin 2 mg'],
    ['ends Warfarin 1 mg tablet'],
  ],
  [
    'a burst',
    [STEROID],
    ['Prednisolone 20 mg; 2 tablets; OD; 5'],
    ['interrupts Prednisolone 5 mg tablet'],
  ],
  [
    'a burst of the same tablets',
    [STEROID],
    ['Prednisolone 5 mg; 4 tablets; OD; 5'],
    ['interrupts Prednisolone 5 mg tablet'],
  ],
])('%s', (_case, earlier, items, marks) => {
  expect(marksOf(items, historyOf([sent(20, earlier)]))).toEqual(marks);
});

test('a refill that cuts a burst short says so', () => {
  const history = historyOf([
    sent(20, [STEROID]),
    sent(1, ['Prednisolone 20 mg; 2 tablets; OD; 5']),
  ]);
  expect(marksOf([STEROID], history)).toEqual(['ends Prednisolone 20 mg tablet']);
});

test('a medicine from elsewhere is replaced too, and its unknown dose is no change', () => {
  const history = historyOf([], {fromElsewhere: [noted(20, AMLODIPINE)]});
  expect(marksOf(['Amlodipine 10 mg tablet'], history)).toEqual(['ends Amlodipine 5 mg tablet']);
  expect(marksOf([AMLODIPINE], history)).toEqual([]);
});

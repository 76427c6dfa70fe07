import {expect, test} from 'vitest';

import {toDoseGrid} from '../../contract/rules/paper/toDoseGrid';
import {printedStarter, starterItem} from '../../dev/starterItem';

const TABLET = 'Prednisolone 10 mg tablet';
const SYRUP = 'Paracetamol 125 mg/5 ml syrup';

const read = (name, dose, frequency, instructions = '') =>
  printedStarter(starterItem(name, {dose, frequency, instructions, days: 14})).directions;

const show = ({days, cells}) =>
  `${days} ${cells.map(cell => (cell ? cell.amount + cell.unit : 0)).join(' | ')}`.trim();

test.each([
  [[TABLET, '1 tablet', '1-0-1'], ['1 | 0 | 1']],
  [[TABLET, '1/2 tablet', 'At bedtime'], ['0 | 0 | 1/2']],
  [[TABLET, '1 tablet', '1-1-1-1'], ['1 | 1 | 1 | 1']],
  [[TABLET, '20 mg', 'In the morning'], ['20mg | 0 | 0']],
  [[TABLET, '1 tablet', 'Once a day', 'Before breakfast'], ['1 | 0 | 0']],
  [[SYRUP, '2.5 ml', '1-1-1'], ['2.5ml | 2.5ml | 2.5ml']],
  [
    [TABLET, '2 tablets', 'In the morning for 7 days, then 1 tablet in the morning for 7 days'],
    ['Day 1–7 2 | 0 | 0', 'Day 8–14 1 | 0 | 0'],
  ],
])('%j has the grid %j', (typed, rows) => {
  expect(toDoseGrid(read(...typed), 'en').rows.map(show)).toEqual(rows);
});

test.each([
  'Twice a day',
  'Every 8 hours',
  'Once a week in the morning',
  'In the morning on alternate days',
  'At night when needed',
  'Single dose',
  'In the morning for 7 days, then 1 tablet on alternate days for 7 days',
])('"%s" is read, and has no grid', frequency => {
  const directions = read(TABLET, '1 tablet', frequency);
  expect(directions).not.toBeNull();
  expect(toDoseGrid(directions, 'en')).toBeNull();
});

test('directions that were not read have no grid', () => {
  expect(toDoseGrid(read(TABLET, '1 tablet', '1-0-1 but double on market days'), 'en')).toBeNull();
});

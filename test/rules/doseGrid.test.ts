import {expect, test} from 'vitest';

import {toDoseGrid} from '../../contract/rules/paper/toDoseGrid';
import {printedStarter, starterItem} from '../../dev/starterItem';

const TABLET = 'Prednisolone 10 mg tablet';
const SYRUP = 'Paracetamol 125 mg/5 ml syrup';

const read = (name, dose, frequency, instructions = '') =>
  printedStarter(starterItem(name, {dose, frequency, instructions, days: 14}));

const show = ({days, cells}) =>
  `${days} ${cells.map(cell => (cell ? cell.amount + cell.unit : 0)).join(' | ')}`.trim();

test.each([
  [[TABLET, '1 tablet', '1-0-1'], ['1 | 0 | 1']],
  [[TABLET, '1/2 tablet', 'At bedtime'], ['0 | 0 | 1/2']],
  [[TABLET, '1 tablet', '1-1-1-1'], ['1 | 1 | 1 | 1']],
  [[TABLET, '20 mg', 'In the morning'], ['20mg | 0 | 0']],
  [[TABLET, '1 tablet', 'Once a day', 'Before breakfast'], ['1 | 0 | 0']],
  [[TABLET, '1 tablet', 'Once a day'], ['1']],
  [[TABLET, '1 tablet', 'BD'], ['1 | 0 | 1']],
  [[TABLET, '1 tablet', 'Twice a day', 'After breakfast and lunch'], ['1 | 1 | 0']],
  [[TABLET, '1 tablet', 'Four times a day'], ['1 | 1 | 1 | 1']],
  [[SYRUP, '5 ml', 'Three times a day'], ['5ml | 5ml | 5ml']],
  [[SYRUP, '2.5 ml', '1-1-1'], ['2.5ml | 2.5ml | 2.5ml']],
  [
    [TABLET, '2 tablets', 'In the morning for 7 days, then 1 tablet in the morning for 7 days'],
    ['Day 1–7 2 | 0 | 0', 'Day 8–14 1 | 0 | 0'],
  ],
])('%j has the grid %j', (typed, rows) => {
  expect(toDoseGrid(read(...typed), 'en').rows.map(show)).toEqual(rows);
});

test.each([
  '2-3 times a day',
  '5 times a day',
  'Twice a day for 7 days, then 1 tablet once a day for 7 days',
  'Every 8 hours',
  'Once a week in the morning',
  'In the morning on alternate days',
  'At night when needed',
  'Single dose',
  'In the morning for 7 days, then 1 tablet on alternate days for 7 days',
])('"%s" is read, and has no grid', frequency => {
  const item = read(TABLET, '1 tablet', frequency);
  expect(item.directions).not.toBeNull();
  expect(toDoseGrid(item, 'en')).toBeNull();
});

test.each(['Furosemide 40 mg tablet', 'Isosorbide mononitrate 20 mg tablet'])(
  'the second dose of %s is not put at night',
  name => expect(toDoseGrid(read(name, '1 tablet', 'Twice a day'), 'en')).toBeNull(),
);

test('directions that were not read have no grid', () => {
  expect(toDoseGrid(read(TABLET, '1 tablet', '1-0-1 but double on market days'), 'en')).toBeNull();
});

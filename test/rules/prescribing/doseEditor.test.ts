import fc from 'fast-check';
import {expect, test} from 'vitest';

import {readDirections} from '../../../contract/rules/directions/readDirections';
import {toPrintedItem} from '../../../contract/rules/directions/toPrintedItem';
import {wordDose} from '../../../contract/rules/directions/wording/wordAmounts';
import {wordDirections} from '../../../contract/rules/directions/wording/wordDirections';
import {
  dailyChipsOf,
  DAYS_APART_CHIPS,
  foodChipsOf,
  siteChipsOf,
  TIMINGS,
} from '../../../contract/rules/medicines/chips';
import {
  joinSteps,
  listBlankFields,
  splitIntoSteps,
} from '../../../contract/rules/prescribing/doseFields';
import {withFood, withSite} from '../../../contract/rules/prescribing/editInstructions';
import {
  isSameTiming,
  toAsNeeded,
  toggleWeekday,
} from '../../../contract/rules/prescribing/editTiming';
import {equivalentOf} from '../../../contract/rules/prescribing/equivalentOf';
import {starterItem} from '../../../dev/starterItem';
import {starterById, starterProducts} from '../../../server/src/features/medicines/catalogue';
import {anyDirections} from '../directions/anyDirections';

const PREDNISOLONE = starterItem('Prednisolone 10 mg tablet');
const productOf = item => starterById.get(item.medicineId);

/** Rows as `dose|frequency|days`, with ` > ` between them. */
const fieldsOf = (rows, instructions = '') => ({
  steps: rows.split(' > ').map(row => {
    const [dose, frequency, days] = row.split('|');
    return {dose, frequency, days};
  }),
  instructions,
});

// prettier-ignore
test.each([
  ['2 tablets|1-0-1|3 > 1 tab|100|4', '2 tablets morning and night for 3 days, then 1 tablet in the morning for 4 days', 16],
  ['10 mg|OD|4 > 5|OD|4', '10 mg once a day for 4 days, then 5 mg once a day for 4 days', 6],
  ['2 tablets|1-0-1|3 > 1|1-0-1|3', '2 tablets morning and night for 3 days, then 1 tablet morning and night for 3 days', 18],
  ['2 tablets|1-0-1|3 > 1/2|1-0-1|3', '2 tablets morning and night for 3 days, then 1/2 tablet morning and night for 3 days', 15],
  ['1 tablet|Single dose|14 > 1 tablet|Single dose|1', '1 tablet once only, then after 14 days, 1 tablet once only', 2],
  ['1 tablet|Single dose|14 > 1|Single dose|1', '1 tablet once only, then after 14 days, 1 tablet once only', 2],
  ['2 tablets|stat|0 > 1 tablet|TDS|2', '2 tablets now, once only, then 1 tablet three times a day for 2 days', 8],
  ['1 tablet|TDS|3 > 1 tablet|SOS|2', '1 tablet three times a day for 3 days, then 1 tablet when needed for 2 days', undefined],
  ['1 tablet|BD x 1 week|', '1 tablet twice a day for 7 days', 14],
  ['2 tablets|OD|3 > 1 tablet|as per chart|3', '2 tablets; OD, for 3 days, then 1 tablet, as per chart, for 3 days; for 6 days', undefined],
])('the rows %s print "%s"', (rows, wording, amount) => {
  const product = productOf(PREDNISOLONE);
  const printed = toPrintedItem({...PREDNISOLONE, ...joinSteps(fieldsOf(rows), product)}, product);
  expect([printed.wording.en, printed.quantity?.amount]).toEqual([wording, amount]);
});

test('any directions, split into rows and joined again, print the same', () => {
  fc.assert(
    fc.property(anyDirections, directions => {
      const reading = readDirections(joinSteps(splitIntoSteps(directions)));
      expect(reading.directions && wordDirections(reading.directions, 'en')).toBe(
        wordDirections(directions, 'en'),
      );
    }),
    {seed: 1},
  );
});

test.each([
  ['1 tablet||5', ['frequency']],
  ['|BD|', ['dose', 'days']],
  ['12-0-8 units||30', []],
  ['1 tablet|stat|', []],
])('the row %s lacks %j', (rows, blank) => {
  expect(listBlankFields(fieldsOf(rows)).map(({field}) => field)).toEqual(blank);
});

test("no chip leaves a starter medicine's default unread", () => {
  const unread = starterProducts
    .filter(product => product.defaultDose)
    .flatMap(product => {
      const item = starterItem(product.name, {days: 30});
      const {patterns, timings} = dailyChipsOf(product);
      const frequencies = [
        ...patterns,
        ...[...timings, ...DAYS_APART_CHIPS].map(timing => TIMINGS[timing]),
        'Every 8 hours',
        toggleWeekday(item.frequency, 7),
        toAsNeeded(item.frequency, 3),
      ];
      return [
        ...frequencies.map(frequency => ({frequency, instructions: ''})),
        ...foodChipsOf(product).map(food => ({instructions: withFood(item.instructions, food)})),
        ...siteChipsOf(product).map(site => ({instructions: withSite(item.instructions, site)})),
      ]
        .map(change => ({...item, ...change}))
        .filter(changed => readDirections(changed, product).status === 'unread')
        .map(({name, dose, frequency, instructions}) =>
          [name, dose, frequency, instructions].join('|'),
        );
    });
  expect(unread).toEqual([]);
});

test('a chip changes its own part of the text and keeps the rest', () => {
  expect(withFood('pc, stop if rash. Mix in 2.5 ml', 'before')).toBe(
    'Before food. stop if rash. Mix in 2.5 ml',
  );
  expect(withFood('Shake well, After food')).toBe('Shake well');
  expect(withSite('LE', {part: 'eye', side: 'both'})).toBe('In each eye');
  expect(toAsNeeded('SOS for fever', 4)).toBe('When needed for fever, at most 4 doses a day');
  expect(toggleWeekday(toggleWeekday('0-0-1', 7), 3)).toBe('Every Wednesday and Sunday, at night');
  expect(toggleWeekday('1-1-1', 7)).toBe('Every Sunday');
  expect(isSameTiming('Morning and night', '1-0-1')).toBe(true);
  expect(isSameTiming('2-0-2', '1-0-1')).toBe(false);
});

test.each([
  ['Paracetamol 650 mg tablet', 2, 'tablet', '1300 mg'],
  ['Paracetamol 250 mg/5 ml suspension', 3.5, 'ml', '175 mg'],
  ['Paracetamol 250 mg/5 ml suspension', 125, 'mg', '2.5 ml'],
  ['Prednisolone 10 mg tablet', 25, 'mg', '2½ tablets'],
  ['Paracetamol 650 mg tablet', 500, 'mg', ''],
  ['Ibuprofen 400 mg + Paracetamol 325 mg tablet', 1, 'tablet', '400 mg + 325 mg'],
])('%s: %d %s is "%s"', (name, amount, unit, expected) => {
  const doses = equivalentOf({least: amount, most: amount, unit}, productOf(starterItem(name)));
  expect(doses.map(dose => wordDose(dose, 'en')).join(' + ')).toBe(expected);
});

test('amounts typed under Frequency need no dose, but times alone do', () => {
  const fields = frequency => ({steps: [{dose: '', frequency, days: '30'}], instructions: ''});
  expect(listBlankFields(fields('12-0-8 units'))).toEqual([]);
  expect(joinSteps(fields('12-0-8 units'))).toMatchObject({dose: '12-0-8 units', frequency: ''});
  expect(listBlankFields(fields('1-0-1'))).toEqual([{index: 0, field: 'dose'}]);
});

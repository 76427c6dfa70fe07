import fc from 'fast-check';
import {expect, test} from 'vitest';

import {FOOD_CHIPS, FREQUENCY_CHIPS} from '../../../contract/rules/medicines/chips';
import {
  describeFrequency,
  describeInstructions,
} from '../../../contract/rules/medicines/describeDirections';
import {readDose} from '../../../contract/rules/medicines/readDose';
import {
  describeDose,
  describeQuantity,
  totalQuantity,
} from '../../../contract/rules/medicines/totalQuantity';
import {findMedicine, item, own, prescribe} from '../safety/prescribe';

test.each([
  ['0.25 mg', 0.25, 'mg'],
  ['1g', 1000, 'mg'],
  ['250 µg', 0.25, 'mg'],
  ['1,000 mg', 1000, 'mg'],
  ['2,5 ml', 2.5, 'ml'],
  ['1 tsp', 5, 'ml'],
  ['1/2 tablet', 0.5, 'tablet'],
  ['1½ tabs', 1.5, 'tablet'],
  ['half a tablet', 0.5, 'tablet'],
  ['2 x 500 mg', 1000, 'mg'],
  ['5 ml (250 mg)', 5, 'ml'],
  ['250 mg/5 ml, 10 ml', 10, 'ml'],
  ['60K IU', 60000, 'iu'],
  ['दो गोली', 2, 'tablet'],
])('the dose "%s" is read as %d %s', (text, least, unit) => {
  expect(readDose(text)).toMatchObject({least, unit});
});

test.each([
  ['1-0-1', 'Morning and night', 'सुबह और रात को'],
  ['1 - 1 - 1', 'Morning, afternoon and night', 'सुबह, दोपहर और रात को'],
  ['2-0-½', '2 in the morning and 1/2 at night', 'सुबह 2 और रात को 1/2'],
  ['OD', 'Once a day', 'दिन में एक बार'],
  ['b.i.d.', 'Twice a day', 'दिन में दो बार'],
  ['thrice daily', 'Three times a day', 'दिन में तीन बार'],
  ['QID', 'Four times a day', 'दिन में चार बार'],
  ['HS', 'At night', 'रात को'],
  ['SOS', 'When needed', 'ज़रूरत होने पर'],
  ['q8h', 'Every 8 hours', 'हर 8 घंटे में'],
  ['q4-6h prn', 'Every 4–6 hours, when needed', 'हर 4–6 घंटे में, ज़रूरत होने पर'],
  ['weekly', 'Once a week', 'हफ़्ते में एक बार'],
  ['twice weekly', 'Twice a week', 'हफ़्ते में दो बार'],
  ['alternate days', 'On alternate days', 'एक दिन छोड़कर'],
  ['stat', 'One dose only', 'सिर्फ़ एक बार'],
])('the frequency "%s" is put into words', (text, en, hi) => {
  expect([describeFrequency(text, 'en'), describeFrequency(text, 'hi')]).toEqual([en, hi]);
});

test.each([
  '',
  'as directed',
  'BD for 3 days then OD',
  'every Sunday',
  'SOS for fever',
  'SOS, max 3 times a day',
  '0-0-0',
  '5ml-0-5ml',
  'biweekly',
  '8 am',
  'TDS x 1 week',
  'daily weekly',
  'every 3 months',
  '3 weekly',
  'quarterly',
  'once a year',
  '1-1-1-1-2',
])('the frequency "%s" is left as written, since rewording could lose something', text => {
  expect(describeFrequency(text, 'hi')).toBe(text);
});

test("standard instructions are translated and the doctor's own are kept", () => {
  expect(describeInstructions('after meals, stop if rash', 'hi')).toBe('खाने के बाद, stop if rash');
});

test('every chip has Hindi words', () => {
  const worded = [
    ...FREQUENCY_CHIPS.map(chip => describeFrequency(chip, 'hi')),
    ...FOOD_CHIPS.map(chip => describeInstructions(chip, 'hi')),
  ];
  expect(worded.join()).not.toMatch(/[a-z\d]/i);
});

test.each([
  ['Amoxicillin; 1 capsule; 1-1-1; 5', '15 capsules'],
  ['Paracetamol; 1/2 tablet; TDS; 3', '5 tablets'],
  ['Paracetamol; 1 g; q8h; 2', '12 tablets'],
  ['Paracetamol; 2 tablets; 2-0-2; 2', '8 tablets'],
  ['Paracetamol 250 mg/5 ml; 2.5 ml; QID; 3', '30 ml'],
  ['Paracetamol 250 mg/5 ml; 125 mg; BD; 3', '15 ml'],
  ['Alendronate; 1 tablet; weekly; 28', '4 tablets'],
  ['Albendazole; 1 tablet; stat; 3', '1 tablet'],
  ['Paracetamol; 1 tablet; SOS; 3', null],
  ['Paracetamol; 1-2 tablets; TDS; 3', null],
  ['Prednisolone; 4 tablets; OD; 10; taper by 1 every 2 days', null],
  ['Mupirocin', null],
])('the quantity for %s is %s', (written, expected) => {
  const prescribed = item(written);
  const quantity = totalQuantity(prescribed, findMedicine(prescribed.medicineId));
  expect(quantity && describeQuantity(quantity, 'en')).toBe(expected);
});

test('no text makes a check throw or print a number that is not one', () => {
  const piece = fc.oneof(
    fc.string({unit: 'binary', maxLength: 4}),
    fc.constantFrom(
      ...'0|1|500|1/2|.|-|/| |mg|ml|tab|q|h|x|times|week|every|max|kg|paracetamol|methotrexate|Augmentin|+'.split(
        '|',
      ),
    ),
  );
  const text = fc.array(piece, {maxLength: 8}).map(parts => parts.join(''));
  fc.assert(
    fc.property(text, text, text, text, (composition, dose, frequency, allergy) => {
      const medicine = own('Paracetamol', composition);
      const written = {...item(medicine), dose, frequency};
      const {warnings, notes} = prescribe([written], {allergies: [allergy], age: 5});
      const printed = [...warnings, ...notes].map(({message}) => message);
      printed.push(describeFrequency(frequency, 'en'), totalQuantity(written, medicine)?.amount);
      expect(printed.join()).not.toMatch(/NaN|Infinity/);
    }),
    {seed: 6, numRuns: 1000},
  );
});

test.each([
  ['1 tablet', '1 गोली'],
  ['2 Tablets', '2 गोलियाँ'],
  ['1/2 tablet', '1/2 गोली'],
  ['2.5ml', '2.5 मि.ली.'],
  ['500 mg', '500 mg'],
  ['1 tablet, crushed', '1 tablet, crushed'],
])('the dose "%s" reads "%s" in Hindi, and as typed in English', (typed, inHindi) => {
  expect(describeDose(typed, 'hi')).toBe(inHindi);
  expect(describeDose(typed, 'en')).toBe(typed);
});

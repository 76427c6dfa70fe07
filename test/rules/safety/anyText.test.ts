import fc from 'fast-check';
import {expect, test} from 'vitest';

import {toPrintedItem} from '../../../contract/rules/directions/toPrintedItem';
import {item, own, prescribe} from './prescribe';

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
      const {wording, quantity} = toPrintedItem(written, medicine);
      printed.push(wording.en, wording.hi, quantity?.amount);
      expect(printed.join()).not.toMatch(/NaN|Infinity/);
    }),
    {seed: 6, numRuns: 1000},
  );
});

import {expect, test} from 'vitest';

import {bornYearsAgo, itemOf, own, prescribe} from './prescribe';

const twoOf = (name, composition) => itemOf(own(name, composition), {dose: '2 tablets', days: 3});

test.each([
  [45, undefined, 'Paracetamol 650 mg; 2 tablets; BD; 3', true],
  [45, undefined, twoOf('Paracetamol ER 650', 'Paracetamol 650 mg'), false],
  [45, undefined, twoOf('Tenofovir alafenamide 25', 'Tenofovir alafenamide 25 mg'), true],
  [0.1, 4, 'Vitamin D3 400 IU/ml; 10 ml; stat; 1', true],
  [0.1, 4, 'Vitamin D3 400 IU/ml; 1 ml; OD; 90', false],
  [0.5, 7, 'Choline salicylate; apply; TDS; 5', true],
])('at %d years and %s kg, %j blocks: %s', (years, weightKg, written, blocks) => {
  const {warnings} = prescribe([written], {dob: bornYearsAgo(years), weightKg});
  expect(warnings.length > 0).toBe(blocks);
});

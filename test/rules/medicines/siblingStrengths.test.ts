import {expect, test} from 'vitest';

import {siblingStrengths} from '../../../contract/rules/medicines/siblingStrengths';
import {starterMedicines} from '../../../server/src/features/medicines/catalogue';
import {own} from '../safety/prescribe';

test.each([
  ['Dolo 650 tablet', ['500 mg', '650 mg']],
  ['Calpol 250 suspension', ['120 mg/5 ml', '250 mg/5 ml']],
  ['Amoxicillin 875 mg tablet', ['125 mg', '250 mg', '500 mg', '875 mg']],
  ['Metformin 500 mg sustained-release tablet', ['500 mg', '1000 mg']],
  ['Tacroz Forte 0.1% ointment', ['0.03%', '0.1%']],
  ['Meftal 500 tablet', ['250 mg', '500 mg']],
  ['Insulin aspart 100 IU/ml injection', ['100 IU/ml']],
  ['Ciprofloxacin 0.3% eye drops', ['0.3%']],
])('%s can be switched among %j', (name, strengths) => {
  const medicine = starterMedicines.find(starter => starter.name === name);
  const siblings = siblingStrengths(medicine, starterMedicines);
  expect(siblings.map(({strength}) => strength)).toEqual(strengths);
  expect(siblings).toContain(medicine);
  expect(siblings.filter(({brand}) => brand !== medicine.brand)).toEqual([]);
});

test('of two forms in one strength, the same form is offered', () => {
  const medicine = starterMedicines.find(({name}) => name === 'Mox Kid 125 dispersible tablet');
  expect(siblingStrengths(medicine, starterMedicines)[1].name).toBe(
    'Mox Kid 250 dispersible tablet',
  );
});

test("a clinic's own medicine switches within its name, and never to a retired one", () => {
  const list = [
    own('Zyxtel 40', 'Telmisartan 40 mg'),
    own('Zyxtel 20 mg Tab', 'Telmisartan 20 mg'),
    own('Zyxtel 80', 'Telmisartan 80 mg', {isRetired: true}),
    own('Zyxtel H', 'Telmisartan 40 mg + Hydrochlorothiazide 12.5 mg'),
    own('Qortel 10', 'Telmisartan 10 mg'),
  ];
  expect(siblingStrengths(list[0], [...starterMedicines, ...list])).toEqual([list[1], list[0]]);
});

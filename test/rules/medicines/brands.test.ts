import {expect, test} from 'vitest';

import {splitWords} from '../../../contract/rules/medicines/spelling';
import {resolveAllergy} from '../../../contract/rules/safety/resolveAllergy';
import {safetyKnowledge, starterMedicines} from '../../../server/src/features/medicines/catalogue';
import {kindsOf, prescribe} from '../safety/prescribe';

const brands = starterMedicines.filter(({brand}) => brand);
const namesWhere = isWrong => brands.filter(isWrong).map(({name}) => name);
const named = wanted => starterMedicines.find(({name}) => name === wanted);

test('a brand is its product under its own name and a lasting ID', () => {
  expect(named('Dolo 650 tablet')).toEqual({
    ...named('Paracetamol 650 mg tablet'),
    id: '774d689e-aaea-548a-bb4c-cceb08f0031b',
    name: 'Dolo 650 tablet',
    brand: 'Dolo',
    genericName: 'Paracetamol 650 mg tablet',
  });
});

test('no two starter medicines share an ID or a name', () => {
  expect(new Set(starterMedicines.map(({id}) => id)).size).toBe(starterMedicines.length);
  expect(new Set(starterMedicines.map(({name}) => name)).size).toBe(starterMedicines.length);
});

test('each name holds its brand', () => {
  expect(
    namesWhere(({name, brand}) => splitWords(brand).some(word => !splitWords(name).includes(word))),
  ).toEqual([]);
});

test('each brand is understood as an allergy to its main ingredient', () => {
  expect(
    namesWhere(({brand, ingredients}) => {
      const allergy = resolveAllergy(brand, safetyKnowledge);
      return allergy.isNameOnly || !allergy.ingredients.includes(ingredients[0].name);
    }),
  ).toEqual([]);
});

test.each([
  ['allergic to Augmentin', 'Mox 500 capsule'],
  ['Brufen', 'Combiflam tablet'],
  ['Dynapar', 'Dolo 650 tablet'],
  ['Macrobid', 'Nitrofurantoin 50 mg tablet'],
])('the allergy "%s" blocks %s', (allergy, name) => {
  expect(kindsOf(prescribe([named(name)], {allergies: [allergy]}))).toEqual(['allergy']);
});

test('a name that is sold as different drugs in different countries cannot be prescribed', () => {
  expect(namesWhere(({brand}) => /^(Macrobid|Mobic|Capoten|Vermox|Pepcid)$/.test(brand))).toEqual(
    [],
  );
});

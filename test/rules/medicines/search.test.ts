import {expect, test} from 'vitest';

import {
  createMedicineSearch,
  matchedSynonym,
} from '../../../contract/rules/medicines/searchMedicines';
import {starterMedicines} from '../../../server/src/features/medicines/catalogue';

const search = createMedicineSearch(starterMedicines);

test.each([
  ['para', 'Paracetamol 500 mg tablet'],
  ['AMOX', 'Amoxicillin 500 mg capsule'],
  ['250 amox', 'Amoxicillin 250 mg capsule'],
  ['amoxycilin', 'Amoxicillin 500 mg capsule'],
  ['paracetmol', 'Paracetamol 500 mg tablet'],
  ['metfromin', 'Metformin 500 mg tablet'],
  ['cetrizine', 'Cetirizine 10 mg tablet'],
  ['acetaminophen', 'Paracetamol 500 mg tablet'],
  ['dolo650', 'Paracetamol 650 mg tablet'],
  ['augmentin', 'Amoxicillin + Clavulanic acid 625 mg tablet'],
  ['bactrim ds', 'Co-trimoxazole 960 mg tablet'],
  ['pan d', 'Pantoprazole 40 mg + Domperidone 30 mg sustained-release capsule'],
  ['cipro eye', 'Ciprofloxacin 0.3% eye drops'],
  ['penicillin v', 'Phenoxymethylpenicillin 500 mg tablet'],
  ['syp paracetamol', 'Paracetamol 125 mg/5 ml syrup'],
  ['prednisone', 'Prednisone 20 mg tablet'],
])('"%s" finds %s first', (query, name) => {
  expect(search(query, 5)[0]?.name).toBe(name);
});

test('a correctly spelt name brings no look-alikes', () => {
  expect(search('hydralazine', 20).map(({name}) => name)).toEqual(['Hydralazine 25 mg tablet']);
});

test.each(['', '  ', '%', 'qqqqqq'])('"%s" finds nothing', query => {
  expect(search(query, 5)).toEqual([]);
});

test('a row can show the brand that it was found by', () => {
  const [found] = search('dolo', 1);
  expect([matchedSynonym(found, 'dolo'), matchedSynonym(found, 'para')]).toEqual([
    'Dolo',
    undefined,
  ]);
});

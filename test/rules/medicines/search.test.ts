import {expect, test} from 'vitest';

import {dropLookAlikes} from '../../../contract/rules/medicines/dropLookAlikes';
import {
  createMedicineSearch,
  matchedSynonym,
} from '../../../contract/rules/medicines/searchMedicines';
import {safetyKnowledge, starterMedicines} from '../../../server/src/features/medicines/catalogue';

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
  ['co-amoxiclav', 'Amoxicillin + Clavulanic acid 625 mg tablet'],
  ['paracetamol 250mg/5ml', 'Paracetamol 250 mg/5 ml suspension'],
  ['metformin sr', 'Metformin 500 mg sustained-release tablet'],
  ['vitamin d3 60k', 'Vitamin D3 60000 IU capsule'],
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

test('a row can show the synonym that it was found by', () => {
  const [found] = search('acetamin', 1);
  expect([matchedSynonym(found, 'acetamin'), matchedSynonym(found, 'para')]).toEqual([
    'acetaminophen',
    undefined,
  ]);
});

test.each([
  ['dolo650', 'Dolo 650 tablet', 'Paracetamol 650 mg tablet'],
  ['tab dolo', 'Dolo 650 tablet', 'Paracetamol 650 mg tablet'],
  ['calpol 250 syrup', 'Calpol 250 suspension', 'Paracetamol 250 mg/5 ml suspension'],
  ['augmentin', 'Augmentin 625 Duo tablet', 'Amoxicillin + Clavulanic acid 625 mg tablet'],
  ['bactrim ds', 'Bactrim DS tablet', 'Co-trimoxazole 960 mg tablet'],
  ['pan', 'Pan 40 tablet', 'Pantoprazole 40 mg tablet'],
  ['pan d', 'Pan-D capsule', 'Pantoprazole 40 mg + Domperidone 30 mg sustained-release capsule'],
  ['NovoMix 30', 'NovoMix 30 injection', 'Biphasic insulin aspart 30/70 100 IU/ml injection'],
  ['Meftal-P', 'Meftal-P suspension', 'Mefenamic acid 100 mg/5 ml suspension'],
  ['Tacroz', 'Tacroz 0.03% ointment', 'Tacrolimus 0.03% ointment'],
  ['Vigamox', 'Vigamox eye drops', 'Moxifloxacin 0.5% eye drops'],
  ['Volini', 'Volini gel', 'Diclofenac 1% + Methyl salicylate 10% + Menthol 5% gel'],
  [
    'Unwanted 21',
    'Unwanted 21 Days tablet',
    'Ethinylestradiol 30 mcg + Levonorgestrel 150 mcg tablet',
  ],
  ['Unwanted 72', 'Unwanted 72 tablet', 'Levonorgestrel 1.5 mg tablet'],
  ['tbact', 'T-Bact ointment', 'Mupirocin 2% ointment'],
])('"%s" is %s', (query, name, genericName) => {
  expect(search(query, 5)[0]).toMatchObject({name, genericName, match: 'exact'});
});

test('every medicine is the first, exact match for its own name', () => {
  const missed = starterMedicines.flatMap(({name}) => {
    const [found] = search(name, 1);
    return found?.name === name && found.match === 'exact' ? [] : [`${name}: ${found?.name}`];
  });
  expect(missed).toEqual([]);
});

test.each([
  ['Meftal-P', ['Meftal-P']],
  ['dolo', ['Dolo', 'Dolo-MF']],
  ['unwanted 21', ['Unwanted 21']],
  ['vigamox', ['Vigamox']],
])('"%s" gives the products of %j only', (query, brands) => {
  expect([...new Set(search(query, 30).map(({brand}) => brand))]).toEqual(brands);
});

test('a generic name brings no brands, and its start brings them last', () => {
  expect(search('paracetamol', 100).filter(({brand}) => brand)).toEqual([]);
  const isBrand = search('amlo', 100).map(({brand}) => brand !== null);
  expect(isBrand.indexOf(true)).toBe(isBrand.lastIndexOf(false) + 1);
});

test.each(['Pan L', 'Benadryl DR', 'Pantocid IT', 'Zerodol Spas', 'Dolo Plus'])(
  '%s is not taken for a listed brand',
  query => expect(search(query, 5)).toEqual([]),
);

test.each([
  ['Liv 52', 'guess'],
  ['metfromin', 'guess'],
  ['augmantin 625', 'guess'],
  ['dolo 750', 'otherProduct'],
  ['dolo 50', 'otherProduct'],
  ['dolo 200', 'otherProduct'],
  ['O2', 'otherProduct'],
  ['Dolo T', 'otherProduct'],
  ['Telma A', 'otherProduct'],
  ['pan 30', 'otherProduct'],
  ['unwanted', 'otherProduct'],
  ['vigamox tablet', 'otherProduct'],
  ['ondansetron 5', 'otherProduct'],
])('every result for "%s" is marked %s', (query, match) => {
  expect([...new Set(search(query, 30).map(found => found.match))]).toEqual([match]);
});

test('"syrup" finds suspensions, solutions and drops, but no eye drops', () => {
  const formsOf = query => [...new Set(search(query, 30).map(({form}) => form))].sort();
  expect(formsOf('paracetamol syrup')).toEqual(['oral drops', 'suspension', 'syrup']);
  expect(formsOf('levetiracetam syrup')).toEqual(['oral solution']);
  expect(formsOf('prednisolone syrup')).toEqual(['oral drops', 'syrup']);
});

test.each([
  ['para', 4, 'Paracetamol 120 mg/5 ml suspension'],
  ['augmentin', 4, 'Augmentin Duo suspension'],
  ['calpol syrup', 0, 'Calpol 250 suspension'],
  ['dolo 650', 4, 'Dolo 650 tablet'],
  ['para', 12, 'Paracetamol 500 mg tablet'],
])('"%s" at the age of %d finds %s first', (query, ageYears, name) => {
  expect(search(query, 5, {ageYears})[0].name).toBe(name);
});

test("a real drug's name is never taken for a typo of another", () => {
  const first = query => dropLookAlikes(search(query, 5), query, safetyKnowledge)[0]?.name;
  expect(first('piracetam')).toBeUndefined();
  expect(first('paracetmol')).toBe('Paracetamol 500 mg tablet');
  expect(first('paracetamol cafeine')).toBe('Paracetamol 650 mg + Caffeine 50 mg tablet');
});

import {describe, expect, test} from 'vitest';

import {offerChildDose} from '../../../contract/rules/prescribing/offerChildDose';
import {safetyKnowledge, starterProducts} from '../../../server/src/features/medicines/catalogue';
import {bornYearsAgo, findMedicine, item, itemOf, own, prescribe, TODAY} from './prescribe';

const productOf = name => (name.id ? name : findMedicine(item(name).medicineId));
const offer = (product, years, weightKg?) =>
  offerChildDose(productOf(product), {dob: bornYearsAgo(years), weightKg}, TODAY, safetyKnowledge);

describe("a child's usual dose", () => {
  test('comes with the figures of its sum', () => {
    expect(offer('Paracetamol 250 mg/5 ml', 2, 12)).toMatchObject({
      typed: {dose: '3.5 ml', days: 3},
      sum: {perKg: 15, weightKg: 12, amount: 180, unit: 'mg', measure: {amount: 3.5, unit: 'ml'}},
    });
  });

  test.each([
    ['Paracetamol 100 mg/ml', 0.5, 7, '1.1 ml'],
    ['Paracetamol 120 mg/5 ml', 2, 12, '7.5 ml'],
    ['Paracetamol 500 mg', 10, 32, '1 tablet'],
    ['Ibuprofen 100 mg/5 ml', 4, 16, '8 ml'],
    ['Amoxicillin 250 mg/5 ml', 5, 18, '5.5 ml'],
    ['Amoxicillin 400 mg + Clavulanic', 5, 18, '5 ml'],
    ['Azithromycin 200 mg/5 ml', 6, 20, '5 ml'],
    ['Ondansetron 2 mg/5 ml', 3, 14, '5.5 ml'],
    ['Oseltamivir 12 mg/ml', 1.5, 10, '2.5 ml'],
    ['Oseltamivir 12 mg/ml', 10, 30, '5 ml'],
    ['Albendazole 200 mg/5 ml', 1.5, undefined, '5 ml'],
    ['Cetirizine 5 mg/5 ml', 3, undefined, '2.5 ml'],
  ])('of %s at %d years and %s kg is %s', (product, years, weightKg, dose) => {
    expect(offer(product, years, weightKg)).toMatchObject({typed: {dose}});
  });

  test('stops at the largest usual dose', () => {
    expect(offer('Amoxicillin 250 mg/5 ml', 13, 50)).toMatchObject({
      typed: {dose: '10 ml'},
      sum: {amount: 500, isCapped: true},
    });
  });

  test('asks for a weight where it goes by weight', () => {
    expect(offer('Paracetamol 250 mg/5 ml', 2)).toEqual({kind: 'needsWeight'});
  });

  test("is offered for a clinic's own syrup", () => {
    expect(
      offer(own('Feverex', 'Paracetamol 156.25 mg/5 ml', {form: 'syrup'}), 2, 12),
    ).toMatchObject({
      typed: {dose: '6 ml'},
    });
  });

  test.each([
    ['an adult', 'Paracetamol 250 mg/5 ml', 18, 50],
    ['a child too young for it', 'Ibuprofen 100 mg/5 ml', 0.2, 5],
    ['a tablet too large', 'Paracetamol 650 mg', 1, 9],
    ['drops too weak', 'Paracetamol 100 mg/ml', 9, 30],
    ['a medicine with no usual dose', 'Morphine 10 mg/5 ml', 5, 18],
    ['another route', 'Ondansetron 2 mg/ml', 5, 18],
    ['an unknown strength', own('Feverex', 'Paracetamol', {form: 'syrup'}), 2, 12],
    ['a salt of iron', own('Ferrex', 'Ferrous sulfate 150 mg/5 ml', {form: 'syrup'}), 2, 12],
    [
      'another combination',
      own('Coldex', 'Paracetamol 125 mg + Phenylephrine 5 mg per 5 ml', {form: 'syrup'}),
      6,
      20,
    ],
  ])('is not offered for %s', (_, product, years, weightKg) => {
    expect(offer(product, years, weightKg)).toBeUndefined();
  });

  test('never trips a check, for any product, age or weight', () => {
    const ages = [0, 0.1, 0.2, 0.3, 0.5, 0.9, 1, 1.9, 2, 3, 4, 5.9, 6, 8, 11.9, 12, 14, 15, 17.9];
    const weights = [undefined, 2, 3, 4.2, 5, 6.5, 8, 10, 12.5, 15, 18, 22, 27, 33, 40, 55, 90];
    const offered = new Set();
    const tripped = [];
    for (const product of starterProducts) {
      for (const [years, weightKg] of ages.flatMap(age => weights.map(kg => [age, kg]))) {
        const made = offer(product, years, weightKg);
        if (made?.kind === 'offer') {
          const patient = {dob: bornYearsAgo(years), weightKg};
          const {warnings, notes} = prescribe([itemOf(product, made.typed)], patient);
          tripped.push(...warnings, ...notes.filter(({kind}) => kind === 'dose'));
          offered.add(made.sum.ingredient);
        }
      }
    }
    expect([...new Set(tripped.map(({message}) => message))]).toEqual([]);
    expect(offered.size).toBeGreaterThanOrEqual(40);
  }, 60_000);
});

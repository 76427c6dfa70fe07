import {describe, expect, test} from 'vitest';

import {bornYearsAgo, kindsOf, own, prescribe, rulesOf} from './prescribe';

describe('children', () => {
  test.each([
    [10, 'Aspirin 325 mg; 1/2 tablet; TDS', 'underAge'],
    [5, 'Doxycycline; 50 mg; BD', 'underAge'],
    [8, 'Corex syrup; 5 ml; TDS', 'underAge'],
    [1, 'Phenergan syrup; 2.5 ml; HS', 'underAge'],
    [7, 'Nise; 50 mg; BD', 'underAge'],
    [11, 'Paracetamol 650 mg', 'adultDefault'],
    [4, 'Cetirizine 10 mg', 'adultDefault'],
    [2, 'Paracetamol 250 mg/5 ml; 10 ml; QID', 'overChildDose'],
    [3, 'Ibuprofen 100 mg/5 ml; 400 mg; q8h', 'overChildDose'],
    [2, 'Morphine 10 mg/5 ml; 20 mg; QID', 'overChildDose'],
    [1, 'Paracetamol 250 mg/5 ml; 10 ml; SOS', 'overChildSingleDose'],
  ])('at %i years, %s blocks', (age, written, rule) => {
    expect(prescribe([written], {age}).warnings[0]).toMatchObject({rule});
  });

  test.each([
    [4, 'Paracetamol 250 mg/5 ml; 5 ml; q6h SOS'],
    [2, 'Amoxicillin 400 mg/5 ml; 7 ml; BD'],
    [8, 'Montelukast 10 mg; 1/2 tablet; HS'],
    [15, 'Montelukast 10 mg'],
    [3, 'Xylometazoline 0.05%; 1 drop; BD; 3'],
    [9, 'Paracetamol; 1/2 tablet; TDS'],
    [3, 'Albendazole'],
    [1, 'Oral rehydration salts'],
    [1, 'Zinc'],
    [5, 'Salbutamol 100 mcg'],
    [2, 'Mupirocin'],
    [7, 'Montelukast 5 mg'],
    [4, 'Ciprofloxacin 0.3% eye drops'],
    [12, 'Amoxicillin'],
    [15, 'Doxycycline'],
    [5, 'Prednisolone 15 mg/5 ml; 10 ml; OD; 3'],
  ])('at %i years, %s does not block', (age, written) => {
    expect(prescribe([written], {age}).warnings).toEqual([]);
  });

  test('an adult default stops blocking on the twelfth birthday', () => {
    expect(kindsOf(prescribe(['Amoxicillin'], {dob: '2015-03-11'}))).toEqual(['age']);
    expect(kindsOf(prescribe(['Amoxicillin'], {dob: '2015-03-10'}))).toEqual([]);
  });

  test("a clinic's own default counts as an adult's unless the medicine is made for children", () => {
    const defaults = {defaultDose: '5 ml', defaultFrequency: 'TDS', defaultDays: 3, form: 'syrup'};
    const tablet = own('Feverex', 'Paracetamol 500 mg', {
      ...defaults,
      defaultDose: '1 tablet',
      form: 'tablet',
    });
    expect(kindsOf(prescribe([tablet], {age: 6}))).toEqual(['age']);
    expect(
      kindsOf(prescribe([own('Feverex Kid', 'Paracetamol 120 mg/5 ml', defaults)], {age: 3})),
    ).toEqual([]);
    expect(
      kindsOf(prescribe([own('Feverex', 'Paracetamol 120 mg/5 ml', defaults)], {age: 3})),
    ).toEqual([]);
  });

  test.each([
    '1 tablet; 1-1-1',
    '1 tab; TDS',
    'one tablet; three times a day',
    '500 mg; q8h',
    '1 tablet; QID',
  ])("with no weight, the adult's dose blocks when written as %s", directions => {
    expect(rulesOf(prescribe([`Paracetamol 500 mg; ${directions}`], {age: 9}).warnings)).toEqual([
      'adultDefault',
    ]);
  });

  test.each([
    [3, 'Xylometazoline 0.1%; 1 drop; BD; 3'],
    [4, 'Oxymetazoline 0.05%; 1 spray; OD; 3'],
    [14, 'Montelukast 10 mg'],
    [13, 'Montelukast 10 mg + Levocetirizine'],
    [10, 'Tacrolimus 0.1%; Thin layer; OD'],
  ])('at %i years, %s is too strong', (age, written) => {
    expect(prescribe([written], {age}).warnings[0]).toMatchObject({
      kind: 'age',
      message: expect.stringContaining('this strength'),
    });
  });

  test('permethrin waits until two months of age', () => {
    expect(kindsOf(prescribe(['Permethrin 5%'], {dob: '2027-02-25'}))).toEqual(['age']);
    expect(kindsOf(prescribe(['Permethrin 5%'], {dob: '2027-01-09'}))).toEqual([]);
  });
});

describe("a child's weight", () => {
  test.each([
    [0.5, 7, 'Paracetamol 100 mg/ml; 500 mg; When needed, max 4 doses; 3', 'overDoseForWeight'],
    [0.5, 7, 'Paracetamol 100 mg/ml; 500 mg; SOS; 3', 'overSingleDoseForWeight'],
    [0.5, 7, 'Paracetamol 100 mg/ml; 60 drops; SOS; 3', 'overSingleDoseForWeight'],
    [2, 12, 'Morphine 10 mg/5 ml; 20 mg; QID; 3', 'overDoseForWeight'],
    [3, 14, 'Paracetamol 250 mg/5 ml; 40 mg/kg; QID; 3', 'overDoseForWeight'],
    [4, 13, 'Paracetamol 250 mg/5 ml; 7.5 ml; QID; 3', 'overDoseForWeight'],
    [4, 15, 'Ibuprofen 100 mg/5 ml; 3 tsp; SOS; 3', 'overSingleDoseForWeight'],
    [6, 18, 'Paracetamol 650 mg', 'overDoseForWeight'],
    [8, 25, 'Telmisartan 20 mg; 80 mg; alternate days', 'overDoseForWeight'],
    [14, 35, 'Paracetamol 500 mg; 1 g; QID', 'overDoseForWeight'],
    [17, 42, 'Ibuprofen 400 mg; 800 mg; TDS', 'overDoseForWeight'],
    [4, 20, 'Cetirizine 5 mg/5 ml; 10 ml; HS', 'overDoseForAge'],
    [4, 16, 'Amlodipine 5 mg', 'adultDefault'],
    [4, 16, 'Metformin 500 mg; 1/2 tablet; OD', 'underAge'],
    [9, 40, 'Atorvastatin 10 mg', 'adultDefault'],
  ])('at %d years and %d kg, %s blocks', (age, weightKg, written, rule) => {
    const {warnings} = prescribe([written], {dob: bornYearsAgo(age), weightKg});
    expect(rulesOf(warnings)).toContain(rule);
  });

  test.each([
    [0.5, 7, 'Paracetamol 100 mg/ml; 1 ml; When needed, max 4 doses; 3'],
    [0.5, 7, 'Paracetamol 100 mg/ml; 20 drops; QID; 3'],
    [0.8, 8, 'Vitamin A; 100000 IU; single dose; 1'],
    [1.5, 10, 'Vitamin A; 200000 IU; single dose; 1'],
    [2, 12, 'Amoxicillin 400 mg/5 ml; 7 ml; BD; 10'],
    [2, 10, 'Albendazole 400 mg'],
    [2, 11, 'Salbutamol 2.5 mg'],
    [3, 14, 'Amoxicillin 250 mg/5 ml; 45 mg/kg; BD; 10'],
    [10, 34, 'Paracetamol 500 mg'],
    [13, 42, 'Mefenamic acid 500 mg'],
    [16, 60, 'Paracetamol 500 mg; 1 g; QID'],
    [18, 42, 'Ibuprofen 400 mg; 800 mg; TDS'],
  ])('at %d years and %d kg, %s passes in silence', (age, weightKg, written) => {
    expect(prescribe([written], {dob: bornYearsAgo(age), weightKg})).toEqual({
      warnings: [],
      notes: [],
    });
  });

  test("never allows more than the adult's limit", () => {
    const {warnings} = prescribe(['Paracetamol 500 mg; 1250 mg; QID'], {age: 16, weightKg: 95});
    expect(rulesOf(warnings)).toEqual(['overDailyMaximum']);
  });

  test('is asked for when the dose is written per kilogram', () => {
    const {warnings} = prescribe(['Paracetamol 250 mg/5 ml; 15 mg/kg; QID; 3'], {age: 3});
    expect(rulesOf(warnings)).toEqual(['weightNotKnown']);
  });
});

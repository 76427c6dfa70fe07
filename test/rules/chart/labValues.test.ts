import {describe, expect, test} from 'vitest';

import {egfrOf} from '../../../contract/rules/chart/egfr';
import {findLabTest, suggestLabTests, testsOfOrder} from '../../../contract/rules/chart/labTests';
import {queryVitals} from '../../../contract/rules/chart/queryVitals';
import {readLabValue} from '../../../contract/rules/chart/readLabValue';
import {flagVitals, listDangerousVitals} from '../../../contract/rules/chart/vitals';
import {COMMON_TESTS} from '../../../contract/rules/commonTests';
import {safetyKnowledge as knowledge} from '../../../server/src/features/medicines/catalogue';

const TODAY = '2027-03-10';
const MAN = {dob: '1967-01-01', sex: 'm'};
const WOMAN = {...MAN, sex: 'f'};
const INFANT = {dob: '2026-09-10', sex: 'm'};

const read = (line, person = MAN) => {
  const [name, value, unit, range] = line.split('; ');
  return readLabValue({test: name, value, unit, range}, person, TODAY, knowledge);
};

test.each(
  Object.entries({
    'S. Potassium; 6.2; mEq/L': 'critical',
    'K+; 5.1': 'normal',
    'K; 5,4': 'high',
    'K; 5.4 H': 'high',
    'Potassium; 5.4; mmol/L; 3.5 – 5.4': 'normal',
    'Potassium; 6.2; mmol/L; 3.5-6.5': 'normal',
    'Potassium; 6.2; mmol/L; 3.5-5.0': 'critical',
    'Potassium; 6.2; furlongs': null,
    'Potassium; haemolysed': null,
    'Platelet count; 1.5; lakhs/cu.mm': 'normal',
    'Platelets; 0.18 lakh; /cumm': 'critical',
    'Platelets; 1,20,000': 'low',
    'Platelets; 250; x10^9/L': 'normal',
    'Platelets; 2,50,000; /cumm; 1.5-4.5 lakh': 'normal',
    'Platelets; 2.5; lakh/cumm; 150000-450000': 'normal',
    'TLC; 7,800; cells/mm³': 'normal',
    'Hemoglobin; 6.1; gm%': 'critical',
    'Hb; 140; g/L': 'normal',
    'Hb; १२.५': 'low',
    'Creatinine; 88; umol/l': 'normal',
    'Creatinine; 88': 'normal',
    'Creatinine; 25': null,
    'Creatinine (urine); 88; mg/dL': null,
    'FBS; 2.5; mmol/L': 'critical',
    'HbA1c; 64; mmol/mol': 'high',
    'ALT/SGPT; 30; IU/L': 'normal',
    'CRP; <5; mg/L': 'normal',
    'CRP; <10; mg/L': null,
    'CRP; 4': null,
    'TSH; >100; µIU/mL': 'critical',
    'TSH; <0.01': 'low',
    'eGFR; >60': 'normal',
    'Dengue NS1; Positive': 'high',
    'Urine albumin; 2+': 'high',
    'HBsAg; Non-reactive': 'normal',
    'Homocysteine; 22; µmol/L; up to 15': 'high',
    'Homocysteine; 22': null,
  }),
)('%s is flagged %s', (line, flag) => expect(read(line).flag).toBe(flag));

test('a value keeps its comparator and unit, and is given in the usual unit too', () => {
  expect(read('plt; < 0.5; lakh/cumm')).toEqual({
    testId: 'platelets',
    name: 'Platelets',
    number: 0.5,
    comparator: '<',
    unit: 'lakh/cumm',
    standard: {number: 50000, unit: '/cumm'},
    range: {low: 1.5, high: 4.5},
    flag: 'critical',
  });
});

test('the usual range goes by age and sex', () => {
  expect([MAN, WOMAN, INFANT].map(person => read('Hb; 12.2', person).flag)).toEqual([
    'low',
    'normal',
    'normal',
  ]);
  expect(read('Creatinine; 0.9', INFANT).flag).toBe('high');
});

test('eGFR follows CKD-EPI 2021, for adults only', () => {
  const egfr = (value, person) => egfrOf(read(`Creatinine; ${value}`, person), person, TODAY);
  expect([egfr(1, MAN), egfr(1, WOMAN), egfr(0.6, WOMAN), egfr(221, MAN)]).toEqual([
    86, 64, 103, 29,
  ]);
  expect(egfr(1, INFANT)).toBeNull();
});

describe('the list of tests', () => {
  const idsOf = ordered => testsOfOrder(ordered, knowledge).map(({id}) => id);

  test('gives no name two meanings', () => {
    const misread = knowledge.labTests.flatMap(({id, name, nameHi, words}) =>
      [name, nameHi, ...words].filter(text => findLabTest(text, knowledge)?.id !== id),
    );
    expect(misread).toEqual([]);
  });

  test('has LOINC codes whose check digits are right', () => {
    const isValid = code =>
      [...code.replace('-', '')]
        .reverse()
        .flatMap((digit, at) => [...String(Number(digit) * (1 + (at % 2)))])
        .reduce((sum, digit) => sum + Number(digit), 0) %
        10 ===
      0;
    expect(knowledge.labTests.filter(({loinc}) => loinc && !isValid(loinc))).toEqual([]);
  });

  test('has values for every offered order but cultures and stool', () => {
    expect(COMMON_TESTS.lab.filter(name => idsOf(name).length === 0)).toEqual([
      'Urine culture',
      'Blood culture',
      'Stool routine',
    ]);
    expect(idsOf('Thyroid profile (T3, T4, TSH)')).toEqual(['t3', 't4', 'tsh']);
    expect(idsOf('FBS/PPBS + HbA1c')).toEqual(['fasting-glucose', 'post-meal-glucose', 'hba1c']);
  });

  test('suggests while typing', () => {
    expect(suggestLabTests('S. crea', knowledge)[0].id).toBe('creatinine');
  });
});

describe('vitals', () => {
  test('are judged for the age', () => {
    expect(flagVitals({pulse: 140, spo2: 94, temperature: 98.6}, MAN.dob, TODAY)).toEqual({
      pulse: {level: 'dangerous', side: 'high'},
      spo2: {level: 'abnormal', side: 'low'},
      temperature: {level: 'normal', side: null},
    });
    expect(flagVitals({pulse: 140}, INFANT.dob, TODAY).pulse.level).toBe('normal');
    expect([89, 90].map(systolic => listDangerousVitals({systolic}, MAN.dob, TODAY))).toEqual([
      ['systolic'],
      [],
    ]);
    expect(listDangerousVitals({temperature: 100.4}, '2027-02-01', TODAY)).toEqual(['temperature']);
    expect(
      listDangerousVitals({systolic: 184, diastolic: 112, spo2: 89, sugar: 48}, MAN.dob, TODAY),
    ).toEqual(['systolic', 'diastolic', 'spo2', 'sugar']);
  });

  test('are queried when they can hardly be true', () => {
    expect(queryVitals({weightKg: 75, heightCm: 66}, INFANT.dob, TODAY)).toEqual(['weightKg']);
    expect(queryVitals({weightKg: 7.5, heightCm: 66}, INFANT.dob, TODAY)).toEqual([]);
    expect(queryVitals({weightKg: 170, heightCm: 70, sugar: 6}, MAN.dob, TODAY)).toEqual([
      'heightCm',
      'sugar',
    ]);
  });
});

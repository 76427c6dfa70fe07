import {expect, test} from 'vitest';

import {toClinicMedicine} from '../../../contract/rules/medicines/toClinicMedicine';
import {safetyKnowledge} from '../../../server/src/features/medicines/catalogue';
import {read} from './readSheet';

const readMedicines = async (...lines) => {
  const {saved, problems} = await read(lines.join('\n'), {}, 'medicines');
  return {medicines: saved.map(typed => toClinicMedicine(typed, safetyKnowledge)), problems};
};

test.each([
  ['1.000', '0,25', 1000],
  ['1,000', '0.25', 1000],
  ['1,000', '500', 1000],
  ['1.250,5', '0,25', 1250.5],
  ['1 250', '0,25', 1250],
  ['3.125', '500', 3.125],
  ['3,125', '2,5', 3.125],
  ['2.500', '0.250', 2.5],
  ['2.50E-02', '500', 0.025],
  ['1.000', '500', 'import_number_unclear'],
  ['1.000', '2.5', 'import_number_unclear'],
  ['1,000', '2,5', 'import_number_unclear'],
  ['3,125', '500', 'import_number_unclear'],
])('a strength of %s, in a sheet that also has %s, gives %s', async (cell, other, expected) => {
  const {medicines, problems} = await readMedicines(
    'Brand;Salt;Strength (mg)',
    `Zyx;Mecobalamin;${cell}`,
    `Wex;Mecobalamin;${other}`,
  );
  expect(problems[0]?.code ?? medicines[0].ingredients[0].amount).toBe(expected);
});

test('a decimal comma is saved as a point, and a list of numbers is left alone', async () => {
  const {medicines} = await readMedicines('Name;Strength;Dose', 'Zyx types 6,11;2,5 mg;0,5 tablet');
  expect(medicines).toMatchObject([
    {name: 'Zyx types 6,11', strength: '2.5 mg', defaultDose: '0.5 tablet'},
  ]);
});

test.each([
  ['Strength（mcg）', '250', '250 mcg'],
  ['Strength in mcg', '250', '250 mcg'],
  ['Strength (mg per 5 ml)', '250', '250 mg per 5 ml'],
  ['Strength,Unit', '250,mcg', '250 mcg'],
  ['Strength,Unit', '250 mcg,Strip', '250 mcg'],
])('under "%s", %s is a strength of %s', async (headings, cells, strength) => {
  const {medicines} = await readMedicines(`Name,${headings}`, `Zyx,${cells}`);
  expect(medicines).toMatchObject([{strength}]);
});

test("a cream's percentage that became a fraction fails", async () => {
  const {medicines, problems} = await readMedicines(
    'Name,Form,Strength',
    'Mupirocin,Ointment,0.02',
    'Clonazepam,Tablet,0.25',
  );
  expect(problems).toMatchObject([{row: 2, code: 'import_unit_missing'}]);
  expect(medicines).toMatchObject([{name: 'Clonazepam'}]);
});

test.each([
  ['1-0-1', null, '1-0-1'],
  ['1 x 3', null, '1 x 3'],
  ['twice a day', null, 'twice a day'],
  ['3 times a day', null, '3 times a day'],
  ['1 tab BD', '1 tab', 'BD'],
  ['5 ml 1-1-1', '5 ml', '1-1-1'],
  ['1 tablet', '1 tablet', null],
  ['100', '100', null],
  ['1/2', '1/2', null],
])('a dosage of "%s" is the dose %s and the frequency %s', async (cell, dose, frequency) => {
  const {medicines} = await readMedicines('Name,Dosage', `Zyx,${cell}`);
  expect(medicines).toMatchObject([{defaultDose: dose, defaultFrequency: frequency}]);
});

test("another system's code is not saved as the composition", async () => {
  const {medicines} = await readMedicines(
    'Name,Generic name',
    'Benzylpenicillin 0.5 MIU vial,SNOMED:12345',
  );
  expect(medicines).toMatchObject([
    {
      composition: null,
      route: 'injection',
      ingredients: [{name: 'benzylpenicillin', amount: 500000, unit: 'iu'}],
      unresolved: [],
    },
  ]);
});

test('a cell of formulations gives one medicine for each form and strength', async () => {
  const list = [
    'Medicine name;Formulations;Status',
    'amoxicillin;"Oral > Liquid: 125 mg per 5 mL (as salt)\nOral > Solid: 250 mg capsule; 500 mg capsule";Added',
    'tetracycline;Local > Ophthalmological > Ointment: 1%;Added',
    'ranitidine;Oral > Solid: 150 mg;Removed',
  ];
  const {saved, skippedAs} = await read(list.join('\n'), {}, 'medicines');
  expect(saved.map(({name}) => name)).toEqual([
    'amoxicillin 125 mg/5 mL oral liquid',
    'amoxicillin 250 mg capsule',
    'amoxicillin 500 mg capsule',
    'tetracycline 1% eye ointment',
  ]);
  expect(skippedAs.gone).toBe(1);
});

test('a frequency that a spreadsheet made into a date fails', async () => {
  const {problems} = await read('Name,Frequency\nDolo 650,01-01-2001', {}, 'medicines');
  expect(problems).toMatchObject([{code: 'import_became_date', column: 'Frequency'}]);
});

import {expect, test} from 'vitest';

import {testsOfOrder} from '../../../contract/rules/chart/labTests';
import {
  safetyKnowledge as knowledge,
  starterProducts,
} from '../../../server/src/features/medicines/catalogue';
import {readCatalogueFile} from '../../../server/src/features/medicines/readCatalogueFile';
import {prescribe} from '../safety/prescribe';

const {cautions, conditions, labTests, longTerm, monitoring} = knowledge;
const idsOf = list => list.map(({id}) => id);
const missingFrom = (known, used) => used.filter(id => !known.includes(id));

test('every row names ingredients and classes that exist', () => {
  const known = [...knowledge.ingredients.map(({name}) => name), ...idsOf(knowledge.classes)];
  const used = [...cautions, ...longTerm, ...monitoring].flatMap(row => [
    ...idsOf(row.subjects),
    ...(row.except ?? []),
  ]);
  expect(missingFrom(known, used)).toEqual([]);
});

test('every criterion is a fact that a chart can hold', () => {
  const criteria = cautions.flatMap(({when, also = [], unless = []}) => [
    ...when,
    ...also,
    ...unless,
  ]);
  const figures = [
    ...idsOf(labTests.filter(({shelfDays}) => shelfDays)),
    ...'age weeks systolic diastolic pulse spo2 sugar'.split(' '),
  ];
  const named = [
    ...idsOf(criteria.filter(({comparator}) => !comparator)),
    ...conditions.flatMap(({implies}) => implies),
    ...labTests.flatMap(({shows}) => shows ?? []),
  ];
  expect(missingFrom(figures, idsOf(criteria.filter(({comparator}) => comparator)))).toEqual([]);
  expect(missingFrom([...idsOf(conditions), 'childbearing-age'], named)).toEqual([]);
  expect(new Set([...figures, ...idsOf(conditions)]).size).toBe(figures.length + conditions.length);
});

test('every row names tests that exist, and an overdue test is met by its own order', () => {
  const used = ['lab-units', 'lab-ranges', 'lab-panels', 'monitoring']
    .flatMap(readCatalogueFile)
    .flatMap(row => row.tests.split('|'));
  expect(missingFrom(idsOf(labTests), used)).toEqual([]);
  expect(
    monitoring.filter(
      ({order, tests}) => !testsOfOrder(order, knowledge).some(({id}) => tests.includes(id)),
    ),
  ).toEqual([]);
});

test('no default but a childhood vaccine raises anything for a well man with normal results', () => {
  const values = {
    Creatinine: '0.9',
    K: '4.2',
    Na: '140',
    SGPT: '25',
    Platelets: '2.5',
    INR: '1',
    TSH: '2',
  };
  const chart = {
    sex: 'm',
    labValues: Object.entries(values).map(([name, value]) => ({
      test: name,
      value,
      takenOn: '2027-03-09',
    })),
  };
  const findings = starterProducts
    .filter(({defaultDose}) => defaultDose)
    .flatMap(product => Object.values(prescribe([product], {chart})).flat());
  const forChildren = knowledge.reasons['for-younger'].en;
  expect(findings.filter(each => each.values.reason !== forChildren)).toEqual([]);
});

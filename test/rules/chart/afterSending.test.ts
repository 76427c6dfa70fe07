import {describe, expect, test} from 'vitest';

import {listConfirmedKeys} from '../../../contract/rules/safety/confirmedBefore';
import {kindsOf, prescribe, rulesOf, TODAY} from '../safety/prescribe';
import {ago, chartOf, currentOf, historyOf, lab, noted, sent} from './history';

const WARFARIN = 'Warfarin 5 mg; 1 tablet; OD; 30';
const METFORMIN = 'Metformin 500 mg tablet; 1 tablet; BD; 30';

test('a new fact adds its own warning, and leaves the keys of the others as they were', () => {
  const warningsOn = chart => prescribe([METFORMIN, 'Telmisartan 40 mg tablet'], {chart}).warnings;
  const before = chartOf({conditions: [{text: 'CKD 4', date: ago(90)}]});
  expect(warningsOn({...before, labValues: [lab('Potassium', '6.2', 0)]})).toMatchObject([
    {kind: 'condition', key: warningsOn(before)[0].key},
    {kind: 'result'},
  ]);
});

describe('a usual test', () => {
  const runningCourses = currentOf([sent(25, [WARFARIN])]);
  const notesOn = facts => prescribe([WARFARIN], {runningCourses, chart: chartOf(facts)}).notes;

  test('is noted when overdue, with the name to order', () => {
    expect(notesOn({labValues: [lab('INR', '2.4', 120)]})).toMatchObject([
      {values: {test: 'PT/INR'}, message: 'Overdue: PT/INR, last done on 10 Nov 2026.'},
    ]);
    expect(rulesOf(notesOn({}))).toEqual(['testMissing']);
  });

  test('is not noted when recent, already ordered, or for a medicine begun today', () => {
    expect(notesOn({labValues: [lab('INR', '2.4', 20)]})).toEqual([]);
    expect(notesOn({orderedTests: ['PT/INR']})).toEqual([]);
    expect(prescribe([WARFARIN], {chart: chartOf()}).notes).toEqual([]);
  });

  test('counts as done on the day of a report that has no values', () => {
    const reported = days => notesOn({reportedTests: [{text: 'PT/INR', date: ago(days)}]});
    expect(reported(2)).toEqual([]);
    expect(reported(200)).toHaveLength(1);
  });
});

describe('a warning that was confirmed before', () => {
  const chart = chartOf({labValues: [lab('eGFR', '28', 40)]});

  const renew = (
    items,
    facts,
    {doctorId = 'asha', daysAgo = 30, stops = [], again = items, ...now} = {},
  ) => {
    const first = sent(daysAgo, items, {confirmedWarnings: prescribe(items, facts).warnings});
    const confirmedBefore = listConfirmedKeys(historyOf([first], {stops}), doctorId, TODAY);
    return prescribe(again, {
      ...facts,
      ...now,
      confirmedBefore,
      runningCourses: currentOf([first], {stops}),
    });
  };

  test('is a note on renewal', () => {
    expect(renew([METFORMIN], {chart})).toMatchObject({
      warnings: [],
      notes: [{kind: 'result', isConfirmedBefore: true}],
    });
    expect(renew([WARFARIN, 'Aspirin 75 mg'], {}, {again: [WARFARIN]})).toMatchObject({
      warnings: [],
      notes: [{kind: 'interaction'}],
    });
  });

  test.each(
    Object.entries({
      'for another doctor': {doctorId: 'vikram'},
      'on a new value': {chart: chartOf({labValues: [lab('eGFR', '21', 1)]})},
      'at a new dose': {again: ['Metformin 500 mg tablet; 1 tablet; TDS; 30']},
      'after a stop': {stops: [noted(9, METFORMIN)]},
      'after a long gap': {daysAgo: 200},
    }),
  )('blocks again %s', (_, change) => {
    expect(kindsOf(renew([METFORMIN], {chart}, change))).toEqual(['result']);
  });

  test('always blocks for an allergy', () => {
    expect(kindsOf(renew([METFORMIN], {allergies: ['metformin']}))).toEqual(['allergy']);
  });
});

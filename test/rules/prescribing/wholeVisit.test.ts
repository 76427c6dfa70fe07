import {expect, test} from 'vitest';

import {conditionIdsOf} from '../../../contract/rules/chart/readConditions';
import {dueDateAfter, soonerOf} from '../../../contract/rules/followUps';
import {usualCentre} from '../../../contract/rules/usualCentre';
import {offerDiagnoses} from '../../../contract/rules/visits/offerDiagnoses';
import {adviceList, diagnosisList} from '../../../contract/rules/visits/textList';
import type {Centre} from '../../../contract/schemas/centres';
import {safetyKnowledge} from '../../../server/src/features/medicines/catalogue';

test.each([
  ['', 'Asthma', 'Asthma'],
  ['Viral fever', 'Asthma', 'Viral fever; Asthma'],
  ['Viral fever; ast', 'Asthma', 'Viral fever; Asthma'],
  ['fever;', 'Viral fever', 'fever; Viral fever'],
  ['Sprain, left ankle', 'Asthma', 'Sprain, left ankle; Asthma'],
  ['viral fever; Asthma', 'Viral fever', 'Asthma'],
])('with "%s" typed, a tap on %s leaves "%s"', (typed, tapped, text) => {
  const offers = offerDiagnoses(typed, ['Viral fever', 'Asthma']);
  expect(offers.find(({diagnosis}) => diagnosis === tapped)).toMatchObject({text});
});

test('a diagnosis added after a denied one still counts in the checks', () => {
  expect(conditionIdsOf(diagnosisList.add('No h/o diabetes', 'Asthma'), safetyKnowledge)).toContain(
    'asthma',
  );
});

test('two groups give each line of advice once, and the sooner follow-up', () => {
  expect(adviceList.add('Rest\n', 'rest\nFluids')).toBe('Rest\nFluids');
  expect(soonerOf('threeMonths', 'threeDays')).toBe('threeDays');
  expect(dueDateAfter('2026-11-30', 'threeMonths')).toBe('2027-02-28');
});

test.each([
  ['HbA1c', undefined, 'first'],
  ['HbA1c', 'second', 'second'],
  ['HbA1c', null, undefined],
  ['X-ray chest PA', 'second', 'xray'],
  ['USG abdomen', 'second', undefined],
  ['ECG', 'second', undefined],
])('%s, after an order to %s, is drafted for %s', (name, lastId, id) => {
  const centres = [
    {id: 'first', type: 'lab'},
    {id: 'second', type: 'lab'},
    {id: 'xray', type: 'xray'},
    {id: 'notJoined', type: 'sonography', hasNoUsers: true},
  ] as Centre[];
  expect(usualCentre(name, centres, lastId)?.id).toBe(id);
});

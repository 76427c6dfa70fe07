import {expect, test} from 'vitest';

import {createNameFinder} from '../../../contract/rules/prescribing/createNameFinder';
import {replaceItem} from '../../../contract/rules/prescribing/mergeItems';
import {namesOtherStrength} from '../../../contract/rules/prescribing/namesOtherStrength';
import {proposeOrder} from '../../../contract/rules/prescribing/proposeOrder';
import {setAllDays} from '../../../contract/rules/prescribing/setAllDays';
import {toDraftItem} from '../../../contract/rules/prescribing/toDraftItem';
import {printedStarter, starterItem} from '../../../dev/starterItem';
import {starterById} from '../../../server/src/features/medicines/catalogue';
import {CETIRIZINE, PARACETAMOL} from '../../support/consulting';

const find = id => starterById.get(id);

test('new days for the whole draft clear a quantity that was given for the old ones', () => {
  const item = {...PARACETAMOL, quantityOverride: {amount: 1, unit: 'pack'}};
  expect(setAllDays([item], 90, find)).toStrictEqual({
    items: [{...PARACETAMOL, days: 90}],
    leftAlone: [],
  });
  expect(setAllDays([item], item.days, find).items).toEqual([item]);
});

test.each([
  [{frequency: 'BD for 3 days then OD', days: 7}, 'steps'],
  [{dose: '4-3-2-1', frequency: '', days: 12, instructions: 'taper every 3 days'}, 'steps'],
  [{frequency: 'TDS x 3 days then SOS', days: 5}, 'steps'],
  [{frequency: 'stat', days: 1}, 'singleDose'],
  [{frequency: 'once', days: 1}, 'singleDose'],
  [{frequency: 'BD x 5', days: 5}, 'ownDays'],
  [{frequency: 'weekly x 8', days: 56}, 'ownDays'],
  [{instructions: 'for 3 days'}, 'ownDays'],
  [{frequency: 'as per chart'}, 'unread'],
])('%j keeps its days: %s', (typed, reason) => {
  const item = {...PARACETAMOL, ...typed};
  expect(setAllDays([item], 90, find)).toEqual({
    items: [item],
    leftAlone: [{name: item.name, reason}],
  });
});

test("a copy of a sent item has only what was typed, under the medicine's current name", () => {
  expect(toDraftItem(printedStarter(PARACETAMOL), {name: 'Renamed'})).toStrictEqual({
    ...PARACETAMOL,
    name: 'Renamed',
  });
});

test('a switch of strength keeps its place and never doubles a medicine', () => {
  const stronger = starterItem('Paracetamol 650 mg tablet');
  const edited = {...stronger, days: 9};
  expect(replaceItem([PARACETAMOL, CETIRIZINE, stronger], PARACETAMOL, edited)).toEqual([
    edited,
    CETIRIZINE,
  ]);
});

test("a child's dose by weight always goes through the editor, unless the line has its own", () => {
  const syrup = find(starterItem('Paracetamol 250 mg/5 ml suspension').medicineId);
  const typed = {dose: '3.5 ml', frequency: 'QID', days: 3, instructions: ''};
  const child = {ownDefaults: [], ageYears: 2, offerDose: () => ({kind: 'offer', typed})};
  expect(proposeOrder(syrup, '', child)).toMatchObject({item: typed, isReady: false});
  expect(proposeOrder(syrup, 'tds 5d', child)).toMatchObject({
    item: {dose: '3.5 ml', days: 5},
    isReady: false,
  });
  expect(proposeOrder(syrup, '3 ml tds 5d', child)).toMatchObject({
    item: {dose: '3 ml'},
    isReady: true,
  });
});

test.each([null, 'biweekly'])(
  'a default whose frequency is %s opens the editor',
  defaultFrequency => {
    const medicine = {...find(PARACETAMOL.medicineId), defaultFrequency};
    expect(proposeOrder(medicine, '', {ownDefaults: []}).isReady).toBe(false);
  },
);

test('a line that is not ready keeps what was typed, with its own days', () => {
  const syrup = find(starterItem('Paracetamol 250 mg/5 ml suspension').medicineId);
  expect(proposeOrder(syrup, 'tds 3d', {ownDefaults: []}).item).toMatchObject({
    dose: '',
    frequency: 'tds 3d',
  });
  expect(
    proposeOrder(find(PARACETAMOL.medicineId), 'biweekly 28d', {ownDefaults: []}).item,
  ).toEqual({...PARACETAMOL, frequency: 'biweekly 28d', days: 0});
});

test.each([
  ['dolo', '750mg bd 5d', true],
  ['pan', '4 od', true],
  ['liv', '52 bd 5d', true],
  ['combiflam', '1 bd', false],
  ['wysolone 10', '40 mg od', false],
  ['calpol syrup', '5 ml tds', false],
  ['lantus', '10 units hs', false],
])('after "%s", "%s" may name another strength: %s', (query, directions, expected) => {
  expect(namesOtherStrength(query, directions)).toBe(expected);
});

test('a name is found whatever its case and spacing', () => {
  const findName = createNameFinder([{name: 'Zorvix 2.5 mg'}, {name: 'बुख़ार'}]);
  expect(['zorvix-2.5mg ', 'Zorvix 25 mg', 'बुख़ार', 'खाँसी', ''].map(findName)).toEqual([
    'Zorvix 2.5 mg',
    undefined,
    'बुख़ार',
    undefined,
    undefined,
  ]);
});

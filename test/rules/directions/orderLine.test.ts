import {expect, test} from 'vitest';

import {completeOrderLine} from '../../../contract/rules/directions/completeOrderLine';
import {splitOrderLine} from '../../../contract/rules/directions/splitOrderLine';
import {toPrintedItem} from '../../../contract/rules/directions/toPrintedItem';
import {createMedicineSearch} from '../../../contract/rules/medicines/searchMedicines';
import {proposeItem} from '../../../contract/rules/prescribing/proposeItem';
import {starterMedicines} from '../../../server/src/features/medicines/catalogue';

const searchAll = createMedicineSearch(starterMedicines);
const search = query => searchAll(query, 1);

const order = line => {
  const {query, directions} = splitOrderLine(line, search);
  const [medicine] = search(query);
  const {item} = proposeItem(medicine, []);
  const {typed, isReady} = completeOrderLine(directions, item, medicine);
  return [medicine.name, isReady && toPrintedItem({...item, ...typed}, medicine).wording.en];
};

// prettier-ignore
test.each([
  ['dolo 650 1-0-1 5d af', 'Dolo 650 tablet', '1 tablet morning and night for 5 days, after food'],
  ['paracetamol 500 mg 2 tds x 2', 'Paracetamol 500 mg tablet', '2 tablets three times a day for 2 days, after food'],
  ['paracetamol 650 7 days', 'Paracetamol 650 mg tablet', '1 tablet morning, afternoon and night, for 7 days, after food'],
  ['paracetamol 250 5ml q6h sos 3d', 'Paracetamol 250 mg/5 ml suspension', '5 ml when needed, at least 6 hours apart, for 3 days'],
  ['pantoprazole 40 bd 1 week', 'Pantoprazole 40 mg tablet', '1 tablet twice a day for 7 days, before food'],
  ['warfarin 5 od 1 month', 'Warfarin 5 mg tablet', '1 tablet once a day for 30 days'],
  ['warfarin 5 od', 'Warfarin 5 mg tablet', false],
  ['warfarin 2 1/2 od 10d', 'Warfarin 2 mg tablet', '1/2 tablet once a day for 10 days'],
  ['vitamin d3 60k cap weekly 8 weeks pc', 'Vitamin D3 60000 IU capsule', expect.stringContaining('1 capsule once a week for 56 days, after food')],
  ['mesacol od 0-0-1 10d', 'Mesacol OD tablet', expect.stringContaining('1 tablet at night for 10 days')],
  ['telma 40 od 3m', 'Telma 40 tablet', '1 tablet once a day for 90 days'],
  ['dolo 2 bd 3d', 'Dolo 650 tablet', '2 tablets twice a day for 3 days, after food'],
  ['ondem 2 ml tds 2d', 'Ondem syrup', '2 ml three times a day for 2 days'],
  ['mixtard 12-0-8 30d', 'Human Mixtard 30/70 40 IU/ml injection', '12 units in the morning and 8 units at night for 30 days'],
  ['warfarin 4 od 30d', 'Warfarin 5 mg tablet', false],
  ['azee 500 od 3', 'Azee 500 tablet', false],
  ['dolo 650 1-0', 'Dolo 650 tablet', false],
  ['dolo 650 1-0-1 as per chart', 'Dolo 650 tablet', false],
  ['dolo 650 3x1', 'Dolo 650 tablet', false],
  ['dolo 650 weekly', 'Dolo 650 tablet', false],
])('"%s" orders %s', (line, name, wording) => {
  expect(order(line)).toEqual([name, wording]);
});

test('no name in the catalogue is taken for directions', () => {
  const split = starterMedicines.filter(({name}) => splitOrderLine(name, search).directions);
  expect(split.map(({name}) => name)).toEqual([]);
});

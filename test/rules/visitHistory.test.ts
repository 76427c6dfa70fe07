import {expect, test} from 'vitest';

import {listHistory} from '../../contract/rules/visits/listHistory';

const visits = ['04', '03', '02', '01'].map(day => ({
  id: `v${day}`,
  createdAt: `2026-11-${day}T09:00:00Z`,
}));
const prescriptions = [
  {id: 'second', visitId: 'v04', createdAt: '2026-11-04T09:20:00Z'},
  {id: 'first', visitId: 'v04', createdAt: '2026-11-04T09:10:00Z'},
  {id: 'old', visitId: 'v02', createdAt: '2026-11-02T09:10:00Z'},
];
const list = (hasOlder: boolean) =>
  listHistory(prescriptions, visits, hasOlder).map(item => [item.prescription?.id, item.visit?.id]);

test('each visit is listed once: with its newest prescription, or alone in its place', () => {
  expect(list(false)).toEqual([
    ['second', 'v04'],
    ['first', undefined],
    [undefined, 'v03'],
    ['old', 'v02'],
    [undefined, 'v01'],
  ]);
});

test('a visit is not shown as having no medicine while its prescription may be on the next page', () => {
  expect(list(true).at(-1)).toEqual(['old', 'v02']);
});

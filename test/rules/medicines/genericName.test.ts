import {expect, test} from 'vitest';

import {genericNameOf} from '../../../contract/rules/medicines/genericNameOf';

test.each([
  ['Zyxclav 625', 'Amoxycillin (500mg) + Clavulanic Acid (125mg)'],
  ['Paracetamol tablet', 'Paracetamol 500 mg'],
  ['Paracetamol Plus 500', 'Paracetamol 500 mg + Caffeine'],
])('%s is printed with its composition', (name, composition) => {
  expect(genericNameOf(name, composition)).toBe(composition);
});

test.each([
  ['Amoxicillin 500 capsule', 'Amoxycillin (500mg)'],
  ['Zyxclav 625', null],
  ['Zyxclav 625', ''],
])('%s with the composition %j needs no second name', (name, composition) => {
  expect(genericNameOf(name, composition)).toBeNull();
});

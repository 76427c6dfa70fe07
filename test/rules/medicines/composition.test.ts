import {expect, test} from 'vitest';

import {resolveComposition} from '../../../contract/rules/medicines/resolveComposition';
import {safetyKnowledge} from '../../../server/src/features/medicines/catalogue';

const read = label =>
  resolveComposition({name: 'Zyx', ...label}, safetyKnowledge)
    .ingredients.map(
      ({name, amount, perMl}) => `${name} ${amount ?? '?'}${perMl ? `/${perMl}` : ''}`,
    )
    .join(', ');

test.each([
  ['Amoxycillin  (500mg) +  Clavulanic Acid (125mg)', 'amoxicillin 500, clavulanic acid 125'],
  ['amoxicillin/clavulanate potassium 875/125 mg', 'amoxicillin 875, clavulanic acid 125'],
  ['Each 5 ml contains: Cephalexin monohydrate I.P. eq. to Cephalexin 125 mg', 'cefalexin 125/5'],
  ['Ibuprofen (100mg/5ml) + Paracetamol (162.5mg/5ml)', 'ibuprofen 100/5, paracetamol 162.5/5'],
  ['Losartan Potassium 50mg, HCTZ 12.5mg', 'losartan 50, hydrochlorothiazide 12.5'],
  ['Atorvastatin calcium 10 mg & calcium carbonate 1.25 g', 'atorvastatin 10, calcium 1250'],
  ['325 mg acetaminophen and 5 mg oxycodone HCl', 'paracetamol 325, oxycodone 5'],
  ['Amlodipine + Telmisartan 40/5', 'amlodipine 5, telmisartan 40'],
  ['Aceclofenac + Paracetamol 425 mg', 'aceclofenac ?, paracetamol ?'],
  ['Sulphamethoxazole 800mg Trimethoprim 160mg', 'sulfamethoxazole 800, trimethoprim 160'],
  ['Azithromicine 500', 'azithromycin 500'],
  ['Diclofenec sod. 50mg', 'diclofenac 50'],
  ['Asprin 75 mg', 'aspirin 75'],
  ['Thyroxine sodium 50mcg', 'levothyroxine 0.05'],
  ['Cholecalciferol 60,000 IU', 'colecalciferol 60000'],
  ['S-Amlodipine 2.5 mg', 'amlodipine 2.5'],
])('the composition "%s" is read', (composition, expected) => {
  expect(read({composition})).toBe(expected);
  expect(resolveComposition({name: 'Zyx', composition}, safetyKnowledge).unresolved).toEqual([]);
});

test.each([
  ['Tab. Dolo-650', 'paracetamol 650'],
  ['Augmentin 625 Duo', 'amoxicillin 500, clavulanic acid 125'],
  ['Telma 40 H', 'telmisartan 40, hydrochlorothiazide 12.5'],
  ['Janumet 50/1000', 'sitagliptin 50, metformin 1000'],
  ['Calpol 250 syrup 60 ml', 'paracetamol 250/5'],
  ['Betaine', ''],
  ['Micatin', ''],
  ['Lipofen', ''],
])('with no composition, the name "%s" gives "%s"', (name, expected) => {
  expect(read({name})).toBe(expected);
});

test('a missing amount is taken from the strength, or else the name', () => {
  expect(read({composition: 'Paracetamol', strength: '650 mg'})).toBe('paracetamol 650');
  expect(read({composition: 'Paracetamol', name: 'Feverex 650'})).toBe('paracetamol 650');
});

test("a known brand's unknown suffix is left unresolved", () => {
  expect(resolveComposition({name: 'Telma-LN 40'}, safetyKnowledge).unresolved).toEqual(['ln']);
});

test.each([
  ['Tropicamide 1% eye drop', 'Drops', 'eye'],
  ['Zyx', 'Soft gel capsule', 'oral'],
  ['Zyx eye ointment', 'Ointment', 'eye'],
  ['Daktarin oral gel', 'gel', 'mouth'],
  ['Zyx', 'Rotacap', 'inhaled'],
  ['Pen V 250', '', 'oral'],
  ['Zyx', '', 'oral'],
])('%s as "%s" goes by the route %s', (name, form, route) => {
  expect(resolveComposition({name, form}, safetyKnowledge).route).toBe(route);
});

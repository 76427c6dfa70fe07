import {expect, test} from 'vitest';

import {resolveAllergy} from '../../../contract/rules/safety/resolveAllergy';
import {safetyKnowledge} from '../../../server/src/features/medicines/catalogue';
import {itemOf, kindsOf, own, prescribe, rulesOf} from './prescribe';

test('a composition overrules its name in the checks, also after the medicine is renamed', () => {
  const tonic = own('Heparid Forte', 'Kalmegh 100 mg');
  for (const name of ['Heparid Forte', 'Heparid']) {
    const {warnings} = prescribe([itemOf(tonic, {name}), 'Aspirin'], {allergies: ['heparin']});
    expect(warnings).toEqual([]);
  }
});

test("a brand with an unknown suffix says so, and its usual ingredient's allergy blocks", () => {
  const {warnings, notes} = prescribe([own('Omez L')], {allergies: ['omeprazole']});
  expect(rulesOf(warnings)).toEqual(['allergyIngredient']);
  expect(notes.map(({message}) => message)).toContain(
    'Not fully known: checked as omeprazole, but it may be another product.',
  );
});

test("a dose in ml asks for a second look when the liquid's volume is not stated", () => {
  const kindsFor = composition =>
    kindsOf(
      prescribe([
        itemOf(own('Zyx', composition, {form: 'syrup'}), {dose: '5 ml', frequency: 'TDS', days: 3}),
      ]),
    );
  expect(kindsFor('Paracetamol 250 mg')).toEqual(['dose']);
  expect(kindsFor('Paracetamol 250 mg/5 ml')).toEqual([]);
});

test.each([
  ['temafloxacin', [], ['quinolone']],
  ['cefatrizine', [], ['cephalosporin']],
  ['clonixin', [], []],
  ['seasonal allergy', [], []],
  ['amoxycilin', ['amoxicillin'], []],
  ['amoksisilin', ['amoxicillin'], []],
  ['pinsilin', [], ['penicillin']],
  ['ogmentin', ['amoxicillin', 'clavulanic acid'], []],
  ['gemifloxacine', ['gemifloxacin'], []],
])('the allergy "%s" names %j and the classes %j', (text, ingredients, classes) => {
  expect(resolveAllergy(text, safetyKnowledge)).toMatchObject({ingredients, classes});
});

test.each([
  ['Eberconazole 1%', 'clotrimazole'],
  ['Gemifloxacin 320 mg', 'Ciplox'],
  ['Piracetam 800 mg', 'levetiracetam'],
  ['Eperisone 50 mg', 'tolperisone'],
  ['Eslicarbazepine 400 mg', 'carbamazepine'],
  ['Propyphenazone 150 mg', 'aspirin'],
  ['Bromelain 90 mg', 'papain'],
  ['Povidone-iodine 5%', 'povidone'],
])('%s is blocked by an allergy to %s', (composition, allergy) => {
  expect(kindsOf(prescribe([own('Zyx', composition)], {allergies: [allergy]}))).toContain(
    'allergy',
  );
});

test.each([
  ['Flupirtine 100 mg', 'Carbamazepine 200 mg', 'interaction'],
  ['Gemifloxacin 320 mg', 'Amiodarone 200 mg', 'interaction'],
  ['Stanozolol 2 mg', 'Warfarin 5 mg', 'interaction'],
  ['Udenafil 100 mg', 'Isosorbide mononitrate 20 mg', 'interaction'],
  ['Safinamide 50 mg', 'Tramadol 50 mg', 'interaction'],
  ['Bosentan 62.5 mg', 'Ethinylestradiol 30 mcg', 'interaction'],
  ['Potassium gluconate 500 mg', 'Spironolactone 25 mg', 'interaction'],
  ['Lactitol 10 g', 'Lactulose 10 g', 'duplicate'],
  ['Ilaprazole 10 mg', 'Pantoprazole 40 mg', 'duplicate'],
])('%s with %s is blocked as %s', (first, second, kind) => {
  expect(kindsOf(prescribe([own('Zyx', first), own('Wex', second)]))).toContain(kind);
});

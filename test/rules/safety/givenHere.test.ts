import {describe, expect, test} from 'vitest';

import {listCurrentMedicines} from '../../../contract/rules/chart/currentMedicines';
import {withRoute} from '../../../contract/rules/prescribing/editInstructions';
import {listToRepeat} from '../../../contract/rules/prescribing/givenHere';
import {offerNextDoses} from '../../../contract/rules/prescribing/offerNextDoses';
import {proposeOrder} from '../../../contract/rules/prescribing/proposeOrder';
import {setAllDays} from '../../../contract/rules/prescribing/setAllDays';
import {toDraftItem} from '../../../contract/rules/prescribing/toDraftItem';
import {
  safetyKnowledge as knowledge,
  starterProducts,
} from '../../../server/src/features/medicines/catalogue';
import {
  bornYearsAgo,
  findMedicine,
  item,
  itemOf,
  kindsOf,
  own,
  prescribe,
  rulesOf,
  TODAY,
} from './prescribe';

const given = written => ({...item(written), isGivenHere: true});
const ownVaccine = (name, composition, form = '') =>
  itemOf(own(name, composition, {form}), {dose: '0.5 ml', frequency: 'stat', days: 1});
const having = text => ({chart: {sex: 'f', conditions: [{text, date: TODAY}]}, age: 28});
const PREGNANT = {chart: {sex: 'f', pregnancyDueDate: '2027-06-01'}, age: 28};
const aged = years => ({dob: bornYearsAgo(years), chart: {sex: 'm'}});

describe.each(
  [
    'MMR vaccine',
    'Tresivac',
    'Varilrix',
    'Biovac-A',
    'Stamaril',
    'Oral polio',
    'BCG vaccine; 0.1 ml; stat; 1',
    'Nasovac-S; 0.25 ml; stat; 1; in each nostril',
    ownVaccine('Tresivac PFS'),
    ownVaccine('Zyvac', 'Measles, Mumps and Rubella Vaccine (Live) IP'),
    ownVaccine('Qdenga', 'Dengue vaccine (live, attenuated)', 'injection'),
  ].map(given),
)('$name is live', vaccine => {
  test('and blocks in pregnancy and with weak immunity, but not otherwise', () => {
    expect(kindsOf(prescribe([vaccine], PREGNANT))).toEqual(['pregnancy']);
    for (const text of ['HIV', 'on chemotherapy', 'renal transplant', 'immunocompromised']) {
      expect(kindsOf(prescribe([vaccine], having(text)))).toEqual(['condition']);
    }
    for (const taken of [
      'Methotrexate 7.5 mg; 1 tablet; weekly; 28',
      'Prednisolone 20 mg; 1 tablet; OD; 20',
    ]) {
      expect(kindsOf(prescribe([vaccine], {running: [taken]}))).toEqual(['interaction']);
    }
    expect(kindsOf(prescribe([vaccine], having('HIV negative, asthma')))).toEqual([]);
  });
});

test.each([
  ['at birth', aged(0), ['BCG vaccine; 0.05 ml; stat; 1', 'Oral polio', 'GeneVac-B paediatric']],
  [
    'at six weeks',
    aged(0.11),
    ['Pentavac', 'Oral polio', 'Fractional polio', 'Rotavac', 'Pneumosil'],
  ],
  ['at fifteen months', aged(1.25), ['MMR vaccine', 'Varicella vaccine', 'Prevenar', 'Havrix 720']],
  ['in pregnancy', PREGNANT, ['Boostrix', 'Influvac']],
  ['with weak immunity', having('HIV'), ['Havrix 1440', 'Shingrix', 'Pneumovax', 'Jenvac']],
  ['on an inhaled steroid', {running: ['Budesonide 0.5 mg respule']}, ['MMR vaccine']],
  [
    'after a bite',
    PREGNANT,
    ['Rabipur', 'Td vaccine', 'Equirab; 2000 IU; stat; 1', 'Povidone-iodine dressing'],
  ],
  ['into a named limb', {}, ['Tetanus toxoid; 0.5 ml; stat; 1; IM, left deltoid']],
])('what is usual %s raises no warning', (_when, patient, written) => {
  const items = written.map(given);
  expect(items.filter(({medicineId}) => !findMedicine(medicineId))).toEqual([]);
  expect(prescribe(items, patient).warnings.map(({message}) => message)).toEqual([]);
});

test.each([
  ['Pentavac', {...aged(0.2), allergies: ['TT injection']}, 'allergy'],
  ['Stamaril', {allergies: ['Eggs']}, 'allergy'],
  ['Silver sulfadiazine dressing', {allergies: ['sulfa']}, 'allergy'],
  ['Tetanus toxoid; 5 ml', {}, 'dose'],
  ['Tetanus toxoid; 0.5 ml; OD; 3', {}, 'dose'],
  ['BCG vaccine; 0.5 ml; stat; 1', aged(0), 'dose'],
  ['Rabipur; 1 ml; stat; 1; IV', {}, 'route'],
  ['Rotavac; 0.5 ml; stat; 1; IM', aged(0.2), 'route'],
  ['BCG vaccine; 0.1 ml; stat; 1; IM', aged(0.2), 'route'],
  ['MMR vaccine', aged(0.25), 'age'],
  ['Engerix-B adult', aged(0.25), 'age'],
  ['DPT vaccine', aged(10), 'age'],
  ['Diclofenac 75 mg/ml; 1 ml; stat; 1; IM', {running: ['Warfarin 5 mg']}, 'interaction'],
])('%s given to %j is stopped for its %s', (written, patient, kind) => {
  expect(kindsOf(prescribe([given(written)], patient))).toEqual([kind]);
});

test('an allergy to one vaccine does not block another', () => {
  expect(kindsOf(prescribe([given('Rabipur')], {allergies: ['flu vaccine']}))).toEqual([]);
});

test('a vaccine that was already given today blocks, under any name', () => {
  const earlier = {running: [given('Rabipur')], since: TODAY};
  expect(kindsOf(prescribe([given('Rabipur')], earlier))).toEqual(['duplicate']);
  expect(kindsOf(prescribe([given('Verorab')], earlier))).toEqual(['duplicate']);
  expect(kindsOf(prescribe([given('Rabipur')], {...earlier, since: '2027-03-07'}))).toEqual([]);
});

test('a dose given here neither replaces nor ends what is taken at home', () => {
  const atHome = item('Human insulin 40; 10 units; BD; 30');
  const here = given('Human insulin 40; 6 units; stat; 1');
  const {warnings, notes} = prescribe([here], {running: [atHome]});
  expect([rulesOf(warnings), rulesOf(notes)]).toEqual([[], ['sameIngredientRunning']]);

  const prescriptions = [
    {id: 'a', doctorId: '', date: '2027-03-01', at: '2027-03-01', items: [atHome]},
    {id: 'b', doctorId: '', date: TODAY, at: TODAY, items: [here]},
  ];
  const dosesOn = today =>
    listCurrentMedicines(
      {prescriptions, fromElsewhere: [], stops: []},
      {today, findMedicine, knowledge},
    ).map(({dose}) => dose);
  expect(dosesOn(TODAY)).toEqual(['6 units', '10 units']);
  expect(dosesOn('2027-03-11')).toEqual(['10 units']);
});

describe('in a draft', () => {
  const propose = (name, line = '', ownDefaults = []) =>
    proposeOrder(findMedicine(item(name).medicineId), line, {ownDefaults, ageYears: 30});
  const dose = {...given('Rabipur'), batchNumber: 'R1', nextDoseOn: '2027-03-13'};

  test('a vaccine asks for its batch and assumes no next dose, and a dressing is one tap', () => {
    expect(propose('Rabipur')).toEqual({item: given('Rabipur'), isReady: false});
    expect(propose('BCG vaccine').item).toMatchObject({
      dose: '',
      frequency: 'Single dose',
      days: 1,
    });
    expect(propose('Dry dressing')).toEqual({item: given('Dry dressing'), isReady: true});
  });

  test('a route chip swaps the route and keeps the rest', () => {
    expect(withRoute('Into a muscle (IM). Left arm', 'intradermal')).toBe(
      'Into the skin. Left arm',
    );
  });

  test('an injection is given here only if the doctor says so', () => {
    expect(propose('Diclofenac 75 mg/ml', '1 ml im stat').item.isGivenHere).toBeUndefined();
    expect(propose('Diclofenac 75 mg/ml', '1 ml im stat given here')).toMatchObject({
      item: {dose: '1 ml', isGivenHere: true, instructions: 'Into a muscle (IM)'},
      isReady: true,
    });
  });

  test('a copy has no batch or date, Repeat leaves it out, and Days for all leaves it alone', () => {
    const tablet = item('Paracetamol 500 mg');
    expect(toDraftItem(dose)).toEqual(given('Rabipur'));
    expect(listToRepeat([dose, tablet])).toEqual([tablet]);
    expect(listToRepeat([dose])).toEqual([dose]);
    expect(setAllDays([dose], 90, findMedicine)).toEqual({items: [dose], leftAlone: []});
  });

  test('every vaccine has a schedule to offer', () => {
    const offerFor = medicine => offerNextDoses(medicine, '2027-01-31', knowledge);
    const vaccines = starterProducts.filter(({form}) => form.includes('vaccine'));
    expect(vaccines.length).toBeGreaterThan(40);
    expect(vaccines.filter(each => !offerFor(each).schedule)).toEqual([]);
    expect(offerFor(findMedicine(item('Engerix-B adult').medicineId)).intervals[0]).toEqual({
      count: 1,
      unit: 'months',
      date: '2027-02-28',
    });
  });
});

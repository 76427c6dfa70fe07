import {describe, expect, test} from 'vitest';

import {itemOf, kindsOf, own, prescribe, rulesOf} from './prescribe';

describe('doses', () => {
  test.each([
    'Paracetamol; 1 g; q4h',
    'Paracetamol 650 mg; 2 tabs; QID',
    'Paracetamol 650 mg; 1 tablet; 2-2-2-2',
    'Paracetamol; 2 g; SOS',
    'Dolo 650; 2; 4 hourly',
    'Paracetamol; two tablets; six times a day',
    'Paracetamol 250 mg/5 ml; 25 ml; every 4 hours',
    'Ibuprofen; 1200mg; t.d.s.',
    'Diclofenac; 100 mg; 1-1-1',
    'Zerodol-P; 2 tablets; BD',
    'Amlodipine 10 mg; 1 tab; twice daily',
    'Levothyroxine; 50 mg; OD',
    'Digoxin; 2.5 mg; OD',
    'Digoxin; 1 tablet; TDS',
    'Tramadol; 150 mg; 6 hrly',
    'Metformin 1000 mg; 2 tablets; 1-0-1',
    'Azithromycin; 500 mg; TDS; 5',
    'Azithromycin; 500 mg; TDS; 3',
    'Methotrexate; 1 tablet; OD',
    'Methotrexate; 7.5 mg; 1-0-0',
    'Folitrax 10; 1 tab; daily',
    'Methotrexate; 1 tablet; daily; 30; once a week',
    'Methotrexate; 50 mg; weekly',
    'Alendronate; 70 mg; every morning',
    'Vitamin D3; 1 capsule; OD; 30',
    'Uprise D3 60K; 1 cap; 0-0-1',
    'Ozempic; 0.5 mg; daily',
    'Methotrexate; 7.5 mg; Mon-Fri',
    'Methotrexate; 7.5 mg; OD, review in 2 weeks',
    'Atorvastatin 80 mg; 1 po; 1/0/1',
    'Sumatriptan; 50 mg; OD; 10',
    'Rizatriptan; 10 mg; BD; 30',
    'Colchicine; 0.5 mg; QID; 4',
    'Potassium 600 mg tablet; 4 tablets; TDS; 5',
  ])('%s blocks', written => {
    expect(kindsOf(prescribe([written]))).toEqual(['dose']);
  });

  test.each([
    'Paracetamol; 1 g; QID',
    'Paracetamol; 1 g; 2-2-2',
    'Levocetirizine + Bepotastine 100 mg',
    'Paracetamol; 2 tablets; 2-2-2',
    'Paracetamol; 1 g; q4h PRN; 3; max 4 doses a day',
    'Paracetamol; 500; TDS',
    'Amlodipine; 5; OD',
    'Thyronorm 50; 1 tab; OD',
    'Levothyroxine; 100 µg; OD',
    'Levothyroxine; 0.1 mg; OD',
    'Amoxicillin + Clavulanic acid 625; 625 mg; TDS',
    'Amoxicillin 875 mg + Clavulanic; 875/125 mg; q12h',
    'Co-trimoxazole 960; 960 mg; BD',
    'Azithromycin; 2 g; stat; 1',
    'Clopidogrel; 300 mg; stat; 1',
    'Metronidazole; 2 g; single dose; 1',
    'Sumatriptan; 50 mg; SOS, may repeat after 2 hours, max 2 doses',
    'Sumatriptan; 50 mg; q2h PRN, max 200 mg/day',
    'Methotrexate; 15 mg; once weekly',
    'Methotrexate; 15 mg; every Sunday',
    'Methotrexate; 15 mg; 1-0-0; 28; Sundays only',
    'Methotrexate; 15 mg; once a week (same day each week)',
    'Methotrexate; 10 mg; 1/week',
    'Methotrexate; 10 mg; every 7 days',
    'Alendronate 10 mg',
    'Vitamin D3; 60,000 IU; weekly',
    'Rybelsus 7 mg; 1 tablet; OD',
    'Prednisolone; 40 mg; OD',
    'Prednisolone 10 mg; 40 mg; OD for 5 days then 20 mg OD; 10',
    'Ticagrelor; 180 mg; stat then 90 mg BD; 30',
    'Sumatriptan; 50 mg; SOS, max 2 doses a day; 90',
    'Zolmitriptan; 2.5 mg; BD; 6',
    'Colchicine; 0.5 mg; QID; 3',
    'Colchicine; 0.6 mg; BD; 90',
    'Potassium 600 mg tablet; 1 tablet; TDS; 5',
  ])('%s does not block', written => {
    expect(prescribe([written]).warnings).toEqual([]);
  });

  test.each([
    ['Warfarin 5 mg; 1 tablet; TDS', 'tooManyDoses'],
    ['Acenocoumarol 1 mg; 1 tablet; 1-0-1', 'tooManyDoses'],
    ['Latanoprost; 1 drop; QID', 'tooManyDoses'],
    ['Metoclopramide 10 mg; 20 mg; TDS; 3', 'overDailyMaximum'],
    ['Epinephrine 1 mg/ml injection; 5 mg; stat; 1', 'overSingleDose'],
    ['Epinephrine 1 mg/ml injection; 5 ml; stat; 1', 'overSingleDose'],
    ['Tramadol 50 mg; 4 tablets; OD; 3', 'overSingleDose'],
    ['Insulin aspart; 120 units; OD', 'overSingleDose'],
    ['Tiotropium 9 mcg; 2 puffs; QID', 'overDailyMaximum'],
    ['Paracetamol 650 mg; two and a half tablets; QID', 'overDailyMaximum'],
    ['Paracetamol 500 mg; 1-2 tablets; q4-6h', 'overDailyMaximum'],
    ['Amlodipine 5 mg; 5 mg; OD for 7 days then 20 mg OD; 30', 'overDailyMaximum'],
  ])('%s is %s', (written, rule) => {
    expect(rulesOf(prescribe([written]).warnings)).toEqual([rule]);
  });

  test('a limit follows the route', () => {
    expect(kindsOf(prescribe(['Ketorolac 10 mg; 30 mg; TDS; 2']))).toEqual(['dose']);
    expect(kindsOf(prescribe(['Ketorolac 30 mg/ml injection; 30 mg; TDS; 2']))).toEqual([]);
  });
});

describe('as-needed doses', () => {
  test.each([
    'Paracetamol 650 mg; 1 tablet; q2h PRN',
    'Paracetamol 500 mg; 1-2 tablets; q4-6h PRN',
    'Paracetamol 650 mg; 1 tablet; SOS, max 8 doses',
    'Paracetamol 500 mg; 1 g; SOS, max 5 g a day',
    'Paracetamol 500 mg; 1 g; QID and SOS',
    'Tramadol 50 mg; 100 mg; TDS and SOS, max 2 extra doses',
  ])('%s is over at its maximum', written => {
    expect(rulesOf(prescribe([written]).warnings)).toEqual(['overDailyMaximum']);
  });

  test('a missing maximum is noted where there is a daily limit', () => {
    expect(prescribe(['Paracetamol 650 mg; 1 tablet; SOS'])).toMatchObject({
      warnings: [],
      notes: [{rule: 'noDailyMaximum'}],
    });
    expect(prescribe(['Paracetamol 650 mg; 1 tablet; SOS, max 4 doses']).notes).toEqual([]);
    expect(prescribe(['Oral rehydration salts; 1 sachet; SOS']).notes).toEqual([]);
  });
});

describe('a dose that cannot be checked', () => {
  const plain = (form, dose) => itemOf(own('Feverex', 'Paracetamol', {form}), {dose});

  test.each([
    ['unread', 'Paracetamol; as advised; TDS', 'doseNotRead'],
    ['unread, of two ingredients', 'Ibuprofen 400 mg + Paracetamol; a few; TDS', 'doseNotRead'],
    ['of two meanings', 'Paracetamol 250 mg/5 ml; 5 ml; 2.5-0-2.5; 5', 'doseNotRead'],
    ['in ml of no known strength', plain('syrup', '5 ml'), 'amountNotKnown'],
    ['in drops of no known strength', plain('oral drops', '10 drops'), 'amountNotKnown'],
    ['in tablets of no known strength', plain('tablet', '3 tablets'), 'amountNotKnown'],
  ])('blocks once when it is %s', (_, written, rule) => {
    expect(prescribe([written]).warnings).toMatchObject([{kind: 'dose', rule}]);
  });

  test('is only noted for one tablet of no known strength, unless the patient is a child', () => {
    expect(prescribe([plain('tablet', '1 tablet')])).toMatchObject({
      warnings: [],
      notes: [{rule: 'amountNotKnown'}],
    });
    expect(kindsOf(prescribe([plain('tablet', '1 tablet')], {age: 4}))).toEqual(['dose']);
  });

  test('is silent where the ingredient has no limit', () => {
    expect(prescribe(['Oral rehydration salts; as advised; as advised'])).toEqual({
      warnings: [],
      notes: [],
    });
  });
});

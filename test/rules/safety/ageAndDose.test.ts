import {describe, expect, test} from 'vitest';

import {kindsOf, own, prescribe, rulesOf} from './prescribe';

describe('children', () => {
  test.each([
    [10, 'Aspirin 325 mg; 1/2 tablet; TDS', 'underAge'],
    [5, 'Doxycycline; 50 mg; BD', 'underAge'],
    [8, 'Corex syrup; 5 ml; TDS', 'underAge'],
    [1, 'Phenergan syrup; 2.5 ml; HS', 'underAge'],
    [7, 'Nise; 50 mg; BD', 'underAge'],
    [11, 'Paracetamol 650 mg', 'adultDefault'],
    [4, 'Cetirizine 10 mg', 'adultDefault'],
    [2, 'Paracetamol 250 mg/5 ml; 10 ml; QID', 'overChildDose'],
    [3, 'Ibuprofen; 400 mg; q8h', 'overChildDose'],
    [3, 'Paracetamol 250 mg/5 ml; 40 mg/kg; QID', 'overDailyMaximum'],
  ])('at %i years, %s blocks', (age, written, rule) => {
    expect(rulesOf(prescribe([written], {age}).warnings)).toEqual([rule]);
  });

  test.each([
    [4, 'Paracetamol 250 mg/5 ml; 5 ml; q6h SOS'],
    [2, 'Amoxicillin 400 mg/5 ml; 7 ml; BD'],
    [3, 'Amoxicillin 250 mg/5 ml; 90 mg/kg/day; BD'],
    [9, 'Paracetamol; 1/2 tablet; TDS'],
    [3, 'Albendazole'],
    [1, 'Oral rehydration salts'],
    [1, 'Zinc'],
    [5, 'Salbutamol 100 mcg'],
    [2, 'Mupirocin'],
    [7, 'Montelukast 5 mg'],
    [4, 'Ciprofloxacin 0.3% eye drops'],
    [12, 'Amoxicillin'],
    [15, 'Doxycycline'],
    [5, 'Prednisolone 15 mg/5 ml; 10 ml; OD; 3'],
  ])('at %i years, %s does not block', (age, written) => {
    expect(prescribe([written], {age}).warnings).toEqual([]);
  });

  test('an adult default stops blocking on the twelfth birthday', () => {
    expect(kindsOf(prescribe(['Amoxicillin'], {dob: '2015-03-11'}))).toEqual(['age']);
    expect(kindsOf(prescribe(['Amoxicillin'], {dob: '2015-03-10'}))).toEqual([]);
  });

  test("a clinic's own default counts as an adult's unless the medicine is made for children", () => {
    const defaults = {defaultDose: '5 ml', defaultFrequency: 'TDS', defaultDays: 3, form: 'syrup'};
    const tablet = own('Feverex', 'Paracetamol 500 mg', {
      ...defaults,
      defaultDose: '1 tablet',
      form: 'tablet',
    });
    expect(kindsOf(prescribe([tablet], {age: 6}))).toEqual(['age']);
    expect(
      kindsOf(prescribe([own('Feverex Kid', 'Paracetamol 120 mg/5 ml', defaults)], {age: 3})),
    ).toEqual([]);
    expect(
      kindsOf(prescribe([own('Feverex', 'Paracetamol 120 mg/5 ml', defaults)], {age: 3})),
    ).toEqual([]);
  });

  test('a recorded weight adds a note and never a warning', () => {
    const result = prescribe(['Paracetamol 250 mg/5 ml; 7.5 ml; QID'], {age: 4, weightKg: 13});
    expect(result).toMatchObject({warnings: [], notes: [{rule: 'overDoseForWeight'}]});
  });
});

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
  ])('%s blocks', written => {
    expect(kindsOf(prescribe([written]))).toEqual(['dose']);
  });

  test.each([
    'Paracetamol; 1 g; QID',
    'Paracetamol; 1 g; 2-2-2',
    'Levocetirizine + Bepotastine 100 mg',
    'Paracetamol; 2 tablets; 2-2-2',
    'Paracetamol; 1-2 tablets; q4-6h PRN',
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
    'Sumatriptan; 50 mg; SOS, may repeat after 2 hours',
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
    'Prednisolone 10 mg; 40-30-20-10 mg; OD',
    'Colchicine 0.6 mg; 1.2 mg then 0.6 mg after 1 hour; once; 1',
  ])('%s does not block', written => {
    expect(prescribe([written]).warnings).toEqual([]);
  });

  test('a dose that cannot be read says so', () => {
    expect(rulesOf(prescribe(['Paracetamol; as advised; TDS']).notes)).toEqual(['doseNotRead']);
  });

  test('a range that is over only at its top is a quiet note', () => {
    expect(rulesOf(prescribe(['Paracetamol; 1-2 tablets; q4-6h']).notes)).toEqual([
      'mayPassDailyMaximum',
    ]);
  });
});

describe('long-acting medicines', () => {
  const rulesFor = written => rulesOf(prescribe([written]).warnings);

  test.each([
    'Buprenorphine 10 mcg/hour; 1 patch; daily; 28',
    'Buprenorphine 10 mcg/hour; 1 patch; twice a week; 28',
    'Buprenorphine 10 mcg/hour; apply; 0-0-1; 3',
    'Butrans; 1 patch; OD; 28',
    'Fentanyl 25 mcg/hour; 1 patch; daily; 15',
    'Estradiol 50 mcg patch; 1 patch; OD; 28',
    'Clonidine patch; 1 patch; alternate days; 28',
    'Dulaglutide; 1.5 mg; twice a week; 28',
    'Risedronate 35 mg; 1 tablet; twice a week; 28',
    'Mefloquine; 1 tablet; twice a week; 28',
    'Ibandronate; 1 tablet; weekly; 28',
    'Actonel 150 mg tablet; 1 tablet; every Sunday; 28',
    'Zoledronic acid 5 mg infusion; 5 mg; monthly; 90',
    'Medroxyprogesterone 150 mg/ml; 1 ml; monthly; 90',
    'Benzathine benzylpenicillin; 1 vial; OD; 5',
    'Haloperidol decanoate 50 mg/ml injection; 1 ml; daily; 30',
  ])('%s is repeated too soon', written => {
    expect(rulesFor(written)).toEqual(['repeatedTooSoon']);
  });

  test.each([
    'Buprenorphine 10 mcg/hour; 1 patch; weekly; 28',
    'Buprenorphine 10 mcg/hour; 1 patch; 1-0-0; 28; every Sunday',
    'Buprenorphine 35 mcg/hour patch; 1 patch; twice a week; 28',
    'Subutex 2 mg tablet; 1 tablet; OD; 7',
    'Fentanyl 25 mcg/hour; 1 patch; every 72 hours; 15',
    'Estradiol 50 mcg patch; 1 patch; twice weekly; 28',
    'Progynova 2 mg tablet; 1 tablet; OD; 28',
    'Nicotine patch; 1 patch; daily; 28',
    'Mefloquine; 1 tablet; OD; 3',
    'Ibandronate; 1 tablet; once in 4 weeks; 84',
    'Zoledronic acid 5 mg infusion; 5 mg; once a year; 365',
    'Medroxyprogesterone 150 mg/ml; 1 ml; OD; 1',
    'Medroxyprogesterone 150 mg/ml; 1 ml; stat; 90',
    'Medroxyprogesterone 150 mg/ml; 1 ml; 3 monthly; 180',
    'Medroxyprogesterone 150 mg/ml; 1 ml; 12-weekly; 180',
    'Benzathine benzylpenicillin; 1 vial; weekly; 21',
    'Haloperidol 5 mg/ml injection; 1 ml; BD; 2',
  ])('%s does not block', written => {
    expect(rulesFor(written)).toEqual([]);
  });
});

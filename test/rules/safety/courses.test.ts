import {describe, expect, test} from 'vitest';

import {prescribe, rulesOf} from './prescribe';

const rulesFor = (written, patient?) => rulesOf(prescribe([written], patient).warnings);

describe('the length of a course', () => {
  test.each([
    'Ketorolac 10 mg; 1 tablet; TDS; 30',
    'Ketorolac 10 mg; 1 tablet; OD; 6',
    'Ketorolac 10 mg; 1 tablet; alternate days; 30',
    'Ketorolac 10 mg; 1 tablet; SOS; 30',
    'Nimesulide; 1 tablet; BD; 30',
    'Aceclofenac 100 mg + Thiocolchicoside; 1 tablet; BD; 30',
    'Metoclopramide 10 mg; 1 tablet; TDS; 90',
    'Phenazopyridine; 1 tablet; TDS; 14',
    'Flupirtine 100 mg capsule; 1 capsule; TDS; 30',
    'Artemether 80 mg; 1 tablet; BD; 10',
    'Zolpidem 10 mg; 1 tablet; HS; 180',
    'Xylometazoline 0.1%; 2 drops; TDS; 30',
    'Clobetasol 0.05% cream; Thin layer; BD; 90',
  ])('%s is too long', written => {
    expect(rulesFor(written)).toEqual(['courseTooLong']);
  });

  test.each([
    'Vitamin A; 200000 IU; daily; 30',
    'Vitamin A; 200000 IU; weekly; 56',
    'Apixaban 5 mg; 10 mg; BD; 90',
    'Apixaban 5 mg; 2 tablets; 1-0-1; 8',
    'Apixaban 5 mg; 10 mg; BD for 14 days then 5 mg BD; 90',
    'Rivaroxaban 15 mg; 1 tablet; BD; 90',
    'Levonorgestrel 1.5 mg; 1 tablet; daily; 5',
    'Etoricoxib 120 mg; 1 tablet; OD; 30',
    'Clopidogrel 75 mg; 300 mg; OD; 30',
    'Amiodarone 200 mg; 2 tablets; TDS; 90',
    'Digoxin 0.25 mg; 1 tablet; BD; 30',
    'Chloroquine; 4 tablets; OD; 10',
    'Vitamin D3 60000 IU; 60000 IU; weekly; 365',
  ])('%s keeps a short-term dose too long', written => {
    expect(rulesFor(written)).toEqual(['doseKeptTooLong']);
  });

  test.each([
    'Ketorolac 10 mg; 1 tablet; QID; 5',
    'Ketorolac 0.5%; 1 drop; QID; 21',
    'Vitamin A; 200000 IU; single dose; 30',
    'Vitamin A; 200000 IU; daily; 2',
    'Apixaban 5 mg; 10 mg; BD; 7',
    'Apixaban 5 mg; 10 mg; BD for 7 days then 5 mg BD; 90',
    'Apixaban 5 mg; 1 tablet; BD; 365',
    'Rivaroxaban 15 mg; 1 tablet; BD; 21',
    'Levonorgestrel 1.5 mg; 1 tablet; stat; 3',
    'Ethinylestradiol 30 mcg + Levonorgestrel; 1 tablet; OD; 84',
    'Etoricoxib 90 mg; 1 tablet; OD; 30',
    'Azithromycin 500 mg; 1 tablet; three times a week; 90',
    'Ivermectin 12 mg; 1 tablet; weekly; 28',
    'Vitamin D3 60000 IU; 60000 IU; weekly; 84',
    'Vitamin D3 60000 IU; 60000 IU; monthly; 365',
  ])('%s passes in silence', written => {
    expect(prescribe([written])).toEqual({warnings: [], notes: []});
  });

  test('is asked about apart from a dose that is too high', () => {
    expect(rulesFor('Ketorolac 10 mg; 2 tablets; TDS; 30')).toEqual([
      'overDailyMaximum',
      'courseTooLong',
    ]);
  });
});

describe('nitrates', () => {
  test.each([
    'Isosorbide mononitrate 20 mg; 1 tablet; 1-0-1',
    'Isosorbide mononitrate 20 mg; 1 tablet; q12h',
    'Isosorbide mononitrate 20 mg; 1 tablet; TDS',
    'Glyceryl trinitrate 2.6 mg; 1 tablet; 1-0-1',
    'Isosorbide dinitrate 10 mg; 1 tablet; q6h',
  ])('%s leaves no free interval', written => {
    expect(rulesFor(written)).toEqual(['noFreeInterval']);
  });

  test('twice a day is noted, and morning and afternoon is silent', () => {
    expect(prescribe(['Isosorbide mononitrate 20 mg; 1 tablet; BD'])).toMatchObject({
      warnings: [],
      notes: [{rule: 'noFreeInterval'}],
    });
    expect(prescribe(['Isosorbide mononitrate 20 mg; 1 tablet; 1-1-0'])).toEqual({
      warnings: [],
      notes: [],
    });
  });
});

describe('long-acting medicines', () => {
  test.each([
    'Buprenorphine 10 mcg/hour; 1 patch; daily; 28',
    'Buprenorphine 10 mcg/hour; 1 patch; twice a week; 28',
    'Buprenorphine 10 mcg/hour; apply; 0-0-1; 3',
    'Butrans; 1 patch; OD; 28',
    'Fentanyl 25 mcg/hour; 1 patch; daily; 15',
    'Estradiol 50 mcg patch; 1 patch; OD; 28',
    'Clonidine patch; 1 patch; alternate days; 28',
    'Methotrexate; 15 mg; twice a week; 28',
    'Methotrexate; 2.5 mg; every Saturday and Sunday; 28',
    'Methotrexate; 10 mg; every 5 days; 28',
    'Methotrexate; 10 mg; SOS; 28',
    'Methotrexate; 10 mg; weekly for 14 days then 10 mg daily; 28',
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
    expect(rulesFor(written)).toEqual(['dosesTooClose']);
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
    'Methotrexate; 7.5 mg; 1-0-1; 28; every Sunday',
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

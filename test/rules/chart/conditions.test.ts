import {describe, expect, test} from 'vitest';

import {noticePregnancy} from '../../../contract/rules/chart/noticePregnancy';
import {
  breastfeedingNeedsReview,
  dueDateFromLastPeriod,
  dueDateFromWeeks,
  isPossibleDueDate,
  pregnancyOn,
} from '../../../contract/rules/chart/pregnancy';
import {conditionIdsOf, readConditions} from '../../../contract/rules/chart/readConditions';
import {splitConditions} from '../../../contract/rules/chart/splitConditions';
import {suggestConditions} from '../../../contract/rules/chart/suggestConditions';
import {safetyKnowledge as knowledge} from '../../../server/src/features/medicines/catalogue';

const TODAY = '2027-03-10';

const ownIn = text =>
  readConditions(text, knowledge)
    .mentions.filter(({status}) => status === 'present')
    .map(({id}) => id)
    .join(' ');

describe('the conditions that a text gives the patient', () => {
  test.each(
    Object.entries({
      T2DM: 'diabetes-2',
      'k/c/o HTN': 'hypertension',
      'K/C/O DM/HTN/IHD since 2015': 'diabetes hypertension coronary',
      'H.T.N. + D.M.': 'hypertension diabetes',
      'CKD 4': 'ckd-4',
      CKD4: 'ckd-4',
      'CKD-5D': 'ckd-5',
      'ckd stage IIIb': 'ckd-3b',
      'CKD G3aA2': 'ckd-3',
      'stage 4 chronic kidney disease': 'ckd-4',
      'CKD, stage 4': 'ckd-4',
      'CKD (eGFR 25)': 'ckd-4',
      'CKD 4 years': 'ckd',
      'CKD with severe anaemia': 'ckd anaemia',
      'HTN stage 2, CKD': 'hypertension ckd',
      'HTN with uncontrolled DM': 'hypertension diabetes',
      'diabetic nephropathy stage 4': 'diabetic-kidney ckd-4',
      'CLD Child-Pugh C': 'liver-failure',
      'migraine with visual aura': 'migraine-aura',
      'migraine, no aura': 'migraine',
      'diabetis, hypertention, astma': 'diabetes hypertension asthma',
      hypothyrodism: 'hypothyroidism',
      hypotention: 'hypotension',
      "Parkinson's": 'parkinson',
      'शुगर और दमा': 'diabetes asthma',
      laceration: '',
      'cervical myelopathy': '',
      'CKD 3-4': 'ckd-4',
      'heat stroke': 'heat-illness',
      'portal hypertension': 'cirrhosis',
      'Wolff-Parkinson-White': 'wpw',
      '?dengue': 'dengue',
      'dengue not ruled out': 'dengue',
      'h/o peptic ulcer': 'peptic-ulcer',
      'ventricular ectopics': 'extra-beats',
      'ANC 500': 'marrow-failure',
      'ANC 4200': '',
      'ANC 28 weeks': 'pregnancy',
      'Ht 165 cm': '',
      'HT 165/100': 'hypertension',
      'heel pad pain': 'pain',
      'mucus retention cyst': '',
      'coughing fits': '',
      'CHB on tenofovir': 'hepatitis-b',
      'CKD on PD': 'dialysis',
      'CKD st 4': 'ckd-4',
      'bioprosthetic AVR': 'tissue-valve',
      'non-valvular AF': 'atrial-fibrillation',
      MG: 'myasthenia',
      'Mg 1.9': '',
      'HTN on amlodipine 5 mg': 'hypertension',
      'h/o HIT': 'heparin-reaction',
      'h/o hit by a bike': '',
      'lactating mom': 'breastfeeding',
      'HLA-B*15:02 positive': 'hla-b1502',
      'HLA-B*1502 negative': '',
      'h/o jaundice x 3 days': 'hepatitis',
    }),
  )('%s', (text, ids) => expect(ownIn(text)).toBe(ids));
});

describe('a denial, a relative or the past reaches only its own conditions', () => {
  test.each(
    Object.entries({
      'no DM or HTN': '',
      'no DM/HTN/asthma': '',
      'No DM, HTN or asthma': '',
      'no h/o DM, HTN, asthma': '',
      'no h/o DM, HTN, TB, asthma': '',
      'not a k/c/o asthma': '',
      'no h/o DM, CKD 4': 'ckd-4',
      'no h/o DM, k/c/o asthma': 'asthma',
      'no h/o DM, pregnant': 'pregnancy',
      'no DM, asthma': 'asthma',
      'no DM but asthmatic': 'asthma',
      'no DM and has asthma': 'asthma',
      'HTN, no asthma': 'hypertension',
      'non-diabetic CKD': 'ckd',
      'asthma not controlled': 'asthma',
      'no relief in asthma': 'asthma',
      'CKD 5 not on dialysis': 'ckd-5',
      'asthma ruled out': '',
      'fever, r/o dengue': 'fever',
      'asthma HIV -ve': 'asthma',
      'DM: no, asthma: yes': 'asthma',
      'G6PD normal': '',
      'दमा नहीं है': '',
      'शुगर है, दमा नहीं': 'diabetes',
      'शुगर कंट्रोल में नहीं': 'diabetes',
      'father diabetic, has asthma': 'asthma',
      'mother has asthma': '',
      'HTN, asthma in mother': 'hypertension',
      'asthma (father), gout': 'gout',
      'asthma (father diabetic)': 'asthma',
      'F/H/O DM, HTN': '',
      'HTN with family history of asthma': 'hypertension',
      'asthma, no family history': 'asthma',
      'asthma family history positive': 'asthma',
      'mother says child has asthma': 'asthma',
      'lactating mother with asthma': 'breastfeeding asthma',
      'पिता को दमा': '',
      'dengue in 2019': '',
      'dengue, recovered': '',
      'h/o jaundice': '',
      'ex-smoker': '',
      '25 year old smoker': 'smoking',
      'previous LSCS pregnant': 'pregnancy',
      'UTI in last trimester': 'uti pregnancy',
      'dengue treated with paracetamol': 'dengue',
      'epilepsy normal EEG': 'epilepsy',
      'pregnant A negative': 'pregnancy',
      'migraine prophylaxis': 'migraine',
      'AF, stroke prevention': 'atrial-fibrillation',
    }),
  )('%s', (text, ids) => expect(ownIn(text)).toBe(ids));
});

test('a stage implies its disease', () => {
  expect(conditionIdsOf('on MHD', knowledge)).toEqual(['dialysis', 'ckd-5', 'ckd']);
});

test('what is not recognised says so', () => {
  expect(readConditions('HTN with Fabry disease', knowledge)).toMatchObject({
    unrecognised: ['fabry disease'],
    isRecognised: false,
  });
  expect(readConditions('', knowledge).isRecognised).toBe(false);
  expect(readConditions('HTN, well controlled, on amlodipine', knowledge).isRecognised).toBe(true);
});

test('every listed name and word reads as its own condition', () => {
  const misread = knowledge.conditions.flatMap(({id, name, nameHi, words}) =>
    [name, nameHi, ...words]
      .filter(text => ownIn(text) !== id)
      .map(text => `${text}: ${ownIn(text)}`),
  );
  expect(misread).toEqual([]);
});

test.each([
  ['hyp', 'Hypertension'],
  ['t2', 'Type 2 diabetes'],
  ['k/c/o HTN, ast', 'k/c/o HTN, Asthma'],
  ['मिर्', 'Epilepsy'],
  ['epilepsi', 'Epilepsy'],
])('typing %s suggests %s', (typed, text) => {
  expect(suggestConditions(typed, knowledge, 'en')[0].text).toBe(text);
});

test('every suggestion is read as what it names, in both languages', () => {
  const misread = knowledge.conditions.flatMap(({id, name, nameHi}) =>
    [name, nameHi].filter(
      text =>
        !conditionIdsOf(text, knowledge).includes(id) ||
        !readConditions(text, knowledge).isRecognised,
    ),
  );
  expect(misread).toEqual([]);
});

test.each([
  ['k/c/o T2DM, HTN; CKD 4, ', ['k/c/o T2DM', 'HTN', 'CKD 4']],
  ['no h/o DM, HTN', ['no h/o DM, HTN']],
  ['CKD, stage 4', ['CKD, stage 4']],
  ['T2DM, uncontrolled', ['T2DM, uncontrolled']],
  [' , ', []],
])('"%s" is stored as %j', (text, parts) => {
  expect(splitConditions(text, knowledge)).toEqual(parts);
});

describe('pregnancy', () => {
  const noticed = text => noticePregnancy(text, TODAY, knowledge);

  test.each(
    Object.entries({
      '20 weeks pregnant': 20,
      'G2P1L1 at 32+4 wks with cough for 2 weeks': 32,
      'cough 2 weeks, primi 12 wks': 12,
      'ANC, 28 weeks': 28,
      'UTI in pregnancy (14 wk)': 14,
      'UPT +ve, LMP 13/01/2027': 8,
      'pregnant, LMP 2 Dec': 14,
      'pregnancy, EDD 10.03.27': 40,
      '5 महीने की गर्भवती': 21,
    }),
  )('is noticed in %s', (text, weeks) => {
    expect(pregnancyOn(noticed(text).pregnancy.dueDate, TODAY).weeks).toBe(weeks);
  });

  test.each(['pregnant, fever for 2 weeks', 'pregnant, LMP 31/02/2027', 'GDM'])(
    'has no date in %s',
    text => {
      expect(noticed(text).pregnancy).toEqual({dueDate: null});
    },
  );

  test.each([
    'UPT negative',
    'pregnancy test -ve',
    'not pregnant',
    'pregnancy ruled out',
    'GDM in previous pregnancy',
    'h/o PIH',
    'planning pregnancy',
    'G2P2L2',
    'wife is pregnant',
    'amenorrhoea 6 weeks',
    'ectopic pregnancy 2021',
  ])('is not noticed in %s', text => {
    expect(noticed(text).pregnancy).toBeNull();
  });

  test('is due 280 days after the last period, and asks for review at 42 weeks', () => {
    expect(dueDateFromLastPeriod('2027-01-01')).toBe('2027-10-08');
    expect(pregnancyOn(dueDateFromWeeks(13, TODAY, 6), TODAY)).toEqual({
      weeks: 13,
      days: 6,
      trimester: 1,
      needsReview: false,
    });
    expect(pregnancyOn(dueDateFromWeeks(28, TODAY), TODAY).trimester).toBe(3);
    expect(pregnancyOn('2027-02-24', TODAY).needsReview).toBe(true);
    expect(isPossibleDueDate('2028-03-01', TODAY)).toBe(false);
  });

  test('breastfeeding is noticed, and asks for review after a year', () => {
    expect(noticed('lactational mastitis').isBreastfeeding).toBe(true);
    expect(noticed('stopped breastfeeding').isBreastfeeding).toBe(false);
    expect(breastfeedingNeedsReview('2026-03-10', TODAY)).toBe(true);
    expect(breastfeedingNeedsReview('2026-03-11', TODAY)).toBe(false);
  });
});

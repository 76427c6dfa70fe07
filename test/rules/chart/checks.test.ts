import {describe, expect, test} from 'vitest';

import {dueDateFromWeeks} from '../../../contract/rules/chart/pregnancy';
import {wordFinding} from '../../../contract/rules/safety/findings';
import {prescribe, TODAY} from '../safety/prescribe';
import {ago, chartOf, lab} from './history';

const pregnant = weeks => chartOf({pregnancyDueDate: dueDateFromWeeks(weeks, TODAY)});
const having = (text, more = {}) => chartOf({conditions: [{text, date: '2026-05-02'}], ...more});
const diagnosed = text => chartOf({diagnosis: {text, date: TODAY}});
const diagnosedBefore = (text, days) => chartOf({earlierDiagnoses: [{text, date: ago(days)}]});
const tested = (...labValues) => chartOf({labValues});
const measured = (reading, days = 0) =>
  chartOf({vitals: [{...reading, date: ago(days), takenAt: `${ago(days)}T05:00:00Z`}]});

const outcomeOf = (written, chart, age = 35) => {
  const {warnings, notes} = prescribe([written], {chart, age});
  return warnings.map(({kind}) => kind).join() || (notes.length > 0 ? 'note' : 'silent');
};

const TELMISARTAN = 'Telmisartan 40 mg tablet';
const METFORMIN = 'Metformin 500 mg tablet; 1 tablet; BD; 30';
const POTASSIUM = lab('Potassium', '6.2', 1);

test.each([
  [TELMISARTAN, 'pregnancy', pregnant(20)],
  [TELMISARTAN, 'pregnancy', diagnosed('primi, 20 wks')],
  [TELMISARTAN, 'pregnancy', tested(lab('UPT', 'Positive', 3))],
  [TELMISARTAN, 'silent', diagnosed('HTN, UPT negative')],
  [TELMISARTAN, 'note', pregnant(60)],
  [TELMISARTAN, 'note', diagnosedBefore('12 weeks pregnant', 30)],
  [TELMISARTAN, 'silent', diagnosedBefore('36 weeks pregnant', 90)],
  [TELMISARTAN, 'silent', diagnosedBefore('UPT negative', 30)],
  [TELMISARTAN, 'pregnancy', {...diagnosedBefore('ANC 12 wks', 30), ...diagnosed('pregnant')}],
  ['Labetalol 100 mg', 'silent', diagnosedBefore('12 weeks pregnant', 30)],
  ['Labetalol 100 mg', 'silent', pregnant(20)],
  ['Ibuprofen 400 mg', 'note', pregnant(19)],
  ['Ibuprofen 400 mg', 'pregnancy', pregnant(20)],
  ['Ibuprofen 400 mg', 'pregnancy', diagnosed('backache in pregnancy')],
  ['Aspirin 75 mg', 'silent', pregnant(24)],
  ['Nitrofurantoin 100 mg', 'silent', pregnant(20)],
  ['Nitrofurantoin 100 mg', 'note', diagnosed('UTI in pregnancy')],
  ['Nitrofurantoin 100 mg', 'pregnancy', pregnant(38)],
  ['Tramadol 50 mg', 'pregnancy', chartOf({breastfeedingSince: ago(30)})],
  ['Ibuprofen 400 mg', 'silent', chartOf({breastfeedingSince: ago(30)})],
  [METFORMIN, 'condition', having('CKD 4')],
  [METFORMIN, 'note', having('CKD')],
  [METFORMIN, 'silent', having('CKD', {labValues: [lab('eGFR', '52', 9)]})],
  [METFORMIN, 'result', having('CKD 3', {labValues: [lab('Creatinine', '3.1', 9)]})],
  [METFORMIN, 'silent', tested(lab('eGFR', '38', 9))],
  ['Metformin 500 mg tablet; 2 tablets; BD; 30', 'result', tested(lab('eGFR', '38', 9))],
  ['Levofloxacin 750 mg; 1 tablet; OD; 7', 'result', tested(lab('eGFR', '38', 9))],
  ['Levofloxacin 750 mg; 1 tablet; alternate days; 7', 'note', tested(lab('eGFR', '38', 9))],
  ['Linagliptin 5 mg', 'silent', having('ESRD on MHD')],
  ['Propranolol 40 mg', 'condition', having('father diabetic, has asthma')],
  ['Propranolol 40 mg', 'silent', having('mother has asthma')],
  ['Timolol', 'condition', having('asthma')],
  ['Diclofenac 50 mg', 'condition', having('h/o peptic ulcer')],
  ['Diclofenac 1% gel; apply; TDS; 7', 'silent', having('h/o peptic ulcer, CKD 4')],
  ['Amoxicillin 500 mg', 'allergy', having('HTN, allergic to penicillin')],
  ['Carbamazepine 200 mg', 'allergy', having('h/o SJS with carbamazepine in 2019')],
  ['Amoxicillin 500 mg', 'silent', having('no penicillin allergy')],
  ['Atorvastatin 10 mg', 'note', having('statin intolerance')],
  ['Ferrous ascorbate', 'silent', having('anaemia due to iron deficiency')],
  ['Pioglitazone 15 mg', 'condition', having('old MI, LVEF 30%')],
  ['Atenolol 50 mg', 'silent', having('CHB s/p pacemaker')],
  ['Atenolol 50 mg', 'condition', having('CHB, awaiting pacemaker')],
  [TELMISARTAN, 'result', tested(POTASSIUM)],
  [TELMISARTAN, 'silent', tested(lab('K+', '4.4', 0), POTASSIUM)],
  [TELMISARTAN, 'result', tested(lab('K+', 'haemolysed', 0), POTASSIUM)],
  [TELMISARTAN, 'silent', tested(lab('Potassium', '6.2', 200))],
  [TELMISARTAN, 'silent', tested({...lab('K', '5.4', 1), range: '3.5-5.5'})],
  ['Amlodipine 5 mg', 'silent', tested(POTASSIUM)],
  ['Atenolol 50 mg', 'result', measured({pulse: 44})],
  ['Atenolol 50 mg', 'silent', measured({pulse: 44}, 30)],
  ['Sumatriptan 50 mg', 'result', measured({systolic: 184, diastolic: 112})],
  ['Etoricoxib 90 mg', 'pregnancy', pregnant(9)],
  ['Ibuprofen 400 mg', 'pregnancy', diagnosed('primi 30 wks, ventricular ectopics')],
  ['Cabergoline 0.5 mg; 2 tablets; stat; 1', 'pregnancy', diagnosed('lactating')],
  [
    'Cabergoline 0.5 mg; 2 tablets; stat; 1',
    'silent',
    diagnosed('lactating, for lactation suppression'),
  ],
  ['Ibuprofen 400 mg', 'condition', having('post renal tx')],
  ['Ibuprofen 400 mg', 'condition', having('asthma with nasal polyps')],
  ['Ibuprofen 400 mg', 'silent', having('nasal polyps')],
  [METFORMIN, 'condition', diagnosed('diarrhoea with dehydration')],
  [METFORMIN, 'silent', diagnosed('diarrhoea, no dehydration')],
  ['Carbamazepine 200 mg', 'condition', having('JME')],
  ['Carbamazepine 200 mg', 'silent', having('focal seizures')],
  ['Allopurinol 100 mg', 'condition', having('HLA-B*5801 +ve')],
  ['Bisoprolol 5 mg', 'condition', diagnosed('decompensated CCF')],
  ['Bisoprolol 5 mg', 'silent', having('HFrEF, h/o ADHF')],
  ['Sumatriptan 50 mg', 'condition', having('hemiplegic migraine')],
  ['Sumatriptan 50 mg', 'silent', having('migraine with aura')],
  ['Rybelsus 7 mg; 1 tablet; OD', 'condition', having('F/H/O MTC')],
  ['Apixaban 5 mg', 'condition', having('valvular AF')],
  ['Apixaban 5 mg', 'silent', having('AF, bioprosthetic AVR')],
  ['Methotrexate; 10 mg; weekly', 'result', tested(lab('HBsAg', 'Reactive', 400))],
  ['Methotrexate; 10 mg; weekly', 'silent', tested(lab('HBsAg', 'Negative', 400))],
])('%s is %s (case %#)', (written, outcome, chart) => {
  expect(outcomeOf(written, chart)).toBe(outcome);
});

test('old age counts from its birthday', () => {
  expect([64, 65].map(age => outcomeOf('Glibenclamide 5 mg', chartOf(), age))).toEqual([
    'silent',
    'age',
  ]);
});

test('a slow-release form is exempt where only the plain one is a hazard', () => {
  const forms = [
    'Nifedipine 10 mg capsule; 1 capsule; BD; 30',
    'Nifedipine 20 mg SR tablet; 1 tablet; BD; 30',
  ];
  expect(forms.map(form => outcomeOf(form, chartOf(), 80))).toEqual(['age', 'silent']);
});

test('a result that calls for a lower dose passes the lower dose', () => {
  const dose = mcg => `Levothyroxine ${mcg} mcg; 1 tablet; OD; 30`;
  const facts = {running: [dose(100)], chart: tested(lab('TSH', '<0.01', 2))};
  expect([100, 75].map(mcg => prescribe([dose(mcg)], facts).warnings.length)).toEqual([1, 0]);
});

test('no ceiling is named while the stage is not known', () => {
  expect(prescribe(['Sitagliptin 100 mg'], {chart: having('CKD')}).notes).toMatchObject([
    {rule: 'chartStageUnknown'},
  ]);
});

describe('a warning', () => {
  const warningOf = (written, chart) => prescribe([written], {chart}).warnings[0];

  test('names its fact and the date, in both languages', () => {
    const {message, rule, values} = warningOf(TELMISARTAN, tested(POTASSIUM));
    expect(message).toBe(
      'Telmisartan 40 mg tablet: risk of high potassium. On record: Potassium 6.2 mmol/L (9 Mar 2027).',
    );
    expect(wordFinding(rule, values, 'hi')).toContain('पोटैशियम 6.2 mmol/L (9 मार्च 2027)');
  });

  test('gives the ceiling where a lower dose is right', () => {
    expect(warningOf('Sitagliptin 100 mg', having('CKD 4')).message).toContain(
      'Keep sitagliptin to 25 mg a day or less',
    );
  });

  test('tells a pharmacy no more than its rule needs', () => {
    const warning = warningOf('Terbinafine 250 mg', having('HIV, alcoholic liver disease'));
    expect(warning.values.fact).toBe('Liver disease (2 May 2026)');
    expect(JSON.stringify(warning)).not.toMatch(/hiv|alcohol/i);
  });

  test('has a key that follows the fact, whatever the order or wording of the chart', () => {
    const keyOn = (...values) => warningOf(TELMISARTAN, tested(...values)).key;
    const sameDay = lab('K', '5.9', 1);
    expect(keyOn(POTASSIUM, sameDay)).toBe(keyOn(sameDay, lab('S. potassium', '6.20', 1)));
    expect(new Set([keyOn(POTASSIUM), keyOn(sameDay), keyOn(lab('K', '6.2', 0))]).size).toBe(3);
  });

  test("keeps its key when today's diagnosis is kept as a condition", () => {
    const kept = {...diagnosed('BA'), conditions: [{text: 'Asthma', date: TODAY}]};
    expect(warningOf('Propranolol 40 mg', kept).key).toBe(
      warningOf('Propranolol 40 mg', diagnosed('BA')).key,
    );
  });
});

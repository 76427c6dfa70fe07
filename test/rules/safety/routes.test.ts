import {expect, test} from 'vitest';

import {wordFinding} from '../../../contract/rules/safety/findings';
import {itemOf, kindsOf, own, prescribe} from './prescribe';

test.each([
  'Benzathine benzylpenicillin; 1 vial IV; stat; 1',
  'Benzathine benzylpenicillin; 1 vial; IV stat; 1',
  'Benzathine benzylpenicillin; 1 vial; stat; 1; IV',
  'Medroxyprogesterone 150 mg/ml; 1 ml; stat; 1; intravenous',
  'Haloperidol decanoate 50 mg/ml injection; 1 ml IV; stat; 1',
  'Methylprednisolone acetate 40 mg/ml injection; 1 ml IV; stat; 1',
  'Triamcinolone 40 mg/ml injection; 1 ml IV; stat; 1',
  'Insulin glargine; 10 units IV; HS',
  'Enoxaparin; 40 mg IM; OD; 5',
  'Potassium chloride 150 mg/ml injection; 10 ml IM; stat; 1',
  'Paracetamol 500 mg; 1 tablet IV; TDS',
  'Paracetamol 250 mg/5 ml; 5 ml IM; TDS',
  'Ciprofloxacin 0.3% ear drops; 2 drops; TDS; 5; in both eyes',
  'Xylometazoline 0.1%; 1 drop; BD; 5; in the left eye',
  'Clotrimazole 100 mg; 1 pessary; HS; 6; by mouth',
])('%s is forbidden', written => {
  expect(kindsOf(prescribe([written]))).toEqual(['route']);
});

test.each([
  'Benzathine benzylpenicillin; 1 vial IM; stat; 1',
  'Ceftriaxone 1 g; 1 g IV; OD; 5',
  'Haloperidol 5 mg/ml injection; 1 ml IM; stat; 1',
  'Methylprednisolone sodium succinate 125 mg injection; 125 mg IV; stat; 1',
  'Insulin glargine; 10 units SC; HS',
  'Ciprofloxacin 0.3% eye drops; 2 drops; TDS; 5; in both ears',
  'Paracetamol 500 mg; 1 tablet PO; TDS',
])('%s does not block', written => {
  expect(prescribe([written]).warnings).toEqual([]);
});

test.each(['inject into the vein', 'in saline drip'])('“%s” does not pass as advice', words => {
  const {warnings} = prescribe([`Benzathine benzylpenicillin; 1 vial; stat; 1; ${words}`]);
  expect(warnings).toHaveLength(1);
});

test('a medicine of no stated form may be injected', () => {
  const medicine = own('Emeset', 'Ondansetron 4 mg', {form: 'other'});
  const written = itemOf(medicine, {dose: '4 mg IV', frequency: 'stat', days: 1});
  expect(prescribe([written]).warnings).toEqual([]);
});

test('the warning names the route and the harm, in English and Hindi', () => {
  const [{message, rule, values}] = prescribe([
    'Benzathine benzylpenicillin; 1 vial IV; stat; 1',
  ]).warnings;
  expect(message).toContain('must not be given into a vein: it is a depot');
  expect(wordFinding(rule, values, 'hi')).toContain('नस में नहीं देनी चाहिए');
});

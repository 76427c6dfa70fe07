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
  ['Progesterone (Natural Micronized) (200mg)', 'progesterone 200'],
  ['Trypsin 48 mg + Bromelain 90 mg + Rutoside 100 mg', 'trypsin 48, bromelain 90, rutoside 100'],
  ['L-Ornithine L-Aspartate 150 mg', 'ornithine aspartate 150'],
  ['Coenzyme Q10 + L-Arginine 3 g', 'ubidecarenone ?, arginine ?'],
  ['Perindopril arginine 5 mg', 'perindopril 5'],
  ['Metformin 1.000E+03 mg', 'metformin 1000'],
  ['Metformin 1.000 mg', 'metformin ?'],
  ['Calcium carbonate 1 250 mg', 'calcium ?'],
  ['Calcium carbonate 1.250 g', 'calcium 1250'],
  ['Carvedilol 3.125 mg', 'carvedilol 3.125'],
  ['Clonazepam 0·5 mg', 'clonazepam 0.5'],
  ['Vitamin D3 60.000 I.U.', 'colecalciferol 60000'],
  ['Vitamin D 3 6 lakh IU', 'colecalciferol 600000'],
  ['Vitamin D 6 lakh IU', 'colecalciferol 600000'],
  ['Vitamin K 1 10 mg/ml', 'phytomenadione 10/1'],
  ['Benzathine penicillin 1.2 MIU', 'benzathine benzylpenicillin 1200000'],
  ['Benzathine penicillin 12 lac units', 'benzathine benzylpenicillin 1200000'],
  ['Benzathine penicillin 1 200 000 IU', 'benzathine benzylpenicillin 1200000'],
  ['Spiramycin 3 million IU', 'spiramycin 3000000'],
  ['Vitamin D3 with calcium 500mg/250 UI', 'colecalciferol 250, calcium 500'],
  ['Amlodipine besylate 6.93 mg equivalent to amlodipine 5 mg', 'amlodipine 5'],
  ['Sodium valproate 333 mg + Valproic acid 145 mg', 'valproate 478'],
  ['Ambroxol 15 mg/5 ml + Guaifenesin 10 mg/ml', 'ambroxol 15/5, guaifenesin 50/5'],
  ['Amoxicillin + clavulanate 200/28.5 mg per 5 mL', 'amoxicillin 200/5, clavulanic acid 28.5/5'],
  ['Paracetamol 120 mg per teaspoon', 'paracetamol 120/5'],
  ['Lactitol (66.67% w/v)', 'lactitol 666.7/1'],
  ['Adrenaline 1:1000', 'epinephrine 1/1'],
  ['Insulin glargine U-100', 'insulin glargine 100/1'],
  ['Insulin 70/30', 'insulin ?'],
  ['Fusidic acid 20 mg/g', 'fusidic acid ?'],
  ['Nicotine 21 mg/24 hr', 'nicotine 21'],
])('the composition "%s" is read', (composition, expected) => {
  expect(read({composition})).toBe(expected);
  expect(resolveComposition({name: 'Zyx', composition}, safetyKnowledge).unresolved).toEqual([]);
});

test.each([
  ['Tab. Dolo-650', 'paracetamol 650'],
  ['Augmentin 625 Duo', 'amoxicillin 500, clavulanic acid 125'],
  ['Telma 40 H', 'telmisartan 40, hydrochlorothiazide 12.5'],
  ['Janumet 50/1000', 'sitagliptin 50, metformin 1000'],
  ['Calpol 250 mg/5 ml syrup 60 ml', 'paracetamol 250/5'],
  ["Pantocid 15's", 'pantoprazole ?'],
  ['Unwanted 72', 'levonorgestrel ?'],
  ['Unwanted 21', 'ethinylestradiol ?, levonorgestrel ?'],
  ['i-Pill 72', 'levonorgestrel ?'],
  ['Glycomet-V 0.3/500', 'metformin ?'],
  ['Influenza vaccine (seasonal)', 'influenza vaccine ?'],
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

test.each([
  ['Zyx syrup 60 ml', 'Paracetamol 250 mg', '', 'paracetamol ?'],
  ['Zyx syrup', 'Paracetamol 125 mg, in 60 ml bottle', '', 'paracetamol ?'],
  ['Zyx syrup', 'Paracetamol', '5 ml = 120 mg', 'paracetamol 120/5'],
  ['Zyx drops', 'Paracetamol', '100 mg', 'paracetamol ?'],
  ['Zyx 250 syrup', 'Paracetamol', '50 mg/ml', 'paracetamol 50/1'],
  ['Zyx syrup', 'Paracetamol 250 mg', 'per 5 ml', 'paracetamol 250/5'],
  [
    'Zyx 228.5mg/5ml',
    'Amoxicillin 200 + clavulanate 28.5',
    '',
    'amoxicillin 200/5, clavulanic acid 28.5/5',
  ],
  ['Zyx nasal drops', 'Xylometazoline', '0.05%', 'xylometazoline 0.5/1'],
  [
    'Zyx injection',
    'Lidocaine 2% + Adrenaline 1:200,000',
    '',
    'lidocaine 20/1, epinephrine 0.005/1',
  ],
  [
    'Zyx injection',
    'Insulin isophane 70% + Human insulin 30%',
    '',
    'insulin isophane ?, insulin ?',
  ],
  ['Zyx solution for injection', 'Diclofenac 75 mg', '', 'diclofenac 75'],
  ['Zyx suspension sachet', 'Racecadotril 10 mg', '', 'racecadotril 10'],
  ['Zyx cream', 'Clotrimazole 1%', '', 'clotrimazole ?'],
  ['Zyx', 'Diclofenac + Boswellia', '250 mg', 'diclofenac ?'],
  ['Zyx', 'Boswellia 200 mg + Diclofenac', '', 'diclofenac ?'],
  ['Zyx', 'Boswellia + Diclofenac', '200/50 mg', 'diclofenac 50'],
  ['Amlodipine 5 mg + Bisoprolol 2.5 mg', '', '2.5/5 mg', 'amlodipine 5, bisoprolol 2.5'],
])('%s of "%s" and "%s" holds %s', (name, composition, strength, expected) => {
  expect(read({name, composition, strength})).toBe(expected);
});

test.each([
  ['Heparid', 'Silymarin 70 mg', 'silymarin 70', []],
  ['Crocin Herbal', 'Tulsi 100 mg', '', ['tulsi']],
  ['Cefalgo', 'Caffeine 30 mg + Feverfew 50 mg', 'caffeine 30', ['feverfew']],
  ['Zyx', 'Glycerol 5 g + Sodium phosphate 8 g', 'glycerol 5000', ['sodium phosphate']],
])('the name %s adds nothing to "%s"', (name, composition, expected, unresolved) => {
  expect(read({name, composition})).toBe(expected);
  expect(resolveComposition({name, composition}, safetyKnowledge).unresolved).toEqual(unresolved);
});

test.each(['CIEL:71160', 'J01CA04', '27658006', 'N/A', 'see pack', 'Antibiotic', '500 mg'])(
  '"%s" is no composition, so the name is read',
  composition => {
    expect(read({name: 'Amoxicillin 500 mg', composition})).toBe('amoxicillin 500');
  },
);

test.each(
  'aspoxicillin cefbuperazone chlorphenoxamine clocapramine clonixin clotiazepam enalaprilat hydroquinine janagliflozin sarafloxacin streptozocin tacrine temafloxacin'.split(
    ' ',
  ),
)('the real medicine %s is not taken for a listed one', composition => {
  expect(resolveComposition({name: 'Zyx', composition}, safetyKnowledge)).toMatchObject({
    ingredients: [],
    unresolved: [composition],
  });
});

test.each([
  ['Telma-LN 40', 'telmisartan', ['ln']],
  ['Pan 40 Z', 'pantoprazole', ['z']],
  ['Omez L', 'omeprazole', ['l']],
  ['Avil DR syrup', 'pheniramine', ['dr']],
  ['Nise SR MR', 'nimesulide', ['mr']],
  ['Atorva-A 10', 'atorvastatin', ['a']],
  ['Envas Forte', 'enalapril', ['forte']],
  ['Warfatin 5', 'warfarin', ['warfatin']],
  ['Tab. Voveran SR 100 mg', 'diclofenac', []],
  ['Pantoprazole DR 40', 'pantoprazole', []],
  ['Ciprofloxin 500', 'ciprofloxacin', ['ciprofloxin']],
  ['Paracetmol 500', 'paracetamol', []],
])('with no composition, %s is checked as %s, leaving %j unknown', (name, usual, unresolved) => {
  expect(resolveComposition({name}, safetyKnowledge)).toMatchObject({
    ingredients: [{name: usual}],
    unresolved,
  });
});

test.each([
  ['Nebula 5', 'Nebivolol 5 mg', 'oral'],
  ['Neb 5', 'Nebivolol 5 mg', 'oral'],
  ['Neb Zyx', 'Salbutamol 2.5 mg', 'inhaled'],
  ['Angel 10', 'Isosorbide dinitrate 10 mg', 'oral'],
  ['Zyx Eye Care tablet', 'Lutein 10 mg', 'oral'],
  ['Zyx gel mint', 'Oxetacaine 10 mg + Aluminium hydroxide 291 mg', 'oral'],
  ['Zyx oral suspension vial', 'Bacillus clausii', 'oral'],
  ['Zyx vaginal tablet', 'Clotrimazole 100 mg', 'vagina'],
  ['Zyx Kwikpen', 'Unlistedide', 'injection'],
  ['Zyx cartridge', 'Lidocaine 2%', 'injection'],
  ['Zyx', 'Insulin glargine', 'injection'],
  ['Zyx Transcaps', 'Budesonide 200 mcg', 'inhaled'],
  ['Zyx capsule', 'Tiotropium 18 mcg', 'inhaled'],
  ['Zyx drops', 'Latanoprost 0.005%', 'eye'],
  ['Zyx', 'Ciprofloxacin ear drops 0.3%', 'ear'],
  ['Zyx vaccine', 'Rotavirus vaccine (live, oral)', 'oral'],
])('%s of %s goes by the route %s', (name, composition, route) => {
  expect(resolveComposition({name, composition}, safetyKnowledge).route).toBe(route);
});

test.each([
  ['Tropicamide 1% eye drop', 'Drops', 'eye'],
  ['Zyx', 'Soft gel capsule', 'oral'],
  ['Zyx eye ointment', 'Ointment', 'eye'],
  ['Daktarin oral gel', 'gel', 'mouth'],
  ['Zyx', 'Rotacap', 'inhaled'],
  ['Zyx', 'Inh.', 'inhaled'],
  ['INH 300', '', 'oral'],
  ['Zyx', 'E/D', 'eye'],
  ['Pen V 250', '', 'oral'],
  ['Zyx', '', 'oral'],
])('%s as "%s" goes by the route %s', (name, form, route) => {
  expect(resolveComposition({name, form}, safetyKnowledge).route).toBe(route);
});

import {describe, expect, test} from 'vitest';

import {wordFinding} from '../../../contract/rules/safety/findings';
import {kindsOf, prescribe, rulesOf} from './prescribe';

const together = line => line.split(' & ');

describe('interactions', () => {
  test.each([
    'Warfarin & Ibuprofen',
    'Warfarin & Fluconazole 50 mg',
    'Acitrom 2 & Metrogyl 400',
    'Warfarin & Miconazole 2% oral gel',
    'Apixaban & Rifampicin',
    'Simvastatin & Clarithromycin',
    'Simvastatin 40 mg & Amiodarone',
    'Sildenafil & Isosorbide mononitrate',
    'Viagra 50 & Nitroglycerin 2% ointment',
    'Tadalafil & GTN spray',
    'Methotrexate 10 mg; 1 tablet; weekly & Co-trimoxazole',
    'Azathioprine & Allopurinol',
    'Lithium & Hydrochlorothiazide',
    'Lithium & Telma 40 H',
    'Sertraline & Linezolid',
    'Fluoxetine & Tramadol',
    'Atenolol & Verapamil',
    'Tizanidine & Ciprofloxacin',
    'Deriphyllin & Ciplox 500',
    'Spironolactone & Potassium chloride',
    'Ramipril & Losartan',
    'Alprazolam & Oxycodone',
    'Clopidogrel & Omeprazole',
    'Ethinylestradiol & Carbamazepine',
    'Isotretinoin & Doxycycline',
    'Colchicine & Clarithromycin',
    'Pan-D & Erythromycin',
    'Levodopa & Metoclopramide',
    'Propranolol & Salbutamol 100 mcg inhaler',
  ])('%s blocks, in a draft or against a running course', line => {
    const [first, second] = together(line);
    expect(kindsOf(prescribe([first, second]))).toEqual(['interaction']);
    expect(kindsOf(prescribe([first], {running: [second]}))).toEqual(['interaction']);
    expect(kindsOf(prescribe([second], {running: [first]}))).toEqual(['interaction']);
  });

  test('an NSAID blocks with an ACE inhibitor only when a diuretic is taken too', () => {
    expect(prescribe(['Ibuprofen'], {running: ['Ramipril']})).toMatchObject({
      warnings: [],
      notes: [{rule: 'interactionRunning'}],
    });
    expect(kindsOf(prescribe(['Ibuprofen'], {running: ['Ramipril', 'Furosemide']}))).toEqual([
      'interaction',
    ]);
  });

  test('a course that has ended is not checked against', () => {
    const running = ['Clarithromycin; 1 tablet; BD; 7'];
    expect(kindsOf(prescribe(['Simvastatin'], {running, since: '2027-03-04'}))).toEqual([
      'interaction',
    ]);
    expect(kindsOf(prescribe(['Simvastatin'], {running, since: '2027-03-03'}))).toEqual([]);
  });
});

describe('everyday prescriptions', () => {
  test.each([
    'Amoxicillin & Paracetamol & Cetirizine & Pantoprazole',
    'Paracetamol & Ibuprofen',
    'Azithromycin & Ondansetron & Oral rehydration salts',
    'Ofloxacin 200 mg + Ornidazole & Ondansetron & Pan 40',
    'Aspirin & Clopidogrel & Atorvastatin 80 mg & Metoprolol & Ramipril & Pantoprazole',
    'Ramipril & Spironolactone & Furosemide & Bisoprolol & Dapagliflozin',
    'Metformin & Glimepiride & Sitagliptin & Insulin glargine; 20 units; HS',
    'Amlodipine & Simvastatin 20 mg',
    'Warfarin & Paracetamol & Diclofenac 1% gel & Clotrimazole',
    'Warfarin 5 mg & Warfarin 1 mg',
    'Tizanidine & Ciprofloxacin 0.3% eye drops',
    'Simvastatin & Ketoconazole 2% cream & Ketoconazole 2% shampoo',
    'Doxycycline & Adapalene & Clindamycin 1% gel',
    'Salbutamol & Budesonide 200 mcg + Formoterol & Prednisolone 40 mg & Fluticasone & Montelukast',
    'Isosorbide mononitrate & Glyceryl trinitrate',
    'Diclofenac & Diclofenac 1% gel',
    'Diclofenac 75 mg/ml; 1 ml; stat; 1 & Aceclofenac',
    'Amoxicillin; 1 g; BD; 14 & Clarithromycin & Omeprazole; 20 mg; BD; 14; Before food',
    'Calcium 500 mg + Vitamin D3 & Vitamin D3 & Alendronate',
    'Methotrexate 2.5 mg; 6 tablets; once a week & Folic acid & Hydroxychloroquine',
    'Losartan potassium 50 mg & Atorvastatin calcium 10 mg',
    'Fexofenadine & Hydroxyzine',
    'Ceftriaxone 500 mg; 500 mg; stat; 1 & Doxycycline & Metronidazole',
    'Insulin glargine; 20 units; HS & Insulin aspart; 6 units; TDS',
    'Tamsulosin & Finasteride',
    'Volini; apply locally; TDS & Ibuprofen',
    'Foracort 200; 2 puffs; BD & Prednisolone 40 mg',
    'Candid powder; a pinch & Warfarin',
    'Ketoconazole 2% solution; 5 ml & Simvastatin',
    'Sodium chloride + Potassium chloride + Dextrose sachet & Telmisartan',
  ])('%s does not block', line => {
    expect(prescribe(together(line)).warnings).toEqual([]);
  });
});

describe('duplicates', () => {
  test.each([
    'Paracetamol & Ibuprofen 400 mg + Paracetamol',
    'Dolo 650 & Crocin 500',
    'Paracetamol 500 mg & Paracetamol 650 mg',
    'Sinarest & Calpol 500',
    'Ibuprofen & Naproxen',
    'Zerodol-SP & Etoricoxib',
    'Omeprazole & Pantoprazole',
    'Ramipril & Enalapril',
    'Sertraline & Fluoxetine',
    'Warfarin & Apixaban',
    'Montair LC & Levocetirizine',
    'Foracort inhaler & Seroflo inhaler',
    'Alprazolam & Clonazepam',
    'Metformin 1000 mg; 1 tablet; BD & Metformin 850 mg; 1 tablet; BD',
  ])('%s blocks', line => {
    expect(kindsOf(prescribe(together(line)))).toEqual(['duplicate']);
  });

  test('renewing a running course is not one, at the same or a new strength', () => {
    expect(prescribe(['Warfarin'], {running: ['Warfarin']})).toEqual({warnings: [], notes: []});
    expect(prescribe(['Amlodipine 10 mg'], {running: ['Amlodipine 5 mg']})).toMatchObject({
      warnings: [],
      notes: [{rule: 'replacesRunning'}],
    });
  });

  test('a running course under another name blocks only if doubling it would harm', () => {
    expect(kindsOf(prescribe(['Telmisartan'], {running: ['Telma 40']}))).toEqual([]);
    expect(kindsOf(prescribe(['Warfarin'], {running: ['Coumadin 5']}))).toEqual(['duplicate']);
  });

  test('an ingredient of a running combination blocks', () => {
    expect(rulesOf(prescribe(['Paracetamol'], {running: ['Combiflam']}).warnings)).toEqual([
      'sameIngredientRunning',
    ]);
  });
});

describe('a warning', () => {
  const keysOf = (items, patient) => prescribe(items, patient).warnings.map(({key}) => key);

  test('keeps its key whatever the order of the items', () => {
    expect(keysOf(['Warfarin', 'Ibuprofen'])).toEqual(
      keysOf(['Cetirizine', 'Ibuprofen', 'Warfarin']),
    );
  });

  test('has the key that an unsent Finalise of release 1.1.0 holds', () => {
    const items = [
      'Amoxicillin 500 mg capsule',
      'Warfarin 5 mg',
      'Ibuprofen 400 mg tablet',
      'Naproxen 250 mg',
    ];
    expect(keysOf(items, {allergies: ['penicillin']})).toEqual([
      'allergy:9e4e6e2c-4e60-5ea6-9139-e0c66b73d227',
      'interaction:74093f40-accd-5bad-87ed-255c9b49687c',
      'interaction:b21d49f7-eeb7-5247-b968-399bdabd551f',
      'duplicate:7f4f9efa-54b6-5fa4-855f-32544c0e105b',
    ]);
  });

  test('gets a new key for a changed dose or a new allergy', () => {
    expect(keysOf(['Paracetamol; 3 tablets; QID'])).not.toEqual(
      keysOf(['Paracetamol; 4 tablets; QID']),
    );
    const [confirmed] = keysOf(['Amoxicillin'], {allergies: ['penicillin']});
    const later = keysOf(['Amoxicillin'], {allergies: ['penicillin', 'amoxicillin']});
    expect(later.map(key => key === confirmed)).toEqual([true, false]);
  });

  test('about a dose gets a new key for other instructions, days or weight', () => {
    const written = 'Paracetamol 250 mg/5 ml; 10 ml; QID';
    const keys = [
      keysOf([`${written}; 3`], {age: 3, weightKg: 14}),
      keysOf([`${written}; 5`], {age: 3, weightKg: 14}),
      keysOf([`${written}; 3; After food`], {age: 3, weightKg: 14}),
      keysOf([`${written}; 3`], {age: 3, weightKg: 12}),
      keysOf([`${written}; 3`], {age: 3}),
    ].flat();
    expect(new Set(keys).size).toBe(5);
  });

  test("about an adult's dose keeps its key when they are weighed", () => {
    const items = ['Paracetamol; 3 tablets; QID'];
    expect(keysOf(items, {weightKg: 70})).toEqual(keysOf(items));
  });

  test('gives its reason in a line, in English and Hindi', () => {
    const [{message, rule, values}] = prescribe(['Ibuprofen'], {running: ['Warfarin']}).warnings;
    expect(message).toBe(
      'Ibuprofen 400 mg tablet with Warfarin 5 mg tablet, which is still running: risk of serious bleeding.',
    );
    expect(wordFinding(rule, values, 'hi')).toContain('गंभीर रक्तस्राव का ख़तरा');
  });
});

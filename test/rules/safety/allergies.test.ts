import {describe, expect, test} from 'vitest';

import {createAllergenTest} from '../../../contract/rules/safety/matchAllergy';
import {
  createAllergySuggester,
  resolveAllergy,
} from '../../../contract/rules/safety/resolveAllergy';
import {safetyKnowledge} from '../../../server/src/features/medicines/catalogue';
import {findMedicine, item, kindsOf, own, prescribe, rulesOf} from './prescribe';

const pairsOf = table =>
  Object.entries(table).flatMap(([medicine, allergies]) =>
    allergies.split(' | ').map(allergy => [allergy, medicine]),
  );

describe('an allergy', () => {
  test.each(
    pairsOf({
      Amoxicillin:
        ' AMOXICILLIN  | amoxycilin | penicillin | Pencilin | penecillin | pennicilin inj | PCN (hives) | P.C.N. | Augmentin | augmantin | Mox | beta-lactams | β-lactam antibiotics | Keflex | पेनिसिलिन | rash after amox in 2019 | dust, penicillin | penicillin/sulfa | penicillin not tolerated | no known allergy except penicillin | the cillin drugs | Ampiclox | pen-V',
      Cefalexin:
        'penicillin - anaphylaxis | ceftriaxone | cephalosporins | cefalosporine | Taxim-O | Monocef injection',
      'Co-trimoxazole':
        'sulfa | Sulpha drugs | sulphur tablets | sulphonamides | Septran | bactrum | TMP-SMX | cotrimoxazol | sulfasalazine | salfa',
      Ibuprofen:
        "aspirin | asprin (wheeze) | NSAIDs | NSAID's | N.S.A.I.D | pain killers | Brufen | ibuprofin | Voveran | diclofenac sodium | anti-inflammatories | Aleve | Combiflam | Disprin | ASA",
      Aspirin: 'NSAID | salicylates | Ecosprin | ibuprofen',
      'Diclofenac 1% gel': 'diclofenac | declofenac',
      Paracetamol:
        'Tylenol | acetaminophen | Dolo 650 | dolo650 | crocin | paracetmol | PCM | parasitamol',
      Levofloxacin: 'cipro | ciprofloxin | quinolones | flouroquinolones | Norflox TZ | Ciplox',
      Azithromycin: 'erythromycin | erithromicin | Z-pack | zpak | macrolides | mycins',
      Doxycycline: 'tetracycline | minocycline',
      Tinidazole: 'Flagyl | metrogyl | metronidazol',
      Ramipril: 'ACE inhibitors (angioedema) | ACE-I | lisinopril cough | Envas',
      Tramadol: 'codeine | codiene | opiates | morphin | Ultracet',
      Oxcarbazepine: 'Tegretol (SJS) | carbamazapine | phenytoin',
      Rosuvastatin: 'statins | Lipitor',
      'Povidone-iodine': 'iodine | Betadine',
      Levocetirizine: 'cetrizine | citrizine | Zyrtec',
      Pantoprazole: 'PPIs | Omez',
      Lidocaine: 'lignocaine | local anaesthetic',
      'Tab Augmentin 625': 'penicillin',
      'Pivampicillin 500 mg': 'amoxicillin',
      'Zorblax 10': 'zorblax | Zorblax tablets (rash)',
    }),
  )('"%s" blocks %s', (allergy, medicine) => {
    expect(kindsOf(prescribe([medicine], {allergies: [allergy]}))).toEqual(['allergy']);
  });

  test.each(
    pairsOf({
      Amoxicillin:
        ' |    | NKDA | none known | No known drug allergies | nil | - | peanuts | sulfa | some tablet | capsule | tablet | 500 mg',
      Azithromycin:
        'penicillin | penicillin antibiotics | sulfa antibiotics | antibiotic (amoxicillin) | penicillin, tolerates azithromycin | clindamycin | tablet',
      Paracetamol:
        'amoxicillin | NSAIDs | aspirin | pollen | ibuprofen (paracetamol is fine) | latex | prawns | paraben',
      'Ferrous sulfate': 'sulfa | sulphur | sulfites | morphine sulfate',
      Furosemide: 'sulfa drugs',
      'Co-trimoxazole': 'sulfites | ferrous sulphate | penicillin',
      'Potassium chloride': 'diclofenac potassium | penicillin V potassium',
      'Clotrimazole 1% dusting powder': 'dust | cotrimoxazole',
      Lactulose: 'lactose',
      Omeprazole: 'metronidazole | fluconazole',
      Nystatin: 'statins',
      Metformin: 'ketamine | metal | metronidazole | contrast dye',
      Digoxin: 'lanolin',
      'Povidone-iodine': 'shellfish',

      'Cheston Cold': 'cold',
    }),
  )('"%s" does not block %s', (allergy, medicine) => {
    expect(prescribe([medicine], {allergies: [allergy]}).warnings).toEqual([]);
  });

  test('blocks a brand through its composition', () => {
    const brand = own('Zyxclav 625', 'Amoxycillin (500mg) + Clavulanic Acid (125mg)');
    const {warnings} = prescribe([brand, 'Paracetamol'], {allergies: ['amoxicillin']});
    expect(warnings).toMatchObject([{kind: 'allergy', medicineIds: [brand.id]}]);
  });

  test("is checked against an item's name as well as its medicine", () => {
    const allergies = ['penicillin'];
    const renamed = {...item('Paracetamol'), name: 'Amoxicillin 500'};
    const disguised = {...item('Amoxicillin'), name: 'Fever capsule'};
    expect(kindsOf(prescribe([renamed], {allergies}))).toEqual(['allergy']);
    expect(kindsOf(prescribe([disguised], {allergies}))).toEqual(['allergy']);
  });

  test('with a weak cross-reaction is a quiet note', () => {
    expect(rulesOf(prescribe(['Furosemide'], {allergies: ['sulfa']}).notes)).toEqual([
      'allergyCrossReaction',
    ]);
  });

  test('that names no listed medicine is checked by name only', () => {
    const isNameOnly = text => resolveAllergy(text, safetyKnowledge).isNameOnly;
    expect(['Zorblax', 'Penicillin (rash)', 'Peanuts'].map(isNameOnly)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('marks search rows', () => {
    const items = ['Amoxicillin', 'Paracetamol'].map(item);
    const allergenFor = createAllergenTest(['dust', 'Penicillin'], safetyKnowledge);
    expect(items.map(({medicineId}) => allergenFor(findMedicine(medicineId)))).toEqual([
      'Penicillin',
      undefined,
    ]);
  });

  test('is suggested while it is typed', () => {
    const suggest = createAllergySuggester(safetyKnowledge);
    expect(['', 'peni', 'pencilin', 'augm', 'pean'].map(typed => suggest(typed)[0])).toEqual([
      'Penicillin',
      'Penicillin',
      'Penicillin',
      'Augmentin',
      'Peanut',
    ]);
  });
});

describe('a medicine whose ingredients are unknown', () => {
  test('says that it is checked by name only', () => {
    const {warnings, notes} = prescribe([own('Livwell Forte')]);
    expect(warnings).toEqual([]);
    expect(notes.map(({message}) => message)).toEqual([
      'Checked by name only: its ingredients are not known.',
    ]);
  });

  test('in part says so for the rest, and is checked on the part that is known', () => {
    const {warnings, notes} = prescribe([
      own('Jointex', 'Diclofenac 50 mg + Boswellia 200 mg'),
      'Warfarin',
    ]);
    expect(rulesOf(warnings)).toEqual(['interaction']);
    expect(notes.map(({message}) => message)).toEqual(['Checked by name only: boswellia.']);
  });
});

import type {GroupExtras} from '../../contract/schemas/groups';
import {starterItem} from '../starterItem';

const ailment = (group: string, diagnosis: string, notes: string, medicines: string[]) => ({
  group,
  diagnosis,
  notes,
  items: medicines.map(name => starterItem(name)),
});

export const ACUTE_AILMENTS = [
  ailment(
    'Fever',
    'Viral fever',
    'Fever and body ache for two days. Throat congested, chest clear. Rest and fluids.',
    ['Paracetamol 500 mg tablet', 'Cetirizine 10 mg tablet', 'Pantoprazole 40 mg tablet'],
  ),
  ailment(
    'Sore throat',
    'Acute tonsillitis',
    'Pain on swallowing for three days. Tonsils enlarged with exudate. Warm saline gargles.',
    ['Azithromycin 500 mg tablet', 'Paracetamol 650 mg tablet'],
  ),
  ailment(
    'Acidity',
    'Gastritis',
    'Burning after meals, worse at night. Abdomen soft. Early dinner, less tea.',
    ['Pantoprazole 40 mg tablet', 'Domperidone 10 mg tablet'],
  ),
  ailment(
    'Allergic rhinitis',
    'Allergic rhinitis',
    'Morning sneezing and itchy eyes. No wheeze. Avoid dust.',
    ['Levocetirizine 5 mg tablet', 'Montelukast 10 mg tablet'],
  ),
];

export const CHRONIC_AILMENTS = [
  ailment(
    'Blood pressure',
    'Hypertension',
    'No headache or chest pain. Takes tablets regularly. Less salt, daily walk.',
    ['Telmisartan 40 mg tablet', 'Amlodipine 5 mg tablet'],
  ),
  ailment(
    'Diabetes',
    'Type 2 diabetes',
    'No low sugars. Feet examined, sensation intact. HbA1c before the next visit.',
    ['Metformin 500 mg tablet', 'Atorvastatin 10 mg tablet'],
  ),
];

/** By patient, in place of the usual ones. Neither has a group. */
export const OWN_AILMENTS: Record<string, ReturnType<typeof ailment>> = {
  'Ramesh Joshi': ailment(
    '',
    'T2DM, HTN, IHD',
    'No low sugars or chest pain. Feet examined, sensation intact. Walks daily.',
    [
      'Metformin 500 mg tablet',
      'Sitagliptin 100 mg tablet',
      'Telmisartan 40 mg tablet',
      'Amlodipine 5 mg tablet',
      'Atorvastatin 10 mg tablet',
      'Aspirin 75 mg tablet',
    ],
  ),
  'Ganpat Shinde': ailment(
    '',
    'CKD 4, HTN',
    'No swelling or breathlessness. No painkillers from the chemist. Less salt.',
    ['Amlodipine 5 mg tablet', 'Atorvastatin 10 mg tablet'],
  ),
};

export const ADVICE_LINES = [
  'Drink plenty of fluids',
  'Rest for two days',
  'Gargle with warm salt water',
  'Walk for 30 minutes a day',
  'Use less salt',
  'Avoid sugar and sweets',
];

/** By group: what it drafts beside its medicines and diagnosis. */
export const GROUP_EXTRAS: Record<string, Partial<GroupExtras>> = {
  Fever: {
    tests: ['Complete blood count'],
    advice: 'Drink plenty of fluids\nRest for two days',
    followUpInterval: 'threeDays',
  },
  'Sore throat': {advice: 'Gargle with warm salt water'},
  'Blood pressure': {advice: 'Use less salt', followUpInterval: 'oneMonth'},
  Diabetes: {
    tests: ['HbA1c', 'Lipid profile'],
    advice: 'Walk for 30 minutes a day\nAvoid sugar and sweets',
    followUpInterval: 'threeMonths',
  },
};

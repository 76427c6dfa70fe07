import {isCode} from '../../../../../contract/rules/medicines/isCode';
import {foldQuantities} from '../../../../../contract/rules/medicines/quantities';
import {remember} from '../../../../../contract/rules/medicines/remember';
import {splitWords} from '../../../../../contract/rules/medicines/spelling';
import type {CreateMedicineInput} from '../../../../../contract/schemas/medicines';
import {digest} from '../../../shared/access/secrets';

/** What a medicine is, and how it is usually taken. A file may correct either without the other. */
export const PARTS = [
  ['name', 'form', 'strength', 'composition'],
  ['defaultDose', 'defaultFrequency', 'defaultDays', 'defaultInstructions'],
] as const;

export type MedicineField = (typeof PARTS)[number][number];

/** The same for "2,5 mg" and "2.50mg". */
const plainWords = remember(text =>
  splitWords(foldQuantities(text))
    .map(word => Number(word) || word)
    .join(' '),
);

/** These fields without case, spacing or punctuation. */
export const textOf = (medicine: CreateMedicineInput, ...fields: readonly MedicineField[]) =>
  fields
    .map(field => {
      const text = String(medicine[field] ?? '');
      return field === 'composition' && isCode(text) ? '' : plainWords(text) || text;
    })
    .join('|');

export const productOf = (medicine: CreateMedicineInput) => textOf(medicine, ...PARTS[0]);

/** One for each part. */
export const digestsOf = (medicine: CreateMedicineInput) =>
  PARTS.map(fields => digest(textOf(medicine, ...fields)));

export const describeMedicine = (medicine: CreateMedicineInput) => ({
  name: medicine.name,
  details: [
    medicine.form,
    medicine.strength,
    medicine.composition,
    medicine.defaultDose,
    medicine.defaultFrequency,
  ].flatMap(detail => detail || []),
});

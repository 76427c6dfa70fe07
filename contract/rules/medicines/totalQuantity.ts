import type {Language} from '../../schemas/languages';
import type {Medicine} from '../../schemas/medicines';
import {readCountedUnit, type Dose} from './readDose';
import {
  isStepped,
  meaningOfBareDose,
  readSchedule,
  strengthMeant,
  type Directions,
} from './readSchedule';
import {splitWords} from './spelling';

const UNIT_WORDS = {
  tablet: {en: ['tablet', 'tablets'], hi: ['गोली', 'गोलियाँ']},
  capsule: {en: ['capsule', 'capsules'], hi: ['कैप्सूल', 'कैप्सूल']},
  sachet: {en: ['sachet', 'sachets'], hi: ['पैकेट', 'पैकेट']},
  suppository: {en: ['suppository', 'suppositories'], hi: ['सपोज़िटरी', 'सपोज़िटरी']},
  pessary: {en: ['pessary', 'pessaries'], hi: ['पेसरी', 'पेसरी']},
  patch: {en: ['patch', 'patches'], hi: ['पैच', 'पैच']},
  respule: {en: ['respule', 'respules'], hi: ['रेस्प्यूल', 'रेस्प्यूल']},
  ml: {en: ['ml', 'ml'], hi: ['मि.ली.', 'मि.ली.']},
};

export type Quantity = {amount: number; unit: keyof typeof UNIT_WORDS};
type Product = Pick<Medicine, 'form' | 'ingredients'>;

const isDispensed = (unit = ''): unit is Quantity['unit'] => unit in UNIT_WORDS;

/** What is handed over, and how much of it one unit of the dose is. */
const dispensedAs = (dose: Dose, {form, ingredients}: Product) => {
  const formUnit = splitWords(form).map(readCountedUnit).find(Boolean);
  if (dose.unit === 'bare') {
    return {unit: meaningOfBareDose(dose, ingredients) === 'count' ? formUnit : undefined, size: 1};
  }
  if (dose.unit !== 'mg' && dose.unit !== 'iu') {
    return {unit: dose.unit, size: 1};
  }
  const strength = strengthMeant(dose, ingredients);
  const perMl = ingredients[0]?.perMl;
  if (strength && perMl) {
    return {unit: 'ml', size: perMl / strength};
  }
  const isWholeOrHalf = strength && Number.isInteger((2 * dose.least) / strength);
  return isWholeOrHalf ? {unit: formUnit, size: 1 / strength} : {size: 0};
};

/** How much to dispense for the course. Null for "as needed", tapers, creams and the like. */
export const totalQuantity = (
  item: Directions & {days: number},
  medicine: Product = {form: '', ingredients: []},
): Quantity | null => {
  const {dose, frequency, leastDaily, mostDaily} = readSchedule(item, medicine.ingredients);

  if (!dose || dose.isPerKg || !frequency?.isFullyRead || frequency.isAsNeeded || isStepped(item)) {
    return null;
  }
  const {unit, size} = dispensedAs(dose, medicine);
  if (!isDispensed(unit) || leastDaily !== mostDaily || !(item.days > 0)) {
    return null;
  }
  const everyDays = frequency.everyDays / Math.min(1, frequency.mostPerDay);
  const dosingDays = frequency.isSingleDose ? 1 : Math.ceil(item.days / everyDays);
  return {amount: Math.ceil(Number((mostDaily * size * dosingDays).toFixed(6))), unit};
};

export const describeQuantity = ({amount, unit}: Quantity, language: Language) =>
  `${amount} ${UNIT_WORDS[unit][language][amount === 1 ? 0 : 1]}`;

/** A plain count such as "2 tablets" in Hindi. Any other dose stays as the doctor typed it. */
export const describeDose = (text: string, language: Language) => {
  const [, amount = '', word = ''] = /^([\d./½]+) ?([a-z]+)$/.exec(text.toLowerCase()) ?? [];
  const words = Object.values(UNIT_WORDS).find(({en}) => en.includes(word));
  return words && language !== 'en'
    ? `${amount} ${words[language][Number(amount) > 1 ? 1 : 0]}`
    : text;
};

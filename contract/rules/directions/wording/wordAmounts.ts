import type {Dose, Quantity, Range} from '../../../schemas/directions';
import type {Language} from '../../../schemas/languages';
import {isStrengthUnit} from '../schedule';
import {wordTerm} from '../terms/term';
import {isUncounted, PACK_TERMS, UNIT_TERMS} from '../terms/units';
import {PHRASES} from './phrases';

const TERMS = {...UNIT_TERMS, ...PACK_TERMS};
const FRACTIONS: Record<number, string> = {0.25: '1/4', 0.5: '1/2', 0.75: '3/4'};
// "2 1/2" can be taken for 21/2, so a mixed number uses one character.
const MIXED_FRACTIONS: Record<number, string> = {0.25: '¼', 0.5: '½', 0.75: '¾'};

const wordDecimal = (value: number) =>
  String(value).replace(/^\d{5,}/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','));

const wordCount = (value: number) =>
  FRACTIONS[value] ?? `${Math.floor(value)}${MIXED_FRACTIONS[value % 1] ?? ''}`;

export const wordRange = ({least, most}: Range, word = wordDecimal) =>
  least === most ? word(least) : `${word(least)}–${word(most)}`;

export const wordUnit = (unit: keyof typeof TERMS, amount: number, language: Language) => {
  const [singular = '', plural = singular] = wordTerm(TERMS[unit], language).split('|');
  return amount > 1 ? plural : singular;
};

export const wordDose = (dose: Dose, language: Language) => {
  const unit = wordUnit(dose.unit, dose.most, language);
  if (isUncounted(dose.unit)) {
    return unit;
  }
  const isDecimal = isStrengthUnit(dose.unit) || dose.unit === 'ml';
  const worded = `${wordRange(dose, isDecimal ? wordDecimal : wordCount)} ${unit}`;
  return dose.isPerKg ? PHRASES[language].perKg(worded) : worded;
};

export const wordQuantity = ({amount, unit}: Quantity, language: Language) =>
  `${wordDecimal(amount)} ${wordUnit(unit, amount, language)}`;

import type {Dose, DoseUnit} from '../../../schemas/directions';
import type {WrittenDose} from '../grammar/clause';
import {formUnitOf, isClose, isInjectedInUnits, measureOf, MOST_PIECES_IN_A_DOSE} from '../product';
import {isPieceUnit, isStrengthUnit} from '../schedule';
import {refuse} from './choices';
import type {Context} from './context';

export const MOST_PIECES_AT_ONCE = 4;
const MOST_PIECES_IN_A_TAPER = 12;
const MOST_ML_AT_ONCE = 30;
const ML_IN: Partial<Record<DoseUnit, number>> = {teaspoon: 5, tablespoon: 15};
const WHOLE_UNITS: DoseUnit[] = ['puff', 'spray', 'drop', 'application', 'thinLayer', 'thinStrip'];

export const isSwallowedSolid = (unit?: DoseUnit) => unit === 'tablet' || unit === 'capsule';

/** The unit in which a bare number is a whole or half multiple of the product's strength. */
const asStrength = ({least}: WrittenDose, {product}: Context) =>
  (['mg', 'mcg', 'unit'] as const)
    .map(unit => ({unit, pieces: measureOf({least, unit}, product)?.amount ?? 0}))
    .find(
      ({pieces}) =>
        pieces > 0 &&
        pieces <= MOST_PIECES_IN_A_TAPER &&
        isClose(2 * pieces, Math.round(2 * pieces)),
    );

/** "1" is a tablet and "500" its strength, but "2" of a 2 mg tablet may be either. */
const unitOfBareSolid = (dose: WrittenDose, piece: DoseUnit, context: Context): DoseUnit => {
  const strength = dose.isFraction ? undefined : asStrength(dose, context);
  if (!strength || dose.most === 1) {
    const isFew = dose.most <= MOST_PIECES_AT_ONCE;
    return isFew
      ? piece
      : dose.most <= MOST_PIECES_IN_A_TAPER
        ? context.choose([piece, 'mg'])
        : refuse('unit');
  }
  const isOnePiece = isClose(strength.pieces, 1) && dose.least > MOST_PIECES_AT_ONCE;
  return isOnePiece || dose.least > MOST_PIECES_IN_A_TAPER
    ? strength.unit
    : context.choose([piece, strength.unit]);
};

export const unitOfBare = (dose: WrittenDose, context: Context): DoseUnit => {
  const {product, choose} = context;
  const formUnit = formUnitOf(product);
  if (isInjectedInUnits(product)) {
    return dose.most > 1 ? 'unit' : refuse('unit');
  }
  if (formUnit === 'ml') {
    if (dose.most > MOST_ML_AT_ONCE) {
      return choose(['mg', 'ml']);
    }
    return dose.most <= 2 ? choose(['ml', 'teaspoon']) : 'ml';
  }
  if (formUnit === 'drop' && product.route === 'oral') {
    return choose(['ml', 'drop']);
  }
  if (formUnit === 'injection' && product.ingredients.some(part => part.perMl)) {
    return choose(['injection', 'ml']);
  }
  return formUnit && !isPieceUnit(formUnit)
    ? (dose.most <= 10 && formUnit) || refuse('unit')
    : unitOfBareSolid(dose, formUnit ?? 'dose', context);
};

/** Gives a written dose its unit, and refuses one that the product cannot be taken in. */
export const resolveDose = (written: WrittenDose, context: Context): Dose => {
  const unit = written.unit ?? unitOfBare(written, context);
  const formUnit = formUnitOf(context.product);
  const isLiquid = formUnit === 'ml' || formUnit === 'drop';
  const isPoured = unit === 'ml' || unit === 'drop' || unit in ML_IN;
  const isInsulin = context.product.ingredients.some(({name}) => name.includes('insulin'));
  if (
    (isInsulin && unit !== 'unit') ||
    (isSwallowedSolid(unit) && isLiquid) ||
    (isPoured && isSwallowedSolid(formUnit))
  ) {
    return refuse('unit');
  }
  if (isPieceUnit(unit) && written.most > MOST_PIECES_IN_A_DOSE) {
    return refuse('unit');
  }
  const smallest = WHOLE_UNITS.includes(unit) ? 1 : 0.25;
  const isDivisible = isStrengthUnit(unit) || unit === 'ml';
  if (!isDivisible && (written.least % smallest !== 0 || written.most % smallest !== 0)) {
    return refuse('amount');
  }
  const ml = isLiquid ? ML_IN[unit] : undefined;
  const scale = (amount: number) => Number((amount * (ml ?? 1)).toFixed(4)) || refuse('amount');
  return {
    least: scale(written.least),
    most: scale(written.most),
    unit: ml ? 'ml' : unit,
    ...(written.isPerKg && {isPerKg: true}),
  };
};

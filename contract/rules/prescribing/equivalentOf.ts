import type {Dose} from '../../schemas/directions';
import {formUnitOf, isInjectedInUnits, measureOf, type Product} from '../directions/product';
import {isPieceUnit} from '../directions/schedule';

const scale = ({least, most}: Dose, factor: number, unit: Dose['unit']): Dose => {
  const round = (amount: number) => Number((amount * factor).toFixed(unit === 'mg' ? 4 : 2));
  return {least: round(least), most: round(most), unit};
};

/** A dose put the other way: tablets or ml as an amount of each ingredient, and mg as tablets or ml. */
export const equivalentOf = (dose: Dose, product: Product): Dose[] => {
  const formUnit = formUnitOf(product);
  const measure = measureOf({least: dose.most, unit: dose.unit}, product);
  if (dose.isPerKg || isInjectedInUnits(product)) {
    return [];
  }
  if (measure?.isMl) {
    return [scale(dose, measure.amount / dose.most, 'ml')];
  }
  if (measure) {
    const pieces = isPieceUnit(formUnit) && scale(dose, measure.amount / dose.most, formUnit);
    // A piece is cut into quarters at most.
    return pieces && [pieces.least, pieces.most].every(count => count % 0.25 === 0) ? [pieces] : [];
  }
  const amounts = product.ingredients.flatMap(({amount, unit, perMl}) => {
    const isMeasure = perMl ? dose.unit === 'ml' : isPieceUnit(formUnit) && dose.unit === formUnit;
    if (!amount || !isMeasure) {
      return [];
    }
    const each = amount / (perMl ?? 1);
    if (unit === 'iu') {
      return scale(dose, each, 'unit');
    }
    return amount < 0.25 ? scale(dose, each * 1000, 'mcg') : scale(dose, each, 'mg');
  });
  return amounts.length === product.ingredients.length ? amounts : [];
};

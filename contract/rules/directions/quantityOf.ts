import type {Directions, Dose, Quantity} from '../../schemas/directions';
import {
  formUnitOf,
  isClose,
  isInjectedInUnits,
  measureOf,
  MOST_PIECES_IN_A_DOSE,
  type Product,
  UNKNOWN_PRODUCT,
} from './product';
import {countDosingDays, dosesOf, isPieceUnit, sum, timesADay} from './schedule';

/** One dose in what the pharmacy hands over. */
const toDispensed = (dose: Dose, product: Product): Quantity | undefined => {
  const {least, most, unit, isPerKg} = dose;
  if (isPerKg || least !== most) {
    return undefined;
  }
  if (isPieceUnit(unit) || unit === 'ml' || (unit === 'unit' && isInjectedInUnits(product))) {
    return {amount: least, unit};
  }
  const measure = measureOf(dose, product);
  const formUnit = formUnitOf(product);
  if (measure?.isMl && formUnit === 'respule') {
    const mlEach = product.ingredients[0]?.perMl ?? 1;
    return mlEach > 1 ? {amount: Math.ceil(measure.amount / mlEach), unit: formUnit} : undefined;
  }
  if (measure?.isMl) {
    return {amount: measure.amount, unit: 'ml'};
  }
  if (!measure || !isPieceUnit(formUnit) || measure.amount > MOST_PIECES_IN_A_DOSE) {
    return undefined;
  }
  const parts = formUnit === 'tablet' ? 4 : 1;
  const pieces = Math.round(measure.amount * parts) / parts;
  return isClose(pieces, measure.amount) ? {amount: pieces, unit: formUnit} : undefined;
};

/** How much to dispense. Null where it cannot be known: ranges, as-needed doses, creams, drops. */
export const quantityOf = (
  {steps, asNeeded}: Directions,
  product: Product = UNKNOWN_PRODUCT,
): Quantity | null => {
  const parts = steps.flatMap(step => {
    const {least, most} = timesADay(step.doses);
    const timesEach = step.doses.kind === 'slots' ? 1 : most;
    return dosesOf(step.doses).map(dose => {
      const each = least === most ? toDispensed(dose, product) : undefined;
      // What is left in an opened respule, vial or ampoule is thrown away.
      const used = ['respule', 'vial', 'ampoule'].includes(dose.unit)
        ? Math.ceil(dose.most)
        : each?.amount;
      return {unit: each?.unit, amount: (used ?? 0) * Math.ceil(timesEach * countDosingDays(step))};
    });
  });
  const unit = parts[0]?.unit;
  return !asNeeded && unit && parts.every(part => part.unit === unit)
    ? {amount: Math.ceil(Number(sum(parts.map(part => part.amount)).toPrecision(9))), unit}
    : null;
};

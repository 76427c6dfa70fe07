import type {Dose, DoseUnit} from '../../../schemas/directions';
import {formUnitOf, isClose, measureOf} from '../product';
import {exactly, isPieceUnit, isStrengthUnit, sum} from '../schedule';
import {refuse} from './choices';
import type {Context} from './context';
import {MOST_PIECES_AT_ONCE, resolveDose, unitOfBare} from './resolveDose';

export const isFalling = (amounts: number[]) =>
  amounts.every((amount, index) => amount > (amounts[index + 1] ?? 0));

/** The units in which the figures could agree with the dose beside them. */
const agreeingUnits = (counts: number[], dose: Dose, {product}: Context): DoseUnit[] => {
  if (dose.least !== dose.most || dose.isPerKg) {
    return [];
  }
  const largest = Math.max(...counts);
  const isCounted = !isStrengthUnit(dose.unit) && dose.unit !== 'ml';
  const restatesDose =
    dose.least === largest ||
    (isCounted && dose.least === 1 && (largest <= MOST_PIECES_AT_ONCE || isFalling(counts))) ||
    (dose.unit === 'unit' && dose.least === sum(counts));
  const piece = formUnitOf(product);
  const measure = measureOf(dose, product);
  const countsPieces =
    isPieceUnit(piece) &&
    measure &&
    !measure.isMl &&
    largest <= (restatesDose ? MOST_PIECES_AT_ONCE : 2 * MOST_PIECES_AT_ONCE) &&
    (isClose(measure.amount, 1) || isClose(measure.amount, largest));
  return [...(countsPieces ? [piece] : []), ...(restatesDose ? [dose.unit] : [])];
};

/** The doses that the figures of "2-0-1", "4-3-2-1" or "2x3" stand for, beside a written dose. */
export const readCounts = (
  counts: number[],
  unit: DoseUnit | undefined,
  dose: Dose | undefined,
  context: Context,
): Dose[] => {
  const inUnit = (of: DoseUnit) =>
    counts.map(amount => resolveDose({...exactly(amount), unit: of}, context));
  const largest = Math.max(...counts);
  const bare = {...exactly(largest), isFraction: largest <= MOST_PIECES_AT_ONCE};
  const onlyMarksTimes = counts.every(amount => amount === 1);
  if (!dose) {
    const formUnit = formUnitOf(context.product);
    const isMeasured = formUnit === 'ml' || formUnit === 'drop' || formUnit === 'injection';
    if (onlyMarksTimes && (unit ? unit === 'ml' || isStrengthUnit(unit) : isMeasured)) {
      return unit ? context.choose([inUnit(unit)]) : refuse('amount');
    }
    return inUnit(unit ?? unitOfBare(bare, context));
  }
  const asWritten = () => counts.map(() => dose);
  if (onlyMarksTimes && !unit) {
    return asWritten();
  }
  const agreeing = agreeingUnits(counts, dose, context).filter(of => !unit || of === unit);
  const [only] = agreeing;
  if (only) {
    return inUnit(agreeing.length === 1 ? only : context.choose(agreeing));
  }
  const ownUnit = () =>
    unit ?? (isStrengthUnit(dose.unit) || largest >= 10 ? unitOfBare(bare, context) : dose.unit);
  const asMultiples = () =>
    counts.map(amount => resolveDose({...dose, ...exactly(amount * dose.most)}, context));
  const maySpoon = dose.unit === 'ml' && !unit && largest <= 2;
  return context.choose([() => inUnit(ownUnit()), asWritten, ...(maySpoon ? [asMultiples] : [])])();
};

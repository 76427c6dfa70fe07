import type {Dose, DoseUnit} from '../../schemas/directions';
import type {MedicineIngredient} from '../../schemas/medicines';
import {measureOf, strengthsOf} from '../directions/product';
import {isPieceUnit} from '../directions/schedule';
import {type Amount, toAmount} from '../medicines/quantities';
import type {Contents} from './contents';

/** A standard dropper gives 20 drops to the ml. */
const ML_IN: Partial<Record<DoseUnit, number>> = {ml: 1, teaspoon: 5, tablespoon: 15, drop: 0.05};
/** More than this in one puff is a strength in mcg whose label left out the unit. */
const MOST_MG_INHALED = 10;

/** One of the product as its maker measured it out. */
export const isWholeUnit = (unit: DoseUnit) =>
  isPieceUnit(unit) || unit === 'dose' || unit === 'puff' || unit === 'spray';

/** How many times over a dose holds the strengths on the label. */
const countStrengths = (
  {most, unit}: Dose,
  {amount, perMl}: MedicineIngredient,
  contents: Contents,
) => {
  const written = toAmount(most, unit);
  if (written) {
    // An odd amount of a combination is taken to be that of its largest part, which gives more.
    const [, largestPart] = strengthsOf(contents, unit);
    const measure = measureOf({least: most, unit}, contents);
    return measure ? measure.amount / (perMl ?? 1) : largestPart && written.amount / largestPart;
  }
  const ml = ML_IN[unit];
  if (ml || perMl) {
    return ml && perMl && (most * ml) / perMl;
  }
  const isInhaled = contents.route === 'inhaled' || unit === 'puff';
  const isPlausible = !isInhaled || (amount ?? 0) <= MOST_MG_INHALED;
  return isPlausible && (isWholeUnit(unit) || contents.route === 'patch') ? most : undefined;
};

/** The most of one ingredient that a dose holds, where the label shows it. */
export const amountInDose = (
  dose: Dose,
  part: MedicineIngredient,
  contents: Contents,
): Amount | undefined => {
  const written = toAmount(dose.most, dose.unit);
  const isMixedInsulin = contents.substances.every(({classes}) => classes.includes('insulins'));
  if (written && (contents.ingredients.length === 1 || isMixedInsulin)) {
    return written;
  }
  const count = countStrengths(dose, part, contents);
  return count && part.amount ? {amount: count * part.amount, unit: part.unit} : undefined;
};

import type {Dose, DoseUnit} from '../../../schemas/directions';
import {type Clause, hasKind, ofKind, type WrittenDose} from '../grammar/clause';
import {formUnitOf, isClose, measureOf, strengthsOf, toStrength} from '../product';
import {exactly, isPieceUnit, isStrengthUnit} from '../schedule';
import {agreed, distinct, refuse} from './choices';
import type {Context} from './context';
import {isSwallowedSolid, MOST_PIECES_AT_ONCE, resolveDose} from './resolveDose';

/** A strength in the directions must be the product's own. */
const checkStrengths = (clauses: Clause[], {product}: Context) => {
  for (const {amounts, unit, perMl} of ofKind(clauses, 'strength')) {
    const volumes = perMl ? (product.ingredients[0]?.perMl ?? 0) / perMl : 1;
    const isListed = (amount: number) =>
      strengthsOf(product, unit).some(own =>
        isClose(own, volumes * (toStrength(amount, unit) ?? 0)),
      );
    if (!amounts.every(isListed)) {
      refuse('conflict');
    }
  }
};

/** "5 ml (250 mg)" is one dose said twice, and in "500 mg, 2 tablets" the 500 mg names the tablet. */
const reconcile = (first: Dose, second: Dose, {product}: Context) => {
  const [weighed, measured] = isStrengthUnit(first.unit) ? [first, second] : [second, first];
  if (weighed.isPerKg || measured.isPerKg || weighed.least !== weighed.most) {
    return undefined;
  }
  const measure = isStrengthUnit(measured.unit) ? undefined : measureOf(weighed, product);
  if (!measure || measure.isMl !== (measured.unit === 'ml') || measured.unit === 'drop') {
    return undefined;
  }
  if (isClose(measure.amount, measured.least) && measured.least === measured.most) {
    return measured;
  }
  return !measure.isMl && isClose(measure.amount, 1) ? measured : undefined;
};

/** In "2 tablets, then 1" the 1 is a tablet. After "40 mg" it may be a tablet or a milligram. */
const withEarlierUnit = (dose: WrittenDose, earlier: DoseUnit, {product, choose}: Context) => {
  const piece = formUnitOf(product);
  const mayBePieces =
    isStrengthUnit(earlier) && piece === 'tablet' && dose.most <= MOST_PIECES_AT_ONCE;
  return {...dose, unit: mayBePieces ? choose([earlier, piece]) : earlier};
};

export const loneUnitOf = (clauses: Clause[]) =>
  agreed(ofKind(clauses, 'unit').map(({unit}) => unit));

/** The one dose that the clauses state, if they state any. */
export const readDose = (
  clauses: Clause[],
  context: Context,
  earlierUnit?: DoseUnit,
): Dose | undefined => {
  checkStrengths(clauses, context);
  const written = ofKind(clauses, 'dose').map(({dose}) => dose);
  const loneUnit = loneUnitOf(clauses);
  const formUnit = formUnitOf(context.product);
  // A unit on its own may name the form, as in "500 mg tablet", but not another measure.
  const namesForm = formUnit
    ? loneUnit === formUnit || [loneUnit, formUnit].every(isSwallowedSolid)
    : isPieceUnit(loneUnit);
  const isUsed = [...written, ...(written.length === 0 ? ofKind(clauses, 'pattern') : [])].some(
    ({unit = loneUnit}) => unit === loneUnit,
  );
  if (loneUnit && !namesForm && !isUsed) {
    return refuse('unit');
  }
  if (hasKind(clauses, 'inject') && context.product.route !== 'injection') {
    return refuse('conflict');
  }
  if (written.length === 0) {
    const isApplied =
      hasKind(clauses, 'apply') ||
      (formUnit === 'application' && !hasKind(clauses, 'slots', 'pattern'));
    if (isApplied && (earlierUnit ?? 'application') === 'application') {
      return {...exactly(1), unit: formUnit === 'patch' ? 'patch' : 'application'};
    }
    const namesOnePiece = ofKind(clauses, 'strength').some(({perMl}) => !perMl);
    return namesOnePiece ? resolveDose(exactly(1), context) : undefined;
  }
  const doses = distinct(
    written.map(dose => {
      const unit = dose.unit ?? loneUnit;
      return resolveDose(
        !unit && earlierUnit ? withEarlierUnit(dose, earlierUnit, context) : {...dose, unit},
        context,
      );
    }),
  );
  const [first, second, ...others] = doses;
  if (!first || !second) {
    return first;
  }
  const reconciled = others.length === 0 && reconcile(first, second, context);
  // With "2 tablets on Sundays" both doses are meant, which one step cannot hold.
  const mayBothHold = hasKind(clauses, 'repeat', 'duration');
  return reconciled || (mayBothHold ? refuse('conflict') : context.choose(doses));
};

import type {Directions} from '../../schemas/directions';
import type {TypedDirections} from '../../schemas/prescriptions';
import {type Clause, hasKind, statesAmount} from './grammar/clause';
import {parseClauses} from './grammar/parseClauses';
import {statesTiming} from './meaning/splitSteps';
import {formUnitOf, isInjectedInUnits, measureOf, type Product} from './product';
import {readDirections} from './readDirections';
import {isEveryDay, isPieceUnit} from './schedule';
import {joinPresent} from './wording/phrases';
import {toTypedDirections} from './wording/wordDirections';

/** A figure of at least this part of a tablet's strength could be another strength. */
const LEAST_PART_OF_STRENGTH = 0.25;

const impliedDose = (clauses: Clause[], usual: string, product: Product) => {
  if (statesAmount(clauses)) {
    return '';
  }
  const piece = formUnitOf(product);
  const countsPieces = isPieceUnit(piece) && !isInjectedInUnits(product);
  return countsPieces && (hasKind(clauses, 'pattern', 'multiplier') || !usual)
    ? `1 ${piece}`
    : usual;
};

/** The 4 of "warfarin 4 od" may be milligrams, and the 3 of "azee 500 od 3" days. */
const hasDoubtfulFigure = (clauses: Clause[], product: Product) =>
  clauses.some((clause, index) => {
    if (clause.kind !== 'dose' || clause.dose.unit || clause.dose.least <= 1) {
      return false;
    }
    const measure = measureOf({least: clause.dose.least, unit: 'mg'}, product);
    return index === 0
      ? measure && !measure.isMl && measure.amount >= LEAST_PART_OF_STRENGTH
      : !hasKind(clauses, 'duration', 'courseCount');
  });

/** The usual route, site, food and advice stay, unless the line has its own. */
const withUsualAdvice = (own: Directions, usual?: Directions): Directions => ({
  route: usual?.route,
  site: usual?.site,
  food: usual?.food,
  ...own,
  advice: [...new Set([...(usual?.advice ?? []), ...own.advice])],
});

/**
 * The fields for directions typed after a medicine's name, with its usual ones for whatever they
 * leave out. Unless `isReady`, the doctor finishes them in the editor.
 */
export const completeOrderLine = (line: string, usual: TypedDirections, product: Product) => {
  const {clauses} = parseClauses(line);
  const hasTiming = statesTiming(clauses) || hasKind(clauses, 'asNeeded', 'either');
  const dose = impliedDose(clauses, usual.dose, product);
  const timing = hasTiming ? '' : usual.frequency;
  const typed = {
    dose: dose || line,
    frequency: joinPresent([timing, dose && line], ', '),
    days: usual.days,
    instructions: '',
  };
  const usualReading = readDirections(usual, product);
  const standard = usualReading.status === 'read' ? usualReading.directions : undefined;
  const byOwnDays = readDirections({...typed, days: undefined}, product);
  const reading = byOwnDays.status === 'read' ? byOwnDays : readDirections(typed, product);
  // The days of a daily course are no guide to a weekly one, nor the other way round.
  const isDaily = (directions?: Directions) =>
    directions?.steps.every(({repeat}) => isEveryDay(repeat));
  if (
    reading.status !== 'read' ||
    (reading !== byOwnDays && isDaily(reading.directions) !== isDaily(standard))
  ) {
    const lacksDose = !dose && !hasKind(clauses, 'dose', 'slots') && reading.status === 'unread';
    const unfinished = {
      ...(lacksDose ? {dose: '', frequency: joinPresent([timing, line], ', ')} : typed),
      days: hasKind(clauses, 'duration') ? 0 : usual.days,
      instructions: hasKind(clauses, 'food', 'site', 'side', 'route') ? '' : usual.instructions,
    };
    return {typed: unfinished, isReady: false};
  }
  const merged = toTypedDirections(withUsualAdvice(reading.directions, standard));
  const check = readDirections(merged, product);
  // The only thing left to ask is whether a usual "before breakfast" becomes "before food".
  const [adjusted] = check.status === 'ambiguous' ? check.meanings : [];
  return {
    typed: adjusted ? toTypedDirections(adjusted) : merged,
    isReady: check.status !== 'unread' && !hasDoubtfulFigure(clauses, product),
  };
};

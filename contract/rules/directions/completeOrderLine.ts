import type {Directions} from '../../schemas/directions';
import type {TypedDirections} from '../../schemas/prescriptions';
import {type Clause, hasKind, ofKind} from './grammar/clause';
import {parseClauses} from './grammar/parseClauses';
import {statesTiming} from './meaning/splitSteps';
import {formUnitOf, type Product} from './product';
import {readDirections} from './readDirections';
import {isEveryDay, isPieceUnit} from './schedule';
import {joinPresent} from './wording/phrases';
import {toTypedDirections} from './wording/wordDirections';

const impliedDose = (clauses: Clause[], usual: string, product: Product) => {
  const figures = [
    ...ofKind(clauses, 'pattern').flatMap(({amounts}) => amounts),
    ...ofKind(clauses, 'multiplier').map(({amount}) => amount),
  ];
  const piece = formUnitOf(product);
  if (hasKind(clauses, 'dose', 'slots') || figures.some(figure => figure !== 0 && figure !== 1)) {
    return '';
  }
  return isPieceUnit(piece) && (figures.length > 0 || !usual) ? `1 ${piece}` : usual;
};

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
    isReady: check.status !== 'unread',
  };
};

import type {Dose, Step} from '../../../schemas/directions';
import {isSystemic} from '../../medicines/routes';
import {type Clause, hasKind, ofKind, type WrittenDose} from '../grammar/clause';
import {isInjectedInUnits, measureOf} from '../product';
import {EVERY_DAY, exactly, isEveryDay, isStrengthUnit, timesADay} from '../schedule';
import {agreed, refuse} from './choices';
import type {Context} from './context';
import {isFalling, readCounts} from './readCounts';
import {loneUnitOf, readDose} from './readDose';
import {onlyDoseOf, readRegimen, toDailyDoses} from './readRegimen';
import {MOST_TIMES_A_DAY, readTimes} from './readTimes';
import {resolveDose} from './resolveDose';

export const MOST_STEPS = 12;

/** "4-3-2-1" may be four times of day or four steps. Insulin is often written so, and never tapered so. */
export const isTaper = (clauses: Clause[], {product, choose}: Context) =>
  hasKind(clauses, 'taper') ||
  (ofKind(clauses, 'pattern').some(({amounts, unit}) => isFalling(amounts) && unit !== 'unit') &&
    !isInjectedInUnits(product) &&
    choose([true, false]));

const isTimesADay = (count: number) => Number.isInteger(count) && count <= MOST_TIMES_A_DAY;

const stepsOfPattern = (
  clauses: Clause[],
  stated: number | undefined,
  context: Context,
): Step[] => {
  const {amounts, unit} = agreed(ofKind(clauses, 'pattern')) ?? refuse('amount');
  const others = clauses.filter(clause => clause.kind !== 'pattern');
  if (amounts.includes(0) || hasKind(others, 'repeat', 'slots', 'multiplier', 'dailyTotal')) {
    return refuse('conflict');
  }
  const evenDays = (context.days ?? 0) / amounts.length;
  const days =
    stated ?? (evenDays === 1 ? 1 : context.choose([Math.round(evenDays) || refuse('days')]));
  const times = readTimes(others);
  const written = readDose(others, context);
  const stepOf = (dose: Dose, count: number): Step => ({
    doses: toDailyDoses(times ?? {kind: 'times', times: exactly(count)}, [dose]),
    repeat: EVERY_DAY,
    days,
  });
  // Eye drops and creams are tapered by how often they are used.
  const mayCountTimes = !times && !unit && written && !isSystemic(context.product.route);
  if (mayCountTimes && amounts.every(isTimesADay) && context.choose([true, false])) {
    return amounts.map(count => stepOf(written, count));
  }
  return readCounts(amounts, unit ?? loneUnitOf(others), written, context).map(dose =>
    stepOf(dose, 1),
  );
};

/** The change in the dose's own unit, as when tablets are reduced "by 5 mg". */
const sizeOfChange = (by: WrittenDose, dose: Dose, context: Context) => {
  const change = resolveDose(
    {...by, unit: by.unit ?? (isStrengthUnit(dose.unit) ? undefined : dose.unit)},
    context,
  );
  // "By half" may halve the dose, or take half a tablet off it.
  if (by.isFraction || change.least !== change.most || change.isPerKg || dose.isPerKg) {
    return refuse('amount');
  }
  if (change.unit === dose.unit) {
    return change.least;
  }
  const measure = (of: Dose) =>
    isStrengthUnit(of.unit) ? (measureOf(of, context.product)?.amount ?? refuse('unit')) : of.least;
  return isStrengthUnit(change.unit) || isStrengthUnit(dose.unit)
    ? (dose.least * measure(change)) / measure(dose)
    : refuse('unit');
};

/** The steps of "4-3-2-1, taper every 3 days" or "reduce by 1 tablet every 3 days". */
export const readTaper = (clauses: Clause[], context: Context): Step[] => {
  const tapers = ofKind(clauses, 'taper');
  const stepDays = agreed(tapers.flatMap(taper => taper.stepDays ?? []));
  const change = agreed(tapers.flatMap(taper => taper.change ?? []));
  if (!change || !stepDays) {
    const [pattern] = ofKind(clauses, 'pattern');
    return pattern && isFalling(pattern.amounts)
      ? stepsOfPattern(clauses, stepDays, context)
      : refuse('amount');
  }
  const {doses, repeat} = readRegimen(
    [...clauses, ...(hasKind(clauses, 'repeat') ? [] : [{kind: 'daily'} as const])],
    context,
  );
  const first = onlyDoseOf(doses);
  // With two doses a day, "by 1 tablet" could be from each dose or from the day.
  if (!first || first.least !== first.most || timesADay(doses).most > 1 || !isEveryDay(repeat)) {
    return refuse('conflict');
  }
  const size = change.sign * sizeOfChange(change.by, first, context);
  const steps: Step[] = [];
  let daysLeft = context.days ?? Infinity;
  for (let amount = first.least; amount > 1e-9 && daysLeft > 0; amount += size) {
    if (steps.length === MOST_STEPS) {
      return refuse('days');
    }
    const dose = resolveDose({...exactly(amount), unit: first.unit}, context);
    steps.push({doses: toDailyDoses(doses, [dose]), repeat, days: Math.min(stepDays, daysLeft)});
    daysLeft -= stepDays;
  }
  return steps;
};

import type {AsNeeded, Directions, Dose, Step} from '../../../schemas/directions';
import {type Clause, hasKind, ofKind} from '../grammar/clause';
import {measureOf, toStrength} from '../product';
import {amountADay, dosesOf, exactly, isStrengthUnit, timesADay} from '../schedule';
import {agreed, distinct, refuse} from './choices';
import type {Context} from './context';
import {onlyDoseOf, readAmounts} from './readRegimen';
import {readTimes} from './readTimes';
import {resolveDose} from './resolveDose';

/** A frequency beside "when needed" is the most that may be taken. */
export const readAsNeeded = (clauses: Clause[], context: Context, earlier?: Step): AsNeeded => {
  if (hasKind(clauses, 'repeat', 'taper', 'dailyTotal', 'courseCount')) {
    return refuse('conflict');
  }
  const times = readTimes(clauses);
  const named = ofKind(clauses, 'symptoms');
  const symptoms = distinct(named.flatMap(clause => clause.symptoms));
  if (symptoms.includes('eachLooseStool') && symptoms.length > 1) {
    return refuse('conflict');
  }
  const feverAbove = agreed(named.flatMap(clause => clause.feverAbove ?? []));
  const hoursApart = agreed([
    ...ofKind(clauses, 'leastGap').map(({hours}) => hours),
    ...(times?.kind === 'hours' ? [times.hours] : []),
  ]);
  return {
    dose: agreed(readAmounts(clauses, context, earlier)) ?? refuse('amount'),
    ...(symptoms.length > 0 && {symptoms}),
    ...(feverAbove && {feverAbove}),
    ...(times?.kind === 'slots' && {times: times.slots}),
    ...(hoursApart && {hoursApart}),
    ...(times?.kind === 'times' && {maxDoses: times.times.most}),
  };
};

type Schedule = Pick<Directions, 'steps' | 'asNeeded' | 'maxAmount'>;
type MaxDoses = Extract<Clause, {kind: 'maxDoses'}>;

const withMaxDoses = (
  schedule: Schedule,
  {count, isBare, isExtra}: MaxDoses,
  {choose}: Context,
): Schedule => {
  const {steps, asNeeded} = schedule;
  const fixed = asNeeded?.isAfterSteps ? [] : steps;
  const dose =
    asNeeded?.dose ?? agreed(steps.map(step => onlyDoseOf(step.doses))) ?? refuse('conflict');
  const limitAmount = (amount: number): Schedule => ({
    ...schedule,
    maxAmount: {...dose, ...exactly(amount)},
  });
  // "Max 8 a day" beside "2 puffs" may count puffs or doses.
  const mayCountUnits = isBare && dose.most !== 1 && dose.most <= count && dose.unit !== 'ml';
  // After "2 now", the day's 8 include those two.
  const includesFirstDose = isBare && steps.at(-1)?.days === 0 && dose.most === 1;
  if (includesFirstDose || (mayCountUnits && choose([true, false]))) {
    return limitAmount(count);
  }
  const fixedDoses = Math.max(0, ...fixed.map(step => timesADay(step.doses).most));
  if (asNeeded && (fixedDoses === 0 || isExtra || count <= fixedDoses || choose([false, true]))) {
    return {
      ...schedule,
      asNeeded: {...asNeeded, maxDoses: agreed([count, asNeeded.maxDoses ?? count])},
    };
  }
  return isExtra ? refuse('conflict') : limitAmount(count * dose.most);
};

/** Both amounts on one scale, where there is one. */
const compare = (a: Dose, b: Dose, {product}: Context) => {
  const isByWeight = isStrengthUnit(a.unit) && isStrengthUnit(b.unit);
  const sizeOf = (dose: Dose) => {
    if (isByWeight) {
      return toStrength(dose.least, dose.unit);
    }
    return isStrengthUnit(dose.unit) ? measureOf(dose, product)?.amount : dose.least;
  };
  return a.isPerKg === b.isPerKg ? (sizeOf(a) ?? NaN) - (sizeOf(b) ?? NaN) : NaN;
};

/** Adds the day's stated maximum, which the fixed doses, or one dose, must not already pass. */
export const withMaximum = (schedule: Schedule, clauses: Clause[], context: Context): Schedule => {
  const maxDoses = agreed(ofKind(clauses, 'maxDoses'));
  const limited = maxDoses ? withMaxDoses(schedule, maxDoses, context) : schedule;
  const maxAmount = agreed([
    ...ofKind(clauses, 'maxAmount').map(({dose}) =>
      resolveDose({...dose, least: dose.most}, context),
    ),
    ...(limited.maxAmount ? [limited.maxAmount] : []),
  ]);
  if (!maxAmount) {
    return limited;
  }
  const leastTaken = [
    ...schedule.steps.flatMap(({doses}) =>
      dosesOf(doses).map(dose => ({...dose, ...amountADay(doses)})),
    ),
    ...(schedule.asNeeded ? [schedule.asNeeded.dose] : []),
  ];
  return leastTaken.some(amount => compare(amount, maxAmount, context) > 1e-9)
    ? refuse('conflict')
    : {...limited, maxAmount};
};

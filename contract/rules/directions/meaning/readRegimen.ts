import type {DailyDoses, Dose, Step} from '../../../schemas/directions';
import {type Clause, hasKind, ofKind} from '../grammar/clause';
import {dosesOf, EVERY_DAY, exactly, isEveryDay, timesADay} from '../schedule';
import {agreed, distinct, refuse} from './choices';
import type {Context} from './context';
import {readCounts} from './readCounts';
import {loneUnitOf, readDose} from './readDose';
import {readRepeat} from './readRepeat';
import {inOrderOfDay, readTimes, type Times} from './readTimes';
import {resolveDose, unitOfBare} from './resolveDose';

/** A step before its days are known. `hasCounts` is set if figures such as 2-0-2 gave its amounts. */
export type Regimen = Omit<Step, 'days'> & {hasCounts?: boolean};

const ONCE: Times = {kind: 'times', times: exactly(1)};

export const onlyDoseOf = (doses: DailyDoses) => {
  const [dose, ...others] = distinct(dosesOf(doses));
  return others.length === 0 ? dose : undefined;
};

/** The figures that give each time of day its amount. */
const countsOf = (clauses: Clause[]) => {
  const stated = [
    ...ofKind(clauses, 'slots').map(({slots}) => ({
      amounts: inOrderOfDay(slots).map(({dose}) =>
        dose.least === dose.most && !dose.isPerKg ? dose.least : refuse('amount'),
      ),
      unit: agreed(slots.flatMap(({dose}) => dose.unit ?? [])),
      isInWords: true,
    })),
    ...ofKind(clauses, 'pattern').map(({amounts, unit}) => ({
      amounts: amounts.filter(Boolean),
      unit,
      isInWords: false,
    })),
    ...ofKind(clauses, 'multiplier').map(({amount}) => ({
      amounts: [amount],
      unit: undefined,
      isInWords: false,
    })),
  ];
  const telling = stated.filter(({amounts, unit}) => unit || amounts.some(amount => amount !== 1));
  agreed(telling.map(({amounts}) => amounts));
  agreed(telling.flatMap(({unit}) => unit ?? []));
  // "1-0-1" beside "12 units and 8 units" only marks the times. Beside "2 and 1" it contradicts.
  const [counts] = telling;
  return counts &&
    telling.length < stated.length &&
    counts.unit !== 'unit' &&
    counts.unit !== 'ml' &&
    counts.amounts.some(amount => amount !== 1)
    ? refuse('conflict')
    : (counts ?? stated[0]);
};

export const readAmounts = (clauses: Clause[], context: Context, earlier?: Regimen) => {
  const earlierUnit = earlier && dosesOf(earlier.doses)[0]?.unit;
  const own = readDose(clauses, context, earlierUnit);
  const counts = countsOf(clauses);
  const carried = earlier && onlyDoseOf(earlier.doses);
  if (!counts) {
    const dose = own ?? carried;
    return dose ? [dose] : refuse('amount');
  }
  const {amounts, unit, isInWords} = counts;
  if (own) {
    // In words, "one in the morning and one at night" counts tablets, whatever the dose says.
    const isOneEach = isInWords && amounts.every(amount => amount === 1);
    return readCounts(
      amounts,
      unit ?? (isOneEach ? unitOfBare(exactly(1), context) : undefined),
      own,
      context,
    );
  }
  if (unit) {
    return amounts.map(amount => resolveDose({...exactly(amount), unit}, context));
  }
  const marksTimes = !earlier?.hasCounts && !isInWords && amounts.every(amount => amount === 1);
  return carried && (marksTimes || !earlier.hasCounts)
    ? readCounts(amounts, undefined, carried, context)
    : readCounts(amounts, loneUnitOf(clauses) ?? earlierUnit, undefined, context);
};

export const toDailyDoses = (times: Times, amounts: Dose[]): DailyDoses => {
  if (times.kind === 'slots') {
    const doseAt = (index: number) => amounts[amounts.length > 1 ? index : 0] ?? refuse('amount');
    return {
      kind: 'slots',
      slots: times.slots.map((slot, index) => ({...slot, dose: doseAt(index)})),
    };
  }
  return {...times, dose: agreed(amounts) ?? refuse('amount')};
};

/** "1500 mg a day in 3 divided doses" is 500 mg each time. */
const divide = (doses: DailyDoses, context: Context) => {
  const total = onlyDoseOf(doses) ?? refuse('conflict');
  const {least, most} = timesADay(doses);
  const each = {...total, least: total.least / most, most: total.most / most};
  return least === most && Number.isInteger(Number((each.least * 100).toFixed(6)))
    ? toDailyDoses(doses, [resolveDose(each, context)])
    : refuse('amount');
};

/** With no time of day stated: the named meals, else those of the step before, else once. */
const impliedTimes = (
  clauses: Clause[],
  {choose}: Context,
  earlier?: Regimen,
): Times | undefined => {
  const meals = ofKind(clauses, 'food').find(({food}) => food.meals)?.food.meals;
  const statesDays = hasKind(clauses, 'repeat', 'daily');
  if (meals) {
    return {kind: 'times', times: exactly(meals.length)};
  }
  if (earlier && !statesDays) {
    return earlier.doses;
  }
  // "At night, then on alternate days" is still at night.
  if (earlier && !hasKind(clauses, 'dose', 'apply', 'daily')) {
    return timesADay(earlier.doses).most > 1 ? choose([ONCE, earlier.doses]) : earlier.doses;
  }
  return statesDays ||
    ofKind(clauses, 'duration').some(({days, firstDay}) => days === 1 && firstDay)
    ? ONCE
    : undefined;
};

const impliedRepeat = (
  clauses: Clause[],
  times: Times,
  context: Context,
  earlier?: Regimen,
): Step['repeat'] => {
  const isBareOnce = times.kind === 'times' && times.times.most === 1 && hasKind(clauses, 'times');
  if (isBareOnce && !hasKind(clauses, 'duration')) {
    return context.days === 1 ? {kind: 'once'} : context.choose([EVERY_DAY, {kind: 'once'}]);
  }
  if (!earlier || isEveryDay(earlier.repeat)) {
    return EVERY_DAY;
  }
  if (times === earlier.doses) {
    return earlier.repeat.kind === 'once' ? {kind: 'once'} : earlier.repeat;
  }
  return earlier.repeat.kind === 'once' ? EVERY_DAY : context.choose([earlier.repeat, EVERY_DAY]);
};

/** The fixed doses of one step. What it leaves out carries over from the step before. */
export const readRegimen = (clauses: Clause[], context: Context, earlier?: Regimen): Regimen => {
  const amounts = readAmounts(clauses, context, earlier);
  const times = readTimes(clauses) ?? impliedTimes(clauses, context, earlier) ?? refuse('timing');
  const repeat = readRepeat(clauses, context) ?? impliedRepeat(clauses, times, context, earlier);
  const stated = toDailyDoses(times, amounts);
  const hasCounts = countsOf(clauses)?.amounts.some(amount => amount !== 1);
  const isDailyTotal = hasKind(clauses, 'dailyTotal');
  const mayCountPieces = ofKind(clauses, 'bareCount').some(
    ({count}) =>
      count > 1 &&
      amounts.some(
        ({least, unit}) => least > 1 && least <= count && unit !== 'ml' && unit !== 'mg',
      ),
  );
  if (
    mayCountPieces ||
    (isDailyTotal && hasCounts) ||
    (repeat.kind === 'once' && timesADay(stated).most > 1)
  ) {
    return refuse('conflict');
  }
  return {doses: isDailyTotal ? divide(stated, context) : stated, repeat, hasCounts};
};

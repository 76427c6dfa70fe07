import type {Ingredient, SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {toAmount} from '../medicines/quantities';
import {foldDirections, readDose, STATED_CEILING} from '../medicines/readDose';
import {isStepped} from '../medicines/readSchedule';
import {isSystemic} from '../medicines/routes';
import {factsOf, type Exposure, type TakenSubstance} from './exposure';
import type {Finding} from './findings';

export type Body = {ageYears: number; weightKg?: number | null};
type DoseFinding = Pick<Finding, 'severity' | 'rule' | 'values'>;

/** The weight of a heavy child on each birthday, so that only a gross error is stopped. */
const HEAVY_CHILD_KG = [4, 11.5, 14.5, 17, 20, 23, 26, 30, 34, 39, 45, 51, 58];
const ADULT_KG = 70;
/** Clearance grows more slowly than weight, so children take more for each kilogram. */
const WEIGHT_EXPONENT = 0.75;
const ROUNDING_ALLOWANCE = 1.005;
const LOADING_DAYS = 2;
const UNIT_LABELS = {mg: 'mg', mcg: 'mcg', iu: 'IU'};

const heavyChildKg = (ageYears: number) => {
  const [from, to] = HEAVY_CHILD_KG.slice(Math.floor(ageYears));
  // An infant gains most of its first year's weight early.
  const share = ageYears < 1 ? Math.sqrt(ageYears) : ageYears % 1;
  return from && to && Math.ceil(from + (to - from) * share);
};

const over = (
  rule: Finding['rule'],
  amount: number,
  limit: number | undefined,
  unit: string,
): DoseFinding | undefined => {
  if (!limit || amount <= limit * ROUNDING_ALLOWANCE) {
    return undefined;
  }
  const show = (value: number) => `${Number(value.toPrecision(4))} ${unit}`;
  return {severity: 'block', rule, values: {amount: show(amount), limit: show(limit)}};
};

const asNote = (finding: DoseFinding | undefined, values = {}): DoseFinding | undefined =>
  finding && {...finding, severity: 'note', values: {...finding.values, ...values}};

const limitForWeight = ({maxDaily, childMaxDailyPerKg}: Ingredient, kg: number) =>
  childMaxDailyPerKg
    ? childMaxDailyPerKg * kg
    : maxDaily && Number((maxDaily * (kg / ADULT_KG) ** WEIGHT_EXPONENT).toPrecision(2));

/** The day's total allowed by "max 4 doses", "up to 6 tablets" or "max 3 g", in dose units. */
const readCeiling = ({item, schedule}: Exposure, mgPerDoseUnit: number) => {
  const written = foldDirections(`${item.dose}; ${item.frequency}; ${item.instructions ?? ''}`);
  const ceiling = written.match(STATED_CEILING)?.[0].split(';')[0] ?? '';
  const doses = ceiling.match(/(\d+) ?(?:doses|times|x\b|\/ ?day|(?:a|per) day)/);
  if (doses) {
    return Number(doses[1]) * schedule.single;
  }
  const stated = readDose(ceiling);
  if (!stated) {
    return Infinity;
  }
  if (stated.unit === schedule.dose?.unit) {
    return stated.most;
  }
  return stated.unit === 'mg' ? stated.most / mgPerDoseUnit : stated.most * schedule.single;
};

const isOngoing = ({item, schedule}: Exposure) =>
  item.days > LOADING_DAYS &&
  schedule.frequency?.everyDays === 1 &&
  !schedule.frequency.isSingleDose &&
  !isStepped(item);

/** A dose that cannot be read is taken to be one of the product. */
const amountAtOnce = ({contents, schedule}: Exposure, ingredient: Ingredient, size?: number) =>
  size
    ? size * schedule.single
    : (contents.ingredients.find(({name}) => name === ingredient.name)?.amount ?? 0);

const checkInterval = (
  exposure: Exposure,
  ingredient: Ingredient,
  size: number | undefined,
): DoseFinding | undefined => {
  const {item, contents, schedule} = exposure;
  const {frequency, dose} = schedule;
  const takenBy = dose?.unit === 'patch' ? 'patch' : contents.route;
  const interval = ingredient.intervals?.find(
    ({route = takenBy, fromDose = 0}) =>
      route === takenBy &&
      amountAtOnce(exposure, ingredient, size) * ROUNDING_ALLOWANCE >= fromDose,
  );
  if (!interval || !frequency?.isCounted || frequency.isSingleDose) {
    return undefined;
  }
  const gapDays = frequency.everyDays / frequency.mostPerDay;
  const isRepeated = item.days > Math.max(gapDays, interval.loadingDays ?? 0);
  return isRepeated && gapDays * ROUNDING_ALLOWANCE < interval.leastDays
    ? {severity: 'block', rule: 'repeatedTooSoon', values: {}}
    : undefined;
};

const checkWeekly = (
  exposure: Exposure,
  ingredient: Ingredient,
  size: number | undefined,
  knowledge: SafetyKnowledge,
): DoseFinding | 'weekly' | undefined => {
  const {item, contents, schedule} = exposure;
  const rule = knowledge.weekly.find(entry => entry.ingredient === ingredient.name);
  if (!rule) {
    return undefined;
  }
  // Where no form is named, a dose as small as the weekly one shows that it is the injection.
  const isInjected =
    contents.route === 'injection' ||
    (schedule.dose?.unit === 'mg' && schedule.single <= (rule.maxWeekly ?? 0));
  if (rule.isInjectionOnly && !isInjected) {
    return undefined;
  }
  if (rule.fromDose && amountAtOnce(exposure, ingredient, size) < rule.fromDose) {
    return undefined;
  }
  const {everyDays = 1, isSingleDose = false} = schedule.frequency ?? {};
  if (everyDays < 3 && !isSingleDose && item.days > rule.dailyForDays && item.frequency.trim()) {
    return {severity: 'block', rule: 'weeklyWrittenDaily', values: {frequency: item.frequency}};
  }
  const daysAWeek = isSingleDose ? 1 : Math.max(1, Math.min(7, item.days) / everyDays);
  const weekly = (size ?? 0) * schedule.leastDaily * daysAWeek;
  return (
    over('overWeeklyMaximum', weekly, rule.maxWeekly, UNIT_LABELS[ingredient.unit]) ?? 'weekly'
  );
};

const checkSubstance = (
  exposure: Exposure,
  {ingredient, perDoseUnit}: TakenSubstance,
  {ageYears, weightKg}: Body,
  knowledge: SafetyKnowledge,
): DoseFinding | undefined => {
  if (!ingredient || !isSystemic(exposure.contents.route)) {
    return undefined;
  }
  const {item, schedule} = exposure;
  const {maxDose, childMaxDailyPerKg} = ingredient;
  const maxDaily = (isOngoing(exposure) && ingredient.maxOngoing) || ingredient.maxDaily;
  const unit = UNIT_LABELS[ingredient.unit];
  const size = perDoseUnit && perDoseUnit / (toAmount(1, ingredient.unit)?.amount ?? 1);
  const weekly = checkWeekly(exposure, ingredient, size, knowledge);
  const tooSoon = checkInterval(exposure, ingredient, size);
  if (weekly || tooSoon) {
    return typeof weekly === 'object' ? weekly : tooSoon;
  }
  const notRead: DoseFinding | undefined =
    maxDaily && item.dose.trim() ? {severity: 'note', rule: 'doseNotRead', values: {}} : undefined;
  if (!size || !perDoseUnit) {
    return notRead;
  }
  if (schedule.dose?.isPerKg) {
    return childMaxDailyPerKg
      ? over('overDailyMaximum', size * schedule.leastDaily, childMaxDailyPerKg, `${unit}/kg`)
      : notRead;
  }
  const heavyKg = heavyChildKg(ageYears);
  const mayBeOver = heavyKg || size * schedule.mostDaily > (maxDaily ?? Infinity);
  const isFlexible = schedule.frequency?.isAsNeeded || schedule.mostDaily > schedule.leastDaily;
  const ceiling = mayBeOver && isFlexible ? readCeiling(exposure, perDoseUnit) : Infinity;
  const daily = size * Math.min(schedule.leastDaily, Math.max(ceiling, schedule.single));
  const atMost = size * Math.min(schedule.mostDaily, ceiling);
  const forWeight = heavyKg && weightKg ? limitForWeight(ingredient, weightKg) : undefined;
  return (
    over('overDailyMaximum', daily, maxDaily, unit) ??
    over('overSingleDose', size * schedule.single, maxDose, unit) ??
    over('overChildDose', daily, heavyKg && limitForWeight(ingredient, heavyKg), unit) ??
    asNote(over('overDoseForWeight', daily, forWeight, unit), {weightKg}) ??
    asNote(over('mayPassDailyMaximum', atMost, maxDaily, unit)) ??
    (schedule.frequency ? undefined : notRead)
  );
};

/** Daily and single maxima, children's limits, and long-acting medicines written too often. */
export const checkDose = (
  exposure: Exposure,
  body: Body,
  knowledge: SafetyKnowledge,
): Finding[] => {
  const {item, absorbed} = exposure;
  const findings = absorbed.flatMap((substance): Finding[] => {
    const finding = checkSubstance(exposure, substance, body, knowledge);
    if (!finding) {
      return [];
    }
    const values = {medicine: item.name, ingredient: substance.name, ...finding.values};
    const facts = [factsOf(exposure), item.days, substance.name];
    return [{...finding, kind: 'dose', medicineIds: [item.medicineId], values, facts}];
  });
  const worst = findings.find(({severity}) => severity === 'block') ?? findings[0];
  return worst ? [worst] : [];
};

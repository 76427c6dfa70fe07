import type {Ingredient} from '../../schemas/safetyKnowledge';
import {isSystemic} from '../medicines/routes';
import {childCeilings} from './childCeilings';
import type {Body, Exposure} from './exposure';
import {isOver, showAmount} from './figures';
import type {Breach, SafetyRule} from './findings';
import type {DayIntake, Intake} from './intake';
import type {Limits} from './limitsFor';

/** A dose by weight is rounded to what a spoon or a tablet can measure. */
const MEASURING_ALLOWANCE = 1.05;

const heaviestWeek = (days: DayIntake[]) =>
  Math.max(
    ...days.map((_, start) =>
      days.slice(start, start + 7).reduce((sum, day) => sum + day.total, 0),
    ),
  );

/** One dose, one day and one week, against the limits for an adult, for the age and for the weight. */
export const checkAmounts = (
  {route}: Exposure,
  ingredient: Ingredient,
  {peak, listDays}: Intake,
  limits: Limits,
  body: Body,
): Breach | undefined => {
  const {maxDose, maxDaily, maxWeekly, maxTimes = Infinity, forAge} = limits;
  const {weightKg} = body;
  const over = (rule: SafetyRule, amount: number, limit?: number, more = {}): Breach | undefined =>
    limit && isOver(amount, limit)
      ? {
          severity: 'block',
          rule,
          values: {
            amount: showAmount(amount, ingredient),
            limit: showAmount(limit, ingredient),
            ...more,
          },
        }
      : undefined;
  const overForChild = (
    weighed: SafetyRule,
    unweighed: SafetyRule,
    amount: number,
    limit?: number,
  ) => {
    if (!isOver(amount / MEASURING_ALLOWANCE, limit)) {
      return undefined;
    }
    return weightKg ? over(weighed, amount, limit, {weightKg}) : over(unweighed, amount, limit);
  };
  const forChild = isSystemic(route) ? childCeilings(ingredient, limits, body) : {};
  return (
    over(forAge.maxDaily ? 'overDoseForAge' : 'overDailyMaximum', peak.total, maxDaily) ??
    over(forAge.maxDose ? 'overSingleDoseForAge' : 'overSingleDose', peak.largest, maxDose) ??
    overForChild('overDoseForWeight', 'overChildDose', peak.total, forChild.daily) ??
    overForChild('overSingleDoseForWeight', 'overChildSingleDose', peak.largest, forChild.dose) ??
    (maxWeekly ? over('overWeeklyMaximum', heaviestWeek(listDays()), maxWeekly) : undefined) ??
    (peak.times > maxTimes
      ? {severity: 'block', rule: 'tooManyDoses', values: {times: peak.times, limit: maxTimes}}
      : undefined)
  );
};

import type {Directions} from '../../schemas/directions';
import type {Ingredient} from '../../schemas/safetyKnowledge';
import {listDoses} from '../directions/schedule';
import {isSystemic} from '../medicines/routes';
import {ADULT_DOSE_FROM_AGE} from '../medicines/toClinicMedicine';
import {ADULT_YEARS} from '../patients/age';
import {isWholeUnit} from './amountInDose';
import {checkAmounts} from './checkAmounts';
import {
  checkFreeHours,
  checkLength,
  checkRegularUse,
  checkSpacing,
  dependsOnDose,
} from './checkCourse';
import {directionFactsOf, type Body, type DosedIngredient, type Exposure} from './exposure';
import {worstOf, type Breach, type Finding} from './findings';
import {lacksMaximum, type Intake} from './intake';
import {limitsFor, type Limits} from './limitsFor';

/** The doctor answers for a dose and for the length of its course apart. */
type Breaches = {dose?: Breach; length?: Breach};

const MOST_USUAL_TIMES = 4;

const limitsAmount = ({maxDose, maxDaily, maxWeekly, course}: Limits) =>
  Boolean(maxDose ?? maxDaily ?? maxWeekly) || course.some(dependsOnDose);

const flagUnread = ({item, route}: Exposure, limits: Limits): Breach | undefined => {
  const hasLimit = limitsAmount(limits) || limits.maxTimes || limits.course.length > 0;
  const severity = isSystemic(route) || route === 'inhaled' ? 'block' : 'note';
  return hasLimit && item.dose.trim() ? {severity, rule: 'doseNotRead', values: {}} : undefined;
};

/** It only notes what the maker has measured out: a puff, one tablet for an adult, or a tonic. */
const flagUnknownAmount = (
  {route, dosed}: Exposure,
  directions: Directions,
  {classes}: Ingredient,
  {peak}: Intake,
  {ageYears, weightKg}: Body,
): Breach => {
  const doses = listDoses(directions);
  if (!weightKg && doses.some(({isPerKg}) => isPerKg)) {
    return {severity: 'block', rule: 'weightNotKnown', values: {}};
  }
  const isOnePiece =
    ageYears >= ADULT_DOSE_FROM_AGE &&
    peak.times <= MOST_USUAL_TIMES &&
    doses.every(({unit, most}) => isWholeUnit(unit) && most <= 1);
  const isLocal =
    !isSystemic(route) || doses.every(({unit}) => unit === 'puff' || unit === 'spray');
  const isInTonic = dosed.length > 1 && classes.includes('overlap-is-usual');
  const severity = isOnePiece || isLocal || isInTonic ? 'note' : 'block';
  return {severity, rule: 'amountNotKnown', values: {}};
};

const noteNoMaximum = (directions: Directions, {maxDaily}: Limits): Breach | undefined =>
  maxDaily && lacksMaximum(directions)
    ? {severity: 'note', rule: 'noDailyMaximum', values: {}}
    : undefined;

const checkIngredient = (
  exposure: Exposure,
  {ingredient, intake}: DosedIngredient,
  body: Body,
): Breaches => {
  const {directions} = exposure;
  const limits = limitsFor(ingredient, exposure, body.ageYears);
  const {course} = limits;
  if (!directions || !intake) {
    return {dose: flagUnread(exposure, limits)};
  }
  const days = course.length > 0 ? intake.listDays() : [];
  const isUnchecked = !intake.isKnown && limitsAmount(limits);
  return {
    dose: worstOf([
      ...course.map(limit => checkSpacing(limit, days)),
      checkAmounts(exposure, ingredient, intake, limits, body),
      isUnchecked ? flagUnknownAmount(exposure, directions, ingredient, intake, body) : undefined,
      ...course.map(limit => checkFreeHours(limit, directions)),
      noteNoMaximum(directions, limits),
    ]),
    length: worstOf([
      ...course.map(limit => checkLength(limit, days, ingredient)),
      ...course.map(limit => checkRegularUse(limit, directions)),
    ]),
  };
};

/** How much, how often and how long, for each ingredient. It says so where it cannot tell. */
export const checkDose = (exposure: Exposure, body: Body): Finding[] => {
  const {item, dosed} = exposure;
  const checked = dosed.map(each => ({
    name: each.ingredient.name,
    breaches: checkIngredient(exposure, each, body),
  }));
  const worst = (aspect: keyof Breaches) =>
    worstOf(
      checked.map(({name, breaches: {[aspect]: breach}}): Finding | undefined => {
        if (!breach) {
          return undefined;
        }
        const weightKg = (body.ageYears < ADULT_YEARS && body.weightKg) || '';
        return {
          ...breach,
          kind: 'dose',
          medicineIds: [item.medicineId],
          values: {medicine: item.name, ingredient: name, ...breach.values},
          facts: [...directionFactsOf(exposure), name, weightKg, ...Object.values(breach.values)],
        };
      }),
    );
  const [dose, length] = [worst('dose'), worst('length')];
  // A dose that is too high is asked about once, not again for being kept up too long.
  const isCovered = dose?.severity === 'block' && length?.rule === 'doseKeptTooLong';
  return [dose, isCovered ? undefined : length].filter(finding => finding !== undefined);
};

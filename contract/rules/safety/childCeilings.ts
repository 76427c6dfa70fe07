import type {Ingredient} from '../../schemas/safetyKnowledge';
import {ADULT_DOSE_FROM_AGE} from '../medicines/toClinicMedicine';
import {ADULT_YEARS} from '../patients/age';
import type {Body} from './exposure';
import type {Limits} from './limitsFor';

type Ceilings = {dose?: number; daily?: number};

/** The weight of a heavy child on each birthday, so that only a gross error is stopped. */
const HEAVY_CHILD_KG = [4, 11.5, 14.5, 17, 20, 23, 26, 30, 34, 39, 45, 51, 58];
const ADULT_KG = 70;
const SMALL_ADULT_KG = 40;
/** Clearance grows more slowly than weight, so children take more for each kilogram. */
const WEIGHT_EXPONENT = 0.75;

const heavyChildKg = (ageYears: number) => {
  const [from, to] = HEAVY_CHILD_KG.slice(Math.floor(ageYears));
  // An infant gains most of its first year's weight early.
  const share = ageYears < 1 ? Math.sqrt(ageYears) : ageYears % 1;
  return from && to && Math.ceil(from + (to - from) * share);
};

const shareOfAdultDose = (ageYears: number, kg: number) =>
  ageYears < ADULT_DOSE_FROM_AGE ? (kg / ADULT_KG) ** WEIGHT_EXPONENT : kg / SMALL_ADULT_KG;

/** The most for a child's weight, or for a heavy child's if none is known. Adult limits hold too. */
export const childCeilings = ({classes}: Ingredient, limits: Limits, body: Body): Ceilings => {
  const {ageYears, weightKg} = body;
  const {childMaxDosePerKg, childMaxDailyPerKg, adultFromKg = Infinity, forAge} = limits;
  const kg = weightKg ?? heavyChildKg(ageYears);
  if (!kg || ageYears >= ADULT_YEARS || (weightKg ?? 0) >= adultFromKg) {
    return {};
  }
  const needsScaling =
    !childMaxDailyPerKg &&
    !forAge.maxDaily &&
    !forAge.maxDose &&
    !classes.includes('same-dose-at-any-age');
  const scale = (adult?: number) =>
    needsScaling && adult
      ? Number((adult * shareOfAdultDose(ageYears, kg)).toPrecision(3))
      : undefined;
  return {
    dose: childMaxDosePerKg ? childMaxDosePerKg * kg : scale(limits.maxDose),
    daily: childMaxDailyPerKg ? childMaxDailyPerKg * kg : scale(limits.maxDaily),
  };
};

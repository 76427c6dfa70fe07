import type {DoseUnit} from '../../schemas/directions';
import type {ChildDose} from '../../schemas/limits';
import type {Medicine, MedicineIngredient} from '../../schemas/medicines';
import type {TypedDirections} from '../../schemas/prescriptions';
import type {Ingredient, SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {formUnitOf} from '../directions/product';
import {isPieceUnit} from '../directions/schedule';
import {lexiconOf} from '../medicines/lexicon';
import {toAmount} from '../medicines/quantities';
import {ADULT_YEARS, ageInYears} from '../patients/age';
import {checkAge} from '../safety/checkAge';
import {checkDose} from '../safety/checkDose';
import {readExposure} from '../safety/exposure';

type Measure = {amount: number; unit: DoseUnit};

/** 15 mg/kg × 12 kg = 180 mg = 3.5 ml. With no `perKg`, the dose goes by age. */
export type ChildDoseSum = {
  ingredient: string;
  perKg?: number;
  weightKg?: number;
  amount: number;
  unit: Ingredient['unit'];
  /** `amount` is the largest usual dose, which the weight would pass. */
  isCapped: boolean;
  measure: Measure;
};

export type ChildDoseOffer =
  {kind: 'needsWeight'} | {kind: 'offer'; typed: TypedDirections; sum: ChildDoseSum};

/** How far a measurable dose may be from the calculated one. */
const TOLERANCE = 0.15;
const MOST_ML = 20;
const MOST_ML_BY_DROPPER = 2.5;
const SLOW_RELEASE = /release|\b(sr|er|xr|xl|cr|mr|retard)\b/i;
/** The doses are of the element, and such a label may give the weight of its salt. */
const MINERAL_SALT = /\b(ferrous|ferric|zinc (sul|glu|ace))/i;

/** What a dropper, an oral syringe and a cup can show. */
const stepMl = (ml: number) => {
  if (ml < 2.5) {
    return 0.1;
  }
  return ml < 10 ? 0.5 : 1;
};

const tidy = (value: number) => Number(value.toFixed(3));

/** The ways to measure an amount of this product, the nearest first and then the one below it. */
const measuresOf = (wanted: number, {amount, perMl}: MedicineIngredient, medicine: Medicine) => {
  const formUnit = formUnitOf(medicine);
  const unit = perMl ? 'ml' : isPieceUnit(formUnit) && formUnit;
  if (!amount || !unit) {
    return [];
  }
  const exact = (wanted / amount) * (perMl ?? 1);
  const [step, most] = perMl
    ? [stepMl(exact), formUnit === 'drop' ? MOST_ML_BY_DROPPER : MOST_ML]
    : [unit === 'tablet' ? 0.5 : 1, 1];
  return [Math.round, Math.floor]
    .map((round): Measure => ({amount: tidy(round(tidy(exact / step)) * step), unit}))
    .filter(measure => measure.amount <= most && Math.abs(measure.amount / exact - 1) <= TOLERANCE);
};

const findUsualDose = (medicine: Medicine, ageYears: number, knowledge: SafetyKnowledge) => {
  const {ingredients, unresolved, name, form, composition} = medicine;
  const label = `${name} ${form} ${composition}`;
  if (unresolved.length > 0 || SLOW_RELEASE.test(label) || MINERAL_SALT.test(label)) {
    return undefined;
  }
  const fits = ({partners, route, fromYears, underYears = ADULT_YEARS}: ChildDose) =>
    route === medicine.route &&
    ageYears >= fromYears &&
    ageYears < underYears &&
    partners.length === ingredients.length - 1 &&
    partners.every(partner => ingredients.some(part => part.name === partner));
  return ingredients.flatMap(part => {
    const ingredient = lexiconOf(knowledge).ingredients.get(part.name);
    const usual = ingredient?.childDoses?.find(fits);
    return ingredient && usual && part.amount ? [{part, unit: ingredient.unit, usual}] : [];
  })[0];
};

/** The usual dose of this product for this child. Nothing, if it has none or cannot measure it. */
export const offerChildDose = (
  medicine: Medicine,
  {dob, weightKg}: {dob: string; weightKg?: number | null},
  today: string,
  knowledge: SafetyKnowledge,
): ChildDoseOffer | undefined => {
  const body = {ageYears: ageInYears(dob, today), weightKg};
  const found = findUsualDose(medicine, body.ageYears, knowledge);
  if (!found) {
    return undefined;
  }
  const {part, unit, usual} = found;
  const {perKg, dose = 0, maxDose = Infinity, frequency, days, instructions} = usual;
  if (perKg && !weightKg) {
    return {kind: 'needsWeight'};
  }
  const byWeight = perKg && weightKg ? {perKg, weightKg} : undefined;
  const calculated = byWeight ? tidy(byWeight.perKg * byWeight.weightKg) : dose;
  const amount = Math.min(calculated, maxDose);
  const sum = {ingredient: part.name, ...byWeight, amount, unit, isCapped: amount < calculated};
  const wanted = toAmount(amount, unit);

  // A clinic's own product may hold more of a second ingredient than the usual dose allows for.
  const passesChecks = (typed: TypedDirections) => {
    const item = {medicineId: medicine.id, name: medicine.name, ...typed};
    const exposure = readExposure(item, medicine, body, knowledge);
    return [...checkAge(exposure, body, knowledge), ...checkDose(exposure, body)].every(
      ({severity}) => severity !== 'block',
    );
  };
  return (wanted?.unit === part.unit ? measuresOf(wanted.amount, part, medicine) : [])
    .map(measure => ({
      kind: 'offer' as const,
      typed: {dose: `${measure.amount} ${measure.unit}`, frequency, days, instructions},
      sum: {...sum, measure},
    }))
    .find(({typed}) => passesChecks(typed));
};

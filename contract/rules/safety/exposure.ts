import type {Medicine, MedicineIngredient, MedicineRoute} from '../../schemas/medicines';
import type {Ingredient, SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {lexiconOf} from '../medicines/lexicon';
import {toAmount} from '../medicines/quantities';
import type {Dose} from '../medicines/readDose';
import {
  meaningOfBareDose,
  readSchedule,
  strengthMeant,
  type Directions,
  type Schedule,
} from '../medicines/readSchedule';
import {isSystemic} from '../medicines/routes';
import {contentsOfItem, type Contents, type NamedItem, type Substance} from './contents';

export type CheckedItem = NamedItem & Directions & {days: number};

export type TakenSubstance = Substance & {
  ingredient?: Ingredient;
  /** The mg or IU of it in one unit of the written dose, where that can be worked out. */
  perDoseUnit?: number;
};

/** What one item puts into the patient. */
export type Exposure = {
  item: CheckedItem;
  medicine?: Medicine;
  contents: Contents;
  schedule: Schedule;
  /** The substances that reach the bloodstream: none for most creams, drops and inhalers. */
  absorbed: TakenSubstance[];
  /** Set for a course prescribed earlier. Today counts as one. */
  daysLeft?: number;
};

const isAbsorbed = ({classes}: Substance, route: MedicineRoute) =>
  isSystemic(route) ||
  classes.includes('absorbed-by-any-route') ||
  (route === 'mouth' && classes.includes('absorbed-from-mouth'));

const amountPerDoseUnit = (
  dose: Dose,
  part: MedicineIngredient,
  all: MedicineIngredient[],
  {unit: usualUnit}: Ingredient,
): number | undefined => {
  const meaning = dose.unit === 'bare' ? meaningOfBareDose(dose, all) : dose.unit;
  const usual = toAmount(1, usualUnit);
  const isByWeight = meaning === 'strength' || meaning === 'mg' || meaning === 'iu';
  if (isByWeight && all.length === 1) {
    if (meaning === 'strength') {
      return usual?.amount;
    }
    return meaning === usual?.unit ? 1 : undefined;
  }
  if (!part.amount || part.unit !== usual?.unit) {
    return undefined;
  }
  if (isByWeight) {
    const strength = strengthMeant(dose, all);
    return strength && part.amount / strength;
  }
  if (meaning === 'ml') {
    return part.perMl ? part.amount / part.perMl : undefined;
  }
  return part.perMl || meaning === 'drop' ? undefined : part.amount;
};

export const readExposure = (
  item: CheckedItem,
  medicine: Medicine | undefined,
  knowledge: SafetyKnowledge,
): Exposure => {
  const contents = contentsOfItem(item, medicine, knowledge);
  const schedule = readSchedule(item, contents.ingredients);
  const {route, ingredients, substances} = contents;
  const absorbed = substances
    .filter(substance => isAbsorbed(substance, route))
    .map((substance): TakenSubstance => {
      const ingredient = lexiconOf(knowledge).ingredients.get(substance.name);
      const part = ingredients.find(({name}) => name === substance.name);
      const perDoseUnit =
        schedule.dose && ingredient && part
          ? amountPerDoseUnit(schedule.dose, part, ingredients, ingredient)
          : undefined;
      return {...substance, ingredient, perDoseUnit};
    });
  return {item, medicine, contents, schedule, absorbed};
};

/** The parts of an item that a confirmation covers. */
export const factsOf = ({item}: Pick<Exposure, 'item'>) =>
  [item.medicineId, item.name, item.dose, item.frequency]
    .map(text => text.trim().toLowerCase())
    .join('|');

/** What every finding about two items shares, whichever of them was added first. */
export const describePair = (first: Exposure, second: Exposure) => ({
  medicineIds: [first, second]
    .filter(({daysLeft}) => daysLeft === undefined)
    .map(({item}) => item.medicineId),
  facts: [factsOf(first), factsOf(second)].sort(),
  values: {medicine: first.item.name, other: second.item.name},
});

export const describeReason = (reason: string, {reasons}: SafetyKnowledge) => ({
  reason: reasons[reason]?.en ?? reason,
  reasonHi: reasons[reason]?.hi ?? reason,
});

import type {AdministrationRoute, Directions, Dose} from '../../schemas/directions';
import type {Medicine, MedicineRoute} from '../../schemas/medicines';
import type {Ingredient, SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {readDirections} from '../directions/readDirections';
import {listDoses} from '../directions/schedule';
import {lexiconOf} from '../medicines/lexicon';
import {toAmount} from '../medicines/quantities';
import {isSystemic} from '../medicines/routes';
import {amountInDose} from './amountInDose';
import {contentsOfItem, type Contents, type NamedItem, type Substance} from './contents';
import {intakeOf, type Intake} from './intake';

export type CheckedItem = NamedItem & {
  dose: string;
  frequency: string;
  days: number;
  instructions?: string;
  /** What a sent item was read as, or null if it was not. */
  directions?: Directions | null;
  /** The doctor's word. Left out, it follows the catalogue. */
  isLongTerm?: boolean;
  isGivenHere?: boolean;
};

/** What the patient already takes. A medicine from elsewhere has no `endDate`. */
export type TakenItem = CheckedItem & {
  endDate: string | null;
  takenSince?: string;
  isNotSupplied?: boolean;
};

export type Body = {ageYears: number; weightKg?: number | null};

export type DosedIngredient = {ingredient: Ingredient; intake?: Intake};

/** What one item puts into the patient. */
export type Exposure = {
  item: CheckedItem;
  medicine?: Medicine;
  contents: Contents;
  /** Left out where the text is unread or has two meanings, and so is each `intake`. */
  directions?: Directions;
  /** The route that the directions show, or else the product's. */
  route: MedicineRoute;
  /** The substances that reach the bloodstream: none for most creams, drops and inhalers. */
  absorbed: Substance[];
  dosed: DosedIngredient[];
  /** Set for a course prescribed earlier. Today counts as one. */
  daysLeft?: number;
};

const ROUTE_GIVEN_BY: Partial<Record<AdministrationRoute, MedicineRoute>> = {
  intravenous: 'injection',
  intramuscular: 'injection',
  subcutaneous: 'injection',
  intradermal: 'injection',
  inhaled: 'inhaled',
  nebulised: 'inhaled',
  rectal: 'rectum',
};

const routeShownBy = (directions: Directions) =>
  listDoses(directions).some(({unit}) => unit === 'patch')
    ? 'patch'
    : directions.route && ROUTE_GIVEN_BY[directions.route];

const isAbsorbed = ({classes}: Substance, route: MedicineRoute) =>
  isSystemic(route) ||
  classes.includes('absorbed-by-any-route') ||
  (route === 'mouth' && classes.includes('absorbed-from-mouth'));

const directionsOf = (item: CheckedItem, medicine?: Medicine) => {
  if (item.directions !== undefined) {
    return item.directions ?? undefined;
  }
  const reading = readDirections(item, medicine);
  return reading.status === 'read' ? reading.directions : undefined;
};

export const readExposure = (
  item: CheckedItem,
  medicine: Medicine | undefined,
  {weightKg}: Pick<Body, 'weightKg'>,
  knowledge: SafetyKnowledge,
): Exposure => {
  const contents = contentsOfItem(item, medicine, knowledge);
  const directions = directionsOf(item, medicine);
  const dosed = contents.ingredients.flatMap((part): DosedIngredient[] => {
    const ingredient = lexiconOf(knowledge).ingredients.get(part.name);
    const unit = ingredient && toAmount(1, ingredient.unit);
    if (!ingredient || !unit) {
      return [];
    }
    const amountOf = (dose: Dose) => {
      const held = amountInDose(dose, part, contents);
      const kg = dose.isPerKg ? weightKg : 1;
      return held?.unit === unit.unit && kg ? (held.amount * kg) / unit.amount : undefined;
    };
    return [{ingredient, intake: directions && intakeOf(directions, amountOf)}];
  });
  return {
    item,
    medicine,
    contents,
    directions,
    route: (directions && routeShownBy(directions)) ?? contents.route,
    absorbed: contents.substances.filter(substance => isAbsorbed(substance, contents.route)),
    dosed,
  };
};

/** The most of an ingredient in one day, in its own unit, where that is known. */
export const dailyAmountOf = ({dosed}: Exposure, name: string) => {
  const {ingredient, intake} = dosed.find(each => each.ingredient.name === name) ?? {};
  return ingredient && intake?.isKnown ? {ingredient, total: intake.peak.total} : undefined;
};

/** A dose that cannot be read counts as over any threshold. */
export const dailyMgOf = (exposure: Exposure, name: string) => {
  const daily = dailyAmountOf(exposure, name);
  return (daily && toAmount(daily.total, daily.ingredient.unit)?.amount) ?? Infinity;
};

const foldFacts = (texts: string[]) => texts.map(text => text.trim().toLowerCase()).join('|');

/** The parts of an item that every confirmation covers. */
export const factsOf = ({item}: Pick<Exposure, 'item'>) =>
  foldFacts([item.medicineId, item.name, item.dose, item.frequency]);

/** What a confirmation covers where the whole of the directions decides the warning. */
export const directionFactsOf = (exposure: Exposure) => [
  factsOf(exposure),
  exposure.item.days,
  foldFacts([exposure.item.instructions ?? '']),
];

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

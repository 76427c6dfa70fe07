import type {Dose, DoseUnit} from '../../schemas/directions';
import type {Medicine} from '../../schemas/medicines';
import {remember} from '../medicines/remember';
import {isStrengthUnit, sum} from './schedule';

/** What reading directions needs to know of their medicine. */
export type Product = Pick<Medicine, 'name' | 'form' | 'route' | 'ingredients'>;

export const UNKNOWN_PRODUCT: Product = {name: '', form: '', route: 'oral', ingredients: []};

/** More than this means that the dose was written for another strength, or in the wrong unit. */
export const MOST_PIECES_IN_A_DOSE = 24;

const FORM_UNITS: [DoseUnit, RegExp][] = [
  ['tablet', /\b(tabs?|tablets?|caplets?)\b/],
  ['capsule', /\b(caps?|capsules?|softgels?|rotacaps?)\b/],
  ['lozenge', /\blozenges?\b/],
  ['sachet', /\bsachets?\b/],
  ['suppository', /\bsuppositor/],
  ['pessary', /\bpessar/],
  ['patch', /\bpatch/],
  ['respule', /\brespules?\b/],
  ['enema', /\benema\b/],
  ['puff', /\b(inhaler|mdi)\b/],
  ['spray', /\bspray\b/],
  ['drop', /\bdrops?\b/],
  ['injection', /\b(inj|injection|vial|ampoule|pen|cartridge)\b/],
  ['application', /\b(cream|ointment|gel|lotion|paste|shampoo|dusting|dressing)\b/],
  ['ml', /\b(syrup|syp|suspension|susp|solution|liquid|elixir|linctus|gargle|mouthwash)\b/],
];

const unitNamedIn = remember(
  text => FORM_UNITS.find(([, words]) => words.test(text.toLowerCase()))?.[0],
);

/** What the product comes in, or is given by. */
export const formUnitOf = ({form, name, route, ingredients}: Product): DoseUnit | undefined =>
  unitNamedIn(form) ??
  unitNamedIn(name) ??
  (route === 'oral' && ingredients.some(part => part.perMl) ? 'ml' : undefined);

/** Insulin and its like: drawn up in units, whatever the volume. */
export const isInjectedInUnits = ({route, ingredients}: Product) =>
  route === 'injection' &&
  ingredients.some(part => (part.unit === 'iu' && part.perMl) || part.name.includes('insulin'));

const MG_IN = {mg: 1, mcg: 0.001, g: 1000, unit: 1};

export const isClose = (a: number, b: number) => Math.abs(a - b) <= 0.005 * Math.max(a, b);

/** In mg, or in IU for units. Undefined for a count or a volume. */
export const toStrength = (amount: number, unit?: DoseUnit) =>
  isStrengthUnit(unit) ? amount * MG_IN[unit] : undefined;

/** What a dose by weight may refer to: a combination's total (625 mg), or one part of it (500 mg). */
export const strengthsOf = ({ingredients}: Pick<Product, 'ingredients'>, unit: DoseUnit) => {
  const amounts = ingredients
    .filter(part => part.unit === (unit === 'unit' ? 'iu' : 'mg'))
    .map(part => part.amount ?? 0);
  return amounts.length === 0 || amounts.includes(0)
    ? []
    : [...new Set([sum(amounts), ...amounts.sort((a, b) => b - a)])];
};

/**
 * How many pieces of the product, or ml of a liquid, a dose by weight is. For a combination it is
 * known only where the dose is a whole or half multiple of a strength.
 */
export const measureOf = (
  {least, unit}: Pick<Dose, 'least' | 'unit'>,
  product: Pick<Product, 'ingredients'>,
) => {
  const wanted = toStrength(least, unit);
  if (wanted === undefined) {
    return undefined;
  }
  const multiples = strengthsOf(product, unit).map(strength => wanted / strength);
  const multiple =
    product.ingredients.length === 1
      ? multiples[0]
      : (multiples.find(found => isClose(found, 1)) ??
        multiples.find(found => isClose(2 * found, Math.round(2 * found))));
  const perMl = product.ingredients[0]?.perMl;
  return multiple ? {amount: multiple * (perMl ?? 1), isMl: Boolean(perMl)} : undefined;
};

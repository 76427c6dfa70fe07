import type {Medicine} from '../../schemas/medicines';
import {kindOfForm} from './kindOfForm';
import {oncePer} from './oncePer';
import {isStrengthOrForm, splitQuery} from './searchTerms';

const contentsKey = ({ingredients, unresolved}: Medicine) =>
  [...ingredients.map(({name}) => name), ...unresolved].sort().join();

/** A clinic's own medicine has no `brand`, so its name without strength and form stands in. */
const familyOf = ({source, brand, name}: Medicine) =>
  source === 'starter'
    ? brand
    : splitQuery(name)
        .filter(word => !isStrengthOrForm(word))
        .join();

const amountOf = ({ingredients}: Medicine) =>
  ingredients.reduce((sum, {amount, perMl}) => sum + (amount ?? 0) / (perMl ?? 1), 0);

/** For a strength in per cent, which gives no amount. */
const figureOf = ({strength}: Medicine) => parseFloat(strength ?? '') || 0;

const byFirstIngredient = oncePer((list: readonly Medicine[]) => {
  const groups = new Map<string | undefined, Medicine[]>();
  for (const medicine of list) {
    const name = medicine.ingredients[0]?.name;
    const group = groups.get(name) ?? [];
    groups.set(name, group);
    group.push(medicine);
  }
  return groups;
});

/** The medicine and its other strengths, weakest first: one brand, contents and kind of form. */
export const siblingStrengths = (medicine: Medicine, list: readonly Medicine[]) => {
  const [contents, family, kind] = [contentsKey, familyOf, kindOfForm].map(of => of(medicine));
  const isSibling = (other: Medicine) =>
    other.id !== medicine.id &&
    !other.isRetired &&
    other.source === medicine.source &&
    other.ingredients.length === medicine.ingredients.length &&
    other.ingredients.every(({name}) => contents?.includes(name)) &&
    contentsKey(other) === contents &&
    familyOf(other) === family &&
    kindOfForm(other) === kind;
  const names = [...new Set(medicine.ingredients.map(({name}) => name)), undefined];
  const siblings = names.flatMap(name => byFirstIngredient(list).get(name) ?? []).filter(isSibling);
  // One for each strength: the medicine itself, or else one in the very same form.
  const byStrength = new Map(
    [...siblings, ...siblings.filter(({form}) => form === medicine.form), medicine].map(each => [
      each.strength ?? amountOf(each),
      each,
    ]),
  );
  return [...byStrength.values()].sort(
    (a, b) => amountOf(a) - amountOf(b) || figureOf(a) - figureOf(b),
  );
};

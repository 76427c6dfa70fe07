import type {MedicineIngredient, MedicineRoute} from '../../schemas/medicines';
import type {Ingredient} from '../../schemas/safetyKnowledge';
import {
  amountOf,
  isNumberInBrand,
  matchStrengths,
  matchStrengthsInOrder,
  partsOf,
  type Strengths,
} from './matchStrengths';
import type {Amount} from './quantities';
import type {LabelReading, Mention} from './readLabel';
import type {Strength} from './readStrengths';

/** A poured medicine's strength means nothing without a volume. An ampoule's may be its content. */
type Consistency = 'poured' | 'fluid' | 'other';
type Measured = Amount & {perMl?: number};

const POURED =
  /\b(syp|syr|syrup|susp|suspension|elixir|linctus|liquid|expectorant|solution|soln|emulsion|drops?|rea?d[iy]mix|rediuse)\b/;
const ONE_DOSE_EACH =
  /\b(tabs?|tablets?|caps?|capsules?|gels|sachets?|\w+pules?|vials?|ampoules?|shots?|lozenges?)\b/;
const MG_PER_ML_IN_ONE_PERCENT = 10;

const consistencyOf = (words: string, route: MedicineRoute): Consistency => {
  if (route === 'injection' || /\b(spray|mouthwash|gargle)\b/.test(words)) {
    return 'fluid';
  }
  if (!POURED.test(words)) {
    return 'other';
  }
  return ONE_DOSE_EACH.test(words) ? 'fluid' : 'poured';
};

const measure = (
  strength: Strength,
  ingredient: Ingredient,
  volume: number | undefined,
  consistency: Consistency,
): Measured | undefined => {
  if (strength.unitWord === '%') {
    // A mixed insulin's percentages are shares of its units.
    const isWeightInVolume =
      ingredient.unit !== 'iu' && (strength.perMl || consistency !== 'other');
    return strength.value && isWeightInVolume
      ? {amount: strength.value * MG_PER_ML_IN_ONE_PERCENT, unit: 'mg', perMl: 1}
      : undefined;
  }
  const amount = amountOf(strength, ingredient);
  const perMl = strength.perMl ?? volume;
  return amount && (perMl || consistency !== 'poured') ? {...amount, perMl} : undefined;
};

/** Another field gives the volume only for the same figures, or their total. */
const volumeFor = ({volume, strengths}: LabelReading, fields: LabelReading[]) => {
  const figures = strengths.map(({value}) => value ?? 0);
  const total = figures.reduce((sum, figure) => sum + figure, 0);
  const agrees = (field: LabelReading) =>
    field.strengths.every(({value}) => value && (value === total || figures.includes(value)));
  return volume ?? fields.find(field => field.volume && agrees(field))?.volume;
};

const strengthsInName = (name: LabelReading, parts: Mention[], isTablet: boolean): Strengths => {
  const named = partsOf(name.mentions);
  const namesTheParts =
    named.length === parts.length &&
    named.every(each => parts.some(part => part.ingredient === each.ingredient));
  // An unknown suffix makes it another product, so only a figure can vouch for the usual strengths.
  const mayBeUsual = isTablet && (name.unresolved.length === 0 || name.strengths.length > 0);
  const strengths = namesTheParts
    ? matchStrengths(name, mayBeUsual)
    : matchStrengthsInOrder(parts, parts.length === 1 ? name.strengths : [], false);
  const isGeneric = namesTheParts && !named.some(({isBrand}) => isBrand);
  for (const part of isGeneric ? [] : parts) {
    const strength = strengths.get(part.ingredient?.name ?? '');
    if (part.ingredient && strength && isNumberInBrand(strength, part)) {
      strengths.delete(part.ingredient.name);
    }
  }
  return strengths;
};

/** Puts every amount of a liquid over one volume. */
const toIngredients = (found: [Ingredient, Measured | undefined][]) => {
  const perMl = found.map(([, measured]) => measured?.perMl).find(Boolean) ?? null;
  return found.map(([{name}, measured]): MedicineIngredient => {
    const scale = perMl ? measured?.perMl && perMl / measured.perMl : 1;
    const amount = measured && scale ? Number((measured.amount * scale).toPrecision(12)) : null;
    return {name, amount, unit: measured?.unit ?? 'mg', perMl};
  });
};

type Fields = Record<'name' | 'composition' | 'strength', LabelReading>;

/** A figure with a unit, in any field, outranks a bare one: "Insulin 70/30" beside "40 IU/ml". */
const rankFields = (fields: LabelReading[]) =>
  [
    fields.filter(({strengths}) => strengths.some(({unitWord}) => unitWord)),
    fields.filter(({strengths}) => strengths.length > 0),
  ].flat();

/** The amount of each listed part, from the first field that gives it beyond doubt. */
export const measureIngredients = (
  parts: Mention[],
  {name, composition, strength}: Fields,
  words: string,
  route: MedicineRoute,
) => {
  const consistency = consistencyOf(words, route);
  // Where the name lists the parts, its figures stand beside them.
  const isNameFirst =
    parts.length > 1 && parts.every(part => name.mentions.includes(part) && !part.isBrand);
  const fields = isNameFirst ? [name, composition, strength] : [composition, strength, name];
  const isTablet =
    route === 'oral' && consistency === 'other' && !fields.some(({volume}) => volume);
  const strengthsIn = (field: LabelReading) => {
    if (field === name) {
      return strengthsInName(name, parts, isTablet);
    }
    return field.mentions.some(({ingredient}) => ingredient)
      ? matchStrengths(field, isTablet)
      : matchStrengthsInOrder(parts, field.strengths, isTablet);
  };
  const withFigures = rankFields(fields);
  const sources = (withFigures.length > 0 ? [...new Set(withFigures)] : fields).map(field => ({
    strengths: strengthsIn(field),
    volume: volumeFor(field, fields),
  }));
  const findAmount = (ingredient: Ingredient) =>
    sources
      .map(({strengths, volume}) => {
        const found = strengths.get(ingredient.name);
        return found && measure(found, ingredient, volume, consistency);
      })
      .find(Boolean);
  const listed = parts.flatMap(({ingredient}) => ingredient ?? []);
  return toIngredients(listed.map(ingredient => [ingredient, findAmount(ingredient)]));
};

import type {Medicine} from '../../schemas/medicines';
import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {classesByStem, lexiconOf} from '../medicines/lexicon';
import {oncePer} from '../medicines/oncePer';
import {remember} from '../medicines/remember';
import {resolveComposition, type Composition} from '../medicines/resolveComposition';
import {isSystemic, readRoute} from '../medicines/routes';
import {splitWords} from '../medicines/spelling';
import {saysLiveVaccine} from '../medicines/vaccines';

export type FindMedicine = (medicineId: string) => Medicine | undefined;
export type NamedItem = {medicineId: string; name: string; dose?: string};

/** One active part of a medicine. `ids` holds its name and its classes, as the rules name them. */
export type Substance = {name: string; classes: string[]; ids: string[]};

export type Contents = Composition & {label: string; substances: Substance[]};

const LIVE_CLASSES = ['live-vaccine', 'absorbed-by-any-route'];

/** Some vaccines come both live and killed, and some are not listed, so the label counts too. */
const markLive = (parts: Omit<Substance, 'ids'>[], label: string) =>
  saysLiveVaccine(label)
    ? (parts.length > 0 ? parts : [{name: label, classes: []}]).map(({name, classes}) => ({
        name,
        classes: [...classes, ...LIVE_CLASSES],
      }))
    : parts;

const withSubstances = (
  {route, ingredients, unresolved}: Composition,
  label: string,
  knowledge: SafetyKnowledge,
): Contents => {
  const lexicon = lexiconOf(knowledge);
  const listed = ingredients.map(({name}) => ({
    name,
    classes: lexicon.ingredients.get(name)?.classes ?? [],
  }));
  const byStem = unresolved
    .map(name => ({name, classes: classesByStem(name, lexicon)}))
    .filter(({classes}) => classes.length > 0);
  const substances = markLive([...listed, ...byStem], label).map(part => ({
    ...part,
    ids: [part.name, ...part.classes],
  }));
  return {route, ingredients, unresolved, label, substances};
};

const readerOf = oncePer((knowledge: SafetyKnowledge) =>
  oncePer((medicine: Medicine) =>
    withSubstances(medicine, `${medicine.name} ${medicine.composition ?? ''}`, knowledge),
  ),
);

export const contentsOfMedicine = (medicine: Medicine, knowledge: SafetyKnowledge) =>
  readerOf(knowledge)(medicine);

const foldName = remember(name => splitWords(name).join(' '));

export const isSameName = (a: string, b: string) => a === b || foldName(a) === foldName(b);

/** Drops what the medicine's own name suggests too, since its composition has settled that. */
const withoutOverruled = (written: Composition, medicine: Medicine, knowledge: SafetyKnowledge) => {
  const suggested = resolveComposition({name: medicine.name}, knowledge);
  const holds = ({ingredients}: Composition, name: string) =>
    ingredients.some(entry => entry.name === name);
  return {
    route: written.route,
    ingredients: written.ingredients.filter(
      ({name}) => holds(medicine, name) || !holds(suggested, name),
    ),
    unresolved: written.unresolved.filter(word => !suggested.unresolved.includes(word)),
  };
};

/** The pharmacy reads the name, so a name that is not its medicine's is checked as well. */
export const contentsOfItem = (
  {name, dose}: NamedItem,
  medicine: Medicine | undefined,
  knowledge: SafetyKnowledge,
) => {
  if (medicine && isSameName(medicine.name, name)) {
    return contentsOfMedicine(medicine, knowledge);
  }
  // A dose such as "2 puffs" shows the route when the name does not.
  const byName = resolveComposition({name, form: readRoute(name) ? '' : dose}, knowledge);
  if (!medicine) {
    return withSubstances(byName, name, knowledge);
  }
  const written = withoutOverruled(byName, medicine, knowledge);
  const ingredients = new Map(medicine.ingredients.map(entry => [entry.name, entry]));
  const addsIngredient = written.ingredients.some(entry => !ingredients.has(entry.name));
  for (const entry of written.ingredients) {
    if (entry.amount || !ingredients.has(entry.name)) {
      ingredients.set(entry.name, {
        ...entry,
        perMl: entry.perMl ?? ingredients.get(entry.name)?.perMl ?? null,
      });
    }
  }
  const merged = {
    route: addsIngredient && isSystemic(written.route) ? written.route : medicine.route,
    ingredients: [...ingredients.values()],
    unresolved: [...new Set([...medicine.unresolved, ...written.unresolved])],
  };
  return withSubstances(
    merged,
    `${name} ${medicine.name} ${medicine.composition ?? ''}`,
    knowledge,
  );
};

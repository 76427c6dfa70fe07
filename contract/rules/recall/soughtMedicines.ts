import type {Medicine} from '../../schemas/medicines';
import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {suggestByName} from '../chart/suggestByName';
import {oncePer} from '../medicines/oncePer';
import {resolveComposition} from '../medicines/resolveComposition';
import {splitWords} from '../medicines/spelling';
import {contentsOfMedicine, isSameName} from '../safety/contents';

const choicesOf = oncePer(({ingredients, classes}: SafetyKnowledge) =>
  [
    ...ingredients.map(({name, synonyms, brands}) => ({
      name,
      words: [...synonyms, ...brands],
      isClass: false,
    })),
    ...classes.map(({name, words}) => ({name, words, isClass: true})),
  ].map(({name, ...rest}) => ({
    ...rest,
    name: name.charAt(0).toUpperCase() + name.slice(1),
    nameHi: name,
  })),
);

/** Ingredients and classes for what has been typed, which may be a brand. */
export const suggestSubstances = (typed: string, knowledge: SafetyKnowledge) =>
  suggestByName(typed, choicesOf(knowledge));

/** The class or the ingredients that a text names. None unless all of it is known. */
const readSubstanceIds = (text: string, knowledge: SafetyKnowledge) => {
  const isNamed = (...names: string[]) => names.some(name => isSameName(name, text));
  const named =
    knowledge.classes.find(({id, name}) => isNamed(id, name))?.id ??
    knowledge.ingredients.find(({name, synonyms}) => isNamed(name, ...synonyms))?.name ??
    knowledge.classes.find(({words}) => isNamed(...words))?.id;
  if (named) {
    return [named];
  }
  const {ingredients, unresolved} = resolveComposition({name: text}, knowledge);
  return unresolved.length > 0 ? [] : ingredients.map(({name}) => name);
};

/**
 * The medicines that hold what a text names, in any brand or combination. A name that the rules do
 * not know stands for the ingredients that all its medicines share, or else for just those medicines.
 */
export const matchMedicines = (text: string, medicines: Medicine[], knowledge: SafetyKnowledge) => {
  const holds = (medicine: Medicine, id: string) =>
    contentsOfMedicine(medicine, knowledge).substances.some(({ids}) => ids.includes(id));
  const holding = (ids: string[]) => medicines.filter(each => ids.every(id => holds(each, id)));

  const ids = readSubstanceIds(text, knowledge);
  if (ids.length > 0) {
    return holding(ids);
  }
  const words = splitWords(text);
  const named = medicines.filter(medicine => {
    const label = splitWords(contentsOfMedicine(medicine, knowledge).label);
    return words.length > 0 && words.every(word => label.some(each => each.startsWith(word)));
  });
  const shared = (named[0]?.ingredients ?? [])
    .map(({name}) => name)
    .filter(name => named.every(medicine => holds(medicine, name)));
  return shared.length > 0 && named.some(({unresolved}) => unresolved.length === 0)
    ? holding(shared)
    : named;
};

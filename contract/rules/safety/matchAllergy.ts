import type {Medicine} from '../../schemas/medicines';
import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {lexiconOf} from '../medicines/lexicon';
import {oncePer} from '../medicines/oncePer';
import {countSlips, soundOf, splitWords} from '../medicines/spelling';
import {contentsOfMedicine, type Contents} from './contents';
import type {Finding} from './findings';
import {resolveAllergy, type ResolvedAllergy} from './resolveAllergy';

type AllergyMatch = Pick<Finding, 'severity' | 'rule' | 'values'>;

/** Names such as O2 and P-650, which hold no word long enough to look for. */
const SHORT_BRAND = /^[a-z]{1,2}[ -]?\d+$/i;

const isAlike = (typed: string, word: string) =>
  typed === word ||
  (typed.length >= 5 && word.startsWith(typed)) ||
  (typed.length >= 7 && countSlips(typed, word) <= 1);

const matchesByName = ({text, namingWords, otherWords}: ResolvedAllergy, {label}: Contents) => {
  const words = splitWords(label);
  const holds = (phrase: string) =>
    ` ${words.join(' ')} `.includes(` ${splitWords(phrase).join(' ')} `);
  return (
    (SHORT_BRAND.test(text) && holds(text)) ||
    namingWords.some(holds) ||
    otherWords.some(typed => words.some(word => isAlike(soundOf(typed), soundOf(word))))
  );
};

const findLink = (
  allergy: ResolvedAllergy,
  contents: Contents,
  knowledge: SafetyKnowledge,
): AllergyMatch | undefined => {
  const lexicon = lexiconOf(knowledge);
  const held = contents.substances.flatMap(substance => substance.ids);
  const ingredient = allergy.ingredients.find(name => held.includes(name));
  if (ingredient) {
    return {severity: 'block', rule: 'allergyIngredient', values: {ingredient}};
  }

  const matches: AllergyMatch[] = [];
  const related = allergy.ingredients.flatMap(name => lexicon.ingredients.get(name)?.classes ?? []);
  for (const id of [...allergy.classes, ...related].filter(entry => held.includes(entry))) {
    const drugClass = lexicon.classes.get(id);
    const severity = allergy.classes.includes(id) ? 'block' : drugClass?.sharesAllergy;
    if (drugClass && severity) {
      matches.push({severity, rule: 'allergyClass', values: {group: drugClass.name}});
    }
  }
  if (matchesByName(allergy, contents)) {
    matches.push({severity: 'block', rule: 'allergyName', values: {}});
  }
  const allergic = [...allergy.ingredients, ...allergy.classes, ...related, ...allergy.otherWords];
  const links = (from: string[], to: string[]) =>
    from.some(id => allergic.includes(id)) && to.some(id => held.includes(id));
  for (const {between, and, severity} of knowledge.crossReactions) {
    if (links(between, and) || links(and, between)) {
      matches.push({severity, rule: 'allergyCrossReaction', values: {}});
    }
  }
  return matches.find(match => match.severity === 'block') ?? matches[0];
};

const linksIn = oncePer((knowledge: SafetyKnowledge) =>
  oncePer((allergy: ResolvedAllergy) =>
    oncePer((contents: Contents) => findLink(allergy, contents, knowledge) ?? null),
  ),
);

/** The strongest link between one allergy and one medicine, by any route. */
export const matchAllergy = (
  allergy: ResolvedAllergy,
  contents: Contents,
  knowledge: SafetyKnowledge,
) => linksIn(knowledge)(allergy)(contents) ?? undefined;

/** Returns a test for search rows. It gives the recorded allergy that would block the medicine. */
export const createAllergenTest = (allergies: readonly string[], knowledge: SafetyKnowledge) => {
  const resolved = allergies.map(text => resolveAllergy(text, knowledge));
  return (medicine: Medicine) => {
    const contents = contentsOfMedicine(medicine, knowledge);
    return resolved.find(entry => matchAllergy(entry, contents, knowledge)?.severity === 'block')
      ?.text;
  };
};

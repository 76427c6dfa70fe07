import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {classesByStem, lexiconOf, type Lexicon, type Token} from '../medicines/lexicon';
import {readTerms} from '../medicines/readTerms';
import {oncePer} from '../medicines/oncePer';
import {remember} from '../medicines/remember';
import {createMedicineSearch} from '../medicines/searchMedicines';
import {foldMedicineText} from '../medicines/spelling';

export type ResolvedAllergy = {
  text: string;
  ingredients: string[];
  /** The classes that the text itself names, as "sulfa drugs" does. */
  classes: string[];
  /** The words to look for in medicines' names: exactly if they were recognised, else loosely. */
  namingWords: string[];
  otherWords: string[];
  /** Some of it may be a medicine that is not listed. */
  isNameOnly: boolean;
};

const CLAUSE_BREAK = /[,;()\n]|\. | - |\bbut\b|(?=\b(?:tolerates|can take|not allergic)\b)/;
const TOLERATED =
  /^ *(tolerates|tolerated|has tolerated|carries|(needed|required) (adrenaline|epinephrine|epipen|steroids)|can take|not allergic|no \w+ allergy *$|no (allergy|reaction) (to|with)|(ok|okay|fine) with)\b|^ *\S+ (is )?(well )?(tolerated|ok|okay|fine)[ .]*$/;
const DOUBT = /\b(poorly|badly|not|never|except|only|until|rash|hives|then|now)\b/;

/** "Penicillin, tolerates cefalexin" is no allergy to cefalexin. Any doubt keeps the clause. */
const isTolerated = (clause: string) =>
  TOLERATED.test(clause) && !DOUBT.test(clause.replace('not allergic', ''));

/** "Sulfa antibiotics" names the sulfa drugs, not every antibiotic. */
const isNarrowed = (classId: string, named: string[], knowledge: SafetyKnowledge) =>
  !lexiconOf(knowledge).classes.get(classId)?.sharesAllergy &&
  named.some(id => {
    const members = knowledge.ingredients.filter(
      ({name, classes}) => name === id || classes.includes(id),
    );
    const inside = members.filter(({classes}) => classes.includes(classId));
    return id !== classId && inside.length > members.length / 2;
  });

/** An unlisted name that its stem puts in a class is not taken for a similar member of that class. */
const preferClassToGuess = (token: Token, lexicon: Lexicon): Token => {
  const guessed = token.kind === 'term' && token.isGuess ? token.term : undefined;
  const isCoveredByClass =
    guessed?.kind === 'ingredient' &&
    classesByStem(token.text, lexicon).some(
      id =>
        guessed.ingredient.classes.includes(id) &&
        lexicon.classes.get(id)?.sharesAllergy === 'block',
    );
  return isCoveredByClass ? {kind: 'word', text: token.text} : token;
};

const readAllergy = (text: string, knowledge: SafetyKnowledge): ResolvedAllergy => {
  const lexicon = lexiconOf(knowledge);
  const clauses = foldMedicineText(text).split(CLAUSE_BREAK);
  const tokens = readTerms(
    clauses.filter(part => !isTolerated(part)).join(';'),
    lexicon,
    'allergy',
  ).map(token => preferClassToGuess(token, lexicon));
  const ingredients: string[] = [];
  const classes: string[] = [];
  const otherWords: string[] = [];
  tokens.forEach((token, at) => {
    if (token.kind === 'term') {
      const {term} = token;
      const isSalt = lexicon.salts.has(token.text) && tokens[at - 1]?.kind === 'term';
      if (term.kind === 'class') {
        classes.push(term.drugClass.id);
      } else if (term.kind === 'combination') {
        ingredients.push(...term.parts.map(part => part.name));
      } else if (!isSalt) {
        ingredients.push(term.ingredient.name);
      }
      if (token.isGuess) {
        otherWords.push(token.text);
      }
    } else if (token.kind === 'word' && token.text.length > 2) {
      if (!lexicon.fillers.has(token.text) && !lexicon.reactions.has(token.text)) {
        otherWords.push(token.text);
      }
    }
  });
  const unlisted = otherWords.filter(word => !lexicon.notMedicines.has(word));
  classes.push(...unlisted.flatMap(word => classesByStem(word, lexicon)));
  return {
    text: text.trim(),
    ingredients,
    classes: classes.filter(id => !isNarrowed(id, [...ingredients, ...classes], knowledge)),
    namingWords: tokens
      .filter(token => token.kind === 'term' && !lexicon.fillers.has(token.text))
      .map(token => token.text),
    otherWords,
    isNameOnly: unlisted.length > 0,
  };
};

const readerOf = oncePer((knowledge: SafetyKnowledge) =>
  remember(typed => readAllergy(typed, knowledge)),
);

/** Reads a freely typed allergy into the ingredients and classes that it names. */
export const resolveAllergy = (text: string, knowledge: SafetyKnowledge) =>
  readerOf(knowledge)(text);

const COMMON_ALLERGIES = ['Penicillin', 'Sulfa drugs', 'NSAIDs', 'Aspirin', 'Cephalosporins'];

const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Returns the suggestions for a partly typed allergy; the commonest ones before any typing. */
export const createAllergySuggester = (knowledge: SafetyKnowledge) => {
  const names = [
    ...COMMON_ALLERGIES,
    ...knowledge.classes.flatMap(({words}) => words.slice(0, 1)),
    ...knowledge.ingredients.map(({name}) => name),
    ...knowledge.ingredients.flatMap(({synonyms, brands}) => [...brands, ...synonyms]),
    ...knowledge.combinations.flatMap(combination => combination.names),
    ...knowledge.words.notMedicine,
  ].map(capitalise);
  const search = createMedicineSearch([...new Set(names)].map(name => ({name, synonyms: []})));
  return (typed: string, limit = 6) =>
    typed.trim() ? search(typed, limit).map(({name}) => name) : COMMON_ALLERGIES.slice(0, limit);
};

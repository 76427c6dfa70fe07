import type {DrugClass, Ingredient, SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {foldQuantities} from './quantities';
import {LETTERS, soundOf} from './spelling';

export type Term =
  | {kind: 'ingredient'; ingredient: Ingredient}
  | {kind: 'combination'; parts: SafetyKnowledge['combinations'][number]['parts']}
  | {kind: 'class'; drugClass: DrugClass};

export type Token =
  | {
      kind: 'term';
      text: string;
      term: Term;
      isBrand: boolean;
      /** The text is only near the term's name, and may be another medicine's. */
      isGuess: boolean;
    }
  | {kind: 'word' | 'number' | 'break'; text: string};

const TOKEN = new RegExp(
  `\\b(?:b-?12|[bdk]-?[1-9])\\b|[${LETTERS}]+|\\d*\\.\\d+|\\d+|[+,/;&%]`,
  'g',
);
const BREAK = /^([+,/;&]|and|with|or)$/;

export const splitTokens = (text: string): Token[] =>
  (
    foldQuantities(text)
      .replace(/'s\b/g, '')
      .replace(/([a-z])\.(\d)/g, '$1 $2')
      .match(TOKEN) ?? []
  ).map(part => {
    if (/^[\d.]/.test(part)) {
      return {kind: 'number', text: part};
    }
    return {kind: BREAK.test(part) ? 'break' : 'word', text: part};
  });

/** Numbers are left out, apart from one that tells a brand from another: Unwanted 72. */
export const phraseKey = (phrase: string) =>
  splitTokens(phrase)
    .filter(token => token.kind === 'word')
    .map(token => soundOf(token.text))
    .join('') + (/ (\d{2,})$/.exec(phrase)?.[1] ?? '');

const buildLexicon = (knowledge: SafetyKnowledge) => {
  const terms = new Map<string, Term>();
  const add = (phrases: string[], term: Term) =>
    phrases.forEach(phrase => terms.set(phraseKey(phrase), term));
  for (const drugClass of knowledge.classes) {
    add(drugClass.words, {kind: 'class', drugClass});
  }
  for (const {names, parts} of knowledge.combinations) {
    add(names, {kind: 'combination', parts});
  }
  for (const ingredient of knowledge.ingredients) {
    const {name, synonyms, brands} = ingredient;
    add([name, ...synonyms, ...brands], {kind: 'ingredient', ingredient});
  }
  const wordSet = (...lists: string[][]) => new Set(lists.flat().map(foldQuantities));
  const {filler, salt, reaction, notMedicine, lookAlike} = knowledge.words;
  return {
    terms,
    genericKeys: new Set(
      [
        ...knowledge.ingredients.flatMap(({name, synonyms}) => [name, ...synonyms]),
        ...knowledge.classes.flatMap(({words}) => words),
      ].map(phraseKey),
    ),
    ingredients: new Map(knowledge.ingredients.map(entry => [entry.name, entry])),
    classes: new Map(knowledge.classes.map(entry => [entry.id, entry])),
    fillers: wordSet(filler, salt),
    salts: wordSet(salt),
    reactions: wordSet(reaction),
    notMedicines: wordSet(notMedicine),
    /** Words in their own right, which are never taken for a misspelt name. */
    realWords: wordSet(filler, salt, reaction, notMedicine, lookAlike),
  };
};

export type Lexicon = ReturnType<typeof buildLexicon>;

const lexicons = new WeakMap<SafetyKnowledge, Lexicon>();

export const lexiconOf = (knowledge: SafetyKnowledge) => {
  const lexicon = lexicons.get(knowledge) ?? buildLexicon(knowledge);
  lexicons.set(knowledge, lexicon);
  return lexicon;
};

/** The classes that an unlisted name belongs to by its stem, as pivampicillin by `-cillin`. */
export const classesByStem = (word: string, lexicon: Lexicon) => {
  const sound = soundOf(word);
  const hasStem = (stem: string) => {
    const part = soundOf(stem).replace('-', '').replace(/e$/, '');
    const isLongEnough = sound.length > part.length + 1;
    return isLongEnough && (stem.startsWith('-') ? sound.endsWith(part) : sound.startsWith(part));
  };
  return [...lexicon.classes.values()].filter(({stems}) => stems.some(hasStem)).map(({id}) => id);
};

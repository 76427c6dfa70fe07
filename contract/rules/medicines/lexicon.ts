import type {DrugClass, Ingredient, SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {foldQuantities} from './quantities';
import {countSlips, LETTERS, soundOf} from './spelling';

export type Term =
  | {kind: 'ingredient'; ingredient: Ingredient}
  | {kind: 'combination'; parts: SafetyKnowledge['combinations'][number]['parts']}
  | {kind: 'class'; drugClass: DrugClass};

export type Token =
  {kind: 'term'; text: string; term: Term} | {kind: 'word' | 'number' | 'break'; text: string};

const TOKEN = new RegExp(
  `\\b(?:b-?12|[bdk]-?[1-9])\\b|[${LETTERS}]+|\\d*\\.\\d+|\\d+|[+,/;&%]`,
  'g',
);
const BREAK = /^([+,/;&]|and|with|or)$/;
const LONGEST_PHRASE = 4;

const split = (text: string): Token[] =>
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

export const phraseKey = (phrase: string) =>
  split(phrase)
    .filter(token => token.kind === 'word')
    .map(token => soundOf(token.text))
    .join('');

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
  const {filler, salt, reaction, notMedicine} = knowledge.words;
  return {
    terms,
    genericKeys: new Set(
      knowledge.ingredients.flatMap(({name, synonyms}) => [name, ...synonyms].map(phraseKey)),
    ),
    ingredients: new Map(knowledge.ingredients.map(entry => [entry.name, entry])),
    classes: new Map(knowledge.classes.map(entry => [entry.id, entry])),
    fillers: wordSet(filler, salt),
    salts: wordSet(salt),
    reactions: wordSet(reaction),
    notMedicines: wordSet(notMedicine),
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

/**
 * An allergy is read generously, since a miss is worse than a question. A medicine's name is read
 * strictly, since an unlisted brand often differs from a listed one by a single letter.
 */
type Reading = 'allergy' | 'medicine';
const LETTERS_NEEDED_FOR_SLIPS = {allergy: [5, 8, 12], medicine: [6, 11]};
const LETTERS_NEEDED_IN_BRAND = {allergy: 5, medicine: 9};

const findMisspelt = (word: string, lexicon: Lexicon, reading: Reading) => {
  const sound = soundOf(word);
  const {length} = reading === 'allergy' ? word : sound;
  const allowed = LETTERS_NEEDED_FOR_SLIPS[reading].filter(size => length >= size).length;
  let best = new Set<Term>();
  let fewest = allowed + 1;
  for (const [key, term] of allowed > 0 ? lexicon.terms : []) {
    const sharesStart =
      reading === 'allergy' &&
      ((sound.length >= 5 && key.startsWith(sound)) || (key.length >= 8 && sound.startsWith(key)));
    const startsDifferently = Number(key[0] !== sound[0]);
    const isInReach =
      Math.max(Math.abs(key.length - sound.length), 2 * startsDifferently) <= allowed &&
      key.length >= (lexicon.genericKeys.has(key) ? 5 : LETTERS_NEEDED_IN_BRAND[reading]);
    if (!sharesStart && !isInReach) {
      continue;
    }
    const slips = sharesStart ? 1 : countSlips(sound, key) + startsDifferently;
    if (slips < fewest) {
      [best, fewest] = [new Set([term]), slips];
    } else if (slips === fewest && slips <= allowed) {
      best.add(term);
    }
  }
  return best.size > 1 && reading === 'medicine' ? [] : [...best];
};

const isStrength = (tokens: Token[], at: number) =>
  tokens[at]?.kind === 'number' ||
  (/^(mg|mcg|\/)$/.test(tokens[at]?.text ?? '') && tokens[at - 1]?.kind === 'number');

/** The longest listed phrase from `start`. It may step over a strength, as in "Telma 40 H". */
const findPhrase = (tokens: Token[], start: number, lexicon: Lexicon) => {
  const used: number[] = [];
  let key = '';
  let found: {term: Term; used: number[]} | undefined;
  for (let at = start; used.length < LONGEST_PHRASE; at += 1) {
    const token = tokens[at];
    if (isStrength(tokens, at)) {
      continue;
    }
    if (token?.kind !== 'word' || (token.text === 'g' && tokens[at - 1]?.kind === 'number')) {
      break;
    }
    used.push(at);
    const singular = key + soundOf(token.text.replace(/(.{3})s$/, '$1'));
    key += soundOf(token.text);
    const term = lexicon.terms.get(key) ?? lexicon.terms.get(singular);
    found = term ? {term, used: [...used]} : found;
  }
  return found;
};

/** Splits free text into listed names, other words, numbers and the breaks between parts. */
export const readTerms = (text: string, lexicon: Lexicon, reading: Reading) => {
  const tokens = split(text);
  const taken = new Set<number>();
  return tokens.flatMap((token, at): Token[] => {
    if (taken.has(at)) {
      return [];
    }
    if (token.kind !== 'word' || isStrength(tokens, at)) {
      return [token];
    }
    const phrase = findPhrase(tokens, at, lexicon);
    if (phrase) {
      phrase.used.forEach(index => taken.add(index));
      const words = phrase.used.map(index => tokens[index]?.text);
      return [{kind: 'term', text: words.join(' '), term: phrase.term}];
    }
    const isEveryday = [lexicon.fillers, lexicon.reactions, lexicon.notMedicines].some(words =>
      words.has(token.text),
    );
    const meant = isEveryday ? [] : findMisspelt(token.text, lexicon, reading);
    return meant.length > 0 ? meant.map(term => ({kind: 'term', text: token.text, term})) : [token];
  });
};

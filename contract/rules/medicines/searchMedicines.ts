import type {Medicine} from '../../schemas/medicines';
import {countSlips, soundOf, splitWords} from './spelling';

type Searchable = Pick<Medicine, 'name' | 'synonyms'> &
  Partial<Pick<Medicine, 'form' | 'strength' | 'ingredients' | 'source'>>;

/** The positions of the entries that hold a word: first in the name, in the name, or elsewhere. */
type Postings = {word: string; sound?: string; places: [number[], number[], number[]]};

const PLACES = [0, 1, 2] as const;
const PLACE_SCORES = [30, 16, 14] as const;
const SCORES = {whole: 60, start: 50, sound: 25, slip: 12, twoSlips: 1};
const OWN_MEDICINE_BONUS = 2;
const EXTRA_INGREDIENT_COST = 3;
const MOST_TERMS = 8;
const FORM_OR_UNIT =
  /^(mg|mcg|g|ml|tabs?|tablets?|caps?|capsules?|syrup|suspension|sr|er|xr|xl|dt|duo|forte)$/;

export const splitQuery = (query: string) =>
  splitWords(query)
    .slice(0, MOST_TERMS)
    .map(term => (term === 'syp' ? 'syrup' : term));

const isNumber = (word: string) => word.charAt(0) <= '9';

const scoreMisspelt = (sound: string, postings: Postings) => {
  postings.sound ??= soundOf(postings.word);
  const other = postings.sound;
  if (other.startsWith(sound)) {
    return SCORES.sound;
  }
  const allowed = sound.length >= 8 ? 2 : 1;
  const slips = countSlips(sound, other.slice(0, sound.length));
  if (slips > allowed + 1) {
    return 0;
  }
  // A dropped or doubled letter moves the place where the typed part ends.
  const fewest = Math.min(
    slips,
    countSlips(sound, other.slice(0, sound.length + 1)),
    countSlips(sound, other.slice(0, sound.length - 1)),
  );
  if (fewest > allowed) {
    return 0;
  }
  return fewest === 1 ? SCORES.slip : SCORES.twoSlips;
};

const createWordIndex = () => {
  const byWord = new Map<string, Postings>();
  const byInitial = new Map<string, Postings[]>();
  const postingsOf = (word: string) => {
    let postings = byWord.get(word);
    if (!postings) {
      postings = {word, places: [[], [], []]};
      byWord.set(word, postings);
      const sameInitial = byInitial.get(word.charAt(0)) ?? [];
      byInitial.set(word.charAt(0), sameInitial);
      sameInitial.push(postings);
    }
    return postings;
  };
  // Forms, ingredients and synonyms repeat across thousands of medicines, so each is split once.
  const phrases = new Map<string, Postings[]>();
  const addPhrase = (phrase: string, at: number) => {
    const words = phrases.get(phrase) ?? splitWords(phrase).map(postingsOf);
    phrases.set(phrase, words);
    words.forEach(postings => postings.places[2].push(at));
  };
  const add = ({name, form = '', strength, synonyms, ingredients = []}: Searchable, at: number) => {
    splitWords(name).forEach((word, place) => postingsOf(word).places[place ? 1 : 0].push(at));
    addPhrase(form, at);
    addPhrase(strength ?? '', at);
    synonyms.forEach(synonym => addPhrase(synonym, at));
    ingredients.forEach(ingredient => addPhrase(ingredient.name, at));
  };
  return {byInitial, add};
};

const leaningOf = ({source, ingredients = []}: Searchable) =>
  (source === 'clinic' ? OWN_MEDICINE_BONUS : 0) -
  EXTRA_INGREDIENT_COST * Math.min(4, Math.max(0, ingredients.length - 1));

/** Misspellings are tried only for a term that starts no word, so look-alikes stay out of sight. */
const matchWords = (term: string, byInitial: Map<string, Postings[]>) => {
  const candidates = byInitial.get(term.charAt(0)) ?? [];
  const started = candidates.filter(({word}) => word.startsWith(term));
  if (started.length > 0 || term.length < 4 || isNumber(term)) {
    return started.map(postings => ({
      postings,
      // A brand typed in full ("Pan") outranks the names that merely start with it.
      score: postings.word === term ? SCORES.whole + (term.length > 2 ? 10 : 0) : SCORES.start,
    }));
  }
  const sound = soundOf(term);
  const alikeInitial = {f: 'p', p: 'f', c: 'k', k: 'c', s: 'c'}[term.charAt(0)] ?? '';
  return [...candidates, ...(byInitial.get(alikeInitial) ?? [])]
    .map(postings => ({postings, score: scoreMisspelt(sound, postings)}))
    .filter(({score}) => score > 0);
};

/**
 * Indexes medicines and returns their search: best first, by name, brand, synonym or ingredient,
 * in any word order. Equal matches keep the list's order. The first search indexes whatever
 * `indexMore` has not.
 */
export const createMedicineSearch = <Entry extends Searchable>(entries: readonly Entry[]) => {
  const {byInitial, add} = createWordIndex();
  const leanings: number[] = [];

  const indexMore = (count: number) =>
    entries.slice(leanings.length, leanings.length + count).forEach(entry => {
      add(entry, leanings.length);
      leanings.push(leaningOf(entry));
    });

  // Plain loops: a first letter matches thousands of entries, and this runs on each keystroke.
  const scoreTerm = (term: string) => {
    const scores = new Uint8Array(entries.length);
    for (const {postings, score} of matchWords(term, byInitial)) {
      for (const place of PLACES) {
        for (const at of postings.places[place]) {
          scores[at] = Math.max(scores[at] ?? 0, score + PLACE_SCORES[place]);
        }
      }
    }
    return scores;
  };

  const rank = (terms: string[], limit: number) => {
    const [first = [], ...others] = terms.map(scoreTerm);
    const byScore: Entry[][] = [];
    for (let at = 0; at < first.length; at += 1) {
      let total = first[at] ?? 0;
      for (let term = 0; total > 0 && term < others.length; term += 1) {
        const next = others[term]?.[at];
        total = next ? total + next : 0;
      }
      const entry = total > 0 && entries[at];
      if (entry) {
        const equals = (byScore[total + (leanings[at] ?? 0)] ??= []);
        if (equals.length < limit) {
          equals.push(entry);
        }
      }
    }
    return byScore.reverse().flat().slice(0, limit);
  };

  const search = (query: string, limit: number): Entry[] => {
    indexMore(entries.length);
    const terms = splitQuery(query);
    const found = rank(terms, limit);
    // A medicine is still offered when the list has it in another strength or form.
    const names = terms.filter(term => !isNumber(term) && !FORM_OR_UNIT.test(term));
    return found.length === 0 && names.length < terms.length ? rank(names, limit) : found;
  };

  return Object.assign(search, {indexMore});
};

/** The brand or synonym that a query found a medicine by, to show beside its name. */
export const matchedSynonym = ({name, synonyms}: Searchable, query: string) => {
  const terms = splitWords(query).filter(term => !isNumber(term));
  const countHeld = (text: string) => {
    const words = splitWords(text);
    return terms.filter(term => words.some(word => word.startsWith(term))).length;
  };
  const inName = countHeld(name);
  return synonyms
    .filter(synonym => countHeld(`${name} ${synonym}`) > inName)
    .sort((a, b) => countHeld(b) - countHeld(a))[0];
};

import type {Medicine, MedicineMatch} from '../../schemas/medicines';
import {oralKindOf, wordsOfForm} from './kindOfForm';
import {FIT, fitOf, matchOf, readSearch} from './searchFit';
import {isNumber, splitLabel} from './searchTerms';
import {splitWords} from './spelling';
import {ADULT_DOSE_FROM_AGE} from './toClinicMedicine';
import {createWordIndex, FIELD} from './wordIndex';

type Searchable = Pick<Medicine, 'name' | 'synonyms'> & Partial<Medicine>;

const OWN_MEDICINE_BONUS = 2;
const EXTRA_INGREDIENT_COST = 3;
/** Puts "Amlong" after every amlodipine generic for "amlo", but not for "amlong". */
const BRAND_COST = 13;
const CHILD_BONUS = {liquid: 8, drops: 7, solid: 0};
const LIQUID_WORDS = 'syrup suspension liquid';
/** Keeps a weak match's score above zero after its costs. */
const BASE_SCORE = 30;

const leaningOf = ({source, brand, ingredients = []}: Searchable) =>
  BASE_SCORE +
  (source === 'clinic' ? OWN_MEDICINE_BONUS : 0) -
  (brand ? BRAND_COST : EXTRA_INGREDIENT_COST * Math.min(4, Math.max(0, ingredients.length - 1)));

/**
 * Indexes medicines and returns their search: best first, by name, synonym or ingredient, in any
 * word order. Equal matches keep the list's order. The first search indexes whatever `indexMore`
 * has not.
 */
export const createMedicineSearch = <Entry extends Searchable>(entries: readonly Entry[]) => {
  const index = createWordIndex(entries.length);
  const leanings: number[] = [];
  const childBonuses = new Uint8Array(entries.length);
  const wordsOfBrand = new Map<string, string[]>();
  const plainBrands = new Set<string>();

  const addBrand = (brand: string, at: number) => {
    const words = wordsOfBrand.get(brand) ?? splitWords(brand);
    wordsOfBrand.set(brand, words);
    // As one word too, so that "tbact" finds T-Bact.
    const joined = words.join('');
    index.addWord(joined, FIELD.head, at);
    if (words.length === 1) {
      plainBrands.add(joined);
    }
  };

  const add = (entry: Entry) => {
    const {name, brand, form = '', strength, synonyms, ingredients = []} = entry;
    const at = leanings.length;
    const kind = oralKindOf(entry) ?? 'solid';
    splitLabel(name).forEach((word, nth) => index.addWord(word, nth ? FIELD.name : FIELD.head, at));
    if (brand) {
      addBrand(brand, at);
    }
    index.addPhrase(wordsOfForm(form), at);
    if (kind !== 'solid') {
      index.addPhrase(LIQUID_WORDS, at);
    }
    index.addPhrase(strength ?? '', at);
    synonyms.forEach(synonym => index.addPhrase(synonym, at));
    ingredients.forEach(ingredient => index.addPhrase(ingredient.name, at));
    childBonuses[at] = CHILD_BONUS[kind];
    leanings.push(leaningOf(entry));
  };

  const indexMore = (count: number) =>
    entries.slice(leanings.length, leanings.length + count).forEach(add);

  const search = (text: string, limit: number, {ageYears = Infinity} = {}) => {
    indexMore(entries.length);
    const query = readSearch(text, index, plainBrands);
    const isChild = ageYears < ADULT_DOSE_FROM_AGE;
    const firstScores = query.first?.scores ?? [];
    const byFit = Object.values(FIT).map((): {entry: Entry; at: number}[][] => []);
    for (let at = 0; at < firstScores.length; at += 1) {
      const entry = firstScores[at] && entries[at];
      if (!entry) {
        continue;
      }
      const fit = fitOf(query, at, wordsOfBrand.get(entry.brand ?? ''));
      const byScore = fit !== undefined && byFit[fit];
      if (byScore) {
        let score = (leanings[at] ?? 0) + (isChild ? (childBonuses[at] ?? 0) : 0);
        for (const {scores} of query.terms) {
          score += scores[at] ?? 0;
        }
        const equals = (byScore[score] ??= []);
        if (equals.length < limit) {
          equals.push({entry, at});
        }
      }
    }
    const bestFit = byFit.findIndex(byScore => byScore.length > 0);
    return byFit
      .slice(0, Math.max(bestFit, FIT.longerName) + 1)
      .flatMap((byScore, fit) =>
        byScore
          .reverse()
          .flat()
          .slice(0, limit)
          .map(({entry, at}): Entry & Pick<MedicineMatch, 'match'> => ({
            ...entry,
            match: matchOf(query, at, fit, Boolean(entry.brand) || entry.source === 'clinic'),
          })),
      )
      .slice(0, limit);
  };

  return Object.assign(search, {indexMore});
};

/** The synonym that a query found a medicine by, to show beside its name. */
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

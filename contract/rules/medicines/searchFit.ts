import type {MedicineMatch} from '../../schemas/medicines';
import {isNumber, isStrengthOrForm, splitQuery} from './searchTerms';
import type {createWordIndex} from './wordIndex';

/** How closely an entry fits a query, best first. The last two show only if nothing fits better. */
export const FIT = {
  exact: 0,
  /** Pan-D for "pan". */
  longerName: 1,
  /** Dolo 650 for "dolo 65", or Telma-AM for "telma a". */
  partlyTyped: 2,
  /** Dolo 650 for "dolo 750". */
  otherStrengthOrForm: 3,
};

/** A suffix as short as the L of "Pan L" also starts many words that it does not stand for. */
const LONGEST_SUFFIX = 2;

/** Looks up each term of a query. `first` is the first that is neither a strength nor a form. */
export const readSearch = (
  text: string,
  index: ReturnType<typeof createWordIndex>,
  plainBrands: ReadonlySet<string>,
) => {
  const words = splitQuery(text);
  const names = words.filter(word => !isStrengthOrForm(word));
  const [name] = names;
  // The T of "T Dolo 650" is a tablet, but the O of "O2" is no ondansetron.
  const isStart = (word: string) =>
    words.length === 1 || (word === name && names.some(({length}) => length > LONGEST_SUFFIX));
  const terms = words.map(word => ({
    ...index.find(word),
    word,
    isOptional: name !== undefined && isStrengthOrForm(word),
    mustBeWhole: !isStart(word) && (isNumber(word) || word.length <= LONGEST_SUFFIX),
  }));
  return {
    words,
    terms,
    first: terms.find(({isOptional}) => !isOptional),
    namesBrand: plainBrands.has(name ?? ''),
  };
};

type Query = ReturnType<typeof readSearch>;

const fitOfTerms = ({terms}: Query, at: number) => {
  let fit = FIT.exact;
  for (const {scores, isWhole, isOptional, mustBeWhole} of terms) {
    if (!scores[at] && !isOptional) {
      return undefined;
    }
    if (!scores[at]) {
      fit = FIT.otherStrengthOrForm;
    } else if (mustBeWhole && !isWhole[at]) {
      fit = Math.max(fit, FIT.partlyTyped);
    }
  }
  return fit;
};

/** A starter brand is found by its own name only, so that brands never flood a generic's search. */
const fitOfName = ({words, terms, first, namesBrand}: Query, at: number, brand?: string[]) => {
  const isWhole = first?.isWhole[at];
  const isAnotherName = namesBrand && !isWhole;
  if (!brand) {
    return isAnotherName ? FIT.longerName : FIT.exact;
  }
  const isNamed = terms.some(
    term => term.isHead[at] && !term.isOptional && (term === first || term.isWhole[at]),
  );
  if (isAnotherName || !isNamed) {
    return undefined;
  }
  const isStillTyping = words.length === 1 && !isWhole;
  const isSuffixTyped =
    words.includes(brand.join('')) ||
    brand.slice(1).every(suffix => words.some(w => w !== first?.word && suffix.startsWith(w)));
  return isStillTyping || isSuffixTyped ? FIT.exact : FIT.longerName;
};

/** Undefined where the entry does not fit at all. `brand` holds a starter brand's words. */
export const fitOf = (query: Query, at: number, brand?: string[]) => {
  const byTerms = fitOfTerms(query, at);
  const byName = byTerms === undefined ? undefined : fitOfName(query, at, brand);
  return byName === undefined ? undefined : Math.max(byName, byTerms ?? byName);
};

/** The start of a brand with a strength that it lacks ("Liv 52", Livogen) is another name. */
export const matchOf = (
  {terms, first}: Query,
  at: number,
  fit: number,
  isBrand: boolean,
): MedicineMatch['match'] => {
  const isGuess =
    terms.some(({isMisspelt, scores}) => isMisspelt && scores[at]) ||
    (isBrand && fit === FIT.otherStrengthOrForm && !first?.isWhole[at]);
  if (isGuess) {
    return 'guess';
  }
  return fit === FIT.exact ? 'exact' : 'otherProduct';
};

import type {MedicineMatch} from '../../schemas/medicines';
import {hasKind, ofKind} from './grammar/clause';
import {parseClauses} from './grammar/parseClauses';
import {tokenise} from './grammar/tokenise';
import {statesTiming} from './meaning/splitSteps';

type Search = (query: string) => Pick<MedicineMatch, 'name' | 'strength' | 'match'>[];

const FORM = /^(tab|tabs|tablet|cap|caps|capsule|inj|injection|drops|spray|patch|sachet)\.?$/i;
const FIGURE = /^(\d*\.?\d+)(mg|mcg|g|iu)?$/i;
const STRENGTH_UNIT = /^(mg|mcg|g|iu)$/i;
const HALF_TYPED_PATTERN = /^[\d½][\d/.]*-[\d½/.-]*$/;

const statesSchedule = (text: string) => {
  const {clauses} = parseClauses(text);
  return statesTiming(clauses) || hasKind(clauses, 'duration', 'asNeeded', 'either');
};

/** Whether the search finds a product that has `word` whole in its name or strength. */
const isInName = (query: string[], word: string, search: Search) => {
  const [found] = search(query.join(' '));
  const spaced = (text: string) => ` ${tokenise(text).join(' ')} `;
  return (
    found?.match === 'exact' &&
    (!word || spaced(`${found.name} ${found.strength}`).includes(spaced(word)))
  );
};

/** How many words from `at` are a strength of the product: none, "650", or "650 mg". */
const countStrengthWords = (words: string[], at: number, search: Search) => {
  const [word = '', next = ''] = words.slice(at);
  const [, figure, joinedUnit] = FIGURE.exec(word) ?? [];
  const length = STRENGTH_UNIT.test(next) ? 2 : 1;
  const isBare = !joinedUnit && length === 1;
  if (
    !figure ||
    (isBare && parseClauses(next).clauses[0]?.kind === 'unit' && Number(figure) < 50)
  ) {
    return 0;
  }
  // A bare "1" names only a 1 mg product, where it means the same as one tablet.
  const wanted = isBare && figure === '1' ? '1 mg' : figure;
  return isInName(words.slice(0, at + length), wanted, search) ? length : 0;
};

/** "Cetirizine 5 ml" means the syrup, though the name alone finds the tablet first. */
const withImpliedForm = (query: string, directions: string, search: Search) => {
  const {clauses} = parseClauses(directions);
  const isPoured =
    ofKind(clauses, 'dose').some(({dose}) => dose.unit === 'ml' || dose.unit === 'teaspoon') &&
    !hasKind(clauses, 'route', 'inject');
  const findsSolid = isPoured && /(tablet|capsule)$/i.test(search(query)[0]?.name ?? '');
  return findsSolid && isInName([query, 'syrup'], '', search) ? `${query} syrup` : query;
};

/** Parts "dolo 650 1-0-1 5d af" into a search and directions. A plain search has no directions. */
export const splitOrderLine = (line: string, search: Search) => {
  const words = line
    .trim()
    .replace(/(\d)k\b/gi, '$1000')
    .split(/\s+/);
  const from = (index: number) => words.slice(index).join(' ');
  // The "OD" of Mesacol OD and the "D3" of Vitamin D3 are parts of a name.
  const continuesName = (word: string, index: number) =>
    /^[a-z]/i.test(word) &&
    isInName(words.slice(0, index + 1), FORM.test(word) ? '' : word, search);
  const start = words.findIndex(
    (word, index) =>
      index > 0 &&
      (HALF_TYPED_PATTERN.test(from(index)) || statesSchedule(from(index))) &&
      !continuesName(word, index),
  );
  if (start < 0 || isInName(words, from(start), search)) {
    return {query: line, directions: ''};
  }
  const afterStrength = start + countStrengthWords(words, start, search);
  const isFormNext = afterStrength > start && FORM.test(words[afterStrength] ?? '');
  const at = afterStrength + (isFormNext ? 1 : 0);
  const directions = from(at);
  return {query: withImpliedForm(words.slice(0, at).join(' '), directions, search), directions};
};

import type {MedicineIngredient, MedicineRoute} from '../../schemas/medicines';
import type {Ingredient, SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {lexiconOf, readTerms, type Lexicon, type Token} from './lexicon';
import {foldQuantities, toAmount, type Amount} from './quantities';
import {assumeRoute, readRoute} from './routes';

type Label = {name: string; form?: string; strength?: string | null; composition?: string | null};

export type Composition = {
  route: MedicineRoute;
  ingredients: MedicineIngredient[];
  unresolved: string[];
};

type Strength = {at: number; value: number; unitWord?: string};
type Named = {at: number; ingredient: Ingredient};
type Amounts = Map<string, Amount | undefined>;

const PER_VOLUME = /(?:\/|\b(?:per|in|each))\s*(\d*\.?\d+)?\s*ml\b/g;
const STRENGTH_IN_NAME = /^\D*\b(\d*\.?\d+ ?(?:%|(?:mg|mcg|gm?|iu|ml)\b)?)\D*$/;
/** Together these are one medicine, whose potassium only replaces what was lost. */
const REHYDRATION_SALTS = ['sodium chloride', 'potassium chloride', 'glucose'];
const OTHER_UNIT = /^(%|ml|l|meq|mmol|lac|lakh|million|billion|s|hr|hours?|days?)$/;

const isUnit = (word = '') => Boolean(toAmount(1, word)) || OTHER_UNIT.test(word);

const readStrengths = (tokens: Token[]) =>
  tokens.flatMap((token, at): Strength[] => {
    if (token.kind !== 'number') {
      return [];
    }
    // In "500/125 mg" the unit at the end belongs to every number.
    let last = at;
    while (tokens[last + 1]?.kind === 'break' && tokens[last + 2]?.kind === 'number') {
      last += 2;
    }
    const next = tokens[last + 1]?.text;
    const isPackSize = next === 'ml' || next === 's';
    return isPackSize
      ? []
      : [{at, value: Number(token.text), unitWord: isUnit(next) ? next : undefined}];
  });

/** Potassium is a medicine alone, but only a salt in "losartan potassium". */
const isSaltOfNeighbour = (tokens: Token[], at: number, {salts, fillers}: Lexicon) =>
  salts.has(tokens[at]?.text ?? '') &&
  [tokens[at - 1], tokens[at + 1]].some(
    other => (other?.kind === 'term' || other?.kind === 'word') && !fillers.has(other.text),
  );

/** In "levocetirizine + bepotastine 10 mg" the strength is not levocetirizine's. */
const followsUnlistedPart = (tokens: Token[], at: number, {fillers}: Lexicon) => {
  const start = tokens.map(({kind}) => kind).lastIndexOf('break', at);
  const part = tokens.slice(start + 1, at);
  return (
    start >= 0 &&
    part.every(({kind}) => kind !== 'term') &&
    part.some(({kind, text}) => kind === 'word' && !fillers.has(text) && !isUnit(text))
  );
};

const amountOf = ({value, unitWord}: Strength, {unit}: Ingredient) =>
  toAmount(value, unitWord ?? unit);

const isPlausible = (amount: Amount | undefined, {maxDaily, unit}: Ingredient) =>
  !amount || !maxDaily || amount.amount <= (toAmount(maxDaily, unit)?.amount ?? 0);

/** Labels such as "amlodipine + telmisartan 40/5" do not keep their strengths in order. */
const pairInOrder = (ingredients: Ingredient[], strengths: Strength[]) =>
  [strengths, [...strengths].reverse()]
    .map(order => ingredients.map((entry, index) => order[index] && amountOf(order[index], entry)))
    .find(amounts => ingredients.every((entry, index) => isPlausible(amounts[index], entry))) ?? [];

const amountsOfNamed = (named: Named[], strengths: Strength[]) => {
  const distinct = [...new Set(named.map(entry => entry.ingredient))];
  const following = distinct.map(ingredient => {
    const own = strengths.filter(
      ({at}) => named.filter(entry => entry.at < at).pop()?.ingredient === ingredient,
    );
    const strength = own.find(entry => entry.unitWord) ?? own[0];
    return strength && amountOf(strength, ingredient);
  });
  let amounts = following;
  if (!following.every(Boolean) && strengths.length === distinct.length) {
    amounts = pairInOrder(distinct, strengths);
  } else if (distinct.length > 1 && !following.slice(0, -1).some(Boolean)) {
    // One figure after several names may be their total.
    amounts = [];
  }
  return distinct.map((entry, index) => [entry.name, amounts[index]] as const);
};

const amountsOfCombination = (
  parts: SafetyKnowledge['combinations'][number]['parts'],
  strengths: Strength[],
  lexicon: Lexicon,
  isLiquid: boolean,
) => {
  const total = parts.reduce((sum, {mg = 0}) => sum + mg, 0);
  const isUsualTablet =
    !isLiquid && strengths.every(({value}) => value === total || parts.some(p => p.mg === value));
  const ingredients = parts.flatMap(({name}) => lexicon.ingredients.get(name) ?? []);
  const stated = strengths.length === parts.length ? pairInOrder(ingredients, strengths) : [];
  return parts.map(
    ({name, mg}, index) =>
      [name, isUsualTablet && mg ? toAmount(mg, 'mg') : stated[index]] as const,
  );
};

const readLabel = (text: string, lexicon: Lexicon, isLiquid: boolean) => {
  const tokens = readTerms(foldQuantities(text).replace(PER_VOLUME, ' '), lexicon, 'medicine');
  const strengths = readStrengths(tokens).filter(
    ({at}) => !followsUnlistedPart(tokens, at, lexicon),
  );
  const amounts: Amounts = new Map();
  const named: Named[] = [];
  const unresolved: string[] = [];
  tokens.forEach((token, at) => {
    const term = token.kind === 'term' ? token.term : undefined;
    if (term?.kind === 'ingredient') {
      if (!isSaltOfNeighbour(tokens, at, lexicon)) {
        named.push({at, ingredient: term.ingredient});
      }
    } else if (term?.kind === 'combination') {
      amountsOfCombination(term.parts, strengths, lexicon, isLiquid).forEach(([name, amount]) =>
        amounts.set(name, amount),
      );
    } else if (term || token.kind === 'word') {
      unresolved.push(token.text);
    }
  });
  for (const [name, amount] of amountsOfNamed(named, strengths)) {
    amounts.set(name, amount ?? amounts.get(name));
  }
  return {
    amounts,
    unresolved: unresolved.filter(word => !lexicon.fillers.has(word) && !isUnit(word)),
  };
};

/** The volume that a liquid's strengths refer to. Syrups are labelled per 5 ml, drops per ml. */
const readVolumeMl = (label: string) => {
  const [stated] = label.matchAll(PER_VOLUME);
  if (stated) {
    return Number(stated[1] ?? 1) || null;
  }
  if (/\b(syp|syrup|susp|suspension|elixir|linctus|liquid|expectorant)\b/.test(label)) {
    return 5;
  }
  return /\bdrops?\b/.test(label) ? 1 : null;
};

/** Works out what a medicine contains: from its composition, and failing that from its name. */
export const resolveComposition = (label: Label, knowledge: SafetyKnowledge): Composition => {
  const lexicon = lexiconOf(knowledge);
  const {name, form = ''} = label;
  const [strength, composition] = [label.strength ?? '', label.composition ?? ''];
  const wholeLabel = foldQuantities(`${composition} ; ${strength} ; ${name} ; ${form}`);
  const perMl = readVolumeMl(wholeLabel);
  const strengthInName = foldQuantities(name).match(STRENGTH_IN_NAME)?.[1] ?? '';
  const read = (text: string) =>
    readLabel(
      /\b\d/.test(text) ? text : `${text} ${strength || strengthInName}`,
      lexicon,
      perMl !== null,
    );

  const stated = read(composition);
  const isComplete = stated.amounts.size > 0 && stated.unresolved.length === 0;
  const byName = isComplete && [...stated.amounts.values()].every(Boolean) ? stated : read(name);
  const names = new Set([...stated.amounts.keys(), ...(isComplete ? [] : byName.amounts.keys())]);
  const unresolved = [...stated.unresolved, ...(stated.amounts.size > 0 ? [] : byName.unresolved)];
  if (REHYDRATION_SALTS.every(salt => names.has(salt))) {
    REHYDRATION_SALTS.forEach(salt => names.delete(salt));
    names.add('oral rehydration salts');
  }
  const listed = [...names].flatMap(ingredient => lexicon.ingredients.get(ingredient) ?? []);
  return {
    route: readRoute(form, name) ?? assumeRoute(wholeLabel, listed),
    ingredients: [...names].map(ingredient => {
      const fromName = byName.amounts.size === names.size && byName.amounts.get(ingredient);
      const found = stated.amounts.get(ingredient) ?? (fromName || undefined);
      return {name: ingredient, amount: found?.amount || null, unit: found?.unit ?? 'mg', perMl};
    }),
    unresolved: names.size + unresolved.length === 0 ? [name] : [...new Set(unresolved)],
  };
};

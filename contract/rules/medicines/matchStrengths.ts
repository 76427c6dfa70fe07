import type {Ingredient} from '../../schemas/safetyKnowledge';
import {toAmount} from './quantities';
import type {LabelReading, Mention} from './readLabel';
import type {Strength} from './readStrengths';

/** By the name of the ingredient. */
export type Strengths = Map<string, Strength | undefined>;

const EQUIVALENT = /^eq(uiv(alent)?)?$/;
const ADDED = /^([+&]|and)$/;

const nameOf = ({ingredient, text}: Mention) => ingredient?.name ?? text;

/** Each part once, however often it is mentioned. */
export const partsOf = (mentions: Mention[]) =>
  mentions.filter(part => part === mentions.find(other => nameOf(other) === nameOf(part)));

/** An injection's bare number may be grams, lakhs or a share: Monocef 1, Penidure 12, Mixtard 30. */
export const amountOf = ({value, unitWord, perMl}: Strength, {unit, classes}: Ingredient) =>
  value && (unitWord || perMl || !classes.includes('only-injected'))
    ? toAmount(value, unitWord ?? unit)
    : undefined;

const isInUnits = ({unitWord = ''}: Strength) => toAmount(1, unitWord)?.unit === 'iu';

const isPlausible = (strength: Strength | undefined, {ingredient}: Mention) => {
  const amount = strength && ingredient && amountOf(strength, ingredient);
  const most = ingredient?.maxDaily && toAmount(ingredient.maxDaily, ingredient.unit);
  return !amount || !most || amount.unit !== most.unit || amount.amount <= most.amount;
};

/** Labels such as "amlodipine + telmisartan 40/5" do not keep their strengths in order. */
const pairInOrder = (parts: Mention[], strengths: Strength[]) => {
  const takesUnits = ({ingredient}: Mention) => ingredient?.unit === 'iu';
  const unitsFit = strengths.filter(isInUnits).length === parts.filter(takesUnits).length;
  const deal = (order: Strength[]) => {
    const [units, others] = [order.filter(isInUnits), order.filter(each => !isInUnits(each))];
    return unitsFit ? parts.map(part => (takesUnits(part) ? units : others).shift()) : order;
  };
  const orders = parts.length === 2 ? [strengths, [...strengths].reverse()] : [strengths];
  return parts.length === 1
    ? strengths
    : (orders.map(deal).find(order => parts.every((part, at) => isPlausible(order[at], part))) ??
        []);
};

/** The strength that follows a part's name. "Equivalent to" replaces it, and a second salt adds. */
const strengthAfter = (part: Mention, {tokens, mentions, strengths}: LabelReading) => {
  let found: Strength | undefined;
  for (const mention of mentions.filter(other => nameOf(other) === nameOf(part))) {
    const own = strengths.filter(({at}) => mentions.filter(each => each.at < at).pop() === mention);
    const first = own.find(({unitWord}) => unitWord) ?? own[0];
    // In "0.3/500" after one name, either figure may be its own.
    const isOneOfPair = own.some(({at}) => at - 2 === first?.at && tokens[at - 1]?.text === '/');
    const next = first && isOneOfPair ? {...first, value: null} : first;
    const between = tokens.slice(found?.at, mention.at);
    const isJoinedBy = (pattern: RegExp) => between.some(({text}) => pattern.test(text));
    if (!found?.value || isJoinedBy(EQUIVALENT)) {
      found = next ?? found;
    } else if (next?.value && isJoinedBy(ADDED)) {
      // One name at two strengths is a pack of different tablets.
      const isSecondSalt = mention.text !== part.text && next.unitWord === found.unitWord;
      found = {...found, value: isSecondSalt ? found.value + next.value : null};
    }
  }
  return found;
};

const usualStrengths = (parts: Mention[], strengths: Strength[]) => {
  const usual = parts.flatMap(({usualMg}) => usualMg ?? []);
  const total = usual.reduce((sum, mg) => sum + mg, 0);
  const isUsual =
    usual.length === parts.length &&
    strengths.every(({value}) => value === total || usual.includes(value ?? 0));
  return isUsual ? usual.map(value => ({at: 0, value, unitWord: 'mg'})) : undefined;
};

const byName = (parts: Mention[], strengths: (Strength | undefined)[]): Strengths =>
  new Map(parts.map((part, index) => [nameOf(part), strengths[index]]));

/** Gives parts the strengths that are written apart from their names. */
export const matchStrengthsInOrder = (parts: Mention[], all: Strength[], isTablet: boolean) => {
  const withUnit = all.filter(({unitWord}) => unitWord);
  const strengths = withUnit.length === parts.length ? withUnit : all;
  return byName(
    parts,
    (isTablet ? usualStrengths(parts, strengths) : undefined) ??
      (strengths.length === parts.length ? pairInOrder(parts, strengths) : []),
  );
};

/** Gives each part of a label its strength, where the label leaves no doubt. */
export const matchStrengths = (label: LabelReading, isTablet: boolean) => {
  const parts = partsOf(label.mentions);
  const following = parts.map(part => strengthAfter(part, label));
  // One figure after several names may be their total.
  const isEachBesideItsName =
    following.every(Boolean) ||
    (following.slice(0, -1).some(Boolean) && label.strengths.length !== parts.length);
  return isEachBesideItsName
    ? byName(parts, following)
    : matchStrengthsInOrder(parts, label.strengths, isTablet);
};

/** A bare number in a brand may be no strength, as in i-Pill 72. */
export const isNumberInBrand = (strength: Strength, part: Mention) =>
  !strength.unitWord && !isPlausible(strength, part);

import type {AdministrationRoute, Food, Site} from '../../schemas/directions';
import {type ClauseKind, ofKind} from '../directions/grammar/clause';
import {parseClauses} from '../directions/grammar/parseClauses';
import {parseFields} from '../directions/grammar/parseFields';
import {joinPresent} from '../directions/wording/phrases';
import {toTypedDirections} from '../directions/wording/wordDirections';

/** With the mark that ends it. A point or comma inside a number ends nothing. */
const PHRASE = /(?:[^.,;।]|[.,](?=\d))+[.,;।]*\s*/g;

const without = (instructions: string, kinds: ClauseKind[]) =>
  instructions
    .replace(PHRASE, phrase => {
      const {clauses, rest} = parseClauses(phrase);
      return !rest && clauses.every(({kind}) => kinds.includes(kind)) ? '' : phrase;
    })
    .replace(/[.,;।\s]+$/, '');

const word = (value: {food?: Food; site?: Site; route?: AdministrationRoute}) =>
  toTypedDirections({steps: [], days: 0, advice: [], ...value}).instructions;

/** The food timing, route and side that instructions state. */
export const readInstructions = (instructions: string) => {
  const clauses = parseFields({dose: '', frequency: '', instructions}).fields.flat();
  return {
    relation: ofKind(clauses, 'food')[0]?.food.relation,
    route: ofKind(clauses, 'route')[0]?.route,
    side: ofKind(clauses, 'site')[0]?.site.side ?? ofKind(clauses, 'side')[0]?.side,
  };
};

/** Swaps or clears the food timing, and keeps whatever else was typed. */
export const withFood = (instructions: string, relation?: Food['relation']) =>
  joinPresent([relation && word({food: {relation}}), without(instructions, ['food'])], '. ');

/** Swaps or clears the site, and keeps whatever else was typed. */
export const withSite = (instructions: string, site?: Site) =>
  joinPresent([word({site}), without(instructions, ['site', 'side'])], '. ');

/** Swaps or clears the route, and keeps whatever else was typed. */
export const withRoute = (instructions: string, route?: AdministrationRoute) =>
  joinPresent([word({route}), without(instructions, ['route'])], '. ');

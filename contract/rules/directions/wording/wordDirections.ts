import type {Directions, Food, Site} from '../../../schemas/directions';
import type {Language} from '../../../schemas/languages';
import type {TypedDirections} from '../../../schemas/prescriptions';
import {ROUTE_TERMS, SITE_TERMS} from '../terms/administration';
import {ADVICE_TERMS} from '../terms/advice';
import {wordTerm} from '../terms/term';
import {MEAL_TERMS} from '../terms/times';
import {capitalise, joinList, joinPresent, PHRASES} from './phrases';
import {wordSchedule} from './wordSchedule';

const NUMBER = /\d+(?:[.,]\d+)*/g;
const ADVICE_BY_ENGLISH = new Map(ADVICE_TERMS.map(term => [term[0], term]));

/** The doctor's own advice stays as typed. */
const wordAdvice = (line: string, language: Language) => {
  const numbers: string[] = line.match(NUMBER) ?? [];
  const term = ADVICE_BY_ENGLISH.get(line) ?? ADVICE_BY_ENGLISH.get(line.replace(NUMBER, '#'));
  return term ? wordTerm(term, language).replace(/#/g, () => numbers.shift() ?? '#') : line;
};

export const wordFood = ({relation, meals, minutes}: Food, language: Language) => {
  const words = PHRASES[language];
  const names = meals?.map(meal => wordTerm(MEAL_TERMS[meal], language)) ?? [words.anyFood];
  return relation === 'emptyStomach'
    ? words.emptyStomach
    : words.food(relation, joinList(names, words.and), minutes);
};

export const wordSite = (site: Site, language: Language) => {
  const found = SITE_TERMS.find(([{part, side}]) => part === site.part && side === site.side);
  return found && wordTerm(found[1], language);
};

const wordAdministration = ({route, site, food}: Directions, language: Language) =>
  joinPresent(
    [
      route && wordTerm(ROUTE_TERMS[route], language),
      site && wordSite(site, language),
      food && wordFood(food, language),
    ],
    ', ',
  );

/** The whole of the directions, as they are printed. */
export const wordDirections = (directions: Directions, language: Language) => {
  const {amount, timing} = wordSchedule(directions, language, true);
  const taking = joinPresent(
    [`${amount} ${timing}`, wordAdministration(directions, language)],
    ', ',
  );
  const advice = directions.advice.map(line => wordAdvice(line, language));
  return advice.reduce(
    (text, line) => `${text}${/^[a-z]/.test(line) ? '; ' : PHRASES[language].stop}${line}`,
    capitalise(taking),
  );
};

/** The typed fields that read back as these directions. */
export const toTypedDirections = (directions: Directions): TypedDirections => {
  const {amount, timing} = wordSchedule(directions, 'en', false);
  const administration = capitalise(wordAdministration(directions, 'en'));
  return {
    dose: capitalise(amount),
    frequency: capitalise(timing),
    days: directions.days,
    instructions: joinPresent([administration, ...directions.advice], '. '),
  };
};

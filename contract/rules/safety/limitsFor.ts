import type {CourseLimit, DoseLimits, LimitScope} from '../../schemas/limits';
import type {Ingredient} from '../../schemas/safetyKnowledge';
import {isSystemic} from '../medicines/routes';
import type {Exposure} from './exposure';

/** An ingredient's limits for one item and one patient. */
export type Limits = DoseLimits & {
  /** The figures that were set for this age. They have replaced the adult's. */
  forAge: DoseLimits;
  course: CourseLimit[];
};

/** Fits when no words are asked for. A percentage counts as a word. */
export const hasLabelWord = ({contents, medicine}: Exposure, wanted?: string[]) => {
  if (!wanted) {
    return true;
  }
  const label = `${contents.label} ${medicine?.form ?? ''} ${medicine?.strength ?? ''}`;
  const words = label.toLowerCase().match(/[a-z]+|[\d.]+ ?%/g) ?? [];
  return words.some(word => wanted.includes(word.replace(' ', '')));
};

export const limitsFor = (ingredient: Ingredient, exposure: Exposure, ageYears: number): Limits => {
  // A patch's strength may be its rate or its content, so a limit by mouth says nothing of it.
  const isUsualRoute = isSystemic(exposure.route) && exposure.route !== 'patch';
  const fits = ({route, underYears = Infinity, labelHas}: LimitScope) =>
    (route ? route === 'any' || route === exposure.route : isUsualRoute) &&
    ageYears < underYears &&
    hasLabelWord(exposure, labelHas);
  const narrower = ingredient.narrowerLimits.filter(fits);
  const forAge: DoseLimits = Object.assign({}, ...narrower.filter(({underYears}) => underYears));
  const course = ingredient.courseLimits.filter(fits);
  return Object.assign({forAge, course}, isUsualRoute && ingredient, ...narrower);
};

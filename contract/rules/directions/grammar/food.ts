import {type Food, type Meal, MEALS} from '../../../schemas/directions';
import {spellingsOf} from '../terms/term';
import {MEAL_TERMS} from '../terms/times';
import {amount} from './numbers';
import {AND, anyOf, listOf, oneOf, optional, rule} from './parsers';

export const HOURS = 'h|hr|hrs|hour|hours|घंटे|घंटा|घण्टे|ghante|ghanta';

const minutes = anyOf<number>(
  rule([amount, 'min|mins|minute|minutes|मिनट'], value => value),
  rule([amount, optional('an'), HOURS], value => value * 60),
  oneOf([
    [60, 'an hour'],
    [30, 'आधे घंटे|aadhe ghante'],
  ]),
);

const meals = anyOf<{meals?: Meal[]}>(
  rule(
    [
      'food|foods|meal|meals|a meal|the meal|eating|feed|feeds|खाने|खाना|खाना खाने|भोजन|khane|khana|khaane|khana khane',
    ],
    () => ({}),
  ),
  rule(['each meal|every meal|all meals|हर खाने'], () => ({meals: [...MEALS]})),
  rule([listOf(oneOf(spellingsOf(MEAL_TERMS)), `,|${AND}`)], named => ({
    meals: MEALS.filter(meal => named.includes(meal)),
  })),
);

const relationBefore = oneOf<Food['relation']>([
  ['before', 'before|just before|pre|pre-|bef|befor|b4'],
  ['after', 'after|just after|immediately after|post|post-|aft'],
  ['with', 'with|along with|during|at'],
]);

const relationAfter = oneOf<Food['relation']>([
  ['before', 'पहले|पूर्व|pehle|pahle|pahele'],
  ['after', 'बाद|baad|bad'],
  ['with', 'साथ|saath|sath'],
]);

const toFood = (relation: Food['relation'], of: {meals?: Meal[]}, gap?: number): Food | false =>
  gap === undefined
    ? {relation, ...of}
    : relation !== 'with' && gap > 0 && {relation, ...of, minutes: gap};

export const food = anyOf<Food>(
  oneOf<Food>([
    [{relation: 'after'}, 'af|a/f|pc|p/c'],
    [{relation: 'before'}, 'bf|b/f|ac|a/c'],
    [{relation: 'before', meals: ['breakfast']}, 'bbf'],
    [{relation: 'after', meals: ['breakfast']}, 'abf'],
    [
      {relation: 'emptyStomach'},
      'empty stomach|on empty stomach|on an empty stomach|in empty stomach|e/s|खाली पेट|khali pet|khaali pet',
    ],
  ]),
  rule([optional(minutes), relationBefore, meals], (gap, relation, of) =>
    toFood(relation, of, gap),
  ),
  rule([meals, optional('के|से|ke|se|k'), optional(minutes), relationAfter], (of, _, gap, relation) =>
    toFood(relation, of, gap),
  ),
  rule(
    [optional(minutes), relationBefore, meals, AND, relationBefore, meals],
    (gap, relation, first, _, again, second) =>
      relation === again &&
      first.meals &&
      second.meals &&
      toFood(
        relation,
        {meals: MEALS.filter(meal => [first, second].some(of => of.meals?.includes(meal)))},
        gap,
      ),
  ),
);

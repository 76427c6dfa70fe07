import {
  APPLIED_UNITS,
  type Directions,
  type DoseUnit,
  type Food,
  type Site,
} from '../../../schemas/directions';
import {type Clause, ofKind} from '../grammar/clause';
import {isEveryDay, listDoses, timesADay} from '../schedule';
import {NOT_EVERY_DAY} from '../terms/advice';
import {SYMPTOM_TERMS} from '../terms/symptoms';
import {TIME_OF_MEAL} from '../terms/times';
import {agreed, refuse} from './choices';
import type {Context} from './context';
import {isSameTime} from './readTimes';
import {isSwallowedSolid} from './resolveDose';

type Schedule = Pick<Directions, 'steps' | 'asNeeded'>;

const SAYS_APPLY: DoseUnit[] = [...APPLIED_UNITS, 'patch', 'drop'];
const EMPTY_STOMACH = 'On an empty stomach';

const fitsMeals = ({meals}: Food, {steps}: Schedule) =>
  !meals ||
  steps.every(
    ({doses}) =>
      timesADay(doses).least === meals.length &&
      timesADay(doses).most === meals.length &&
      (doses.kind !== 'slots' ||
        meals.every(meal => doses.slots.some(({time}) => isSameTime(time, TIME_OF_MEAL[meal])))),
  );

const readFood = (foods: Food[], schedule: Schedule, {choose}: Context): Food | undefined => {
  const relation = agreed(foods.map(food => food.relation));
  const meals = agreed(foods.flatMap(food => (food.meals ? [food.meals] : [])));
  const minutes = agreed(foods.flatMap(food => food.minutes ?? []));
  if (!relation) {
    return undefined;
  }
  const anyMeal = {relation, ...(minutes && {minutes})};
  const food = {...anyMeal, ...(meals && {meals})};
  // Two doses a day cannot both be "before breakfast".
  return fitsMeals(food, schedule) ? food : choose([anyMeal]);
};

const readSite = (clauses: Clause[], {product: {route}}: Context) =>
  agreed([
    ...ofKind(clauses, 'site').map(({site}) => site),
    ...ofKind(clauses, 'side').map(({side}): Site =>
      route === 'eye' || route === 'ear' ? {part: route, side} : refuse('words'),
    ),
  ]);

/** What holds for every dose: route, site, food and advice. */
export const readAdministration = (clauses: Clause[], schedule: Schedule, context: Context) => {
  const foods = ofKind(clauses, 'food').map(clause => clause.food);
  const beforeFood = foods.filter(({relation}) => relation === 'before');
  const others = foods.filter(({relation}) => relation !== 'emptyStomach');
  const isAlsoFasting = beforeFood.length > 0 && others.length < foods.length;
  const food = readFood(isAlsoFasting ? others : foods, schedule, context);
  const route = agreed(ofKind(clauses, 'route').map(clause => clause.route));
  const site = readSite(clauses, context);
  const doses = listDoses(schedule);
  const advice = clauses.flatMap(clause => {
    if (clause.kind === 'apply') {
      return doses.every(({unit}) => SAYS_APPLY.includes(unit)) ? [] : 'For external use';
    }
    if (clause.kind !== 'symptoms') {
      return clause.kind === 'advice' ? clause.text : [];
    }
    // Without "when needed", "for fever" only says what the medicine is for.
    return clause.symptoms
      .filter(symptom => !schedule.asNeeded?.symptoms?.includes(symptom))
      .map(symptom =>
        symptom === 'eachLooseStool' || clause.feverAbove
          ? refuse('conflict')
          : `For ${SYMPTOM_TERMS[symptom][0]}`,
      );
  });
  const isDaily = schedule.steps.some(({repeat}) => isEveryDay(repeat));
  // Beside a tablet, "gargle three times a day" is about something else.
  const gargleAt = clauses.findIndex(each => each.kind === 'advice' && each.text === 'Gargle');
  const timesGargle =
    gargleAt >= 0 &&
    doses.some(({unit}) => isSwallowedSolid(unit)) &&
    clauses.slice(gargleAt).some(({kind}) => kind !== 'advice');
  if (timesGargle || (isDaily && advice.includes(NOT_EVERY_DAY))) {
    return refuse('conflict');
  }
  return {
    ...(route && {route}),
    ...(site && {site}),
    ...(food && {food}),
    advice: [...new Set([...(isAlsoFasting ? [EMPTY_STOMACH] : []), ...advice])],
  };
};

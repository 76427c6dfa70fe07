import type {Directions} from '../../schemas/directions';
import {MAX_COURSE_DAYS, type TypedDirections} from '../../schemas/prescriptions';
import {oncePer} from '../medicines/oncePer';
import {remember} from '../medicines/remember';
import {type Clause, hasKind, ofKind} from './grammar/clause';
import {parseFields} from './grammar/parseFields';
import {refuse, tryEachChoice, type UnreadReason} from './meaning/choices';
import type {Context} from './meaning/context';
import {readAdministration} from './meaning/readAdministration';
import {withMaximum} from './meaning/readAsNeeded';
import {readSchedule} from './meaning/readSchedule';
import {type Product, UNKNOWN_PRODUCT} from './product';

export type Reading =
  | {status: 'read'; directions: Directions}
  /** The doctor must pick a meaning, or confirm the only one. Until then it counts as unread. */
  | {status: 'ambiguous'; meanings: Directions[]}
  | {status: 'unread'; reason: UnreadReason; words?: string};

/** Without `days`, the text must say how long the course is. */
type Typed = Pick<TypedDirections, 'dose' | 'frequency'> & Partial<TypedDirections>;

const MOST_MEANINGS = 3;

const settle = (clause: Clause, {choose}: Context): Clause[] => {
  if (clause.kind === 'either') {
    return choose(clause.meanings);
  }
  const {least = 0, most = 0} = clause.kind === 'hours' ? clause.hours : {};
  return least > 24 && least === most && least % 24 === 0
    ? [{kind: 'repeat', repeat: {kind: 'every', count: least / 24, period: 'day'}}]
    : [clause];
};

/** "2 tablets daily" with "BD" may be the day's total or each dose. */
const markDailyTotal = (fields: Clause[][], {choose}: Context) => {
  const clauses = fields.flat();
  const isSeveralADay =
    ofKind(clauses, 'times').some(({times}) => times.most > 1) ||
    ofKind(clauses, 'pattern').some(({amounts}) => amounts.filter(Boolean).length > 1) ||
    ofKind(clauses, 'dayTimes').some(({times}) => times.length > 1) ||
    ofKind(clauses, 'food').some(({food}) => food.meals?.[1]) ||
    hasKind(clauses, 'hours');
  const daily = clauses.findIndex(({kind}) => kind === 'daily');
  const before = clauses[daily - 1];
  const mayBeTotal =
    before?.kind === 'dose' &&
    before.dose.most > 1 &&
    isSeveralADay &&
    !hasKind(clauses, 'dailyTotal', 'then');
  return mayBeTotal && choose([true, false]) ? fields.concat([[{kind: 'dailyTotal'}]]) : fields;
};

const toDirections = (written: Clause[][], context: Context): Directions => {
  const settled = written.map(field => field.flatMap(clause => settle(clause, context)));
  const fields = markDailyTotal(settled, context);
  const clauses = fields.flat();
  const schedule = readSchedule(fields, context);
  return {
    ...withMaximum(schedule, clauses, context),
    days: schedule.days > MAX_COURSE_DAYS ? refuse('days') : schedule.days,
    ...readAdministration(clauses, schedule, context),
  };
};

const read = (typed: Typed, product: Product): Reading => {
  const {fields, unknownWords} = parseFields(typed);
  if (unknownWords) {
    return {status: 'unread', reason: 'words', words: unknownWords};
  }
  const {results, mustAsk, reason} = tryEachChoice(choose =>
    toDirections(fields, {product, days: typed.days || undefined, choose}),
  );
  const [directions] = results;
  if (!directions || results.length > MOST_MEANINGS) {
    return {status: 'unread', reason};
  }
  return mustAsk ? {status: 'ambiguous', meanings: results} : {status: 'read', directions};
};

const readOnce = remember(key => read(...(JSON.parse(key) as [Typed, Product])));

const productKeyOf = oncePer(({name, form, route, ingredients}: Product) =>
  JSON.stringify({name, form, route, ingredients}),
);

/** Reads dose, frequency, days and instructions together, wholly or not at all. */
export const readDirections = (
  {dose, frequency, days, instructions}: Typed,
  product: Product = UNKNOWN_PRODUCT,
) =>
  readOnce(`[${JSON.stringify({dose, frequency, days, instructions})},${productKeyOf(product)}]`);

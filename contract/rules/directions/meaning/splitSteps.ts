import {type Clause, type ClauseKind, hasKind, ofKind} from '../grammar/clause';
import {refuse} from './choices';
import type {Context} from './context';

const TIMING: ClauseKind[] = ['pattern', 'slots', 'times', 'hours', 'dayTimes', 'daily', 'repeat'];
const ASIDES: ClauseKind[] = [
  'advice',
  'route',
  'site',
  'side',
  'apply',
  'maxDoses',
  'maxAmount',
  'leastGap',
];

const isAside = (clause?: Clause) =>
  clause && (ASIDES.includes(clause.kind) || (clause.kind === 'food' && !clause.food.meals));

export const statesTiming = (clauses: Clause[]) => hasKind(clauses, ...TIMING);

/** "40 mg for 3 days, 30 mg for 3 days" has steps, though it never says "then". */
const markSteps = (field: Clause[]): Clause[] => {
  const leadsWithDays = field[0]?.kind === 'duration';
  return field.flatMap((clause, index): Clause[] => {
    const beyond = leadsWithDays ? field.slice(0, index).reverse() : field.slice(index + 1);
    const next = beyond.findIndex(({kind}) => kind === 'duration' || kind === 'then');
    const isBreak =
      clause.kind === 'duration' &&
      next > 0 &&
      beyond[next]?.kind === 'duration' &&
      !hasKind(beyond.slice(0, next), 'asNeeded');
    if (!isBreak) {
      return [clause];
    }
    return leadsWithDays ? [{kind: 'then'}, clause] : [clause, {kind: 'then'}];
  });
};

const splitAtThen = (clauses: Clause[]) => {
  const parts: Clause[][] = [[]];
  for (const clause of clauses) {
    if (clause.kind === 'then') {
      parts.push([]);
    }
    parts.at(-1)?.push(clause);
  }
  return parts;
};

/** "1 week every month" is a cycle, which steps cannot hold. */
const statesCycle = (field: Clause[]) =>
  field.some(
    (clause, index) =>
      clause.kind === 'duration' && !clause.firstDay && field[index + 1]?.kind === 'repeat',
  );

/** Two amounts in one field must stand together with their units, as in "5 ml (250 mg)". */
const checkRepeatedDoses = (part: Clause[]) => {
  const doses = ofKind(part, 'dose');
  const [first, second] = doses;
  if (!first || !second || (hasKind(part, 'asNeeded') && hasKind(part, 'and', 'extra'))) {
    return;
  }
  const areTogether = doses.length === 2 && part.indexOf(second) === part.indexOf(first) + 1;
  if (
    !areTogether ||
    !first.dose.unit ||
    !second.dose.unit ||
    first.dose.unit === second.dose.unit
  ) {
    refuse('conflict');
  }
};

/**
 * The clauses of each step. A field before the one that has steps belongs to the first of them, and
 * the timing in a field after it to all.
 */
export const splitSteps = (written: Clause[][]) => {
  const fields = written.map(markSteps);
  if (fields.some(statesCycle)) {
    return refuse('days');
  }
  fields.flatMap(splitAtThen).forEach(checkRepeatedDoses);
  const stepped = fields.map(field => hasKind(field, 'then')).lastIndexOf(true);
  if (stepped < 0) {
    return {parts: [fields.flat()], wholeCourse: []};
  }
  const later = fields.slice(stepped + 1).flat();
  const shared = later.filter(clause => clause.kind !== 'duration');
  const isSingleDose = (part: Clause[]) =>
    ofKind(part, 'repeat').some(({repeat}) => repeat.kind === 'once');
  const parts = splitAtThen(fields.slice(0, stepped + 1).flat());
  return {
    parts: parts.map((part, index) =>
      isSingleDose(part) && index < parts.length - 1 ? part : [...part, ...shared],
    ),
    wholeCourse: ofKind(later, 'duration'),
  };
};

/** "OD and HS" is two doses, so an "and" that joins timings or amounts may not be passed over. */
const checkJoins = (clauses: Clause[]) => {
  const isLoose = (clause: Clause, index: number) =>
    clause.kind === 'and' && !(index > 0 && isAside(clauses[index + 1]));
  return clauses.some(isLoose) || hasKind(clauses, 'or', 'extra') ? refuse('conflict') : clauses;
};

/** Parts a step into its fixed doses and those taken when needed. "BD and SOS" has both. */
export const splitAsNeeded = (
  clauses: Clause[],
  {choose}: Context,
): {fixed?: Clause[]; needed?: Clause[]} => {
  const at = clauses.findIndex(clause => clause.kind === 'asNeeded');
  if (at < 0) {
    const isOnlyALimit = hasKind(clauses, 'maxDoses') && !statesTiming(clauses);
    return isOnlyALimit ? {needed: checkJoins(clauses)} : {fixed: checkJoins(clauses)};
  }
  const isJoin = ({kind}: Clause) => kind === 'and' || kind === 'or' || kind === 'extra';
  const timed = clauses.findIndex(clause => statesTiming([clause]));
  const followsTiming = (index: number) => timed >= 0 && index > timed;
  const joint = clauses.findIndex(
    (clause, index) =>
      followsTiming(index) &&
      index <= at &&
      (isJoin(clause) ||
        (clause.kind === 'dose' && hasKind(clauses.slice(0, index), 'dose')) ||
        (index === at && hasKind(clauses, 'extra'))),
  );
  if (joint < 0) {
    return {needed: checkJoins(clauses)};
  }
  const fixed = clauses.slice(0, joint);
  const needed = clauses.filter(
    (clause, index) =>
      index >= joint && !(clause.kind === 'extra' || (index === joint && isJoin(clause))),
  );
  const isPlainlyExtra = clauses[joint]?.kind === 'and' || hasKind(clauses, 'extra');
  return isPlainlyExtra || choose([true, false])
    ? {fixed: checkJoins(fixed), needed: checkJoins(needed)}
    : {needed: checkJoins([...fixed, ...needed])};
};

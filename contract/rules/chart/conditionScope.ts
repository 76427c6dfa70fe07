import type {Cue} from '../../schemas/chartKnowledge';
import {MOTHERHOOD, type Term} from './conditionIndex';

/** Only `present` is the patient's own, now. */
export type MentionStatus = 'present' | 'denied' | 'relative' | 'past';

const isLoose = ({condition, cue}: Term) => !condition && !cue;
const isJoiner = ({cue}: Term) => cue === 'and' || cue === 'or';
const has = (terms: Term[], ...cues: Cue[]) => terms.some(({cue}) => cue && cues.includes(cue));
const conditionsIn = (terms: Term[]) => terms.filter(({condition}) => condition);

export const splitTerms = (terms: Term[], isBreak: (term: Term) => boolean) => {
  const parts: Term[][] = [[]];
  terms.forEach(term => (isBreak(term) ? parts.push([]) : parts.at(-1)?.push(term)));
  return parts.filter(part => part.length > 0);
};

const takeUntil = (terms: Term[], isEnd: (term: Term) => boolean) => {
  const end = terms.findIndex(isEnd);
  return end < 0 ? terms : terms.slice(0, end);
};

/**
 * The conditions that a denial reaches, nearest first: the one beside it, and those joined to that.
 * Any other word takes the denial for itself, as in "no relief in asthma" or "HTN not controlled".
 */
const listDenied = (terms: Term[], joins: (term: Term) => boolean) => {
  const denied: Term[] = [];
  let state: 'open' | 'afterCondition' | 'afterOther' = 'open';
  for (const term of terms.filter(({cue}) => cue !== 'filler' && cue !== 'past')) {
    if (term.cue === 'has' && denied.length === 0 && state === 'open') {
      continue;
    }
    if (term.condition && state === 'open') {
      denied.push(term);
      state = 'afterCondition';
    } else if (joins(term) && (term.cue === 'or' || state === 'afterCondition')) {
      state = 'open';
    } else if (isLoose(term)) {
      state = 'afterOther';
    } else {
      break;
    }
  }
  return denied;
};

const deniedBy = ({cue}: Term, before: Term[], after: Term[]) => {
  const isLast = after.length === 0;
  switch (cue) {
    case 'denies':
    case 'deniesList':
      return isLast ? listDenied(before, ({text}) => text === '/') : listDenied(after, isJoiner);
    case 'deniesNext':
      return conditionsIn(after.slice(0, 1));
    case 'deniesAtEnd':
      return after.every(term => term.cue) ? listDenied(before, () => false) : [];
    case 'deniesLast':
      return listDenied(before, ({text}) => text === '/');
    case 'deniesEarlier':
      return listDenied(conditionsIn(before).length > 0 ? before : after, isJoiner);
    default:
      return [];
  }
};

/** "Father diabetic" looks ahead. "Asthma in father" and "DM (mother)" look back. */
const ofRelative = ({cue}: Term, before: Term[], after: Term[]) => {
  const ahead = conditionsIn(takeUntil(after, term => term.cue === 'own'));
  const isIn = before[0]?.text === 'in';
  const behind = listDenied(before, term => isIn && isJoiner(term));
  const isBehind = isIn || (ahead.length === 0 && (cue === 'relative' || after.length === 0));
  return isBehind && behind.length > 0 && !after.some(({text}) => text === 'also') ? behind : ahead;
};

/** A list of past or family illnesses names no pregnancy, and no passing illness but these. */
const ASKED_IN_A_HISTORY = ['tuberculosis', 'hepatitis', 'hyperthyroidism', 'smoking', 'alcohol'];

const isAboutToday = ({condition}: Term) =>
  Boolean(condition?.passes && !ASKED_IN_A_HISTORY.includes(condition.id));

const isBareList = (clause: Term[]) =>
  clause.every(term => term.condition?.qualifiers.length === 0 || isJoiner(term)) &&
  conditionsIn(clause).length > 0;

/**
 * A comma ends a cue's reach, unless the cue opens a list ("no h/o DM, HTN") or the list is closed
 * ("no DM, HTN or asthma"). A condition with any detail of its own is not part of such a list.
 */
const listCarriedOn = ({cue}: Term, later: Term[][]) => {
  const end = later.findIndex(clause => !isBareList(clause));
  const run = end < 0 ? later : later.slice(0, end);
  const count =
    cue === 'deniesList' || cue === 'family'
      ? run.length
      : run.findIndex(clause => clause.some(term => term.cue === 'or' && term.text !== '/')) + 1;
  return takeUntil(conditionsIn(run.slice(0, count).flat()), isAboutToday);
};

/** A history of a lasting condition is that condition. "H/o jaundice for 3 days" is not over. */
const pastBy = ({cue}: Term, before: Term[], after: Term[]) => {
  const near = (terms: Term[]) =>
    conditionsIn(takeUntil(terms, term => term.cue === 'own' || term.text === 'with'));
  if (cue === 'past' && has(after, 'treatment')) {
    return [];
  }
  const isBehind = cue === 'ended' ? !has(before, 'past') : after.length === 0;
  const reached = isBehind && near(before).length > 0 ? near(before).slice(0, 1) : near(after);
  const inThatPregnancy = before[0]?.text === 'in' ? near(before).slice(0, 1) : [];
  // "Previous LSCS, pregnant" may be written without its comma.
  const isBeside = (term: Term) =>
    [before, after].some(terms => terms.find(each => each.cue !== 'filler') === term);
  return [...reached, ...inThatPregnancy].filter(
    term => term.condition?.passes && (!MOTHERHOOD.includes(term.condition.id) || isBeside(term)),
  );
};

/** The conditions of one sentence that are not the patient's own now, each with the reason. */
export const findExcluded = (clauses: Term[][]) => {
  const excluded = new Map<Term, MentionStatus>();
  const mark = (terms: Term[], status: MentionStatus) =>
    terms.forEach(term => excluded.set(term, excluded.get(term) ?? status));
  clauses.forEach((clause, index) =>
    clause.forEach((term, at) => {
      const [before, after] = [clause.slice(0, at).reverse(), clause.slice(at + 1)];
      if (has([term], 'past', 'ended')) {
        // Alone after a comma, as in "dengue, recovered", it speaks of what came before.
        const earlier = clause.length === 1 ? [...(clauses[index - 1] ?? [])].reverse() : before;
        mark(pastBy(term, earlier, after), 'past');
        return;
      }
      const isRelative = has([term], 'relative', 'family');
      const reached = isRelative ? ofRelative(term, before, after) : deniedBy(term, before, after);
      const reachesComma = reached.some(each => each === after.at(-1));
      const carried = reachesComma ? listCarriedOn(term, clauses.slice(index + 1)) : [];
      mark([...reached, ...carried], isRelative ? 'relative' : 'denied');
    }),
  );
  return excluded;
};

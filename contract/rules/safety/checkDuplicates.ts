import type {SafetyKnowledge, Severity} from '../../schemas/safetyKnowledge';
import {lexiconOf} from '../medicines/lexicon';
import {oncePer} from '../medicines/oncePer';
import {isSystemic} from '../medicines/routes';
import {splitWords} from '../medicines/spelling';
import {isOneDoseHere} from '../prescribing/givenHere';
import {isSameName, type Contents} from './contents';
import {dailyAmountOf, describePair, type Exposure} from './exposure';
import {worstOf, type Finding} from './findings';

const OVERLAP_IS_USUAL = 'overlap-is-usual';
const HARMFUL_IF_DOUBLED = 'harmful-if-doubled';
const LAST_DAYS_OF_COURSE = 2;

const namesOf = oncePer(({substances}: Contents) =>
  substances
    .map(({name}) => name)
    .sort()
    .join(),
);

const goTheSameWay = ({contents: a}: Exposure, {contents: b}: Exposure) =>
  a.route === b.route || (isSystemic(a.route) && isSystemic(b.route));

const leadWordOf = ({item}: Exposure) => splitWords(item.name).find(word => word.length > 3);

/**
 * Whether a draft item carries on an earlier course, at any strength. Under another name a patient
 * may take both, so that counts only if the course is ending or a doubled dose does little harm.
 */
const renews = (draft: Exposure, course: Exposure) => {
  // A dose that has been given cannot be replaced, and ends nothing that is taken at home.
  if (isOneDoseHere(course.item) || (draft.item.isGivenHere && !course.item.isGivenHere)) {
    return false;
  }
  if (isSameName(draft.item.name, course.item.name)) {
    return true;
  }
  const {substances} = draft.contents;
  if (
    substances.length === 0 ||
    namesOf(draft.contents) !== namesOf(course.contents) ||
    !goTheSameWay(draft, course)
  ) {
    return false;
  }
  return (
    leadWordOf(draft) === leadWordOf(course) ||
    (course.daysLeft ?? 0) <= LAST_DAYS_OF_COURSE ||
    !substances.some(({classes}) => classes.includes(HARMFUL_IF_DOUBLED))
  );
};

export const isSameProduct = ({item: a}: Exposure, {item: b}: Exposure) =>
  a.medicineId === b.medicineId || isSameName(a.name, b.name);

/** Of two strengths that are taken together, writing one again leaves the other running. */
export const listRenewed = <Course extends Exposure>(draft: Exposure, running: Course[]) => {
  const renewed = running.filter(course => renews(draft, course));
  const refilled = renewed.filter(course => isSameProduct(draft, course));
  return refilled.length > 0 ? refilled : renewed;
};

/** A reliever, such as a nitrate under the tongue, is kept beside the regular form. */
const isReliever = ({directions, contents}: Exposure) =>
  directions?.steps.length === 0 &&
  contents.substances.some(({classes}) => classes.includes(OVERLAP_IS_USUAL));

/** Whether two items are one treatment, in any brand or strength. */
export const isSameTreatment = (a: Exposure, b: Exposure) =>
  isSameName(a.item.name, b.item.name) ||
  (namesOf(a.contents) === namesOf(b.contents) &&
    (a.item.medicineId === b.item.medicineId ||
      (namesOf(a.contents) !== '' &&
        a.contents.route === b.contents.route &&
        a.contents.unresolved.join() === b.contents.unresolved.join() &&
        isReliever(a) === isReliever(b))));

/** Whether an item does the work of another: it shares an ingredient, or a class that is not doubled. */
export const standsInFor = (item: Exposure, other: Exposure, knowledge: SafetyKnowledge) =>
  checkDuplicate(item, other, knowledge) !== undefined;

export const noteReplacement = (draft: Exposure, course: Exposure): Finding[] =>
  isSameName(draft.item.name, course.item.name)
    ? []
    : [
        {
          severity: 'note',
          kind: 'duplicate',
          rule: 'replacesRunning',
          ...describePair(draft, course),
        },
      ];

/** A dose at the clinic, followed by a course at home, is not taken twice over. */
const isDoseAtClinic = ({route, directions, item}: Exposure) => {
  const [step, ...later] = directions?.steps ?? [];
  const isOnce = step?.repeat.kind === 'once' && later.length === 0 && !directions?.asNeeded;
  return isOneDoseHere(item) || (route === 'injection' && (item.days === 1 || isOnce));
};

/** Two strengths of warfarin or levothyroxine are the usual way to make up one dose. */
const makeUpOneDose = (first: Exposure, second: Exposure) =>
  first.contents.substances.every(({classes}) => classes.includes('strengths-combined')) &&
  leadWordOf(first) === leadWordOf(second) &&
  first.contents.ingredients[0]?.amount !== second.contents.ingredients[0]?.amount;

const passMaximumTogether = (name: string, exposures: Exposure[]) =>
  exposures.reduce((share, exposure) => {
    const {ingredient, total = 0} = dailyAmountOf(exposure, name) ?? {};
    return share + total / (ingredient?.maxDaily ?? Infinity);
  }, 0) > 1;

/** One ingredient in both items, or two of a class that should not be doubled. */
export const checkDuplicate = (
  first: Exposure,
  second: Exposure,
  knowledge: SafetyKnowledge,
): Finding | undefined => {
  const [ours, theirs] = [first.contents.substances, second.contents.substances];
  if (ours.length === 0 && isSameName(first.item.name, second.item.name)) {
    return {severity: 'block', kind: 'duplicate', rule: 'sameName', ...describePair(first, second)};
  }
  const isShared = (id: string) => theirs.some(({ids}) => ids.includes(id));
  if (!goTheSameWay(first, second) || !ours.some(({ids}) => ids.some(isShared))) {
    return undefined;
  }
  const {route} = first.contents;
  const isLocal = !isSystemic(route) && route !== 'inhaled';
  const isMinor = isLocal || isDoseAtClinic(first) !== isDoseAtClinic(second);
  const isRunning = second.daysLeft !== undefined;
  const pair = describePair(first, second);
  const findings: Finding[] = [];
  const add = (severity: Severity, rule: Finding['rule'], values: Record<string, string>) =>
    findings.push({
      ...pair,
      severity: isMinor ? 'note' : severity,
      kind: 'duplicate',
      rule,
      values: {...pair.values, ...values},
    });

  for (const {name, classes} of ours.filter(substance => isShared(substance.name))) {
    const isUsual =
      (classes.includes(OVERLAP_IS_USUAL) || makeUpOneDose(first, second)) &&
      !passMaximumTogether(name, [first, second]);
    const rule = isRunning ? 'sameIngredientRunning' : 'sameIngredient';
    add(isUsual ? 'note' : 'block', rule, {ingredient: name});
  }
  const unshared = isLocal ? [] : ours.filter(substance => !isShared(substance.name));
  for (const id of unshared.flatMap(({classes}) => classes).filter(isShared)) {
    const drugClass = lexiconOf(knowledge).classes.get(id);
    if (drugClass?.doubling) {
      add(drugClass.doubling, isRunning ? 'sameClassRunning' : 'sameClass', {
        group: drugClass.name,
      });
    }
  }
  return worstOf(findings);
};

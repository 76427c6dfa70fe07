import type {Caution, Criterion} from '../../schemas/chartKnowledge';
import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import type {ChartFacts} from '../chart/chartFacts';
import {isCertainly} from '../chart/compareFigure';
import type {Fact} from '../chart/fact';
import {sum} from '../directions/schedule';
import {toAmount} from '../medicines/quantities';
import {checkReactions} from './checkReactions';
import {dailyMgOf, describeReason, factsOf, type Exposure} from './exposure';
import {isOver, showAmount} from './figures';
import {worstOf, type Finding} from './findings';
import {hasLabelWord} from './limitsFor';
import {matchProducts, type Match} from './matchProducts';

/** `isSure` is false where the caution may hold: the stage or the amount is not known. */
type Met = {fact: Fact; isSure: boolean};
type Found = Met & Match<Caution>;

const DOSE_TOO_HIGH = 'dose-too-high';

const meet = ({id, comparator, threshold}: Criterion, facts: ChartFacts): Met | undefined => {
  const fact = facts.byId.get(id);
  if (!fact) {
    return undefined;
  }
  if (!comparator || (fact.figure && isCertainly(fact.figure, comparator, threshold))) {
    return {fact, isSure: !fact.isLapsed};
  }
  return fact.isVague ? {fact, isSure: false} : undefined;
};

/** A kidney dose is often given every other day, so a ceiling is held to the mean of two days. */
const isSpacedUnder = (exposure: Exposure, {ingredient, aboveDailyMg}: Match<Caution>) => {
  const {intake} = exposure.dosed.find(each => each.ingredient.name === ingredient) ?? {};
  const totals = intake?.isKnown
    ? intake
        .listDays()
        .slice(0, 3)
        .map(({total}) => total)
    : [];
  const isEveryOtherDay = totals[1] === 0 && sum(totals) === 2 * (intake?.peak.total ?? 0);
  return isEveryOtherDay && !isOver(dailyMgOf(exposure, ingredient) / 2, aboveDailyMg);
};

const listFound = (exposure: Exposure, match: Match<Caution>, facts: ChartFacts): Found[] => {
  const {row, ingredient, aboveDailyMg} = match;
  const met = row.when.flatMap(criterion => meet(criterion, facts) ?? []);
  const holds = (criterion: Criterion) => meet(criterion, facts)?.isSure;
  if (
    met.length === 0 ||
    (row.overDays && exposure.item.days <= row.overDays) ||
    row.also?.some(holds) === false ||
    row.unless?.some(holds) ||
    (row.unlessLabel && hasLabelWord(exposure, row.unlessLabel)) ||
    (aboveDailyMg && isSpacedUnder(exposure, match))
  ) {
    return [];
  }
  const isAmountKnown = !aboveDailyMg || dailyMgOf(exposure, ingredient) < Infinity;
  return met
    .map(({fact, isSure}) => ({...match, fact, isSure: isSure && isAmountKnown}))
    .filter(({isSure}) => isSure || row.severity === 'block');
};

/** A result that calls for a lower dose is answered by one. */
const isAnswered = (
  exposure: Exposure,
  {row, ingredient}: Match<Caution>,
  renewed: readonly Exposure[],
) => {
  if (row.reason !== DOSE_TOO_HIGH) {
    return false;
  }
  const before = sum(renewed.map(course => dailyMgOf(course, ingredient)));
  return before < Infinity && dailyMgOf(exposure, ingredient) < before;
};

const blocks = ({row, isSure}: Found) => isSure && row.severity === 'block';

const weightOf = (found: Found) => Number(blocks(found)) + Number(found.isSure);

const showCeiling = ({dosed}: Exposure, {ingredient: name, aboveDailyMg}: Found) => {
  const {ingredient} = dosed.find(each => each.ingredient.name === name) ?? {};
  const unit = ingredient && toAmount(1, ingredient.unit);
  return unit && aboveDailyMg ? showAmount(aboveDailyMg / unit.amount, ingredient) : undefined;
};

const toFinding = (exposure: Exposure, found: Found, knowledge: SafetyKnowledge): Finding => {
  const {item} = exposure;
  const {row, fact, ingredient} = found;
  const needsStage = fact.isVague && !fact.isLapsed && !found.isSure;
  const limit = needsStage ? undefined : showCeiling(exposure, found);
  const ruleWithoutLimit = needsStage ? 'chartStageUnknown' : 'chartCaution';
  return {
    severity: blocks(found) ? 'block' : 'note',
    kind: fact.kind,
    rule: limit ? 'chartCeiling' : ruleWithoutLimit,
    medicineIds: [item.medicineId],
    values: {
      medicine: item.name,
      fact: fact.words.en,
      factHi: fact.words.hi,
      ...(fact.date && {date: fact.date}),
      ...(limit && {ingredient, limit}),
      ...describeReason(row.reason, knowledge),
    },
    facts: [
      factsOf(exposure),
      fact.identity,
      row.reason,
      limit ? dailyMgOf(exposure, ingredient) : '',
      row.overDays ? item.days : '',
    ],
  };
};

/** One item against the patient's chart: for each topic, the first of its gravest cautions. */
export const checkChart = (
  exposure: Exposure,
  facts: ChartFacts,
  knowledge: SafetyKnowledge,
  renewed: readonly Exposure[] = [],
) => {
  const byTopic = new Map<string, Found>();
  const answered: Finding[] = [];
  for (const match of matchProducts(knowledge.cautions, exposure)) {
    for (const found of listFound(exposure, match, facts)) {
      const other = byTopic.get(found.fact.topic);
      if (isAnswered(exposure, match, renewed)) {
        answered.push({...toFinding(exposure, found, knowledge), isAnswered: true});
      } else if (!other || weightOf(found) > weightOf(other)) {
        byTopic.set(found.fact.topic, found);
      }
    }
  }
  const findings = [...byTopic.values()].map(found => toFinding(exposure, found, knowledge));
  return findings.concat(answered, worstOf(checkReactions(exposure, facts, knowledge)) ?? []);
};

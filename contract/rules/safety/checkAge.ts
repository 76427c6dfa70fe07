import type {AgeLimit} from '../../schemas/limits';
import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {listDoses} from '../directions/schedule';
import {isSystemic} from '../medicines/routes';
import {isSameName} from './contents';
import {
  describeReason,
  directionFactsOf,
  factsOf,
  readExposure,
  type Body,
  type Exposure,
} from './exposure';
import {reaches} from './figures';
import {worstOf, type Finding} from './findings';
import {intakeOf} from './intake';
import {hasLabelWord} from './limitsFor';

/** The mg in one ml or one piece. Half a tablet counts as a tablet of half the strength. */
const strengthOf = ({contents, dosed}: Exposure, name: string) => {
  const {amount, perMl} = contents.ingredients.find(part => part.name === name) ?? {};
  if (perMl) {
    return (amount ?? 0) / perMl;
  }
  const intake = dosed.find(({ingredient}) => ingredient.name === name)?.intake;
  return Math.min(amount ?? 0, intake?.isKnown ? intake.peak.largest : Infinity);
};

const applies = (limit: AgeLimit, exposure: Exposure) =>
  (limit.isAnyRoute ? exposure.contents.substances : exposure.absorbed).some(
    ({name, ids}) =>
      ids.some(id => limit.subjects.includes(id)) &&
      reaches(strengthOf(exposure, name), limit.fromStrength),
  ) && hasLabelWord(exposure, limit.labelHas);

/** The doses as an amount of the first ingredient, or else as a count of their own unit. */
const sizeOf = ({dosed, directions}: Exposure) => {
  const intake = dosed[0]?.intake;
  if (intake?.isKnown) {
    return {unit: 'ingredient', ...intake.peak};
  }
  return (
    directions && {
      unit: listDoses(directions)[0]?.unit,
      ...intakeOf(directions, ({most}) => most).peak,
    }
  );
};

/** For an everyday children's medicine, the limit for a known weight is the better judge. */
const isJudgedByWeight = ({contents, dosed, route}: Exposure, {weightKg}: Body) =>
  Boolean(weightKg) &&
  isSystemic(route) &&
  contents.unresolved.length === 0 &&
  dosed.some(({ingredient}) => ingredient.childDoses.length > 0) &&
  dosed.every(({ingredient, intake}) => intake?.isKnown && ingredient.childMaxDailyPerKg);

/** Whether a child gets the medicine's adult default or more, however it is worded. */
const hasAdultDose = (exposure: Exposure, body: Body, knowledge: SafetyKnowledge) => {
  const {item, medicine} = exposure;
  if (
    !medicine?.defaultDose ||
    body.ageYears >= medicine.defaultFromAge ||
    isJudgedByWeight(exposure, body)
  ) {
    return false;
  }
  const usualItem = {
    ...item,
    dose: medicine.defaultDose,
    frequency: medicine.defaultFrequency ?? item.frequency,
    days: medicine.defaultDays ?? item.days,
    instructions: medicine.defaultInstructions,
  };
  const given = sizeOf(exposure);
  const usual = sizeOf(readExposure(usualItem, medicine, body, knowledge));
  return given && usual && given.unit === usual.unit
    ? reaches(given.largest, usual.largest) && reaches(given.total, usual.total)
    : isSameName(item.dose, usualItem.dose);
};

/** A medicine or strength to avoid at this age, or else an adult's dose for a child. */
export const checkAge = (exposure: Exposure, body: Body, knowledge: SafetyKnowledge): Finding[] => {
  const {item} = exposure;
  const limit = worstOf(
    knowledge.ageLimits.filter(each => body.ageYears < each.underYears && applies(each, exposure)),
  );
  const findings: Omit<Finding, 'kind' | 'medicineIds'>[] = [];
  if (limit) {
    const {severity, underYears: years, reason} = limit;
    findings.push({
      severity,
      rule: years < 2 ? 'underAgeMonths' : 'underAge',
      values: {years, months: Math.round(years * 12), ...describeReason(reason, knowledge)},
      facts: [factsOf(exposure)],
    });
  }
  if (limit?.severity !== 'block' && hasAdultDose(exposure, body, knowledge)) {
    const facts = [...directionFactsOf(exposure), body.weightKg ?? ''];
    findings.push({severity: 'block', rule: 'adultDefault', values: {}, facts});
  }
  return findings.map(finding => ({
    ...finding,
    kind: 'age',
    medicineIds: [item.medicineId],
    values: {medicine: item.name, ...finding.values},
  }));
};

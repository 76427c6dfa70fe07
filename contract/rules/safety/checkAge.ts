import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {readFrequency} from '../medicines/readFrequency';
import {isSameName} from './contents';
import {describeReason, factsOf, type Exposure} from './exposure';
import type {Finding} from './findings';

const YOUNG_CHILD_YEARS = 6;

/** For a young child, rewriting "1-1-1" as "TDS" is no edit. */
const keepsFrequency = ({item, schedule}: Exposure, usual: string, ageYears: number) =>
  isSameName(item.frequency, usual) ||
  (ageYears < YOUNG_CHILD_YEARS &&
    schedule.frequency?.mostPerDay === readFrequency(usual)?.mostPerDay);

const hasAdultDefault = (exposure: Exposure, ageYears: number) => {
  const {item, medicine} = exposure;
  return (
    medicine?.defaultDose &&
    ageYears < medicine.defaultFromAge &&
    isSameName(item.dose, medicine.defaultDose) &&
    keepsFrequency(exposure, medicine.defaultFrequency ?? item.frequency, ageYears)
  );
};

/** A medicine to avoid at this age, or else an adult default that was left as it came. */
export const checkAge = (
  exposure: Exposure,
  ageYears: number,
  knowledge: SafetyKnowledge,
): Finding[] => {
  const {item, contents, absorbed} = exposure;
  const limits = knowledge.ageLimits.filter(
    ({subjects, underYears, isAnyRoute}) =>
      ageYears < underYears &&
      (isAnyRoute ? contents.substances : absorbed).some(({ids}) =>
        ids.some(id => subjects.includes(id)),
      ),
  );
  const limit = limits.find(({severity}) => severity === 'block') ?? limits[0];
  const findings: Pick<Finding, 'severity' | 'rule' | 'values'>[] = [];
  if (limit) {
    const {severity, underYears: years, reason} = limit;
    findings.push({
      severity,
      rule: years < 2 ? 'underAgeMonths' : 'underAge',
      values: {years, months: Math.round(years * 12), ...describeReason(reason, knowledge)},
    });
  }
  if (limit?.severity !== 'block' && hasAdultDefault(exposure, ageYears)) {
    findings.push({severity: 'block', rule: 'adultDefault', values: {}});
  }
  return findings.map(finding => ({
    ...finding,
    kind: 'age',
    medicineIds: [item.medicineId],
    values: {medicine: item.name, ...finding.values},
    facts: [factsOf(exposure)],
  }));
};

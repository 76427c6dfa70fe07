import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {daysBetween} from '../calendar';
import {readChartFacts, type Chart} from '../chart/chartFacts';
import {ageInYears} from '../patients/age';
import {withFields} from '../withFields';
import {checkAge} from './checkAge';
import {checkChart} from './checkChart';
import {checkDose} from './checkDose';
import {checkDuplicate, listRenewed, noteReplacement, standsInFor} from './checkDuplicates';
import {checkInteraction} from './checkInteractions';
import {checkRoute} from './checkRoute';
import {checkVaccineDose} from './checkVaccineDose';
import {wasConfirmed} from './confirmedBefore';
import {checkUndispensed, type UndispensedItem} from './checkUndispensed';
import type {FindMedicine} from './contents';
import {keyOf, toNotes, toWarning} from './describeFindings';
import {factsOf, readExposure, type CheckedItem, type Exposure, type TakenItem} from './exposure';
import {type Finding, type SafetyNote, type SafetyWarning} from './findings';
import {matchAllergy} from './matchAllergy';
import {createTestCheck} from './overdueTests';
import {resolveAllergy, type ResolvedAllergy} from './resolveAllergy';

export type SafetyCheck = {
  /** `weightKg` is the result of `recentWeight`. */
  patient: {dob: string; allergies: readonly string[]; weightKg?: number | null};
  today: string;
  items: readonly CheckedItem[];
  runningCourses: readonly TakenItem[];
  chart?: Chart;
  /** The result of `listConfirmedKeys`. */
  confirmedBefore?: readonly string[];
  undispensed?: readonly UndispensedItem[];
  findMedicine: FindMedicine;
  knowledge: SafetyKnowledge;
};

export type SafetyResult = {
  warnings: SafetyWarning[];
  notes: SafetyNote[];
  /** The keys of what was confirmed before or is answered by the draft. A later check skips them. */
  settledKeys: string[];
};

const checkAllergies = (
  {item, contents}: Exposure,
  allergies: ResolvedAllergy[],
  knowledge: SafetyKnowledge,
) =>
  allergies.flatMap((allergy): Finding[] => {
    const match = matchAllergy(allergy, contents, knowledge);
    if (!match) {
      return [];
    }
    const values = {medicine: item.name, allergy: allergy.text, ...match.values};
    const facts = [factsOf({item}), allergy.text];
    return [{...match, kind: 'allergy', medicineIds: [item.medicineId], values, facts}];
  });

const noteUnresolved = ({item, medicine, contents}: Exposure): Finding[] => {
  const ruleIfPartlyKnown = medicine?.composition ? 'partlyNameOnly' : 'notFullyKnown';
  const ingredients = contents.ingredients.map(({name}) => name).join(', ');
  return contents.unresolved.length === 0
    ? []
    : [
        {
          severity: 'note',
          kind: 'allergy',
          rule: ingredients ? ruleIfPartlyKnown : 'nameOnly',
          medicineIds: [item.medicineId],
          values: {unresolved: contents.unresolved.join(', '), ingredients},
          facts: [item.medicineId],
        },
      ];
};

/** Every check on a draft. Warnings block until their keys are confirmed; notes never block. */
export const checkPrescription = ({
  patient,
  today,
  items,
  runningCourses,
  chart,
  confirmedBefore = [],
  undispensed = [],
  findMedicine,
  knowledge,
}: SafetyCheck): SafetyResult => {
  const body = {ageYears: ageInYears(patient.dob, today), weightKg: patient.weightKg};
  const read = (item: CheckedItem) =>
    readExposure(item, findMedicine(item.medicineId), body, knowledge);
  // An item copied from a sent one may have been edited since its directions were read.
  const draft = items.map(item =>
    read('directions' in item ? {...item, directions: undefined} : item),
  );
  const running = runningCourses
    .map(course =>
      withFields(read(course), {
        daysLeft: course.endDate ? daysBetween(today, course.endDate) + 1 : Infinity,
        isNotSupplied: course.isNotSupplied,
        takenSince: course.takenSince,
      }),
    )
    .filter(
      course => !(course.isNotSupplied && draft.some(item => standsInFor(item, course, knowledge))),
    );
  const renewed = draft.map(item => listRenewed(item, running));
  const continuing = running.filter(course => !renewed.some(courses => courses.includes(course)));
  const taken = [...draft, ...continuing];
  const allergies = patient.allergies.map(text => resolveAllergy(text, knowledge));
  const facts = chart && readChartFacts(chart, patient.dob, today, knowledge);
  const checkTests = chart && createTestCheck({chart, today, knowledge});

  const findings = [
    ...draft.flatMap(item => checkAllergies(item, allergies, knowledge)),
    ...items.flatMap(item => checkUndispensed(item, undispensed, {today, findMedicine, knowledge})),
    ...draft.flatMap((item, index) => [
      ...taken
        .slice(index + 1)
        .flatMap(other => [
          checkInteraction(item, other, taken, knowledge),
          checkDuplicate(item, other, knowledge),
        ]),
      ...checkAge(item, body, knowledge),
      checkRoute(item, knowledge),
      ...checkDose(item, body),
      checkVaccineDose(item, knowledge),
      ...(facts ? checkChart(item, facts, knowledge, renewed[index]) : []),
      ...(renewed[index] ?? []).flatMap(course => noteReplacement(item, course)),
      ...(checkTests?.(item, renewed[index]?.[0]?.takenSince) ?? []),
      ...noteUnresolved(item),
    ]),
  ].filter(finding => finding !== undefined);

  const result: SafetyResult = {warnings: [], notes: [], settledKeys: []};
  for (const finding of findings) {
    if (finding.isAnswered) {
      result.settledKeys.push(keyOf(finding, finding.rule));
    } else if (finding.severity === 'note') {
      result.notes.push(...toNotes(finding));
    } else if (wasConfirmed(finding, confirmedBefore)) {
      result.settledKeys.push(keyOf(finding, finding.rule));
      result.notes.push(...toNotes(finding).map(note => ({...note, isConfirmedBefore: true})));
    } else {
      result.warnings.push(toWarning(finding));
    }
  }
  return result;
};

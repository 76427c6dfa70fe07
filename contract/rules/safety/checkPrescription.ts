import {v5 as nameBasedUuid} from 'uuid';

import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {daysBetween} from '../calendar';
import {ageInYears} from '../patients/age';
import {checkAge} from './checkAge';
import {checkDose} from './checkDose';
import {checkDuplicate, noteReplacement, renews, standsInFor} from './checkDuplicates';
import {checkInteraction} from './checkInteractions';
import {checkRoute} from './checkRoute';
import type {FindMedicine} from './contents';
import {factsOf, readExposure, type CheckedItem, type Exposure, type TakenItem} from './exposure';
import {wordFinding, type Finding, type SafetyNote, type SafetyWarning} from './findings';
import {matchAllergy} from './matchAllergy';
import {resolveAllergy, type ResolvedAllergy} from './resolveAllergy';

export type SafetyCheck = {
  /** `weightKg` is the result of `recentWeight`. */
  patient: {dob: string; allergies: readonly string[]; weightKg?: number | null};
  today: string;
  items: readonly CheckedItem[];
  runningCourses: readonly TakenItem[];
  findMedicine: FindMedicine;
  knowledge: SafetyKnowledge;
};

export type SafetyResult = {warnings: SafetyWarning[]; notes: SafetyNote[]};

const KEY_NAMESPACE = '3b0c8f0e-5d0a-4b56-9a4e-7f1c2d6e8a90';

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

const describe = ({kind, rule, medicineIds, facts, ...finding}: Finding): SafetyWarning => {
  const values = Object.fromEntries(
    Object.entries(finding.values).map(([name, value]) => [name, String(value).trim()]),
  );
  const key = `${kind}:${nameBasedUuid(JSON.stringify([rule, ...facts]), KEY_NAMESPACE)}`;
  return {key, kind, message: wordFinding(rule, values, 'en'), medicineIds, rule, values};
};

/** Every check on a draft. Warnings block until their keys are confirmed; notes never block. */
export const checkPrescription = ({
  patient,
  today,
  items,
  runningCourses,
  findMedicine,
  knowledge,
}: SafetyCheck): SafetyResult => {
  const body = {ageYears: ageInYears(patient.dob, today), weightKg: patient.weightKg};
  const read = (item: CheckedItem) =>
    readExposure(item, findMedicine(item.medicineId), body, knowledge);
  // An item copied from a sent one may have been edited since its directions were read.
  const draft = items.map(item => read({...item, directions: undefined}));
  const running = runningCourses
    .map(course => ({
      ...read(course),
      daysLeft: course.endDate ? daysBetween(today, course.endDate) + 1 : Infinity,
      isNotSupplied: course.isNotSupplied,
    }))
    .filter(
      course => !(course.isNotSupplied && draft.some(item => standsInFor(item, course, knowledge))),
    );
  const continuing = running.filter(course => !draft.some(item => renews(item, course)));
  const taken = [...draft, ...continuing];
  const allergies = patient.allergies.map(text => resolveAllergy(text, knowledge));

  const findings = [
    ...draft.flatMap(item => checkAllergies(item, allergies, knowledge)),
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
      ...running.flatMap(course => (renews(item, course) ? noteReplacement(item, course) : [])),
      ...noteUnresolved(item),
    ]),
  ].filter(finding => finding !== undefined);

  return {
    warnings: findings.filter(({severity}) => severity === 'block').map(describe),
    notes: findings
      .filter(({severity}) => severity === 'note')
      .map(describe)
      .flatMap(({medicineIds, ...note}) => medicineIds.map(medicineId => ({...note, medicineId}))),
  };
};

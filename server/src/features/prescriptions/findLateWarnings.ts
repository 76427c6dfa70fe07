import {listOwed} from '../../../../contract/rules/prescribing/supply';
import {checkPrescription} from '../../../../contract/rules/safety/checkPrescription';
import {isSameMedicine, listUndispensed} from '../../../../contract/rules/safety/checkUndispensed';
import type {FindMedicine} from '../../../../contract/rules/safety/contents';
import {wordFinding} from '../../../../contract/rules/safety/findings';
import {listRunningCourses} from '../../../../contract/rules/safety/runningCourses';
import type {Warning} from '../../../../contract/schemas/prescriptions';
import {safetyKnowledge as knowledge} from '../medicines/catalogue';
import {type PatientFacts, toCheckedPatient} from './patientFacts';
import type {SentPrescriptionRow as Row} from './tables';

type Chart = {
  facts: PatientFacts;
  today: string;
  /** The patient's prescriptions that may be running or owed, oldest first. */
  rows: Row[];
  findMedicine: FindMedicine;
};

const owedItems = (row: Row) =>
  row.items.filter(item => row.pharmacyId && listOwed(row).includes(item.medicineId));

const coursesOf = (rows: Row[], today: string) =>
  listRunningCourses(
    rows.map(({signed, items}) => ({date: signed.date, items})),
    today,
  );

/** The items that the patient is still taking, or has yet to be given. */
export const listLiveItems = (row: Row, today: string) => {
  const live = [...owedItems(row), ...coursesOf([row], today)];
  return row.items.filter(item => live.some(({medicineId}) => medicineId === item.medicineId));
};

const findPrescribedAgain = (row: Row, later: Row, findMedicine: FindMedicine) =>
  owedItems(row).flatMap((item): Warning[] => {
    const again = later.items.find(other => isSameMedicine(item, other, {findMedicine, knowledge}));
    if (!again) {
      return [];
    }
    const rule = 'prescribedAgain';
    const values = {medicine: item.name, other: again.name};
    const message = wordFinding(rule, values, 'en');
    const key = `duplicate:${later.id}:${item.medicineId}`;
    return [{key, kind: 'duplicate', rule, values, message, medicineIds: [item.medicineId]}];
  });

/** What would block a sent prescription now, apart from what a doctor has confirmed. */
export const findLateWarnings = (row: Row, {facts, today, rows, findMedicine}: Chart) => {
  const earlier = rows.slice(0, rows.indexOf(row));
  const later = rows.slice(rows.indexOf(row) + 1);
  // A clash between two prescriptions goes on the later, and on the earlier if that can be held back.
  const others = listUndispensed([row]).length > 0 ? [...earlier, ...later] : earlier;
  const {warnings} = checkPrescription({
    // A weight that was recent at signing stays good for the course.
    patient: toCheckedPatient(facts, row.signed.date),
    today,
    items: listLiveItems(row, today),
    runningCourses: coursesOf(others, today),
    undispensed: listUndispensed(earlier),
    findMedicine,
    knowledge,
  });
  const isConfirmed = ({key, values}: Warning) =>
    (values.other ? rows : [row]).some(({confirmedWarnings}) =>
      confirmedWarnings.some(confirmed => confirmed.key === key),
    );
  return [
    ...warnings.filter(warning => !isConfirmed(warning)),
    ...later.flatMap(other => findPrescribedAgain(row, other, findMedicine)),
  ];
};

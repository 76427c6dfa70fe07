import {daysBetween} from '../../../../contract/rules/calendar';
import type {CurrentMedicine} from '../../../../contract/rules/chart/currentMedicines';
import {listToDispense} from '../../../../contract/rules/prescribing/givenHere';
import {listOwed} from '../../../../contract/rules/prescribing/supply';
import {checkPrescription} from '../../../../contract/rules/safety/checkPrescription';
import {isSameMedicine, listUndispensed} from '../../../../contract/rules/safety/checkUndispensed';
import type {FindMedicine} from '../../../../contract/rules/safety/contents';
import {wordFinding} from '../../../../contract/rules/safety/findings';
import type {Warning} from '../../../../contract/schemas/prescriptions';
import type {CheckedChart} from '../chart/chartColumns';
import {safetyKnowledge as knowledge} from '../medicines/catalogue';
import {type PatientFacts, toCheckedPatient} from './patientFacts';
import type {SentPrescriptionRow} from './tables';

type Row = SentPrescriptionRow & Pick<CheckedChart, 'diagnosis'> & {date: string};

type Inputs = {
  facts: PatientFacts & CheckedChart;
  today: string;
  /** The patient's prescriptions that may be taken or owed, oldest first. */
  rows: Row[];
  current: CurrentMedicine[];
  findMedicine: FindMedicine;
};

/** What has since overtaken an item that the pharmacy has yet to hand over, with each one's kind. */
export const LATER_DECISIONS = {
  prescribedAgain: 'duplicate',
  handedOverAlready: 'duplicate',
  stoppedSince: 'stopped',
} as const;

const owedItems = (row: Row) =>
  listToDispense(row.items).filter(
    item => row.pharmacyId && listOwed(row).includes(item.medicineId),
  );

const findStop = (row: Row, medicineId: string, {facts}: Inputs) =>
  facts.medicineHistory.stops.findLast(
    stop => stop.medicineId === medicineId && stop.at >= (row.sentAt ?? ''),
  );

/** The medicines that the patient is still taking, or has yet to be given. */
const listLiveIds = (row: Row, {current}: Inputs) =>
  [...owedItems(row), ...current.filter(each => each.prescriptionId === row.id)].map(
    item => item.medicineId,
  );

/** Adds those that were renewed early. The patient still has some, which matters for an allergy. */
export const listCheckedItems = (row: Row, inputs: Inputs) =>
  row.items.filter(
    ({medicineId, days}) =>
      listLiveIds(row, inputs).includes(medicineId) ||
      (daysBetween(row.signed.date, inputs.today) < days && !findStop(row, medicineId, inputs)),
  );

const findLaterDecisions = (row: Row, later: Row[], inputs: Inputs) =>
  owedItems(row).flatMap(item => {
    const {medicineId, name: medicine} = item;
    const stop = findStop(row, medicineId, inputs);
    const warn = (rule: keyof typeof LATER_DECISIONS, id: string, more = {}): Warning => {
      const kind = LATER_DECISIONS[rule];
      const values = {medicine, ...more};
      const message = wordFinding(rule, values, 'en');
      const key = `${kind}:${id}:${medicineId}`;
      return {key, kind, rule, values, message, medicineIds: [medicineId]};
    };
    const others = inputs.rows.filter(each => later.includes(each) || each.status === 'cancelled');
    return [
      ...others.flatMap(({id, items, status}) => {
        const again = items.find(other => isSameMedicine(item, other, {...inputs, knowledge}));
        const rule = status === 'cancelled' ? 'handedOverAlready' : 'prescribedAgain';
        return again ? warn(rule, id, {other: again.name}) : [];
      }),
      ...(stop ? [warn('stoppedSince', stop.id)] : []),
    ];
  });

/** What would block a sent prescription now, apart from what a doctor has confirmed or answered. */
export const findLateWarnings = (row: Row, inputs: Inputs) => {
  const {facts, today, rows, current, findMedicine} = inputs;
  const earlier = rows.slice(0, rows.indexOf(row));
  const later = rows.slice(rows.indexOf(row) + 1);
  // A clash between two prescriptions goes on the later, and on the earlier if that can be held back.
  const leftOut = listUndispensed([row]).length > 0 ? [row] : [row, ...later];
  const keysOf = ({settledKeys, confirmedWarnings}: Row) => [
    ...settledKeys,
    ...confirmedWarnings.map(({key}) => key),
  ];
  const {warnings} = checkPrescription({
    // A weight that was recent at signing stays good for the course.
    patient: toCheckedPatient(facts, row.signed.date),
    today,
    items: listCheckedItems(row, inputs),
    runningCourses: current.filter(each => !leftOut.some(({id}) => id === each.prescriptionId)),
    chart: {...facts, diagnosis: row.diagnosis},
    confirmedBefore: rows.flatMap(keysOf),
    undispensed: listUndispensed(earlier),
    findMedicine,
    knowledge,
  });
  const liveIds = listLiveIds(row, inputs);
  return [
    ...warnings
      .filter(({key}) => !keysOf(row).includes(key))
      .filter(
        ({kind, medicineIds}) =>
          kind === 'allergy' || medicineIds.every(id => liveIds.includes(id)),
      ),
    ...findLaterDecisions(row, later, inputs),
  ];
};

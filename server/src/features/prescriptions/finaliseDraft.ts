import {listCurrentMedicines} from '../../../../contract/rules/chart/currentMedicines';
import {listSuperseded} from '../../../../contract/rules/chart/listSuperseded';
import {toPrintedItem} from '../../../../contract/rules/directions/toPrintedItem';
import {listToDispense} from '../../../../contract/rules/prescribing/givenHere';
import {checkPrescription} from '../../../../contract/rules/safety/checkPrescription';
import {listUndispensed} from '../../../../contract/rules/safety/checkUndispensed';
import {listConfirmedKeys} from '../../../../contract/rules/safety/confirmedBefore';
import type {FindMedicine} from '../../../../contract/rules/safety/contents';
import type {StoredMedicineHistory} from '../../../../contract/schemas/chart';
import {signedDetailsSchema} from '../../../../contract/schemas/prescriptions';
import type {Call} from '../../shared/http/call';
import {type MedicineList, toMedicineList} from '../chart/medicineLists';
import {safetyKnowledge as knowledge} from '../medicines/catalogue';
import {toCheckedPatient, toStatedPatient} from './patientFacts';
import type {PrescribingRecord} from './readPrescribingRecord';
import type {PrescriptionRow} from './tables';

type CheckInputs = {
  record: PrescribingRecord;
  /** Without the items that the draft replaces. */
  history: StoredMedicineHistory;
  findMedicine: FindMedicine;
  confirmedKeys: string[];
  replaces?: string[];
};

/** Signs and sends the draft. If a warning is unconfirmed, it stays a draft, with its warnings. */
export const finaliseDraft = (
  {actor, at, today}: Call<'doctor'>,
  draft: PrescriptionRow,
  {record, history, findMedicine, confirmedKeys, replaces}: CheckInputs,
): PrescriptionRow & {list?: MedicineList} => {
  const context = {today, findMedicine, knowledge};
  const {warnings, settledKeys} = checkPrescription({
    ...context,
    patient: toCheckedPatient(record, today),
    items: draft.items,
    runningCourses: listCurrentMedicines(history, context),
    chart: record,
    confirmedBefore: listConfirmedKeys(history, actor.memberId, today),
    undispensed: listUndispensed(history.prescriptions),
  });
  const confirmed = new Set(confirmedKeys);
  if (!warnings.every(warning => confirmed.has(warning.key))) {
    return {...draft, heldWarnings: warnings};
  }
  const pharmacyId = listToDispense(draft.items).length > 0 ? draft.pharmacyId : null;
  const signed = signedDetailsSchema.parse({
    date: today,
    patient: toStatedPatient(record, today),
    prescriber: {...actor, name: actor.displayName},
    clinic: actor.clinic,
    pharmacyName: pharmacyId && (record.centre?.name ?? null),
    // With the replaced items, since the patient may hold their sheet.
    superseded: listSuperseded(
      {...draft, confirmedWarnings: warnings, replaces},
      record.medicineHistory,
      context,
    ),
  });
  const items = draft.items.map(item => toPrintedItem(item, findMedicine(item.medicineId)));
  const sent = {...draft, pharmacyId, items, status: 'sent', confirmedWarnings: warnings} as const;
  const prescriptions = [...history.prescriptions, {...sent, date: today, at}];
  const list = toMedicineList({...history, prescriptions}, context);
  return {...sent, sentAt: at, signed, settledKeys, list};
};

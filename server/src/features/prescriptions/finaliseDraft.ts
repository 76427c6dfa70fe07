import {toPrintedItem} from '../../../../contract/rules/directions/toPrintedItem';
import {checkPrescription} from '../../../../contract/rules/safety/checkPrescription';
import {listUndispensed} from '../../../../contract/rules/safety/checkUndispensed';
import type {FindMedicine} from '../../../../contract/rules/safety/contents';
import {listRunningCourses} from '../../../../contract/rules/safety/runningCourses';
import {signedDetailsSchema} from '../../../../contract/schemas/prescriptions';
import type {Call} from '../../shared/http/call';
import {safetyKnowledge} from '../medicines/catalogue';
import {toCheckedPatient, toStatedPatient} from './patientFacts';
import type {EarlierPrescription, PrescribingRecord} from './readPrescribingRecord';
import type {PrescriptionRow} from './tables';

type CheckInputs = {
  record: PrescribingRecord;
  /** Without the items that the draft replaces. */
  earlier: EarlierPrescription[];
  findMedicine: FindMedicine;
  confirmedKeys: string[];
};

/** Signs and sends the draft. If a warning is unconfirmed, it stays a draft, with its warnings. */
export const finaliseDraft = (
  {actor, at, today}: Call<'doctor'>,
  draft: PrescriptionRow,
  {record, earlier, findMedicine, confirmedKeys}: CheckInputs,
): PrescriptionRow => {
  const {warnings} = checkPrescription({
    patient: toCheckedPatient(record, today),
    today,
    items: draft.items,
    runningCourses: listRunningCourses(earlier, today),
    undispensed: listUndispensed(earlier),
    findMedicine,
    knowledge: safetyKnowledge,
  });
  const confirmed = new Set(confirmedKeys);
  if (!warnings.every(warning => confirmed.has(warning.key))) {
    return {...draft, heldWarnings: warnings};
  }
  const signed = signedDetailsSchema.parse({
    date: today,
    patient: toStatedPatient(record, today),
    prescriber: {...actor, name: actor.displayName},
    clinic: actor.clinic,
    pharmacyName: record.centre?.name ?? null,
  });
  const items = draft.items.map(item => toPrintedItem(item, findMedicine(item.medicineId)));
  return {...draft, items, status: 'sent', sentAt: at, signed, confirmedWarnings: warnings};
};

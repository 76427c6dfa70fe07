import {toPrintedItem} from '../../../../contract/rules/directions/toPrintedItem';
import {ADULT_YEARS, ageInMonths} from '../../../../contract/rules/patients/age';
import {recentWeight} from '../../../../contract/rules/patients/recentWeight';
import {checkPrescription} from '../../../../contract/rules/safety/checkPrescription';
import type {FindMedicine} from '../../../../contract/rules/safety/contents';
import type {RunningCourse} from '../../../../contract/rules/safety/runningCourses';
import {signedDetailsSchema} from '../../../../contract/schemas/prescriptions';
import type {Call} from '../../shared/http/call';
import {safetyKnowledge} from '../medicines/catalogue';
import type {PrescribingRecord} from './readPrescribingRecord';
import type {PrescriptionRow} from './tables';

type CheckInputs = {
  record: PrescribingRecord;
  today: string;
  runningCourses: RunningCourse[];
  findMedicine: FindMedicine;
  confirmedKeys: string[];
};

/** Signs and sends the draft. If a warning is unconfirmed, it stays a draft, with its warnings. */
export const finaliseDraft = (
  {actor, at}: Call<'doctor'>,
  draft: PrescriptionRow,
  {record, confirmedKeys, ...inputs}: CheckInputs,
): PrescriptionRow => {
  const {today, findMedicine} = inputs;
  const weightKg = recentWeight(record.dob, today, record.weighing);
  const {warnings} = checkPrescription({
    ...inputs,
    patient: {...record, weightKg},
    items: draft.items,
    knowledge: safetyKnowledge,
  });
  const confirmed = new Set(confirmedKeys);
  if (!warnings.every(warning => confirmed.has(warning.key))) {
    return {...draft, heldWarnings: warnings};
  }
  const isChild = ageInMonths(record.dob, today) < 12 * ADULT_YEARS;
  const signed = signedDetailsSchema.parse({
    date: today,
    patient: isChild && weightKg ? {...record, weightKg} : record,
    prescriber: {...actor, name: actor.displayName},
    clinic: actor.clinic,
    pharmacyName: record.centre?.name ?? null,
  });
  const items = draft.items.map(item => toPrintedItem(item, findMedicine(item.medicineId)));
  return {...draft, items, status: 'sent', sentAt: at, signed, confirmedWarnings: warnings};
};

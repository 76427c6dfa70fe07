import {and, eq, inArray, or, sql} from 'drizzle-orm';

import {daysBetween} from '../../../../contract/rules/calendar';
import {listCurrentMedicines} from '../../../../contract/rules/chart/currentMedicines';
import {listMedicineIds} from '../../../../contract/rules/chart/medicineHistory';
import {listOwed, warningsAbout} from '../../../../contract/rules/prescribing/supply';
import {MAX_COURSE_DAYS, type Warning} from '../../../../contract/schemas/prescriptions';
import {clinicScope} from '../../shared/access/accessScope';
import type {TeamCall} from '../../shared/http/call';
import {clinicDay} from '../../shared/time/clinicTime';
import type {Work} from '../../shared/work/work';
import {doctorAudiences} from '../accounts/members/doctorAudiences';
import {type CheckedChart, checkedChartColumns} from '../chart/chartColumns';
import {readOfPatient} from '../chart/readOfPatient';
import {clinics} from '../clinics/tables';
import {safetyKnowledge as knowledge} from '../medicines/catalogue';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {lockFacts} from '../patients/lockFacts';
import type {PatientRow} from '../patients/tables';
import {visits} from '../visits/tables';
import {announcePrescription, pharmacyAudiences} from './announcePrescription';
import {findLateWarnings, LATER_DECISIONS, listCheckedItems} from './findLateWarnings';
import {type FoundPrescription, isFinalised, selectPrescriptions} from './findPrescription';
import {type CurrentFacts, factColumns} from './patientFacts';
import {isOwed, mayBeTaken, prescriptions, type SentPrescriptionRow, wasSent} from './tables';

/** A result that raises the same warning as one up to this many days before is not news. */
const REPEAT_DAYS = 7;

const readWholeChart = readOfPatient<CurrentFacts & CheckedChart>(
  at => sql`${factColumns}, ${checkedChartColumns(at)},
    (select timezone from ${clinics} where id = patient.clinic_id) as timezone`,
);

const isRunningOn = (today: string) => sql`(
  sent_at > ${today}::date - ${MAX_COURSE_DAYS + 1}::int
  and jsonb_path_exists(items, '$[*] ? (@.days > $age)',
    jsonb_build_object('age', ${today}::date - (signed ->> 'date')::date)))`;

const listTakenItems = ({items, status, uncheckedHandovers}: SentPrescriptionRow) =>
  items.filter(
    ({medicineId}) =>
      status !== 'cancelled' || warningsAbout(uncheckedHandovers, [medicineId]).length > 0,
  );

/** The same hazard on a newer fact, such as a second high blood pressure. */
const isRepeatOf = (earlier: Warning, {kind, medicineIds, values}: Warning) =>
  values.date !== undefined &&
  earlier.values.date !== undefined &&
  [kind, values.reason, ...medicineIds].join() ===
    [earlier.kind, earlier.values.reason, ...earlier.medicineIds].join() &&
  (kind !== 'result' || daysBetween(earlier.values.date, values.date) <= REPEAT_DAYS);

const storeLateWarnings = async (work: Work, row: FoundPrescription, warnings: Warning[]) => {
  const known = new Map(row.lateWarnings.map(warning => [warning.key, warning]));
  const raised = warnings.filter(({key}) => !known.has(key));
  if (raised.length === 0 && warnings.length === row.lateWarnings.length) {
    // The pharmacy's screen shows the patient's facts, whether or not they raise a warning.
    pharmacyAudiences(row).forEach(pharmacy => work.emit('prescription.changed', row.id, pharmacy));
    return;
  }
  await clinicScope(work, row.clinicId).update(prescriptions, row.id, {
    lateWarnings: warnings.map(each => known.get(each.key) ?? {...each, isAcknowledged: false}),
  });
  announcePrescription(work, row);
  raised.forEach(({message}) => work.audit('prescription.warningRaised', row, message));

  const news = raised.filter(each => !row.lateWarnings.some(earlier => isRepeatOf(earlier, each)));
  const isNewsToDoctor = news.some(({rule}) => !(rule in LATER_DECISIONS));
  work.notify('allergyAfterSending', row, [
    ...(isNewsToDoctor ? await doctorAudiences(work, row) : []),
    ...(warningsAbout(news, listOwed(row)).length > 0 ? pharmacyAudiences(row) : []),
  ]);
};

/**
 * Runs the safety checks again on whatever a patient is taking or has yet to be given. A new warning
 * alerts the prescriber, and the pharmacy if it still has the medicine. One that no longer holds goes.
 */
export const recheckPrescriptions = async (
  work: Work,
  patient: Pick<PatientRow, 'id' | 'clinicId'>,
) => {
  const scope = clinicScope(work, patient.clinicId);
  await lockFacts(scope, patient.id);
  const facts = await readWholeChart({scope, at: work.at}, patient.id);
  const {today} = clinicDay(facts.timezone, work.now);
  if (facts.medicineHistory.prescriptions.length === 0) {
    return;
  }
  const findMedicine = await lookUpMedicines(scope, listMedicineIds(facts.medicineHistory));
  const current = listCurrentMedicines(facts.medicineHistory, {today, findMedicine, knowledge});
  const takenIds = current.flatMap(each => each.prescriptionId ?? []);
  const found = await selectPrescriptions(
    scope,
    eq(prescriptions.patientId, patient.id),
    mayBeTaken,
    or(isOwed, isRunningOn(today), inArray(prescriptions.id, takenIds), sql`late_warnings <> '[]'`),
  )
    .orderBy(prescriptions.sentAt, prescriptions.id)
    .for('update');
  const visitIds = found.map(row => row.visitId);
  const diagnoses = await scope.select(visits, inArray(visits.id, visitIds), {
    id: visits.id,
    text: visits.diagnosis,
    date: visits.date,
  });
  const rows = found.filter(wasSent).map(row => ({
    ...row,
    date: row.signed.date,
    items: listTakenItems(row),
    diagnosis: diagnoses.find(({id}) => id === row.visitId),
  }));
  const inputs = {facts, today, rows, current, findMedicine};
  for (const row of rows) {
    // On a finished course, only what the pharmacy acknowledged stays, as a record of that.
    const warnings =
      listCheckedItems(row, inputs).length > 0
        ? findLateWarnings(row, inputs)
        : row.lateWarnings.filter(({isAcknowledged}) => isAcknowledged);
    await storeLateWarnings(work, row, warnings);
  }
};

/** A diagnosis counts for its own visit's prescriptions, also if it is written after them. */
export const recheckVisit = async (call: TeamCall, visit: typeof visits.$inferSelect) => {
  if (
    await call.scope.count(prescriptions, and(eq(prescriptions.visitId, visit.id), isFinalised))
  ) {
    await recheckPrescriptions(call, {id: visit.patientId, clinicId: visit.clinicId});
  }
};

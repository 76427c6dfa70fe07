import {eq, ne, or, sql} from 'drizzle-orm';

import {listOwed, warningsAbout} from '../../../../contract/rules/prescribing/supply';
import type {Warning} from '../../../../contract/schemas/prescriptions';
import {type AccessScope, clinicScope} from '../../shared/access/accessScope';
import {clinicDay} from '../../shared/time/clinicTime';
import type {Work} from '../../shared/work/work';
import {doctorAudiences} from '../accounts/members/doctorAudiences';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {type PatientRow, patients} from '../patients/tables';
import {announcePrescription, pharmacyAudiences} from './announcePrescription';
import {findLateWarnings, listLiveItems} from './findLateWarnings';
import {type FoundPrescription, selectPrescriptions} from './findPrescription';
import {readFacts} from './patientFacts';
import {isOwed, isRecent} from './readPrescribingRecord';
import {prescriptions, wasSent} from './tables';

/** Takes turns with Finalise, which reads the record again if the row was written while it waited. */
export const lockFacts = (scope: AccessScope, patientId: string) =>
  scope.update(patients, patientId, {revision: sql`revision`});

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

  // The doctor who prescribed a medicine again knows that already.
  const isNewsToDoctor = raised.some(({rule}) => rule !== 'prescribedAgain');
  work.notify('allergyAfterSending', row, [
    ...(isNewsToDoctor ? await doctorAudiences(work, row) : []),
    ...(warningsAbout(raised, listOwed(row)).length > 0 ? pharmacyAudiences(row) : []),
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
  const found = await selectPrescriptions(
    scope,
    eq(prescriptions.patientId, patient.id),
    ne(prescriptions.status, 'cancelled'),
    or(isOwed, isRecent(work.at)),
  )
    .orderBy(prescriptions.sentAt, prescriptions.id)
    .for('update');
  const rows = found.filter(wasSent);
  if (rows.length === 0) {
    return;
  }
  const facts = await readFacts(scope, patient.id);
  const {today} = clinicDay(facts.timezone, work.now);
  const medicineIds = rows.flatMap(row => row.items.map(item => item.medicineId));
  const chart = {facts, today, rows, findMedicine: await lookUpMedicines(scope, medicineIds)};
  for (const row of rows.filter(each => listLiveItems(each, today).length > 0)) {
    await storeLateWarnings(work, row, findLateWarnings(row, chart));
  }
};

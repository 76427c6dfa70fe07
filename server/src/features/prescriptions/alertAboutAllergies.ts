import {and, eq, or} from 'drizzle-orm';

import {itemsMatchingAllergies} from '../../../../contract/rules/safety/matchAllergy';
import {listRunningCourses} from '../../../../contract/rules/safety/runningCourses';
import type {TeamRole} from '../../shared/access/actor';
import {preparedInReach} from '../../shared/access/reach';
import {given} from '../../shared/database/prepared';
import {toMember} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/route';
import {clinicDay} from '../../shared/time/clinicTime';
import {notifyAbout} from '../../shared/work/notifyAbout';
import {safetyKnowledge} from '../medicines/catalogue';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {announcePrescription, itsPharmacy} from './announcePrescription';
import {auditPrescription} from './presentPrescription';
import {isRecent} from './readPrescribingRecord';
import {prescriptions} from './tables';

const selectLive = preparedInReach((db, inReach) =>
  db
    .select()
    .from(prescriptions)
    .where(
      and(
        eq(prescriptions.patientId, given('patientId')),
        inReach(prescriptions),
        or(eq(prescriptions.status, 'sent'), and(eq(prescriptions.status, 'dispensed'), isRecent)),
      ),
    )
    .for('update'),
);

/**
 * Tells the prescriber about matching courses that still run, and the pharmacy about matching
 * ones that it has yet to dispense. Call it after the patient's row has been updated.
 */
export const alertAboutAllergies = async (
  call: Call<TeamRole>,
  patientId: string,
  addedAllergies: readonly string[],
) => {
  if (addedAllergies.length === 0) {
    return;
  }
  const {db, actor, at} = call;
  const {today} = clinicDay(actor.clinic.timezone, call.now);
  const rows = await selectLive(call, {patientId, at});
  const medicineIds = rows.flatMap(row => row.items.map(item => item.medicineId));
  const findMedicine = await lookUpMedicines(db, actor.clinicId, medicineIds);

  for (const row of rows) {
    const pharmacy = row.status === 'sent' ? itsPharmacy(row) : [];
    const matches = addedAllergies.flatMap(allergy =>
      itemsMatchingAllergies(row.items, [allergy], findMedicine, safetyKnowledge).map(
        ({medicineId}) => ({medicineId, allergy}),
      ),
    );
    const isRunning = listRunningCourses(
      [{date: row.signed?.date ?? today, items: row.items}],
      today,
    ).some(course => matches.some(match => match.medicineId === course.medicineId));
    const told = [...(isRunning ? [toMember(row.doctorId)] : []), ...pharmacy];
    if (matches.length > 0 && told.length > 0) {
      const earlier = row.lateAllergies.filter(({allergy}) => !addedAllergies.includes(allergy));
      await db
        .update(prescriptions)
        .set({lateAllergies: [...earlier, ...matches]})
        .where(eq(prescriptions.id, row.id));
      auditPrescription(call, 'allergyFlagged', row);
      notifyAbout(call, row, 'allergyAfterSending', told);
      announcePrescription(call, row);
    } else if (pharmacy.length > 0) {
      // The pharmacy's screen lists the patient's allergies, matching or not.
      call.emit('prescription.changed', row.id, ...pharmacy);
    }
  }
};

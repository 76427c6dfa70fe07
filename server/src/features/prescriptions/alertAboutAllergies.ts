import {and, eq, or} from 'drizzle-orm';

import {itemsMatchingAllergies} from '../../../../contract/rules/safety/matchAllergy';
import {listRunningCourses} from '../../../../contract/rules/safety/runningCourses';
import {toMember} from '../../shared/events/audiences';
import type {TeamCall} from '../../shared/http/call';
import {safetyKnowledge} from '../medicines/catalogue';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {announcePrescription, pharmacyAudiences} from './announcePrescription';
import {isRecent} from './readPrescribingRecord';
import {prescriptions} from './tables';

const isLive = (at: string) =>
  or(eq(prescriptions.status, 'sent'), and(eq(prescriptions.status, 'dispensed'), isRecent(at)));

/**
 * Tells the prescriber about matching courses that still run, and the pharmacy about matching
 * ones that it has yet to dispense.
 */
export const alertAboutAllergies = async (
  call: TeamCall,
  {patientId, allergies}: {patientId: string; allergies: string[]},
) => {
  if (allergies.length === 0) {
    return;
  }
  const {scope, at, today} = call;
  const rows = await scope
    .select(prescriptions, and(eq(prescriptions.patientId, patientId), isLive(at)))
    .for('update');
  const medicineIds = rows.flatMap(row => row.items.map(item => item.medicineId));
  const findMedicine = await lookUpMedicines(scope, medicineIds);

  for (const row of rows) {
    const pharmacy = row.status === 'sent' ? pharmacyAudiences(row) : [];
    const matches = allergies.flatMap(allergy =>
      itemsMatchingAllergies(row.items, [allergy], findMedicine, safetyKnowledge).map(
        ({medicineId}) => ({medicineId, allergy}),
      ),
    );
    const isRunning = listRunningCourses(
      [{date: row.signed?.date ?? today, items: row.items}],
      today,
    ).some(course => matches.some(match => match.medicineId === course.medicineId));
    const audiences = [...(isRunning ? [toMember(row.doctorId)] : []), ...pharmacy];
    if (matches.length > 0 && audiences.length > 0) {
      const earlier = row.lateAllergies.filter(({allergy}) => !allergies.includes(allergy));
      await scope.update(prescriptions, row.id, {lateAllergies: [...earlier, ...matches]});
      call.audit('prescription.allergyFlagged', row);
      call.notify('allergyAfterSending', row, audiences);
      announcePrescription(call, row);
    } else if (pharmacy.length > 0) {
      // The pharmacy's screen lists the patient's allergies, matching or not.
      call.emit('prescription.changed', row.id, ...pharmacy);
    }
  }
};

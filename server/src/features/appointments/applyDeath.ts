import {and, eq, gte, ne} from 'drizzle-orm';

import {overlap} from '../../../../contract/rules/hours/slots';
import {clinicScope} from '../../shared/access/accessScope';
import {reversibly} from '../../shared/records/reversibleChanges';
import type {Work} from '../../shared/work/work';
import {readClinic} from '../accounts/readClinic';
import type {PatientRow} from '../patients/tables';
import {announceAppointment, announceToPatient} from './announceAppointment';
import {type AppointmentRow, appointments, CANCELLED} from './tables';

/**
 * A death frees the patient's slots, and the family gets no message. Its undo gives back those that
 * are still free, and tells the patient of any that has gone to someone else.
 */
export const applyDeathToAppointments = async (work: Work, {id, clinicId, diedOn}: PatientRow) => {
  const scope = clinicScope(work, clinicId);
  const clinic = await readClinic(work, clinicId);
  const {patientId, doctorId, date, status} = appointments;
  const rows = await scope.select(appointments, and(eq(patientId, id), gte(date, clinic.today)));
  const byDeath = reversibly(scope, appointments, 'death');
  if (diedOn) {
    for (const row of rows.filter(each => each.status === 'booked')) {
      await byDeath.update(row, CANCELLED);
      announceAppointment(work, row, 'cancelled');
    }
    return;
  }

  const lost: AppointmentRow[] = [];
  const restored = await byDeath.revert(rows, async row => {
    const isOfDay = and(eq(doctorId, row.doctorId), eq(date, row.date), ne(status, 'cancelled'));
    const isTaken = (await scope.select(appointments, isOfDay)).some(other => overlap(other, row));
    if (isTaken) {
      lost.push(row);
    }
    return !isTaken;
  });
  restored.forEach(row => announceAppointment(work, row, 'restored'));
  for (const row of lost) {
    await announceToPatient(work, {clinicId, clinic}, row.id, 'cancelled');
  }
};

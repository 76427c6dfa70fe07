import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';

import type {BookAppointmentInput} from '../../../../contract/schemas/appointments';
import type {ClinicCall} from '../../shared/http/call';
import {accessDenied} from '../../shared/refusals/Refusal';
import {followUps} from '../followUps/tables';
import {findPatient} from '../patients/findPatient';
import {requireLiving} from '../patients/recordDeath';
import {announceToPatient} from './announceAppointment';
import {moveFollowUps} from './moveFollowUps';
import {requireClinicDoctor, selectAppointments} from './readAppointments';
import {checkSelfBooking} from './selfBooking';
import {appointments} from './tables';
import {refuseSlot, takeSlot} from './takeSlot';

export const bookAppointment = async (
  call: ClinicCall,
  {id = randomUUID(), followUpId, note, ...input}: BookAppointmentInput,
) => {
  const {scope, actor, at: datedAt, doneAt: createdAt} = call;
  const {id: patientId} = requireLiving(await findPatient(call, input.patientId));
  const wanted = {...input, id, patientId};
  await requireClinicDoctor(call, input.doctorId);
  if (followUpId) {
    // A due date is the doctor's advice, so a patient cannot move it.
    if (actor.role === 'patient') {
      throw accessDenied();
    }
    const isIt = and(eq(followUps.id, followUpId), eq(followUps.patientId, patientId));
    await scope.lock(followUps, isIt);
    await moveFollowUps(call, isIt, wanted);
  }
  await checkSelfBooking(call, wanted);

  // With `on conflict`, inserts that meet in the constraint wait in turn and never deadlock.
  const isBooked = await takeSlot(call, wanted, span =>
    scope
      .insert(appointments, {...span, id, patientId, note, datedAt, createdAt})
      .onConflictDoNothing(),
  );
  if (isBooked) {
    return announceToPatient(call, actor, id, 'booked');
  }
  const [repeated] = await selectAppointments(
    scope,
    eq(appointments.id, id),
    eq(appointments.patientId, patientId),
  );
  return repeated ?? Promise.reject(await refuseSlot(call, wanted));
};

import type {ChangeAppointmentInput} from '../../../../contract/schemas/appointments';
import {appointmentSchema} from '../../../../contract/schemas/appointments';
import type {ClinicCall} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {findPatient} from '../patients/findPatient';
import {requireLiving} from '../patients/recordDeath';
import {announceDay, announceToPatient} from './announceAppointment';
import {isTimedBy, lockFollowUps, moveFollowUps} from './moveFollowUps';
import {findAppointment, requireClinicDoctor} from './readAppointments';
import type {Place} from './readDiary';
import {checkSelfBooking} from './selfBooking';
import {type AppointmentRow, appointments, CANCELLED} from './tables';
import {refuseSlot, takeSlot} from './takeSlot';

export const cancelAppointment = async (call: ClinicCall, id: string) => {
  await call.scope.update(appointments, id, CANCELLED);
  return announceToPatient(call, call.actor, id, 'cancelled');
};

/** Null if the slot is not free. */
export const moveAppointment = async (call: ClinicCall, current: AppointmentRow, to: Place) => {
  const {id} = current;
  const anew = {status: 'booked', entryId: null, datedAt: call.at, isReminderOwed: true} as const;
  const isMoved = await takeSlot(call, {...to, id}, span =>
    call.scope.update(appointments, id, {...span, ...anew}),
  );
  if (!isMoved) {
    return null;
  }
  announceDay(call, current);
  return announceToPatient(call, call.actor, id, 'moved');
};

export const changeAppointment = async (
  call: ClinicCall,
  id: string,
  input: ChangeAppointmentInput,
) => {
  if (input.doctorId) {
    await requireClinicDoctor(call, input.doctorId);
  }
  if (input.date) {
    await checkSelfBooking(call, {id, date: input.date});
    await lockFollowUps(call, await call.scope.find(appointments, id));
  }
  await call.scope.lock(appointments, id);
  const current = await findAppointment(call, id);
  const {status = 'booked', doctorId, date, time} = {...current, status: undefined, ...input};
  const isSamePlace =
    doctorId === current.doctorId && date === current.date && time === current.time;
  if (isSamePlace && status === current.status) {
    return current;
  }
  if (current.status === 'arrived' || current.status === 'cancelled') {
    throw new Refusal(409, 'appointment_closed', {current: appointmentSchema.parse(current)});
  }
  if (status === 'cancelled') {
    return cancelAppointment(call, id);
  }

  requireLiving(await findPatient(call, current.patientId));
  const wanted = {id, doctorId, date, time};
  const moved = await moveAppointment(call, current, wanted);
  if (!moved) {
    throw await refuseSlot(call, wanted);
  }
  if (call.actor.role !== 'patient') {
    await moveFollowUps(call, isTimedBy(current), moved);
  }
  return moved;
};

import {and, eq} from 'drizzle-orm';

import type {TeamCall} from '../../shared/http/call';
import type {FollowUpChange} from '../followUps/hooks';
import {followUps} from '../followUps/tables';
import {cancelAppointment, moveAppointment} from './changeAppointment';
import {isTimedBy} from './moveFollowUps';
import {appointments} from './tables';

/** A follow-up that moves keeps its time if that is free. Otherwise, or if it ends, the slot is given up. */
export const applyFollowUpChange = async (call: TeamCall, {before, after}: FollowUpChange) => {
  const {patientId, doctorId, date, time, status} = appointments;
  const [appointment] = await call.scope
    .select(
      appointments,
      and(
        eq(patientId, before.patientId),
        eq(doctorId, before.doctorId),
        eq(date, before.dueDate),
        eq(status, 'booked'),
      ),
    )
    .orderBy(time)
    .for('no key update');
  // One that is completed on its day may have a second visit booked for later that day.
  const isOver =
    before.dueDate < call.today || (after.status === 'completed' && before.dueDate === call.today);
  if (!appointment || isOver || (await call.scope.count(followUps, isTimedBy(appointment))) > 0) {
    return;
  }
  const wanted = {...appointment, doctorId: after.doctorId, date: after.dueDate};
  if (after.status !== 'rescheduled' || !(await moveAppointment(call, appointment, wanted))) {
    await cancelAppointment(call, appointment.id);
  }
};

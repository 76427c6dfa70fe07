import {and, eq, ne, or, type SQL} from 'drizzle-orm';

import {lockPatientOf} from '../../shared/access/accessScope';
import type {ClinicCall} from '../../shared/http/call';
import {announceFollowUp} from '../followUps/announceFollowUp';
import {followUps, IS_ACTIVE} from '../followUps/tables';
import type {AppointmentRow} from './tables';

type Day = Pick<AppointmentRow, 'patientId' | 'doctorId' | 'date'>;

/** The follow-ups to which an appointment gives its time. */
export const isTimedBy = ({patientId, doctorId, date}: Day) =>
  and(
    IS_ACTIVE,
    eq(followUps.patientId, patientId),
    eq(followUps.doctorId, doctorId),
    eq(followUps.dueDate, date),
  );

/** Call it before locking the appointment, since a follow-up that moves locks the two in that order. */
export const lockFollowUps = ({scope}: ClinicCall, day: Day) =>
  scope.select(followUps, and(isTimedBy(day), lockPatientOf(followUps))).for('no key update');

/** Takes follow-ups along to an appointment. Its own notice tells the patient. */
export const moveFollowUps = async (call: ClinicCall, which: SQL | undefined, to: Day) => {
  const isElsewhere = or(ne(followUps.doctorId, to.doctorId), ne(followUps.dueDate, to.date));
  const moved = await call.scope
    .update(followUps, and(which, IS_ACTIVE, isElsewhere), {
      doctorId: to.doctorId,
      dueDate: to.date,
      status: 'rescheduled',
      datedAt: call.at,
      isReminderOwed: true,
    })
    .returning();
  moved.forEach(followUp => announceFollowUp(call, followUp));
};

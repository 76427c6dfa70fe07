import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';

import {isActiveFollowUp} from '../../../../contract/rules/followUps';
import {
  type ChangeFollowUpInput,
  type CreateFollowUpInput,
  type FollowUp,
  followUpForm,
} from '../../../../contract/schemas/followUps';
import type {TeamRole} from '../../shared/access/actor';
import {reach} from '../../shared/access/reach';
import {toPatient, toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/route';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {validate} from '../../shared/refusals/validate';
import {clinicDay} from '../../shared/time/clinicTime';
import {members} from '../accounts/tables';
import {findPatient} from '../patients/findPatient';
import {visits} from '../visits/tables';
import {holdFollowUp} from './readFollowUps';
import {followUps} from './tables';
import {tellPatient} from './tellPatient';

const NEWS = {
  scheduled: 'followUpSet',
  rescheduled: 'followUpMoved',
  cancelled: 'followUpCancelled',
} as const;

const requireTodayOrLater = ({actor, now}: Call<TeamRole>, dueDate: string) =>
  validate(followUpForm(clinicDay(actor.clinic.timezone, now).today), {dueDate});

const announce = async (call: Call<TeamRole>, followUp: FollowUp) => {
  const {id, patientId, status} = followUp;
  call.audit({action: `followUp.${status}`, entityId: id, patientId, detail: followUp.dueDate});
  call.emit('followup.changed', id, toTeam(call.actor.clinicId), toPatient(patientId));
  if (status !== 'completed') {
    const patient = await findPatient(call, patientId);
    await tellPatient(call, NEWS[status], {followUp, patient, clinicName: call.actor.clinic.name});
  }
  return followUp;
};

export const createFollowUp = async (
  call: Call<TeamRole>,
  {id = randomUUID(), ...input}: CreateFollowUpInput,
) => {
  const {db, actor, at} = call;
  const {id: patientId} = await findPatient(call, input.patientId);
  const isDoctor = and(
    eq(members.id, input.doctorId),
    eq(members.role, 'doctor'),
    reach(actor, members),
  );
  foundOrDenied(await db.select({id: members.id}).from(members).where(isDoctor));
  if (input.visitId) {
    const isOwnVisit = and(eq(visits.id, input.visitId), eq(visits.patientId, patientId));
    foundOrDenied(await db.select({id: visits.id}).from(visits).where(isOwnVisit));
  }
  requireTodayOrLater(call, input.dueDate);
  const {rowCount} = await db
    .insert(followUps)
    .values({...input, id, patientId, clinicId: actor.clinicId, datedAt: at, createdAt: at})
    .onConflictDoNothing();
  const followUp = await holdFollowUp(call, id);
  return rowCount ? announce(call, followUp) : followUp;
};

export const changeFollowUp = async (
  call: Call<TeamRole>,
  id: string,
  input: ChangeFollowUpInput,
) => {
  const current = await holdFollowUp(call, id);
  const {status, dueDate = current.dueDate} = input;
  const isMove = status === 'rescheduled';
  if (
    isMove ? isActiveFollowUp(current) && dueDate === current.dueDate : status === current.status
  ) {
    return current;
  }
  if (!isActiveFollowUp(current)) {
    throw new Refusal(409, 'follow_up_closed', {current});
  }
  if (isMove) {
    requireTodayOrLater(call, dueDate);
  }
  await call.db
    .update(followUps)
    .set({status, dueDate, datedAt: call.at, isReminderOwed: isMove})
    .where(eq(followUps.id, id));
  return announce(call, {...current, status, dueDate, smsFailed: false});
};

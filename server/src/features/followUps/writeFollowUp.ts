import {randomUUID} from 'node:crypto';
import {and, eq, sql} from 'drizzle-orm';

import {isActiveFollowUp} from '../../../../contract/rules/followUps';
import {
  type ChangeFollowUpInput,
  type CreateFollowUpInput,
  type FollowUp,
  followUpForm,
} from '../../../../contract/schemas/followUps';
import type {TeamRole} from '../../shared/access/actor';
import {preparedInReach} from '../../shared/access/reach';
import {given, prepared} from '../../shared/database/prepared';
import {toPatient, toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {validate} from '../../shared/refusals/validate';
import {clinicDay} from '../../shared/time/clinicTime';
import {members} from '../accounts/tables';
import {findPatient, type PatientRow} from '../patients/findPatient';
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

const announce = async (call: Call<TeamRole>, followUp: FollowUp, known?: PatientRow) => {
  const {id, patientId, status} = followUp;
  call.audit({action: `followUp.${status}`, entityId: id, patientId, detail: followUp.dueDate});
  call.emit('followup.changed', id, toTeam(call.actor.clinicId), toPatient(patientId));
  if (status !== 'completed') {
    const patient = known ?? (await findPatient(call, patientId));
    await tellPatient(call, NEWS[status], {followUp, patient, clinicName: call.actor.clinic.name});
  }
  return followUp;
};

const isOwnVisitIfAny = sql`(${given('visitId')}::uuid is null or exists (
  select from ${visits} visit
  where visit.id = ${given('visitId')} and visit.patient_id = ${given('patientId')}))`;

const selectDoctorForVisit = preparedInReach((db, inReach) =>
  db
    .select({id: members.id})
    .from(members)
    .where(
      and(
        eq(members.id, given('doctorId')),
        eq(members.role, 'doctor'),
        inReach(members),
        isOwnVisitIfAny,
      ),
    ),
);

const insertFollowUp = prepared(db =>
  db
    .insert(followUps)
    .values({
      id: given('id'),
      clinicId: given('clinicId'),
      patientId: given('patientId'),
      doctorId: given('doctorId'),
      visitId: given('visitId'),
      dueDate: given('dueDate'),
      note: given('note'),
      datedAt: given('at'),
      createdAt: given('at'),
    })
    .onConflictDoNothing(),
);

export const createFollowUp = async (
  call: Call<TeamRole>,
  {id = randomUUID(), visitId, ...input}: CreateFollowUpInput,
) => {
  const {db, actor, at} = call;
  const patient = await findPatient(call, input.patientId);
  const values = {...input, id, visitId, patientId: patient.id, clinicId: actor.clinicId, at};
  foundOrDenied(await selectDoctorForVisit(call, values));
  requireTodayOrLater(call, input.dueDate);
  const {rowCount} = await insertFollowUp(db, values);
  const followUp = await holdFollowUp(call, id);
  return rowCount ? announce(call, followUp, patient) : followUp;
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

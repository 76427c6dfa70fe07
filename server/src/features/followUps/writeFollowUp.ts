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
import {auditRecord} from '../../shared/audit/auditRecord';
import {toPatient, toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {accessDenied, Refusal} from '../../shared/refusals/Refusal';
import {validate} from '../../shared/refusals/validate';
import {clinicDay} from '../../shared/time/clinicTime';
import {requireDoctor} from '../accounts/members/requireDoctor';
import {findPatient} from '../patients/findPatient';
import type {PatientRow} from '../patients/tables';
import {visits} from '../visits/tables';
import {findFollowUp} from './readFollowUps';
import {followUps} from './tables';
import {notifyPatient} from './notifyPatient';

const NOTICE_KINDS = {
  scheduled: 'followUpSet',
  rescheduled: 'followUpMoved',
  cancelled: 'followUpCancelled',
} as const;

const requireTodayOrLater = ({actor, now}: Call<TeamRole>, dueDate: string) =>
  validate(followUpForm(clinicDay(actor.clinic.timezone, now).today), {dueDate});

const announce = async (call: Call<TeamRole>, followUp: FollowUp, known?: PatientRow) => {
  const {id, patientId, status} = followUp;
  auditRecord(call, `followUp.${status}`, followUp, followUp.dueDate);
  call.emit('followup.changed', id, toTeam(call.actor.clinicId), toPatient(patientId));
  if (status !== 'completed') {
    const patient = known ?? (await findPatient(call, patientId));
    await notifyPatient(call, NOTICE_KINDS[status], {
      followUp,
      patient,
      clinicName: call.actor.clinic.name,
    });
  }
  return followUp;
};

export const createFollowUp = async (
  call: Call<TeamRole>,
  {id = randomUUID(), visitId, ...input}: CreateFollowUpInput,
) => {
  const {scope, at} = call;
  const patient = await findPatient(call, input.patientId);
  await requireDoctor(scope, input.doctorId);
  if (
    visitId &&
    !(await scope.count(visits, and(eq(visits.id, visitId), eq(visits.patientId, patient.id))))
  ) {
    throw accessDenied();
  }
  requireTodayOrLater(call, input.dueDate);
  const {rowCount} = await scope
    .insert(followUps, {...input, id, visitId, patientId: patient.id, datedAt: at, createdAt: at})
    .onConflictDoNothing();
  const followUp = await findFollowUp(call, id);
  return rowCount ? announce(call, followUp, patient) : followUp;
};

export const changeFollowUp = async (
  call: Call<TeamRole>,
  id: string,
  input: ChangeFollowUpInput,
) => {
  await call.scope.lock(followUps, eq(followUps.id, id), {id: followUps.id});
  const current = await findFollowUp(call, id);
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
  await call.scope.update(followUps, eq(followUps.id, id), {
    status,
    dueDate,
    datedAt: call.at,
    isReminderOwed: isMove,
  });
  return announce(call, {...current, status, dueDate, smsFailed: false});
};

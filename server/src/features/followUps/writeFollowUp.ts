import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';

import {isActiveFollowUp} from '../../../../contract/rules/followUps';
import {
  type ChangeFollowUpInput,
  type CreateFollowUpInput,
  type FollowUp,
  followUpForm,
} from '../../../../contract/schemas/followUps';
import type {TeamCall} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {validate} from '../../shared/refusals/validate';
import {requireDoctor} from '../accounts/members/requireDoctor';
import {findPatient} from '../patients/findPatient';
import {requireLiving} from '../patients/recordDeath';
import type {PatientRow} from '../patients/tables';
import {visits} from '../visits/tables';
import {announceFollowUp} from './announceFollowUp';
import {notifyPatient} from './notifyPatient';
import {findFollowUp} from './readFollowUps';
import {type FollowUpRow, followUps} from './tables';

const NOTICE_KINDS = {
  scheduled: 'followUpSet',
  rescheduled: 'followUpMoved',
  cancelled: 'followUpCancelled',
} as const;

const announce = async (call: TeamCall, followUp: FollowUp & FollowUpRow, known?: PatientRow) => {
  const {patientId, status} = followUp;
  announceFollowUp(call, followUp);
  if (status !== 'completed') {
    const patient = known ?? (await findPatient(call, patientId));
    await notifyPatient(call, NOTICE_KINDS[status], {
      followUp,
      patient,
      clinic: call.actor.clinic,
    });
  }
  return followUp;
};

export const createFollowUp = async (
  call: TeamCall,
  {id = randomUUID(), visitId, ...input}: CreateFollowUpInput,
) => {
  const {scope, at, doneAt: createdAt} = call;
  const patient = requireLiving(await findPatient(call, input.patientId));
  await requireDoctor(scope, input.doctorId);
  if (visitId) {
    await scope.find(visits, and(eq(visits.id, visitId), eq(visits.patientId, patient.id)));
  }
  validate(followUpForm(call.today), {dueDate: input.dueDate});
  const {rowCount} = await scope
    .insert(followUps, {...input, id, visitId, patientId: patient.id, datedAt: at, createdAt})
    .onConflictDoNothing();
  const followUp = await findFollowUp(call, id);
  return rowCount ? announce(call, followUp, patient) : followUp;
};

export const changeFollowUp = async (call: TeamCall, id: string, input: ChangeFollowUpInput) => {
  await call.scope.lock(followUps, id);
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
    validate(followUpForm(call.today), {dueDate});
  }
  await call.scope.update(followUps, id, {
    status,
    dueDate,
    datedAt: call.at,
    isReminderOwed: isMove,
  });
  return announce(call, {...current, status, dueDate, smsFailed: false});
};

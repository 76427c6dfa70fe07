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
import {timedFollowUpChanged} from './hooks';
import {notifyPatient} from './notifyPatient';
import {findFollowUp} from './readFollowUps';
import {followUps} from './tables';

const tellPatient = async (
  call: TeamCall,
  kind: Parameters<typeof notifyPatient>[1],
  followUp: FollowUp,
  known?: PatientRow,
) =>
  notifyPatient(call, kind, {
    followUp,
    patient: known ?? (await findPatient(call, followUp.patientId)),
    clinic: call.actor.clinic,
  });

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
  if (rowCount) {
    announceFollowUp(call, followUp);
    await tellPatient(call, 'followUpSet', followUp, patient);
  }
  return followUp;
};

export const changeFollowUp = async (call: TeamCall, id: string, input: ChangeFollowUpInput) => {
  await call.scope.lock(followUps, id);
  const before = await findFollowUp(call, id);
  const {status, dueDate = before.dueDate, doctorId = before.doctorId} = input;
  const isMove = status === 'rescheduled';
  const isReassigned = doctorId !== before.doctorId;
  if (isReassigned && !(await requireDoctor(call.scope, doctorId)).isActive) {
    throw new Refusal(409, 'doctor_left');
  }
  const isInPlace = isActiveFollowUp(before) && dueDate === before.dueDate && !isReassigned;
  if (isMove ? isInPlace : status === before.status) {
    return before;
  }
  if (!isActiveFollowUp(before)) {
    throw new Refusal(409, 'follow_up_closed', {current: before});
  }
  if (isMove) {
    validate(followUpForm(call.today), {dueDate});
  }
  const changes = {status, dueDate, doctorId, datedAt: call.at, isReminderOwed: isMove};
  await call.scope.update(followUps, id, changes);
  const changed = {...before, ...changes};
  announceFollowUp(call, changed);
  if (before.time) {
    await timedFollowUpChanged.run(call, {before, after: changed});
  }

  const after = isMove || before.time ? await findFollowUp(call, id) : changed;
  // Where its appointment moved or ended with it, that one's notice has said it all.
  const isTold = Boolean(before.time) && (isMove ? after.time === before.time : !after.time);
  if (status !== 'completed' && !isTold) {
    const moved = isReassigned ? 'followUpReassigned' : 'followUpMoved';
    await tellPatient(call, isMove ? moved : 'followUpCancelled', after);
  }
  return {...after, smsFailed: false};
};

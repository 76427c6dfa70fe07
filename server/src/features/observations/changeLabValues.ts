import {eq} from 'drizzle-orm';

import type {CorrectLabValueInput} from '../../../../contract/schemas/labValues';
import type {Call, TeamCall} from '../../shared/http/call';
import {accessDenied, Refusal} from '../../shared/refusals/Refusal';
import {reopenUnanswered} from '../orders/anyLabOrders';
import {findPatient} from '../patients/findPatient';
import {withJudgement} from './listLabValues';
import {alertIfCritical, announceLabValues, requirePossibleDate} from './recordLabValues';
import {labValues} from './tables';

export const correctLabValue = async (call: TeamCall, id: string, input: CorrectLabValueInput) => {
  const before = await call.scope.lock(labValues, id);
  if (before.enteredInErrorAt || before.withdrawnAt) {
    throw new Refusal(409, 'lab_value_withdrawn');
  }
  if (before.centreId) {
    throw new Refusal(409, 'lab_value_of_centre');
  }
  const patient = await findPatient(call, before.patientId);
  const {test, value, unit, range, takenOn} = {...before, ...input};
  requirePossibleDate(takenOn, patient, call.today);
  const changes = {
    test,
    value,
    unit: unit || null,
    range: range || null,
    takenOn,
    correctedAt: call.doneAt,
  };
  await call.scope.update(labValues, id, changes);
  const row = withJudgement({...before, ...changes}, patient);
  await announceLabValues(call, 'corrected', [row]);
  await alertIfCritical(call, [row]);
  return row;
};

export const markLabValueInError = async (call: TeamCall, id: string) => {
  const {scope, actor, doneAt} = call;
  const row = await scope.lock(labValues, id);
  if (row.centreId && actor.role !== 'doctor') {
    throw accessDenied();
  }
  if (!row.enteredInErrorAt) {
    await scope.update(labValues, id, {enteredInErrorAt: doneAt, markedById: actor.memberId});
    await announceLabValues(call, 'removed', [row]);
    await reopenUnanswered(call, [row.orderId]);
  }
};

export const withdrawLabValues = async (call: Call, reportId: string) => {
  const rows = await call.scope
    .update(labValues, eq(labValues.reportId, reportId), {withdrawnAt: call.doneAt})
    .returning();
  await announceLabValues(call, 'withdrawn', rows);
  return rows;
};

import type {TeamCall} from '../../shared/http/call';
import {members} from '../accounts/tables';
import {conditionRecord} from '../chart/record';
import {readHistory} from './readHistory';

/** Each status with who gave it, down to the first recording. */
export const listConditionChanges = async (call: TeamCall, id: string) => {
  const {patientId, status, at, memberId} = await call.scope.find(conditionRecord, id);
  const history = await readHistory(call, conditionRecord, {patientId, recordId: id});
  const changes = history.filter(({before}) => before.status);
  const memberName = memberId && (await call.scope.find(members, memberId)).displayName;
  const items = [...changes, {changedAt: at, memberName}].map((change, index) => ({
    ...change,
    status: changes[index - 1]?.before.status ?? status,
  }));
  return {items, nextCursor: null};
};

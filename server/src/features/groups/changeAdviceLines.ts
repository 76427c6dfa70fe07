import {and, eq, inArray} from 'drizzle-orm';

import {type AdviceLinesInput, MAX_ADVICE_LINES} from '../../../../contract/schemas/groups';
import {toMember} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {adviceLines} from './tables';

/** By add and remove, so that one device's change never erases another's. */
export const changeAdviceLines = async (call: Call<'doctor'>, {add, remove}: AdviceLinesInput) => {
  const {scope, doneAt: savedAt} = call;
  const doctorId = call.actor.memberId;
  const isOwn = eq(adviceLines.doctorId, doctorId);
  if (remove.length > 0) {
    await scope.delete(adviceLines, and(isOwn, inArray(adviceLines.line, remove)));
  }
  if (add.length > 0) {
    await scope
      .insert(adviceLines, ...add.map(line => ({doctorId, line, savedAt})))
      .onConflictDoNothing();
    if ((await scope.count(adviceLines, isOwn)) > MAX_ADVICE_LINES) {
      throw new Refusal(409, 'too_many', {values: {limit: MAX_ADVICE_LINES}});
    }
  }
  call.emit('group.changed', doctorId, toMember(doctorId));
};

import {randomUUID} from 'node:crypto';

import {tally} from '../../../../contract/rules/money/tally';
import type {CloseDayInput} from '../../../../contract/schemas/cashBook';
import {toTeam} from '../../shared/events/audiences';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {dayDone} from '../../shared/time/dayDone';
import {lockReceiptNumbers} from '../bills/receiptNumbers';
import {requireOpenDay, selectClosings, selectEntries} from './readCashBook';
import {dayClosings} from './tables';

/** Closing stops nothing: a later payment is marked late, and the day can be counted again. */
export const closeDay = async (call: TeamCall, input: CloseDayInput) => {
  const {scope, actor} = call;
  const {id = randomUUID(), date = dayDone(call), counted, note} = input;
  requireOpenDay(call, date);
  if (date > call.today) {
    throw new Refusal(400, 'day_not_begun', {field: 'date'});
  }
  const lastReceiptNumber = await lockReceiptNumbers(scope);
  const expected = tally(await selectEntries(scope, date)).byMethod.cash;
  const {rowCount} = await scope
    .insert(dayClosings, {
      id,
      date,
      expected,
      counted,
      note,
      lastReceiptNumber,
      closedAt: call.doneAt,
      closedById: actor.memberId,
    })
    .onConflictDoNothing();
  if (rowCount) {
    call.audit('cashBook.closed', {id}, date);
    call.emit('cashbook.changed', id, toTeam(actor.clinicId));
  }
  return foundOrDenied((await selectClosings(scope, date)).filter(closing => closing.id === id));
};

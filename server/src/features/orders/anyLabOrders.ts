import {and, eq, isNull, or} from 'drizzle-orm';

import {findAnswers} from '../../../../contract/rules/chart/findAnswers';
import {isSameText} from '../../../../contract/rules/visits/textList';
import type {Call, TeamCall} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import {safetyKnowledge} from '../medicines/catalogue';
import {isValidLabValue, labValues} from '../observations/tables';
import {reports} from '../reports/tables';
import {lockOrder, moveOrder} from './orderMoves';
import {orders} from './tables';

type Paper<Value> = {
  patientId: string;
  /** The order that it was added under. */
  orderId?: string;
  /** A file's title. */
  title?: string;
  values: Value[];
};

/**
 * Closes the any-lab orders that a paper answers: the one it was added under, and open ones for the
 * tests that it names. Returns the file's order, and the values, each with its own.
 */
export const answerOrders = async <Value extends {test: string; takenOn: string}>(
  call: TeamCall,
  {patientId, orderId, title = '', values}: Paper<Value>,
) => {
  const candidates = await call.scope
    .select(
      orders,
      and(
        eq(orders.patientId, patientId),
        isNull(orders.centreId),
        or(eq(orders.status, 'ordered'), orderId ? eq(orders.id, orderId) : undefined),
      ),
    )
    .orderBy(orders.createdAt, orders.id);
  const named = orderId
    ? foundOrDenied(candidates.filter(({id}) => id === orderId))
    : candidates.find(({testType}) => isSameText(testType, title));

  const matches = [...(named ? [named] : []), ...candidates].map(({id, testType, createdAt}) => {
    const orderedOn = clinicDay(call.actor.clinic.timezone, new Date(createdAt)).today;
    const since = values.filter(({takenOn}) => takenOn >= orderedOn);
    return {id, answers: findAnswers(testType, since, safetyKnowledge)};
  });
  const linked = values.map(value => ({
    ...value,
    orderId: (matches.find(({answers}) => answers.includes(value)) ?? named)?.id ?? null,
  }));

  const answeredIds = [named?.id, ...linked.map(value => value.orderId)];
  for (const {id} of candidates.filter(each => answeredIds.includes(each.id))) {
    const order = await lockOrder(call, id);
    if (order.status === 'ordered') {
      await moveOrder(call, order, 'resulted');
    }
  }
  return {order: named, values: linked};
};

/** An any-lab order waits again once everything that answered it has been taken back. */
export const reopenUnanswered = async (call: Call, orderIds: (string | null)[]) => {
  for (const id of new Set(orderIds.filter(each => each !== null))) {
    const order = await lockOrder(call, id);
    const isItsValue = and(eq(labValues.patientId, order.patientId), eq(labValues.orderId, id));
    const isUnanswered =
      order.status === 'resulted' &&
      order.centreId === null &&
      !(await call.scope.count(
        reports,
        and(eq(reports.orderId, id), isNull(reports.withdrawnAt)),
      )) &&
      !(await call.scope.count(labValues, and(isItsValue, isValidLabValue)));
    if (isUnanswered) {
      await moveOrder(call, order, 'ordered');
    }
  }
};

import {OPEN_ORDER_STATUSES} from '../../../../contract/schemas/inboxFilters';
import {type Order, orderSchema, type OrderStatus} from '../../../../contract/schemas/orders';
import {toCentre, toPatient, toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import type {Call} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {findOrder} from './readOrders';
import {orders} from './tables';

/** Every change to an order or its reports starts here, so that a cancel and an upload take turns. */
export const lockOrder = async (call: Call, id: string) => {
  await call.scope.lock(orders, id);
  return findOrder(call, id);
};

export const refuseIfOrderIs = (status: 'cancelled' | 'resulted', order: Order) => {
  if (order.status === status) {
    throw new Refusal(409, `order_${status}`, {current: orderSchema.parse(order)});
  }
};

/** An unlinked centre gets no events. */
export const centreAudiences = (order: Order) =>
  order.centreId && !order.isUnlinked ? [toCentre(order.centreId)] : [];

export const announceOrder = (work: Work, order: Order, action: OrderStatus | 'reopened') => {
  const {id, clinicId, patientId} = order;
  work.audit(`order.${action}`, order);
  work.emit(
    'order.changed',
    ofPatient({id, patientId}),
    toTeam(clinicId),
    toPatient(patientId),
    ...centreAudiences(order),
  );
};

export const notifyCentre = (work: Work, order: Order, kind: 'orderPlaced' | 'orderCancelled') =>
  work.notify(kind, order, centreAudiences(order));

export const moveOrder = async (call: Call, order: Order, status: OrderStatus): Promise<Order> => {
  const change = {status, closedAt: OPEN_ORDER_STATUSES.includes(status) ? null : call.doneAt};
  await call.scope.update(orders, order.id, change);
  const isReopened = order.status === 'resulted' && !change.closedAt;
  announceOrder(call, order, isReopened ? 'reopened' : status);
  return {...order, ...change};
};

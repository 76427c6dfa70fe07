import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import {OPEN_ORDER_STATUSES} from '../../../../contract/schemas/inboxFilters';
import type {Order} from '../../../../contract/schemas/orders';
import {definePending, type MaybeUnsent} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {prefetch} from '../../subjects/offlineRead';
import {cancelOrder, placeOrders} from './orderWrites';

/** What a row needs, which is also all that is known of an order that has not been sent. */
export type ListedOrder = MaybeUnsent<{patient: {name: string}}> &
  Pick<Order, 'id' | 'visitId' | 'patientId' | 'testType' | 'status' | 'createdAt'> &
  Pick<Order, 'centreName' | 'centreType' | 'isUnlinked' | 'hasNoUsers'>;

export const awaitedFilter = (patientId: string) => ({
  patientId,
  status: OPEN_ORDER_STATUSES.join(),
});

export const ordersApi = defineSubject({
  tag: 'Order',
  events: ['order.changed', 'report.resulted', 'centre.changed', ...RECORD_EVENTS],
  polling: 'fast',
  reads: ({read, pagedRead}) => ({
    orders: pagedRead('GET /orders', {trustsEvents: true}),
    order: read('GET /orders/:id'),
    doctorInbox: read('GET /inbox', {tags: ['Report']}),
    centreInbox: read('GET /inbox', {tags: ['Order', 'Prescription']}),
  }),
  offline: ({orders}, patientIds) => ({
    doctor: patientIds.map((id, position) => prefetch(orders, awaitedFilter(id), position)),
  }),
  pending: definePending<ListedOrder>(({add, update}) => [
    add(
      placeOrders,
      ({input, reply, queuedAt}) =>
        reply?.items ??
        input.tests.map(test => ({
          ...input,
          ...test,
          status: 'ordered',
          createdAt: queuedAt,
          patient: {name: input.patientName},
          isUnlinked: false,
          hasNoUsers: false,
        })),
    ),
    update(
      cancelOrder,
      ({input}, {id, status}) => id === input.id && status !== 'resulted' && {status: 'cancelled'},
    ),
  ]),
});

export const {useOrdersInfiniteQuery, useOrderQuery} = ordersApi;

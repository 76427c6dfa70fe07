import {useMemo} from 'react';

import {OPEN_ORDER_STATUSES, type Order} from '../../../../contract/schemas/orders';
import {useAppSelector} from '../../redux/hooks';
import {useListedRecord} from '../../cache/useListedRecord';
import {pickShownPages, usePagedSource, useRecordSource} from '../../cache/useSource';
import {type OrderFilter, ordersApi, useOrderQuery, useOrdersInfiniteQuery} from './ordersApi';
import {cancelOrder, placeOrders} from './orderWrites';

type Unsent = {isUnsent?: boolean};
export type ShownOrder = Order & Unsent;

/** What a row needs, which is also all that is known of an order that has not been sent. */
export type ListedOrder = Pick<
  Order,
  | 'id'
  | 'patientId'
  | 'testType'
  | 'status'
  | 'createdAt'
  | 'centreName'
  | 'centreType'
  | 'isUnlinked'
> &
  Unsent & {patient: {name: string}};

const drawCancel = <Shown extends ListedOrder>(
  order: Shown,
  cancels: ReturnType<typeof cancelOrder.selectPending>,
): Shown & Unsent => {
  const cancel = cancels.find(({input}) => input.id === order.id);
  return cancel && OPEN_ORDER_STATUSES.includes(order.status)
    ? {...order, status: 'cancelled', isUnsent: !cancel.reply}
    : order;
};

/** Orders with queued writes drawn over them. `known` holds those even when no list is saved. */
export const useOrders = (filter: OrderFilter) => {
  const {status, patientId, q} = filter;
  const source = usePagedSource<Order>(
    useOrdersInfiniteQuery(filter, {selectFromResult: pickShownPages}),
  );
  const placed = useAppSelector(placeOrders.selectPending);
  const cancels = useAppSelector(cancelOrder.selectPending);
  const stored = source.items;

  const known = useMemo(() => {
    const added = placed
      .flatMap(
        ({input, reply, queuedAt}): ListedOrder[] =>
          reply?.items ??
          input.tests.map(test => ({
            ...input,
            ...test,
            status: 'ordered',
            createdAt: queuedAt,
            patient: {name: input.patientName},
            isUnlinked: false,
            isUnsent: true,
          })),
      )
      .filter(order => !q && (!patientId || order.patientId === patientId))
      .filter(order => !stored?.some(({id}) => id === order.id))
      .reverse();
    return [...added, ...(stored ?? [])]
      .filter(order => !status || status.includes(order.status))
      .map(order => drawCancel<ListedOrder>(order, cancels));
  }, [stored, placed, cancels, status, patientId, q]);

  return {...source, items: stored && known, known};
};

export const useOrder = (id: string) => {
  const source = useListedRecord(
    useRecordSource<Order>(useOrderQuery(id)),
    id,
    ordersApi.endpoints.orders,
  );
  const cancels = useAppSelector(cancelOrder.selectPending);
  return {...source, data: source.data && drawCancel(source.data, cancels)};
};

import {useMemo} from 'react';

import type {Order} from '../../../../contract/schemas/orders';
import {useListedRecord} from '../../cache/useListedRecord';
import {pickShownPages, usePagedSource} from '../../cache/useSource';
import type {MaybeUnsent} from '../../outbox/definePending';
import {usePendingRecord, usePendingRows} from '../../outbox/usePending';
import {ordersApi, useOrderQuery, useOrdersInfiniteQuery} from './ordersApi';

export type ShownOrder = MaybeUnsent<Order>;

/** Orders with queued writes applied. `known` has those even when no list is saved. */
export const useOrders = (filter: {status?: string; patientId?: string; q?: string}) => {
  const {status, patientId, q} = filter;
  const source = usePagedSource(useOrdersInfiniteQuery(filter, {selectFromResult: pickShownPages}));
  const stored = source.items;
  const rows = usePendingRows(ordersApi.pending, stored, patientId);

  const known = useMemo(
    () =>
      rows.filter(
        row =>
          (!q && (!status || status.includes(row.status))) || stored?.some(({id}) => id === row.id),
      ),
    [rows, stored, status, q],
  );

  return {...source, items: stored && known, known};
};

export const useOrder = (id: string) => {
  const source = useListedRecord(useOrderQuery({id}), id, ordersApi.endpoints.orders);
  return {...source, data: usePendingRecord(ordersApi.pending, source.data)};
};

import {useMemo} from 'react';

import type {Order, OrderQuery} from '../../../../contract/schemas/orders';
import {useListedRecord} from '../../cache/useListedRecord';
import {pickShownPages, usePagedSource} from '../../cache/useSource';
import type {MaybeUnsent} from '../../outbox/definePending';
import {usePendingRecord, usePendingRows} from '../../outbox/usePending';
import {useReportViews} from '../audit/useReportViews';
import {useSavedSearch} from '../patients/useSavedSearch';
import {ordersApi, useOrderQuery, useOrdersInfiniteQuery} from './ordersApi';

export type ShownOrder = MaybeUnsent<Order>;

type Filter = Partial<Pick<OrderQuery, 'patientId' | 'q' | 'sort'>> & {status?: string};

const useOrderPages = (filter: Filter, skip?: boolean) =>
  usePagedSource(useOrdersInfiniteQuery(filter, {selectFromResult: pickShownPages, skip}));

export const useStoredOrders = ({q, ...filter}: Filter) => {
  const source = useSavedSearch(q, useOrderPages({...filter, q}), useOrderPages(filter, !q));
  useReportViews('order', filter.patientId ?? filter.status ?? 'orders', source.items);
  return source;
};

/** Orders with queued writes applied. `known` has those even when no list is saved. */
export const useOrders = (filter: Filter) => {
  const {status, patientId, q} = filter;
  const source = useStoredOrders(filter);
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
  useReportViews('order', id, source.data && [source.data]);
  return {...source, data: usePendingRecord(ordersApi.pending, source.data)};
};

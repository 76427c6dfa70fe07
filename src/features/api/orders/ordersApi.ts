import type {Page} from '../../../../contract/schemas/common';
import type {Inbox, Order} from '../../../../contract/schemas/orders';
import {api, BY_CURSOR} from '../../cache/api';
import {readTags} from '../../cache/tags';

export type OrderFilter = {status?: string; patientId?: string; q?: string};

export const ordersApi = api.injectEndpoints({
  endpoints: build => ({
    orders: build.infiniteQuery<Page<Order>, OrderFilter, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({queryArg, pageParam: cursor}) => ({path: '/orders', params: {...queryArg, cursor}}),
      providesTags: (_page, _error, {patientId}) => readTags('Order', patientId),
    }),
    order: build.query<Order, string>({
      query: id => `/orders/${encodeURIComponent(id)}`,
      providesTags: readTags('Order'),
    }),
    inbox: build.query<Inbox, {isCentre: boolean}>({
      query: () => '/inbox',
      providesTags: (_inbox, _error, {isCentre}) =>
        isCentre ? [...readTags('Order'), ...readTags('Prescription')] : readTags('Report'),
    }),
  }),
});

export const {useOrdersInfiniteQuery, useOrderQuery, useInboxQuery} = ordersApi;

import type {Visit} from '../../../../contract/schemas/visits';
import type {RootState} from '../../redux/storeTypes';
import {awaitedFilter, ordersApi} from './ordersApi';

/** A visit's open orders, as far as they are loaded. A consultation loads them. */
export const selectVisitOrders = (state: RootState, {id, patientId}: Visit) => {
  const {endpoints, pending} = ordersApi;
  const stored = endpoints.orders.select(awaitedFilter(patientId))(state).data?.pages[0]?.items;
  return pending
    .apply(stored ?? [], pending.selectWrites(state))
    .filter(({visitId, status}) => visitId === id && status !== 'cancelled');
};

import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {v4 as newId} from 'uuid';

import {formatMoney} from '../../../../contract/rules/money/currency';
import type {Payment} from '../../../../contract/schemas/bills';
import {isDeepEqual} from '../../cache/sharing';
import {pickShown, pickShownPages, usePagedSource} from '../../cache/useSource';
import {clinicToday} from '../../clock/serverTime';
import {usePendingRows} from '../../outbox/usePending';
import {useSend} from '../../outbox/useSend';
import {useAppSelector, useAppStore} from '../../redux/hooks';
import {useReportViews} from '../audit/useReportViews';
import {billsApi, selectHasFees} from './billsApi';
import {addPayment} from './billWrites';
import {selectBillOfVisit, selectBills, selectEarlierDue} from './selectBills';
import {findSameBill, type ShownBill, type VisitKeys} from './shownBill';

export const useHasFees = () => useAppSelector(selectHasFees);

export const useMoney = () => {
  // A session that an earlier release saved has no currency until it is next read.
  const currency = useAppSelector(state => state.session.clinic?.currency ?? 'XXX');
  return {currency, money: (amount: number) => formatMoney(amount, currency)};
};

export const useBillOfVisit = (visit: VisitKeys) =>
  useAppSelector(state => selectBillOfVisit(state, visit), isDeepEqual);

export const useEarlierDue = (patientId: string) =>
  useAppSelector(state => selectEarlierDue(state, patientId));

/** The bill as it is now, given any earlier copy. */
export const useBill = (opened: ShownBill) => {
  const known = useAppSelector(state => findSameBill(selectBills(state), opened));
  const {currentData: fetched} = billsApi.useBillQuery(
    known || opened.estimate ? skipToken : {id: opened.id},
    {selectFromResult: pickShown},
  );
  const bill: ShownBill = known ?? fetched ?? opened;
  return bill;
};

/** A function that finds a bill on the device, or else asks the server. */
export const useFetchBill = () => {
  const store = useAppStore();
  return async (id: string): Promise<ShownBill> =>
    selectBills(store.getState()).find(bill => bill.id === id) ??
    store.dispatch(billsApi.endpoints.bill.initiate({id}, {subscribe: false})).unwrap();
};

export const usePatientBills = (patientId: string) => {
  const source = usePagedSource(
    billsApi.useBillsInfiniteQuery({patientId}, {selectFromResult: pickShownPages}),
  );
  const rows = usePendingRows(billsApi.pending, source.items, patientId);
  useReportViews('bill', patientId, source.items);
  return useMemo(
    () => ({...source, items: source.items || rows.length > 0 ? rows : undefined}),
    [source, rows],
  );
};

/** Resolves with the payment, or with nothing while it waits to be sent. */
export const useAddPayment = () => {
  const send = useSend();
  const store = useAppStore();
  return (bill: ShownBill, taken: Pick<Payment, 'amount' | 'method' | 'reason'>) => {
    const state = store.getState();
    const {id: takenById = '', displayName: takenByName = ''} = state.session.member ?? {};
    const payment = {...taken, id: newId(), date: clinicToday(state), takenById, takenByName};
    return send(addPayment({bill, payment}));
  };
};

import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {v4 as newId} from 'uuid';

import type {Payment} from '../../../../contract/schemas/bills';
import {pickShown, pickShownPages, usePagedSource} from '../../cache/useSource';
import {clinicToday} from '../../clock/serverTime';
import {usePendingRows} from '../../outbox/usePending';
import {useSend} from '../../outbox/useSend';
import {useAppSelector, useAppStore} from '../../redux/hooks';
import {useReportViews} from '../audit/useReportViews';
import {billsApi, selectHasFees} from './billsApi';
import {addPayment} from './billWrites';
import {selectBills} from './selectBills';
import {findSameBill, type ShownBill} from './shownBill';

export const useHasFees = () => useAppSelector(selectHasFees);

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

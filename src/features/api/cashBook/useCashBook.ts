import {useMemo} from 'react';

import {reductionOf} from '../../../../contract/rules/money/charges';
import {tally} from '../../../../contract/rules/money/tally';
import type {CashEntry} from '../../../../contract/schemas/cashBook';
import {pickShown, useRecordSource} from '../../cache/useSource';
import {usePendingRows} from '../../outbox/usePending';
import {useAppSelector} from '../../redux/hooks';
import {useReportViews} from '../audit/useReportViews';
import {selectBills} from '../bills/selectBills';
import type {ShownBill} from '../bills/shownBill';
import {selectOpenFrom} from '../queue/selectQueue';
import {cashBookApi} from './cashBookApi';

export type ShownCashBook = NonNullable<ReturnType<typeof useCashBook>['data']>;

const toEntries = ({payments, ...bill}: ShownBill, isLate: boolean): CashEntry[] =>
  payments.map(payment => ({...bill, ...payment, isLate}));

const orderOf = ({receiptNumber}: CashEntry) => receiptNumber || Number.MAX_SAFE_INTEGER;

/** A day's cash book with queued writes applied, newest payment first. Today's needs no connection. */
export const useCashBook = (date: string) => {
  const isOpen = date >= useAppSelector(selectOpenFrom);
  const source = useRecordSource(
    cashBookApi.useCashBookQuery({date}, {selectFromResult: pickShown}),
  );
  const {data: stored, isOffline} = source;
  const bills = useAppSelector(selectBills);
  const anyClosings = usePendingRows(cashBookApi.pending, stored?.closings);
  useReportViews('bill', date);

  const data = useMemo(() => {
    if (!stored && !(isOpen && isOffline)) {
      return undefined;
    }
    const closings = anyClosings.filter(closing => closing.date === date);
    const onDevice = bills
      .flatMap(bill => toEntries(bill, !!stored?.closings.length))
      .filter(entry => entry.date === date);
    const all = [...onDevice, ...(stored?.payments ?? [])];
    const payments = [...new Map(all.map(entry => [entry.id, entry])).values()].sort(
      (a, b) => orderOf(b) - orderOf(a) || b.takenAt.localeCompare(a.takenAt),
    );
    const ofDay = (listed: readonly ShownBill[] = []) =>
      isOpen
        ? bills.filter(bill => bill.date === date)
        : listed.map(bill => bills.find(({id}) => id === bill.id) ?? bill);
    const dues = ofDay(stored?.dues).filter(({due}) => due !== 0);
    const reduced = ofDay(stored?.reduced).filter(bill => reductionOf(bill) > 0);
    return {date, ...tally(payments), payments, dues, reduced, closings};
  }, [stored, bills, anyClosings, date, isOpen, isOffline]);

  return {...source, data};
};

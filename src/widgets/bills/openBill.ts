import {createContext, useContext} from 'react';

import {type ShownBill, visitKeyOf} from '../../features/api/bills/shownBill';
import type {Keep} from '../forms/useKeptValues';

export type BillTask = 'pay' | 'change' | 'refund' | 'create';

export type OpenedBill = {bill: ShownBill; task: BillTask};

export const OpenBillContext = createContext<((bill: ShownBill, task?: BillTask) => void) | null>(
  null,
);

/** Null on a screen with no `BillSheets`. */
export const useOpenBill = () => useContext(OpenBillContext);

/** A visit's bill changes its ID when the server first sees it, so the visit names its forms. */
export const keepFor = ({bill, task}: OpenedBill, title: string): Keep => ({
  id: ['bill', task, bill.isForVisit ? visitKeyOf(bill) : bill.id],
  title,
  about: bill.patientName,
  openedWith: {bill, task},
});

import {createSelector} from '@reduxjs/toolkit';

import {chooseFee, FEE_KEY, feeOfDoctor, toFeeLine} from '../../../../contract/rules/money/fees';
import {isBillable} from '../../../../contract/rules/money/isBillable';
import {isActive} from '../../../../contract/rules/queue/moves';
import type {Clinic} from '../../../../contract/schemas/clinics';
import type {Patient} from '../../../../contract/schemas/patients';
import type {RootState} from '../../redux/storeTypes';
import {selectClinic} from '../../session/sessionSlice';
import {selectFindPatient} from '../patients/selectPatients';
import type {ShownEntry} from '../queue/applyPendingToQueue';
import {selectOpenFrom, selectQueue} from '../queue/selectQueue';
import {billsApi, duesApi} from './billsApi';
import {
  EMPTY_BILL,
  findBillOfVisit,
  type ShownBill,
  type VisitKeys,
  visitKeyOf,
  withSums,
} from './shownBill';

type BilledPatient = Pick<Patient, 'name' | 'code'> & Partial<Pick<Patient, 'lastVisitDate'>>;

const NO_BILLS: readonly ShownBill[] = [];

const selectTodaysRead = billsApi.endpoints.todaysBills.select();
const selectDuesRead = duesApi.endpoints.dues.select();

/** The bill that the server will make. The device knows the last visit's date, but not its doctor. */
export const estimateBill = (
  clinic: Clinic,
  {patientId, doctorId, date}: VisitKeys,
  patient: BilledPatient,
) => {
  const visit = {patientId, doctorId, date};
  const doctorFee = feeOfDoctor(clinic.fees, doctorId);
  const fee = doctorFee && chooseFee(doctorFee, date, patient.lastVisitDate ?? null);
  return withSums({
    ...EMPTY_BILL,
    ...visit,
    id: visitKeyOf(visit),
    patientName: patient.name,
    patientCode: patient.code,
    doctorName: clinic.doctors.find(({id}) => id === doctorId)?.displayName ?? '',
    isForVisit: true,
    currency: clinic.currency,
    lines: fee ? [toFeeLine(fee)] : [],
    estimate: {...visit, fee},
  });
};

/** Cancels or restores the bills that an unsent no-show, removal, transfer or return will. */
const followUnsentMoves = (bills: readonly ShownBill[], entries: ShownEntry[]) => {
  const moved = new Set(entries.filter(entry => entry.isUnsent).map(visitKeyOf));
  const billable = new Set(entries.filter(({status}) => isBillable(status)).map(visitKeyOf));
  return bills.map(bill =>
    moved.has(visitKeyOf(bill)) && !bill.visitId && findBillOfVisit(bills, bill) === bill
      ? withSums({...bill, isCancelled: !billable.has(visitKeyOf(bill))})
      : bill,
  );
};

/** As on the server, a bill that was cancelled that day is taken over, with its payments. */
const addEstimate = (bills: ShownBill[], estimate: ShownBill) => {
  const {patientId, doctorId, doctorName, date} = estimate;
  const spare = bills.find(
    bill => bill.isCancelled && bill.patientId === patientId && bill.date === date,
  );
  if (!spare) {
    return estimate.lines.length > 0 ? [estimate, ...bills] : bills;
  }
  const moved = withSums({
    ...spare,
    doctorId,
    doctorName,
    lines: [...estimate.lines, ...spare.lines.filter(({key}) => key !== FEE_KEY)],
    isWaived: false,
    isCancelled: false,
    estimate: spare.estimate && estimate.estimate,
  });
  return bills.map(bill => (bill === spare ? moved : bill));
};

const selectKnownBills = createSelector(
  [
    (state: RootState) => selectTodaysRead(state).data?.items,
    (state: RootState) => selectDuesRead(state).data?.pages,
    billsApi.pending.selectWrites,
    selectQueue,
    selectClinic,
    selectFindPatient,
  ],
  (todays, duePages = [], writes, entries, clinic, findPatient) => {
    const stored = [...duePages.flatMap(page => page.items), ...(todays ?? [])];
    const distinct = [...new Map(stored.map(bill => [bill.id, bill])).values()];
    let bills = followUnsentMoves(billsApi.pending.apply(distinct, writes), entries);
    const billed = new Set(bills.filter(bill => bill.isForVisit).map(visitKeyOf));
    // Someone seen before the clinic set its fees owes nothing.
    const lacksBill = (entry: ShownEntry) =>
      isBillable(entry.status) &&
      !billed.has(visitKeyOf(entry)) &&
      (entry.joiningKey || (todays && (isActive(entry) || entry.isUnsent)));

    for (const entry of entries) {
      if (clinic && lacksBill(entry)) {
        billed.add(visitKeyOf(entry));
        const patient = findPatient(entry.patientId) ?? entry.patient;
        bills = addEstimate(bills, estimateBill(clinic, entry, patient));
      }
    }
    return bills;
  },
);

/** Today's bills and the earlier dues, with queued writes applied. */
export const selectBills = (state: RootState) =>
  state.session.clinic?.fees ? selectKnownBills(state) : NO_BILLS;

const selectByPatient = createSelector([selectBills], bills => {
  const byPatient = new Map<string, ShownBill[]>();
  bills.forEach(bill =>
    byPatient.set(bill.patientId, [...(byPatient.get(bill.patientId) ?? []), bill]),
  );
  return byPatient;
});

export const selectBillsOf = (state: RootState, patientId: string) =>
  selectByPatient(state).get(patientId) ?? NO_BILLS;

export const selectBillOfVisit = (state: RootState, visit: VisitKeys) =>
  findBillOfVisit(selectBillsOf(state, visit.patientId), visit);

/** The patient's unsettled bills from before a date, oldest first. */
export const selectEarlierDues = (state: RootState, patientId: string, date: string) =>
  selectBillsOf(state, patientId)
    .filter(bill => bill.date < date && bill.due !== 0)
    .sort((a, b) => a.date.localeCompare(b.date));

export const sumDue = (bills: readonly ShownBill[]) =>
  bills.reduce((sum, bill) => sum + bill.due, 0);

const GROUPS = ['seen', 'inQueue', 'earlier'] as const;

/** Bills with money to take or give back. Those who are about to leave come first. */
export const selectUnsettled = createSelector(
  [selectBills, selectQueue, selectOpenFrom],
  (bills, entries, openFrom) => {
    const queued = new Set(entries.filter(isActive).map(visitKeyOf));
    const groupOf = (bill: ShownBill): (typeof GROUPS)[number] =>
      bill.date < openFrom ? 'earlier' : queued.has(visitKeyOf(bill)) ? 'inQueue' : 'seen';
    return bills
      .filter(({due}) => due !== 0)
      .map(bill => ({bill, group: groupOf(bill)}))
      .sort(
        (a, b) =>
          GROUPS.indexOf(a.group) - GROUPS.indexOf(b.group) ||
          b.bill.date.localeCompare(a.bill.date) ||
          a.bill.createdAt.localeCompare(b.bill.createdAt),
      );
  },
);

/** What the patient owes from earlier days. It is negative when the clinic owes them. */
export const selectEarlierDue = (state: RootState, patientId: string) =>
  sumDue(selectEarlierDues(state, patientId, selectOpenFrom(state)));

import {applyBillChange} from '../../../../contract/rules/money/charges';
import {sumAmounts} from '../../../../contract/rules/money/currency';
import type {Bill, BilledVisit, ChangeBillInput} from '../../../../contract/schemas/bills';
import type {MaybeUnsent} from '../../outbox/definePending';

/** A payment that has not been sent has receipt number 0. */
export type ShownBill = MaybeUnsent<Bill> & {
  /** Set if the device worked the bill out itself. Its ID then means nothing to the server. */
  estimate?: BilledVisit;
};

export type VisitKeys = Pick<Bill, 'patientId' | 'doctorId' | 'date'>;

export const visitKeyOf = ({patientId, doctorId, date}: VisitKeys) =>
  `${patientId} ${doctorId} ${date}`;

/** After a merge a visit can have a cancelled bill beside the one that stands. */
export const findBillOfVisit = (bills: readonly ShownBill[], visit: VisitKeys) => {
  const own = bills.filter(bill => bill.isForVisit && visitKeyOf(bill) === visitKeyOf(visit));
  return own.find(bill => !bill.isCancelled) ?? own[0];
};

export const findSameBill = (bills: readonly ShownBill[], bill: ShownBill) =>
  bill.estimate ? findBillOfVisit(bills, bill) : bills.find(({id}) => id === bill.id);

/** The bill with its sums worked out again. */
export const withSums = (
  bill: Omit<ShownBill, 'total' | 'paid' | 'due'>,
  change: ChangeBillInput = {},
): ShownBill => {
  const charges = applyBillChange(bill, change);
  const paid = sumAmounts(bill.payments);
  return {...bill, ...charges, paid, due: charges.total - paid};
};

export const EMPTY_BILL = {
  visitId: null,
  lines: [],
  discount: 0,
  isWaived: false,
  isCancelled: false,
  payments: [],
  createdAt: '',
  editedAt: null,
} satisfies Partial<Bill>;

import type {ChangeBillInput, Charges} from '../../schemas/bills';
import {sumAmounts} from './currency';
import {setByKey} from './fees';

/** The database works out a stored bill's total in the same way. */
export const applyBillChange = (bill: Omit<Charges, 'total'>, change: ChangeBillInput): Charges => {
  const {setLines = [], removeLines = [], discount = bill.discount} = change;
  const {isWaived = bill.isWaived, isCancelled = bill.isCancelled} = change;
  const kept = bill.lines.filter(({key}) => !removeLines.includes(key));
  const lines = setByKey(kept, setLines, ({key}) => key);
  const total = isWaived || isCancelled ? 0 : Math.max(0, sumAmounts(lines) - discount);
  return {lines, discount, isWaived, isCancelled, total};
};

/** The part of a refund that is not an excess, and so would fall due again. */
export const dueAgainAfter = ({due}: {due: number}, refund: number) =>
  Math.max(0, refund + Math.min(0, due));

/** The change that takes an amount off a bill's total. */
export const toReduction = (
  {total, discount}: Pick<Charges, 'total' | 'discount'>,
  amount: number,
): ChangeBillInput => (amount < total ? {discount: discount + amount} : {isWaived: true});

/** What a waiver or a discount took off. A visit that did not take place has none. */
export const reductionOf = ({lines, total, isCancelled}: Charges) =>
  isCancelled ? 0 : sumAmounts(lines) - total;

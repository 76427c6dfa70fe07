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

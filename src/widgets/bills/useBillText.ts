import {formatMoney} from '../../../contract/rules/money/currency';
import {isFeeKind} from '../../../contract/rules/money/fees';
import type {Bill, BillLine, Payment} from '../../../contract/schemas/bills';
import {useMoney} from '../../features/api/bills/useBills';
import type {Tone} from '../../shared/theme/colors';
import {useTranslation} from '../../shared/ui/useTranslation';

export const useBillText = () => {
  const {t} = useTranslation('bills');
  const {money} = useMoney();

  return {
    nameLine: ({kind, name}: Pick<BillLine, 'kind' | 'name'>) =>
      isFeeKind(kind) ? t(`kinds.${kind}`) : name,

    namePayment: ({amount, receiptNumber: number}: Payment) =>
      number ? t(amount > 0 ? 'receiptNumber' : 'refundNumber', {number}) : t('noNumberYet'),

    describeEarlierDue: (due: number) =>
      t(due > 0 ? 'earlierDue' : 'giveBackAmount', {amount: money(Math.abs(due))}),

    describeState: (bill: Bill): {label: string; tone: Tone} => {
      const amount = formatMoney(Math.abs(bill.due), bill.currency);
      if (bill.due !== 0) {
        return bill.due > 0
          ? {label: t('dueAmount', {amount}), tone: 'warning'}
          : {label: t('giveBackAmount', {amount}), tone: 'danger'};
      }
      if (bill.total > 0) {
        return {label: t('paid'), tone: 'success'};
      }
      const state = bill.isCancelled ? 'cancelled' : bill.isWaived ? 'waived' : 'free';
      return {label: t(state), tone: 'neutral'};
    },
  };
};

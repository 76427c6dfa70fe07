import {reductionOf} from '../../../contract/rules/money/charges';
import type {ShownBill} from '../../features/api/bills/shownBill';
import {useMoney} from '../../features/api/bills/useBills';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';
import {BillsCard} from './BillsCard';

/** A fee that was taken and then waived leaves the cash tallying, so the book lists every waiver. */
export const ReductionsCard = ({bills}: {bills: ShownBill[]}) => {
  const {t} = useTranslation('bills');
  const {money} = useMoney();
  const total = bills.reduce((sum, bill) => sum + reductionOf(bill), 0);

  return (
    <BillsCard
      caption={t('cashBook.reduced', {amount: money(total)})}
      bills={bills}
      renderTrailing={bill => (
        <StatusTag
          label={`${t(bill.isWaived ? 'waived' : 'discount')} ${money(reductionOf(bill))}`}
        />
      )}
    />
  );
};

import {sumDue} from '../../features/api/bills/selectBills';
import type {ShownBill} from '../../features/api/bills/shownBill';
import {useMoney} from '../../features/api/bills/useBills';
import {useTranslation} from '../../shared/ui/useTranslation';
import {BillsCard} from './BillsCard';

export const DuesCard = ({dues}: {dues: ShownBill[]}) => {
  const {t} = useTranslation('bills');
  const {money} = useMoney();
  const owed = sumDue(dues.filter(({due}) => due > 0));
  const excess = owed - sumDue(dues);
  const caption = [
    owed > 0 ? t('dueAmount', {amount: money(owed)}) : [],
    excess > 0 ? t('giveBackAmount', {amount: money(excess)}) : [],
  ].flat();

  return <BillsCard caption={caption} bills={dues} />;
};

import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {sumDue} from '../../features/api/bills/selectBills';
import type {ShownBill} from '../../features/api/bills/shownBill';
import {useMoney} from '../../features/api/bills/useBills';
import {Button} from '../../shared/ui/Button';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {BillRow} from '../bills/BillRow';
import {useOpenBill} from '../bills/openBill';

const SHOWN_AT_FIRST = 5;

export const DuesCard = ({dues}: {dues: ShownBill[]}) => {
  const {t} = useTranslation('bills');
  const {money} = useMoney();
  const openBill = useOpenBill();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const owed = sumDue(dues.filter(({due}) => due > 0));
  const excess = owed - sumDue(dues);
  const caption = [
    owed > 0 ? t('dueAmount', {amount: money(owed)}) : [],
    excess > 0 ? t('giveBackAmount', {amount: money(excess)}) : [],
  ].flat();

  return (
    <GroupedCard variant="rows" caption={caption}>
      {dues.slice(0, limit).map(bill => (
        <BillRow key={bill.id} bill={bill} onPress={openBill} />
      ))}
      {dues.length > limit && (
        <Button
          variant="link"
          label={t('cashBook.allDues', {count: dues.length})}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </GroupedCard>
  );
};

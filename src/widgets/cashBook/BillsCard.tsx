import {type ReactNode, useState} from 'react';

import type {ShownBill} from '../../features/api/bills/shownBill';
import {Button} from '../../shared/ui/Button';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {useTranslation} from '../../shared/ui/useTranslation';
import {BillRow} from '../bills/BillRow';
import {useOpenBill} from '../bills/openBill';

const SHOWN_AT_FIRST = 5;

type BillsCardProps = {
  caption: string | string[];
  bills: ShownBill[];
  renderTrailing?: (bill: ShownBill) => ReactNode;
};

export const BillsCard = ({caption, bills, renderTrailing}: BillsCardProps) => {
  const {t} = useTranslation('bills');
  const openBill = useOpenBill();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);

  return (
    <GroupedCard variant="rows" caption={caption}>
      {bills.slice(0, limit).map(bill => (
        <BillRow key={bill.id} bill={bill} trailing={renderTrailing?.(bill)} onPress={openBill} />
      ))}
      {bills.length > limit && (
        <Button
          variant="link"
          label={t('cashBook.showAll', {count: bills.length})}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </GroupedCard>
  );
};

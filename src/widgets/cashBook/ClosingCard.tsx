import type {Closing} from '../../../contract/schemas/cashBook';
import {useMoney} from '../../features/api/bills/useBills';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import type {MaybeUnsent} from '../../features/outbox/definePending';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AmountRow} from '../bills/AmountRow';
import {WillSendTag} from '../outbox/WillSendTag';
import {DifferenceNotice} from './DifferenceNotice';

type ClosingCardProps = {
  closing: MaybeUnsent<Closing>;
  /** The day's cash as it is now, for the latest count. */
  cashNow?: number;
};

export const ClosingCard = ({closing, cashNow = closing.expected}: ClosingCardProps) => {
  const {t} = useTranslation('bills');
  const {money} = useMoney();
  const {dayAndTime} = useTimeFormats();
  const {closedByName: name, expected, counted, difference, note} = closing;
  const isCurrent = cashNow === expected;

  return (
    <GroupedCard
      variant="text"
      caption={t('closing.closed', {name, when: dayAndTime(closing.closedAt)})}>
      <AmountRow label={t('closing.expected')} amount={money(expected)} />
      <AmountRow label={t('closing.counted')} detail={note} amount={money(counted)} />
      {(isCurrent || difference !== 0) && <DifferenceNotice difference={difference} />}
      {!isCurrent && <Notice tone="warning" text={t('closing.since', {amount: money(cashNow)})} />}
      {closing.isUnsent && <WillSendTag />}
    </GroupedCard>
  );
};

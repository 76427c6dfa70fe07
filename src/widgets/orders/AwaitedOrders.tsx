import {awaitedFilter} from '../../features/api/orders/ordersApi';
import {useOrders} from '../../features/api/orders/useOrders';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {useTranslation} from '../../shared/ui/useTranslation';
import {OrderRow} from './OrderRow';

export const AwaitedOrders = ({patientId}: {patientId: string}) => {
  const {t} = useTranslation('centres');
  const when = useTimeFormats();
  const {known} = useOrders(awaitedFilter(patientId));
  return (
    known.length > 0 && (
      <GroupedCard variant="rows" caption={t('results.awaited')}>
        {known.map(order => (
          <OrderRow key={order.id} order={order} note={when.day(order.createdAt)} />
        ))}
      </GroupedCard>
    )
  );
};

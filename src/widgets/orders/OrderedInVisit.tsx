import {awaitedFilter} from '../../features/api/orders/ordersApi';
import {useOrders} from '../../features/api/orders/useOrders';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {useTranslation} from '../../shared/ui/useTranslation';
import {OrderRow} from './OrderRow';
import type {OrderTarget} from './usePlaceOrders';

export const OrderedInVisit = ({visitId, patientId}: OrderTarget) => {
  const {t} = useTranslation('centres');
  const orders = useOrders(awaitedFilter(patientId)).known.filter(each => each.visitId === visitId);
  return (
    orders.length > 0 && (
      <GroupedCard variant="rows" caption={t('ordering.inVisit')}>
        {orders.map(order => (
          <OrderRow key={order.id} order={order} />
        ))}
      </GroupedCard>
    )
  );
};

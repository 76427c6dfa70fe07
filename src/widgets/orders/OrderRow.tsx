import type {ListedOrder} from '../../features/api/orders/ordersApi';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {TagRow} from '../../shared/ui/TagRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {CENTRE_ICONS} from '../centres/centreIcons';
import {OrderTags} from './OrderTags';

type OrderRowProps = {order: ListedOrder; note?: string; namesPatient?: boolean};

export const OrderRow = ({order, note, namesPatient = false}: OrderRowProps) => {
  const {t} = useTranslation('centres');
  const {navigate} = useAppNavigation();
  const centreName = order.centreName ?? t('order.anyLab');
  return (
    <ListRow
      title={namesPatient ? order.patient.name : order.testType}
      subtitle={namesPatient ? `${order.testType} · ${centreName}` : centreName}
      icon={CENTRE_ICONS[order.centreType ?? 'lab']}
      note={note}
      onPress={() =>
        order.isUnsent ? navigate('Outbox') : navigate('Order', {orderId: order.id})
      }>
      <TagRow>
        <OrderTags order={order} />
      </TagRow>
    </ListRow>
  );
};

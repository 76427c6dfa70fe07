import {useTranslation} from 'react-i18next';

import {OPEN_ORDER_STATUSES, type OrderStatus} from '../../../contract/schemas/orders';
import type {ListedOrder} from '../../features/api/orders/useOrders';
import type {Tone} from '../../shared/theme/colors';
import {StatusTag} from '../../shared/ui/StatusTag';

const TONES: Record<OrderStatus, Tone> = {
  ordered: 'accent',
  received: 'warning',
  resulted: 'success',
  cancelled: 'neutral',
};

export const OrderTags = ({order: {status, isUnlinked, isUnsent}}: {order: ListedOrder}) => {
  const {t} = useTranslation(['centres', 'common']);
  return (
    <>
      <StatusTag tone={TONES[status]} label={t(`statuses.${status}`)} />
      {isUnsent && <StatusTag tone="warning" label={t('common:states.willSend')} />}
      {isUnlinked && OPEN_ORDER_STATUSES.includes(status) && (
        <StatusTag tone="danger" label={t('order.unlinked')} />
      )}
    </>
  );
};

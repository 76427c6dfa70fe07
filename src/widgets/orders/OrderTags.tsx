import {OPEN_ORDER_STATUSES} from '../../../contract/schemas/inboxFilters';
import type {OrderStatus} from '../../../contract/schemas/orders';
import type {ListedOrder} from '../../features/api/orders/ordersApi';
import {useIsOffline} from '../../features/redux/hooks';
import type {Tone} from '../../shared/theme/colors';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';
import {WillSendTag} from '../outbox/WillSendTag';

const TONES: Record<OrderStatus, Tone> = {
  ordered: 'accent',
  received: 'warning',
  resulted: 'success',
  cancelled: 'neutral',
};

export const OrderTags = ({
  order: {status, isUnlinked, hasNoUsers, isUnsent},
}: {
  order: ListedOrder;
}) => {
  const {t} = useTranslation(['centres', 'records']);
  const isOffline = useIsOffline();
  return (
    <>
      <StatusTag tone={TONES[status]} label={t(`statuses.${status}`)} />
      {isUnsent && isOffline && <WillSendTag />}
      {isUnsent && !isOffline && (
        <StatusTag tone="warning" label={t('records:prescription.states.sending')} />
      )}
      {isUnlinked && OPEN_ORDER_STATUSES.includes(status) && (
        <StatusTag tone="danger" label={t('order.unlinked')} />
      )}
      {hasNoUsers && !isUnlinked && status === 'ordered' && (
        <StatusTag tone="warning" label={t('order.notJoined')} />
      )}
    </>
  );
};

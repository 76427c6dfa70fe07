import {useStoredOrders} from '../../features/api/orders/useOrders';
import {uploadReport} from '../../features/api/reports/reportWrites';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useAppSelector} from '../../features/redux/hooks';
import {DataList} from '../../shared/ui/lists/DataList';
import {OrderTags} from '../orders/OrderTags';
import {WillSendTag} from '../outbox/WillSendTag';
import type {InboxListProps} from './inboxList';
import {InboxRow} from './InboxRow';

const FILTERS = {incoming: {status: 'ordered,received'}, done: {sort: 'closedAt'}} as const;

export const OrderInbox = ({view, q, ...list}: InboxListProps) => {
  const {navigate} = useAppNavigation();
  const when = useTimeFormats();
  const source = useStoredOrders({...FILTERS[view], q});
  const uploads = useAppSelector(uploadReport.selectPending);

  return (
    <DataList
      {...list}
      source={source}
      keyOf={order => order.id}
      captionOf={order => when.day(order.closedAt ?? order.createdAt)}
      renderRow={order => (
        <InboxRow
          patientName={order.patient.name}
          request={order.testType}
          sender={`${order.clinicName} · ${order.doctorName}`}
          time={when.time(order.closedAt ?? order.createdAt)}
          onPress={() => navigate('Order', {orderId: order.id})}>
          <OrderTags order={order} />
          {uploads.some(({input, reply}) => input.orderId === order.id && !reply) && (
            <WillSendTag />
          )}
        </InboxRow>
      )}
    />
  );
};

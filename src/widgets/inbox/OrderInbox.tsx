import {useOrdersInfiniteQuery} from '../../features/api/orders/ordersApi';
import {uploadReport} from '../../features/api/reports/reportWrites';
import {pickShownPages, usePagedSource} from '../../features/cache/useSource';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useAppSelector} from '../../features/redux/hooks';
import {DataList} from '../../shared/ui/lists/DataList';
import {OrderTags} from '../orders/OrderTags';
import {WillSendTag} from '../outbox/WillSendTag';
import type {InboxListProps} from './inboxList';
import {InboxRow} from './InboxRow';

const STATUSES = {incoming: 'ordered,received', done: 'resulted,cancelled'};

export const OrderInbox = ({view, q, ...list}: InboxListProps) => {
  const {navigate} = useAppNavigation();
  const when = useTimeFormats();
  const source = usePagedSource(
    useOrdersInfiniteQuery({status: STATUSES[view], q}, {selectFromResult: pickShownPages}),
  );
  const uploads = useAppSelector(uploadReport.selectPending);

  return (
    <DataList
      {...list}
      source={source}
      keyOf={order => order.id}
      captionOf={order => when.day(order.createdAt)}
      renderRow={order => (
        <InboxRow
          patientName={order.patient.name}
          request={order.testType}
          sender={`${order.clinicName} · ${order.doctorName}`}
          time={when.time(order.createdAt)}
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

import {useEffect, useState} from 'react';
import Plus from 'lucide-react-native/icons/plus';

import {OPEN_ORDER_STATUSES} from '../../../contract/schemas/inboxFilters';
import {receiveOrder} from '../../features/api/orders/orderWrites';
import type {ShownOrder} from '../../features/api/orders/useOrders';
import {enqueue} from '../../features/outbox/outboxActions';
import {useAppDispatch} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import type {LoadState} from '../../shared/ui/lists/listSource';
import {StaleBanner} from '../../shared/ui/lists/StaleBanner';
import {Notice} from '../../shared/ui/Notice';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {SideBySide} from '../../shared/ui/screen/SideBySide';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormFooter} from '../forms/FormFooter';
import {ResultFields} from '../reports/ResultFields';
import {useResultForm} from '../reports/useResultForm';
import {WaitingUploads} from '../reports/WaitingUploads';
import {OrderDetails} from './OrderDetails';

export const CentreOrder = ({order, source}: {order: ShownOrder; source: LoadState}) => {
  const {t} = useTranslation('centres');
  const dispatch = useAppDispatch();
  const toaster = useToaster();
  const {form, lab, reportId} = useResultForm(order);
  const [isAdding, setIsAdding] = useState(false);
  const {id, patientId, status} = order;
  const showsForm = OPEN_ORDER_STATUSES.includes(status) || isAdding || form.isDirty;

  const handleAdd = () => {
    setIsAdding(true);
    if (status === 'cancelled') {
      form.setValue('isUrgent', true);
    }
  };

  useEffect(() => {
    if (status === 'ordered') {
      dispatch(enqueue(receiveOrder({id, patientId}))).catch(toaster.problem);
    }
  }, [dispatch, toaster, id, patientId, status]);

  return (
    <ScrollScreen
      title={t('order.title')}
      subtitle={order.patient.name}
      width={showsForm ? 'full' : 'reading'}
      footer={
        showsForm ? (
          <FormFooter form={form} submitLabel={t('result.submit')} />
        ) : (
          <Button
            variant="tint"
            icon={Plus}
            label={t(status === 'cancelled' ? 'result.sendUrgent' : 'result.addAnother')}
            onPress={handleAdd}
          />
        )
      }>
      <StaleBanner source={source} />
      {status === 'cancelled' && (
        <Gutter>
          <Notice tone="danger" text={t('order.cancelled')} />
        </Gutter>
      )}
      <SideBySide
        first={
          <>
            <OrderDetails order={order} otherParty={order.clinicName} />
            <WaitingUploads isShown={report => report.orderId === id && report.id !== reportId} />
          </>
        }
        second={
          showsForm && <ResultFields form={form} lab={lab} reportId={reportId} order={order} />
        }
      />
    </ScrollScreen>
  );
};

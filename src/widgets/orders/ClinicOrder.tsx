import {OPEN_ORDER_STATUSES} from '../../../contract/schemas/inboxFilters';
import {cancelOrder} from '../../features/api/orders/orderWrites';
import type {ShownOrder} from '../../features/api/orders/useOrders';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSend} from '../../features/outbox/useSend';
import {useMember} from '../../features/session/useSession';
import {useConfirmedAction} from '../../features/toasts/useConfirmedAction';
import {Button} from '../../shared/ui/Button';
import type {LoadState} from '../../shared/ui/lists/listSource';
import {StaleBanner} from '../../shared/ui/lists/StaleBanner';
import {Notice} from '../../shared/ui/Notice';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {OrderDetails} from './OrderDetails';
import {PaperResult} from './PaperResult';

export const ClinicOrder = ({order, source}: {order: ShownOrder; source: LoadState}) => {
  const {t} = useTranslation('centres', {keyPrefix: 'order'});
  const {navigate} = useAppNavigation();
  const confirmAndRun = useConfirmedAction();
  const send = useSend();
  const isDoctor = useMember()?.role === 'doctor';
  const isOpen = OPEN_ORDER_STATUSES.includes(order.status);

  const handleCancel = () =>
    confirmAndRun({
      title: t('cancelQuestion', {test: order.testType, name: order.patient.name}),
      confirmLabel: t('cancel'),
      cancelLabel: t('keep'),
      isDanger: true,
      action: () => send(cancelOrder(order)),
    });

  return (
    <ScrollScreen
      title={t('title')}
      footer={
        isDoctor && isOpen && <Button variant="grey" label={t('cancel')} onPress={handleCancel} />
      }>
      <StaleBanner source={source} />
      {(order.isUnlinked || order.hasNoUsers) && isOpen && (
        <Gutter>
          <Notice
            tone="warning"
            text={t(order.isUnlinked ? 'unlinkedHelp' : 'notJoinedHelp', {
              centre: order.centreName,
            })}
          />
        </Gutter>
      )}
      <OrderDetails
        order={order}
        otherParty={order.centreName ?? t('anyLab')}
        onOpenPatient={() => navigate('PatientDetail', {patientId: order.patientId})}
      />
      {!order.centreId && order.status !== 'cancelled' && <PaperResult order={order} />}
    </ScrollScreen>
  );
};

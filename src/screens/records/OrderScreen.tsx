import {useOrder} from '../../features/api/orders/useOrders';
import type {RouteProps} from '../../features/navigation/routes';
import {useMember} from '../../features/session/useSession';
import {NotLoadedScreen} from '../../shared/ui/screen/NotLoadedScreen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {CentreOrder} from '../../widgets/orders/CentreOrder';
import {ClinicOrder} from '../../widgets/orders/ClinicOrder';

export const OrderScreen = ({route: {params}}: RouteProps<'Order'>) => {
  const {t} = useTranslation('centres');
  const source = useOrder(params.orderId);
  const Order = useMember()?.role === 'centre' ? CentreOrder : ClinicOrder;

  return source.data ? (
    <Order key={source.data.id} order={source.data} source={source} />
  ) : (
    <NotLoadedScreen title={t('order.title')} source={source} />
  );
};

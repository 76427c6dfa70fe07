import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';

import type {Centre} from '../../../contract/schemas/centres';
import {placeOrders} from '../../features/api/orders/orderWrites';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';

export type OrderTarget = {visitId: string; patientId: string; patientName: string};

export const usePlaceOrders = (target: OrderTarget) => {
  const {t} = useTranslation('centres');
  const send = useSend();
  const toaster = useToaster();

  return async (centre: Centre, testTypes: string[], note = '') => {
    const {id: centreId, name: centreName, type: centreType} = centre;
    const tests = testTypes.map(testType => ({id: newId(), testType}));
    if (await send(placeOrders({...target, centreId, centreName, centreType, note, tests}))) {
      toaster.about(target.patientName).success(t('ordering.sent', {centre: centreName}));
    }
  };
};

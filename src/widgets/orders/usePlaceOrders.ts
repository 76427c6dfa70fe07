import {v4 as newId} from 'uuid';

import {isSameText} from '../../../contract/rules/visits/textList';
import type {Centre} from '../../../contract/schemas/centres';
import {placeOrders, toDestination} from '../../features/api/orders/orderWrites';
import {changePlan} from '../../features/api/visits/visitPlan';
import {useSend} from '../../features/outbox/useSend';
import {useAppDispatch} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useTranslation} from '../../shared/ui/useTranslation';

export type OrderTarget = {visitId: string; patientId: string; patientName: string};

export const usePlaceOrders = (target: OrderTarget) => {
  const {t} = useTranslation('centres');
  const send = useSend();
  const toaster = useToaster();
  const dispatch = useAppDispatch();

  return async (centre: Centre | null, testTypes: string[], note = '') => {
    const tests = testTypes.map(testType => ({id: newId(), testType}));
    const isSent = await send(placeOrders({...target, ...toDestination(centre), note, tests}));
    // A group may have drafted the same tests, which must not be ordered twice.
    dispatch(
      changePlan(target, plan => ({
        tests: plan.tests.filter(
          ({testType}) => !testTypes.some(each => isSameText(each, testType)),
        ),
      })),
    );
    if (isSent) {
      toaster
        .about(target.patientName)
        .success(centre ? t('ordering.sent', {centre: centre.name}) : t('ordering.onSheet'));
    }
  };
};

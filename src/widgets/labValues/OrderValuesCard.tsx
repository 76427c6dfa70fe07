import type {Order} from '../../../contract/schemas/orders';
import {useShownLabValues} from '../../features/api/labValues/useLabValues';
import {DatedValuesCard} from './DatedValuesCard';

export const OrderValuesCard = ({order: {id, patientId}}: {order: Order}) => (
  <DatedValuesCard
    patientId={patientId}
    values={useShownLabValues(patientId).valid.filter(({orderId}) => orderId === id)}
  />
);

import type {ChangeOrderInput, Order} from '../../../../contract/schemas/orders';
import type {Call} from '../../shared/http/call';
import {accessDenied} from '../../shared/refusals/Refusal';
import {lockOrder, moveOrder, refuseIfOrderIs, notifyCentre} from './orderMoves';

const receive = async (call: Call, order: Order): Promise<Order> => {
  refuseIfOrderIs('cancelled', order);
  return order.status === 'ordered' ? moveOrder(call, order, 'received') : order;
};

const cancel = async (call: Call, order: Order): Promise<Order> => {
  refuseIfOrderIs('resulted', order);
  if (order.status === 'cancelled') {
    return order;
  }
  notifyCentre(call, order, 'orderCancelled');
  return moveOrder(call, order, 'cancelled');
};

/** The centre receives an order by opening it; a doctor cancels it. */
export const changeOrder = async (
  call: Call<'doctor' | 'centre'>,
  id: string,
  {status}: ChangeOrderInput,
) => {
  const isCentre = call.actor.role === 'centre';
  if (isCentre !== (status === 'received')) {
    throw accessDenied();
  }
  return (isCentre ? receive : cancel)(call, await lockOrder(call, id));
};

import type {Page} from '../../../../contract/schemas/common';
import type {Order, PlaceOrdersInput} from '../../../../contract/schemas/orders';
import {defineWrite} from '../../outbox/defineWrite';
import {changeTags} from '../../cache/tags';

type NewOrders = Omit<PlaceOrdersInput, 'tests'> &
  Pick<Order, 'patientId' | 'centreName' | 'centreType'> & {
    tests: Pick<Order, 'id' | 'testType'>[];
    patientName: string;
  };

const NOT_TOLD = {key: 'centres:writes.centreNotTold'};

export const placeOrders = defineWrite<NewOrders, Page<Order>>(
  'placeOrders',
  ({visitId, centreId, note, tests, patientId, patientName}) => ({
    method: 'POST',
    path: '/orders/batch',
    body: {visitId, centreId, note, tests},
    creates: tests.map(test => test.id),
    needs: [visitId],
    refreshes: [...changeTags('Order', patientId), 'Centre'],
    title: {
      key: 'centres:writes.order',
      values: {name: patientName, tests: tests.map(test => test.testType).join(', ')},
    },
    caveat: NOT_TOLD,
    fix: {screen: 'PatientDetail', params: {patientId}},
  }),
);

export const receiveOrder = defineWrite<Pick<Order, 'id' | 'patientId'>, Order>(
  'receiveOrder',
  ({id, patientId}) => ({
    method: 'PATCH',
    path: `/orders/${id}`,
    body: {status: 'received'},
    slot: `receive:${id}`,
    refreshes: changeTags('Order', patientId),
  }),
);

export const cancelOrder = defineWrite<Order, Order>(
  'cancelOrder',
  ({id, patientId, patient, testType}) => ({
    method: 'PATCH',
    path: `/orders/${id}`,
    body: {status: 'cancelled'},
    refreshes: changeTags('Order', patientId),
    title: {key: 'centres:writes.cancel', values: {name: patient.name, test: testType}},
    caveat: NOT_TOLD,
    fix: {screen: 'Order', params: {orderId: id}},
  }),
);

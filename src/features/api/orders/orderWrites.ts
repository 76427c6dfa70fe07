import type {Centre} from '../../../../contract/schemas/centres';
import type {Order, PlaceOrdersInput} from '../../../../contract/schemas/orders';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';
import {changeTags} from '../../cache/tags';

type NewOrders = Omit<PlaceOrdersInput, 'tests'> &
  Pick<Order, 'patientId' | 'centreName' | 'centreType'> & {
    tests: Pick<Order, 'id' | 'testType'>[];
    patientName: string;
  };

const caveatFor = (centreId: string | null) =>
  centreId ? ({key: 'centres:writes.centreNotTold'} as const) : undefined;

/** A centre of null is any lab. */
export const toDestination = (centre: Centre | null) => ({
  centreId: centre?.id ?? null,
  centreName: centre?.name ?? null,
  centreType: centre?.type ?? null,
});

export const placeOrders = defineWrite(
  'placeOrders',
  ({visitId, centreId, note, tests, patientId, patientName}: NewOrders) => ({
    ...toRequest('POST /orders/batch', {visitId, centreId, note, tests}),
    creates: tests.map(test => test.id),
    needs: [visitId],
    refreshes: [...changeTags('Order', patientId), ...changeTags('Chart', patientId), 'Centre'],
    title: {
      key: 'centres:writes.order',
      values: {name: patientName, tests: tests.map(test => test.testType).join(', ')},
    },
    caveat: caveatFor(centreId),
    fix: {screen: 'PatientDetail', params: {patientId}},
  }),
);

export const receiveOrder = defineWrite(
  'receiveOrder',
  ({id, patientId}: Pick<Order, 'id' | 'patientId'>) => ({
    ...toRequest('PATCH /orders/:id', {id, status: 'received'}),
    slot: `receive:${id}`,
    refreshes: changeTags('Order', patientId),
  }),
);

export const cancelOrder = defineWrite(
  'cancelOrder',
  ({id, patientId, patient, testType, centreId}: Order) => ({
    ...toRequest('PATCH /orders/:id', {id, status: 'cancelled'}),
    refreshes: changeTags('Order', patientId),
    title: {key: 'centres:writes.cancel', values: {name: patient.name, test: testType}},
    caveat: caveatFor(centreId),
    fix: {screen: 'Order', params: {orderId: id}},
  }),
);

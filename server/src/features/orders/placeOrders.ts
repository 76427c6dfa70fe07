import {randomUUID} from 'node:crypto';

import type {PlaceOrdersInput} from '../../../../contract/schemas/orders';
import type {Call} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {selectLinkedCentres} from '../centres/listCentres';
import {visits} from '../visits/tables';
import {announceOrder, notifyCentre} from './orderMoves';
import {readOrders} from './readOrders';
import {orders} from './tables';

/** One order for each test, and one notice for them all. A test sent again under its ID is left as it is. */
export const placeOrders = async (call: Call<'doctor'>, {tests, ...referral}: PlaceOrdersInput) => {
  const {scope, actor, doneAt} = call;
  const {visitId, centreId} = referral;
  const {patientId} = await scope.lock(visits, visitId);
  if (centreId && foundOrDenied(await selectLinkedCentres(call, centreId)).type === 'pharmacy') {
    throw new Refusal(400, 'centre_takes_no_tests', {field: 'centreId'});
  }
  const shared = {...referral, patientId, doctorId: actor.memberId, createdAt: doneAt};
  const rows = tests.map(({id = randomUUID(), testType}) => ({...shared, id, testType}));
  const inserted = await scope
    .insert(orders, ...rows)
    .onConflictDoNothing()
    .returning({id: orders.id});

  const stored = await readOrders(
    call,
    rows.map(row => row.id),
  );
  const referred = stored.filter(order => order.visitId === visitId && order.centreId === centreId);
  const placed = rows.map(({id, testType}) =>
    foundOrDenied(referred.filter(order => order.id === id && order.testType === testType)),
  );

  const fresh = placed.filter(order => inserted.some(({id}) => id === order.id));
  fresh.forEach(order => announceOrder(call, order, 'ordered'));
  if (fresh[0]) {
    notifyCentre(call, fresh[0], 'orderPlaced');
  }
  return placed;
};

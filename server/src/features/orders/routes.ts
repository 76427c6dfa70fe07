import {type Feature, route} from '../../shared/http/route';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {changeOrder} from './changeOrder';
import {placeOrders} from './placeOrders';
import {findOrder, listOrders} from './readOrders';
import {orderRecord} from './record';

export const ordersFeature: Feature = {
  routes: [
    route('POST /orders', async (call, {body: {id, testType, ...referral}}) =>
      foundOrDenied(await placeOrders(call, {...referral, tests: [{id, testType}]})),
    ),
    route('POST /orders/batch', async (call, {body}) => ({
      items: await placeOrders(call, body),
      nextCursor: null,
    })),
    route('GET /orders', (call, {query}) => listOrders(call, query)),
    route('GET /orders/:id', (call, {params}) => findOrder(call, params.id)),
    route('PATCH /orders/:id', (call, {params, body}) => changeOrder(call, params.id, body)),
  ],
  recordKinds: [orderRecord],
};

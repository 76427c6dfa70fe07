import {ROLES} from '../../../../contract/schemas/accounts';
import {idParams, pageOf} from '../../../../contract/schemas/common';
import {
  changeOrderInput,
  inboxSchema,
  orderQuery,
  orderSchema,
  placeOrderInput,
  placeOrdersInput,
} from '../../../../contract/schemas/orders';
import {type Feature, route} from '../../shared/http/route';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {changeOrder} from './changeOrder';
import {countInbox} from './countInbox';
import {placeOrders} from './placeOrders';
import {findOrder, listOrders} from './readOrders';

export const ordersFeature: Feature = {
  routes: [
    route({
      method: 'post',
      path: '/orders',
      summary: 'Order a test from a linked centre',
      allow: ['doctor'],
      body: placeOrderInput,
      reply: orderSchema,
      status: 201,
      handle: async (call, {body: {id, testType, ...referral}}) =>
        foundOrDenied(await placeOrders(call, {...referral, tests: [{id, testType}]})),
    }),
    route({
      method: 'post',
      path: '/orders/batch',
      summary: 'Order several tests from one centre, all or none',
      allow: ['doctor'],
      body: placeOrdersInput,
      reply: pageOf(orderSchema),
      status: 201,
      handle: async (call, {body}) => ({items: await placeOrders(call, body), nextCursor: null}),
    }),
    route({
      method: 'get',
      path: '/orders',
      summary: 'List test orders, newest first',
      allow: ROLES,
      query: orderQuery,
      reply: pageOf(orderSchema),
      handle: (call, {query}) => listOrders(call, query),
    }),
    route({
      method: 'get',
      path: '/orders/:id',
      summary: 'Read a test order',
      allow: ROLES,
      params: idParams,
      reply: orderSchema,
      handle: (call, {params}) => findOrder(call, params.id),
    }),
    route({
      method: 'patch',
      path: '/orders/:id',
      summary: 'Mark an order received (its centre), or cancel it (a doctor)',
      allow: ['doctor', 'centre'],
      params: idParams,
      body: changeOrderInput,
      reply: orderSchema,
      handle: (call, {params, body}) => changeOrder(call, params.id, body),
    }),
    route({
      method: 'get',
      path: '/inbox',
      summary: "Count a doctor's unseen results, or a centre's open orders and prescriptions",
      allow: ['doctor', 'centre'],
      reply: inboxSchema,
      handle: countInbox,
    }),
  ],
};

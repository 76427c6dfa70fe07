import {ROLES} from '../schemas/accounts';
import {idParams, pageOf} from '../schemas/common';
import {
  changeOrderInput,
  inboxSchema,
  orderQuery,
  orderSchema,
  placeOrderInput,
  placeOrdersInput,
} from '../schemas/orders';
import type {EndpointTable} from './endpoint';

export const orderEndpoints = {
  'POST /orders': {
    summary: 'Order a test from a linked centre, or for any lab',
    allow: ['doctor'],
    body: placeOrderInput,
    reply: orderSchema,
    status: 201,
  },
  'POST /orders/batch': {
    summary: 'Order several tests from one centre, all or none',
    allow: ['doctor'],
    body: placeOrdersInput,
    reply: pageOf(orderSchema),
    status: 201,
  },
  'GET /orders': {
    summary: 'List test orders, newest first',
    allow: ROLES,
    reads: 'order',
    query: orderQuery,
    reply: pageOf(orderSchema),
  },
  'GET /orders/:id': {
    summary: 'Read a test order',
    allow: ROLES,
    reads: 'order',
    params: idParams,
    reply: orderSchema,
  },
  'PATCH /orders/:id': {
    summary: 'Mark an order received (its centre), or cancel it (a doctor)',
    allow: ['doctor', 'centre'],
    params: idParams,
    body: changeOrderInput,
    reply: orderSchema,
  },
  'GET /inbox': {
    summary: "Count a doctor's unseen results, or a centre's open orders and prescriptions",
    allow: ['doctor', 'centre'],
    reply: inboxSchema,
  },
} as const satisfies EndpointTable;

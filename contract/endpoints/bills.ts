import {TEAM} from '../schemas/accounts';
import {
  billChangeSchema,
  billQuery,
  billSchema,
  changeBillInput,
  createBillInput,
  paymentInput,
  paymentSchema,
  receiptQuery,
} from '../schemas/bills';
import {idParams, pageOf} from '../schemas/common';
import type {EndpointTable} from './endpoint';

export const billEndpoints = {
  'GET /bills': {
    summary: 'List bills, newest first',
    allow: [...TEAM, 'patient'],
    reads: 'bill',
    query: billQuery,
    reply: pageOf(billSchema),
  },
  'GET /bills/today': {
    summary: "List the bills made or paid today, and their patients' earlier dues",
    allow: TEAM,
    reads: 'bill',
    reply: pageOf(billSchema),
  },
  'GET /bills/:id': {
    summary: 'Read a bill with its payments',
    allow: [...TEAM, 'patient'],
    reads: 'bill',
    params: idParams,
    reply: billSchema,
  },
  'GET /bills/:id/history': {
    summary: 'List what a bill charged before each change',
    allow: TEAM,
    params: idParams,
    reply: pageOf(billChangeSchema),
  },
  'GET /bills/:id/pdf': {
    summary: 'Get a bill with its receipts as a PDF',
    allow: [...TEAM, 'patient'],
    params: idParams,
    query: receiptQuery,
    reply: 'application/pdf',
  },
  'POST /bills': {
    summary: 'Make a bill of its own, apart from any that a visit makes',
    allow: TEAM,
    body: createBillInput,
    reply: billSchema,
    status: 201,
  },
  'PATCH /bills/:id': {
    summary: "Change a bill's lines or discount, or waive it",
    allow: TEAM,
    params: idParams,
    body: changeBillInput,
    reply: billSchema,
  },
  'POST /bills/:id/payments': {
    summary: 'Record a payment or, with a negative amount and a reason, a refund',
    allow: TEAM,
    params: idParams,
    body: paymentInput,
    reply: paymentSchema,
    status: 201,
  },
} as const satisfies EndpointTable;

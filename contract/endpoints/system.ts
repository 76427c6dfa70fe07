import * as z from 'zod';

import {ROLES} from '../schemas/accounts';
import {batchQuery, batchSchema} from '../schemas/batch';
import {requiredTextInput} from '../schemas/common';
import type {EndpointTable} from './endpoint';

const statusSchema = z.object({status: z.literal('ok')});

export const systemEndpoints = {
  'GET /events': {
    summary: 'Follow changes as server-sent events',
    allow: ROLES,
    query: z.object({
      include: z.enum(['concerns']).optional().meta({
        description: 'For doctors and staff: adds the events `next.concerns` and `patient.queued`',
      }),
    }),
    reply: 'text/event-stream',
  },
  'GET /batch': {
    summary:
      'Make several reads at once. Each is checked, answered and logged as it would be alone',
    allow: ROLES,
    query: batchQuery,
    reply: batchSchema,
  },
  'GET /healthz': {
    summary: 'Check that the server is running',
    allow: 'anyone',
    reply: statusSchema,
  },
  'GET /readyz': {
    summary: 'Check that the server can reach its database',
    allow: 'anyone',
    reply: statusSchema,
  },
  'GET /writes/:key': {
    summary: 'Check whether your write with this Idempotency-Key has been applied',
    allow: ROLES,
    params: z.object({key: requiredTextInput(200)}),
    reply: z.object({isReceived: z.boolean()}),
  },
} as const satisfies EndpointTable;

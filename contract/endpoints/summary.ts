import {TEAM} from '../schemas/accounts';
import {summaryQuery, summarySchema} from '../schemas/summary';
import type {EndpointTable} from './endpoint';

export const summaryEndpoints = {
  'GET /summary': {
    summary: "Sum up the clinic's day or month",
    allow: TEAM,
    adminOnly: true,
    query: summaryQuery,
    reply: summarySchema,
  },
} as const satisfies EndpointTable;

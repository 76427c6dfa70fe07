import {TEAM} from '../schemas/accounts';
import {recallListSchema, recallQuery} from '../schemas/recall';
import type {EndpointTable} from './endpoint';

export const recallEndpoints = {
  'GET /recall': {
    summary: 'List living patients by condition, current medicine, last visit and overdue refill',
    allow: TEAM,
    query: recallQuery,
    reply: recallListSchema,
  },
} as const satisfies EndpointTable;

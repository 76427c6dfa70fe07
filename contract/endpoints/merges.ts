import {TEAM} from '../schemas/accounts';
import {idParams, pageOf} from '../schemas/common';
import {mergeInput, mergeQuery, mergeSchema} from '../schemas/patients';
import type {EndpointTable} from './endpoint';

export const mergeEndpoints = {
  'POST /merges': {
    summary: 'Merge a duplicate patient into the record that is kept',
    allow: TEAM,
    body: mergeInput,
    reply: mergeSchema,
    status: 201,
  },
  'GET /merges': {
    summary: 'List the records merged into a patient, newest first',
    allow: TEAM,
    query: mergeQuery,
    reply: pageOf(mergeSchema),
  },
  'POST /merges/:id/undo': {
    summary: 'Undo a merge',
    allow: TEAM,
    params: idParams,
    reply: mergeSchema,
  },
} as const satisfies EndpointTable;

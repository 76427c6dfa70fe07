import {TEAM} from '../schemas/accounts';
import {idParams, pageOf} from '../schemas/common';
import {
  additionSchema,
  mergeInput,
  mergeQuery,
  mergeSchema,
  undoMergeInput,
} from '../schemas/merges';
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
  'GET /merges/:id/additions': {
    summary: 'List what was added since a merge, and whose each would be if it were undone',
    allow: TEAM,
    params: idParams,
    reply: pageOf(additionSchema),
  },
  'POST /merges/:id/undo': {
    summary: 'Undo a merge',
    allow: TEAM,
    params: idParams,
    body: undoMergeInput,
    reply: mergeSchema,
  },
} as const satisfies EndpointTable;

import {TEAM} from '../schemas/accounts';
import {idParams, pageOf} from '../schemas/common';
import {
  changeVisitInput,
  listedVisitSchema,
  startVisitInput,
  visitChangeSchema,
  visitQuery,
  visitSchema,
} from '../schemas/visits';
import type {EndpointTable} from './endpoint';

export const visitEndpoints = {
  'POST /visits': {
    summary: 'Start a visit with no token',
    allow: ['doctor'],
    body: startVisitInput,
    reply: visitSchema,
    status: 201,
  },
  'GET /visits': {
    summary: "List a patient's visits, or your own open ones",
    allow: TEAM,
    reads: 'visit',
    query: visitQuery,
    reply: pageOf(listedVisitSchema),
  },
  'GET /visits/:id': {
    summary: 'Read a visit',
    allow: TEAM,
    reads: 'visit',
    params: idParams,
    reply: listedVisitSchema,
  },
  'GET /visits/:id/history': {
    summary: "List the earlier values of a visit's notes, diagnosis and advice, newest first",
    allow: TEAM,
    params: idParams,
    reply: pageOf(visitChangeSchema),
  },
  'PATCH /visits/:id': {
    summary: 'Write or amend the notes, diagnosis or advice of your own visit, or finish it',
    allow: ['doctor'],
    params: idParams,
    body: changeVisitInput,
    reply: visitSchema,
  },
} as const satisfies EndpointTable;

import {TEAM} from '../schemas/accounts';
import {idParams, pageOf} from '../schemas/common';
import {
  changeFollowUpInput,
  createFollowUpInput,
  followUpQuery,
  followUpSchema,
} from '../schemas/followUps';
import type {EndpointTable} from './endpoint';

export const followUpEndpoints = {
  'GET /followups': {
    summary: 'List follow-ups by due date',
    allow: [...TEAM, 'patient'],
    reads: 'followUp',
    query: followUpQuery,
    reply: pageOf(followUpSchema),
  },
  'POST /followups': {
    summary: 'Set a follow-up and tell the patient',
    allow: TEAM,
    body: createFollowUpInput,
    reply: followUpSchema,
    status: 201,
  },
  'PATCH /followups/:id': {
    summary: 'Reschedule, complete or cancel a follow-up',
    allow: TEAM,
    params: idParams,
    body: changeFollowUpInput,
    reply: followUpSchema,
  },
} as const satisfies EndpointTable;

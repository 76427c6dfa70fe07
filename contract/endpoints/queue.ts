import {TEAM} from '../schemas/accounts';
import {idParams} from '../schemas/common';
import {
  changeEntryInput,
  checkInInput,
  queueQuery,
  queueSchema,
  waitEntrySchema,
} from '../schemas/queue';
import type {EndpointTable} from './endpoint';

export const queueEndpoints = {
  'GET /queue': {
    summary: 'List active wait entries in order; a patient gets only their own',
    allow: [...TEAM, 'patient'],
    query: queueQuery,
    reply: queueSchema,
  },
  'POST /waitlist/checkin': {
    summary: 'Check a patient in; a repeat gets 200 and the entry that they hold',
    allow: [...TEAM, 'patient'],
    body: checkInInput,
    reply: waitEntrySchema,
    status: 201,
  },
  'PATCH /waitlist/:id': {
    summary: "Change an entry's status, reorder it, transfer it or mark it arrived",
    allow: [...TEAM, 'patient'],
    params: idParams,
    body: changeEntryInput,
    reply: waitEntrySchema,
  },
} as const satisfies EndpointTable;

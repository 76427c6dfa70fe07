import {TEAM} from '../schemas/accounts';
import {
  centreListSchema,
  centreSchema,
  inviteCentreInput,
  linkCentreInput,
  linkCodeSchema,
} from '../schemas/centres';
import {idParams} from '../schemas/common';
import type {EndpointTable} from './endpoint';

export const centreEndpoints = {
  'GET /centres': {
    summary: "List a clinic's linked centres, or read your own centre and its clinics",
    allow: [...TEAM, 'centre'],
    reply: centreListSchema,
  },
  'POST /centres': {
    summary: 'Create and link a centre, and invite its first user',
    allow: TEAM,
    adminOnly: true,
    body: inviteCentreInput,
    reply: centreSchema,
    status: 201,
  },
  'POST /centres/codes': {
    summary: 'Make a one-time code with which a centre links itself to this clinic',
    allow: TEAM,
    adminOnly: true,
    hasSecret: true,
    reply: linkCodeSchema,
    status: 201,
  },
  'POST /centres/link': {
    summary: 'Link your centre to the clinic that gave you this code',
    allow: ['centre'],
    adminOnly: true,
    hasSecret: true,
    body: linkCentreInput,
    reply: centreSchema,
  },
  'POST /centres/:id/invite': {
    summary: 'Replace the first invite of a centre that nobody has joined yet',
    allow: TEAM,
    adminOnly: true,
    params: idParams,
    body: inviteCentreInput.pick({email: true}),
  },
  'DELETE /centres/:id': {
    summary: 'Unlink a centre. Its access ends at once, and the clinic keeps its reports',
    allow: TEAM,
    adminOnly: true,
    params: idParams,
  },
} as const satisfies EndpointTable;

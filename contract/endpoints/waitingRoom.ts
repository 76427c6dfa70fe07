import {TEAM} from '../schemas/accounts';
import {idParams, pageOf} from '../schemas/common';
import {
  displayLinkInput,
  displayLinkSchema,
  linkKeyParams,
  lobbySchema,
  waitingRoomSchema,
  tokenPageSchema,
} from '../schemas/waitingRoom';
import type {EndpointTable} from './endpoint';

export const waitingRoomEndpoints = {
  'GET /lobby': {
    summary: "Get the length of each doctor's queue; a patient also gets their family's tokens",
    allow: [...TEAM, 'patient'],
    reply: lobbySchema,
  },
  'GET /tokens/:key': {
    summary: "Get one token's place, by its link",
    allow: 'anyone',
    params: linkKeyParams,
    reply: tokenPageSchema,
  },
  'GET /tokens/:key/events': {
    summary: 'Follow the queue, by a token link',
    allow: 'anyone',
    params: linkKeyParams,
    reply: 'text/event-stream',
  },
  'GET /displays/:key': {
    summary: 'Get what a waiting-room display shows',
    allow: 'anyone',
    params: linkKeyParams,
    reply: waitingRoomSchema,
  },
  'GET /displays/:key/events': {
    summary: 'Follow the queue, by a display link',
    allow: 'anyone',
    params: linkKeyParams,
    reply: 'text/event-stream',
  },
  'GET /display-links': {
    summary: 'List the links for waiting-room displays',
    allow: TEAM,
    adminOnly: true,
    reply: pageOf(displayLinkSchema),
  },
  'POST /display-links': {
    summary: 'Make a link for a waiting-room display',
    allow: TEAM,
    adminOnly: true,
    body: displayLinkInput,
    reply: displayLinkSchema,
    status: 201,
  },
  'DELETE /display-links/:id': {
    summary: 'Revoke a display link',
    allow: TEAM,
    adminOnly: true,
    params: idParams,
  },
} as const satisfies EndpointTable;

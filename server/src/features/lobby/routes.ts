import {TEAM} from '../../../../contract/schemas/accounts';
import {idParams, pageOf} from '../../../../contract/schemas/common';
import {
  displayLinkInput,
  displayLinkSchema,
  linkKeyParams,
  lobbySchema,
  tokenPageSchema,
} from '../../../../contract/schemas/lobby';
import {toLink, toLobby} from '../../shared/events/audiences';
import {type Feature, type PublicCall, route} from '../../shared/http/route';
import {
  createDisplayLink,
  findDisplayLink,
  listDisplayLinks,
  revokeDisplayLink,
} from './displayLinks';
import {readLobby} from './readLobby';
import {findTokenLink, readTokenPage} from './tokenLink';

const BY_LINK = {method: 'get', allow: 'anyone', params: linkKeyParams} as const;
const BY_ADMIN = {allow: TEAM, adminOnly: true} as const;

const followLobby = (
  {services, http}: PublicCall,
  {
    id,
    clinicId,
    doctorId,
    endsAt,
  }: {id: string; clinicId: string; doctorId?: string; endsAt?: Date},
) =>
  services.hub.subscribe(http.env.outgoing, {
    holder: toLink(id),
    audiences: [toLobby(clinicId)],
    doctorId,
    endsAt,
  });

export const lobbyFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/lobby',
      summary: "Get the length of each doctor's queue",
      allow: [...TEAM, 'patient'],
      reply: lobbySchema,
      handle: call => readLobby(call, call.actor.clinicId),
    }),
    route({
      ...BY_LINK,
      path: '/tokens/:key',
      summary: "Get one token's place, by its link",
      reply: tokenPageSchema,
      handle: (call, {params}) => readTokenPage(call, params.key),
    }),
    route({
      ...BY_LINK,
      path: '/tokens/:key/events',
      summary: 'Follow the queue, by a token link',
      reply: 'text/event-stream',
      handle: async (call, {params}) => followLobby(call, await findTokenLink(call, params.key)),
    }),
    route({
      ...BY_LINK,
      path: '/displays/:key',
      summary: 'Get what a waiting-room display shows',
      reply: lobbySchema,
      handle: async (call, {params}) =>
        readLobby(call, (await findDisplayLink(call, params.key)).clinicId),
    }),
    route({
      ...BY_LINK,
      path: '/displays/:key/events',
      summary: 'Follow the queue, by a display link',
      reply: 'text/event-stream',
      handle: async (call, {params}) => followLobby(call, await findDisplayLink(call, params.key)),
    }),
    route({
      ...BY_ADMIN,
      method: 'get',
      path: '/display-links',
      summary: 'List the links for waiting-room displays',
      reply: pageOf(displayLinkSchema),
      handle: listDisplayLinks,
    }),
    route({
      ...BY_ADMIN,
      method: 'post',
      path: '/display-links',
      summary: 'Make a link for a waiting-room display',
      body: displayLinkInput,
      reply: displayLinkSchema,
      status: 201,
      handle: (call, {body}) => createDisplayLink(call, body.name),
    }),
    route({
      ...BY_ADMIN,
      method: 'delete',
      path: '/display-links/:id',
      summary: 'Revoke a display link',
      params: idParams,
      handle: (call, {params}) => revokeDisplayLink(call, params.id),
    }),
  ],
};

import {toLink, toLobby} from '../../shared/events/audiences';
import type {PublicCall} from '../../shared/http/call';
import {type Feature, route} from '../../shared/http/route';
import {
  createDisplayLink,
  findDisplayLink,
  listDisplayLinks,
  revokeDisplayLink,
} from './displayLinks';
import {readLobby} from './readLobby';
import {findTokenLink, readTokenPage} from './tokenLink';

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
    route('GET /lobby', call => readLobby(call, call.actor.clinicId)),
    route('GET /tokens/:key', (call, {params}) => readTokenPage(call, params.key)),
    route('GET /tokens/:key/events', async (call, {params}) =>
      followLobby(call, await findTokenLink(call, params.key)),
    ),
    route('GET /displays/:key', async (call, {params}) =>
      readLobby(call, (await findDisplayLink(call, params.key)).clinicId),
    ),
    route('GET /displays/:key/events', async (call, {params}) =>
      followLobby(call, await findDisplayLink(call, params.key)),
    ),
    route('GET /display-links', listDisplayLinks),
    route('POST /display-links', (call, {body}) => createDisplayLink(call, body.name)),
    route('DELETE /display-links/:id', (call, {params}) => revokeDisplayLink(call, params.id)),
  ],
};

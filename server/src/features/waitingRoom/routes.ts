import {toBoards, toLink, toWaitingRoom} from '../../shared/events/audiences';
import type {PublicCall} from '../../shared/http/call';
import {type Feature, route} from '../../shared/http/route';
import {databaseRestored} from '../../shared/restore/noticeRestore';
import {
  createDisplayLink,
  findDisplayLink,
  listDisplayLinks,
  revokeAllDisplayLinks,
  revokeDisplayLink,
} from './displayLinks';
import {readLobby} from './readLobby';
import {readWaitingRoom} from './readWaitingRoom';
import {findTokenLink, readTokenPage} from './tokenLink';

const followWaitingRoom = (
  {services, http}: PublicCall,
  {
    id,
    clinicId,
    doctorId,
    endsAt,
  }: {id: string; clinicId: string; doctorId?: string; endsAt?: Date},
  audiences = [toWaitingRoom],
) =>
  services.hub.subscribe(http.env.outgoing, {
    tenant: `clinic:${clinicId}`,
    owner: toLink(id),
    audiences: audiences.map(to => to(clinicId)),
    doctorId,
    endsAt,
  });

export const waitingRoomFeature: Feature = {
  routes: [
    route('GET /lobby', readLobby),
    route('GET /tokens/:key', (call, {params}) => readTokenPage(call, params.key)),
    route('GET /tokens/:key/events', async (call, {params}) =>
      followWaitingRoom(call, await findTokenLink(call, params.key)),
    ),
    route('GET /displays/:key', async (call, {params}) =>
      readWaitingRoom(call, (await findDisplayLink(call, params.key)).clinicId),
    ),
    route('GET /displays/:key/events', async (call, {params}) =>
      followWaitingRoom(call, await findDisplayLink(call, params.key), [toWaitingRoom, toBoards]),
    ),
    route('GET /display-links', listDisplayLinks),
    route('POST /display-links', (call, {body}) => createDisplayLink(call, body.name)),
    route('DELETE /display-links/:id', (call, {params}) => revokeDisplayLink(call, params.id)),
  ],
  listeners: [databaseRestored.listen(revokeAllDisplayLinks)],
};

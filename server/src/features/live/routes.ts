import {sql} from 'drizzle-orm';
import * as z from 'zod';

import {ROLES} from '../../../../contract/schemas/accounts';
import {audiencesOf, toSession} from '../../shared/events/audiences';
import {type Feature, route} from '../../shared/http/route';
import {Refusal} from '../../shared/refusals/Refusal';

const statusSchema = z.object({status: z.literal('ok')});
const OK = {status: 'ok'} as const;

export const liveFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/events',
      summary: 'Follow changes as server-sent events',
      allow: ROLES,
      reply: 'text/event-stream',
      handle: ({actor, http, services}) =>
        services.hub.subscribe(http.env.outgoing, {
          holder: toSession(actor.sessionId),
          audiences: audiencesOf(actor),
          sessionId: actor.sessionId,
        }),
    }),
    route({
      method: 'get',
      path: '/healthz',
      summary: 'Check that the server is running',
      allow: 'anyone',
      reply: statusSchema,
      handle: () => OK,
    }),
    route({
      method: 'get',
      path: '/readyz',
      summary: 'Check that the server can reach its database',
      allow: 'anyone',
      reply: statusSchema,
      handle: async ({db, services}) => {
        const answer = await db.execute(sql`select`).catch(() => null);
        if (!answer || !services.hub.isListening()) {
          throw new Refusal(503, 'server_busy');
        }
        return OK;
      },
    }),
  ],
};

import {sql} from 'drizzle-orm';

import {audiencesOf, toSession} from '../../shared/events/audiences';
import {type Feature, route} from '../../shared/http/route';
import {Refusal} from '../../shared/refusals/Refusal';

const OK = {status: 'ok'} as const;

export const liveFeature: Feature = {
  routes: [
    route('GET /events', ({actor, http, services}) =>
      services.hub.subscribe(http.env.outgoing, {
        owner: toSession(actor.sessionId),
        audiences: audiencesOf(actor),
        sessionId: actor.sessionId,
      }),
    ),
    route('GET /healthz', () => OK),
    route('GET /readyz', async ({unscopedDb, services}) => {
      const answer = await unscopedDb.execute(sql`select`).catch(() => null);
      if (!answer || !services.hub.isListening()) {
        throw new Refusal(503, 'server_busy');
      }
      return OK;
    }),
  ],
};

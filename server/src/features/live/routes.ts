import {sql} from 'drizzle-orm';

import {toSession} from '../../shared/events/audiences';
import {readAudiences} from '../../shared/events/readAudiences';
import {type Feature, route} from '../../shared/http/route';
import {Refusal} from '../../shared/refusals/Refusal';

const OK = {status: 'ok'} as const;

export const liveFeature: Feature = {
  routes: [
    route('GET /events', async call =>
      call.services.hub.subscribe(call.http.env.outgoing, {
        owner: toSession(call.actor.sessionId),
        audiences: await readAudiences(call),
        sessionId: call.actor.sessionId,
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

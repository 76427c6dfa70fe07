import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'drizzle-orm';

import {TEAM} from '../../../../contract/schemas/accounts';
import {toSession} from '../../shared/events/audiences';
import {readAudiences} from '../../shared/events/readAudiences';
import {type Feature, route} from '../../shared/http/route';
import {serverBusy} from '../../shared/refusals/Refusal';

const OK = {status: 'ok'} as const;
const READY_WITHIN_MS = 3000;

export const liveFeature: Feature = {
  routes: [
    route('GET /events', async (call, {query}) =>
      call.services.hub.subscribe(call.http.env.outgoing, {
        tenant: call.services.tenant,
        owner: toSession(call.actor.sessionId),
        audiences: await readAudiences(call),
        sessionId: call.actor.sessionId,
        hearsConcerns: query.include === 'concerns' && TEAM.some(role => role === call.actor.role),
      }),
    ),
    route('GET /healthz', () => OK),
    route('GET /readyz', async ({unscopedDb, services}) => {
      const answer = await Promise.race([
        unscopedDb.execute(sql`select`).catch(() => null),
        sleep(READY_WITHIN_MS, null, {ref: false}),
      ]);
      if (!answer || !services.hub.isListening()) {
        throw serverBusy();
      }
      return OK;
    }),
  ],
};

import {randomUUID} from 'node:crypto';
import {Hono} from 'hono';

import {toSession} from '../../server/src/shared/events/audiences';
import {runWork} from '../../server/src/shared/work/startWork';

export const EARLIER_EVENTS_PATH = '/test/earlier-events';

/** A stream that ends once the server has heard every event that was committed before it. */
export const earlierEventsRoute = services =>
  new Hono().get(EARLIER_EVENTS_PATH, async ({env}) => {
    const owner = toSession(randomUUID());
    const stream = services.hub.subscribe(env.outgoing, {tenant: 'server', owner, audiences: []});
    await runWork(services, async work => work.closeStreams(owner));
    return stream;
  });

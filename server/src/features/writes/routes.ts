import {and, eq} from 'drizzle-orm';

import {type Feature, route} from '../../shared/http/route';
import {idempotencyKeys} from '../../shared/idempotency/tables';

export const writesFeature: Feature = {
  routes: [
    route('GET /writes/:key', async ({unscopedDb, actor}, {params}) => {
      const count = await unscopedDb.$count(
        idempotencyKeys,
        and(eq(idempotencyKeys.memberId, actor.memberId), eq(idempotencyKeys.key, params.key)),
      );
      return {isReceived: count > 0};
    }),
  ],
};

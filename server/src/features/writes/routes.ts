import {and, eq} from 'drizzle-orm';
import * as z from 'zod';

import {ROLES} from '../../../../contract/schemas/accounts';
import {requiredTextInput} from '../../../../contract/schemas/common';
import {type Feature, route} from '../../shared/http/route';
import {idempotencyKeys} from '../../shared/idempotency/tables';

export const writesFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/writes/:key',
      summary: 'Check whether your write with this Idempotency-Key has been applied',
      allow: ROLES,
      params: z.object({key: requiredTextInput(200)}),
      reply: z.object({isReceived: z.boolean()}),
      handle: async ({db, actor}, {params}) => {
        const count = await db.$count(
          idempotencyKeys,
          and(eq(idempotencyKeys.memberId, actor.memberId), eq(idempotencyKeys.key, params.key)),
        );
        return {isReceived: count > 0};
      },
    }),
  ],
};

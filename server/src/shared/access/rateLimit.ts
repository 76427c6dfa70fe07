import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {eq, sql} from 'drizzle-orm';

import {Refusal} from '../refusals/Refusal';
import {later} from '../time/later';
import type {Work} from '../work/work';
import {digest} from './secrets';
import {rateLimits} from './tables';

const countUse = ({unscopedDb, at}: Work, keyHash: string, expiresAt: string) => {
  const hasLapsed = sql`${rateLimits.expiresAt} <= ${at}`;
  return unscopedDb
    .insert(rateLimits)
    .values({keyHash, uses: 1, expiresAt})
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        uses: sql`case when ${hasLapsed} then 1 else ${rateLimits.uses} + 1 end`,
        expiresAt: sql`case when ${hasLapsed} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();
};

/**
 * A limit shared by all servers, timed by the injected clock. Spend it in a route's `before`
 * step where a refused try must count too: inside `handle` a refusal rolls it back.
 */
export const rateLimit = (name: string, {max, windowMs}: {max: number; windowMs: number}) => {
  const hashOf = (key: string) => digest(`${name}:${key}`);
  return {
    spend: async (work: Work, key: string) => {
      const [count] = await countUse(work, hashOf(key), later(work.now, windowMs));
      if (count && count.uses > max) {
        const minutes = differenceInMinutes(count.expiresAt, work.now, {roundingMethod: 'ceil'});
        throw new Refusal(429, 'too_many_tries', {values: {minutes}});
      }
    },
    reset: async ({unscopedDb}: Work, key: string) => {
      await unscopedDb.delete(rateLimits).where(eq(rateLimits.keyHash, hashOf(key)));
    },
  };
};

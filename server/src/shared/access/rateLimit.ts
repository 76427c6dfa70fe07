import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {eq, sql} from 'drizzle-orm';

import {type Params, preparedUnscoped} from '../database/statements';
import {Refusal} from '../refusals/Refusal';
import {later} from '../time/later';
import type {Work} from '../work/work';
import {digest} from './secrets';
import {rateLimits} from './tables';

const countUse = preparedUnscoped(
  (db, {keyHash, now, expiresAt}: Params<{keyHash: string; now: Date; expiresAt: string}>) => {
    const hasLapsed = sql`${rateLimits.expiresAt} <= ${now}`;
    return db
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
  },
);

/**
 * A limit shared by all servers, timed by the injected clock. Spend it in a route's `before`
 * step where a refused try must count too: inside `handle` a refusal rolls it back.
 */
export const rateLimit = (name: string, {max, windowMs}: {max: number; windowMs: number}) => {
  const hashOf = (key: string) => digest(`${name}:${key}`);
  return {
    spend: async ({unscopedDb, now}: Work, key: string) => {
      const [count] = await countUse(unscopedDb, {
        keyHash: hashOf(key),
        now,
        expiresAt: later(now, windowMs),
      });
      if (count && count.uses > max) {
        const minutes = differenceInMinutes(count.expiresAt, now, {roundingMethod: 'ceil'});
        throw new Refusal(429, 'too_many_tries', {values: {minutes}});
      }
    },
    reset: async ({unscopedDb}: Work, key: string) => {
      await unscopedDb.delete(rateLimits).where(eq(rateLimits.keyHash, hashOf(key)));
    },
  };
};

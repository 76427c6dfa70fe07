import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {eq, sql} from 'drizzle-orm';

import {given, prepared} from '../database/prepared';
import {Refusal} from '../refusals/Refusal';
import {later} from '../time/later';
import type {Work} from '../work/work';
import {digest} from './secrets';
import {rateLimits} from './tables';

const hasLapsed = sql`${rateLimits.expiresAt} <= ${given('now')}`;

const countUse = prepared(db =>
  db
    .insert(rateLimits)
    .values({keyHash: given('keyHash'), uses: 1, expiresAt: given('expiresAt')})
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        uses: sql`case when ${hasLapsed} then 1 else ${rateLimits.uses} + 1 end`,
        expiresAt: sql`case when ${hasLapsed} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning(),
);

/**
 * A limit that holds across servers and follows the handed-in clock. Spend it in a route's `before`
 * step where a refused try must count too: inside `handle` a refusal rolls it back.
 */
export const rateLimit = (name: string, {max, windowMs}: {max: number; windowMs: number}) => {
  const hashOf = (key: string) => digest(`${name}:${key}`);
  return {
    spend: async ({db, now}: Pick<Work, 'db' | 'now'>, key: string) => {
      const [count] = await countUse(db, {
        keyHash: hashOf(key),
        now,
        expiresAt: later(now, windowMs),
      });
      if (count && count.uses > max) {
        const minutes = differenceInMinutes(count.expiresAt, now, {roundingMethod: 'ceil'});
        throw new Refusal(429, 'too_many_tries', {values: {minutes}});
      }
    },
    reset: async ({db}: Pick<Work, 'db'>, key: string) => {
      await db.delete(rateLimits).where(eq(rateLimits.keyHash, hashOf(key)));
    },
  };
};

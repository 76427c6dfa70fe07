import {and, eq} from 'drizzle-orm';

import type {Call} from '../http/call';
import {idempotencyKeys} from './tables';

/** Whether the caller's write with this key arrived and was accepted. */
export const wasApplied = async ({unscopedDb, actor}: Call, key: string) => {
  const isOwn = and(eq(idempotencyKeys.memberId, actor.memberId), eq(idempotencyKeys.key, key));
  return (await unscopedDb.$count(idempotencyKeys, isOwn)) > 0;
};

import {eq, sql} from 'drizzle-orm';

import {endSessions} from '../../../shared/access/sessions';
import {sessions} from '../../../shared/access/tables';
import type {AnyCall} from '../../../shared/http/call';
import {foundOrDenied} from '../../../shared/refusals/Refusal';
import {auditForUser} from '../members/auditForUser';
import {passwordResets, users} from '../tables';

/** Ends every session of the user's but the caller's own. */
export const setPassword = async (call: AnyCall, userId: string, passwordHash: string) => {
  const {unscopedDb, actor} = call;
  const changed = await unscopedDb
    .update(users)
    .set({passwordHash})
    .where(eq(users.id, userId))
    .returning();
  await unscopedDb.delete(passwordResets).where(eq(passwordResets.userId, userId));
  await endSessions(
    call,
    sql`${sessions.userId} = ${userId} and ${sessions.id} is distinct from ${actor?.sessionId ?? null}`,
  );
  await auditForUser(call, userId, 'member.password_changed');
  return foundOrDenied(changed);
};

import {eq} from 'drizzle-orm';

import type {AnyCall} from '../../../shared/http/call';
import {auditForUser} from '../members/auditForUser';
import {endUserSessions} from '../sessions/endUserSessions';
import {passwordResets, users} from '../tables';
import {deviceKeyStore} from '../userKeys';

/** Ends every session of the user's but the caller's own. */
export const setPassword = async (call: AnyCall, userId: string, passwordHash: string) => {
  const {unscopedDb, actor} = call;
  await unscopedDb.update(users).set({passwordHash}).where(eq(users.id, userId));
  await unscopedDb.delete(passwordResets).where(eq(passwordResets.userId, userId));
  await endUserSessions(call, userId, actor?.sessionId);
  // Whoever knew the old password may have signed in on devices of their own.
  await deviceKeyStore.clear(call, userId);
  await auditForUser(call, userId, 'member.password_changed');
};

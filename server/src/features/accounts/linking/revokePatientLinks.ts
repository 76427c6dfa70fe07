import {and, eq, inArray, isNull, sql, type SQL} from 'drizzle-orm';

import {expireCaches} from '../../../shared/access/expireCaches';
import {endSessions} from '../../../shared/access/sessions';
import {sessions} from '../../../shared/access/tables';
import {toMember} from '../../../shared/events/audiences';
import type {Call} from '../../../shared/http/call';
import {auditAccess} from '../organisations';
import {listMemberships} from '../sessions/listMemberships';
import {deskCodes, invites, members, patientClaims} from '../tables';

/** Someone who has other records stays signed in with no Member, and their app switches to one. */
const releaseSessions = async (call: Call, {id, userId}: typeof members.$inferSelect) => {
  const others = (await listMemberships(call, userId)).filter(({role}) => role === 'patient');
  if (others.length === 0) {
    const isReleased = and(eq(sessions.userId, userId), isNull(sessions.memberId));
    await endSessions(call, sql`${eq(sessions.memberId, id)} or ${isReleased}`);
    return;
  }
  await call.unscopedDb.update(sessions).set({memberId: null}).where(eq(sessions.memberId, id));
  call.closeStreams(toMember(id));
  others.forEach(other => call.emit('account.changed', userId, toMember(other.id)));
};

export const endLinks = async (call: Call, where: SQL | undefined, unlinkedAt?: string) => {
  const ended = await call.scope
    .update(members, and(where, eq(members.role, 'patient'), eq(members.isActive, true)), {
      isActive: false,
      unlinkedAt,
    })
    .returning();
  for (const link of ended) {
    const {id, patientId} = link;
    await expireCaches(call, eq(members.id, id));
    await releaseSessions(call, link);
    await auditAccess(call, link, 'patient.unlinked', {id: patientId ?? id, patientId});
  }
  return ended;
};

/** Ends all access to these records: sign-ins with their sessions, invites and desk codes. */
export const revokePatientLinks = async (call: Call, patientIds: string[]) => {
  for (const table of [invites, patientClaims, deskCodes]) {
    await call.scope.delete(table, inArray(table.patientId, patientIds));
  }
  await endLinks(call, inArray(members.patientId, patientIds));
};
